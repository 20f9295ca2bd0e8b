import { planningGame } from '../../../src/games/planning';
import { describeQuestionProperties } from '../../support/questionProperties';
import { computeMatchRatio, getLevelSample } from '../../support/questionSample';
import { describeTemplateContract } from '../../support/templateContract';

const RECALL_TEMPLATE_IDS = ['eventTime', 'eventPriority', 'changedTime'];

function computeTemplateRatio(level, templateIds) {
  return computeMatchRatio(getLevelSample('planning', level), ({ templateId }) =>
    templateIds.includes(templateId),
  );
}

describeTemplateContract('planning', 20);
describeQuestionProperties(planningGame);

test("at most 40% of level 4 uses level 3's templates", () => {
  const templateIds = new Set(getLevelSample('planning', 3).map(({ templateId }) => templateId));

  expect(computeTemplateRatio(4, [...templateIds])).toBeLessThanOrEqual(0.4);
});

test.each([
  [1, 38],
  [2, 28],
  [3, 0],
  [4, 0],
])('level %i is at most %i%% plain recall', (level, maxPercent) => {
  expect(100 * computeTemplateRatio(level, RECALL_TEMPLATE_IDS)).toBeLessThanOrEqual(maxPercent);
});

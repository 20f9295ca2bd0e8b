import { getElement } from '../../../utils/arrays';
import { formatCount } from '../../../utils/numberFormat';
import { sampleElement, sampleInteger, type RandomSource } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { buildProportionSegments } from '../chanceBars';
import { formatSum } from '../notation';
import type { Proportion } from '../parameters';
import { buildProportionStrategy, type ProportionPair } from './proportionStrategy';
import { buildStrategyContent } from './strategyContent';
import {
  sampleStrategyParameters,
  type Comparison,
  type StrategyParameters,
} from './strategyParameters';

const COMPETITORS = ['team', 'horse', 'candidate', 'film'];

// Ways to lose and ways to win. Every chance that they give has a denominator of at most 12.
const ODDS = [
  [2, 1],
  [3, 1],
  [4, 1],
  [5, 1],
  [7, 1],
  [8, 1],
  [9, 1],
  [10, 1],
  [5, 2],
  [7, 2],
] as const;

function sampleNumbers(randomSource: RandomSource, comparison: Comparison): ProportionPair {
  const [lossCount, count] = sampleElement(randomSource, ODDS);
  const totalCount = lossCount + count;
  const factor = sampleInteger(randomSource, 1, 3);
  // When the second is better, it equals the odds misread as a chance.
  return {
    first: { count, totalCount },
    second: { count: count * factor, totalCount: (totalCount + comparison * count) * factor },
  };
}

export const oddsVersusChanceTemplate: QuestionTemplate<StrategyParameters<ProportionPair>> = {
  id: 'oddsVersusChance',
  levels: [2],
  lessonId: 'odds',
  sampleParameters: ({ randomSource }) =>
    sampleStrategyParameters(randomSource, COMPETITORS, (comparison) =>
      sampleNumbers(randomSource, comparison),
    ),
  buildContent({ first, second, presentation }) {
    const lossCount = first.totalCount - first.count;
    const odds = `${lossCount} to ${first.count} against`;
    const describeChance = ({ count, totalCount }: Proportion) =>
      `${formatCount(count, 'chance')} in ${totalCount}`;
    const oddsStrategy = buildProportionStrategy(first, {
      description: `odds of ${odds}`,
      label: describeChance(first),
    });
    const oddsStep = `${formatCount(lossCount, 'way')} to lose and ${first.count} to win make ${formatSum([lossCount, first.count])} in all.`;
    return buildStrategyContent(
      [
        {
          ...oddsStrategy,
          steps: [oddsStep, ...oddsStrategy.steps],
          bars: [{ label: odds, segments: buildProportionSegments(first) }],
        },
        buildProportionStrategy(second, {
          description: describeChance(second),
          label: describeChance(second),
        }),
      ],
      presentation.isSwapped,
      {
        question: `Which ${getElement(COMPETITORS, presentation.settingIndex)} is more likely to win?`,
        principle: 'Add both sides of the odds to get the total.',
        mistake: {
          difference: first.count * second.totalCount - second.count * lossCount,
          message: `Odds of ${odds} mean ${describeChance(first)}, not ${first.count} in ${lossCount}.`,
        },
      },
    );
  },
};

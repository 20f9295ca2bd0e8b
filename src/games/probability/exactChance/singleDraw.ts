import { getElement } from '../../../utils/arrays';
import { formatCount } from '../../../utils/numberFormat';
import { sampleInteger } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { formatReducedProportion } from '../notation';
import { DRAW_SETTINGS } from '../settings';
import { capitalizeText, describeCollection, describePicks } from '../wording';
import {
  buildChanceContent,
  sampleChanceParameters,
  type ChanceParameters,
  type Chances,
} from './chanceContent';
import { buildKindArray } from './kindArray';
import type { KindCounts } from './pairDraws';

function computeChances({ targetCount, otherCount }: KindCounts): Chances {
  return {
    correct: { count: targetCount, totalCount: targetCount + otherCount },
    mistaken: { count: targetCount, totalCount: otherCount },
  };
}

export const singleDrawTemplate: QuestionTemplate<ChanceParameters<KindCounts>> = {
  id: 'singleDraw',
  levels: [1],
  lessonId: 'countingOutcomes',
  sampleParameters: (context) =>
    sampleChanceParameters(context, DRAW_SETTINGS, computeChances, () => ({
      targetCount: sampleInteger(context.randomSource, 1, 9),
      otherCount: sampleInteger(context.randomSource, 2, 12),
    })),
  buildContent({ presentation, ...numbers }) {
    const { targetCount, otherCount } = numbers;
    const setting = getElement(DRAW_SETTINGS, presentation.settingIndex);
    const [kind, otherKind] = setting.kinds;
    const chances = computeChances(numbers);
    const allItems = formatCount(chances.correct.totalCount, setting.noun);
    const conclusion = `${capitalizeText(kind)} is ${targetCount} of the ${allItems}: ${formatReducedProportion(chances.correct)}.`;
    return buildChanceContent(chances, presentation.format, {
      prompt: `${describeCollection(setting, [targetCount, otherCount])} ${describePicks(setting, 1)} What is the chance it is ${kind}?`,
      explanation: conclusion,
      steps: [`Count them all: ${targetCount} + ${otherCount} = ${allItems}.`, conclusion],
      figure: {
        ...buildKindArray(setting, [targetCount, otherCount], (kindIndex) => kindIndex === 0),
        caption: `${targetCount} out of all ${chances.correct.totalCount}`,
        description: `${allItems}, with the ${targetCount} ${kind} marked.`,
      },
      mistakeMessage: `That divides ${kind} by ${otherKind}, not by all ${allItems}.`,
    });
  },
};

import { computeSum, getElement } from '../../../utils/arrays';
import { sampleElement, sampleInteger } from '../../random';
import type { QuestionTemplate, TemplateContext } from '../../templates';
import { listRollCounts } from '../counting';
import { formatRange, formatReducedProportion, formatSum } from '../notation';
import { buildNumberPairGrid } from '../numberPairGrid';
import { NUMBER_PAIR_SETTINGS } from '../settings';
import {
  buildChanceContent,
  sampleChanceParameters,
  type ChanceParameters,
  type Chances,
} from './chanceContent';

interface Numbers {
  sideCount: number;
  total: number;
  /** True counts every higher total too. */
  isLowerBound: boolean;
}

function listCountsByTotal({ sideCount, total, isLowerBound }: Numbers): number[] {
  return listRollCounts(sideCount, total, isLowerBound ? 2 * sideCount : total);
}

function computeChances(numbers: Numbers): Chances {
  const counts = listCountsByTotal(numbers);
  return {
    correct: { count: computeSum(counts), totalCount: numbers.sideCount ** 2 },
    mistaken: { count: counts.length, totalCount: 2 * numbers.sideCount - 1 },
  };
}

function sampleNumbers({ randomSource, level }: TemplateContext): Numbers {
  const sideCount = sampleElement(randomSource, [4, 6, 6, 6, 8, 10]);
  const isLowerBound = level === 3;
  // A lower limit leaves at most six totals to add.
  const minTotal = isLowerBound ? Math.max(sideCount, 2 * sideCount - 5) : 3;
  return {
    sideCount,
    total: sampleInteger(randomSource, minTotal, 2 * sideCount - 1),
    isLowerBound,
  };
}

function buildCountStep(numbers: Numbers, noun: string): string {
  const { sideCount, total, isLowerBound } = numbers;
  const pairs = `${formatSum(listCountsByTotal(numbers))} pairs`;
  if (isLowerBound) return `Count each total from ${total} to ${2 * sideCount}: ${pairs}.`;
  const range = formatRange([Math.max(1, total - sideCount), Math.min(sideCount, total - 1)]);
  return `The first ${noun} can be ${range}, and each fixes the other ${noun}: ${pairs}.`;
}

export const diceSumTemplate: QuestionTemplate<ChanceParameters<Numbers>> = {
  id: 'diceSum',
  levels: [2, 3],
  lessonId: 'twoDice',
  sampleParameters: (context) =>
    sampleChanceParameters(context, NUMBER_PAIR_SETTINGS, computeChances, () =>
      sampleNumbers(context),
    ),
  buildContent({ presentation, ...numbers }) {
    const { sideCount, total, isLowerBound } = numbers;
    const setting = getElement(NUMBER_PAIR_SETTINGS, presentation.settingIndex);
    const chances = computeChances(numbers);
    const { count, totalCount } = chances.correct;
    const event = `total ${isLowerBound ? 'at least ' : ''}${total}`;
    const isMarked = (sum: number) => (isLowerBound ? sum >= total : sum === total);
    const reduction = formatReducedProportion(chances.correct);
    return buildChanceContent(chances, presentation.format, {
      prompt: `${setting.describePicks(sideCount)} What is the chance they ${event}?`,
      explanation: `${count} of the ${totalCount} equally likely pairs ${event}, which is ${reduction}.`,
      steps: [
        `There are ${sideCount} × ${sideCount} = ${totalCount} equally likely pairs.`,
        buildCountStep(numbers, setting.noun),
        `The chance is ${reduction}.`,
      ],
      figure: {
        ...buildNumberPairGrid(setting, sideCount, (first, second) => ({
          state: isMarked(first + second) ? 'marked' : 'unmarked',
          label: String(first + second),
        })),
        description: `A grid of all ${totalCount} pairs, with the ${count} that ${event} marked.`,
      },
      mistakeMessage: `That treats all ${chances.mistaken.totalCount} totals as equally likely.`,
    });
  },
};

import { computeSum, getElement } from '../../../utils/arrays';
import { formatCount } from '../../../utils/numberFormat';
import type { OutcomeState } from '../../figures/itemArray';
import { sampleElement, sampleInteger, type RandomSource } from '../../random';
import type { QuestionTemplate } from '../../templates';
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
  minTotal: number;
  /** True asks for two equal numbers, and false for the highest number at least once. */
  isDouble: boolean;
}

function computeChances({ sideCount, minTotal, isDouble }: Numbers): Chances {
  const doubleCount = sideCount - Math.ceil(minTotal / 2) + 1;
  const highestCount = 2 * Math.min(sideCount, 2 * sideCount - minTotal + 1) - 1;
  return {
    correct: {
      count: isDouble ? doubleCount : highestCount,
      totalCount: computeSum(listRollCounts(sideCount, minTotal, 2 * sideCount)),
    },
    mistaken: { count: isDouble ? sideCount : 2 * sideCount - 1, totalCount: sideCount ** 2 },
  };
}

function sampleNumbers(randomSource: RandomSource): Numbers {
  const sideCount = sampleElement(randomSource, [4, 6, 6, 8]);
  // Three to seven totals remain. With fewer, the highest number is certain.
  const minTotal = sampleInteger(randomSource, Math.max(4, 2 * sideCount - 6), 2 * sideCount - 2);
  return { sideCount, minTotal, isDouble: sampleElement(randomSource, [true, false]) };
}

export const conditionalDiceTemplate: QuestionTemplate<ChanceParameters<Numbers>> = {
  id: 'conditionalDice',
  levels: [4],
  lessonId: 'givenFact',
  sampleParameters: (context) =>
    sampleChanceParameters(context, NUMBER_PAIR_SETTINGS, computeChances, () =>
      sampleNumbers(context.randomSource),
    ),
  buildContent({ presentation, ...numbers }) {
    const { sideCount, minTotal, isDouble } = numbers;
    const setting = getElement(NUMBER_PAIR_SETTINGS, presentation.settingIndex);
    const chances = computeChances(numbers);
    const { count, totalCount } = chances.correct;
    const event = isDouble ? 'both show the same number' : `at least one shows ${sideCount}`;
    const reduction = formatReducedProportion(chances.correct);

    function getState(first: number, second: number): OutcomeState {
      if (first + second < minTotal) return 'excluded';
      const isMarked = isDouble ? first === second : Math.max(first, second) === sideCount;
      return isMarked ? 'marked' : 'secondary';
    }

    return buildChanceContent(chances, presentation.format, {
      prompt: `${setting.describePicks(sideCount)} Given that they total at least ${minTotal}, what is the chance ${event}?`,
      explanation: `Only ${totalCount} pairs total at least ${minTotal}. In ${count} of them ${event}, so the chance is ${reduction}.`,
      steps: [
        `Keep only the totals from ${minTotal} to ${2 * sideCount}: ${formatSum(listRollCounts(sideCount, minTotal, 2 * sideCount))} pairs.`,
        isDouble
          ? `A double is high enough only if it shows ${formatRange([sideCount - count + 1, sideCount])}.`
          : `${sideCount} can go with ${formatCount((count - 1) / 2, 'lower number')}, either way round, or with itself: 2 × ${(count - 1) / 2} + 1 = ${count}.`,
        `That is ${count} of the ${totalCount} pairs: ${reduction}.`,
      ],
      figure: {
        ...buildNumberPairGrid(setting, sideCount, (first, second) => ({
          state: getState(first, second),
          label: String(first + second),
        })),
        description: `A grid of pairs, with all but ${totalCount} ruled out, and the ${count} where ${event} marked.`,
      },
      mistakeMessage: 'That is the chance when you know nothing about the total.',
    });
  },
};

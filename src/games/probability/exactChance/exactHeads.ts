import { computeSum, createRange, getElement } from '../../../utils/arrays';
import { formatList } from '../../../utils/listFormat';
import { formatCount, formatPower } from '../../../utils/numberFormat';
import { sampleElement, sampleInteger, type RandomSource } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { countCombinations } from '../counting';
import { buildSequenceArray, EVEN_TRIAL_SETTINGS } from '../evenTrials';
import { formatCombinationEquation, formatReducedProportion, formatSum } from '../notation';
import {
  buildChanceContent,
  sampleChanceParameters,
  type ChanceParameters,
  type Chances,
} from './chanceContent';

interface Numbers {
  trialCount: number;
  successCount: number;
  /** True counts every higher number of successes too. */
  isLowerBound: boolean;
}

function listSuccessCounts({ trialCount, successCount, isLowerBound }: Numbers): number[] {
  return createRange(successCount, isLowerBound ? trialCount : successCount);
}

function listOrderCounts(numbers: Numbers): number[] {
  return listSuccessCounts(numbers).map((count) => countCombinations(numbers.trialCount, count));
}

function computeChances(numbers: Numbers): Chances {
  const orderCounts = listOrderCounts(numbers);
  const totalCount = 2 ** numbers.trialCount;
  return {
    correct: { count: computeSum(orderCounts), totalCount },
    mistaken: { count: orderCounts.length, totalCount },
  };
}

function sampleNumbers(randomSource: RandomSource): Numbers {
  const trialCount = sampleElement(randomSource, [3, 4, 4, 5, 5, 5]);
  const successCount = sampleInteger(randomSource, 1, trialCount - 1);
  const isLowerBound = successCount >= trialCount / 2 && sampleElement(randomSource, [true, false]);
  return { trialCount, successCount, isLowerBound };
}

/** Counts the positions of whichever result is rarer. */
function buildOrderStep({ trialCount, successCount }: Numbers, successes: string): string {
  const pickCount = Math.min(successCount, trialCount - successCount);
  if (pickCount === 1)
    return `Exactly ${successes}: the odd one out can be in any of ${trialCount} places.`;
  const subject = pickCount === successCount ? 'their places' : 'the places of the others';
  return `Exactly ${successes}: choose ${subject} in ${formatCombinationEquation(trialCount, pickCount)} ways.`;
}

export const exactHeadsTemplate: QuestionTemplate<ChanceParameters<Numbers>> = {
  id: 'exactHeads',
  levels: [4],
  lessonId: 'countedChances',
  sampleParameters: (context) =>
    sampleChanceParameters(context, EVEN_TRIAL_SETTINGS, computeChances, () =>
      sampleNumbers(context.randomSource),
    ),
  buildContent({ presentation, ...numbers }) {
    const { trialCount, successCount, isLowerBound } = numbers;
    const setting = getElement(EVEN_TRIAL_SETTINGS, presentation.settingIndex);
    const successes = formatCount(successCount, setting.successNoun);
    const event = `${isLowerBound ? 'at least' : 'exactly'} ${successes}`;
    const chances = computeChances(numbers);
    const { count, totalCount } = chances.correct;
    const reduction = formatReducedProportion(chances.correct);
    const sumStep = `Add the ways to get ${formatList(listSuccessCounts(numbers), 'and')}: ${formatSum(listOrderCounts(numbers))}.`;
    return buildChanceContent(chances, presentation.format, {
      prompt: `${setting.describeTrials(trialCount)} What is the chance of ${event}?`,
      explanation: `${count} of the ${totalCount} equally likely sequences have ${event}: ${reduction}.`,
      steps: [
        `Each ${setting.trialNoun} has 2 results, so there are ${formatPower(2, trialCount)} = ${totalCount} equally likely sequences.`,
        buildOrderStep(numbers, successes),
        ...(isLowerBound ? [sumStep] : []),
        `The chance is ${reduction}.`,
      ],
      figure: {
        ...buildSequenceArray(setting, trialCount, listSuccessCounts(numbers)),
        caption: `All ${totalCount} sequences, by number of ${setting.successNoun}s`,
        description: `All ${totalCount} sequences in columns, with the ${count} that have ${event} marked.`,
      },
      mistakeMessage: 'That forgets that the same results can come in different orders.',
    });
  },
};

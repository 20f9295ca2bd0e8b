import { computeSum, countMatches, createRange, getElement } from '../../../utils/arrays';
import { formatList } from '../../../utils/listFormat';
import { formatCount, formatPower } from '../../../utils/numberFormat';
import { createItems, type ItemGroup } from '../../figures/itemArray';
import { sampleElement, sampleInteger, type RandomSource } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { computeFactorial, countCombinations } from '../counting';
import { formatFallingProduct, formatReducedShare, formatSum } from '../notation';
import {
  buildChanceContent,
  sampleChanceParameters,
  type ChanceParameters,
  type Chances,
} from './chanceContent';

const SETTINGS = [
  {
    describeTrials: (count: number) => `You flip ${count} fair coins.`,
    trialNoun: 'coin',
    successNoun: 'head',
    symbols: 'HT',
  },
  {
    describeTrials: (count: number) => `You guess at random on ${count} true-or-false questions.`,
    trialNoun: 'guess',
    successNoun: 'right answer',
    symbols: 'RW',
  },
  {
    describeTrials: (count: number) =>
      `A captain calls a fair toss before each of ${count} matches.`,
    trialNoun: 'call',
    successNoun: 'right call',
    symbols: 'RW',
  },
];
// With more trials, the tallest column of labelled sequences does not fit a phone.
const MAX_LABELLED_TRIAL_COUNT = 4;

interface Numbers {
  trialCount: number;
  successCount: number;
  /** True counts every higher number of successes too. */
  isLowerLimit: boolean;
}

function listSuccessCounts({ trialCount, successCount, isLowerLimit }: Numbers): number[] {
  return createRange(successCount, isLowerLimit ? trialCount : successCount);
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
  const isLowerLimit = successCount >= trialCount / 2 && sampleElement(randomSource, [true, false]);
  return { trialCount, successCount, isLowerLimit };
}

/** Counts the positions of whichever result is rarer. */
function buildOrderStep({ trialCount, successCount }: Numbers, successes: string): string {
  const pickCount = Math.min(successCount, trialCount - successCount);
  if (pickCount === 1)
    return `Exactly ${successes}: the odd one out can be in any of ${trialCount} places.`;
  const subject = pickCount === successCount ? 'their places' : 'the places of the others';
  const quotient = `${formatFallingProduct(trialCount, pickCount)} ÷ ${computeFactorial(pickCount)}`;
  return `Exactly ${successes}: choose ${subject} in ${quotient} = ${countCombinations(trialCount, pickCount)} ways.`;
}

function listSequences(symbols: string, length: number): string[] {
  if (length === 0) return [''];
  return listSequences(symbols, length - 1).flatMap((prefix) =>
    [...symbols].map((symbol) => prefix + symbol),
  );
}

/** One column of sequences per number of successes. The first of `symbols` is a success. */
function buildColumns(numbers: Numbers, symbols: string): ItemGroup[] {
  const { trialCount } = numbers;
  const sequences = listSequences(symbols, trialCount);
  const successCounts = sequences.map((sequence) =>
    countMatches([...sequence], (symbol) => symbols.startsWith(symbol)),
  );
  return createRange(0, trialCount).map((successCount) => {
    const isMarked = listSuccessCounts(numbers).includes(successCount);
    const items = sequences
      .filter((_, index) => successCounts[index] === successCount)
      .flatMap((sequence) =>
        createItems(
          1,
          isMarked ? 'marked' : 'unmarked',
          trialCount <= MAX_LABELLED_TRIAL_COUNT ? sequence : undefined,
        ),
      );
    return {
      title: String(successCount),
      items,
      note: String(items.length),
      isEmphasized: isMarked,
    };
  });
}

export const exactHeadsTemplate: QuestionTemplate<ChanceParameters<Numbers>> = {
  id: 'exactHeads',
  levels: [4],
  lessonId: 'countedChances',
  sampleParameters: (context) =>
    sampleChanceParameters(context, SETTINGS, computeChances, () =>
      sampleNumbers(context.randomSource),
    ),
  buildContent({ presentation, ...numbers }) {
    const { trialCount, successCount, isLowerLimit } = numbers;
    const setting = getElement(SETTINGS, presentation.settingIndex);
    const successes = formatCount(successCount, setting.successNoun);
    const event = `${isLowerLimit ? 'at least' : 'exactly'} ${successes}`;
    const chances = computeChances(numbers);
    const { count, totalCount } = chances.correct;
    const reduction = formatReducedShare(chances.correct);
    const sumStep = `Add the ways to get ${formatList(listSuccessCounts(numbers), 'and')}: ${formatSum(listOrderCounts(numbers))}.`;
    return buildChanceContent(chances, presentation.format, {
      prompt: `${setting.describeTrials(trialCount)} What is the chance of ${event}?`,
      explanation: `${count} of the ${totalCount} equally likely sequences have ${event}: ${reduction}.`,
      steps: [
        `Each ${setting.trialNoun} has 2 results, so there are ${formatPower(2, trialCount)} = ${totalCount} equally likely sequences.`,
        buildOrderStep(numbers, successes),
        ...(isLowerLimit ? [sumStep] : []),
        `The chance is ${reduction}.`,
      ],
      figure: {
        kind: 'itemArray',
        shape: 'square',
        arrangement: 'columns',
        groups: buildColumns(numbers, setting.symbols),
        caption: `All ${totalCount} sequences, by number of ${setting.successNoun}s`,
        description: `All ${totalCount} sequences in columns, with the ${count} that have ${event} marked.`,
      },
      mistakeMessage: 'That forgets that the same results can come in different orders.',
    });
  },
};

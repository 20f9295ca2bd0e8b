import { createRange, getElement } from '../../../utils/arrays';
import { formatCount, formatPower } from '../../../utils/numberFormat';
import { createItems } from '../../figures/itemArray';
import { sampleInteger, type RandomSource } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { computeFactorial, countCombinations } from '../counting';
import { formatFallingProduct, formatReducedShare } from '../notation';
import {
  buildChanceContent,
  sampleChanceParameters,
  type ChanceParameters,
  type Chances,
} from './chanceContent';

const SETTINGS = [
  { describeTrials: (count: number) => `You flip ${count} fair coins.`, successNoun: 'head' },
  {
    describeTrials: (count: number) => `You guess at random on ${count} true-or-false questions.`,
    successNoun: 'right answer',
  },
  {
    describeTrials: (count: number) =>
      `A captain calls a fair toss before each of ${count} matches.`,
    successNoun: 'right call',
  },
];

interface Numbers {
  trialCount: number;
  successCount: number;
}

function computeChances({ trialCount, successCount }: Numbers): Chances {
  const totalCount = 2 ** trialCount;
  return {
    correct: { count: countCombinations(trialCount, successCount), totalCount },
    mistaken: { count: 1, totalCount },
  };
}

function sampleNumbers(randomSource: RandomSource): Numbers {
  const trialCount = sampleInteger(randomSource, 3, 6);
  return { trialCount, successCount: sampleInteger(randomSource, 1, trialCount - 1) };
}

/** Counts the positions of whichever result is rarer. */
function buildOrderStep({ trialCount, successCount }: Numbers, successes: string): string {
  const pickCount = Math.min(successCount, trialCount - successCount);
  const subject = pickCount === successCount ? successes : formatCount(pickCount, 'other result');
  if (pickCount === 1) return `The ${subject} can come in any of ${trialCount} places.`;
  const quotient = `${formatFallingProduct(trialCount, pickCount)} ÷ ${computeFactorial(pickCount)}`;
  return `Choose the places of the ${subject}: ${quotient} = ${countCombinations(trialCount, pickCount)} ways.`;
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
    const { trialCount, successCount } = numbers;
    const setting = getElement(SETTINGS, presentation.settingIndex);
    const successes = formatCount(successCount, setting.successNoun);
    const chances = computeChances(numbers);
    const { count, totalCount } = chances.correct;
    const reduction = formatReducedShare(chances.correct);
    return buildChanceContent(chances, presentation.format, {
      prompt: `${setting.describeTrials(trialCount)} What is the chance of exactly ${successes}?`,
      explanation: `${count} of the ${totalCount} equally likely sequences have exactly ${successes}: ${reduction}.`,
      steps: [
        `Each can go 2 ways, so there are ${formatPower(2, trialCount)} = ${totalCount} equally likely sequences.`,
        buildOrderStep(numbers, successes),
        `The chance is ${reduction}.`,
      ],
      figure: {
        kind: 'itemArray',
        shape: 'square',
        arrangement: 'rows',
        groups: createRange(0, trialCount).map((value) => ({
          title: formatCount(value, setting.successNoun),
          items: createItems(
            countCombinations(trialCount, value),
            value === successCount ? 'marked' : 'unmarked',
          ),
          note: String(countCombinations(trialCount, value)),
          isEmphasized: value === successCount,
        })),
        caption: `Each square is one of the ${totalCount} sequences`,
        description: `All ${totalCount} sequences, sorted by their number of ${setting.successNoun}s, with the ${count} that have ${successCount} marked.`,
      },
      mistakeMessage: `That is the chance of just one of the ${count} possible orders.`,
    });
  },
};

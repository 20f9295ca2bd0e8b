import { formatList } from '../../../utils/listFormat';
import { createRange } from '../../../utils/arrays';
import { sampleElements, sampleInteger, type RandomSource } from '../../random';
import { countMultiples, countRollsWithTotal } from '../counting';
import { sampleSideCount } from '../parameters';
import { describeNumberPick, describeRoll } from '../wording';
import type { RankingQuestion } from './template';

function sampleSortedValues(
  randomSource: RandomSource,
  values: readonly number[],
  count: number,
): number[] {
  return sampleElements(randomSource, values, count).sort((first, second) => first - second);
}

export function generateNumberPropertyQuestion(randomSource: RandomSource): RankingQuestion {
  const maxNumber = sampleInteger(randomSource, 8, 20);
  const lowerLimit = sampleInteger(randomSource, 3, maxNumber - 2);
  const upperLimit = sampleInteger(randomSource, 3, maxNumber - 2);
  const evenCount = countMultiples(maxNumber, 2);
  const overCount = maxNumber - lowerLimit;
  const underCount = upperLimit - 1;
  return {
    prompt: `${describeNumberPick(maxNumber)} Is it most likely to be even, over ${lowerLimit} or under ${upperLimit}?`,
    choices: ['Even', `Over ${lowerLimit}`, `Under ${upperLimit}`],
    weights: [evenCount, overCount, underCount],
    explanation: `Of the ${maxNumber} numbers, ${evenCount} are even, ${overCount} are over ${lowerLimit} and ${underCount} are under ${upperLimit}.`,
  };
}

export function generateLikeliestSumQuestion(randomSource: RandomSource): RankingQuestion {
  const sideCount = sampleSideCount(randomSource);
  const totals = sampleSortedValues(randomSource, createRange(2, 2 * sideCount), 3);
  const weights = totals.map((total) => countRollsWithTotal(sideCount, total));
  return {
    prompt: `${describeRoll(2, sideCount)} Which of these totals is most likely: ${formatList(totals, 'or')}?`,
    choices: totals.map(String),
    weights,
    explanation: `The nearer a total is to ${sideCount + 1}, the more rolls make it. Totals of ${formatList(totals, 'and')} come from ${formatList(weights, 'and')} of the ${sideCount ** 2} rolls.`,
    mistake: {
      value: String(Math.max(...totals)),
      message: 'That is the largest total, not the one with the most rolls.',
    },
  };
}

export function generateLikeliestGapQuestion(randomSource: RandomSource): RankingQuestion {
  const sideCount = sampleSideCount(randomSource, { min: 6 });
  // Without 0 among the choices, the smallest gap would always be the likeliest.
  const gaps = [0, ...sampleSortedValues(randomSource, createRange(1, sideCount - 1), 2)];
  const countRolls = (gap: number) => (gap === 0 ? sideCount : 2 * (sideCount - gap));
  const countTexts = gaps.map((gap) =>
    gap === 0
      ? `0 has ${sideCount} doubles`
      : `${gap} has 2 × ${sideCount - gap} = ${countRolls(gap)} rolls`,
  );
  return {
    prompt: `${describeRoll(2, sideCount)} Which of these gaps between the two numbers is most likely: ${formatList(gaps, 'or')}?`,
    choices: gaps.map(String),
    weights: gaps.map(countRolls),
    explanation: `Two different numbers can fall either way round. A gap of ${formatList(countTexts, 'and')}.`,
    mistake: {
      value: '0',
      message: 'A double falls only one way, while every other pair falls two ways.',
    },
  };
}

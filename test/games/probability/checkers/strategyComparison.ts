import Fraction from 'fraction.js';

import { computeSum, createRange } from '../../../../src/utils/arrays';
import {
  computeChance,
  isRed,
  listBalls,
  listPairs,
  listPermutations,
  listSequences,
  listTickets,
  listWinCounts,
} from './outcomes';

const DRAW_GOALS = {
  'two of the same colour': ([first, second]) => first.color === second.color,
  'one of each colour': ([first, second]) => first.color !== second.color,
  'red on the second draw': ([, second]) => isRed(second),
};

function computeMeanScore([numerator, denominator, prize]) {
  const scores = listTickets(numerator, denominator).map((ticket) => ticket * prize);
  return new Fraction(computeSum(scores), scores.length);
}

function solveRepeatedTries([minWinCount, tryCount, numerator, denominator, percent]) {
  const winCounts = listWinCounts(tryCount, numerator, denominator);
  return [computeChance(winCounts, (count) => count >= minWinCount), new Fraction(percent, 100)];
}

/** Each solver maps the prompt's integers, and the prompt, to the values of A and B. */
const SOLVERS = {
  compareShares: ([winCountA, ticketCountA, winCountB, ticketCountB]) => [
    computeChance(listTickets(winCountA, ticketCountA), Boolean),
    computeChance(listTickets(winCountB, ticketCountB), Boolean),
  ],
  dieVersusPercent: ([limit, sideCount, percent]) => [
    computeChance(createRange(1, sideCount), (face) => face > limit),
    new Fraction(percent, 100),
  ],
  bothVersusOne([firstNumerator, firstDenominator, secondNumerator, secondDenominator, percent]) {
    const outcomes = listPairs(
      listTickets(firstNumerator, firstDenominator),
      listTickets(secondNumerator, secondDenominator),
    );
    return [computeChance(outcomes, (games) => games.every(Boolean)), new Fraction(percent, 100)];
  },
  retryVersusOne: solveRepeatedTries,
  replaceOrKeep([redCount, blueCount, drawCount], prompt) {
    const isFavorable = DRAW_GOALS[prompt.match(/getting (.+)\?/)[1]];
    const balls = listBalls(redCount, blueCount);
    return [
      computeChance(listSequences(balls, drawCount), isFavorable),
      computeChance(listPermutations(balls, drawCount), isFavorable),
    ];
  },
  expectedPoints: (integers) => [integers.slice(1, 4), integers.slice(4)].map(computeMeanScore),
  majorityVersusOne: solveRepeatedTries,
};

export const strategyComparisonChecker = {
  solvers: SOLVERS,
  formatAnswer: ([valueA, valueB]) => ['B', 'Equal', 'A'][valueA.compare(valueB) + 1],
};

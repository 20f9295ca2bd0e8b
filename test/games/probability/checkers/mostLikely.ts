import { computeSum, createRange } from '../../../../src/utils/arrays';
import {
  computeChance,
  isRed,
  listBalls,
  listPermutations,
  listRolls,
  listWinCounts,
} from './outcomes';

/** Maps each of `values` to its chance among the equally likely `outcomes`. */
function computeDistribution(outcomes, values, formatLabel = String) {
  return Object.fromEntries(
    values.map((value) => [
      formatLabel(value),
      computeChance(outcomes, (outcome) => outcome === value),
    ]),
  );
}

/** Each solver maps the prompt's integers to the chance of every choice, by label. */
const SOLVERS = {
  largestCount([redCount, blueCount, greenCount]) {
    const colors = listBalls(redCount, blueCount, greenCount).map((ball) => ball.color);
    const { red, blue, green } = computeDistribution(colors, ['red', 'blue', 'green']);
    return { Red: red, Blue: blue, Green: green };
  },
  numberProperty: ([min, max, lowerLimit, upperLimit]) => ({
    Even: computeChance(createRange(min, max), (value) => value % 2 === 0),
    [`Over ${lowerLimit}`]: computeChance(createRange(min, max), (value) => value > lowerLimit),
    [`Under ${upperLimit}`]: computeChance(createRange(min, max), (value) => value < upperLimit),
  }),
  bestShare(integers) {
    const bags = [0, 2, 4].map((index) => integers.slice(index, index + 2));
    return Object.fromEntries(
      bags.map(([redCount, ballCount]) => [
        `${redCount} of ${ballCount}`,
        computeChance(listBalls(redCount, ballCount - redCount), isRed),
      ]),
    );
  },
  likeliestSum: ([dieCount, sideCount, ...totals]) =>
    computeDistribution(listRolls(dieCount, sideCount).map(computeSum), totals),
  likeliestPair([redCount, blueCount, drawCount]) {
    const draws = listPermutations(listBalls(redCount, blueCount), drawCount);
    return {
      'Both red': computeChance(draws, (balls) => balls.every(isRed)),
      'Both blue': computeChance(draws, (balls) => !balls.some(isRed)),
      'One of each': computeChance(draws, ([first, second]) => first.color !== second.color),
    };
  },
  likeliestGap: ([dieCount, sideCount, ...gaps]) =>
    computeDistribution(
      listRolls(dieCount, sideCount).map(([first, second]) => Math.abs(first - second)),
      gaps,
    ),
  likeliestWinCount: ([tryCount, numerator, denominator]) =>
    computeDistribution(
      listWinCounts(tryCount, numerator, denominator),
      createRange(0, tryCount),
      (winCount) => (winCount === 1 ? '1 win' : `${winCount} wins`),
    ),
};

/** Joins the labels of a tie, so that a tied question matches no single answer. */
function formatAnswer(chanceByLabel) {
  const chances = Object.values(chanceByLabel);
  return Object.keys(chanceByLabel)
    .filter((label) => chances.every((chance) => chanceByLabel[label].gte(chance)))
    .join(' tied with ');
}

export const mostLikelyChecker = { solvers: SOLVERS, formatAnswer };

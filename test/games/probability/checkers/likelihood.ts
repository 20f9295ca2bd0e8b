import Fraction from 'fraction.js';

import { computeSum, createRange } from '../../../../src/utils/arrays';
import {
  computeChance,
  isRed,
  listBalls,
  listPermutations,
  listRolls,
  listWinCounts,
} from './outcomes';

/** Each solver maps the prompt's integers, and the prompt, to the chance. */
const SOLVERS = {
  colorBand: ([redCount, blueCount]) => computeChance(listBalls(redCount, blueCount), isRed),
  thresholdBand: ([sideCount, limit]) =>
    computeChance(createRange(1, sideCount), (face) => face > limit),
  removalBand([redCount, blueCount, removedCount], prompt) {
    const [, removedColor] = prompt.match(/take out \d+ (\w+)/);
    const balls = listBalls(redCount, blueCount);
    const removedBalls = balls.filter((ball) => ball.color === removedColor).slice(0, removedCount);
    return computeChance(
      balls.filter((ball) => !removedBalls.includes(ball)),
      isRed,
    );
  },
  sumBand: ([dieCount, sideCount, limit]) =>
    computeChance(listRolls(dieCount, sideCount), (roll) => computeSum(roll) > limit),
  headCountBand: ([coinCount, minHeadCount]) =>
    computeChance(listWinCounts(coinCount, 1, 2), (headCount) => headCount >= minHeadCount),
  anyRedBand: ([redCount, blueCount, drawCount]) =>
    computeChance(listPermutations(listBalls(redCount, blueCount), drawCount), (balls) =>
      balls.some(isRed),
    ),
  matchBand([dieCount, sideCount], prompt) {
    // There are up to 8⁷ rolls, so only those without a match are listed.
    const rollCount = sideCount ** dieCount;
    const noMatchCount = listPermutations(createRange(1, sideCount), dieCount).length;
    return new Fraction(
      prompt.includes('different') ? noMatchCount : rollCount - noMatchCount,
      rollCount,
    );
  },
  conditionalBand([min, max, givenDivisor, askedDivisor]) {
    const values = createRange(min, max).filter((value) => value % givenDivisor === 0);
    return computeChance(values, (value) => value % askedDivisor === 0);
  },
};

function formatAnswer(chance) {
  if (chance.equals(0)) return 'Impossible (0%)';
  if (chance.equals(1)) return 'Certain (100%)';
  return ['Unlikely (under 50%)', 'Even (exactly 50%)', 'Likely (over 50%)'][
    chance.compare('1/2') + 1
  ];
}

export const likelihoodChecker = { solvers: SOLVERS, formatAnswer };

import { computeSum, createRange } from '../../../../src/utils/arrays';
import {
  computeChance,
  isRed,
  listBalls,
  listPermutations,
  listRolls,
  listSequences,
  listWinCounts,
} from './outcomes';

/** Each solver maps the prompt's integers to the chance. */
const SOLVERS = {
  singleDraw: ([redCount, blueCount]) => computeChance(listBalls(redCount, blueCount), isRed),
  dieThreshold: ([sideCount, limit]) =>
    computeChance(createRange(1, sideCount), (face) => face >= limit),
  complementDraw: ([redCount, blueCount, greenCount]) =>
    computeChance(listBalls(redCount, blueCount, greenCount), (ball) => !isRed(ball)),
  independentPair: ([redCount, blueCount]) =>
    computeChance(listSequences(listBalls(redCount, blueCount), 2), (balls) => balls.every(isRed)),
  diceSum: ([dieCount, sideCount, total]) =>
    computeChance(listRolls(dieCount, sideCount), (roll) => computeSum(roll) === total),
  dependentPair: ([redCount, blueCount, drawCount]) =>
    computeChance(listPermutations(listBalls(redCount, blueCount), drawCount), (balls) =>
      balls.every(isRed),
    ),
  overlappingUnion: ([min, max, ...divisors]) =>
    computeChance(createRange(min, max), (value) =>
      divisors.some((divisor) => value % divisor === 0),
    ),
  atLeastOne: ([tryCount, numerator, denominator]) =>
    computeChance(listWinCounts(tryCount, numerator, denominator), (winCount) => winCount >= 1),
  exactHeads: ([coinCount, headCount]) =>
    computeChance(listWinCounts(coinCount, 1, 2), (count) => count === headCount),
  conditionalDice([dieCount, sideCount, minTotal]) {
    const rolls = listRolls(dieCount, sideCount).filter((roll) => computeSum(roll) >= minTotal);
    return computeChance(rolls, ([first, second]) => first === second);
  },
  reverseConditional([bagSize, ...redCounts]) {
    const balls = redCounts.flatMap((redCount, bagIndex) =>
      listBalls(redCount, bagSize - redCount).map((ball) => ({ ...ball, bagIndex })),
    );
    return computeChance(balls.filter(isRed), (ball) => ball.bagIndex === 0);
  },
};

export const exactChanceChecker = {
  solvers: SOLVERS,
  formatAnswer: (chance) => chance.toFraction(),
};

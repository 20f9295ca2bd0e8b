import Fraction from 'fraction.js';

import { computeSum, createRange } from '../../../../src/utils/arrays';
import {
  computeChance,
  listPermutations,
  listRolls,
  listWinCounts,
  parseIntegers,
} from './outcomes';
import { parseCondition, parseItems, removeItems } from './promptParsing';

/** Each maps the text before "how likely", and the text after it, to the chance. */
const CHANCE_SOLVERS = {
  colorBand: (facts, goal) =>
    computeChance(parseItems(facts), ({ kind }) => goal.includes(kind) !== goal.includes('not ')),
  thresholdBand: (facts, goal) =>
    computeChance(createRange(...parseIntegers(facts)), parseCondition(goal)),
  streakBand(facts, goal) {
    const [, result] = goal.match(/is (\w+) next/);
    return new Fraction(Number(facts.match(`(\\d+) are ${result}`)[1]), parseIntegers(facts)[0]);
  },
  removalBand(facts, goal) {
    const [, removedCount, removedKind] = facts.match(/remove (\d+) (\w+)/);
    return computeChance(
      removeItems(parseItems(facts), removedKind, Number(removedCount)),
      ({ kind }) => goal.endsWith(`to be ${kind}?`),
    );
  },
  sumBand(facts, goal) {
    const [dieCount, , sideCount, ...firstNumbers] = parseIntegers(facts);
    const rolls = listRolls(dieCount, sideCount).filter(
      ([first]) => firstNumbers.length === 0 || firstNumbers.includes(first),
    );
    return computeChance(rolls.map(computeSum), parseCondition(goal));
  },
  headCountBand: (facts, goal) =>
    computeChance(listWinCounts(parseIntegers(facts)[0], 1, 2), parseCondition(goal)),
  anyRedBand(facts, goal) {
    const [, quantifier, targetKind] = goal.match(/get (no|at least one) (\w+)/);
    return computeChance(
      listPermutations(parseItems(facts), parseIntegers(facts).at(-1)),
      (picks) => picks.some(({ kind }) => kind === targetKind) !== (quantifier === 'no'),
    );
  },
  matchBand(facts, goal) {
    const integers = parseIntegers(facts);
    const [pickCount, optionCount] = [integers[0], integers.at(-1)];
    // There are up to 6⁸ outcomes, so only those without a match are listed.
    const noMatchChance = new Fraction(
      listPermutations(createRange(1, optionCount), pickCount).length,
      optionCount ** pickCount,
    );
    return goal.includes('different') ? noMatchChance : noMatchChance.neg().add(1);
  },
  conditionalBand(facts, goal) {
    const [min, max] = parseIntegers(facts);
    return computeChance(createRange(min, max).filter(parseCondition(facts)), parseCondition(goal));
  },
};

export function formatBand(chance) {
  if (chance.equals(0)) return 'Impossible (0%)';
  if (chance.equals(1)) return 'Certain (100%)';
  return ['Unlikely (under 50%)', 'Even (exactly 50%)', 'Likely (over 50%)'][
    chance.compare('1/2') + 1
  ];
}

export const promptSolvers = Object.fromEntries(
  Object.entries(CHANCE_SOLVERS).map(([id, solveChance]) => [
    id,
    ({ prompt }) => formatBand(solveChance(...prompt.split(/how likely/i))),
  ]),
);

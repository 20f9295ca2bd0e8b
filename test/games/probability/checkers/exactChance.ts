import Fraction from 'fraction.js';

import { computeSum, createRange } from '../../../../src/utils/arrays';
import {
  computeChance,
  listPermutations,
  listSequences,
  listSubsets,
  listTickets,
  listWinCounts,
  parseIntegers,
} from './outcomes';
import { parseCondition, parseItems, parseRange } from './promptParsing';

function solveSinglePick({ prompt }) {
  const [, negation, kind] = prompt.match(
    /one at random\. What is the chance it is (not )?(\w+)\?/,
  );
  return computeChance(parseItems(prompt), (item) => (item.kind === kind) !== Boolean(negation));
}

function solveTwoPicks({ prompt }) {
  const listPicks = /putting each back|repeats allowed/.test(prompt)
    ? listSequences
    : listPermutations;
  const [, kind] = prompt.match(/(?:both are (\w+)|one of each)\?/);
  return computeChance(listPicks(parseItems(prompt), 2), ([first, second]) =>
    kind ? first.kind === kind && second.kind === kind : first.kind !== second.kind,
  );
}

/** Keeps the items that have every heading that the prompt's subject names, and tests the rest. */
function solveTable({ prompt, table }) {
  const [headings, ...rows] = table.rows.map((row) =>
    row.map((cell) => cell.toLowerCase().replace(/s$/, '')),
  );
  const items = rows.flatMap(([rowHeading, ...counts]) =>
    counts.flatMap((count, index) =>
      new Array(Number(count)).fill({ tags: [rowHeading, headings[index + 1]] }),
    ),
  );
  const allTags = [...headings, ...rows.map(([rowHeading]) => rowHeading)];
  const createMatcher =
    (phrase) =>
    ({ tags }) =>
      phrase.split(' ').every((word) => tags.includes(word) || !allTags.includes(word));
  const [, subject, predicate] = prompt.match(/a random (.+) is (.+)\?/);
  return computeChance(items.filter(createMatcher(subject)), createMatcher(predicate));
}

function parseNumberPairs(prompt) {
  return listSequences(parseRange(prompt), parseIntegers(prompt)[0]);
}

const CHANCE_SOLVERS = {
  singleDraw: solveSinglePick,
  dieThreshold: ({ prompt }) => computeChance(parseRange(prompt), parseCondition(prompt)),
  complementDraw: solveSinglePick,
  tableChance: solveTable,
  independentPair: solveTwoPicks,
  diceSum: ({ prompt }) =>
    computeChance(parseNumberPairs(prompt).map(computeSum), parseCondition(prompt)),
  dependentPair: solveTwoPicks,
  overlappingUnion({ prompt }) {
    const [, ...divisors] = prompt.match(/multiple of (\d+), of (\d+) or of both/);
    return computeChance(parseRange(prompt), (value) =>
      divisors.some((divisor) => value % divisor === 0),
    );
  },
  tableConditional: solveTable,
  atLeastOne({ prompt }) {
    const [trialCount, numerator, denominator] = parseIntegers(prompt);
    return computeChance(listWinCounts(trialCount, numerator, denominator), parseCondition(prompt));
  },
  mixedPair: solveTwoPicks,
  smallLottery({ prompt }) {
    const [drawCount, , maxNumber, chosenCount] = parseIntegers(prompt);
    const chosenNumbers = createRange(1, chosenCount);
    return computeChance(listSubsets(maxNumber, drawCount), (draw) =>
      draw.every((value) => chosenNumbers.includes(value)),
    );
  },
  exactHeads: ({ prompt }) =>
    computeChance(listWinCounts(parseIntegers(prompt)[0], 1, 2), parseCondition(prompt)),
  conditionalDice({ prompt }) {
    const isGiven = parseCondition(prompt);
    const [, face] = prompt.match(/(?:both show the same number|at least one shows (\d+))\?/);
    return computeChance(
      parseNumberPairs(prompt).filter((pair) => isGiven(computeSum(pair))),
      (pair) => (face ? pair.includes(Number(face)) : pair[0] === pair[1]),
    );
  },
  reverseConditional({ prompt }) {
    const [containerSize] = parseIntegers(prompt);
    const items = [...prompt.matchAll(/([AB]) has (\d+)/g)].flatMap(([, source, count]) =>
      listTickets(Number(count), containerSize).map((isGiven) => ({ source, isGiven })),
    );
    return computeChance(
      items.filter(({ isGiven }) => isGiven),
      ({ source }) => prompt.endsWith(`came from ${source}?`),
    );
  },
  baseRate({ prompt }) {
    const [populationSize, affectedCount, affectedPercent, otherPercent] = parseIntegers(prompt);
    const flagWeights = listTickets(affectedCount, populationSize).map((isAffected) =>
      isAffected ? affectedPercent : otherPercent,
    );
    return new Fraction(computeSum(flagWeights.slice(0, affectedCount)), computeSum(flagWeights));
  },
};

function solveOdds({ prompt }) {
  const [, direction, kind] = prompt.match(/odds (against|in favour of) (\w+)\?/);
  const chance = computeChance(
    parseItems(prompt),
    (item) => (item.kind === kind) !== (direction === 'against'),
  );
  return `${chance.n} to ${chance.d - chance.n}`;
}

export const promptSolvers = {
  ...Object.fromEntries(
    Object.entries(CHANCE_SOLVERS).map(([id, solveChance]) => [
      id,
      (question) => solveChance(question).toFraction(),
    ]),
  ),
  countOdds: solveOdds,
};

import { computeSum, countMatches, createRange } from '../../../../src/utils/arrays';
import { listPairs, listPermutations, listSequences, listSubsets, parseIntegers } from './outcomes';

function listOrders(itemCount) {
  return listPermutations(createRange(0, itemCount - 1), itemCount);
}

/** Each maps the prompt's integers, and the prompt, to the count. */
const COUNTERS = {
  productRule: (counts) =>
    counts
      .map((count) => createRange(1, count))
      .reduce((pairs, options) => listPairs(pairs, options)).length,
  arrangeAll: ([itemCount], prompt) =>
    countMatches(
      listOrders(itemCount),
      (order) =>
        (!prompt.includes(' first') || order[0] === 0) &&
        (!prompt.includes(' last') || order.at(-1) === 1),
    ),
  countPairs: ([itemCount]) => listSubsets(itemCount, 2).length,
  codeWithRepeats: ([length, symbolCount]) =>
    listSequences(createRange(1, symbolCount), length).length,
  orderedSelection([itemCount], prompt) {
    const roles = prompt.match(/(?:\w+, )*\w+ and \w+/)[0].split(/, | and /);
    return listPermutations(createRange(1, itemCount), roles.length).length;
  },
  unorderedSelection: ([pickCount, itemCount], prompt) =>
    countMatches(
      listSubsets(itemCount, pickCount),
      (group) => !prompt.includes('must be one of them') || group.includes(1),
    ),
  adjacentPair: ([itemCount], prompt) =>
    countMatches(
      listOrders(itemCount),
      (order) =>
        (Math.abs(order.indexOf(0) - order.indexOf(1)) === 1) !== prompt.includes('must not'),
    ),
  twoGroupSelection: ([firstPickCount, firstCount, secondPickCount, secondCount]) =>
    listPairs(listSubsets(firstCount, firstPickCount), listSubsets(secondCount, secondPickCount))
      .length,
  repeatedLetters(_integers, prompt) {
    const [letters] = prompt.match(/[A-Z]{3,}/);
    const words = listOrders(letters.length).map((order) =>
      order.map((index) => letters[index]).join(''),
    );
    return new Set(words).size;
  },
  teamAtLeastOne([teamSize, firstCount, secondCount], prompt) {
    const [, requiredCount] = prompt.match(/(\d+) (\w+)s .*at least one \2\?/);
    return countMatches(listSubsets(firstCount + secondCount, teamSize), (team) =>
      team.some((person) => person <= Number(requiredCount)),
    );
  },
  distributeIdentical: ([itemCount, recipientCount]) =>
    countMatches(
      listSequences(createRange(1, itemCount), recipientCount),
      (shares) => computeSum(shares) === itemCount,
    ),
};

export const promptSolvers = Object.fromEntries(
  Object.entries(COUNTERS).map(([id, countOutcomes]) => [
    id,
    ({ prompt }) => String(countOutcomes(parseIntegers(prompt), prompt)),
  ]),
);

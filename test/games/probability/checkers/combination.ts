import { computeSum, countMatches, createRange } from '../../../../src/utils/arrays';
import { listPairs, listPermutations, listSequences, listSubsets } from './outcomes';

function listOrders(itemCount) {
  return listPermutations(createRange(0, itemCount - 1), itemCount);
}

/** Each solver maps the prompt's integers, and the prompt, to the count. */
const SOLVERS = {
  productRule: ([firstCount, secondCount]) =>
    listPairs(createRange(1, firstCount), createRange(1, secondCount)).length,
  arrangeAll: ([personCount]) => listOrders(personCount).length,
  countPairs: ([teamCount]) => listSubsets(teamCount, 2).length,
  codeWithRepeats: ([codeLength, letterCount]) =>
    listSequences(createRange(1, letterCount), codeLength).length,
  orderedSelection: ([runnerCount, pickCount]) =>
    listPermutations(createRange(1, runnerCount), pickCount).length,
  unorderedSelection: ([pickCount, personCount]) => listSubsets(personCount, pickCount).length,
  adjacentPair: ([personCount]) =>
    countMatches(
      listOrders(personCount),
      (order) => Math.abs(order.indexOf(0) - order.indexOf(1)) === 1,
    ),
  twoGroupSelection: ([catPickCount, catCount, dogPickCount, dogCount]) =>
    listPairs(listSubsets(catCount, catPickCount), listSubsets(dogCount, dogPickCount)).length,
  repeatedLetters(_integers, prompt) {
    const [letters] = prompt.match(/[A-Z]{3,}/);
    const words = listOrders(letters.length).map((order) =>
      order.map((index) => letters[index]).join(''),
    );
    return new Set(words).size;
  },
  teamAtLeastOne: ([teamSize, adultCount, childCount]) =>
    countMatches(listSubsets(adultCount + childCount, teamSize), (team) =>
      team.some((person) => person <= adultCount),
    ),
  distributeIdentical: ([coinCount, personCount]) =>
    countMatches(
      listSequences(createRange(1, coinCount), personCount),
      (shares) => computeSum(shares) === coinCount,
    ),
};

export const combinationChecker = { solvers: SOLVERS, formatAnswer: String };

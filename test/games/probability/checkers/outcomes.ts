// Sample spaces listed outcome by outcome. Nothing here imports the generators' formulas.
import Fraction from 'fraction.js';

import { computeSum, countMatches, createRange } from '../../../../src/utils/arrays';

export function parseIntegers(text) {
  return (text.match(/\d+/g) ?? []).map(Number);
}

/** Lists the sequences of `length` elements in which `canAppend` accepts each next element. */
export function listSequences(elements, length, canAppend = (_prefix, _element) => true) {
  if (length === 0) return [[]];
  return listSequences(elements, length - 1, canAppend).flatMap((prefix) =>
    elements.filter((element) => canAppend(prefix, element)).map((element) => [...prefix, element]),
  );
}

export function listPermutations(elements, length) {
  return listSequences(elements, length, (prefix, element) => !prefix.includes(element));
}

/** Lists the subsets of 1 to `itemCount` with `size` elements. */
export function listSubsets(itemCount, size) {
  return listSequences(createRange(1, itemCount), size, (prefix, item) =>
    prefix.every((earlierItem) => earlierItem < item),
  );
}

export function listPairs(firstElements, secondElements) {
  return firstElements.flatMap((first) => secondElements.map((second) => [first, second]));
}

export function listRolls(dieCount, sideCount) {
  return listSequences(createRange(1, sideCount), dieCount);
}

/** One element per equally likely ticket: 1 wins and 0 loses. */
export function listTickets(winCount, ticketCount) {
  return createRange(1, ticketCount).map((ticket) => Number(ticket <= winCount));
}

/** The number of wins in each equally likely sequence of tries. */
export function listWinCounts(tryCount, numerator, denominator) {
  return listSequences(listTickets(numerator, denominator), tryCount).map(computeSum);
}

export function computeChance(outcomes, isFavorable) {
  return new Fraction(countMatches(outcomes, isFavorable), outcomes.length);
}

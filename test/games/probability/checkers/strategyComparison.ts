import Fraction from 'fraction.js';

import { computeSum } from '../../../../src/utils/arrays';
import { computeChance, listSequences, listTickets, parseIntegers } from './outcomes';
import { parseCondition, parseRange } from './promptParsing';

export function parseChances(text) {
  return [...text.matchAll(/(\d+)(?:%|(?:\/| of the )(\d+))/g)].map(
    ([, numerator, denominator = 100]) => new Fraction(Number(numerator), Number(denominator)),
  );
}

/** Each dollar amount in `text`; a loss is negative. */
export function parseAmounts(text) {
  return [...text.replaceAll(',', '').matchAll(/(gain|los[se])(?: of)? \$(\d+)/g)].map(
    ([, direction, amount]) => (direction === 'gain' ? 1 : -1) * Number(amount),
  );
}

/** Chooses the option to which `computeValue(option, question)` gives the higher value. */
export function createOptionSelector(computeValue) {
  return ({ prompt }) => {
    const [, question, ...options] = prompt.match(/^(.+)\nA: (.+)\nB: (.+)$/);
    const [valueA, valueB] = options.map((option) => new Fraction(computeValue(option, question)));
    return ['B', 'Equal', 'A'][valueA.compare(valueB) + 1];
  };
}

export function computeStatedProportion(option) {
  const [count, totalCount] = parseIntegers(option);
  return computeChance(listTickets(count, totalCount), Boolean);
}

/** Adds the chance of every sequence of results that has enough successes. */
function computeTrialsChance(option) {
  const chances = parseChances(option);
  const trialCount = Number(option.match(/^(?:at least \d+ of )?(\d+) /)?.[1] ?? 1);
  const isEnough = option.startsWith('at least')
    ? parseCondition(option)
    : (count) => count === trialCount;
  const computeSequenceChance = (results) =>
    results.reduce((product, isSuccess, index) => {
      const chance = chances[option.includes('each with') ? 0 : index];
      return product.mul(isSuccess ? chance : chance.neg().add(1));
    }, new Fraction(1));
  return listSequences([0, 1], trialCount)
    .filter((results) => isEnough(computeSum(results)))
    .reduce((sum, results) => sum.add(computeSequenceChance(results)), new Fraction(0));
}

function computeMeanResult(option, [successResult, failureResult]) {
  const [numerator, denominator] = parseIntegers(option);
  const results = listTickets(numerator, denominator).map((isSuccess) =>
    isSuccess ? successResult : failureResult,
  );
  return new Fraction(computeSum(results), results.length);
}

export const promptSolvers = {
  compareShares: createOptionSelector(computeStatedProportion),
  dieVersusPercent: createOptionSelector((option) =>
    option.includes('numbered')
      ? computeChance(parseRange(option), parseCondition(option))
      : computeTrialsChance(option),
  ),
  oddsVersusChance: createOptionSelector((option) => {
    if (!option.endsWith('against')) return computeStatedProportion(option);
    const [lossCount, winCount] = parseIntegers(option);
    return new Fraction(winCount, winCount + lossCount);
  }),
  bothVersusOne: createOptionSelector(computeTrialsChance),
  retryVersusOne: createOptionSelector(computeTrialsChance),
  replaceOrKeep: createOptionSelector((option, question) => {
    const [count, totalCount] = parseIntegers(option);
    const [drawnTargetCount, drawnOtherCount = 0] = parseIntegers(question);
    const items = listTickets(count, totalCount);
    const remainingItems = option.endsWith('put yours back')
      ? items
      : items.slice(drawnTargetCount, totalCount - drawnOtherCount);
    return computeChance(remainingItems, Boolean);
  }),
  expectedPoints: createOptionSelector((option) =>
    computeMeanResult(option, parseIntegers(option).slice(2)),
  ),
  expectedLoss: createOptionSelector((option) => {
    const [firstAmount, secondAmount] = parseAmounts(option);
    return option.startsWith('a sure')
      ? firstAmount
      : computeMeanResult(option, [firstAmount, secondAmount]);
  }),
  majorityVersusOne: createOptionSelector(computeTrialsChance),
};

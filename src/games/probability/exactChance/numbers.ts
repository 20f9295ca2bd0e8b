import Fraction from 'fraction.js';

import { computeSum } from '../../../utils/arrays';
import { formatCount } from '../../../utils/numberFormat';
import { sampleElement, sampleInteger, type RandomSource } from '../../random';
import {
  computeLeastCommonMultiple,
  countMultiples,
  countRollsWithTotal,
  listRollCounts,
} from '../counting';
import { formatReduction, formatSum } from '../notation';
import { sampleSideCount } from '../parameters';
import { describeNumberPick, describeRoll } from '../wording';
import type { ChanceQuestion } from './template';

// Neither divisor divides the other, so neither set of multiples contains the other.
const OVERLAPPING_DIVISORS = [
  [2, 3],
  [2, 5],
  [3, 4],
  [3, 5],
  [4, 5],
  [4, 6],
  [5, 6],
] as const;

export function generateDieThresholdQuestion(randomSource: RandomSource): ChanceQuestion {
  const sideCount = sampleSideCount(randomSource);
  const limit = sampleInteger(randomSource, 2, sideCount);
  const faceCount = sideCount - limit + 1;
  return {
    prompt: `${describeRoll(1, sideCount)} What is the chance of rolling at least ${limit}?`,
    chance: new Fraction(faceCount, sideCount),
    explanation: `You get ${limit} or more on ${faceCount} of the ${sideCount} faces, so the chance is ${formatReduction(faceCount, sideCount)}.`,
    mistake: {
      chance: new Fraction(faceCount - 1, sideCount),
      message: `That leaves out ${limit} itself, which “at least” includes.`,
    },
  };
}

export function generateDiceSumQuestion(randomSource: RandomSource): ChanceQuestion {
  const sideCount = sampleSideCount(randomSource);
  const total = sampleInteger(randomSource, 2, 2 * sideCount);
  const rollCount = countRollsWithTotal(sideCount, total);
  const minFace = Math.max(1, total - sideCount);
  const facesText =
    rollCount === 1 ? minFace : `a number from ${minFace} to ${minFace + rollCount - 1}`;
  const distinctTotalCount = 2 * sideCount - 1;
  return {
    prompt: `${describeRoll(2, sideCount)} What is the chance they total ${total}?`,
    chance: new Fraction(rollCount, sideCount ** 2),
    explanation: `The first die must show ${facesText}, which fixes the second. That is ${rollCount} of the ${sideCount ** 2} rolls, so the chance is ${formatReduction(rollCount, sideCount ** 2)}.`,
    mistake: {
      chance: new Fraction(1, distinctTotalCount),
      message: `That treats all ${distinctTotalCount} totals as equally likely, and they are not.`,
    },
  };
}

export function generateOverlappingUnionQuestion(randomSource: RandomSource): ChanceQuestion {
  const [firstDivisor, secondDivisor] = sampleElement(randomSource, OVERLAPPING_DIVISORS);
  const commonMultiple = computeLeastCommonMultiple(firstDivisor, secondDivisor);
  const maxNumber = sampleInteger(randomSource, Math.max(10, commonMultiple), 50);
  const firstCount = countMultiples(maxNumber, firstDivisor);
  const secondCount = countMultiples(maxNumber, secondDivisor);
  const overlapCount = countMultiples(maxNumber, commonMultiple);
  const unionCount = firstCount + secondCount - overlapCount;
  return {
    prompt: `${describeNumberPick(maxNumber)} What is the chance it is a multiple of ${firstDivisor}, of ${secondDivisor} or of both?`,
    chance: new Fraction(unionCount, maxNumber),
    explanation: `Count the multiples of ${firstDivisor} and of ${secondDivisor}, then take off the overlap: ${firstCount} + ${secondCount} − ${overlapCount} = ${unionCount}. The chance is ${formatReduction(unionCount, maxNumber)}.`,
    mistake: {
      chance: new Fraction(firstCount + secondCount, maxNumber),
      message: `That counts every multiple of ${commonMultiple} twice.`,
    },
  };
}

export function generateConditionalDiceQuestion(randomSource: RandomSource): ChanceQuestion {
  const sideCount = sampleSideCount(randomSource, { max: 8 });
  const minTotal = sampleInteger(randomSource, sideCount, 2 * sideCount - 1);
  const rollCounts = listRollCounts(sideCount, minTotal, 2 * sideCount);
  const rollCount = computeSum(rollCounts);
  const doubleCount = sideCount - Math.ceil(minTotal / 2) + 1;
  return {
    prompt: `${describeRoll(2, sideCount)} Given that they total at least ${minTotal}, what is the chance they show the same number?`,
    chance: new Fraction(doubleCount, rollCount),
    explanation: `Totals from ${minTotal} up have ${formatSum(rollCounts)} rolls, including ${formatCount(doubleCount, 'double')}, so the chance is ${formatReduction(doubleCount, rollCount)}.`,
    mistake: {
      chance: new Fraction(1, sideCount),
      message: 'That is the chance of a double when you know nothing about the total.',
    },
  };
}

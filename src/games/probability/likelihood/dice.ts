import Fraction from 'fraction.js';

import { computeSum } from '../../../utils/arrays';
import { sampleElement, sampleInteger, type RandomSource } from '../../random';
import { computeComplement, EVEN_CHANCE } from '../chances';
import { countPermutations, listFallingFactors, listRollCounts } from '../counting';
import { formatEquation, formatSum } from '../notation';
import { sampleSideCount } from '../parameters';
import { describeExclusiveLimit, describeRoll } from '../wording';
import type { BandQuestion } from './template';

export function generateThresholdBandQuestion(randomSource: RandomSource): BandQuestion {
  const sideCount = sampleSideCount(randomSource);
  const limit = sampleInteger(randomSource, 0, sideCount);
  const faceCount = sideCount - limit;
  return {
    prompt: `${describeRoll(1, sideCount)} How likely are you to roll over ${limit}?`,
    chance: new Fraction(faceCount, sideCount),
    method: `You roll over ${limit} on ${faceCount} of the ${sideCount} faces.`,
    mistake: {
      chance: new Fraction(faceCount + 1, sideCount),
      message: describeExclusiveLimit(limit),
    },
  };
}

/** Sums the shorter tail of the distribution of totals. */
function explainTotalOver(sideCount: number, limit: number, overCounts: readonly number[]): string {
  if (limit === 1) return 'Even the lowest total, 1 + 1 = 2, is over 1.';
  if (limit === 2 * sideCount) {
    return `The highest total is ${sideCount} + ${sideCount} = ${limit}, so no roll goes over it.`;
  }
  const rollsText = `of the ${sideCount ** 2} rolls`;
  return limit > sideCount
    ? `The total is over ${limit} on ${formatSum(overCounts)} ${rollsText}.`
    : `The total is ${limit} or less on ${formatSum(listRollCounts(sideCount, 2, limit))} ${rollsText}, which leaves ${computeSum(overCounts)}.`;
}

export function generateSumBandQuestion(randomSource: RandomSource): BandQuestion {
  const sideCount = sampleSideCount(randomSource);
  const limit = sampleInteger(randomSource, 1, 2 * sideCount);
  const overCounts = listRollCounts(sideCount, limit + 1, 2 * sideCount);
  return {
    prompt: `${describeRoll(2, sideCount)} How likely are they to total over ${limit}?`,
    chance: new Fraction(computeSum(overCounts), sideCount ** 2),
    method: explainTotalOver(sideCount, limit, overCounts),
    mistake:
      limit === sideCount + 1
        ? {
            chance: EVEN_CHANCE,
            message: `${limit} is the middle total, but rolling exactly ${limit} does not count.`,
          }
        : undefined,
  };
}

function explainMatch(
  dieCount: number,
  sideCount: number,
  differentChance: Fraction,
  isMatchGoal: boolean,
): string {
  if (dieCount > sideCount) {
    return `There are only ${sideCount} numbers for ${dieCount} dice, so at least two dice must match.`;
  }
  const factors = listFallingFactors(sideCount - 1, dieCount - 1).map(
    (faceCount) => `${faceCount}/${sideCount}`,
  );
  const equation = formatEquation(factors.join(' × '), differentChance.toFraction());
  const matchText = isMatchGoal
    ? `, which leaves ${computeComplement(differentChance).toFraction()} for a match`
    : '';
  return `For all to differ, each die must miss the earlier ones: ${equation}${matchText}.`;
}

export function generateMatchBandQuestion(randomSource: RandomSource): BandQuestion {
  const dieCount = sampleInteger(randomSource, 2, 7);
  const sideCount = sampleSideCount(randomSource, { max: 8 });
  const isMatchGoal = sampleElement(randomSource, [true, false]);
  const differentChance = new Fraction(
    countPermutations(sideCount, dieCount),
    sideCount ** dieCount,
  );
  const chance = isMatchGoal ? computeComplement(differentChance) : differentChance;
  const goalText = isMatchGoal
    ? 'some number comes up more than once'
    : 'every die shows a different number';
  return {
    prompt: `${describeRoll(dieCount, sideCount)} How likely is it that ${goalText}?`,
    chance,
    method: explainMatch(dieCount, sideCount, differentChance, isMatchGoal),
    mistake: {
      chance: new Fraction(isMatchGoal ? 1 : sideCount - 1, sideCount),
      message: `That is true of just 2 dice, but any pair of the ${dieCount} can match.`,
    },
  };
}

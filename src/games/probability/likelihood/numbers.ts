import Fraction from 'fraction.js';

import { sampleInteger, type RandomSource } from '../../random';
import { computeLeastCommonMultiple, countMultiples } from '../counting';
import { sampleDistinctPair } from '../parameters';
import { describeNumberPick } from '../wording';
import type { BandQuestion } from './template';

export function generateConditionalBandQuestion(randomSource: RandomSource): BandQuestion {
  const [givenDivisor, askedDivisor] = sampleDistinctPair(() => sampleInteger(randomSource, 2, 9));
  // The condition leaves at least two possible numbers.
  const maxNumber = sampleInteger(randomSource, Math.max(12, 2 * givenDivisor), 40);
  const commonMultiple = computeLeastCommonMultiple(givenDivisor, askedDivisor);
  const givenCount = countMultiples(maxNumber, givenDivisor);
  const overlapCount = countMultiples(maxNumber, commonMultiple);
  return {
    prompt: `${describeNumberPick(maxNumber)} Given that it is a multiple of ${givenDivisor}, how likely is it to be a multiple of ${askedDivisor} too?`,
    chance: new Fraction(overlapCount, givenCount),
    method: `A multiple of both is a multiple of ${commonMultiple}, which fits ${overlapCount} of the ${givenCount} multiples of ${givenDivisor} up to ${maxNumber}.`,
    mistake: {
      chance: new Fraction(countMultiples(maxNumber, askedDivisor), maxNumber),
      message: `That is true across all ${maxNumber} numbers, but only the multiples of ${givenDivisor} count.`,
    },
  };
}

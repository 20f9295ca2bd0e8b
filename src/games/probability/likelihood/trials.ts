import Fraction from 'fraction.js';

import { computeSum, createRange } from '../../../utils/arrays';
import { formatCount } from '../../../utils/numberFormat';
import { sampleInteger, type RandomSource } from '../../random';
import { EVEN_CHANCE } from '../chances';
import { countCombinations } from '../counting';
import { formatSum } from '../notation';
import { describeFlips } from '../wording';
import type { BandQuestion } from './template';

export function generateHeadCountBandQuestion(randomSource: RandomSource): BandQuestion {
  const coinCount = sampleInteger(randomSource, 2, 7);
  const minHeadCount = sampleInteger(randomSource, 1, coinCount);
  const orderCounts = createRange(minHeadCount, coinCount).map((headCount) =>
    countCombinations(coinCount, headCount),
  );
  const headsText = formatCount(minHeadCount, 'head');
  return {
    prompt: `${describeFlips(coinCount)} How likely are you to get at least ${headsText}?`,
    chance: new Fraction(computeSum(orderCounts), 2 ** coinCount),
    method: `You get ${headsText} or more in ${formatSum(orderCounts)} of the ${2 ** coinCount} results.`,
    mistake:
      2 * minHeadCount === coinCount
        ? {
            chance: EVEN_CHANCE,
            message: `${minHeadCount} is half of ${coinCount}, but “at least” includes the ties, which tips it over 50%.`,
          }
        : undefined,
  };
}

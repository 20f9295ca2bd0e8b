import Fraction from 'fraction.js';

import { formatCount, formatPower } from '../../../utils/numberFormat';
import { sampleInteger, type RandomSource } from '../../random';
import { computeComplement } from '../chances';
import { countCombinations } from '../counting';
import { formatFractionPower, formatReduction } from '../notation';
import { sampleSimpleChance } from '../parameters';
import { describeFlips, describeTries } from '../wording';
import type { ChanceQuestion } from './template';

export function generateAtLeastOneQuestion(randomSource: RandomSource): ChanceQuestion {
  const tryCount = sampleInteger(randomSource, 2, 3);
  const winChance = sampleSimpleChance(randomSource);
  const lossChance = computeComplement(winChance);
  const chance = computeComplement(lossChance.pow(tryCount));
  return {
    prompt: `${describeTries(tryCount, winChance)} What is the chance of at least one win?`,
    chance,
    explanation: `Subtract the chance of losing every time: 1 − ${formatFractionPower(lossChance, tryCount)} = ${chance.toFraction()}.`,
    mistake: {
      chance: winChance.mul(tryCount),
      message: 'That adds the chances, which overcounts the times you win more than once.',
    },
  };
}

export function generateExactHeadsQuestion(randomSource: RandomSource): ChanceQuestion {
  const coinCount = sampleInteger(randomSource, 3, 7);
  const headCount = sampleInteger(randomSource, 1, coinCount - 1);
  const orderCount = countCombinations(coinCount, headCount);
  const outcomeCount = 2 ** coinCount;
  const headsText = formatCount(headCount, 'head');
  return {
    prompt: `${describeFlips(coinCount)} What is the chance of exactly ${headsText}?`,
    chance: new Fraction(orderCount, outcomeCount),
    explanation: `There are ${orderCount} ways to place ${headsText} among ${coinCount} coins, out of ${formatPower(2, coinCount)} = ${outcomeCount} results, so the chance is ${formatReduction(orderCount, outcomeCount)}.`,
    mistake: {
      chance: new Fraction(1, outcomeCount),
      message: `That is the chance of just one of the ${orderCount} possible orders.`,
    },
  };
}

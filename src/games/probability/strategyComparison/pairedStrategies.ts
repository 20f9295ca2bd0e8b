import type Fraction from 'fraction.js';

import { formatCount } from '../../../utils/numberFormat';
import { sampleElement, sampleInteger, type RandomSource } from '../../random';
import { computeLeastCommonMultiple } from '../counting';
import { formatRescaledShare } from '../notation';
import {
  listProperFractions,
  sampleDistinctPair,
  sampleSimpleChance,
  scaleShare,
  type Share,
} from '../parameters';
import { describeBag } from '../wording';
import { compareStrategies, type StrategyChoice, type StrategyQuestion } from './template';

const RAFFLE_SHARES = listProperFractions(4);

// For any bag with both colours, the goal alone decides the better strategy.
const DRAW_GOALS: Record<StrategyChoice, string> = {
  A: 'two of the same colour',
  B: 'one of each colour',
  Equal: 'red on the second draw',
};

function describeRaffle({ count, totalCount }: Share): string {
  return `${formatCount(count, 'winning ticket')} out of ${totalCount}`;
}

export function generateCompareSharesQuestion(randomSource: RandomSource): StrategyQuestion {
  const shareA = sampleElement(randomSource, RAFFLE_SHARES);
  const shareB = sampleElement(randomSource, RAFFLE_SHARES);
  // Distinct factors keep equal shares from being written identically.
  const [factorA, factorB] = sampleDistinctPair(() => sampleInteger(randomSource, 1, 4));
  const raffleA = scaleShare(shareA, factorA);
  const raffleB = scaleShare(shareB, factorB);
  const denominator = computeLeastCommonMultiple(shareA.d, shareB.d);
  const mostWinnersChoice = raffleA.count > raffleB.count ? 'A' : 'B';
  return {
    prompt: `You get one random ticket. Which raffle are you more likely to win?\nA: ${describeRaffle(raffleA)}\nB: ${describeRaffle(raffleB)}`,
    bestChoice: compareStrategies(shareA, shareB),
    explanation: `Give the shares the same bottom number: A is ${formatRescaledShare(raffleA, denominator)} and B is ${formatRescaledShare(raffleB, denominator)}.`,
    mistake:
      raffleA.count === raffleB.count
        ? undefined
        : {
            value: mostWinnersChoice,
            message: `${mostWinnersChoice} has more winning tickets, but not a larger share.`,
          },
  };
}

export function generateReplaceOrKeepQuestion(
  randomSource: RandomSource,
  targetChoice: StrategyChoice,
): StrategyQuestion {
  const redCount = sampleInteger(randomSource, 2, 12);
  const blueCount = sampleInteger(randomSource, 2, 12);
  const ballCount = redCount + blueCount;
  const mixedCount = 2 * redCount * blueCount;
  const mixedText = `There are 2 × ${redCount} × ${blueCount} = ${mixedCount} mixed draws, out of ${ballCount} × ${ballCount} = ${ballCount ** 2} with A but only ${ballCount} × ${ballCount - 1} = ${ballCount * (ballCount - 1)} with B.`;
  const explanations: Record<StrategyChoice, string> = {
    A: `${mixedText} A mixes less often, so it matches more often.`,
    B: `${mixedText} So B mixes the colours more often.`,
    Equal: `Either way, each of the ${ballCount} balls is equally likely to come second, so red has a chance of ${redCount}/${ballCount} with both.`,
  };
  return {
    prompt: `${describeBag(redCount, blueCount)} You draw 2 at random. Which is better for getting ${DRAW_GOALS[targetChoice]}?\nA: put the first back\nB: keep it out`,
    bestChoice: targetChoice,
    explanation: explanations[targetChoice],
    mistake: {
      value: 'Equal',
      message: 'Keeping the first ball out makes its colour less likely to come again.',
    },
  };
}

/** Draws a multiple of 6 whose product with `winChance` is an integer. */
function samplePrize(randomSource: RandomSource, winChance: Fraction): number {
  const step = computeLeastCommonMultiple(6, winChance.d);
  return sampleInteger(randomSource, step, 60, step);
}

export function generateExpectedPointsQuestion(randomSource: RandomSource): StrategyQuestion {
  const [chanceA, chanceB] = sampleDistinctPair(() => sampleSimpleChance(randomSource));
  const prizeA = samplePrize(randomSource, chanceA);
  const prizeB = samplePrize(randomSource, chanceB);
  const averageA = chanceA.mul(prizeA);
  const averageB = chanceB.mul(prizeB);
  const likelierChoice = compareStrategies(chanceA, chanceB);
  return {
    prompt: `Which scores more on average? A miss scores 0.\nA: a ${chanceA.toFraction()} chance of ${prizeA} points\nB: a ${chanceB.toFraction()} chance of ${prizeB} points`,
    bestChoice: compareStrategies(averageA, averageB),
    explanation: `Multiply chance by prize. A averages ${chanceA.toFraction()} × ${prizeA} = ${averageA.toFraction()} and B averages ${chanceB.toFraction()} × ${prizeB} = ${averageB.toFraction()}.`,
    mistake: {
      value: likelierChoice,
      message: `${likelierChoice} wins more often, but the size of the prize counts too.`,
    },
  };
}

import Fraction from 'fraction.js';

import { sampleInteger, type RandomSource } from '../../random';
import { computeComplement } from '../chances';
import { formatReduction } from '../notation';
import { sampleBallCount } from '../parameters';
import { describeBag, describeDraw } from '../wording';
import type { ChanceQuestion } from './template';

// Keeps the denominator of a product of two draws at most 100.
const MAX_PAIR_BALL_COUNT = 10;

function samplePairBag(randomSource: RandomSource, minRedCount: number) {
  const ballCount = sampleInteger(randomSource, minRedCount + 2, MAX_PAIR_BALL_COUNT);
  const redCount = sampleInteger(randomSource, minRedCount, ballCount - 1);
  return { ballCount, redCount, blueCount: ballCount - redCount };
}

export function generateSingleDrawQuestion(randomSource: RandomSource): ChanceQuestion {
  const redCount = sampleBallCount(randomSource);
  const blueCount = sampleBallCount(randomSource);
  const ballCount = redCount + blueCount;
  return {
    prompt: `${describeBag(redCount, blueCount)} ${describeDraw(1)} What is the chance it is red?`,
    chance: new Fraction(redCount, ballCount),
    explanation: `There are ${redCount} + ${blueCount} = ${ballCount} balls, ${redCount} of them red, so the chance is ${formatReduction(redCount, ballCount)}.`,
    mistake: {
      chance: new Fraction(redCount, blueCount),
      message: `That divides red by blue, not by all ${ballCount} balls.`,
    },
  };
}

export function generateComplementDrawQuestion(randomSource: RandomSource): ChanceQuestion {
  const redCount = sampleBallCount(randomSource);
  const blueCount = sampleBallCount(randomSource);
  const greenCount = sampleBallCount(randomSource);
  const ballCount = redCount + blueCount + greenCount;
  const redChance = new Fraction(redCount, ballCount);
  return {
    prompt: `${describeBag(redCount, blueCount, greenCount)} ${describeDraw(1)} What is the chance it is not red?`,
    chance: computeComplement(redChance),
    explanation: `Red is ${redCount} of the ${ballCount} balls, so not red is 1 − ${redCount}/${ballCount} = ${formatReduction(ballCount - redCount, ballCount)}.`,
    mistake: { chance: redChance, message: 'That is the chance of red, not of any other colour.' },
  };
}

export function generateIndependentPairQuestion(randomSource: RandomSource): ChanceQuestion {
  const { ballCount, redCount, blueCount } = samplePairBag(randomSource, 1);
  const redChance = new Fraction(redCount, ballCount);
  const chance = redChance.pow(2);
  return {
    prompt: `${describeBag(redCount, blueCount)} You draw 1 at random, put it back and draw again. What is the chance both are red?`,
    chance,
    explanation: `Red is ${redCount} of the ${ballCount} balls both times, so multiply: ${redCount}/${ballCount} × ${redCount}/${ballCount} = ${chance.toFraction()}.`,
    mistake: {
      chance: redChance.mul(2),
      message: 'That adds the two chances instead of multiplying them.',
    },
  };
}

export function generateDependentPairQuestion(randomSource: RandomSource): ChanceQuestion {
  const { ballCount, redCount, blueCount } = samplePairBag(randomSource, 2);
  const redChance = new Fraction(redCount, ballCount);
  const chance = redChance.mul(redCount - 1, ballCount - 1);
  return {
    prompt: `${describeBag(redCount, blueCount)} ${describeDraw(2)} What is the chance both are red?`,
    chance,
    explanation: `The first red leaves ${redCount - 1} red among ${ballCount - 1} balls, so multiply: ${redCount}/${ballCount} × ${redCount - 1}/${ballCount - 1} = ${chance.toFraction()}.`,
    mistake: {
      chance: redChance.pow(2),
      message: 'That is the chance if the first ball goes back in the bag.',
    },
  };
}

export function generateReverseConditionalQuestion(randomSource: RandomSource): ChanceQuestion {
  const bagSize = sampleInteger(randomSource, 4, 12);
  const redCountA = sampleInteger(randomSource, 1, bagSize - 1);
  const redCountB = sampleInteger(randomSource, 1, bagSize - 1);
  const redCount = redCountA + redCountB;
  return {
    prompt: `Two bags hold ${bagSize} balls each. A has ${redCountA} red and B has ${redCountB} red. You draw a random ball from a random bag. It is red. What is the chance it came from A?`,
    chance: new Fraction(redCountA, redCount),
    explanation: `The bags are the same size, so the ${redCount} red balls are equally likely. A has ${redCountA} of them: ${formatReduction(redCountA, redCount)}.`,
    mistake: {
      chance: new Fraction(redCountA, bagSize),
      message: 'That is the chance that bag A gives red, not that a red came from A.',
    },
  };
}

import Fraction from 'fraction.js';

import { createRange } from '../../../utils/arrays';
import { formatCount } from '../../../utils/numberFormat';
import { sampleElement, sampleInteger, type RandomSource } from '../../random';
import { computeComplement, EVEN_CHANCE } from '../chances';
import { countPermutations } from '../counting';
import { sampleBallCount } from '../parameters';
import { describeBag, describeDraw } from '../wording';
import type { BandQuestion } from './template';

export function generateColorBandQuestion(randomSource: RandomSource): BandQuestion {
  const redCount = sampleInteger(randomSource, 0, 12);
  const blueCount = sampleInteger(randomSource, Math.max(0, 2 - redCount), 12);
  const ballCount = redCount + blueCount;
  const hasBothColors = redCount > 0 && blueCount > 0;
  return {
    prompt: `${describeBag(redCount, blueCount)} ${describeDraw(1)} How likely is it to be red?`,
    chance: new Fraction(redCount, ballCount),
    method: `Red is ${redCount} of the ${ballCount} balls.`,
    mistake: hasBothColors
      ? {
          chance: EVEN_CHANCE,
          message: 'Two colours give an even chance only when their counts are equal.',
        }
      : undefined,
  };
}

export function generateRemovalBandQuestion(randomSource: RandomSource): BandQuestion {
  const counts = { red: sampleBallCount(randomSource, 2), blue: sampleBallCount(randomSource, 2) };
  const removedColor = sampleElement(randomSource, ['red', 'blue'] as const);
  const removedCount = sampleInteger(randomSource, 1, Math.min(4, counts[removedColor]));
  const remainingRedCount = counts.red - (removedColor === 'red' ? removedCount : 0);
  const ballCount = counts.red + counts.blue;
  const remainingCount = ballCount - removedCount;
  return {
    prompt: `${describeBag(counts.red, counts.blue)} You take out ${removedCount} ${removedColor}, then draw 1 of the rest at random. How likely is it to be red?`,
    chance: new Fraction(remainingRedCount, remainingCount),
    method: `With ${removedCount} ${removedColor} gone, red is ${remainingRedCount} of the ${remainingCount} balls left.`,
    mistake: {
      chance: new Fraction(counts.red, ballCount),
      message: `That was true before you took out ${formatCount(removedCount, `${removedColor} ball`)}.`,
    },
  };
}

function explainAnyRed(
  redCount: number,
  blueCount: number,
  drawCount: number,
  chance: Fraction,
): string {
  if (redCount === 0) return `All ${blueCount} balls are blue, so there is no red to draw.`;
  if (blueCount < drawCount) {
    return `With only ${blueCount} blue, ${drawCount} draws must include a red.`;
  }
  const factors = createRange(0, drawCount - 1).map(
    (index) => `${blueCount - index}/${redCount + blueCount - index}`,
  );
  return `You get a red unless every draw is blue: 1 − ${factors.join(' × ')} = ${chance.toFraction()}.`;
}

export function generateAnyRedBandQuestion(randomSource: RandomSource): BandQuestion {
  const drawCount = sampleInteger(randomSource, 2, 3);
  const redCount = sampleInteger(randomSource, 0, 4);
  const blueCount = sampleInteger(randomSource, Math.max(1, 4 - redCount), 12);
  const ballCount = redCount + blueCount;
  const chance = computeComplement(
    new Fraction(countPermutations(blueCount, drawCount), countPermutations(ballCount, drawCount)),
  );
  return {
    prompt: `${describeBag(redCount, blueCount)} ${describeDraw(drawCount)} How likely are you to get at least one red?`,
    chance,
    method: explainAnyRed(redCount, blueCount, drawCount, chance),
    mistake: {
      chance: new Fraction(redCount, ballCount),
      message: `That is true of a single draw, but you have ${drawCount}.`,
    },
  };
}

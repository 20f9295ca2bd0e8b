import Fraction from 'fraction.js';

import { roundToPercent } from '../../grading';
import { sampleElement, sampleInteger, type RandomSource } from '../../random';
import { computeComplement } from '../chances';
import { formatFractionPower } from '../notation';
import { listProperFractions, sampleSideCount, sampleSimpleChance } from '../parameters';
import { describeExclusiveLimit } from '../wording';
import { compareStrategies, type StrategyChoice, type StrategyQuestion } from './template';

const PERCENT_STEP = 5;
const MAX_PERCENT_GAP = 20;
// Sixths are excluded because their cubes have the denominator 216.
const MAJORITY_CHANCES = listProperFractions(5);

/** Strategy A. Strategy B is always one try at a stated percentage. */
interface Strategy {
  description: string;
  chance: Fraction;
  /** Ends with an expression equal to `chance`. */
  method: string;
  mistake: { chance: Fraction; message: string };
}

/** Draws a multiple of `PERCENT_STEP` near `chanceA`, on the side that `targetChoice` needs. */
function samplePercentB(
  randomSource: RandomSource,
  chanceA: Fraction,
  targetChoice: StrategyChoice,
): number {
  const stepCount = chanceA.mul(100 / PERCENT_STEP);
  const gap = sampleInteger(randomSource, PERCENT_STEP, MAX_PERCENT_GAP, PERCENT_STEP);
  const floorPercent = stepCount.floor().valueOf() * PERCENT_STEP;
  const ceilingPercent = stepCount.ceil().valueOf() * PERCENT_STEP;
  const percent = { A: ceilingPercent - gap, B: floorPercent + gap, Equal: floorPercent }[
    targetChoice
  ];
  return Math.min(100 - PERCENT_STEP, Math.max(PERCENT_STEP, percent));
}

function generateVersusPercentQuestion(
  randomSource: RandomSource,
  targetChoice: StrategyChoice,
  { description, chance, method, mistake }: Strategy,
): StrategyQuestion {
  const percentA = roundToPercent(chance);
  const percentB = samplePercentB(randomSource, chance, targetChoice);
  const chanceB = new Fraction(percentB, 100);
  const article = String(percentB).startsWith('8') ? 'an' : 'a';
  const relation = percentA.equals(chance.mul(100)) ? ' =' : ', or about';
  return {
    prompt: `Which is more likely?\nA: ${description}\nB: winning one try with ${article} ${percentB}% chance`,
    bestChoice: compareStrategies(chance, chanceB),
    explanation: `${method}${relation} ${percentA.toString()}%, against ${percentB}% for B.`,
    mistake: { value: compareStrategies(mistake.chance, chanceB), message: mistake.message },
  };
}

export function generateDieVersusPercentQuestion(
  randomSource: RandomSource,
  targetChoice: StrategyChoice,
): StrategyQuestion {
  const sideCount = sampleSideCount(randomSource);
  const limit = sampleInteger(randomSource, 1, sideCount - 1);
  const faceCount = sideCount - limit;
  return generateVersusPercentQuestion(randomSource, targetChoice, {
    description: `rolling over ${limit} on a fair ${sideCount}-sided die`,
    chance: new Fraction(faceCount, sideCount),
    method: `A wins on ${faceCount} of the ${sideCount} faces: ${faceCount}/${sideCount}`,
    mistake: {
      chance: new Fraction(faceCount + 1, sideCount),
      message: describeExclusiveLimit(limit),
    },
  });
}

export function generateBothVersusOneQuestion(
  randomSource: RandomSource,
  targetChoice: StrategyChoice,
): StrategyQuestion {
  const firstChance = sampleSimpleChance(randomSource);
  const secondChance = sampleSimpleChance(randomSource);
  const chance = firstChance.mul(secondChance);
  return generateVersusPercentQuestion(randomSource, targetChoice, {
    description: `winning both of two independent games, with chances ${firstChance.toFraction()} and ${secondChance.toFraction()}`,
    chance,
    method: `A needs both wins, so multiply: ${firstChance.toFraction()} × ${secondChance.toFraction()} = ${chance.toFraction()}`,
    mistake: {
      chance: firstChance.add(secondChance),
      message: 'Winning both is harder than winning either, so the chances do not add.',
    },
  });
}

export function generateRetryVersusOneQuestion(
  randomSource: RandomSource,
  targetChoice: StrategyChoice,
): StrategyQuestion {
  const winChance = sampleSimpleChance(randomSource);
  const lossChance = computeComplement(winChance);
  const chance = computeComplement(lossChance.pow(2));
  return generateVersusPercentQuestion(randomSource, targetChoice, {
    description: `at least 1 win in 2 independent tries, each with a ${winChance.toFraction()} chance`,
    chance,
    method: `A wins unless both tries lose: 1 − ${formatFractionPower(lossChance, 2)} = ${chance.toFraction()}`,
    mistake: {
      chance: winChance.mul(2),
      message: 'A second try helps, but it does not double the chance.',
    },
  });
}

export function generateMajorityVersusOneQuestion(
  randomSource: RandomSource,
  targetChoice: StrategyChoice,
): StrategyQuestion {
  const winChance = sampleElement(randomSource, MAJORITY_CHANCES);
  const lossChance = computeComplement(winChance);
  const chance = winChance.pow(2).mul(lossChance).mul(3).add(winChance.pow(3));
  return generateVersusPercentQuestion(randomSource, targetChoice, {
    description: `at least 2 wins in 3 independent tries, each with a ${winChance.toFraction()} chance`,
    chance,
    method: `A is two wins, in any of 3 orders, or three wins: 3 × ${formatFractionPower(winChance, 2)} × ${lossChance.toFraction()} + ${formatFractionPower(winChance, 3)} = ${chance.toFraction()}`,
    mistake: {
      chance: winChance,
      message: `${winChance.toFraction()} is the chance for a single try, not for at least 2 wins in 3.`,
    },
  });
}

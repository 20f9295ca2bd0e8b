import type Fraction from 'fraction.js';

import { sampleElement, type RandomSource } from '../../random';
import type { QuestionContent } from '../../types';
import { isInteger, isWithinLimits, roundToSignificantDigits, shiftPoint } from '../decimals';
import { formatFactor, formatProse } from '../notation';

/** The index of a choice is the number of powers of ten between the claim and the true value. */
export const ESTIMATE_CHOICES = ['Reasonable', 'Off by ×10', 'Off by ×10²', 'Off by ×10³'] as const;
export type EstimateChoice = (typeof ESTIMATE_CHOICES)[number];

/** From this value up, rounding to two significant digits gives an integer. */
export const MIN_TRUE_VALUE = 10;

const MAX_ROUNDING_ERROR = '0.1';
const INSTRUCTION = 'Reasonable, or how many times too big or small?';

interface Estimate {
  premise: string;
  describeClaim(claimText: string): string;
  /** At least `MIN_TRUE_VALUE`. */
  trueValue: Fraction;
  /** The mental calculation, as a sentence without its full stop. */
  method: string;
  /** A common wrong method, whose result is `trueValue` × 10^`errorExponent`. */
  mistake?: { errorExponent: number; message: string };
}

/** Rounds to the fewest significant digits within `MAX_ROUNDING_ERROR`; two always suffice. */
function roundForClaim(value: Fraction): Fraction {
  const roundedValue = roundToSignificantDigits(value, 1);
  const relativeError = roundedValue.sub(value).abs().div(value);
  return relativeError.lte(MAX_ROUNDING_ERROR) ? roundedValue : roundToSignificantDigits(value, 2);
}

/** A claim precedes a plural noun, so it is an integer above 1. */
function isValidClaim(claim: Fraction): boolean {
  return isInteger(claim) && claim.gt(1) && isWithinLimits(claim);
}

function describeError(errorExponent: number): string {
  if (errorExponent === 0) return 'reasonable';
  return `about ${formatFactor(Math.abs(errorExponent))} times too ${errorExponent > 0 ? 'big' : 'small'}`;
}

/** Returns undefined if the wrong method leads to none of the choices. */
function findMistakenChoice(
  { mistake }: Estimate,
  claimErrorExponent: number,
): QuestionContent['mistake'] {
  if (!mistake) return undefined;
  const choice = ESTIMATE_CHOICES[Math.abs(claimErrorExponent - mistake.errorExponent)];
  return choice && { value: choice, message: mistake.message };
}

export function buildEstimateQuestion(
  randomSource: RandomSource,
  correctChoice: EstimateChoice,
  estimate: Estimate,
): QuestionContent {
  const roundedValue = roundForClaim(estimate.trueValue);
  const choiceIndex = ESTIMATE_CHOICES.indexOf(correctChoice);
  const errorExponent = sampleElement(
    randomSource,
    [choiceIndex, -choiceIndex].filter((exponent) =>
      isValidClaim(shiftPoint(roundedValue, exponent)),
    ),
  );
  const claimText = formatProse(shiftPoint(roundedValue, errorExponent));
  return {
    prompt: `${estimate.premise}\nClaim: ${estimate.describeClaim(claimText)}\n${INSTRUCTION}`,
    answer: { kind: 'choice', value: correctChoice, choices: ESTIMATE_CHOICES },
    explanation: `${estimate.method}. So ${claimText} is ${describeError(errorExponent)}.`,
    mistake: findMistakenChoice(estimate, errorExponent),
  };
}

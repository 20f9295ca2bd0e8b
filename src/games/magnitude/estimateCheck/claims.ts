import { getElement } from '../../../utils/arrays';
import { sampleElement, sampleInteger, sampleUntil, type RandomSource } from '../../random';
import type { TemplateContent } from '../../templates';
import type { QuestionContent } from '../../types';
import { getLeadingExponent, roundToSignificantDigits, shiftDigits } from '../decimals';
import { formatFactor, formatProse } from '../notation';
import { buildPowerLine } from '../powerLines';

/** The index of a choice is the number of powers of ten between the claim and the true value. */
export const ESTIMATE_CHOICES = ['Reasonable', 'Off by ×10', 'Off by ×10²', 'Off by ×10³'] as const;

const MAX_ERROR_EXPONENT = ESTIMATE_CHOICES.length - 1;
const CLAIM_DIGIT_COUNT = 2;
const INSTRUCTION = 'Reasonable, or how far off?';

export interface ClaimParameters<Operands> {
  operands: Operands;
  /** The claim is the rounded true value × 10^`errorExponent`. */
  errorExponent: number;
}

interface ClaimSampler<Operands> {
  /** The true value leads at this exponent or at one of the next `MAX_ERROR_EXPONENT`. */
  minExponent: number;
  /** Is called until the true value leads at `exponent`, so it need only come near. */
  sampleOperands(exponent: number): Operands;
  computeValue(operands: Operands): number;
}

/** Draws the claim's size independently of the correct choice, so that its digit count tells nothing. */
export function sampleClaim<Operands>(
  randomSource: RandomSource,
  { minExponent, sampleOperands, computeValue }: ClaimSampler<Operands>,
): ClaimParameters<Operands> {
  const maxExponent = minExponent + MAX_ERROR_EXPONENT;
  const claimExponent = sampleElement(randomSource, [minExponent, maxExponent]);
  const trueExponent = sampleInteger(randomSource, minExponent, maxExponent);
  const operands = sampleUntil(
    () => sampleOperands(trueExponent),
    (candidate) =>
      getLeadingExponent(roundToSignificantDigits(computeValue(candidate), CLAIM_DIGIT_COUNT)) ===
      trueExponent,
  );
  return { operands, errorExponent: claimExponent - trueExponent };
}

interface Estimate {
  premise: string;
  describeClaim(claimText: string): string;
  trueValue: number;
  /** The result of `steps`. */
  estimatedValue: number;
  /** The mental calculation, without the comparison with the claim. */
  steps: readonly string[];
  /** The calculation in one clause, for the reason. */
  summary: string;
  /** A common wrong method, whose result is `trueValue` × 10^`errorExponent`. */
  mistake?: { errorExponent: number; message: string };
}

function describeError(errorExponent: number): string {
  if (errorExponent === 0) return 'close to that';
  return `about ${formatFactor(Math.abs(errorExponent))} times too ${errorExponent > 0 ? 'big' : 'small'}`;
}

/** Returns undefined if the wrong method leads to none of the choices. */
function findMistakenChoice(
  { mistake }: Estimate,
  errorExponent: number,
): QuestionContent['mistake'] {
  if (!mistake) return undefined;
  const choice = ESTIMATE_CHOICES[Math.abs(errorExponent - mistake.errorExponent)];
  return choice && { value: choice, message: mistake.message };
}

export function buildClaimContent(errorExponent: number, estimate: Estimate): TemplateContent {
  const { premise, trueValue, estimatedValue, steps, summary } = estimate;
  const claim = shiftDigits(roundToSignificantDigits(trueValue, CLAIM_DIGIT_COUNT), errorExponent);
  const claimText = formatProse(claim);
  const estimateText = formatProse(estimatedValue);
  const choice = getElement(ESTIMATE_CHOICES, Math.abs(errorExponent));
  const errorText = describeError(errorExponent);
  return {
    prompt: `${premise}\nClaim: ${estimate.describeClaim(claimText)}\n${INSTRUCTION}`,
    answer: { kind: 'choice', value: choice, choices: ESTIMATE_CHOICES },
    explanation: `${summary}, and the claim is ${errorText}.`,
    steps: [...steps, `The claim of ${claimText} is ${errorText}: ${choice.toLowerCase()}.`],
    figure: buildPowerLine(
      { value: estimatedValue, title: 'Estimate', label: estimateText },
      { value: claim, title: 'Claim', label: claimText },
      `the estimate of ${estimateText}, and the claim of ${claimText}, which is ${errorText}`,
    ),
    mistake: findMistakenChoice(estimate, errorExponent),
  };
}

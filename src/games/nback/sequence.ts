import type { Level } from '../../constants/games';
import { createRange, getElement } from '../../utils/arrays';
import {
  createRandomSource,
  sampleElement,
  sampleUntil,
  shuffleElements,
  type RandomSource,
} from '../random';

const DIGITS = createRange(0, 9);
const TARGET_PERCENT = 30;
const LURE_PERCENT_BY_LEVEL: Record<Level, number> = { 1: 0, 2: 10, 3: 20, 4: 30 };

/** A lure is a non-target that equals the digit N−1 or N+1 back. */
type TrialKind = 'target' | 'lure' | 'neutral';

interface SequenceParameters {
  seed: number;
  level: Level;
  stepsBack: number;
  trialCount: number;
}

export function getTargetCount(trialCount: number): number {
  return Math.round((trialCount * TARGET_PERCENT) / 100);
}

function listScoredTrialKinds({ level, stepsBack, trialCount }: SequenceParameters): TrialKind[] {
  const targetCount = getTargetCount(trialCount);
  const nonTargetCount = trialCount - stepsBack - targetCount;
  const lureCount = Math.round((nonTargetCount * LURE_PERCENT_BY_LEVEL[level]) / 100);
  return [
    ...Array<TrialKind>(targetCount).fill('target'),
    ...Array<TrialKind>(lureCount).fill('lure'),
    ...Array<TrialKind>(nonTargetCount - lureCount).fill('neutral'),
  ];
}

function listCandidateDigits(digits: number[], stepsBack: number, kind: TrialKind): number[] {
  const targetIndex = digits.length - stepsBack;
  const targetDigit = getElement(digits, targetIndex);
  if (kind === 'target') return [targetDigit];

  const isLure = (digit: number) =>
    digit === digits[targetIndex - 1] || digit === digits[targetIndex + 1];
  const nonTargetDigits = DIGITS.filter((digit) => digit !== targetDigit);
  return nonTargetDigits.filter((digit) => (kind === 'lure' ? isLure(digit) : !isLure(digit)));
}

/** Stops short at a lure trial whose only lure digit is also the target digit. */
function sampleDigits(randomSource: RandomSource, stepsBack: number, kinds: TrialKind[]): number[] {
  const digits = Array.from({ length: stepsBack }, () => sampleElement(randomSource, DIGITS));
  for (const kind of shuffleElements(randomSource, kinds)) {
    const candidateDigits = listCandidateDigits(digits, stepsBack, kind);
    if (candidateDigits.length === 0) break;
    digits.push(sampleElement(randomSource, candidateDigits));
  }
  return digits;
}

/** Target and lure counts are exact, so that a best score does not depend on the seed. */
export function generateTrialDigits(parameters: SequenceParameters): number[] {
  const randomSource = createRandomSource(parameters.seed, 'sequence', 0);
  const kinds = listScoredTrialKinds(parameters);
  return sampleUntil(
    () => sampleDigits(randomSource, parameters.stepsBack, kinds),
    (digits) => digits.length === parameters.trialCount,
  );
}

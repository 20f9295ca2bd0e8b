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
const MAX_TARGET_RUN_LENGTH = 2;
const LURE_PERCENT_BY_LEVEL: Record<Level, number> = { 1: 0, 2: 10, 3: 20, 4: 30 };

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

/** A lure is a non-target that equals the digit N−1 or N+1 back. */
export function listLureDistances(stepsBack: number): number[] {
  return [stepsBack - 1, stepsBack + 1].filter((distance) => distance > 0);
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
  const targetDigit = getElement(digits, digits.length - stepsBack);
  if (kind === 'target') return [targetDigit];

  const lureDigits = listLureDistances(stepsBack).map((distance) => digits.at(-distance));
  const nonTargetDigits = DIGITS.filter((digit) => digit !== targetDigit);
  return nonTargetDigits.filter((digit) => lureDigits.includes(digit) === (kind === 'lure'));
}

function hasLongTargetRun(kinds: readonly TrialKind[]): boolean {
  let runLength = 0;
  return kinds.some((kind) => {
    runLength = kind === 'target' ? runLength + 1 : 0;
    return runLength > MAX_TARGET_RUN_LENGTH;
  });
}

/** Stops short at a lure trial whose only lure digit is also the target digit. */
function sampleDigits(randomSource: RandomSource, stepsBack: number, kinds: TrialKind[]): number[] {
  const digits = Array.from({ length: stepsBack }, () => sampleElement(randomSource, DIGITS));
  const shuffledKinds = sampleUntil(
    () => shuffleElements(randomSource, kinds),
    (candidateKinds) => !hasLongTargetRun(candidateKinds),
  );
  for (const kind of shuffledKinds) {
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

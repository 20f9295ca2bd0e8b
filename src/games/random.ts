import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

import { getElement } from '../utils/arrays';
import { hashText } from '../utils/hash';

export type RandomSource = RandomGenerator;

const MAX_SAMPLE_ATTEMPTS = 10_000;

/** Each (`seed`, `streamName`, `index`) has its own source, so no draw depends on an earlier one. */
export function createRandomSource(seed: number, streamName: string, index: number): RandomSource {
  return mersenne(hashText(`${seed}:${streamName}:${index}`));
}

/** Draws uniformly from `min`, `min + step`, … up to `max` inclusive. */
export function sampleInteger(
  randomSource: RandomSource,
  min: number,
  max: number,
  step = 1,
): number {
  if (max < min) throw new RangeError(`max must be at least min (${min}), received ${max}`);
  return min + step * uniformInt(randomSource, 0, Math.floor((max - min) / step));
}

export function sampleIndex(randomSource: RandomSource, elements: readonly unknown[]): number {
  return sampleInteger(randomSource, 0, elements.length - 1);
}

export function sampleElement<T>(randomSource: RandomSource, elements: readonly T[]): T {
  return getElement(elements, sampleIndex(randomSource, elements));
}

/** Draws `count` elements without replacement, in random order. */
export function sampleElements<T>(
  randomSource: RandomSource,
  elements: readonly T[],
  count: number,
): T[] {
  const remainingElements = [...elements];
  const sampledElements: T[] = [];
  while (sampledElements.length < count) {
    const index = sampleIndex(randomSource, remainingElements);
    sampledElements.push(...remainingElements.splice(index, 1));
  }
  return sampledElements;
}

export function shuffleElements<T>(randomSource: RandomSource, elements: readonly T[]): T[] {
  return sampleElements(randomSource, elements, elements.length);
}

/** Rejection sampling: calls `sampleCandidate` until `isValid` accepts its result. */
export function sampleUntil<T>(sampleCandidate: () => T, isValid: (candidate: T) => boolean): T {
  for (let attempt = 0; attempt < MAX_SAMPLE_ATTEMPTS; attempt++) {
    const candidate = sampleCandidate();
    if (isValid(candidate)) return candidate;
  }
  throw new Error(`isValid rejected ${MAX_SAMPLE_ATTEMPTS} consecutive candidates`);
}

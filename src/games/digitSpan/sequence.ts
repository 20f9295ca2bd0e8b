import { sampleInteger, sampleUntil, type RandomSource } from '../random';

/** True if `digit` after `digits` ends a triple such as 777, 345 or 876. */
function completesRun(digits: readonly number[], digit: number): boolean {
  return [-1, 0, 1].some(
    (step) => digits.at(-1) === digit - step && digits.at(-2) === digit - 2 * step,
  );
}

/** Excludes runs, which are recalled as one item and would inflate the span. */
export function sampleSequence(randomSource: RandomSource, length: number): string {
  const digits: number[] = [];
  while (digits.length < length) {
    digits.push(
      sampleUntil(
        () => sampleInteger(randomSource, 0, 9),
        (digit) => !completesRun(digits, digit),
      ),
    );
  }
  return digits.join('');
}

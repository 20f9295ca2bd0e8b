/** Returns `elements[index]`; throws if `index` is out of range. */
export function getElement<T>(elements: readonly T[], index: number): T {
  if (!(index in elements)) {
    throw new RangeError(`index must be from 0 to ${elements.length - 1}, received ${index}`);
  }
  return elements[index] as T;
}

/** Throws if `elements` is empty. */
export function getLastElement<T>(elements: readonly T[]): T {
  return getElement(elements, elements.length - 1);
}

/** Returns the integers from `min` to `max` inclusive, `step` apart. */
export function createRange(min: number, max: number, step = 1): number[] {
  const values = [];
  for (let value = min; value <= max; value += step) values.push(value);
  return values;
}

export function countMatches<T>(elements: readonly T[], isMatch: (element: T) => boolean): number {
  return elements.filter(isMatch).length;
}

export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeProduct(factors: readonly number[]): number {
  return factors.reduce((product, factor) => product * factor, 1);
}

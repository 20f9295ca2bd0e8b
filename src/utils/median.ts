import { getElement } from './arrays';

/** The mean of the two middle values if their count is even. `values` must not be empty. */
export function computeMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  const lowerValue = getElement(sortedValues, Math.floor(middleIndex));
  const upperValue = getElement(sortedValues, Math.ceil(middleIndex));
  return (lowerValue + upperValue) / 2;
}

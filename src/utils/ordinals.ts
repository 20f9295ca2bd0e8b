import { getElement } from './arrays';

const ORDINALS = ['1st', '2nd', '3rd', '4th', '5th', '6th', '7th'];

/** `index` is zero-based: `formatOrdinal(0)` gives `1st`. */
export function formatOrdinal(index: number): string {
  return getElement(ORDINALS, index);
}

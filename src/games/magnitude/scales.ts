import { getElement } from '../../utils/arrays';

// A scale is identified by its exponent: 3 is thousand, and 6 is million.

export const SCALE_STEP = 3;
export const THOUSAND = 3;
export const MILLION = 6;
export const BILLION = 9;
export const TRILLION = 12;

const SCALE_WORDS = ['thousand', 'million', 'billion', 'trillion'];

export function getScaleWord(scale: number): string {
  return getElement(SCALE_WORDS, scale / SCALE_STEP - 1);
}

/** The exponent of the last column in the group of three that holds `exponent`. */
export function getGroupScale(exponent: number): number {
  return SCALE_STEP * Math.floor(exponent / SCALE_STEP);
}

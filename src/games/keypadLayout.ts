import type { ProbabilityFormat, TypedAnswerSpec } from './types';

/** The keys that an answer kind adds to the digits and backspace. Null leaves a cell empty. */
interface SymbolKeys {
  /** The row above the digits; empty if the kind needs none. */
  topRow: readonly (string | null)[];
  /** The cell to the left of 0. */
  cornerKey: string | null;
}

const NO_SYMBOL_KEYS: SymbolKeys = { topRow: [], cornerKey: null };
const DECIMAL_KEYS: SymbolKeys = { topRow: [null, 'e', '-'], cornerKey: '.' };
const PROBABILITY_KEYS: Record<ProbabilityFormat, SymbolKeys> = {
  fraction: { topRow: [], cornerKey: '/' },
  percent: { topRow: [null, null, '%'], cornerKey: '.' },
  either: { topRow: [null, '/', '%'], cornerKey: '.' },
};

export function getSymbolKeys(answer: TypedAnswerSpec): SymbolKeys {
  if (answer.kind === 'probability') return PROBABILITY_KEYS[answer.format];
  return answer.kind === 'decimal' ? DECIMAL_KEYS : NO_SYMBOL_KEYS;
}

import type { TypeTotals } from './records';

const EMPTY_TOTALS: TypeTotals = { answered: 0, correct: 0, totalResponseMs: 0 };

export function addTypeTotals(totals: TypeTotals | undefined, addend: TypeTotals): TypeTotals {
  const { answered, correct, totalResponseMs } = totals ?? EMPTY_TOTALS;
  return {
    answered: answered + addend.answered,
    correct: correct + addend.correct,
    totalResponseMs: totalResponseMs + addend.totalResponseMs,
  };
}

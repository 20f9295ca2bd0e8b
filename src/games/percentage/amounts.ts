// Every rate in this game is a number of hundredths. Each result is exact whenever it is an integer.

export type Unit = '$' | '%' | 'L' | 'points';

export interface Amounts {
  rate: number;
  base: number;
  /** `rate` percent of `base`. */
  part: number;
  /** `base − part`. */
  remainder: number;
  /** `base + part`. */
  total: number;
}

export function computePart(rate: number, base: number): number {
  return (rate * base) / 100;
}

export function computeBase(rate: number, part: number): number {
  return (part * 100) / rate;
}

export function computeRate(part: number, base: number): number {
  return (part * 100) / base;
}

export function applyIncrease(rate: number, base: number): number {
  return computePart(100 + rate, base);
}

export function applyDecrease(rate: number, base: number): number {
  return computePart(100 - rate, base);
}

export function computeAmounts({ rate, base }: Pick<Amounts, 'rate' | 'base'>): Amounts {
  const part = computePart(rate, base);
  return { rate, base, part, remainder: base - part, total: base + part };
}

/** The wrong result of undoing a rise or fall of `base` by applying `rate` to the new amount. */
export function computeNaiveReversal(rate: number, base: number): number {
  return applyDecrease(rate, applyIncrease(rate, base));
}

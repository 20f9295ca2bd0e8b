import { buildStageBars } from '../bars/stageBars';
import type { SettingRanges } from '../settings';

/** Prices that move both ways. `baseRange` is the price before the rise. */
export const VOLATILE_PRICES: readonly (SettingRanges & { subject: string; noun: string })[] = [
  { subject: 'An air fare', noun: 'fare', baseRange: [80, 900, 10] },
  { subject: 'The price of a hotel room', noun: 'price', baseRange: [60, 400, 10] },
  { subject: 'The value of an investment', noun: 'value', baseRange: [400, 2400, 400] },
];

export function buildRiseAndFallBars(
  riseRate: number,
  fallRate: number,
  base: number,
  target: 'base' | 'result',
) {
  return buildStageBars({
    base,
    unit: '$',
    resultRates: [100 + riseRate, 100 - fallRate],
    labels: ['At first', `Up ${riseRate}%`, `Down ${fallRate}% of that`],
    target,
  });
}

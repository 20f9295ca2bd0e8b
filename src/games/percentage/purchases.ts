import type { ChangeNames, SettingRanges } from './settings';

/** Each `noun` takes the article "a". `baseRange` is the full price. */
export const PURCHASES: readonly (SettingRanges & { noun: string })[] = [
  { noun: 'jacket', baseRange: [40, 200, 2], rateRange: [10, 75] },
  { noun: 'train ticket', baseRange: [20, 150, 2], rateRange: [10, 60] },
  { noun: 'hotel room', baseRange: [80, 320, 10], rateRange: [5, 50] },
  { noun: 'bicycle', baseRange: [200, 800, 20], rateRange: [5, 40] },
  { noun: 'rug', baseRange: [60, 400, 10], rateRange: [10, 75] },
];

/** Each `noun` takes the article "a". `baseRange` suits both the cost and the selling price. */
export const RESALE_GOODS: readonly (SettingRanges & { seller: string; noun: string })[] = [
  { seller: 'A florist', noun: 'bouquet', baseRange: [10, 60, 2], rateRange: [10, 150] },
  { seller: 'A furniture shop', noun: 'desk', baseRange: [80, 500, 10], rateRange: [10, 100] },
  { seller: 'A music shop', noun: 'guitar', baseRange: [120, 800, 20], rateRange: [5, 60] },
  { seller: 'An antique dealer', noun: 'vase', baseRange: [20, 200, 5], rateRange: [20, 400] },
];

export const DISCOUNT_NAMES: ChangeNames = {
  base: 'Full price',
  part: 'Saving',
  result: 'You pay',
};
export const MARKUP_NAMES: ChangeNames = { base: 'Cost', part: 'Mark-up', result: 'Selling price' };
export const MARGIN_NAMES: ChangeNames = { base: 'Selling price', part: 'Profit', result: 'Cost' };
export const TAX_NAMES: ChangeNames = { base: 'Before tax', part: 'Tax', result: 'Total' };

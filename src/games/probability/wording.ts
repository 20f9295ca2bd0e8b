import type Fraction from 'fraction.js';

import { getElement } from '../../utils/arrays';
import { formatList } from '../../utils/listFormat';
import { formatCount } from '../../utils/numberFormat';
import type { DrawSetting, TrialSetting } from './settings';

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Gives `A drawer holds 3 black socks and 5 white.` `counts` follows the order of `kinds`. */
export function describeCollection(
  { opening, noun, kinds }: DrawSetting,
  counts: readonly number[],
): string {
  const groups = counts.map((count, index) =>
    index === 0
      ? formatCount(count, `${kinds[0]} ${noun}`)
      : `${count} ${getElement(kinds, index)}`,
  );
  return `${opening} ${formatList(groups, 'and')}.`;
}

/** Gives `You take one at random.` or `You take 2 at random, without putting any back.` */
export function describePicks(
  setting: DrawSetting,
  pickCount: number,
  { isReplaced = false } = {},
): string {
  if (pickCount === 1) return `You ${setting.verb} one at random.`;
  const rule = isReplaced ? setting.withReplacement : setting.withoutReplacement;
  return `You ${setting.verb} ${pickCount} at random, ${rule}.`;
}

/** Gives `Each of 3 spins has a 1/4 chance of winning, independently.` */
export function describeTrials(
  setting: TrialSetting,
  trialCount: number,
  chance: Fraction,
): string {
  return `Each of ${trialCount} ${setting.pluralNoun} has a ${chance.toFraction()} chance of ${setting.successGerund}, independently.`;
}

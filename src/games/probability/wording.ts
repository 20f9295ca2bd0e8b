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

export function describeBag(redCount: number, blueCount: number, greenCount?: number): string {
  const groups = [formatCount(redCount, 'red ball'), `${blueCount} blue`];
  if (greenCount !== undefined) groups.push(`${greenCount} green`);
  return `A bag holds ${formatList(groups, 'and')}.`;
}

/** Describes a draw without replacement. */
export function describeDraw(drawCount: number): string {
  return `You draw ${drawCount} at random${drawCount > 1 ? ', without putting any back' : ''}.`;
}

export function describeRoll(dieCount: number, sideCount: number): string {
  return dieCount === 1
    ? `You roll a fair die numbered 1 to ${sideCount}.`
    : `You roll ${dieCount} fair dice numbered 1 to ${sideCount}.`;
}

export function describeFlips(coinCount: number): string {
  return `You flip ${coinCount} fair coins.`;
}

export function describeNumberPick(maxNumber: number): string {
  return `You pick a random whole number from 1 to ${maxNumber}.`;
}

export function describeTries(tryCount: number, winChance: Fraction): string {
  return `Each of ${tryCount} independent tries has a ${winChance.toFraction()} chance of winning.`;
}

export function describeExclusiveLimit(limit: number): string {
  return `“Over ${limit}” does not include ${limit} itself.`;
}

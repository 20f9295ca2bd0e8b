import type Fraction from 'fraction.js';

import { formatList } from '../../utils/listFormat';
import { formatCount } from '../../utils/numberFormat';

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
    ? `You roll a fair ${sideCount}-sided die.`
    : `You roll ${dieCount} fair ${sideCount}-sided dice.`;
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

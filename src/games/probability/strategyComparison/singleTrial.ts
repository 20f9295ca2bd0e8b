import Fraction from 'fraction.js';

import { padSegments } from '../chanceBars';
import type { TrialSetting } from '../settings';
import type { Strategy } from './strategyContent';

/** One trial whose chance is stated. */
export function buildSingleTrialStrategy(
  { noun, successVerb }: Pick<TrialSetting, 'noun' | 'successVerb'>,
  percent: number,
): Strategy {
  return {
    description: `a single ${noun} ${successVerb}, with a chance of ${percent}%`,
    value: new Fraction(percent, 100),
    valueText: `${percent}%`,
    calculation: `${percent}%`,
    steps: [],
    bars: [
      {
        label: `a single ${noun}`,
        segments: padSegments([{ value: percent / 100, variant: 'solid' }]),
      },
    ],
  };
}

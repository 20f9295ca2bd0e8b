import { padSegments } from '../chanceBars';
import { toChance } from '../chances';
import { formatShare } from '../notation';
import type { Share } from '../parameters';
import type { TrialSetting } from '../settings';
import type { Strategy } from './strategyContent';

/** One trial whose chance is stated: as a percentage if `share` is out of 100. */
export function buildSingleTrialStrategy(
  { noun, successVerb }: Pick<TrialSetting, 'noun' | 'successVerb'>,
  share: Share,
): Strategy {
  const valueText = share.totalCount === 100 ? `${share.count}%` : formatShare(share);
  return {
    description: `a single ${noun} ${successVerb}, with chance ${valueText}`,
    value: toChance(share),
    valueText,
    calculation: valueText,
    steps: [],
    bars: [
      {
        label: `a single ${noun}`,
        segments: padSegments([{ value: share.count / share.totalCount, variant: 'solid' }]),
      },
    ],
  };
}

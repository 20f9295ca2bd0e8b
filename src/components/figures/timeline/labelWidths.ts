import { estimateMaxLabelWidth, type LabelVariant } from '../labelMetrics';

const TIME_PATTERN = /\d+:\d\d(\s[AP]M)?/g;
const WIDEST_TIME = '10:00 AM';

/** The maximum width of `texts`, with each time measured in 12-hour notation. */
export function estimateColumnWidth(
  texts: readonly (string | undefined)[],
  variant?: LabelVariant,
): number {
  return estimateMaxLabelWidth(
    texts.map((text = '') => text.replace(TIME_PATTERN, WIDEST_TIME)),
    variant,
  );
}

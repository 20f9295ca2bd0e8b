import { formatTime } from '../../utils/dateFormat';
import type { TimelineInterval } from '../figures/timeline';
import { computeGapMinutes } from './eventQueries';
import { createTimeline } from './figures';
import { formatLabel } from './textFormat';
import type { EventPair, ScheduledEvent } from './types';

/** Gives `45 min`, `2 h` or `2 h 30 min`. */
export function formatGap(gapMinutes: number): string {
  const hours = Math.floor(gapMinutes / 60);
  const minutes = gapMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function formatPairGap(pair: EventPair): string {
  return formatGap(computeGapMinutes(pair));
}

/** Gives `09:00 to 11:30 is 2 h 30 min`. */
function describeDuration(fromMinutes: number, toMinutes: number): string {
  const gapText = formatGap(Math.abs(toMinutes - fromMinutes));
  return `${formatTime(fromMinutes)} to ${formatTime(toMinutes)} is ${gapText}`;
}

export function describePairGap([from, to]: EventPair): string {
  return describeDuration(from.startMinutes, to.startMinutes);
}

/** Counts on from the earlier start: whole hours first, then the remaining minutes. */
export function buildGapSteps(pair: EventPair): string[] {
  const gapMinutes = computeGapMinutes(pair);
  const startMinutes = Math.min(pair[0].startMinutes, pair[1].startMinutes);
  const endMinutes = startMinutes + gapMinutes;
  if (gapMinutes < 60 || gapMinutes % 60 === 0) {
    return [`Count on: ${describeDuration(startMinutes, endMinutes)}.`];
  }
  const splitMinutes = endMinutes - (gapMinutes % 60);
  return [
    `Count the whole hours: ${describeDuration(startMinutes, splitMinutes)}.`,
    `Then ${describeDuration(splitMinutes, endMinutes)}, which makes ${formatGap(gapMinutes)}.`,
  ];
}

function formatEndpoint({ id, startMinutes }: ScheduledEvent): string {
  return `${formatTime(startMinutes)} ${formatLabel(id)}`;
}

/** `pair` is in chronological order. */
export function createGapInterval(
  pair: EventPair,
  isMarked: boolean,
  title?: string,
): TimelineInterval {
  const [earlier, later] = pair;
  return {
    label: title ? `${title}: ${formatPairGap(pair)}` : formatPairGap(pair),
    startMinutes: earlier.startMinutes,
    endMinutes: later.startMinutes,
    startLabel: formatEndpoint(earlier),
    endLabel: formatEndpoint(later),
    eventLabels: pair.map(({ id }) => formatLabel(id)),
    isMarked,
  };
}

/** `pair` is in chronological order. */
export function buildGapFeedback(pair: EventPair, prefix: '' | 'Now ' = '') {
  const [earlier, later] = pair;
  const [earlierLabel, laterLabel] = [formatLabel(earlier.id), formatLabel(later.id)];
  const starts = `${prefix}${earlierLabel} starts at ${formatTime(earlier.startMinutes)} and ${laterLabel} at ${formatTime(later.startMinutes)}`;
  return {
    explanation: `${starts}, which is ${formatPairGap(pair)} later.`,
    steps: [`${starts}.`, ...buildGapSteps(pair)],
    figure: createTimeline(
      `A bar of ${formatPairGap(pair)} runs from ${earlierLabel} to ${laterLabel}.`,
      {
        intervals: [createGapInterval(pair, true)],
      },
    ),
  };
}

import type { BaseFigure } from './base';

/**
 * `reference` is an event that the answer is worked out from, `excluded` one that does not count,
 * and `summary` represents the events that the figure does not name.
 */
export type TimelineRole = 'answer' | 'reference' | 'excluded' | 'summary';

export interface TimelineRow {
  label: string;
  day?: string;
  /** `HH:mm`. */
  time?: string;
  priority?: string;
  role?: TimelineRole;
  /** A few characters beside the row, such as `2nd`. */
  note?: string;
  /** The event that had this row's index before the changes. */
  previous?: { label: string; time: string };
}

/** A bar on the time axis; a point if `startMinutes` equals `endMinutes`. */
export interface TimelineInterval {
  label: string;
  startMinutes: number;
  endMinutes: number;
  startLabel: string;
  endLabel?: string;
  /** The events that it measures. */
  eventLabels: readonly string[];
  isMarked: boolean;
}

/** Events in order, above intervals that are drawn to scale. Either list can be empty. */
export interface TimelineFigure extends BaseFigure {
  kind: 'timeline';
  rows: readonly TimelineRow[];
  intervals: readonly TimelineInterval[];
  /** The range of the axis on which a point is drawn: whole hours, in minutes after midnight. */
  axis: { minMinutes: number; maxMinutes: number };
}

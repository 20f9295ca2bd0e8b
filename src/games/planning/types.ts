import type { QuestionTemplate, TemplateContext } from '../templates';
import type { Priority } from '../types';

export interface ScheduledEvent {
  /** An index into `EVENT_LABELS`, unique within a plan. */
  id: number;
  /** Days after the first Monday of the calendar. */
  dayIndex: number;
  /** Minutes after midnight. */
  startMinutes: number;
  priority: Priority;
}

export type EventList = readonly ScheduledEvent[];
export type EventPair = readonly [ScheduledEvent, ScheduledEvent];

/** All old and new start times are distinct, even across days, so no ordering has a tie. */
export interface Plan {
  /** In chronological order, before the moves. */
  events: EventList;
  /** Every event, in chronological order after the moves. */
  updatedEvents: EventList;
  movedIds: readonly number[];
  /** Every event, in the order in which the player sees them. */
  arrivalIds: readonly number[];
  /** Every start time is a multiple of this. */
  stepMinutes: number;
}

/** An inclusive range of `getTimestamp` values. */
export type TimeSpan = readonly [min: number, max: number];

/** What feedback tells about a plan. */
export interface Disclosure {
  /** The events whose original start is told. */
  timeIds: readonly number[];
  priorityIds: readonly number[];
  /** The spans in which every event is named. */
  spans: readonly TimeSpan[];
}

export interface PlanContext extends TemplateContext {
  plan: Plan;
  /** Of the plan's earlier questions. */
  disclosure: Disclosure;
  /** Every event, in the random order in which they fill up a list of choices. */
  fillerIds: readonly number[];
}

export interface PlanParameters {
  plan: Plan;
  presentation: {
    /** Event ids, minutes or counts, in display order. */
    choices: readonly number[];
    /** False if the answer is ambiguous or needs no memory of the plan; the draw is then discarded. */
    isValid: boolean;
    /** Covers the reason, the steps and the figure. */
    disclosure: Partial<Disclosure>;
  };
}

export type PlanTemplate<Query = unknown> = QuestionTemplate<PlanParameters & Query, PlanContext>;

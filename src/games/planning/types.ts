import type { Level } from '../../constants/games';
import type { RandomSource } from '../random';
import type { PlanEvent, QuestionContent } from '../types';

export interface ScheduledEvent extends Omit<PlanEvent, 'time'> {
  weekday: string;
  /** Minutes after midnight. */
  startMinutes: number;
}

export interface EventMove {
  label: string;
  oldMinutes: number;
  newMinutes: number;
}

/** All old and new start times are distinct, even across days, so no ordering has a tie. */
export interface Plan {
  /** In chronological order, before the moves. */
  events: readonly ScheduledEvent[];
  moves: readonly EventMove[];
  /** Every event, in chronological order after the moves. */
  updatedEvents: readonly ScheduledEvent[];
  /** Every start time is a multiple of this. */
  stepMinutes: number;
}

export interface PlanContext {
  randomSource: RandomSource;
  plan: Plan;
}

/** A template accepts every plan that `generatePlan` returns for one of its `levels`. */
export interface PlanTemplate {
  id: string;
  levels: readonly Level[];
  generateContent(context: PlanContext): QuestionContent;
}

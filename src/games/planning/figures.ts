import { getElement } from '../../utils/arrays';
import { formatTime } from '../../utils/dateFormat';
import type { TimelineFigure, TimelineRole, TimelineRow } from '../figures/timeline';
import { formatDay, MAX_START_MINUTES, MIN_START_MINUTES } from './calendar';
import { PRIORITY_LABELS } from './priorities';
import { formatLabel } from './textFormat';
import type { Plan, ScheduledEvent } from './types';

export function formatShortDay(dayIndex: number): string {
  return formatDay(dayIndex).slice(0, 3);
}

export function createStartRow(event: ScheduledEvent, role?: TimelineRole): TimelineRow {
  const { id, dayIndex, startMinutes } = event;
  return {
    label: formatLabel(id),
    day: formatShortDay(dayIndex),
    time: formatTime(startMinutes),
    role,
  };
}

export function createPriorityRow(
  { id, priority }: ScheduledEvent,
  role?: TimelineRole,
): TimelineRow {
  return { label: formatLabel(id), priority: PRIORITY_LABELS[priority], role };
}

export function createFullRow(event: ScheduledEvent, role?: TimelineRole): TimelineRow {
  return { ...createStartRow(event), ...createPriorityRow(event, role) };
}

export function createTimeline(
  description: string,
  { rows = [], intervals = [] }: Partial<Pick<TimelineFigure, 'rows' | 'intervals'>>,
): TimelineFigure {
  const axis = { minMinutes: MIN_START_MINUTES, maxMinutes: MAX_START_MINUTES };
  return { kind: 'timeline', description, rows, intervals, axis };
}

/** Keeps a row that is not an event of the plan, such as Nothing, beside its neighbour. */
function insertExtraRow(
  planRows: TimelineRow[],
  figureRows: readonly TimelineRow[],
): TimelineRow[] {
  const findPlanIndex = (row: TimelineRow) =>
    planRows.findIndex(({ label }) => label === row.label);
  const extraIndex = figureRows.findIndex(
    (row) => row.role !== 'summary' && findPlanIndex(row) < 0,
  );
  if (extraIndex < 0) return planRows;
  const index =
    extraIndex === 0
      ? findPlanIndex(getElement(figureRows, 1))
      : findPlanIndex(getElement(figureRows, extraIndex - 1)) + 1;
  return [
    ...planRows.slice(0, index),
    getElement(figureRows, extraIndex),
    ...planRows.slice(index),
  ];
}

/** The figure of a plan's last question: every event, with the marks of `figure`. */
export function expandToWholePlan(
  figure: TimelineFigure,
  plan: Plan,
  hasChanged: boolean,
): TimelineFigure {
  const planRows = (hasChanged ? plan.updatedEvents : plan.events).map((event, index) => {
    const markedRow = figure.rows.find(({ label }) => label === formatLabel(event.id));
    const isMeasured = figure.intervals.some(
      ({ isMarked, eventLabels }) => isMarked && eventLabels.includes(formatLabel(event.id)),
    );
    const { id, startMinutes } = getElement(plan.events, index);
    return {
      ...createFullRow(event, isMeasured ? 'answer' : markedRow?.role),
      note: markedRow?.note,
      previous: hasChanged ? { label: formatLabel(id), time: formatTime(startMinutes) } : undefined,
    };
  });
  const subject = hasChanged ? 'The whole plan, before and after it changed' : 'The whole plan';
  return {
    ...figure,
    description: `${subject}: ${figure.description}`,
    rows: insertExtraRow(planRows, figure.rows),
  };
}

import { formatTime } from '../../utils/dateFormat';
import type { Frame, FrameContent, Stimulus } from '../types';
import { formatDay, formatIsoDate } from './calendar';
import { getEvent, isReordered } from './eventQueries';
import { PRIORITY_LABELS } from './priorities';
import { formatLabel } from './textFormat';
import type { Plan } from './types';

const REVEAL_MS = 700;

/** One frame per announcement, each showing one more entry. The last frame waits for Ready. */
function createRevealFrames(
  announcements: readonly string[],
  createContent: (revealedCount: number) => FrameContent,
): Frame[] {
  return announcements.map((announcement, index) => ({
    content: createContent(index + 1),
    durationMs: index === announcements.length - 1 ? null : REVEAL_MS,
    announcement,
  }));
}

export function createPlanStimulus(plan: Plan): Stimulus {
  const arrivals = plan.arrivalIds.map((id) => getEvent(plan.events, id));
  const events = arrivals.map(({ id, dayIndex, startMinutes, priority }) => ({
    label: formatLabel(id),
    date: formatIsoDate(dayIndex),
    time: formatTime(startMinutes),
    priority,
  }));
  const announcements = arrivals.map(
    ({ id, dayIndex, startMinutes, priority }) =>
      `${formatLabel(id)}, ${formatDay(dayIndex)} at ${formatTime(startMinutes)}, ${PRIORITY_LABELS[priority]} priority`,
  );
  return {
    instruction: 'Memorise this plan.',
    note: isReordered(plan.events, arrivals)
      ? 'It is out of order. Note days, times and priorities.'
      : 'Note each event’s day, time and priority.',
    frames: createRevealFrames(announcements, (revealedCount) => ({
      kind: 'plan',
      events: events.slice(0, revealedCount),
    })),
  };
}

export function createChangesStimulus({ movedIds, updatedEvents }: Plan): Stimulus {
  const changes = movedIds.map((id) => ({
    eventLabel: formatLabel(id),
    newTime: formatTime(getEvent(updatedEvents, id).startMinutes),
  }));
  const announcements = changes.map(
    ({ eventLabel, newTime }) => `${eventLabel} moves to ${newTime}`,
  );
  return {
    instruction: changes.length === 1 ? 'Memorise this change.' : 'Memorise these changes.',
    note: 'Every event keeps its day and priority.',
    frames: createRevealFrames(announcements, (revealedCount) => ({
      kind: 'planChanges',
      changes: changes.slice(0, revealedCount),
    })),
  };
}

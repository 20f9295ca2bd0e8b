import { formatTime } from '../../utils/dateFormat';
import type { Frame, FrameContent, Stimulus } from '../types';
import { PRIORITY_LABELS } from './priorities';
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
  const events = plan.events.map(({ label, date, startMinutes, priority }) => ({
    label,
    date,
    time: formatTime(startMinutes),
    priority,
  }));
  const announcements = plan.events.map(
    ({ label, weekday, startMinutes, priority }) =>
      `${label}, ${weekday} at ${formatTime(startMinutes)}, ${PRIORITY_LABELS[priority]} priority`,
  );
  return {
    instruction: 'Memorise this plan.',
    note: "Note each event's day, time and priority.",
    frames: createRevealFrames(announcements, (revealedCount) => ({
      kind: 'plan',
      events: events.slice(0, revealedCount),
    })),
  };
}

export function createChangesStimulus({ moves }: Plan): Stimulus {
  const changes = moves.map(({ label, newMinutes }) => ({
    eventLabel: label,
    newTime: formatTime(newMinutes),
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

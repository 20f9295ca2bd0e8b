import { EVENT_LABELS } from '../../../src/games/planning/eventLabels';
import { NO_EVENT_ID, sortChronologically } from '../../../src/games/planning/eventQueries';
import { parseMinutes, TEMPLATES } from './sessionReplay';

export const ID = {
  ...Object.fromEntries(EVENT_LABELS.map((label, index) => [label, index])),
  none: NO_EVENT_ID,
};

// Label, day index from Monday, priority, time, and new time.
const ROWS = [
  ['Gym', 0, 2, '09:30', '17:00'],
  ['Bank', 0, 3, '12:00', '11:00'],
  ['Yoga', 0, 1, '16:00'],
  ['Zoo', 1, 1, '08:00'],
  ['Cafe', 1, 3, '18:00', '19:30'],
  ['Vet', 2, 2, '10:00'],
  ['Golf', 2, 2, '14:00'],
];

function listEvents(hasChanged) {
  return sortChronologically(
    ROWS.map(([label, dayIndex, priority, time, newTime = time]) => ({
      id: ID[label],
      dayIndex,
      priority,
      startMinutes: parseMinutes(hasChanged ? newTime : time),
    })),
  );
}

const PLAN = {
  events: listEvents(false),
  updatedEvents: listEvents(true),
  movedIds: [ID.Gym, ID.Bank, ID.Cafe],
};

/** All of the text of the question about the example plan. */
export function buildExampleText(templateId, query, choices) {
  const { prompt, answer, explanation, steps, mistake, figure } = TEMPLATES.find(
    ({ id }) => id === templateId,
  ).buildContent({ plan: PLAN, ...query, presentation: { choices } });
  return {
    prompt,
    choices: answer.choices,
    answer: answer.value,
    explanation,
    steps,
    mistake,
    description: figure.description,
  };
}

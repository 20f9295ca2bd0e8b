import { LEVELS } from '../../../../src/constants/games';
import { listStartTimes } from '../../../../src/games/planning/calendar';
import { EVENT_LABELS } from '../../../../src/games/planning/eventLabels';
import { getEvent, sortChronologically } from '../../../../src/games/planning/eventQueries';
import { selectPracticeRound } from '../../../../src/games/planning/practiceRounds';
import { selectStandardRound } from '../../../../src/games/planning/standardRounds';
import { createRange } from '../../../../src/utils/arrays';
import { PLANS } from '../planSample';
import { samplePracticeTargets, TEMPLATES } from '../sessionReplay';

/** `edits` maps an event id to new values of its original fields. The changes stay the same. */
function applyEdits(plan, edits) {
  const events = plan.events.map((event) => ({ ...event, ...edits[event.id] }));
  const updatedEvents = events.map((event) =>
    plan.movedIds.includes(event.id)
      ? { ...event, startMinutes: getEvent(plan.updatedEvents, event.id).startMinutes }
      : event,
  );
  return {
    ...plan,
    events: sortChronologically(events),
    updatedEvents: sortChronologically(updatedEvents),
  };
}

/** Every exchange of two starts or two priorities, and every other value of one. */
function listEdits({ events, updatedEvents, stepMinutes }) {
  const unusedTimes = listStartTimes(stepMinutes).filter((minutes) =>
    [...events, ...updatedEvents].every((event) => event.startMinutes !== minutes),
  );
  return events.flatMap((event, index) => [
    ...events.slice(index + 1).flatMap((other) =>
      ['startMinutes', 'priority'].map((key) => ({
        [event.id]: { [key]: other[key] },
        [other.id]: { [key]: event[key] },
      })),
    ),
    ...[1, 2, 3].map((priority) => ({ [event.id]: { priority } })),
    ...unusedTimes.map((startMinutes) => ({ [event.id]: { startMinutes } })),
  ]);
}

/** Undefined if `plan` lacks the event that the question presupposes. */
function buildContent({ template, parameters }, plan) {
  try {
    return template.buildContent({ ...parameters, plan });
  } catch (error) {
    if (error instanceof RangeError) return undefined;
    throw error;
  }
}

/** A mistake line follows only one wrong choice, so it counts only where it tells an exact start. */
function serializeFeedback(question, plan) {
  const { mistake, ...feedback } = buildContent(question, plan) ?? {};
  return JSON.stringify([feedback, question.template.id === 'gapAfterChange' && mistake]);
}

/** True if another plan gives the same changes and earlier feedback, but another of the choices. */
function hasOtherPossibleAnswer(question, earlierQuestions) {
  const { plan } = question.parameters;
  const { answer } = buildContent(question, plan);
  return listEdits(plan).some((edits) => {
    const otherPlan = applyEdits(plan, edits);
    const value = buildContent(question, otherPlan)?.answer.value;
    return (
      value !== answer.value &&
      answer.choices.includes(value) &&
      earlierQuestions.every(
        (earlier) => serializeFeedback(earlier, otherPlan) === serializeFeedback(earlier, plan),
      )
    );
  });
}

/** For each question whose answer is determined, the reasons of its plan up to its own. */
function listDeterminedQuestions({ round }) {
  const explanations = round.map(
    (question) => buildContent(question, question.parameters.plan).explanation,
  );
  return round.flatMap((question, index) =>
    hasOtherPossibleAnswer(question, round.slice(0, index))
      ? []
      : [explanations.slice(0, index + 1)],
  );
}

describe.each(LEVELS)(
  'at level %i, no answer follows from the changes and earlier feedback',
  (level) => {
    const createContext = (seed) => ({ level, seed, options: {}, items: [] });

    test('in a standard session', () => {
      const rounds = createRange(1, 50).map((seed) => selectStandardRound(createContext(seed)));

      expect(rounds.flatMap(listDeterminedQuestions)).toEqual([]);
    });

    test('in mixed practice', () => {
      const rounds = createRange(1, 50).map((seed) =>
        selectPracticeRound(createContext(seed), samplePracticeTargets(level, seed)),
      );

      expect(rounds.flatMap(listDeterminedQuestions)).toEqual([]);
    });

    test('in practice of one template', () => {
      const rounds = TEMPLATES.filter(({ levels }) => levels.includes(level)).flatMap(({ id }) =>
        createRange(1, 5).map((seed) =>
          selectPracticeRound(createContext(seed), Array(5).fill({ templateId: id })),
        ),
      );

      expect(rounds.flatMap(listDeterminedQuestions)).toEqual([]);
    });
  },
);

test("before a plan's last question, steps and figure name only what the reason tells", () => {
  const termPattern = new RegExp(
    `\\d\\d:\\d\\d|(High|Medium|Low)\\b|Mon|Tue|Wed|Thu|Fri|Sat|${EVENT_LABELS.join('|')}`,
    'g',
  );
  const listUntoldTerms = ({ prompt, explanation, changes, steps, figure }) => {
    const toldText = JSON.stringify([prompt, explanation, changes]);
    // Counting on passes through a time that is not in the plan.
    const planSteps = steps.filter((step) => !/^(Count the whole hours|Then \d)/.test(step));
    return JSON.stringify([planSteps, figure])
      .match(termPattern)
      .filter((term) => !toldText.includes(term));
  };
  const steps = PLANS.flatMap((planSteps) => planSteps.slice(0, -1));

  expect(steps.find((step) => listUntoldTerms(step).length > 0)).toBeUndefined();
});

import { LEVELS } from '../../../src/constants/games';
import { createRange } from '../../../src/utils/arrays';
import { solveStep } from './promptSolvers';
import {
  groupByPlan,
  listStimulusKinds,
  replaySession,
  samplePracticeTargets,
  TEMPLATES,
} from './sessionReplay';

function replayPractice(templateIds, level = 1, seed = 7, excludedSignatures = []) {
  const practiceTargets = templateIds.map((templateId) => ({ templateId }));
  const questionCount = templateIds.length;
  return replaySession({ level, seed, questionCount, practiceTargets, excludedSignatures });
}

function listPlanIndexes(templateIds) {
  return replayPractice(templateIds).map((step) => step.planIndex);
}

function listSignatures(steps) {
  return steps.map((step) => step.signature);
}

test('consecutive targets about different facts share a plan', () => {
  expect(listPlanIndexes(['eventTime', 'eventPriority'])).toEqual([0, 0]);
});

test('a target whose answer has been told starts a new plan', () => {
  expect(listPlanIndexes(['changeOffset', 'changedTime'])).toEqual([0, 1]);
});

test('a question about the original plan starts a new plan after a change question', () => {
  expect(listPlanIndexes(['changedTime', 'eventPriority'])).toEqual([0, 1]);
});

test('an excluded question is not asked', () => {
  const templateIds = ['eventTime', 'eventPriority', 'changedTime'];
  const excludedSignatures = listSignatures(replayPractice(templateIds));
  const signatures = listSignatures(replayPractice(templateIds, 1, 7, excludedSignatures));

  expect(signatures.filter((signature) => excludedSignatures.includes(signature))).toEqual([]);
});

test.each(TEMPLATES)('$id can be practised 20 times without a repeat', ({ id, levels }) => {
  for (const level of levels) {
    const steps = replayPractice(Array(20).fill(id), level);

    expect(new Set(listSignatures(steps)).size).toBe(20);
    expect(new Set(steps.map(({ planIndex, prompt }) => planIndex + prompt)).size).toBe(20);
  }
});

test('a plan that starts with a change question shows the plan, then its changes', () => {
  const [step] = replayPractice(['changedTime']);

  expect(listStimulusKinds(step.stimuli)).toEqual(['plan', 'planChanges']);
});

test('practice shows a new plan even with the seed of the missed session', () => {
  const [missedStep] = replaySession({ level: 1, seed: 7, questionCount: 10 });
  const [step] = replayPractice([missedStep.templateId], 1, 7);

  expect(step.originalEvents).not.toEqual(missedStep.originalEvents);
});

test('rejects a template that the level does not have', () => {
  expect(() => replayPractice(['largestMove'])).toThrow(
    'templateId must be a template of level 1, received largestMove',
  );
});

describe.each(LEVELS)('level %i practice with random targets', (level) => {
  const sessions = createRange(1, 30).map((seed) => {
    const templateIds = samplePracticeTargets(level, seed).map(({ templateId }) => templateId);
    return { templateIds, steps: replayPractice(templateIds, level, seed) };
  });
  const allSteps = sessions.flatMap((session) => session.steps);

  test('asks the templates of the targets in order', () => {
    for (const { templateIds, steps } of sessions)
      expect(steps.map((step) => step.templateId)).toEqual(templateIds);
  });

  test('every answer follows from the stimuli and the prompt', () => {
    expect(allSteps.find((step) => step.answer.value !== solveStep(step))).toBeUndefined();
  });

  test("a plan's last figure shows every event, at its current time", () => {
    for (const steps of sessions.flatMap((session) => groupByPlan(session.steps))) {
      const { figure, currentEvents } = steps.at(-1);
      const formatEvent = ({ label, time }) => `${time} ${label}`;

      expect(figure.rows.map(formatEvent)).toEqual(
        expect.arrayContaining(currentEvents.map(formatEvent)),
      );
    }
  });

  test('exactly the change questions come after the changes', () => {
    for (const { type, changes } of allSteps) expect(changes.length > 0).toBe(type === 'change');
  });

  test('a restore shows the current plan again, with its changes so far', () => {
    for (const step of allSteps) expect(step.restoreStimuli).toEqual(step.shownStimuli);
  });
});

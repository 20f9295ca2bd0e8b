import { LEVELS } from '../../../src/constants/games';
import { createRandomSource, sampleElement, sampleInteger } from '../../../src/games/random';
import { createRange } from '../../../src/utils/arrays';
import { solveStep } from './promptSolvers';
import { groupByPlan, listStimulusKinds, replaySession, TEMPLATES } from './sessionReplay';

function replayPractice(templateIds, level = 1, seed = 7) {
  const practiceTargets = templateIds.map((templateId) => ({ templateId, signature: templateId }));
  return replaySession({ level, seed, questionCount: templateIds.length, practiceTargets });
}

function sampleTemplateIds(level, seed) {
  const randomSource = createRandomSource(seed, 'targets', level);
  const templates = TEMPLATES.filter((template) => template.levels.includes(level));
  return createRange(1, sampleInteger(randomSource, 1, 20)).map(
    () => sampleElement(randomSource, templates).id,
  );
}

function listPlanIndexes(templateIds) {
  return replayPractice(templateIds).map((step) => step.planIndex);
}

test('at most five consecutive targets share a plan', () => {
  const templateIds = [
    'eventPriority',
    'eventTime',
    'boundaryEvent',
    'comparePriority',
    'changedTime',
    'boundaryAfterChange',
  ];

  expect(listPlanIndexes(templateIds)).toEqual([0, 0, 0, 0, 0, 1]);
});

test('a repeated template starts a new plan', () => {
  expect(listPlanIndexes(['eventTime', 'eventPriority', 'eventTime'])).toEqual([0, 0, 1]);
});

test('a question about the original plan starts a new plan after a change question', () => {
  expect(listPlanIndexes(['eventTime', 'changedTime', 'eventPriority'])).toEqual([0, 0, 1]);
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
  expect(() => replayPractice(['gapAfterChange'])).toThrow(
    'templateId must be a template of level 1, received gapAfterChange',
  );
});

describe.each(LEVELS)('level %i practice with random targets', (level) => {
  const sessions = createRange(1, 60).map((seed) => {
    const templateIds = sampleTemplateIds(level, seed);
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

  test('no plan gets a template twice', () => {
    for (const steps of sessions.flatMap((session) => groupByPlan(session.steps))) {
      expect(new Set(steps.map((step) => step.templateId)).size).toBe(steps.length);
    }
  });

  test('exactly the change questions come after the changes', () => {
    for (const { type, changes } of allSteps) expect(changes.length > 0).toBe(type === 'change');
  });

  test('a restore shows the current plan again, with its changes so far', () => {
    for (const step of allSteps) expect(step.restoreStimuli).toEqual(step.shownStimuli);
  });
});

import { LEVELS } from '../../../src/constants/games';
import { planningGame } from '../../../src/games/planning';
import { computeSum, countMatches, createRange } from '../../../src/utils/arrays';
import { describeQuestionProperties } from '../../support/questionProperties';
import { parseGapEvents, PROMPT_SOLVERS, solveStep } from './promptSolvers';
import { replaySession, sortByKey, TEMPLATES } from './sessionReplay';

const STEPS = LEVELS.flatMap((level) =>
  createRange(1, 80).flatMap((seed) => replaySession({ level, seed, questionCount: 20 })),
);
const ANTONYMS = { before: 'after', after: 'before', highest: 'lowest', lowest: 'highest' };

function listSteps(templateId) {
  return STEPS.filter((step) => step.templateId === templateId);
}

function solveIgnoringDates(step) {
  return solveStep({ ...step, currentEvents: sortByKey(step.currentEvents, ({ time }) => time) });
}

function solveIgnoringChanges(step) {
  return solveStep({ ...step, currentEvents: step.originalEvents });
}

function solveInvertedPrompt(step) {
  return solveStep({
    ...step,
    prompt: step.prompt.replace(/\w+/g, (word) => ANTONYMS[word] ?? word),
  });
}

const MISTAKE_SOLVERS = {
  boundaryEvent: solveIgnoringDates,
  eventAtIndex: solveIgnoringDates,
  firstWithPriority: solveIgnoringDates,
  adjacentEvent: solveInvertedPrompt,
  priorityExtreme: solveInvertedPrompt,
  countBetween: (step) => String(Number(solveStep(step)) + 2),
  priorityRank: (step) => solveStep({ ...step, templateId: 'eventAtIndex' }),
  changedTime: solveIgnoringChanges,
  boundaryAfterChange: solveIgnoringChanges,
  adjacentAfterChange: solveIgnoringChanges,
  gapAfterChange: solveIgnoringChanges,
};

describeQuestionProperties(planningGame);

test('every template has a solver', () => {
  expect(Object.keys(PROMPT_SOLVERS).sort()).toEqual(TEMPLATES.map(({ id }) => id).sort());
});

describe.each(TEMPLATES)('$id', ({ id }) => {
  const steps = listSteps(id);

  test('is sampled at least 100 times', () => {
    expect(steps.length).toBeGreaterThanOrEqual(100);
  });

  test('the answer follows from the stimuli and the prompt', () => {
    expect(steps.find((step) => step.answer.value !== solveStep(step))).toBeUndefined();
  });

  test('offers three or four choices', () => {
    expect(steps.find(({ answer }) => ![3, 4].includes(answer.choices.length))).toBeUndefined();
  });

  test('the explanation states the answer', () => {
    const omitsAnswer = ({ explanation, answer }) =>
      !explanation.toLowerCase().includes(answer.value.toLowerCase());

    expect(steps.find(omitsAnswer)).toBeUndefined();
  });

  test('no choice index is correct more than 15 points above chance', () => {
    const chanceCount = computeSum(steps.map(({ answer }) => 1 / answer.choices.length));
    const correctCounts = createRange(0, 3).map((index) =>
      countMatches(steps, ({ answer }) => answer.choices[index] === answer.value),
    );

    expect((Math.max(...correctCounts) - chanceCount) / steps.length).toBeLessThanOrEqual(0.15);
  });
});

describe.each(Object.entries(MISTAKE_SOLVERS))(
  'the common wrong answer of %s',
  (id, solveMistake) => {
    const steps = listSteps(id).filter(
      ({ mistake, answer }) => mistake && mistake.value !== answer.value,
    );

    test('occurs', () => {
      expect(steps.length).toBeGreaterThan(0);
    });

    test('is among the choices', () => {
      expect(
        steps.find(({ answer, mistake }) => !answer.choices.includes(mistake.value)),
      ).toBeUndefined();
    });

    test('results from the mistake that it names', () => {
      expect(
        steps.find((step) => !solveMistake(step).split(',').includes(step.mistake.value)),
      ).toBeUndefined();
    });
  },
);

test.each(['adjacentEvent', 'adjacentAfterChange'])('%s always offers Nothing', (id) => {
  expect(listSteps(id).find(({ answer }) => !answer.choices.includes('Nothing'))).toBeUndefined();
});

test.each(['timeGap', 'gapAfterChange'])('%s names two events of one day, earlier first', (id) => {
  const pairs = listSteps(id).map(({ prompt, currentEvents }) =>
    parseGapEvents(prompt, currentEvents),
  );

  expect(
    pairs.find(([start, end]) => start.date !== end.date || start.time >= end.time),
  ).toBeUndefined();
});

test('every event offered as a choice is in the plan', () => {
  const listUnknownChoices = ({ answer, currentEvents }) =>
    answer.choices
      .filter((choice) => !/^\d|^(Nothing|Same|High|Medium|Low)$/.test(choice))
      .filter((choice) => !currentEvents.some((event) => event.label === choice));

  expect(STEPS.flatMap(listUnknownChoices)).toEqual([]);
});

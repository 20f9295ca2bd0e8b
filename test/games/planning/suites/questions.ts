import { computeAdvantage } from '../../../support/questionSample';
import { PLANS } from '../planSample';
import { getWeekday, listNamedEvents, PROMPT_SOLVERS, solveStep } from '../promptSolvers';
import { replayEachTemplate, sortByKey, TEMPLATES } from '../sessionReplay';

const STEPS = [...PLANS.flat(), ...replayEachTemplate(3, 20)];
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

function solveIgnoringMiddleEvent(step) {
  const [first, , last] = step.currentEvents.filter((event) =>
    step.prompt.includes(getWeekday(event)),
  );
  return solveStep({ ...step, currentEvents: [first, last] });
}

const SHORTCUTS = {
  'the first choice': ({ answer }) => answer.choices[0],
  'the second choice': ({ answer }) => answer.choices[1],
  'the third choice': ({ answer }) => answer.choices[2],
  'the last choice': ({ answer }) => answer.choices.at(-1),
  'the longest choice': ({ answer }) => sortByKey(answer.choices, ({ length }) => -length)[0],
  'the event that moved last': ({ changes }) => changes.at(-1)?.eventLabel,
  'the time just shown': ({ changes }) => changes.at(-1)?.newTime,
};

const MISTAKE_SOLVERS = {
  newAppointment: solveInvertedPrompt,
  longestGap: solveIgnoringMiddleEvent,
  longestGapAfterChange: solveIgnoringChanges,
  adjacentWithoutLow: (step) => solveStep({ ...step, templateId: 'adjacentEvent' }),
  indexAfterChange: solveIgnoringChanges,
  boundaryEvent: solveIgnoringDates,
  eventAtIndex: solveIgnoringDates,
  firstWithPriority: solveIgnoringDates,
  adjacentEvent: solveInvertedPrompt,
  priorityExtreme: solveInvertedPrompt,
  countBetween: (step) => String(Number(solveStep(step)) + 2),
  priorityRank: (step) => solveStep({ ...step, templateId: 'eventAtIndex' }),
  boundaryAfterChange: solveIgnoringChanges,
  adjacentAfterChange: solveIgnoringChanges,
  gapAfterChange: solveIgnoringChanges,
};

test('every template has a solver', () => {
  expect(Object.keys(PROMPT_SOLVERS).sort()).toEqual(TEMPLATES.map(({ id }) => id).sort());
});

describe.each(TEMPLATES)('$id', ({ id }) => {
  const steps = listSteps(id);

  test('is sampled at least 50 times', () => {
    expect(steps.length).toBeGreaterThanOrEqual(50);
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

  test.each(Object.keys(SHORTCUTS))('%s scores at most 15 points above chance', (name) => {
    expect(computeAdvantage(steps, SHORTCUTS[name])).toBeLessThanOrEqual(0.15);
  });
});

describe.each(Object.entries(MISTAKE_SOLVERS))(
  'the common wrong answer of %s',
  (id, solveMistake) => {
    const steps = listSteps(id).filter(({ mistake }) => mistake);

    test('scores no better than guessing in a plan of several days', () => {
      const multiDaySteps = listSteps(id).filter(({ level }) => level > 1);

      expect(computeAdvantage(multiDaySteps, solveMistake)).toBeLessThanOrEqual(0);
    });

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

test.each(['timeGap', 'gapAfterChange', 'gapAfterTwoChanges'])(
  '%s names two events of one day',
  (id) => {
    const pairs = listSteps(id).map(({ prompt, currentEvents }) =>
      listNamedEvents(prompt, currentEvents),
    );

    expect(pairs.find(([start, end]) => start.date !== end.date)).toBeUndefined();
  },
);

test.each(['only if you ignore the days', 'the busiest day'])(
  'a mistake that says "%s" is on another day than the answer',
  (text) => {
    const steps = STEPS.filter(({ mistake }) => mistake?.message.includes(text));
    const isSameDay = ({ answer, mistake, currentEvents }) => {
      const [first, second] = listNamedEvents(`${answer.value} ${mistake.value}`, currentEvents);
      return first.date === second.date;
    };

    expect(steps.length).toBeGreaterThan(100);
    expect(steps.find(isSameDay)).toBeUndefined();
  },
);

test("repeating the plan's first answer scores at most 5 points above chance at level 1", () => {
  const steps = PLANS.filter(([{ level }]) => level === 1).flatMap(([firstStep, ...laterSteps]) =>
    laterSteps.map((step) => ({ ...step, firstAnswer: firstStep.answer.value })),
  );
  const offeredSteps = steps.filter(({ answer, firstAnswer }) =>
    answer.choices.includes(firstAnswer),
  );

  expect(computeAdvantage(offeredSteps, ({ firstAnswer }) => firstAnswer)).toBeLessThanOrEqual(
    0.05,
  );
});

test('every event offered as a choice is in the plan', () => {
  const listUnknownChoices = ({ answer, currentEvents }) =>
    answer.choices
      .filter((choice) => !/^\d|^(Nothing|Same|The same|High|Medium|Low|\w+day)$/.test(choice))
      .filter((choice) => !currentEvents.some((event) => event.label === choice));

  expect(STEPS.flatMap(listUnknownChoices)).toEqual([]);
});

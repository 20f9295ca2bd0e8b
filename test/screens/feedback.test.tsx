import { screen } from 'expo-router/testing-library';

import { findLesson } from '../../src/games/guides';
import { toSpokenMath } from '../../src/utils/speech';
import { advanceClock, pressButton } from '../support/app';
import { listAnnouncements } from '../support/device';
import {
  advanceQuestion,
  answerQuestions,
  endSession,
  getSessionState,
  submitAnswer,
  typeCharacters,
  waitUntilAnswerable,
} from '../support/player';
import { findSeed, launchGame } from '../support/scenarios';

/** Returns the first question, which satisfies `isMatch`. */
async function launchQuestion(gameId, isMatch, level = 1) {
  await launchGame(gameId, {
    seed: findSeed(gameId, level, isMatch),
    choices: [`Level: ${level}`],
  });
  await waitUntilAnswerable();
  return getSessionState().question;
}

function queryFigure({ figure }) {
  return screen.queryByLabelText(toSpokenMath(figure.description));
}

async function openAnswers() {
  await endSession();
  await pressButton('Answers');
}

describe.each(['percentage', 'planning', 'probability', 'magnitude'])('in %s', (gameId) => {
  test('the figure appears only after the answer', async () => {
    const question = await launchQuestion(gameId, ({ figure }) => figure);
    expect(queryFigure(question)).toBeNull();

    await submitAnswer();

    expect(queryFigure(question)).toBeOnTheScreen();
  });

  test('Session detail shows the same figure and steps', async () => {
    const question = await launchQuestion(gameId, ({ figure }) => figure);
    await answerQuestions(1);
    await openAnswers();

    await pressButton('Show steps');

    expect(queryFigure(question)).toBeOnTheScreen();
    for (const step of question.steps) expect(screen.getByText(step)).toBeOnTheScreen();
  });
});

describe('feedback', () => {
  let question;

  beforeEach(async () => {
    question = await launchQuestion('percentage', ({ steps }) => steps.length > 1);
    await submitAnswer({ isCorrect: false });
  });

  test('"Show steps" replaces the reason with the steps', async () => {
    await pressButton('Show steps');

    for (const step of question.steps) expect(screen.getByText(step)).toBeOnTheScreen();
    expect(screen.queryByText(question.explanation)).toBeNull();
  });

  test('"Show steps" speaks the steps', async () => {
    await pressButton('Show steps');
    await advanceClock(1000);

    expect(listAnnouncements()).toContain(toSpokenMath(question.steps.join(' ')));
  });

  test('the next feedback starts with its reason again', async () => {
    await pressButton('Show steps');
    await advanceQuestion();

    await submitAnswer();

    expect(screen.getByText(getSessionState().question.explanation)).toBeOnTheScreen();
  });

  test('"Lesson" opens the lesson of the template, without its practice button', async () => {
    await pressButton('Lesson');

    const { title } = findLesson('percentage', question.lessonId);
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.queryByText('Try 3 questions')).toBeNull();
  });

  test('closing the lesson returns to the feedback', async () => {
    await pressButton('Lesson');
    await pressButton('Close');

    expect(screen.getByText(question.explanation)).toBeOnTheScreen();
  });
});

test('Planning feedback offers no lesson', async () => {
  await launchGame('planning');
  await submitAnswer();

  expect(screen.queryByRole('button', { name: 'Lesson' })).toBeNull();
});

test('an extra zero is named', async () => {
  const { answer } = await launchQuestion('percentage', ({ type }) => type === 'discount');

  await typeCharacters(`${answer.value}0`);
  await pressButton('Submit');

  expect(screen.getByText('That is 10 times too big.')).toBeOnTheScreen();
});

describe("a question's table", () => {
  function expectTableRows({ table }) {
    for (const [rowHeading] of table.rows.slice(1)) {
      expect(screen.getByLabelText(new RegExp(`^${rowHeading}\\. .+: `))).toBeOnTheScreen();
    }
  }

  test('is shown with the prompt', async () => {
    expectTableRows(await launchQuestion('magnitude', ({ table }) => table, 3));
  });

  test('is shown in Session detail', async () => {
    const question = await launchQuestion('magnitude', ({ table }) => table, 3);
    await answerQuestions(1);

    await openAnswers();

    expectTableRows(question);
  });
});

test("Session detail shows Planning's plan and its changes", async () => {
  await launchGame('planning');
  await answerQuestions(5);

  await openAnswers();

  expect(screen.getByRole('heading', { name: 'The plan' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'What changed' })).toBeOnTheScreen();
});

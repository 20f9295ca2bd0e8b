import { screen } from 'expo-router/testing-library';

import { buildItemBlockKey } from '../../src/services/storage/keys';
import { getAppContext, launchApp, pressButton, pressControl } from '../support/app';
import { answerQuestions, endSession } from '../support/player';
import { createHistoryStorage, launchGame, launchWithHistory } from '../support/scenarios';

const SESSION_ID = 'reviewed';
const DETAIL_LINK = { initialUrl: `/session/${SESSION_ID}` };

function openDetail(overrides = {}) {
  return launchWithHistory([{ id: SESSION_ID, ...overrides }], DETAIL_LINK);
}

async function endAndReviewSession() {
  await endSession();
  await pressButton('Answers');
}

function listQuestionTitles() {
  return screen.queryAllByText(/^Question \d/).map((element) => element.props.children);
}

test('shows the score and date of the session', async () => {
  await openDetail({ score: 8, endedAt: new Date(2020, 0, 5, 18, 47).toISOString() });

  expect(screen.getByLabelText('Score: 8 out of 10')).toBeOnTheScreen();
  expect(screen.getByText('5 Jan 2020, 18:47')).toBeOnTheScreen();
});

test('shows accuracy and mean time by question type', async () => {
  await openDetail({
    totalsByType: { rate: { answered: 4, correct: 3, totalResponseMs: 10_000 } },
  });

  expect(screen.getByLabelText(/^Rate: 3 out of 4, 75%, 2 point 5 seconds/)).toBeOnTheScreen();
});

describe('a question', () => {
  test('shows its prompt, flag, time and reason', async () => {
    await openDetail({ answered: 1, score: 0 });

    for (const text of [/^A jacket costs \$80/, 'Incorrect', '3.0 s', /^25% of 80 is 20/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('shows the given and the correct answer', async () => {
    await openDetail({ answered: 1, score: 0 });

    expect(screen.getByLabelText('Your answer: 20 dollars')).toBeOnTheScreen();
    expect(screen.getByLabelText('Correct answer: 60 dollars')).toBeOnTheScreen();
  });
});

describe('Misses only', () => {
  test('is off at first', async () => {
    await openDetail({ answered: 2, score: 1 });

    expect(listQuestionTitles()).toEqual(['Question 1 · Discount', 'Question 2 · Discount']);
  });

  test('lists the misses under their own numbers', async () => {
    await openDetail({ answered: 2, score: 1 });

    await pressControl('switch', 'Misses only');

    expect(listQuestionTitles()).toEqual(['Question 2 · Discount']);
  });

  test('says when there is no miss', async () => {
    await openDetail({ score: 10 });

    await pressControl('switch', 'Misses only');

    expect(screen.getByText('No misses in this session.')).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  test('returns to History without the session', async () => {
    await launchWithHistory([{ score: 3 }, { score: 4 }], { initialUrl: '/history' });
    await pressButton(/3 out of 10/);

    await pressButton('Delete session');
    await pressButton('Delete');

    expect(screen.getByRole('button', { name: /out of 10/ })).toHaveAccessibleName(/4 out of 10/);
  });

  test('keeps the session when cancelled', async () => {
    await launchWithHistory([{ score: 3 }], { initialUrl: '/history' });
    await pressButton(/3 out of 10/);

    for (const name of ['Delete session', 'Cancel', 'Back']) await pressButton(name);

    expect(screen.getByRole('button', { name: /3 out of 10/ })).toBeOnTheScreen();
  });

  test('returns Home from a link', async () => {
    await openDetail();

    await pressButton('Delete session');
    await pressButton('Delete');

    expect(screen.getByText('No scores yet')).toBeOnTheScreen();
  });

  test('does not return to the Results of the deleted session', async () => {
    await launchGame('percentage');
    await answerQuestions(1);
    await endAndReviewSession();

    await pressButton('Delete session');
    await pressButton('Delete');

    expect(screen).toHavePathname('/');
    expect(getAppContext().stores.sessionStore.getState().result).toBeNull();
  });
});

test('says that it is loading until the read completes', async () => {
  const { storage } = await launchWithHistory([{ score: 3 }], { initialUrl: '/history' });
  jest.spyOn(storage, 'multiGet').mockReturnValue(new Promise(() => {}));

  await pressButton(/3 out of 10/);

  expect(screen.getByText('Loading session')).toBeOnTheScreen();
});

test('says that an unknown id is not found', async () => {
  await launchApp(DETAIL_LINK);

  expect(screen.getByText('Session not found')).toBeOnTheScreen();
});

describe('with a corrupt item block', () => {
  beforeEach(async () => {
    const storage = await createHistoryStorage([
      { id: SESSION_ID, answered: 51, options: { questionCount: null } },
    ]);
    storage.entries.set(buildItemBlockKey(SESSION_ID, 0), '{');
    await launchApp({ storage, ...DETAIL_LINK });
  });

  test('counts the answers that could not be read', () => {
    expect(screen.getByText('50 answers could not be read.')).toBeOnTheScreen();
  });

  test('lists the answers of the other blocks', () => {
    expect(listQuestionTitles()).toEqual(['Question 51 · Discount']);
  });
});

import { screen } from 'expo-router/testing-library';

import { pressButton, pressControl, relaunchApp } from '../support/app';
import { answerQuestions, dispatchAnswers, endSession, getSessionState } from '../support/player';
import { deleteFromHistory, launchGame } from '../support/scenarios';

/** Ends early, so the source session sets no best. Stops on Results. */
async function playSourceSession({ correctCount = 0, missCount = 0 }) {
  await answerQuestions(correctCount);
  await answerQuestions(missCount, { isCorrect: false });
  await endSession();
}

function queryPracticeButton() {
  return screen.queryByRole('button', { name: /^Practise misses/ });
}

describe('Practise misses', () => {
  test('is absent from Results and Session detail when there is no miss', async () => {
    await launchGame('percentage');
    await playSourceSession({ correctCount: 1 });
    expect(queryPracticeButton()).toBeNull();

    await pressButton('Answers');
    expect(queryPracticeButton()).toBeNull();
  });

  test.each(['digitSpan', 'nback'])('is absent in %s', async (gameId) => {
    await launchGame(gameId);

    await playSourceSession({ missCount: 1 });

    expect(queryPracticeButton()).toBeNull();
  });

  test('on Session detail asks one question for one miss', async () => {
    await launchGame('percentage');
    await playSourceSession({ correctCount: 2, missCount: 1 });
    await pressButton('Answers');

    await pressButton('Practise misses (1)');
    await answerQuestions(1);

    expect(screen).toHavePathname('/results');
    expect(screen.getByLabelText('Score: 1 out of 1')).toBeOnTheScreen();
  });

  test.each([
    ['percentage', (question) => question.signature],
    ['probability', (question) => question.signature],
    ['magnitude', (question) => question.signature],
    ['planning', (question) => question.stimuli],
  ])('in %s asks the missed template with new numbers', async (gameId, getParameters) => {
    await launchGame(gameId);
    const missedQuestion = getSessionState().question;
    await playSourceSession({ missCount: 1 });

    await pressButton('Practise misses (1)');

    const { question } = getSessionState();
    expect(question.templateId).toBe(missedQuestion.templateId);
    expect(getParameters(question)).not.toEqual(getParameters(missedQuestion));
  });

  test('asks 20 questions for 21 misses', async () => {
    await launchGame('percentage', { choices: ['Questions: Unlimited'] });
    await dispatchAnswers(21, { isCorrect: false });
    await endSession();

    await pressButton('Practise misses (20)');

    expect(screen.getByText('1/20')).toBeOnTheScreen();
  });
});

describe('a practice session of two questions', () => {
  beforeEach(async () => {
    await launchGame('percentage');
    await dispatchAnswers(1);
    await dispatchAnswers(2, { isCorrect: false });
    await endSession();
    await pressButton('Practise misses (2)');
  });

  test('continues at the same question after a kill', async () => {
    await answerQuestions(1);
    const { prompt } = getSessionState().question;

    await relaunchApp();
    await pressButton('Resume');

    expect(screen.getByText(prompt)).toBeOnTheScreen();
  });

  test('ends as practice after a kill', async () => {
    await answerQuestions(1);

    await relaunchApp();
    await pressButton('Resume');
    await answerQuestions(1);

    expect(screen.getByLabelText('Score: 2 out of 2')).toBeOnTheScreen();
    expect(screen.getByText('Practice')).toBeOnTheScreen();
  });

  test('sets no best', async () => {
    await answerQuestions(2);

    await pressButton('Home');

    expect(screen.getByText('No best yet')).toBeOnTheScreen();
  });

  test('is labelled in History', async () => {
    await answerQuestions(2);

    await relaunchApp({ initialUrl: '/history' });

    expect(screen.getByRole('button', { name: 'Practice' })).toHaveAccessibleName(
      /L1 · 2 questions, 2 out of 2, 100%, Practice$/,
    );
  });

  test('does not enter the trend', async () => {
    await answerQuestions(2);

    await relaunchApp({ initialUrl: '/history' });
    await pressControl('radio', 'Game: Percentage');

    expect(screen.getByText(/^No trend yet/)).toBeOnTheScreen();
  });

  test('can be practised in turn after its source session is deleted', async () => {
    await answerQuestions(2, { isCorrect: false });
    await pressButton('Home');
    await deleteFromHistory(/1 out of 3/);

    for (const name of ['History', /Practice$/, 'Practise misses (2)']) await pressButton(name);
    await answerQuestions(2);

    expect(screen.getByLabelText('Score: 2 out of 2')).toBeOnTheScreen();
  });

  test('can be replayed after its source session is deleted', async () => {
    const { prompt } = getSessionState().question;
    await answerQuestions(2);
    await pressButton('Home');
    await deleteFromHistory(/1 out of 3/);

    for (const name of ['History', /Practice$/, 'Replay']) await pressButton(name);

    expect(screen).toHavePathname('/play');
    expect(screen.getByText(prompt)).toBeOnTheScreen();
  });
});

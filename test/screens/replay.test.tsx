import { screen } from 'expo-router/testing-library';

import { GAME_IDS } from '../../src/constants/games';
import { GAME_DEFINITIONS } from '../../src/games/definitions';
import { pressButton, pressControl, relaunchApp } from '../support/app';
import { answerQuestions, dispatchAnswers, endSession, getSessionState } from '../support/player';
import { launchGame, launchWithHistory } from '../support/scenarios';

const CURRENT_VERSION = GAME_DEFINITIONS.percentage.generatorVersion;

/** Opens a Percentage session that holds a best of 3 out of 10. */
function openSourceDetail(generatorVersion) {
  return launchWithHistory([{ id: 'source', score: 3, options: { generatorVersion } }], {
    initialUrl: '/session/source',
  });
}

/** Answers `count` questions and returns them. */
async function collectQuestions(count) {
  const questions = [];
  while (questions.length < count) {
    questions.push(getSessionState().question);
    await answerQuestions(1);
  }
  return questions;
}

test.each(GAME_IDS)('a replay of %s asks the same questions', async (gameId) => {
  await launchGame(gameId, { choices: ['Level: 2'] });
  const expectedQuestions = await collectQuestions(3);
  await endSession();
  await pressButton('Answers');

  await pressButton('Replay');

  expect(await collectQuestions(3)).toEqual(expectedQuestions);
});

describe('a session of another generatorVersion', () => {
  beforeEach(() => openSourceDetail(CURRENT_VERSION + 1));

  test('says that it cannot be replayed', () => {
    expect(screen.getByText(/^This session cannot be replayed/)).toBeOnTheScreen();
  });

  test('offers no Replay', () => {
    expect(screen.queryByRole('button', { name: 'Replay' })).toBeNull();
  });

  test('shows the stored text without steps', () => {
    expect(screen.getAllByText(/^25% of 80 is 20/)).not.toEqual([]);
    expect(screen.queryByText('Show steps')).toBeNull();
  });

  test('can still be practised', async () => {
    await pressButton(/^Practise/);

    expect(getSessionState().question.templateId).toBe('salePrice');
  });
});

describe('a replay', () => {
  beforeEach(async () => {
    await openSourceDetail(CURRENT_VERSION);
    await pressButton('Replay');
  });

  test('with a higher score leaves the best unchanged', async () => {
    await dispatchAnswers(10);

    await pressButton('Home');

    expect(screen.getByLabelText(/^High score: Percentage, .*, 3 out of 10$/)).toBeOnTheScreen();
  });

  test('continues at the same question after a kill', async () => {
    await answerQuestions(1);
    const { prompt } = getSessionState().question;

    await relaunchApp();
    await pressButton('Resume');

    expect(screen.getByText(prompt)).toBeOnTheScreen();
  });

  test('is labelled in History', async () => {
    await answerQuestions(1);
    await endSession();

    await relaunchApp({ initialUrl: '/history' });

    expect(screen.getByRole('button', { name: 'Replay' })).toHaveAccessibleName(
      /1 out of 1, 100%, Replay/,
    );
  });

  test('does not enter the trend', async () => {
    await answerQuestions(1);
    await endSession();

    await relaunchApp({ initialUrl: '/history' });
    await pressControl('radio', 'Game: Percentage');

    expect(screen.getByText('Accuracy was 30% in 1 full session.')).toBeOnTheScreen();
  });
});

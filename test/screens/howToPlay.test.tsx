import { screen } from 'expo-router/testing-library';

import { GAME_IDS, GAME_METADATA } from '../../src/constants/games';
import { describeRule } from '../../src/games/rules';
import { getDefaultCondition } from '../../src/session/condition';
import { launchApp, pressButton, pressControl } from '../support/app';
import { startGame } from '../support/player';
import { launchWithHistory } from '../support/scenarios';

describe.each(GAME_IDS)('the rule of %s', (gameId) => {
  const initialUrl = `/setup/${gameId}`;
  const rule = describeRule(getDefaultCondition(gameId));

  test('follows the title, with a drawn example, until the game has been played', async () => {
    await launchApp({ initialUrl });

    expect(screen.getAllByRole('heading')[1]).toHaveTextContent(rule);
    expect(screen.getByRole('img')).toHaveAccessibleName();
  });

  test('is one tap away afterwards', async () => {
    await launchWithHistory([{ gameId }], { initialUrl });
    expect(screen.queryByText(rule)).toBeNull();

    await pressButton('How to play');
    expect(screen.getByText(rule)).toBeOnTheScreen();
  });
});

test.each([
  [1, 'just before it', '3 7 7 4'],
  [2, '2 steps earlier', '3 7 1 7 4'],
  [3, '3 steps earlier', '3 7 1 9 7 4'],
])('the %i-back rule says "%s", with the example %s', async (stepsBack, distanceText, digits) => {
  await launchApp({ initialUrl: '/setup/nback' });
  await pressControl('radio', `Steps back (N): ${stepsBack}`);

  expect(screen.getByText(distanceText, { exact: false })).toBeOnTheScreen();
  expect(screen.getByLabelText(`Example: ${digits}.`, { exact: false })).toBeOnTheScreen();
});

describe.each(GAME_IDS)('the first Setup of %s', (gameId) => {
  const { instructions, levelDescriptions, scoringDescription } = GAME_METADATA[gameId];

  beforeEach(() => launchApp({ initialUrl: `/setup/${gameId}` }));

  test('explains play, the score and Level 1', () => {
    for (const text of [instructions, scoringDescription, levelDescriptions[1]]) {
      expect(screen.getByText(text, { exact: false })).toBeOnTheScreen();
    }
  });

  test('describes the selected level', async () => {
    await pressControl('radio', 'Level: 4');

    expect(screen.getByText(levelDescriptions[4])).toBeOnTheScreen();
  });
});

test('a returning player starts in two taps', async () => {
  await launchWithHistory([{ gameId: 'digitSpan' }]);
  await startGame('digitSpan');

  expect(screen).toHavePathname('/play');
});

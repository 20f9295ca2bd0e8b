import { screen } from 'expo-router/testing-library';

import { launchApp, relaunchApp } from '../support/app';
import { playToResults, startGame } from '../support/player';

test.each([
  ['digitSpan', 3, '5 digits'],
  ['nback', 19, '6 of 6'],
  ['percentage', 8, '8 out of 10'],
  ['planning', 7, '7 out of 10'],
  ['probability', 9, '9 out of 10'],
  ['magnitude', 6, '6 out of 10'],
])(
  '%s plays from Home to Results, and Home shows its best after a relaunch',
  async (gameId, correctCount, expectedScore) => {
    await launchApp();
    await startGame(gameId);

    await playToResults({ correctCount });
    expect(screen.getByLabelText(`Score: ${expectedScore}`)).toBeOnTheScreen();

    await relaunchApp();
    expect(screen.getByLabelText(new RegExp(`, L1 · .*, ${expectedScore}$`))).toBeOnTheScreen();
  },
);

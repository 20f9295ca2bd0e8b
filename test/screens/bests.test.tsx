import { screen } from 'expo-router/testing-library';

import { openSetup } from '../support/player';
import { deleteFromHistory, launchWithHistory } from '../support/scenarios';

test('Home shows the best of the most-played condition', async () => {
  await launchWithHistory([{ score: 6 }, { score: 5 }, { level: 2, score: 10 }]);

  expect(
    screen.getByLabelText('High score: Percentage, L1 · 10 questions, 6 out of 10'),
  ).toBeOnTheScreen();
});

test("Home shows a game's best although its most-played condition has none", async () => {
  const endedEarly = { gameId: 'magnitude', level: 4, answered: 1, score: 1, isFullSet: false };

  await launchWithHistory([{ gameId: 'magnitude', level: 2, score: 8 }, endedEarly, endedEarly]);

  expect(screen.getByText('8/10')).toBeOnTheScreen();
});

test('Home and Setup show the next best as soon as the best is deleted', async () => {
  await launchWithHistory([{ score: 6 }, { score: 9 }]);
  await deleteFromHistory(/9 out of 10/);
  expect(screen.getByText('6/10')).toBeOnTheScreen();

  await openSetup('percentage');
  expect(screen.getByText('6/10')).toBeOnTheScreen();
});

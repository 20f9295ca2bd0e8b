import { screen } from 'expo-router/testing-library';

import { pressButton } from '../support/app';
import { answerQuestions, endSession } from '../support/player';
import { launchGame, listStackRoutes } from '../support/scenarios';

const PRACTISE_MISSES = /^Practise misses/;
const ANSWERS = /answers$/i;

beforeEach(async () => {
  await launchGame('percentage');
  await answerQuestions(1, { isCorrect: false });
  await endSession();
});

test.each([
  ['practice from Results', [], PRACTISE_MISSES],
  ["a replay from Results' answers", [ANSWERS], 'Replay'],
  ['practice from History', ['Home', 'History', /0 out of 1/], PRACTISE_MISSES],
  ['a replay from History', ['Home', 'History', /0 out of 1/], 'Replay'],
])('%s that ends with no answers returns there', async (_description, buttonNames, startName) => {
  for (const name of buttonNames) await pressButton(name);
  const expectedRoutes = listStackRoutes();
  await pressButton(startName);
  await endSession();

  expect(listStackRoutes()).toEqual(expectedRoutes);
  expect(screen.getByLabelText('Score: 0 out of 1')).toBeOnTheScreen();
});

test('Results is still under Session detail after a replay with no answers', async () => {
  await pressButton(ANSWERS);
  await pressButton('Replay');
  await endSession();
  await pressButton('Back');

  expect(screen).toHavePathname('/results');
});

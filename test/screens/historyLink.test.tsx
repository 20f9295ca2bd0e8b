import { screen } from 'expo-router/testing-library';

import { openLink } from '../support/device';
import { createSessionFixture } from '../support/recordFixtures';
import { launchWithHistory } from '../support/scenarios';

const SESSIONS = [{ gameId: 'magnitude', level: 2 }, { gameId: 'magnitude', level: 3 }, {}];
const { conditionKey } = createSessionFixture(SESSIONS[0]);

function buildLink(value) {
  return `/history?condition=${encodeURIComponent(value)}`;
}

test('a link selects the game and the trend of its condition', async () => {
  await launchWithHistory(SESSIONS, { initialUrl: buildLink(conditionKey) });

  expect(screen.getByRole('radio', { name: 'Game: Magnitude' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Condition: L2 · 10 questions' })).toBeOnTheScreen();
});

test('a link applies while History is open', async () => {
  await launchWithHistory(SESSIONS, { initialUrl: '/history' });

  await openLink(buildLink(conditionKey));

  expect(screen.getByRole('radio', { name: 'Game: Magnitude' })).toBeChecked();
});

test.each([
  ['text that is not JSON', buildLink('{')],
  ['an unknown game', buildLink(conditionKey.replace('magnitude', 'chess'))],
  ['an option that is not offered', buildLink(conditionKey.replace('10', '11'))],
  ['a repeated parameter', `${buildLink(conditionKey)}&condition=1`],
])('a link with %s selects All', async (_description, initialUrl) => {
  await launchWithHistory(SESSIONS, { initialUrl });

  expect(screen.getByRole('radio', { name: 'Game: All' })).toBeChecked();
});

import { screen } from 'expo-router/testing-library';

import { pressButton } from '../support/app';
import { setAppState } from '../support/device';
import { launchWithHistory } from '../support/scenarios';

function listDayLabels() {
  return screen.getAllByLabelText(/^\w+day: /).map(({ props }) => props['aria-label']);
}

beforeEach(async () => {
  await launchWithHistory(
    [4, 9, 9, 11].map((day) => ({
      score: day - 1,
      endedAt: new Date(2027, 0, day, 8).toISOString(),
    })),
  );
  jest.setSystemTime(new Date(2027, 0, 11, 12));
  await pressButton('History');
});

test('All opens with a bar for each of the last seven days', () => {
  expect(listDayLabels()).toEqual([
    'Tuesday: 0 sessions',
    'Wednesday: 0 sessions',
    'Thursday: 0 sessions',
    'Friday: 0 sessions',
    'Saturday: 2 sessions',
    'Sunday: 0 sessions',
    'Today: 1 session',
  ]);
});

test('the totals cover those days only', () => {
  for (const label of ['Sessions: 3', 'Played: 3 minutes', 'Game: 1']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('a deleted session leaves its day', async () => {
  for (const name of [/^Percentage, Today/, 'Delete session', 'Delete']) await pressButton(name);

  expect(listDayLabels().at(-1)).toBe('Today: 0 sessions');
});

test('the days move on when the app returns a week later', async () => {
  await setAppState('background');
  jest.setSystemTime(new Date(2027, 0, 18, 12));
  await setAppState('active');

  expect(screen.getByLabelText('Sessions: 0')).toBeOnTheScreen();
});

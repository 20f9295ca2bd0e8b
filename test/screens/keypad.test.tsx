import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceClock } from '../support/app';
import { fireKeyEvent, touchControl, waitForTapGuard } from '../support/device';
import { getSessionState } from '../support/player';
import { launchGame } from '../support/scenarios';

beforeEach(async () => {
  await launchGame('percentage');
  await waitForTapGuard();
});

test('no key is exclusive, so the native side delivers overlapping touches', () => {
  const keys = screen.getAllByRole('button', { name: /^(\d|Submit)$/ });

  expect(keys.map(({ props }) => props.exclusive)).toEqual(Array(11).fill(false));
});

test('a key touched before the previous key is released is typed after it', () => {
  fireKeyEvent('4', 'down');
  fireKeyEvent('9', 'down');
  fireKeyEvent('4', 'up');
  fireKeyEvent('9', 'up');

  expect(screen.getByLabelText('Your answer: 49')).toBeOnTheScreen();
});

test('seven digits tapped 60 ms apart arrive in order', async () => {
  for (const digit of '4471190') {
    fireKeyEvent(digit, 'down');
    await advanceClock(30);
    fireKeyEvent(digit, 'up');
    await advanceClock(30);
  }

  expect(screen.getByLabelText(/^Your answer:/)).toHaveTextContent('4,471,190');
});

test('Submit accepts a touch that begins while the last digit is still down', () => {
  fireKeyEvent('4', 'down');
  fireKeyEvent('Submit', 'down');
  fireKeyEvent('4', 'up');
  fireKeyEvent('Submit', 'up');

  expect(getSessionState().items).toMatchObject([{ givenAnswer: expect.stringMatching(/^4%?$/) }]);
});

test('a touch on the disabled Submit does not block the next key', async () => {
  await touchControl('button', 'Submit');
  await touchControl('button', '4');

  expect(getSessionState().input).toBe('4');
});

test('a touch that a scroll cancels types nothing', () => {
  fireKeyEvent('4', 'down');
  fireKeyEvent('4', 'cancel');

  expect(getSessionState().input).toBe('');
});

test('the activate accessibility action types the key once', () => {
  fireEvent(screen.getByRole('button', { name: '7' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });

  expect(screen.getByLabelText('Your answer: 7')).toBeOnTheScreen();
});

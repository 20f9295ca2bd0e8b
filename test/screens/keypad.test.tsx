import { fireEvent, screen } from 'expo-router/testing-library';

import { fireKeyEvent } from '../support/device';
import { getSessionState } from '../support/player';
import { launchGame } from '../support/scenarios';

beforeEach(async () => {
  await launchGame('percentage');
});

test('no digit key is exclusive, so the native side delivers overlapping touches', () => {
  const keys = screen.getAllByRole('button', { name: /^\d$/ });

  expect(keys.map(({ props }) => props.exclusive)).toEqual(Array(10).fill(false));
});

test('a key touched before the previous key is released is typed after it', () => {
  fireKeyEvent('4', 'down');
  fireKeyEvent('9', 'down');
  fireKeyEvent('4', 'up');
  fireKeyEvent('9', 'up');

  expect(screen.getByLabelText('Your answer: 49')).toBeOnTheScreen();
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

import { fireEvent, screen } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';

import { advanceClock, pressButton } from '../support/app';
import {
  listHostElements,
  setSystemPreferences,
  SMALL_WINDOW_WITH_LARGE_TEXT,
} from '../support/device';
import { isInsideScrollView } from '../support/elements';
import { getSessionState } from '../support/player';
import { launchGame } from '../support/scenarios';

const VIEWPORT_HEIGHT = 400;
const REVEAL_MS = 30_000;

function fireScrollViewEvent(eventName, ...eventArguments) {
  fireEvent(listHostElements('RCTScrollView').at(-1), eventName, ...eventArguments);
}

function scrollToOffset(y) {
  fireScrollViewEvent('scroll', { nativeEvent: { contentOffset: { y } } });
}

function getFooterButton() {
  return screen.getByRole('button', { name: /^(Ready|Show more)$/ });
}

async function openPlan(contentHeight) {
  await launchGame('planning', { choices: ['Level: 4'] });
  await advanceClock(REVEAL_MS);
  fireScrollViewEvent('layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  fireScrollViewEvent('contentSizeChange', 375, contentHeight);
}

test('a plan that fits offers Ready at once', async () => {
  await openPlan(VIEWPORT_HEIGHT);

  expect(getFooterButton()).toHaveAccessibleName('Ready');
});

test('a longer plan offers Show more, which scrolls by less than a page', async () => {
  await openPlan(1000);
  await pressButton('Show more');

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 300, animated: true });
  expect(getSessionState().phase.kind).toBe('stimulus');
});

test.each([
  [[300], 'Show more'],
  [[600], 'Ready'],
  [[600, 0], 'Ready'],
])('after scrolling to %j of 600, the button is %s', async (offsets, expectedName) => {
  await openPlan(1000);
  offsets.forEach(scrollToOffset);

  expect(getFooterButton()).toHaveAccessibleName(expectedName);
});

test('an event that is added after an overscroll is still unseen', async () => {
  await openPlan(500);
  scrollToOffset(200);
  fireScrollViewEvent('contentSizeChange', 375, 560);

  expect(getFooterButton()).toHaveAccessibleName('Show more');
});

test('at 200% text, Show more stays in view', async () => {
  setSystemPreferences({ window: SMALL_WINDOW_WITH_LARGE_TEXT });
  await openPlan(2000);

  expect(isInsideScrollView(screen.getByRole('button', { name: 'Show more' }))).toBe(false);
});

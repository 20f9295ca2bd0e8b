// Stands in for the operating system: its preferences, and the events that it sends to the app.
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, AppState, BackHandler, Dimensions, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';

import { TAP_GUARD_MS } from '../../src/services/tapGuard';
import { advanceClock } from './app';

const Linking = jest.requireMock('expo-linking');

export const SMALL_WINDOW_WITH_LARGE_TEXT = { width: 320, height: 568, fontScale: 2 };
const DEFAULT_WINDOW = { width: 390, height: 844, fontScale: 1 };

/** Takes effect at the next launch or preference event. An omitted preference gets its default. */
export function setSystemPreferences({
  isReducedMotion = false,
  isHighContrast = false,
  window = DEFAULT_WINDOW,
} = {}) {
  const contrastQuery = Platform.select({
    ios: AccessibilityInfo.isDarkerSystemColorsEnabled,
    android: AccessibilityInfo.isHighTextContrastEnabled,
  });
  contrastQuery.mockResolvedValue(isHighContrast);
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isReducedMotion);
  Dimensions.set({ window: { ...window, scale: 2 } });
}

beforeEach(() => {
  setSystemPreferences();
  for (const emitter of [BackHandler, Linking]) {
    jest.spyOn(emitter, 'addEventListener').mockImplementation(() => ({ remove: jest.fn() }));
  }
});

function listListeners(emitter, eventName) {
  const { calls, results } = emitter.addEventListener.mock;
  return calls
    .filter(([name], index) => name === eventName && !results[index].value.remove.mock.lastCall)
    .map(([, listener]) => listener);
}

async function emitEvent(emitter, eventName, payload) {
  await act(async () => listListeners(emitter, eventName).forEach((listener) => listener(payload)));
  await advanceClock();
}

export async function setAppState(status) {
  await emitEvent(AppState, 'change', status);
}

export async function openNotificationShade() {
  if (Platform.OS === 'android') await emitEvent(AppState, 'blur');
  else await setAppState('inactive');
}

export async function emitPreferenceEvent(eventName) {
  await emitEvent(AccessibilityInfo, eventName);
}

export async function openLink(path) {
  await emitEvent(Linking, 'url', { url: `sixwit://${path}` });
}

/** Includes the elements of screens that are behind another. */
export function listHostElements(type) {
  return screen.UNSAFE_root.findAll((element) => element.type === type);
}

/** Android's Back button, or a native dismissal on iOS, such as the back swipe. */
export async function triggerSystemBack() {
  if (Platform.OS === 'android') {
    const listeners = listListeners(BackHandler, 'hardwareBackPress');
    await act(async () => listeners.findLast((listener) => listener()));
  } else {
    const topScreen = listHostElements('RNSScreen').at(-1);
    const eventName = topScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
    fireEvent(topScreen, eventName, { nativeEvent: { dismissCount: 1 } });
  }
  await advanceClock();
}

/** `responderGrant` is touch-down, and `responderRelease` is touch-up. The element is at the origin. */
export async function fireTouchEvent(element, eventName) {
  fireEvent(element, eventName, {
    persist() {},
    currentTarget: { measure: (onMeasure) => onMeasure(0, 0, 44, 44, 0, 0) },
    nativeEvent: { pageX: 0, pageY: 0, timestamp: performance.now() },
  });
  await advanceClock();
}

const KEY_TRANSITIONS = {
  down: { oldState: State.UNDETERMINED, state: State.ACTIVE },
  begin: { oldState: State.UNDETERMINED, state: State.BEGAN },
  activate: { oldState: State.BEGAN, state: State.ACTIVE },
  up: { oldState: State.ACTIVE, state: State.END },
  cancel: { oldState: State.ACTIVE, state: State.CANCELLED },
};

function fireKeyTransition(key, action) {
  fireEvent(key, 'handlerStateChange', {
    nativeEvent: { pointerInside: true, ...KEY_TRANSITIONS[action] },
  });
}

/** Sends a state change of a key's native gesture handler. `action` is in `KEY_TRANSITIONS`. */
export function fireKeyEvent(name, action) {
  fireKeyTransition(screen.getByRole('button', { name }), action);
}

/**
 * Touches a control with a finger, so the tap guard applies. `pressControl` activates it without a
 * touch, which the guard never ignores.
 */
export async function touchControl(role, name, { holdMs = 0 } = {}) {
  const control = screen.getByRole(role, { name });
  const isKey = control.props.onResponderGrant === undefined;
  await (isKey ? fireKeyTransition(control, 'down') : fireTouchEvent(control, 'responderGrant'));
  await advanceClock(holdMs);
  await (isKey ? fireKeyTransition(control, 'up') : fireTouchEvent(control, 'responderRelease'));
  await advanceClock();
}

export async function waitForTapGuard() {
  await advanceClock(TAP_GUARD_MS);
}

export function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
}

/** The name of each element that was given the focus, in order. Android ignores an inaccessible one. */
export function listFocusedNames() {
  return AccessibilityInfo.sendAccessibilityEvent.mock.calls
    .filter(([{ props }]) => props.accessible)
    .map(([{ props }]) => props.accessibilityLabel ?? props['aria-label'] ?? props.children);
}

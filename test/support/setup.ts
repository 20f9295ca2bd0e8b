import 'react-native-gesture-handler/jestSetup';

// jestSetup replaces BaseButton with a responder-based touchable; the keypad needs the real one.
jest.dontMock('react-native-gesture-handler/src/components/GestureButtons');

// expo-router's testing library replaces Reanimated with this module; the sheet needs the real one.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

// The test renderer has no native views, and the sheet warns if its scroll view has no handle.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

// React's development build captures a stack for every element, and Jest raises its depth to 100.
Error.stackTraceLimit = 10;

// The preset wraps this in a mock, which would record each of the React scheduler's calls.
performance.now = Date.now;

// Any console error or warning fails its test. A test that expects one clears the spy.
const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

beforeEach(() => {
  jest.clearAllMocks();
});

afterEach(() => {
  expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

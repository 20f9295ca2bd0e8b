import 'react-native-gesture-handler/jestSetup';

// expo-router's testing library replaces Reanimated with this module; the sheet needs the real one.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

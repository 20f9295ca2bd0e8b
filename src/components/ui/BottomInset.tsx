import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps the end of the content clear of the home indicator or navigation bar. */
export function BottomInset() {
  return <View style={{ height: useSafeAreaInsets().bottom }} />;
}

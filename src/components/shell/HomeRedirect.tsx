import { useFocusEffect } from 'expo-router';

import { navigateHome } from './navigation';

export function HomeRedirect() {
  useFocusEffect(navigateHome);
  return null;
}

import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { LaunchResultRedirect } from '../src/components/shell/LaunchResultRedirect';
import { NewerFormatScreen } from '../src/components/shell/NewerFormatScreen';
import { ResumePrompt } from '../src/components/shell/ResumePrompt';
import { useAppReady } from '../src/hooks/useAppReady';
import { useAppStateChange } from '../src/hooks/useAppStateChange';
import { useAnnouncement } from '../src/hooks/useScreenReader';
import { useHasNewerFormat, useHasSaveFailed, useStores } from '../src/hooks/useStores';
import { useTheme } from '../src/hooks/useTheme';

export { ErrorScreen as ErrorBoundary } from '../src/components/shell/ErrorScreen';

// Puts Home under any screen that a link opens.
export const unstable_settings = { anchor: 'index' };

function RouteStack() {
  const { colors, isReducedMotion } = useTheme();
  return (
    <>
      <Stack
        screenOptions={{
          headerShown: false,
          animation: isReducedMotion ? 'none' : 'default',
          contentStyle: { backgroundColor: colors.background },
        }}
      >
        <Stack.Screen
          name="index"
          listeners={({ navigation }) => ({
            // A link to `/` pushes a second Home.
            focus() {
              if (navigation.getState().index > 0) navigation.popToTop();
            },
          })}
        />
        <Stack.Screen
          name="play"
          dangerouslySingular
          // The iOS back swipe removes the screen before `usePreventRemove` can pause the session.
          options={{ gestureEnabled: false }}
        />
      </Stack>
      <ResumePrompt />
      <LaunchResultRedirect />
    </>
  );
}

export default function LayoutRoute() {
  const { colors, colorScheme } = useTheme();
  const isReady = useAppReady();
  const hasNewerFormat = useHasNewerFormat();

  useAppStateChange(useStores().flushWrites);
  useAnnouncement(useHasSaveFailed() ? 'Could not save' : undefined);
  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {hasNewerFormat ? <NewerFormatScreen /> : <RouteStack />}
    </GestureHandlerRootView>
  );
}

import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { ServicesProvider } from '../../src/components/shell/ServicesProvider';
import { AppContext } from '../../src/hooks/useStores';
import { deviceAccessibilityService } from '../../src/services/accessibility';
import { noopAdService } from '../../src/services/ads';
import { deviceHapticsService } from '../../src/services/haptics';
import { deviceShareService } from '../../src/services/share';
import { createIdService } from './idService';
import { createMemoryStorage } from './memoryStorage';
import { createRegionService } from './regions';
import { connectStorage } from './storageConnection';

let appContext;

/** The running app's `services` and `stores`. */
export function getAppContext() {
  return appContext;
}

function captureContext(context) {
  appContext = context;
  return null;
}

/** Runs fake timers, and the promises and renders that they cause. */
export async function advanceClock(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes on in-memory storage. `seed` is the first session's seed. */
export async function launchApp({ initialUrl = '/', seed = 1, ...serviceOverrides } = {}) {
  const services = {
    storage: createMemoryStorage(),
    accessibilityService: deviceAccessibilityService,
    adService: noopAdService,
    hapticsService: deviceHapticsService,
    idService: createIdService(seed),
    logService: { logError: jest.fn() },
    regionService: createRegionService(),
    shareService: deviceShareService,
    ...serviceOverrides,
  };
  const connectedServices = { ...services, storage: connectStorage(services.storage) };
  const wrapper = ({ children }) => (
    <ServicesProvider services={connectedServices}>
      <AppContext.Consumer>{captureContext}</AppContext.Consumer>
      {children}
    </ServicesProvider>
  );
  renderRouter('./app', { initialUrl, wrapper });
  await advanceClock();
  return services;
}

/** Simulates a force-quit: only storage survives, and nothing that unmounting writes reaches it. */
export async function relaunchApp(options = {}) {
  const storage = appContext.services.storage.disconnect();
  screen.unmount();
  return launchApp({ ...appContext.services, storage, ...options });
}

/** Takes no time, and the tap guard never ignores it. `touchControl` is a timed touch. */
export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceClock();
}

export async function pressButton(name) {
  await pressControl('button', name);
}

import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import {
  listHostElements,
  setSystemPreferences,
  SMALL_WINDOW_WITH_LARGE_TEXT,
} from '../support/device';
import { isInsideScrollView } from '../support/elements';
import { launchGame, launchWithHistory } from '../support/scenarios';

test('End and Pause keep their labels at 200% text', async () => {
  setSystemPreferences({ window: SMALL_WINDOW_WITH_LARGE_TEXT });
  await launchGame('percentage');

  expect(screen.getByText('End')).toBeOnTheScreen();
  expect(screen.getByText('Pause')).toBeOnTheScreen();
});

test('at 320×568 with 200% text, every key and Submit can be scrolled to', async () => {
  setSystemPreferences({ window: SMALL_WINDOW_WITH_LARGE_TEXT });
  await launchGame('percentage');
  const keys = screen.getAllByRole('button', { name: /^(\d|Backspace|Submit)$/ });

  expect(keys.filter(isInsideScrollView)).toHaveLength(12);
});

async function listIconWidths(initialUrl, fontScale) {
  setSystemPreferences({ window: { width: 820, height: 1180, fontScale } });
  await launchWithHistory([{ gameId: 'percentage', score: 9 }], { initialUrl });
  const iconWidths = listHostElements(
    Platform.select({ ios: 'RNSVGSvgView', android: 'RNSVGSvgViewAndroid' }),
  )
    .filter(({ props }) => props.testID?.startsWith('phosphor'))
    .map(({ props }) => props.width);
  screen.unmount();
  return iconWidths;
}

test.each(['/', '/history', '/settings', '/setup/percentage'])(
  'every icon of %s grows with the text',
  async (url) => {
    const regularWidths = await listIconWidths(url, 1);
    const largeWidths = await listIconWidths(url, 1.5);

    expect(regularWidths).not.toHaveLength(0);
    expect(largeWidths).toEqual(regularWidths.map((width) => width * 1.5));
  },
);

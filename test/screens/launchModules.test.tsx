// Like the release bundle, Jest evaluates a route when it is first shown, with all of its imports.
import { screen } from 'expo-router/testing-library';

import { launchApp } from '../support/app';
import { DEFERRED_MODULE_PATTERNS } from '../support/deferredModules';
import { openLink } from '../support/device';

function listEvaluatedKinds() {
  const modulePaths = Object.keys(require.cache);
  return Object.entries(DEFERRED_MODULE_PATTERNS)
    .filter(([, pattern]) => modulePaths.some((modulePath) => pattern.test(modulePath)))
    .map(([kind]) => kind);
}

test('Markdown, sheet, figure and chart code is evaluated only by the screens after Home', async () => {
  await launchApp();
  expect(screen.getByRole('button', { name: 'History' })).toBeOnTheScreen();
  expect(listEvaluatedKinds()).toEqual([]);

  await openLink('history');
  await openLink('play');
  expect(listEvaluatedKinds()).toEqual(Object.keys(DEFERRED_MODULE_PATTERNS));
});

import { ALL_SIZES, test } from '../fixtures';

test('Try N-back', ALL_SIZES, async ({ player }) => {
  await player.launchApp({}, '/setup/nback');
  await player.pressControl('radio', 'Steps back (N): 3');
  await player.captureScreen('setup-nback-3', '3 steps');
  await player.pressButton('Try it');
  await player.captureScreen('tutorial-nback-first', 'Remember this digit.');
  for (const name of ['Next', 'Next', 'Next', 'No match']) await player.pressButton(name);
  await player.captureScreen('tutorial-nback-incorrect', 'Incorrect');
  for (const name of ['Match', 'Next', 'No match', 'Next']) await player.pressButton(name);
  await player.captureScreen('tutorial-nback-from-memory', 'Same as 3 steps earlier?');
  for (const name of ['Match', 'Next']) await player.pressButton(name);
  await player.captureScreen('tutorial-nback-ready', 'You are ready.');
});

test('Try Digit Span', ALL_SIZES, async ({ player }) => {
  await player.launchApp({}, '/setup/digitSpan');
  await player.pressButton('Try it');
  await player.captureScreen('tutorial-digitSpan-study', 'Memorise these 3 digits.');
  await player.pressButton('Ready');
  await player.pressLabels('427');
  await player.captureScreen('tutorial-digitSpan-recall', 'Now enter them.');
  await player.pressButton('Submit');
  await player.captureScreen('tutorial-digitSpan-incorrect', 'Incorrect');
});

test('Try Planning', ALL_SIZES, async ({ player }) => {
  await player.launchApp({}, '/setup/planning');
  await player.pressButton('Try it');
  await player.captureScreen('tutorial-planning-study', 'Memorise this plan.');
  for (const name of ['Ready', 'Gym']) await player.pressButton(name);
  await player.captureScreen('tutorial-planning-incorrect', 'Incorrect');
});

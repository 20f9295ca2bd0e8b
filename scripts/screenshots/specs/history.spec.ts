import { ALL_SIZES, test } from '../fixtures';
import { swipeLeft } from '../swipe';

test('History without sessions', async ({ player }) => {
  await player.launchApp();
  await player.pressButton('History');
  await player.captureScreen('history-empty', 'Play a session to see history');
});

test('History of all games and of one', ALL_SIZES, async ({ player }) => {
  await player.launchApp({ sampleSessionCount: 60 });
  await player.pressButton('History');
  await player.captureScreen('history-all', '60 sessions');
  await player.pressControl('radio', 'Game: Probability');
  await player.pressButton(/^Condition:/);
  await player.captureScreen('history-condition-picker', 'Choose a condition');
  await player.pressControl('radio', /^L2/);
  await player.captureScreen('history-game', 'Weakest type');
});

test('History deletion', async ({ page, player }) => {
  await player.launchApp({ sampleSessionCount: 3 });
  await player.pressButton('History');
  const row = page.getByRole('button', { name: /^Percentage,/ });
  await swipeLeft(row);
  await player.captureScreen('history-swiped-row', 'Delete', { displacedElement: row });
  await player.pressElement(page.getByLabel('Delete session').first());
  await player.captureScreen('history-delete-confirmation', 'Delete this session?');
  await player.pressButton('Delete');
  await player.pressControl('radio', 'Game: Percentage');
  await player.captureScreen('history-game-empty', 'No Percentage sessions yet');
  await player.pressButton('Clear all');
  await player.captureScreen('history-clear-confirmation', 'Clear all history?');
});

import { expect } from '@playwright/test';

import { ALL_SIZES, test } from '../fixtures';
import { locateText } from '../locators';
import { swipeLeft } from '../swipe';

test('History without sessions', async ({ player }) => {
  await player.launchApp();
  await player.pressButton('History');
  await player.captureScreen('history-empty', 'Play a session to see history');
});

test('History of all games and of one', ALL_SIZES, async ({ page, player }) => {
  await player.launchApp({ sampleSessionCount: 300 });
  await player.pressButton('History');
  await player.captureScreen('history-all', '300 sessions');
  await player.pressControl('radio', 'Game: Probability');
  await player.pressButton(/^Condition:/);
  await player.captureScreen('history-condition-picker', 'Choose a condition');
  await player.pressControl('radio', /^L2/);
  await player.captureScreen('history-game', 'Skills · Level 2');
  await player.pressButton('See sessions');
  await expect(locateText(page, 'Swipe left to delete')).toBeInViewport();
});

test('History trends', async ({ player }) => {
  await player.launchApp({ sampleSessionCount: 300 });
  await player.pressButton(/^High score: Magnitude/);
  await player.pressControl('radio', 'Trend: Time');
  await player.captureScreen('history-time-trend', /^Time per question went/);
  await player.pressControl('radio', 'Game: N-back');
  await player.pressControl('radio', 'Trend: Score');
  await player.captureScreen('history-score-trend', /^Your score/);
});

test('History after the first sessions', async ({ player }) => {
  await player.launchApp({ sampleSessionCount: 3 });
  await player.pressButton('History');
  await player.captureScreen('history-first-all', '3 sessions');
  await player.pressControl('radio', 'Game: Digit Span');
  await player.captureScreen('history-first-memory-game', 'Best by level');
  await player.pressControl('radio', 'Game: Percentage');
  await player.captureScreen('history-first-skills', 'Skills · Level 2');
  await player.pressControl('radio', 'Game: Planning');
  await player.captureScreen('history-unplayed-level', 'Play Level 1');
});

test('History deletion', async ({ page, player }) => {
  await player.launchApp({ sampleSessionCount: 3 });
  await player.pressButton('History');
  const row = page.getByRole('button', { name: /^N-back,/ });
  await swipeLeft(row);
  await player.captureScreen('history-swiped-row', 'Delete', { displacedElement: row });
  await player.pressElement(page.getByLabel('Delete session').nth(1));
  await player.captureScreen('history-delete-confirmation', 'Delete this session?');
  await player.pressButton('Delete');
  await player.pressControl('radio', 'Game: N-back');
  await player.captureScreen('history-game-empty', 'No N-back sessions yet');
  await player.pressButton('Clear all');
  await player.captureScreen('history-clear-confirmation', 'Clear all history?');
});

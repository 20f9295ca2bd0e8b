import { FORMAT_VERSION_KEY } from '../../../src/services/storage/keys';
import { ALL_SIZES, test } from '../fixtures';
import { answerQuestions, createCondition, createSession } from '../sessions';

test('launch with data of a newer format', ALL_SIZES, async ({ page, player }) => {
  await page.addInitScript((key) => localStorage.setItem(key, '99'), FORMAT_VERSION_KEY);
  await player.launchApp();
  await player.captureScreen('newer-format', 'Update Sixwit');
});

test('launch after a force-quit on the last feedback', async ({ player }) => {
  const session = createSession(createCondition('magnitude', 2));
  await player.launchApp({ unfinishedSession: answerQuestions(session, 10, [2]) });
  await player.captureScreen('results-after-launch', 'New best');
});

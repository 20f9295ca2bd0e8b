import { test } from '../fixtures';
import { answerQuestions, createCondition, createSession } from '../sessions';
import { rejectStorageWrites } from '../storage';

const unfinishedSession = answerQuestions(
  createSession(createCondition('percentage', 2, { questionCount: 20, calculator: true })),
  6,
  [2],
);

test('resume, pause and end early', async ({ player }) => {
  await player.launchApp({ unfinishedSession });
  await player.captureScreen('resume-prompt', 'Resume your session?');
  await player.pressButton('Resume');
  await player.pressButton('Pause');
  await player.captureScreen('paused', 'Paused');
  await player.pressButton('End session');
  await player.captureScreen('end-confirmation', 'End this session?');
  await player.pressButton('End now');
  await player.captureScreen('results-ended-early', 'Ended early');
});

test.describe('with a full disk', () => {
  test.use({ expectedError: /\[Sixwit\].*QuotaExceededError/ });

  test('save failure', async ({ page, player }) => {
    await player.resumeSession(unfinishedSession);
    await rejectStorageWrites(page);
    await player.answerCorrectly(unfinishedSession.question);
    await player.pressButton('Next');
    await player.captureScreen('could-not-save', 'Could not save');
  });
});

import { ALL_TEXT_SIZES, test } from '../fixtures';
import { answerQuestions, createCondition, createSession } from '../sessions';

test('Home without scores', async ({ player }) => {
  await player.launchApp();
  await player.captureScreen('home-empty', 'No scores yet');
});

test('Home that offers the next level', async ({ player }) => {
  const condition = createCondition('percentage', 1);
  const finishedSessions = [1, 2, 3].map((seed) =>
    answerQuestions(createSession(condition, seed), 10),
  );
  await player.launchApp({ finishedSessions });
  await player.captureScreen('home-next-level', 'Try Level 2');
});

test('Home with a review, scores and the banner', ALL_TEXT_SIZES, async ({ player }) => {
  await player.launchApp({ sampleSessionCount: 300 });
  await player.captureScreen('home-full', 'Test banner');
});

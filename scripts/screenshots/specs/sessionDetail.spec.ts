import { ALL_SIZES, test } from '../fixtures';
import { answerQuestions, createCondition, createSession } from '../sessions';

const state = answerQuestions(
  createSession(createCondition('probability', 4, { questionCount: 10 })),
  10,
  [1, 6],
);
const route = `/session/${state.session.id}`;

test('Session detail', ALL_SIZES, async ({ player }) => {
  await player.launchApp({ finishedSessions: [state] });
  await player.pressButton('History');
  await player.pressButton(/^Probability,/);
  await player.captureScreen('session-detail', 'Replay');
  await player.pressControl('switch', 'Misses only');
  await player.captureScreen('session-detail-misses', 'Incorrect');
});

test('Session detail from another generator version', async ({ player }) => {
  const outdatedState = structuredClone(state);
  outdatedState.session.options.generatorVersion += 1;
  await player.launchApp({ finishedSessions: [outdatedState] }, route);
  await player.captureScreen('session-detail-no-replay', /cannot be replayed/);
});

test('Session detail of a deleted session', async ({ player }) => {
  await player.launchApp({}, route);
  await player.captureScreen('session-detail-not-found', 'Session not found');
});

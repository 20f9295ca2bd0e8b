import { expect } from '@playwright/test';

import { generateTrialDigits, listLureDistances } from '../../../src/games/nback/sequence';
import { createRange } from '../../../src/utils/arrays';
import { ALL_SIZES, test } from '../fixtures';
import { answerQuestions, createCondition, createSession } from '../sessions';

const LEVEL = 3;
const TRIAL_MS = 2500;
const RESPONSE_MS = 700;

/** A session before its last trial, with one missed match and one false alarm on a lure. */
function createPlayedSession(stepsBack: number, trialCount: number) {
  const digits = generateTrialDigits({ seed: 1, level: LEVEL, stepsBack, trialCount });
  const isRepeat = (itemIndex: number, distance: number) =>
    digits[itemIndex + stepsBack] === digits[itemIndex + stepsBack - distance];
  const itemIndexes = createRange(0, trialCount - stepsBack - 2);
  const missIndexes = [[stepsBack], listLureDistances(stepsBack)].map((distances) =>
    itemIndexes.findIndex((index) => distances.some((distance) => isRepeat(index, distance))),
  );
  const condition = createCondition('nback', LEVEL, { stepsBack, questionCount: trialCount });
  const state = answerQuestions(createSession(condition), itemIndexes.length, missIndexes);
  return {
    ...state,
    session: { ...state.session, durationMs: itemIndexes.length * TRIAL_MS },
    items: state.items.map((item) => ({ ...item, responseMs: RESPONSE_MS })),
  };
}

test('N-back trials', ALL_SIZES, async ({ page, player }) => {
  const measureDigitTop = async () =>
    (await page.getByTestId('stimulus-character').boundingBox())?.y;
  await player.startGame('nback', 2);
  await player.captureScreen('nback-lead-in', 'Get ready.');
  await player.waitForText('Remember this digit.');
  await player.captureScreen('nback-unscored-trial', 'Remember this digit.');
  await player.waitUntilEnabled('Match');
  await player.captureScreen('nback-trial', /^Same as/);
  const digitTop = await measureDigitTop();

  await player.pressButton('Match');
  await player.captureScreen('nback-response', /^(Hit|False alarm)$/);
  expect(await measureDigitTop()).toBe(digitTop);
  await player.waitForText('Missed the last one');
  await player.captureScreen('nback-missed-match', 'Missed the last one');
  expect(await measureDigitTop()).toBe(digitTop);

  await player.pressButton('Pause');
  await player.pressButton('Resume');
  await player.captureScreen('nback-get-ready', 'Get ready');
});

for (const gameId of ['digitSpan', 'planning'] as const) {
  test(`Get ready in ${gameId}`, async ({ player }) => {
    await player.resumeSession(createSession(createCondition(gameId, 1)));
    await player.captureScreen(`get-ready-${gameId}`, 'Get ready');
  });
}

for (const trialCount of [20, 30]) {
  test(`Results and detail of N-back with ${trialCount} trials`, ALL_SIZES, async ({ player }) => {
    await player.resumeSession(createPlayedSession(2, trialCount));
    await player.waitForText('N-back results');
    await player.captureScreen(`nback-results-${trialCount}`, /^You caught/);
    await player.pressButton(/answers$/i);
    await player.captureScreen(`nback-detail-${trialCount}`, 'Session');
  });
}

test('Results of N-back without a response', async ({ player }) => {
  await player.startGame('nback', 1);
  await player.waitForText('N-back results');
  await player.captureScreen('nback-results-idle', /^You caught no matches/);
});

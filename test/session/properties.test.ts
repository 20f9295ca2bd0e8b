import * as fc from 'fast-check';

import { GAME_IDS } from '../../src/constants/games';
import { isUnfinished } from '../../src/session/state';
import { computeSum } from '../../src/utils/arrays';
import { listConditions } from '../support/conditions';
import {
  dispatchAnswer,
  dispatchEvent,
  getRemainingMs,
  getSessionState,
  getStores,
  launchStores,
  loadSavedHistory,
  relaunchStores,
  startSession,
} from './harness';
import { ReferenceModel } from './referenceModel';

/** Each command sends the same input to the real stores and to the model. */
const COMMANDS = {
  advanceClock(model, { delayMs }) {
    jest.advanceTimersByTime(delayMs);
    model.advanceClock(delayMs);
  },
  submitAnswer(model, { isCorrect }) {
    dispatchAnswer(isCorrect);
    model.handleAnswer(isCorrect);
  },
  pressReady(model) {
    dispatchEvent('ready');
    model.handleReady();
  },
  pressNext(model) {
    dispatchEvent('next');
    model.handleNext();
  },
  pressPause(model) {
    dispatchEvent('pause');
    model.handlePause();
  },
  pressResume(model) {
    dispatchEvent('resume');
    model.handleResume();
  },
  pressEnd(model) {
    dispatchEvent('end');
    model.handleEnd();
  },
  fireTimers(model, { delayMs, timerCount }) {
    for (let index = 0; index < timerCount && !model.isFinished; index++) {
      const remainingMs = Math.max(0, model.getRemainingMs() ?? 0);
      COMMANDS.advanceClock(model, { delayMs: remainingMs + delayMs });
      dispatchEvent('timeout');
      model.handleTimeout();
    }
  },
  async enterBackground(model) {
    COMMANDS.pressPause(model);
    await getStores().flushWrites();
    COMMANDS.advanceClock(model, { delayMs: 600_000 });
  },
  async relaunchApp(model) {
    await relaunchStores({ closedMs: 3_600_000 });
    model.handleRelaunch();
  },
  changeWallClock(_model, { offsetMs }) {
    jest.setSystemTime(Date.now() + offsetMs);
  },
};

// Weighted toward progress, so that sessions also reach their stop rule.
const COMMAND_WEIGHTS = {
  submitAnswer: 80,
  pressNext: 80,
  fireTimers: 70,
  pressReady: 50,
  pressResume: 30,
  pressPause: 5,
  enterBackground: 3,
  relaunchApp: 4,
  changeWallClock: 5,
  pressEnd: 1,
};

const commandArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(COMMAND_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  delayMs: fc.constantFrom(0, 100, 101, 299, 300, 450, 700, 1500, 4000),
  isCorrect: fc.boolean(),
  timerCount: fc.integer({ min: 1, max: 10 }),
  offsetMs: fc.integer({ min: -1e9, max: 1e9 }),
});

function sumItemsByType(items) {
  const totalsByType = {};
  for (const { type, isCorrect, responseMs } of items) {
    totalsByType[type] ??= { answered: 0, correct: 0, totalResponseMs: 0 };
    totalsByType[type].answered += 1;
    totalsByType[type].correct += Number(isCorrect);
    totalsByType[type].totalResponseMs += responseMs;
  }
  return totalsByType;
}

function expectRecordToMatchModel({ session, items }, model) {
  const totalResponseMs = computeSum(items.map((item) => item.responseMs));
  expect({ session, items }).toMatchObject(model.buildExpectedRecord());
  expect(session.totalsByType).toEqual(sumItemsByType(items));
  expect(session.durationMs).toBeGreaterThanOrEqual(totalResponseMs);
}

/** Starts another session whenever one ends. Returns each session's model by its id. */
async function runCommands(condition, seed, commands) {
  const modelsById = new Map();
  let model;
  for (const command of [...commands, { name: 'pressEnd', delayMs: 0 }]) {
    if (!model || model.isFinished) {
      startSession(condition.gameId, { condition, seed: seed + modelsById.size });
      model = new ReferenceModel(condition, () => getSessionState().question);
      modelsById.set(getSessionState().session.id, model);
    }
    COMMANDS.advanceClock(model, command);
    await COMMANDS[command.name](model, command);

    expect(isUnfinished(getSessionState())).toBe(!model.isFinished);
    if (model.isFinished) continue;
    // The input is empty between commands, so this event only brings the durations up to date.
    dispatchEvent('submit');
    expectRecordToMatchModel(getSessionState(), model);
    expect(getRemainingMs()).toBe(model.getRemainingMs());
  }
  return modelsById;
}

test.each(GAME_IDS)(
  '%s agrees with its items and the model after random events',
  async (gameId) => {
    let fullSetCount = 0;
    const property = fc.asyncProperty(
      fc.constantFrom(...listConditions(gameId)),
      fc.nat(),
      fc.array(commandArbitrary, { maxLength: 400, size: 'max' }),
      async (condition, seed, commands) => {
        await launchStores();
        const modelsById = await runCommands(condition, seed, commands);
        const answeredModels = [...modelsById.values()].filter(({ answers }) => answers.length > 0);
        fullSetCount += answeredModels.filter((model) => model.isFullSet()).length;

        const { records } = await loadSavedHistory();
        expect(records).toHaveLength(answeredModels.length);
        for (const record of records) {
          expectRecordToMatchModel(record, modelsById.get(record.session.id));
        }
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 12 });
    expect(fullSetCount).toBeGreaterThan(0);
  },
);

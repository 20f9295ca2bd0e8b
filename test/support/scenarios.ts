import { screen } from 'expo-router/testing-library';

import { generateQuestionSeries } from '../../scripts/questionSeries';
import { GAME_DEFINITIONS } from '../../src/games/definitions';
import { advanceClock, getAppContext, launchApp, pressButton } from './app';
import { selectOptions } from './player';
import {
  createItemFixtures,
  createSessionFixture,
  createStorageWithHistory,
} from './recordFixtures';

const BATCH_TIMERS_MS = 50;

const MAX_SEED = 10_000;

/** One session per entry of `overridesList`, oldest first. */
export function createHistoryStorage(overridesList) {
  const sessions = overridesList.map((overrides, index) =>
    createSessionFixture({
      endedAt: new Date(Date.UTC(2020, 0, 1, 12, index)).toISOString(),
      ...overrides,
    }),
  );
  return createStorageWithHistory(
    sessions.map((session) => ({ session, items: createItemFixtures(session) })),
  );
}

export async function launchWithHistory(overridesList, launchOptions = {}) {
  const storage = await createHistoryStorage(overridesList);
  const services = await launchApp({ storage, ...launchOptions });
  // A large history waits for one timer per batch.
  await advanceClock(BATCH_TIMERS_MS);
  return services;
}

/** Launches a fresh install on the game's Setup, with Home below it, and starts the game. */
export async function launchGame(gameId, { choices, switches, ...launchOptions } = {}) {
  const services = await launchApp({ initialUrl: `/setup/${gameId}`, ...launchOptions });
  await selectOptions({ choices, switches });
  await pressButton('Start');
  return services;
}

/** The lowest seed whose first question satisfies `isMatch`, with the default options. */
export function findSeed(gameId, level, isMatch) {
  for (let seed = 1; seed <= MAX_SEED; seed++) {
    const [question] = generateQuestionSeries(GAME_DEFINITIONS[gameId], { level, seed, count: 1 });
    if (isMatch(question)) return seed;
  }
  throw new Error(`isMatch rejected every seed up to ${MAX_SEED} for ${gameId} level ${level}`);
}

/** Starts Probability in the `either` format, on a question whose answer is `fraction`. */
export async function launchChanceQuestion(fraction, level = 1) {
  const isMatch = ({ answer }) => answer.kind === 'probability' && answer.value === fraction;
  await launchGame('probability', {
    seed: findSeed('probability', level, isMatch),
    choices: [`Level: ${level}`, 'Questions: 10', 'Answer format: Either'],
  });
}

/** From Home, and back to it. `rowName` matches the session's History row. */
export async function deleteFromHistory(rowName) {
  for (const name of ['History', rowName, 'Delete session', 'Delete', 'Back']) {
    await pressButton(name);
  }
}

/** The route names of the app's stack, bottom first. */
export function listStackRoutes() {
  const rootRoutes = screen.getRouterState().routes;
  return rootRoutes.flatMap((route) => route.state?.routes ?? route).map(({ name }) => name);
}

export function listStoredKeys() {
  return [...getAppContext().services.storage.entries.keys()].sort();
}

export function readStoredValue(key) {
  return JSON.parse(getAppContext().services.storage.entries.get(key) ?? 'null');
}

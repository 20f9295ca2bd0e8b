import { GAME_METADATA } from '../../src/constants/games';
import { advanceClock, pressControl } from './app';
import { launchWithHistory } from './scenarios';

const SKILL_REBUILD_MS = 50;

/** Opens History on the game, with one of its sessions per entry of `overridesList`, oldest first. */
export async function openGameHistory(gameId, overridesList) {
  await launchWithHistory(
    overridesList.map((overrides) => ({ gameId, ...overrides })),
    { initialUrl: '/history' },
  );
  await pressControl('radio', `Game: ${GAME_METADATA[gameId].name}`);
  await advanceClock(SKILL_REBUILD_MS);
}

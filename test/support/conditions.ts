import { LEVELS } from '../../src/constants/games';
import { GAME_DEFINITIONS } from '../../src/games/definitions';

/** Every condition that Setup offers for the game. */
export function listConditions(gameId) {
  const optionSets = GAME_DEFINITIONS[gameId].optionFields.reduce(
    (partialSets, { key, choices }) => {
      const values = choices?.map((choice) => choice.value) ?? [false, true];
      return partialSets.flatMap((options) =>
        values.map((value) => ({ ...options, [key]: value })),
      );
    },
    [{}],
  );
  return LEVELS.flatMap((level) => optionSets.map((options) => ({ gameId, level, options })));
}

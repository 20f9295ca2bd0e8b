import type { GameId } from '../constants/games';
import { digitSpanGame } from './digitSpan';
import { magnitudeGame } from './magnitude';
import { nbackGame } from './nback';
import { percentageGame } from './percentage';
import { planningGame } from './planning';
import { probabilityGame } from './probability';
import type { GameDefinition } from './types';

export const GAME_DEFINITIONS: Record<GameId, GameDefinition> = {
  digitSpan: digitSpanGame,
  nback: nbackGame,
  percentage: percentageGame,
  planning: planningGame,
  probability: probabilityGame,
  magnitude: magnitudeGame,
};

/** Undefined for a game with one kind of question. */
export function findTypeLabel(gameId: GameId, type: string): string | undefined {
  return GAME_DEFINITIONS[gameId].questionTypes.find(({ id }) => id === type)?.label;
}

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

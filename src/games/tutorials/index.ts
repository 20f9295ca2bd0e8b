import type { GameId } from '../../constants/games';
import type { GameOptions } from '../types';
import { buildSpanTutorial } from './digitSpan';
import { buildNbackTutorial } from './nback';
import { buildPlanningTutorial } from './planning';
import type { Tutorial } from './types';

/** The other games have a guide instead. */
export const TUTORIAL_BUILDERS: Partial<Record<GameId, (options: GameOptions) => Tutorial>> = {
  digitSpan: buildSpanTutorial,
  nback: buildNbackTutorial,
  planning: buildPlanningTutorial,
};

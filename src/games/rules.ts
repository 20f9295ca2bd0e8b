import type { GameId } from '../constants/games';
import { formatStepsEarlier, getStepsBack } from './nback/stepsBack';
import type { Condition, GameOptions } from './types';

function describeNbackRule(options: GameOptions): string {
  const stepsBack = getStepsBack(options);
  const position = stepsBack === 1 ? 'just before it' : formatStepsEarlier(stepsBack);
  return `Tap Match when a digit is the same as the one ${position}.`;
}

const RULE_BUILDERS: Record<GameId, (options: GameOptions) => string> = {
  digitSpan: () => 'Watch the digits, then enter them in the same order.',
  nback: describeNbackRule,
  percentage: () => 'Work out each problem, then type the answer.',
  planning: () => 'Memorise a plan, then answer questions as it changes.',
  probability: () => 'Work out the chances, then type or choose the answer.',
  magnitude: () => 'Read, scale and check large numbers.',
};

/** The one sentence that a new player needs. */
export function describeRule({ gameId, options }: Condition): string {
  return RULE_BUILDERS[gameId](options);
}

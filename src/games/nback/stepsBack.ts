import { formatCount } from '../../utils/numberFormat';
import type { GameOptions } from '../types';
import { DEFAULT_STEPS_BACK } from './constants';

export function getStepsBack({ stepsBack = DEFAULT_STEPS_BACK }: GameOptions): number {
  return stepsBack;
}

/** Gives `2 steps earlier`. */
export function formatStepsEarlier(stepsBack: number): string {
  return `${formatCount(stepsBack, 'step')} earlier`;
}

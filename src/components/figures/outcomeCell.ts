import type { OutcomeState } from '../../games/figures/itemArray';
import type { CellVariant } from './cellStyle';

export const OUTCOME_VARIANTS: Record<OutcomeState, CellVariant> = {
  marked: 'solid',
  secondary: 'tinted',
  unmarked: 'outlined',
  excluded: 'dashed',
};

export interface OutcomeCell {
  x: number;
  y: number;
  width: number;
  height: number;
  variant: CellVariant;
  label?: string;
}

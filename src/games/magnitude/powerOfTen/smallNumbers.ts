import { formatPower } from '../../../utils/numberFormat';
import type { PlaceValueFigure } from '../../figures/placeValue';
import { sampleElement } from '../../random';
import type { TemplateContext } from '../../templates';
import { buildShiftChart } from '../charts';
import { shiftDigits } from '../decimals';
import { sampleSignificand } from '../parameters';

/** Every question offers all of these, so its choices do not reveal the correct one. */
export const SMALL_EXPONENTS = [-5, -4, -3, -2];

export interface SmallNumberParameters {
  /** From 1.1 to 9.9. */
  mantissa: number;
  /** One of `SMALL_EXPONENTS`. */
  exponent: number;
}

export function sampleSmallNumber({ randomSource }: TemplateContext): SmallNumberParameters {
  return {
    mantissa: shiftDigits(sampleSignificand(randomSource), -1),
    exponent: sampleElement(randomSource, SMALL_EXPONENTS),
  };
}

export function buildSmallNumberChart(mantissa: number, exponent: number): PlaceValueFigure {
  return buildShiftChart(mantissa, [{ exponent, label: `× ${formatPower(10, exponent)}` }]);
}

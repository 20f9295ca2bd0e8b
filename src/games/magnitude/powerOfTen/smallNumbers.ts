import { formatPower } from '../../../utils/numberFormat';
import type { PlaceValueFigure } from '../../figures/placeValue';
import { sampleInteger } from '../../random';
import type { TemplateContext } from '../../templates';
import { buildShiftChart } from '../charts';
import { shiftDigits } from '../decimals';
import { sampleCorrectIndex, type ExponentChoiceParameters } from '../exponentChoices';
import { sampleSignificand } from '../parameters';

export interface SmallNumberParameters extends ExponentChoiceParameters {
  /** From 1.1 to 9.9. */
  mantissa: number;
  /** Negative. */
  exponent: number;
}

export function sampleSmallNumber({ randomSource }: TemplateContext): SmallNumberParameters {
  return {
    mantissa: shiftDigits(sampleSignificand(randomSource), -1),
    exponent: sampleInteger(randomSource, -5, -3),
    presentation: sampleCorrectIndex(randomSource),
  };
}

export function buildSmallNumberChart(mantissa: number, exponent: number): PlaceValueFigure {
  return buildShiftChart(mantissa, [{ exponent, label: `× ${formatPower(10, exponent)}` }]);
}

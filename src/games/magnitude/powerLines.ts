import { createRange } from '../../utils/arrays';
import { formatCount, formatPower } from '../../utils/numberFormat';
import type { PowerLineFigure, PowerLinePoint } from '../figures/powerLine';
import { getLeadingExponent, shiftDigits } from './decimals';
import { formatProse, formatScientific } from './notation';

const MIN_INTERVAL_COUNT = 3;

/** `summary` completes the sentence "A line of powers of ten shows …". */
export function buildPowerLine(
  start: PowerLinePoint,
  end: PowerLinePoint,
  summary: string,
): PowerLineFigure {
  const exponents = [start.value, end.value].map(getLeadingExponent);
  const minExponent = Math.min(...exponents);
  const maxExponent = Math.max(...exponents) + 1;
  const padding = Math.max(0, MIN_INTERVAL_COUNT - (maxExponent - minExponent)) / 2;
  return {
    kind: 'powerLine',
    description: `A line of powers of ten shows ${summary}.`,
    ticks: createRange(minExponent - Math.floor(padding), maxExponent + Math.ceil(padding)).map(
      (exponent) => ({ exponent, label: formatProse(shiftDigits(1, exponent)) }),
    ),
    start,
    end,
    // Adding 0 turns −0, which JSON lacks, into 0.
    stepCount: Math.round(Math.log10(end.value / start.value)) + 0,
  };
}

/** Steps `mantissa` from one power of ten to another. `operation` is written as `× 10³`. */
export function buildExponentLine(
  mantissa: number,
  [startExponent, endExponent]: readonly [number, number],
  { startTitle, operation }: { startTitle: string; operation: string },
): PowerLineFigure {
  const createPoint = (title: string, exponent: number) => ({
    title,
    value: shiftDigits(mantissa, exponent),
    label: formatScientific(mantissa, exponent),
  });
  const start = createPoint(startTitle, startExponent);
  const end = createPoint(`Then ${operation}`, endExponent);
  const movement = `${formatCount(Math.abs(endExponent - startExponent), 'step')} ${endExponent > startExponent ? 'up' : 'down'}`;
  const line = buildPowerLine(start, end, `${movement} from ${start.label} to ${end.label}`);
  return {
    ...line,
    ticks: line.ticks.map(({ exponent }) => ({ exponent, label: formatPower(10, exponent) })),
    caption: `${operation} is ${movement}`,
  };
}

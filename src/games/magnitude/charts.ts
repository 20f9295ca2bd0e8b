import { createRange } from '../../utils/arrays';
import type { ColumnGroup, PlaceValueFigure, PlaceValueRow } from '../figures/placeValue';
import { getLeadingExponent, getTrailingExponent, shiftDigits, toPlainDecimal } from './decimals';
import { formatValue } from './notation';
import { getGroupScale, getScaleWord, SCALE_STEP } from './scales';
import { describeShift, formatShiftOperation } from './shifts';

const DECIMAL_COLUMN_NAMES = ['tenths', 'hundredths'];

/** A group is named after its last column. */
function getGroupLabel(minExponent: number): string {
  if (minExponent === 0) return 'ones';
  if (minExponent > 0) return `${getScaleWord(minExponent)}s`;
  return DECIMAL_COLUMN_NAMES[-minExponent - 1] ?? `${getScaleWord(-minExponent)}ths`;
}

/** The groups of three that hold the ones column and every digit of `values`. */
function listScaleGroups(values: readonly number[]): ColumnGroup[] {
  const maxScale = getGroupScale(Math.max(0, ...values.map(getLeadingExponent)));
  const lastExponent = Math.min(0, ...values.map(getTrailingExponent));
  return createRange(getGroupScale(lastExponent), maxScale, SCALE_STEP)
    .reverse()
    .map((scale) => {
      // Only tenths and hundredths have a short name of their own, so only they end a group early.
      const minExponent = lastExponent > -SCALE_STEP ? Math.max(scale, lastExponent) : scale;
      return {
        label: getGroupLabel(minExponent),
        maxExponent: scale + SCALE_STEP - 1,
        minExponent,
      };
    });
}

export function createRow(value: number, fields?: Omit<PlaceValueRow, 'value'>): PlaceValueRow {
  return { value: toPlainDecimal(value), ...fields };
}

/** The row that results from shifting `value`, which is the previous row. */
export function createShiftedRow(
  value: number,
  exponent: number,
  operationLabel = formatShiftOperation(exponent),
): PlaceValueRow {
  const shift = { operationLabel, distanceLabel: describeShift(exponent) };
  return createRow(shiftDigits(value, exponent), { shift, isEmphasized: true });
}

/** `summary` completes the sentence "A place-value chart shows …". */
export function buildChart(rows: readonly PlaceValueRow[], summary: string): PlaceValueFigure {
  return {
    kind: 'placeValue',
    description: `A place-value chart shows ${summary}.`,
    groups: listScaleGroups(rows.map(({ value }) => Number(value))),
    rows,
  };
}

/** Shows `value` before and after each of `shifts`. */
export function buildShiftChart(
  value: number,
  shifts: readonly { exponent: number; label?: string }[],
  caption?: string,
): PlaceValueFigure {
  const rows = [createRow(value, { isEmphasized: true })];
  let result = value;
  for (const { exponent, label } of shifts) {
    rows.push(createShiftedRow(result, exponent, label));
    result = shiftDigits(result, exponent);
  }
  const movement = shifts.map(({ exponent }) => describeShift(exponent)).join(', then ');
  const summary = `${formatValue(value)} moving ${movement}, to make ${formatValue(result)}`;
  return { ...buildChart(rows, summary), caption };
}

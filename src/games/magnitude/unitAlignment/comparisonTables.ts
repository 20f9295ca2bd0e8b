import { getElement } from '../../../utils/arrays';
import type { PromptTable } from '../../item';
import { sampleInteger, type RandomSource } from '../../random';
import { shiftDigits } from '../decimals';
import { formatValue } from '../notation';
import { getScaleWord } from '../scales';
import { sampleSetting } from '../settings';

/** A table that compares two subjects. The question asks about one. */
export interface ComparisonParameters {
  presentation: { settingIndex: number; columnIndex: number; otherValues: number[] };
}

export function sampleComparison(
  randomSource: RandomSource,
  otherValues: number[],
): ComparisonParameters['presentation'] {
  return {
    ...sampleSetting(randomSource),
    columnIndex: sampleInteger(randomSource, 0, 1),
    otherValues,
  };
}

interface Measure {
  name: string;
  value: number;
  scale: number;
}

/** Each row has its own scale, which its heading names. */
export function buildComparisonTable(
  subjects: readonly string[],
  measures: readonly Measure[],
  { columnIndex, otherValues }: ComparisonParameters['presentation'],
): PromptTable {
  const rows = measures.map(({ name, value, scale }, index) => {
    const otherValue = getElement(otherValues, index);
    const values = columnIndex === 0 ? [value, otherValue] : [otherValue, value];
    return [
      `${name}, ${getScaleWord(scale)}s`,
      ...values.map((cellValue) => formatValue(shiftDigits(cellValue, -scale))),
    ];
  });
  return { note: 'Money is in dollars', rows: [['', ...subjects], ...rows] };
}

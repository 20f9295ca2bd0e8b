import { getElement } from '../../../utils/arrays';
import { formatCount } from '../../../utils/numberFormat';
import { createItems, type ItemArrayFigure, type OutcomeState } from '../../figures/itemArray';
import type { PromptTable } from '../../item';
import { sampleElement, sampleInteger, type RandomSource } from '../../random';
import { samplePartition } from '../parameters';
import { capitalizeText } from '../wording';

export interface TableSetting {
  /** Follows `The table counts`. */
  subject: string;
  /** Each starts with a consonant. */
  rowAdjectives: readonly [string, string];
  /** Each starts with a consonant, and takes a regular plural. */
  columnNouns: readonly [string, string];
  /** Covers both columns. */
  noun: string;
}

export const TABLE_SETTINGS: readonly TableSetting[] = [
  {
    subject: 'the drinks that a café sold',
    rowAdjectives: ['small', 'large'],
    columnNouns: ['tea', 'coffee'],
    noun: 'drink',
  },
  {
    subject: 'the pets at a shelter',
    rowAdjectives: ['male', 'female'],
    columnNouns: ['cat', 'dog'],
    noun: 'pet',
  },
  {
    subject: 'the vehicles at a garage',
    rowAdjectives: ['new', 'used'],
    columnNouns: ['car', 'van'],
    noun: 'vehicle',
  },
  {
    subject: 'the flowers on a stall',
    rowAdjectives: ['red', 'white'],
    columnNouns: ['rose', 'tulip'],
    noun: 'flower',
  },
];

export interface TableNumbers {
  /** `counts[rowIndex][columnIndex]`. */
  counts: readonly (readonly number[])[];
  /** The cell that the question is about. */
  rowIndex: number;
  columnIndex: number;
}

export function sampleTableNumbers(
  randomSource: RandomSource,
  totalCounts: readonly number[],
): TableNumbers {
  const cellCounts = samplePartition(randomSource, sampleElement(randomSource, totalCounts), 4);
  return {
    counts: [cellCounts.slice(0, 2), cellCounts.slice(2)],
    rowIndex: sampleInteger(randomSource, 0, 1),
    columnIndex: sampleInteger(randomSource, 0, 1),
  };
}

/** The counts of the question's cell, of its row and of its column. */
export function selectCounts({ counts, rowIndex, columnIndex }: TableNumbers) {
  const rowCounts = getElement(counts, rowIndex);
  return {
    cellCount: getElement(rowCounts, columnIndex),
    rowCounts,
    columnCounts: counts.map((row) => getElement(row, columnIndex)),
  };
}

export function buildPromptTable(
  { rowAdjectives, columnNouns }: TableSetting,
  { counts }: TableNumbers,
): PromptTable {
  return {
    rows: [
      ['', ...columnNouns.map((noun) => `${capitalizeText(noun)}s`)],
      ...rowAdjectives.map((adjective, index) => [
        capitalizeText(adjective),
        ...getElement(counts, index).map(String),
      ]),
    ],
  };
}

/** One group of items per cell of the table. */
export function buildTableArray(
  { rowAdjectives, columnNouns }: TableSetting,
  { counts }: TableNumbers,
  getState: (rowIndex: number, columnIndex: number) => OutcomeState,
): Omit<ItemArrayFigure, 'description'> {
  const groups = counts.flatMap((row, rowIndex) =>
    row.map((count, columnIndex) => ({
      title: formatCount(
        count,
        `${getElement(rowAdjectives, rowIndex)} ${getElement(columnNouns, columnIndex)}`,
      ),
      items: createItems(count, getState(rowIndex, columnIndex)),
    })),
  );
  return { kind: 'itemArray', shape: 'circle', groups };
}

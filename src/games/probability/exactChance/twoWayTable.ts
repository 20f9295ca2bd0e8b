import { getElement } from '../../../utils/arrays';
import { formatCount } from '../../../utils/numberFormat';
import { createItems, type ItemArrayFigure, type OutcomeState } from '../../figures/itemArray';
import type { PromptTable } from '../../item';
import { sampleElement, sampleInteger, type RandomSource } from '../../random';
import { samplePartition } from '../parameters';
import { capitalizeText } from '../wording';

// Wide rows keep the figure short, because it shares the screen with the table.
const ITEMS_PER_ROW = 7;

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

/** One group of items per column of the table, or per row if `isGroupedByRow`. */
export function buildTableArray(
  { rowAdjectives, columnNouns, noun }: TableSetting,
  { counts }: TableNumbers,
  getState: (rowIndex: number, columnIndex: number) => OutcomeState,
  { isGroupedByRow = false } = {},
): Omit<ItemArrayFigure, 'description'> {
  const cells = rowAdjectives.flatMap((adjective, rowIndex) =>
    columnNouns.map((columnNoun, columnIndex) => {
      const count = getElement(getElement(counts, rowIndex), columnIndex);
      return {
        groupIndex: isGroupedByRow ? rowIndex : columnIndex,
        note: isGroupedByRow ? formatCount(count, columnNoun) : `${count} ${adjective}`,
        items: createItems(count, getState(rowIndex, columnIndex)),
      };
    }),
  );
  const groupNouns = isGroupedByRow
    ? rowAdjectives.map((adjective) => `${adjective} ${noun}`)
    : columnNouns;
  const groups = groupNouns.map((groupNoun, index) => {
    const groupCells = cells.filter(({ groupIndex }) => groupIndex === index);
    return {
      title: `${capitalizeText(groupNoun)}s`,
      items: groupCells.flatMap(({ items }) => items),
      note: groupCells.map(({ note }) => note).join(', '),
    };
  });
  return { kind: 'itemArray', shape: 'circle', groups, columnCount: ITEMS_PER_ROW };
}

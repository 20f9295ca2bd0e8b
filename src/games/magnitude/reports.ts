import { getElement } from '../../utils/arrays';
import type { PromptTable } from '../item';
import { formatValue } from './notation';
import { getScaleWord } from './scales';
import type { SettingVariants } from './settings';

export const REPORT_ROW_COUNT = 3;

interface Report {
  headings: readonly [string, string];
  rowNames: readonly string[];
  noun: string;
  /** Follows the subject in a question: "did farms use?". */
  verb: string;
  formatSubject(rowName: string): string;
}

/** Each suits entries from thousands to billions. */
export const REPORTS: SettingVariants<Report> = [
  {
    headings: ['Region', 'Income'],
    rowNames: ['North', 'South', 'West'],
    noun: 'dollars',
    verb: 'earn',
    formatSubject: (rowName) => `the ${rowName}`,
  },
  {
    headings: ['User', 'Water'],
    rowNames: ['Farms', 'Homes', 'Factories'],
    noun: 'litres',
    verb: 'use',
    formatSubject: (rowName) => rowName.toLowerCase(),
  },
  {
    headings: ['Channel', 'Views'],
    rowNames: ['News', 'Sport', 'Music'],
    noun: 'views',
    verb: 'get',
    formatSubject: (rowName) => rowName,
  },
];

export function buildReportTable(
  { headings, rowNames, noun }: Report,
  entries: readonly number[],
  scale: number,
): PromptTable {
  return {
    note: `In ${getScaleWord(scale)}s of ${noun}`,
    rows: [
      [...headings],
      ...entries.map((entry, index) => [getElement(rowNames, index), formatValue(entry)]),
    ],
  };
}

export function describeIgnoredScale(scale: number): string {
  return `That ignores the note “in ${getScaleWord(scale)}s”.`;
}

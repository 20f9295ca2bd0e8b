import { createRange, getElement } from '../../../utils/arrays';
import { formatList } from '../../../utils/listFormat';
import { sampleUntil, shuffleElements, type RandomSource } from '../../random';
import type { QuestionContent } from '../../types';
import { formatFactor } from '../notation';
import { buildReportTable, REPORT_ROW_COUNT, REPORTS } from '../reports';
import { getScaleWord, SCALE_STEP } from '../scales';
import { sampleSetting } from '../settings';

export interface ReportParameters {
  /** The entries that the question asks about. */
  entries: number[];
  /** The scale in the table's note. */
  scale: number;
  presentation: {
    settingIndex: number;
    otherEntries: number[];
    /** For each row, an index into `entries` followed by `otherEntries`. */
    rowOrder: number[];
  };
}

export function sampleReport(
  randomSource: RandomSource,
  { scale, askedCount, sampleEntry }: { scale: number; askedCount: number; sampleEntry(): number },
): ReportParameters {
  const rowIndexes = createRange(0, REPORT_ROW_COUNT - 1);
  const entries = sampleUntil(
    () => rowIndexes.map(sampleEntry),
    (candidates) => new Set(candidates).size === REPORT_ROW_COUNT,
  );
  return {
    entries: entries.slice(0, askedCount),
    scale,
    presentation: {
      ...sampleSetting(randomSource),
      otherEntries: entries.slice(askedCount),
      rowOrder: shuffleElements(randomSource, rowIndexes),
    },
  };
}

/** Asks for the total of `entries` in `targetScale`, or in full if that is undefined. */
export function buildReportQuestion(
  { entries, scale, presentation: { settingIndex, otherEntries, rowOrder } }: ReportParameters,
  targetScale?: number,
): Pick<QuestionContent, 'prompt' | 'table' | 'unit'> {
  const report = getElement(REPORTS, settingIndex);
  const subjects = report.rowNames
    .filter((_rowName, index) => getElement(rowOrder, index) < entries.length)
    .map(report.formatSubject);
  const question = `${report.noun} did ${formatList(subjects, 'and')} ${report.verb}${subjects.length > 1 ? ' together' : ''}?`;
  const rowEntries = rowOrder.map((index) => getElement([...entries, ...otherEntries], index));
  const table = buildReportTable(report, rowEntries, scale);
  if (targetScale === undefined)
    return { prompt: `How many ${question} Give the full number.`, table };
  const unit = getScaleWord(targetScale);
  return { prompt: `Exactly how many ${unit}s of ${question}`, table, unit };
}

/** Gives `A million is 1,000 thousands, so divide`, for adjacent scales. */
export function describeScaleChange(scale: number, targetScale: number): string {
  const higherWord = getScaleWord(Math.max(scale, targetScale));
  const lowerWord = getScaleWord(Math.min(scale, targetScale));
  return `A ${higherWord} is ${formatFactor(SCALE_STEP)} ${lowerWord}s, so ${targetScale > scale ? 'divide' : 'multiply'}`;
}

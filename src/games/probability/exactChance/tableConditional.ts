import { computeSum, createRange, getElement } from '../../../utils/arrays';
import { formatCount } from '../../../utils/numberFormat';
import type { OutcomeState } from '../../figures/itemArray';
import { sampleElement } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { formatReducedProportion, formatSum } from '../notation';
import {
  buildChanceContent,
  sampleChanceParameters,
  type ChanceParameters,
  type Chances,
} from './chanceContent';
import {
  buildPromptTable,
  buildTableArray,
  sampleTableNumbers,
  selectCounts,
  TABLE_SETTINGS,
  type TableNumbers,
} from './twoWayTable';

interface Numbers extends TableNumbers {
  /** True gives the cell's row and asks about its column. False is the reverse. */
  isRowGiven: boolean;
}

function computeChances(numbers: Numbers): Chances {
  const { cellCount, rowCounts, columnCounts } = selectCounts(numbers);
  const rowProportion = { count: cellCount, totalCount: computeSum(rowCounts) };
  const columnProportion = { count: cellCount, totalCount: computeSum(columnCounts) };
  return numbers.isRowGiven
    ? { correct: rowProportion, mistaken: columnProportion }
    : { correct: columnProportion, mistaken: rowProportion };
}

export const tableConditionalTemplate: QuestionTemplate<ChanceParameters<Numbers>> = {
  id: 'tableConditional',
  levels: [3],
  lessonId: 'givenFact',
  sampleParameters: (context) =>
    sampleChanceParameters(context, TABLE_SETTINGS, computeChances, () => ({
      ...sampleTableNumbers(context.randomSource, createRange(20, 40)),
      isRowGiven: sampleElement(context.randomSource, [true, false]),
    })),
  buildContent({ presentation, ...numbers }) {
    const { rowIndex, columnIndex, isRowGiven } = numbers;
    const setting = getElement(TABLE_SETTINGS, presentation.settingIndex);
    const adjective = getElement(setting.rowAdjectives, rowIndex);
    const columnNoun = getElement(setting.columnNouns, columnIndex);
    const { cellCount, rowCounts, columnCounts } = selectCounts(numbers);
    const row = { noun: `${adjective} ${setting.noun}`, predicate: adjective, counts: rowCounts };
    const column = { noun: columnNoun, predicate: `a ${columnNoun}`, counts: columnCounts };
    const [given, asked] = isRowGiven ? [row, column] : [column, row];
    const chances = computeChances(numbers);
    const givenItems = formatCount(chances.correct.totalCount, given.noun);
    const cellItems = formatCount(cellCount, `${adjective} ${columnNoun}`);
    const reduction = formatReducedProportion(chances.correct);

    function getState(cellRowIndex: number, cellColumnIndex: number): OutcomeState {
      const isInRow = cellRowIndex === rowIndex;
      const isInColumn = cellColumnIndex === columnIndex;
      if (isInRow && isInColumn) return 'marked';
      return (isRowGiven ? isInRow : isInColumn) ? 'secondary' : 'excluded';
    }

    return buildChanceContent(chances, presentation.format, {
      prompt: `The table counts ${setting.subject}. What is the chance that a random ${given.noun} is ${asked.predicate}?`,
      table: buildPromptTable(setting, numbers),
      explanation: `Only the ${givenItems} count, and they include ${cellItems}: ${reduction}.`,
      steps: [
        `Keep only the ${given.noun}s: ${formatSum(given.counts)}.`,
        `They include ${cellItems}: ${reduction}.`,
      ],
      figure: {
        ...buildTableArray(setting, numbers, getState, { isGroupedByRow: isRowGiven }),
        caption: `Only the ${givenItems} count`,
        description: `The table’s ${setting.noun}s, with all but the ${givenItems} ruled out and the ${cellItems} marked.`,
      },
      mistakeMessage: `That is the reverse: the chance that a ${asked.noun} is ${given.predicate}.`,
    });
  },
};

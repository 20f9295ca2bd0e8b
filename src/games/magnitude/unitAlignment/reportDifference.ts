import { computeSum, getElement } from '../../../utils/arrays';
import { formatList } from '../../../utils/listFormat';
import type { QuestionTemplate } from '../../templates';
import { createMistake } from '../answers';
import { shiftDigits } from '../decimals';
import { buildDifferenceSolution, createAmount } from '../differences';
import { sampleDigit, sampleMantissa } from '../parameters';
import { BILLION, getScaleWord, MILLION, SCALE_STEP, THOUSAND } from '../scales';
import type { SettingVariants } from '../settings';
import {
  buildComparisonTable,
  sampleComparison,
  type ComparisonParameters,
} from './comparisonTables';

const SETTINGS: SettingVariants<{ subjects: readonly string[]; rowNames: readonly string[] }> = [
  { subjects: ['Rail', 'Bus'], rowNames: ['Income', 'Wages', 'Rent'] },
  { subjects: ['Health', 'Transport'], rowNames: ['Budget', 'Salaries', 'Travel'] },
  { subjects: ['Food', 'Clothing'], rowNames: ['Sales', 'Stock', 'Fees'] },
];

interface DifferenceParameters extends ComparisonParameters {
  /** The income, then each cost. Each is written one scale below the previous. */
  values: number[];
  incomeScale: number;
}

export const reportDifferenceTemplate: QuestionTemplate<DifferenceParameters> = {
  id: 'reportDifference',
  levels: [3, 4],
  lessonId: 'reportScales',
  sampleParameters(context) {
    const { randomSource, level } = context;
    const incomeScale = level === 3 ? MILLION : BILLION;
    const costExponents = level === 3 ? [THOUSAND + 2] : [MILLION + 1, THOUSAND + 2];
    const sampleValues = () => [
      shiftDigits(sampleMantissa(context), incomeScale),
      ...costExponents.map((exponent) => shiftDigits(sampleDigit(randomSource), exponent)),
    ];
    return {
      values: sampleValues(),
      incomeScale,
      presentation: sampleComparison(randomSource, sampleValues()),
    };
  },
  buildContent({ values, incomeScale, presentation }) {
    const { subjects, rowNames } = getElement(SETTINGS, presentation.settingIndex);
    const measures = values.map((value, index) => ({
      name: getElement(rowNames, index),
      value,
      scale: incomeScale - index * SCALE_STEP,
    }));
    const income = createAmount(getElement(values, 0), incomeScale);
    const costs = measures.slice(1).map(({ value, scale }) => createAmount(value, scale));
    const costNames = measures.slice(1).map(({ name }) => name.toLowerCase());
    const targetScale = incomeScale - SCALE_STEP;
    return {
      prompt: `How much does the ${getElement(subjects, presentation.columnIndex)} division have left after ${formatList(costNames, 'and')}, in ${getScaleWord(targetScale)}s?`,
      table: buildComparisonTable(subjects, measures, presentation),
      ...buildDifferenceSolution(income, costs, targetScale),
      mistake: createMistake(
        shiftDigits(income.value - computeSum(values.slice(1)), -incomeScale),
        `That is the amount in ${getScaleWord(incomeScale)}s, not in ${getScaleWord(targetScale)}s.`,
      ),
    };
  },
};

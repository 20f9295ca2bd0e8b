import { computeSum } from '../../../utils/arrays';
import { sampleElement, sampleInteger } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { createDecimalAnswer, createMistake } from '../answers';
import { buildChart, createRow } from '../charts';
import { shiftDigits } from '../decimals';
import { formatInScale, formatValue } from '../notation';
import { getScaleWord, MILLION, SCALE_STEP, THOUSAND } from '../scales';
import { formatShiftEquation } from '../shifts';
import {
  buildReportQuestion,
  describeScaleChange,
  sampleReport,
  type ReportParameters,
} from './reportQuestions';

export const reportTotalTemplate: QuestionTemplate<ReportParameters> = {
  id: 'reportTotal',
  levels: [3],
  lessonId: 'reportScales',
  sampleParameters: ({ randomSource }) =>
    sampleReport(randomSource, {
      scale: sampleElement(randomSource, [THOUSAND, MILLION]),
      askedCount: 2,
      sampleEntry: () => sampleInteger(randomSource, 550, 1950, 50),
    }),
  buildContent(parameters) {
    const { entries, scale } = parameters;
    const targetScale = scale + SCALE_STEP;
    const entrySum = computeSum(entries);
    const total = shiftDigits(entrySum, scale);
    const totalText = formatInScale(total, targetScale);
    const addition = `${entries.map(formatValue).join(' + ')} = ${formatValue(entrySum)}`;
    const rows = [
      ...entries
        .map((entry) => shiftDigits(entry, scale))
        .map((value, index) =>
          createRow(value, { label: `${index > 0 ? '+ ' : ''}${formatInScale(value, scale)}` }),
        ),
      createRow(total, { label: `= ${totalText}`, isEmphasized: true }),
    ];
    return {
      ...buildReportQuestion(parameters, targetScale),
      answer: createDecimalAnswer(shiftDigits(entrySum, -SCALE_STEP)),
      explanation: `${addition}, and ${formatInScale(total, scale)} = ${totalText}.`,
      steps: [
        `Add the two rows, in ${getScaleWord(scale)}s: ${addition}.`,
        `${describeScaleChange(scale, targetScale)}: ${formatShiftEquation(entrySum, -SCALE_STEP)}.`,
      ],
      figure: buildChart(rows, `that ${rows.map(({ label }) => label).join(' ')}`),
      mistake: createMistake(
        entrySum,
        `That is the total in ${getScaleWord(scale)}s, not in ${getScaleWord(targetScale)}s.`,
      ),
    };
  },
};

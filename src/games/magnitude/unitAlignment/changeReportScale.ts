import { getElement } from '../../../utils/arrays';
import { sampleElement, sampleInteger } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { createDecimalAnswer, createMistake } from '../answers';
import { buildShiftChart } from '../charts';
import { shiftDigits } from '../decimals';
import { formatInScale } from '../notation';
import { sampleScale, sampleSignificand } from '../parameters';
import { MILLION, SCALE_STEP } from '../scales';
import { buildShiftStep, formatShiftEquation } from '../shifts';
import {
  buildReportQuestion,
  describeScaleChange,
  sampleReport,
  type ReportParameters,
} from './reportQuestions';

export const changeReportScaleTemplate: QuestionTemplate<
  ReportParameters & { targetScale: number }
> = {
  id: 'changeReportScale',
  levels: [2, 3],
  lessonId: 'reportScales',
  sampleParameters(context) {
    const { randomSource, level } = context;
    const higherScale = sampleScale(context, MILLION);
    const lowerScale = higherScale - SCALE_STEP;
    // Level 3 converts either way, and its amounts are under 1 in the higher scale.
    const scale = level === 2 ? lowerScale : sampleElement(randomSource, [lowerScale, higherScale]);
    const trailingExponent = higherScale - (level === 2 ? 1 : sampleInteger(randomSource, 2, 3));
    const sampleEntry = () =>
      shiftDigits(sampleSignificand(randomSource), trailingExponent - scale);
    return {
      ...sampleReport(randomSource, { scale, askedCount: 1, sampleEntry }),
      targetScale: scale === lowerScale ? higherScale : lowerScale,
    };
  },
  buildContent(parameters) {
    const { entries, scale, targetScale } = parameters;
    const entry = getElement(entries, 0);
    const value = shiftDigits(entry, scale);
    const exponent = scale - targetScale;
    const rule = describeScaleChange(scale, targetScale);
    return {
      ...buildReportQuestion(parameters, targetScale),
      answer: createDecimalAnswer(shiftDigits(entry, exponent)),
      explanation: `${rule}: ${formatShiftEquation(entry, exponent)}.`,
      steps: [
        `The table shows ${formatInScale(value, scale)}. ${rule}.`,
        buildShiftStep(entry, exponent),
      ],
      figure: buildShiftChart(
        entry,
        [{ exponent }],
        `${formatInScale(value, scale)} = ${formatInScale(value, targetScale)}`,
      ),
      mistake: createMistake(
        shiftDigits(entry, -exponent),
        'That converts the wrong way. The smaller the scale, the larger the number.',
      ),
    };
  },
};

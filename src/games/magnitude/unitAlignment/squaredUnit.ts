import { getElement } from '../../../utils/arrays';
import { formatPower } from '../../../utils/numberFormat';
import { sampleIndex } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { createDecimalAnswer, createMistake } from '../answers';
import { buildShiftChart } from '../charts';
import { shiftDigits } from '../decimals';
import { formatFactor, formatQuantity } from '../notation';
import { sampleMantissa } from '../parameters';
import { buildShiftStep } from '../shifts';
import {
  CENTIMETRE_TO_MILLIMETRE,
  describeConversion,
  KILOMETRE_TO_METRE,
  METRE_TO_CENTIMETRE,
  METRE_TO_MILLIMETRE,
} from '../units';

const SURFACES = [
  { ...KILOMETRE_TO_METRE, subject: 'A park' },
  { ...METRE_TO_CENTIMETRE, subject: 'A poster' },
  { ...METRE_TO_MILLIMETRE, subject: 'A steel plate' },
  { ...CENTIMETRE_TO_MILLIMETRE, subject: 'A camera sensor' },
];

export const squaredUnitTemplate: QuestionTemplate<{ area: number; unitIndex: number }> = {
  id: 'squaredUnit',
  levels: [4],
  lessonId: 'areaAndVolume',
  sampleParameters: (context) => ({
    area: sampleMantissa(context),
    unitIndex: sampleIndex(context.randomSource, SURFACES),
  }),
  buildContent({ area, unitIndex }) {
    const surface = getElement(SURFACES, unitIndex);
    const { largeUnit, smallUnit, exponent, subject } = surface;
    const sourceUnit = formatPower(largeUnit, 2);
    const targetUnit = formatPower(smallUnit, 2);
    const factorText = formatFactor(exponent);
    return {
      prompt: `${subject} covers ${formatQuantity(area, sourceUnit)}. What is that in ${targetUnit}?`,
      answer: createDecimalAnswer(shiftDigits(area, 2 * exponent)),
      unit: targetUnit,
      explanation: `${describeConversion(surface)}, and an area converts twice: once for length, once for width.`,
      steps: [
        `${formatQuantity(1, sourceUnit)} is a square with sides of ${formatQuantity(10 ** exponent, smallUnit)}.`,
        `Its area is ${factorText} × ${factorText} = ${formatQuantity(10 ** (2 * exponent), targetUnit)}.`,
        buildShiftStep(area, 2 * exponent),
      ],
      figure: buildShiftChart(area, [
        { exponent, label: `Length × ${factorText}` },
        { exponent, label: `Width × ${factorText}` },
      ]),
      mistake: createMistake(
        shiftDigits(area, exponent),
        `That multiplies by ${factorText} once. An area needs it twice.`,
      ),
    };
  },
};

import { getElement } from '../../../utils/arrays';
import type { QuestionTemplate } from '../../templates';
import { shiftDigits } from '../decimals';
import { buildExponentChoices } from '../exponentChoices';
import { formatExponent, formatQuantity, formatScientific, formatValue } from '../notation';
import { sampleSetting, type Settings, type StoryParameters } from '../settings';
import { describeShift } from '../shifts';
import {
  buildSmallNumberChart,
  sampleSmallNumber,
  type SmallNumberParameters,
} from './smallNumbers';

const SETTINGS: Settings<(value: number) => string> = [
  (value) => `A grain of grit is ${formatQuantity(value, 'm')} wide.`,
  (value) => `A seed weighs ${formatQuantity(value, 'kg')}.`,
  (value) => `A lab sample is ${formatQuantity(value, 'L')}.`,
];

export const smallToScientificTemplate: QuestionTemplate<SmallNumberParameters & StoryParameters> =
  {
    id: 'smallToScientific',
    levels: [3],
    lessonId: 'negativeExponents',
    sampleParameters(context) {
      const { presentation, ...smallNumber } = sampleSmallNumber(context);
      return {
        ...smallNumber,
        presentation: { ...presentation, ...sampleSetting(context.randomSource) },
      };
    },
    buildContent({ mantissa, exponent, presentation: { correctIndex, settingIndex } }) {
      const value = shiftDigits(mantissa, exponent);
      const movement = `From ${formatValue(mantissa)} to ${formatValue(value)}, each digit moves ${describeShift(exponent)}`;
      return {
        prompt: `${getElement(SETTINGS, settingIndex)(value)} Which is that number in scientific form?`,
        ...buildExponentChoices({
          exponent,
          correctIndex,
          formatChoice: (choiceExponent) => formatScientific(mantissa, choiceExponent),
          mistakes: [
            {
              exponent: exponent + 1,
              message: 'That counts the zeros in the decimal part, not the places the digits move.',
            },
            {
              exponent: exponent - 1,
              message: 'That counts every decimal place. Stop at the first non-zero digit.',
            },
          ],
        }),
        explanation: `${movement}, so the exponent is ${formatExponent(exponent)}.`,
        steps: [
          `${movement}.`,
          `A move to the right is a negative exponent: ${formatValue(value)} = ${formatScientific(mantissa, exponent)}.`,
        ],
        figure: buildSmallNumberChart(mantissa, exponent),
      };
    },
  };

import { getElement } from '../../../utils/arrays';
import type { QuestionTemplate } from '../../templates';
import { shiftDigits } from '../decimals';
import { buildExponentChoices } from '../exponentChoices';
import { formatExponent, formatQuantity, formatScientific, formatValue } from '../notation';
import { sampleSetting, type SettingVariants, type StoryParameters } from '../settings';
import { describeShift } from '../shifts';
import {
  buildSmallNumberChart,
  sampleSmallNumber,
  SMALL_EXPONENTS,
  type SmallNumberParameters,
} from './smallNumbers';

const SETTINGS: SettingVariants<(value: number) => string> = [
  (value) => `A layer of ice is ${formatQuantity(value, 'm')} thick.`,
  (value) => `A crystal weighs ${formatQuantity(value, 'kg')}.`,
  (value) => `A syringe holds ${formatQuantity(value, 'L')}.`,
];

export const smallToScientificTemplate: QuestionTemplate<SmallNumberParameters & StoryParameters> =
  {
    id: 'smallToScientific',
    levels: [3],
    lessonId: 'negativeExponents',
    sampleParameters: (context) => ({
      ...sampleSmallNumber(context),
      presentation: sampleSetting(context.randomSource),
    }),
    buildContent({ mantissa, exponent, presentation: { settingIndex } }) {
      const value = shiftDigits(mantissa, exponent);
      return {
        prompt: `${getElement(SETTINGS, settingIndex)(value)} Which is that number in scientific form?`,
        ...buildExponentChoices({
          exponent,
          choiceExponents: SMALL_EXPONENTS,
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
        explanation: `From ${formatValue(mantissa)} to ${formatValue(value)}, each digit moves ${describeShift(exponent)}, so the exponent is ${formatExponent(exponent)}.`,
        steps: [
          `The first non-zero digit sits ${describeShift(exponent)} of the ones column.`,
          `A move to the right is a negative exponent: ${formatValue(value)} = ${formatScientific(mantissa, exponent)}.`,
        ],
        figure: buildSmallNumberChart(mantissa, exponent),
      };
    },
  };

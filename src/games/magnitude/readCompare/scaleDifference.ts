import { computeSum, getElement } from '../../../utils/arrays';
import { sampleElement } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { createMistake } from '../answers';
import { shiftDigits } from '../decimals';
import { buildDifferenceSolution, createAmount } from '../differences';
import { formatInScale, formatProse } from '../notation';
import { sampleDigit, sampleMantissa } from '../parameters';
import { getScaleWord, MILLION, SCALE_STEP, THOUSAND } from '../scales';
import { sampleSetting, type SettingVariants, type StoryParameters } from '../settings';

const SETTINGS: SettingVariants<(total: string, payments: string) => string> = [
  (total, payments) => `A fund holds ${total} and pays out ${payments}.`,
  (total, payments) => `A bank has ${total} and lends ${payments}.`,
  (total, payments) => `A budget of ${total} is cut by ${payments}.`,
];

interface DifferenceParameters extends StoryParameters {
  total: number;
  payments: number[];
  /** The scale of the answer. `total` is written in the next scale up. */
  scale: number;
}

export const scaleDifferenceTemplate: QuestionTemplate<DifferenceParameters> = {
  id: 'scaleDifference',
  levels: [3, 4],
  lessonId: 'mixedScales',
  sampleParameters(context) {
    const { randomSource, level } = context;
    const scale = level === 3 ? sampleElement(randomSource, [THOUSAND, MILLION]) : MILLION;
    const paymentExponents = level === 3 ? [scale + 1] : [scale + 1, scale - 1];
    return {
      total: shiftDigits(sampleMantissa(context), scale + SCALE_STEP),
      payments: paymentExponents.map((exponent) =>
        shiftDigits(sampleDigit(randomSource), exponent),
      ),
      scale,
      presentation: sampleSetting(randomSource),
    };
  },
  buildContent({ total, payments, scale, presentation }) {
    const totalScale = scale + SCALE_STEP;
    const minuend = createAmount(total, totalScale);
    const subtrahends = payments.map((value) => ({ value, text: formatProse(value) }));
    const paymentsText = subtrahends.map(({ text }) => `$${text}`).join(', then ');
    const story = getElement(SETTINGS, presentation.settingIndex)(`$${minuend.text}`, paymentsText);
    const firstPayment = getElement(payments, 0);
    const misreadPayment = 10 * firstPayment;
    const mistakenRemainder = total - misreadPayment - computeSum(payments.slice(1));
    return {
      prompt: `${story} How much is left, in ${getScaleWord(scale)}s?`,
      ...buildDifferenceSolution(minuend, subtrahends, scale),
      mistake:
        mistakenRemainder > 0
          ? createMistake(
              shiftDigits(mistakenRemainder, -scale),
              `That takes off ${formatInScale(misreadPayment, totalScale)}, but ${formatProse(firstPayment)} = ${formatInScale(firstPayment, totalScale)}.`,
            )
          : undefined,
    };
  },
};

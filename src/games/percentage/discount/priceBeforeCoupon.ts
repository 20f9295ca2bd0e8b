import { sampleInteger } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { applyDecrease, computeNaiveReversal } from '../amounts';
import { createBaseScale, createBlock } from '../bars/blockScale';
import { createBarFigure, formatAmount } from '../bars/labels';
import { buildDeductionBar, buildStageBar } from '../bars/stageBars';
import { isReversibleDecrease, sampleRateParameters, type RateParameters } from '../parameters';
import { PURCHASES } from '../purchases';
import { createIntegerContent } from '../questionContent';
import { getSetting } from '../settings';
import { describeRemainingRate } from '../solutions';
import { buildBaseSteps } from '../steps/baseSteps';

const RATES = [10, 20, 25, 30, 40];
const MAX_COUPON = 50;

/** `base` is the price after the coupon and before the discount. */
interface CouponParameters extends RateParameters {
  coupon: number;
}

export const priceBeforeCouponTemplate: QuestionTemplate<CouponParameters> = {
  id: 'priceBeforeCoupon',
  levels: [4],
  lessonId: 'reverseSequences',
  sampleParameters(context) {
    const parameters = sampleRateParameters(context, PURCHASES, {
      rates: RATES,
      isValid: isReversibleDecrease,
    });
    const maxCoupon = Math.min(MAX_COUPON, parameters.base / 2);
    return { ...parameters, coupon: sampleInteger(context.randomSource, 10, maxCoupon, 5) };
  },
  buildContent(parameters) {
    const { noun } = getSetting(PURCHASES, parameters);
    const { rate, base, coupon } = parameters;
    const payment = applyDecrease(rate, base);
    const fullPrice = base + coupon;
    const additionStep = `Put the coupon back: ${base} + ${coupon} = ${fullPrice}.`;
    return createIntegerContent({
      prompt: `A coupon takes $${coupon} off a ${noun}, then you get ${rate}% off the rest and pay $${payment}. What was the full price?`,
      answer: fullPrice,
      unit: '$',
      explanation: `${payment} is ${100 - rate}% of ${base}. ${additionStep}`,
      steps: [describeRemainingRate(rate), ...buildBaseSteps(100 - rate, base), additionStep],
      figure: createBarFigure([
        {
          label: 'Full price',
          valueLabel: formatAmount(fullPrice, '$'),
          isEmphasized: true,
          segments: [createBlock(fullPrice, 'solid', '$')],
        },
        buildDeductionBar(`Less the $${coupon} coupon`, base, coupon, '$'),
        buildStageBar(`${rate}% off that`, createBaseScale(100 - rate, base, '$'), false),
      ]),
      mistake: {
        value: computeNaiveReversal(rate, base) + coupon,
        message: `That adds ${rate}% of what you paid, but the discount was ${rate}% of $${base}.`,
      },
    });
  },
};

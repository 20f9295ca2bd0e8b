import { sampleElement } from '../random';
import type { QuestionTemplate, TemplateContext } from '../legacyTemplates';
import type { QuestionContent } from '../types';
import { describeBase, describePart, describeRate } from './explanations';
import {
  applyDecrease,
  applyIncrease,
  computePart,
  sampleBase,
  sampleRoundRate,
  sampleShare,
  sampleTwoSteps,
} from './parameters';
import { createIntegerQuestion } from './questionContent';

/** Each takes the article "a" and the plural suffix "s". */
const PRODUCTS = ['bag', 'chair', 'coat', 'desk', 'jacket', 'lamp', 'rug', 'suitcase', 'tent'];
const COUPONS = [10, 20, 30, 40];

function sampleProduct({ randomSource }: TemplateContext): string {
  return sampleElement(randomSource, PRODUCTS);
}

function generateSalePriceQuestion(context: TemplateContext): QuestionContent {
  const { rate, base, part, remainder } = sampleShare(context);
  return createIntegerQuestion({
    prompt: `A ${sampleProduct(context)} usually costs $${base}. Today it is ${rate}% off. What do you pay?`,
    answer: remainder,
    unit: '$',
    explanation: `${describePart(rate, base)}. You pay ${base} − ${part} = ${remainder}.`,
    mistake: { value: part, message: 'That is the discount, not the price you pay.' },
  });
}

function generateDiscountRateQuestion(context: TemplateContext): QuestionContent {
  const { rate, base, part, remainder } = sampleShare(context);
  return createIntegerQuestion({
    prompt: `A ${sampleProduct(context)} is reduced from $${base} to $${remainder}. What is the percentage discount?`,
    answer: rate,
    unit: '%',
    explanation: `You save ${base} − ${remainder} = ${part}, and ${describeRate(rate, base)}.`,
    mistake: { value: part, message: 'That is the saving in dollars, not as a percentage.' },
  });
}

function generateSecondItemDiscountQuestion(context: TemplateContext): QuestionContent {
  const { rate, base, part, remainder } = sampleShare(context);
  return createIntegerQuestion({
    prompt: `You buy two ${sampleProduct(context)}s priced at $${base} each, and get ${rate}% off the second. What do you pay in total?`,
    answer: base + remainder,
    unit: '$',
    explanation: `${rate}% of ${base} is ${part}, so the second costs ${remainder}. You pay ${base} + ${remainder} = ${base + remainder}.`,
    mistake: {
      value: 2 * remainder,
      message: `That takes ${rate}% off both, not just the second.`,
    },
  });
}

function generateStackedDiscountsQuestion(context: TemplateContext): QuestionContent {
  const { firstRate, secondRate, base, intermediate, result } = sampleTwoSteps(
    context,
    applyDecrease,
  );
  return createIntegerQuestion({
    prompt: `A ${sampleProduct(context)} usually costs $${base}. You get ${firstRate}% off, then ${secondRate}% off the reduced price. What do you pay?`,
    answer: result,
    unit: '$',
    explanation: `${firstRate}% off leaves ${base} − ${base - intermediate} = ${intermediate}, and ${secondRate}% off that leaves ${intermediate} − ${intermediate - result} = ${result}.`,
    mistake: {
      value: applyDecrease(firstRate + secondRate, base),
      message: 'That adds the two rates, but the second applies to the reduced price.',
    },
  });
}

function generatePriceBeforeDiscountQuestion(context: TemplateContext): QuestionContent {
  const { rate, base, remainder } = sampleShare(context);
  return createIntegerQuestion({
    prompt: `After ${rate}% off, a ${sampleProduct(context)} costs $${remainder}. What was the full price?`,
    answer: base,
    unit: '$',
    explanation: `The remaining ${describeBase(100 - rate, base)}.`,
    mistake: {
      value: applyIncrease(rate, remainder),
      message: `That adds ${rate}% of the sale price, but the discount was ${rate}% of the full price.`,
    },
  });
}

function generatePriceBeforeCouponQuestion(context: TemplateContext): QuestionContent {
  const { rate, base } = sampleShare(context);
  // `base` is a multiple of 20 and at least 40, so the coupon of 20 is always valid.
  const validCoupons = COUPONS.filter(
    (value) => value < base && Number.isInteger(applyDecrease(rate, base - value)),
  );
  const coupon = sampleElement(context.randomSource, validCoupons);
  const reducedPrice = base - coupon;
  const finalPrice = applyDecrease(rate, reducedPrice);
  return createIntegerQuestion({
    prompt: `A coupon takes $${coupon} off a ${sampleProduct(context)}, then you get ${rate}% off the rest and pay $${finalPrice}. What was the full price?`,
    answer: base,
    unit: '$',
    explanation: `The remaining ${describeBase(100 - rate, reducedPrice)}. Add the coupon: ${reducedPrice} + ${coupon} = ${base}.`,
    mistake: {
      value: applyIncrease(rate, finalPrice) + coupon,
      message: `That adds ${rate}% of what you paid, but the discount was ${rate}% of $${reducedPrice}.`,
    },
  });
}

function generatePriceBeforePairDealQuestion(context: TemplateContext): QuestionContent {
  const rate = sampleRoundRate(context);
  const base = sampleBase(context, rate);
  const totalRate = 200 - rate;
  const total = computePart(totalRate, base);
  return createIntegerQuestion({
    prompt: `With ${rate}% off the second, two identical ${sampleProduct(context)}s cost $${total} in total. What is the full price of one?`,
    answer: base,
    unit: '$',
    explanation: `You pay 100% + ${100 - rate}% of one price. That ${describeBase(totalRate, base)}.`,
    mistake: {
      value: total / 2,
      message: 'That is half the total, but the second one cost less than the first.',
    },
  });
}

export const DISCOUNT_TEMPLATES: readonly QuestionTemplate[] = [
  { id: 'salePrice', levels: [1, 2], generateContent: generateSalePriceQuestion },
  { id: 'discountRate', levels: [1, 2], generateContent: generateDiscountRateQuestion },
  { id: 'secondItemDiscount', levels: [2, 3], generateContent: generateSecondItemDiscountQuestion },
  { id: 'stackedDiscounts', levels: [3], generateContent: generateStackedDiscountsQuestion },
  { id: 'priceBeforeDiscount', levels: [4], generateContent: generatePriceBeforeDiscountQuestion },
  { id: 'priceBeforeCoupon', levels: [4], generateContent: generatePriceBeforeCouponQuestion },
  { id: 'priceBeforePairDeal', levels: [4], generateContent: generatePriceBeforePairDealQuestion },
];

import { sampleElement } from '../random';
import type { QuestionTemplate, TemplateContext } from '../legacyTemplates';
import type { QuestionContent } from '../types';
import { describeBase, describePart, describeRate } from './explanations';
import {
  applyDecrease,
  applyIncrease,
  computeBase,
  computePart,
  computeRate,
  sampleBase,
  sampleRate,
  sampleRoundRate,
  sampleShare,
  sampleSimpleRate,
} from './parameters';
import { createIntegerQuestion } from './questionContent';

const MAX_RECOVERED_FALL_RATE = 80;
const NETTED_RATES_MESSAGE =
  'That subtracts one rate from the other, but the fall applies to the raised amount.';

function sampleRiseAndFall(context: TemplateContext, riseRate: number, fallRate: number) {
  const applyBothRates = (base: number) => applyDecrease(fallRate, applyIncrease(riseRate, base));
  const base = sampleBase(context, riseRate, (value) => Number.isInteger(applyBothRates(value)));
  return { base, peak: applyIncrease(riseRate, base), result: applyBothRates(base) };
}

function generateValueAfterRiseQuestion(context: TemplateContext): QuestionContent {
  const { rate, base, part } = sampleShare(context);
  return createIntegerQuestion({
    prompt: `A fee of $${base} rises by ${rate}%. What is the new fee?`,
    answer: base + part,
    unit: '$',
    explanation: `${describePart(rate, base)}. The new fee is ${base} + ${part} = ${base + part}.`,
    mistake: { value: base + rate, message: `That adds $${rate}, not ${rate}% of $${base}.` },
  });
}

function generateChangeRateQuestion(context: TemplateContext): QuestionContent {
  const { rate, base, part } = sampleShare(context);
  const { verb, noun, newCount } = sampleElement(context.randomSource, [
    { verb: 'grows', noun: 'increase', newCount: base + part },
    { verb: 'shrinks', noun: 'decrease', newCount: base - part },
  ]);
  return createIntegerQuestion({
    prompt: `A club ${verb} from ${base} to ${newCount} members. What is the percentage ${noun}?`,
    answer: rate,
    unit: '%',
    explanation: `Divide the ${noun} of ${part} by the starting number: ${describeRate(rate, base)}.`,
    mistake: {
      value: computeRate(part, newCount),
      message: `That divides by the new ${newCount}, not by the starting ${base}.`,
    },
  });
}

function generateRiseThenFallQuestion(context: TemplateContext): QuestionContent {
  const riseRate = sampleRate(context);
  const fallRate = sampleSimpleRate(context);
  const { base, peak, result } = sampleRiseAndFall(context, riseRate, fallRate);
  return createIntegerQuestion({
    prompt: `A fare of $${base} rises by ${riseRate}%, then the new fare falls by ${fallRate}%. What is it now?`,
    answer: result,
    unit: '$',
    explanation: `It rises to ${base} + ${peak - base} = ${peak}. Then ${fallRate}% of ${peak} is ${peak - result}, so it falls to ${peak} − ${peak - result} = ${result}.`,
    mistake: { value: applyIncrease(riseRate - fallRate, base), message: NETTED_RATES_MESSAGE },
  });
}

function generateRecoveryRateQuestion(context: TemplateContext): QuestionContent {
  const fallRate = sampleRate(
    context,
    (rate) => rate <= MAX_RECOVERED_FALL_RATE && Number.isInteger(computeRate(rate, 100 - rate)),
  );
  const base = sampleBase(context, fallRate);
  const loss = computePart(fallRate, base);
  const reducedPrice = base - loss;
  const riseRate = computeRate(loss, reducedPrice);
  return createIntegerQuestion({
    prompt: `A price of $${base} falls by ${fallRate}%. By what percentage must the new price rise to get back to $${base}?`,
    answer: riseRate,
    unit: '%',
    explanation: `Divide the $${loss} lost by the new price: ${describeRate(riseRate, reducedPrice)}.`,
    mistake: {
      value: fallRate,
      message: 'That is the rate of the fall, but the rise starts from a lower price.',
    },
  });
}

function generateBaseBeforeRiseQuestion(context: TemplateContext): QuestionContent {
  const rate = sampleRoundRate(context);
  const base = sampleBase(context, rate);
  const newRent = applyIncrease(rate, base);
  return createIntegerQuestion({
    prompt: `After rising by ${rate}%, the weekly rent is $${newRent}. What was it before?`,
    answer: base,
    unit: '$',
    explanation: `The new rent is 100% + ${rate}% of the old. That ${describeBase(100 + rate, base)}.`,
    mistake: {
      value: applyDecrease(rate, newRent),
      message: `That takes ${rate}% off the new rent, but the rise was ${rate}% of the old rent.`,
    },
  });
}

function generateBaseBeforeRiseAndFallQuestion(context: TemplateContext): QuestionContent {
  const riseRate = sampleSimpleRate(context);
  const fallRate = sampleSimpleRate(context);
  const { base, peak, result } = sampleRiseAndFall(context, riseRate, fallRate);
  return createIntegerQuestion({
    prompt: `A fee rises by ${riseRate}%, then the new fee falls by ${fallRate}% to $${result}. What was it at first?`,
    answer: base,
    unit: '$',
    explanation: `Undo the fall: ${result} ÷ ${100 - fallRate}% = ${peak}. Then undo the rise: ${peak} ÷ ${100 + riseRate}% = ${base}.`,
    mistake: {
      value: computeBase(100 + riseRate - fallRate, result),
      message: NETTED_RATES_MESSAGE,
    },
  });
}

function generateBaseFromNetLossQuestion(context: TemplateContext): QuestionContent {
  // An equal rise and fall lose `rate` percent of `rate` percent, which must be whole.
  const rate = sampleSimpleRate(context, (value) => Number.isInteger(computePart(value, value)));
  const lossRate = computePart(rate, rate);
  const { base, result } = sampleRiseAndFall(context, rate, rate);
  const loss = base - result;
  return createIntegerQuestion({
    prompt: `A fee rises by ${rate}%, then the new fee falls by ${rate}%, ending $${loss} below where it started. What was it at first?`,
    answer: base,
    unit: '$',
    explanation: `It ends at ${100 - rate}% of ${100 + rate}% = ${100 - lossRate}%. The missing ${describeBase(lossRate, base)}.`,
    mistake: {
      value: computeBase(rate, loss),
      message: `That takes $${loss} as ${rate}% of the first fee, but it is only ${lossRate}%.`,
    },
  });
}

export const CHANGE_TEMPLATES: readonly QuestionTemplate[] = [
  { id: 'valueAfterRise', levels: [1, 2], generateContent: generateValueAfterRiseQuestion },
  { id: 'changeRate', levels: [1, 2, 3], generateContent: generateChangeRateQuestion },
  { id: 'riseThenFall', levels: [3], generateContent: generateRiseThenFallQuestion },
  { id: 'recoveryRate', levels: [3], generateContent: generateRecoveryRateQuestion },
  { id: 'baseBeforeRise', levels: [4], generateContent: generateBaseBeforeRiseQuestion },
  {
    id: 'baseBeforeRiseAndFall',
    levels: [4],
    generateContent: generateBaseBeforeRiseAndFallQuestion,
  },
  { id: 'baseFromNetLoss', levels: [4], generateContent: generateBaseFromNetLossQuestion },
];

import { sampleInteger } from '../random';
import type { QuestionTemplate, TemplateContext } from '../legacyTemplates';
import type { QuestionContent } from '../types';
import { ADDED_NESTED_RATES_MESSAGE, describeBase } from './explanations';
import {
  applyDecrease,
  applyIncrease,
  computeBase,
  computePart,
  sampleBase,
  sampleRate,
  sampleShare,
  sampleSimpleRate,
  sampleTwoSteps,
} from './parameters';
import { createIntegerQuestion } from './questionContent';

function generateBaseFromPartQuestion(context: TemplateContext): QuestionContent {
  const { rate, base, part } = sampleShare(context);
  return createIntegerQuestion({
    prompt: `${rate}% of a number is ${part}. What is the number?`,
    answer: base,
    explanation: `${describeBase(rate, base)}.`,
    mistake: {
      value: computePart(rate, part),
      message: `That is ${rate}% of ${part}, but ${part} is the part, not the whole.`,
    },
  });
}

function generateBaseFromRemainderQuestion(context: TemplateContext): QuestionContent {
  const { rate, base, remainder } = sampleShare(context);
  return createIntegerQuestion({
    prompt: `You have read ${rate}% of a book and have ${remainder} pages left. How many pages does the book have?`,
    answer: base,
    explanation: `The unread ${describeBase(100 - rate, base)}.`,
    mistake: {
      value: applyIncrease(rate, remainder),
      message: `That adds ${rate}% of the pages left, but you read ${rate}% of the whole book.`,
    },
  });
}

function generateBaseFromShareGapQuestion(context: TemplateContext): QuestionContent {
  const lowerRate = sampleSimpleRate(context);
  const higherRate = sampleRate(context, (rate) => rate > lowerRate);
  const gapRate = higherRate - lowerRate;
  const base = sampleBase(context, gapRate);
  const gap = computePart(gapRate, base);
  return createIntegerQuestion({
    prompt: `${higherRate}% of a number is ${gap} more than ${lowerRate}% of it. What is the number?`,
    answer: base,
    explanation: `The gap is ${higherRate}% − ${lowerRate}% = ${gapRate}%. That ${describeBase(gapRate, base)}.`,
    mistake: {
      value: computeBase(lowerRate, gap),
      message: `That takes ${gap} as ${lowerRate}% of the number, but it is the ${gapRate}% gap.`,
    },
  });
}

function generateBaseFromNestedPartQuestion(context: TemplateContext): QuestionContent {
  const { firstRate, secondRate, base, intermediate, result } = sampleTwoSteps(
    context,
    computePart,
  );
  return createIntegerQuestion({
    prompt: `${secondRate}% of ${firstRate}% of a number is ${result}. What is the number?`,
    answer: base,
    explanation: `Undo the ${secondRate}%: ${result} × ${100 / secondRate} = ${intermediate}. Then ${describeBase(firstRate, base)}.`,
    mistake: {
      value: computeBase(firstRate + secondRate, result),
      message: ADDED_NESTED_RATES_MESSAGE,
    },
  });
}

function generateBaseBeforeTwoCutsQuestion(context: TemplateContext): QuestionContent {
  const { firstRate, secondRate, base, intermediate, result } = sampleTwoSteps(
    context,
    applyDecrease,
  );
  return createIntegerQuestion({
    prompt: `You spend ${firstRate}% of your cash, then ${secondRate}% of the rest, leaving $${result}. How much did you start with?`,
    answer: base,
    unit: '$',
    explanation: `Work backwards, dividing by the share you kept: ${result} ÷ ${100 - secondRate}% = ${intermediate}, then ${intermediate} ÷ ${100 - firstRate}% = ${base}.`,
    mistake: {
      value: computeBase(100 - firstRate - secondRate, result),
      message: 'That adds the two rates, but the second applies only to the rest.',
    },
  });
}

function generateBaseBeforeFixedCutQuestion(context: TemplateContext): QuestionContent {
  const { rate, base, remainder } = sampleShare(context);
  const fixedLoss = sampleInteger(context.randomSource, 5, Math.min(50, remainder - 1), 5);
  const finalVolume = remainder - fixedLoss;
  return createIntegerQuestion({
    prompt: `A tank loses ${rate}% of its water, then another ${fixedLoss} L, leaving ${finalVolume} L. How many litres were in it at first?`,
    answer: base,
    unit: 'L',
    explanation: `Add back the litres: ${finalVolume} + ${fixedLoss} = ${remainder}. Then ${describeBase(100 - rate, base)}.`,
    mistake: {
      value: computeBase(100 - rate, finalVolume) + fixedLoss,
      message: `That undoes the losses in the wrong order. Add the ${fixedLoss} L back first.`,
    },
  });
}

export const BASE_AMOUNT_TEMPLATES: readonly QuestionTemplate[] = [
  { id: 'baseFromPart', levels: [1, 2], generateContent: generateBaseFromPartQuestion },
  { id: 'baseFromRemainder', levels: [2, 3], generateContent: generateBaseFromRemainderQuestion },
  { id: 'baseFromShareGap', levels: [3], generateContent: generateBaseFromShareGapQuestion },
  { id: 'baseFromNestedPart', levels: [3], generateContent: generateBaseFromNestedPartQuestion },
  { id: 'baseBeforeTwoCuts', levels: [4], generateContent: generateBaseBeforeTwoCutsQuestion },
  { id: 'baseBeforeFixedCut', levels: [4], generateContent: generateBaseBeforeFixedCutQuestion },
];

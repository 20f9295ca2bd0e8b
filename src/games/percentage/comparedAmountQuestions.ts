import { sampleInteger } from '../random';
import type { QuestionTemplate, TemplateContext } from '../legacyTemplates';
import type { QuestionContent } from '../types';
import { ADDED_NESTED_RATES_MESSAGE, describePart } from './explanations';
import {
  computePart,
  sampleBase,
  sampleRate,
  sampleShare,
  sampleSimpleRate,
  sampleTwoSteps,
} from './parameters';
import { createIntegerQuestion } from './questionContent';

const VOTE_STEP = 5;

function generatePartOfBaseQuestion(context: TemplateContext): QuestionContent {
  const { rate, base, part } = sampleShare(context);
  return createIntegerQuestion({
    prompt: `What is ${rate}% of ${base}?`,
    answer: part,
    explanation: `${describePart(rate, base)}.`,
    mistake: { value: base - rate, message: `That is ${base} − ${rate}, not ${rate}% of ${base}.` },
  });
}

function generateRemainderAfterPartQuestion(context: TemplateContext): QuestionContent {
  const { rate, base, part, remainder } = sampleShare(context);
  return createIntegerQuestion({
    prompt: `A hall has ${base} seats, and ${rate}% of them are taken. How many seats are empty?`,
    answer: remainder,
    explanation: `${describePart(rate, base)}. That leaves ${base} − ${part} = ${remainder} empty.`,
    mistake: { value: part, message: 'That is how many are taken, not how many are empty.' },
  });
}

function generateShortfallToTargetQuestion(context: TemplateContext): QuestionContent {
  const rate = sampleRate(context);
  const base = sampleBase(context, rate, (value) => computePart(rate, value) > VOTE_STEP);
  const target = computePart(rate, base);
  const voteCount = sampleInteger(
    context.randomSource,
    VOTE_STEP,
    Math.min(50, target - 1),
    VOTE_STEP,
  );
  const shortfall = target - voteCount;
  return createIntegerQuestion({
    prompt: `You need the votes of ${rate}% of ${base} members. You have ${voteCount} votes. How many more do you need?`,
    answer: shortfall,
    explanation: `${describePart(rate, base)}. You need ${target} − ${voteCount} = ${shortfall} more.`,
    mistake: {
      value: target,
      message: `That is the whole target, but you already have ${voteCount} votes.`,
    },
  });
}

function generateSumOfPartsQuestion(context: TemplateContext): QuestionContent {
  const { rate, base, part } = sampleShare(context);
  const secondRate = sampleSimpleRate(context);
  const secondBase = sampleBase(context, secondRate, (value) => value !== base);
  const secondPart = computePart(secondRate, secondBase);
  return createIntegerQuestion({
    prompt: `What is the sum of ${rate}% of ${base} and ${secondRate}% of ${secondBase}?`,
    answer: part + secondPart,
    explanation: `${rate}% of ${base} is ${part} and ${secondRate}% of ${secondBase} is ${secondPart}, so the sum is ${part} + ${secondPart} = ${part + secondPart}.`,
    mistake: {
      value: computePart(rate + secondRate, base + secondBase),
      message: `That is ${rate + secondRate}% of ${base + secondBase}. Work out each part first, then add.`,
    },
  });
}

function generateNestedPartQuestion(context: TemplateContext): QuestionContent {
  const { firstRate, secondRate, base, intermediate, result } = sampleTwoSteps(
    context,
    computePart,
  );
  return createIntegerQuestion({
    prompt: `What is ${secondRate}% of ${firstRate}% of ${base}?`,
    answer: result,
    explanation: `${describePart(firstRate, base)}. Then ${describePart(secondRate, intermediate)}.`,
    mistake: {
      value: computePart(firstRate + secondRate, base),
      message: ADDED_NESTED_RATES_MESSAGE,
    },
  });
}

export const COMPARED_AMOUNT_TEMPLATES: readonly QuestionTemplate[] = [
  { id: 'partOfBase', levels: [1, 2], generateContent: generatePartOfBaseQuestion },
  { id: 'remainderAfterPart', levels: [1, 2], generateContent: generateRemainderAfterPartQuestion },
  { id: 'shortfallToTarget', levels: [2, 3], generateContent: generateShortfallToTargetQuestion },
  { id: 'sumOfParts', levels: [3], generateContent: generateSumOfPartsQuestion },
  { id: 'nestedPart', levels: [3], generateContent: generateNestedPartQuestion },
];

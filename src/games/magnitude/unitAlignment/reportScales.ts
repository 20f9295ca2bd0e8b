import Fraction from 'fraction.js';

import type { TemplateContext } from '../../legacyTemplates';
import type { QuestionContent } from '../../types';
import { createDecimalAnswer, createMistake } from '../answers';
import { shiftPoint } from '../decimals';
import {
  formatFactor,
  formatReported,
  formatScaled,
  formatShiftEquation,
  formatValue,
} from '../notation';
import { sampleDigit, sampleMantissa, sampleMantissaAbove } from '../parameters';
import {
  SCALE_EXPONENT_STEP,
  sampleScale,
  sampleScalePair,
  sampleSmallScale,
  type Scale,
} from '../scales';

const MAX_PER_PERSON_EXPONENT = 6;

function describeTableEntry(entry: Fraction, scale: Scale): string {
  return `A table marked “in ${scale.word}s” shows ${formatValue(entry)}.`;
}

function describeIgnoredScale(scale: Scale): string {
  return `That ignores the “in ${scale.word}s” label.`;
}

export function generateReadReportScaleQuestion(context: TemplateContext): QuestionContent {
  const entry = sampleMantissa(context);
  const scale = sampleScale(context);
  return {
    prompt: `${describeTableEntry(entry, scale)} What is the full number?`,
    answer: createDecimalAnswer(shiftPoint(entry, scale.exponent)),
    explanation: `The table counts ${scale.word}s, so multiply: ${formatShiftEquation(entry, scale.exponent)}.`,
    mistake: createMistake(entry, describeIgnoredScale(scale)),
  };
}

export function generateChangeReportScaleQuestion(context: TemplateContext): QuestionContent {
  const { higherScale, lowerScale, exponentGap } = sampleScalePair(context, SCALE_EXPONENT_STEP);
  const convertedEntry = sampleMantissa(context);
  const entry = shiftPoint(convertedEntry, exponentGap);
  return {
    prompt: `${describeTableEntry(entry, lowerScale)} What is that in ${higherScale.word}s?`,
    answer: createDecimalAnswer(convertedEntry),
    unit: higherScale.word,
    explanation: `A ${higherScale.word} is ${formatFactor(exponentGap)} ${lowerScale.word}s, so divide: ${formatShiftEquation(entry, -exponentGap)}.`,
    mistake: createMistake(
      shiftPoint(entry, -higherScale.exponent),
      describeIgnoredScale(lowerScale),
    ),
  };
}

export function generateReportDifferenceQuestion(context: TemplateContext): QuestionContent {
  const { higherScale, lowerScale, exponentGap } = sampleScalePair(context, SCALE_EXPONENT_STEP);
  const spending = 100 * sampleDigit(context.randomSource);
  const income = sampleMantissaAbove(context, shiftPoint(spending, -exponentGap));
  const alignedIncome = shiftPoint(income, exponentGap);
  const difference = alignedIncome.sub(spending);
  return {
    prompt: `A budget shows income of ${formatReported(income, higherScale)} and spending of ${formatReported(spending, lowerScale)}. How much is left, in ${lowerScale.word}s?`,
    answer: createDecimalAnswer(difference),
    unit: lowerScale.word,
    explanation: `${formatScaled(income, higherScale)} = ${formatScaled(alignedIncome, lowerScale)}, and ${formatValue(alignedIncome)} − ${spending} = ${formatValue(difference)}.`,
    mistake: createMistake(
      shiftPoint(difference, -exponentGap),
      `That is the amount in ${higherScale.word}s, not in ${lowerScale.word}s.`,
    ),
  };
}

export function generateReportPerPersonQuestion(context: TemplateContext): QuestionContent {
  const peopleScale = sampleSmallScale(context.randomSource);
  const getGap = (scale: Scale) => scale.exponent - peopleScale.exponent;
  const costScale = sampleScale(
    context,
    (scale) => getGap(scale) > 0 && getGap(scale) <= MAX_PER_PERSON_EXPONENT,
  );
  const exponentGap = getGap(costScale);
  const peopleDigit = sampleDigit(context.randomSource);
  const peopleEntry = 10 * peopleDigit;
  const costEntry = peopleDigit * sampleDigit(context.randomSource);
  const entryRatio = new Fraction(costEntry, peopleEntry);
  return {
    prompt: `A table shows a cost of $${formatReported(costEntry, costScale)} and a population of ${formatReported(peopleEntry, peopleScale)}. What is the cost per person, in dollars?`,
    answer: createDecimalAnswer(shiftPoint(entryRatio, exponentGap)),
    unit: '$',
    explanation: `${costEntry} ÷ ${peopleEntry} = ${formatValue(entryRatio)}, and a ${costScale.word} is ${formatFactor(exponentGap)} ${peopleScale.word}s, so ${formatShiftEquation(entryRatio, exponentGap)}.`,
    mistake: createMistake(
      entryRatio,
      `That ignores “in ${costScale.word}s” and “in ${peopleScale.word}s”.`,
    ),
  };
}

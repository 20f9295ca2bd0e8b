import type Fraction from 'fraction.js';

import { formatList } from '../../../utils/listFormat';
import { createRange, getElement } from '../../../utils/arrays';
import { sampleElements, sampleInteger, sampleUntil } from '../../random';
import type { TemplateContext } from '../../legacyTemplates';
import type { QuestionContent } from '../../types';
import { shiftPoint } from '../decimals';
import { formatNormalized, formatScaled, formatScientific, formatValue } from '../notation';
import { sampleExponent, sampleMantissa } from '../parameters';
import { sampleScale } from '../scales';

const CHOICE_COUNT = 3;

interface Choice {
  text: string;
  value: Fraction;
}

function hasDistinctValues(choices: readonly Choice[]): boolean {
  return new Set(choices.map(({ value }) => value.toString())).size === choices.length;
}

function findLargest(choices: readonly Choice[]): Choice {
  return choices.reduce((largest, choice) => (choice.value.gt(largest.value) ? choice : largest));
}

function isWithinFactorOfTen(choices: readonly Choice[]): boolean {
  const lowerBound = findLargest(choices).value.div(10);
  return choices.every(({ value }) => value.gte(lowerBound));
}

function buildPromptAndAnswer(
  choices: readonly Choice[],
): Pick<QuestionContent, 'prompt' | 'answer'> {
  const texts = choices.map(({ text }) => text);
  return {
    prompt: `Which is largest: ${formatList(texts, 'or')}?`,
    answer: { kind: 'choice', value: findLargest(choices).text, choices: texts },
  };
}

export function generateLargestMixedQuestion(context: TemplateContext): QuestionContent {
  const digitFormIndex = sampleInteger(context.randomSource, 0, CHOICE_COUNT - 1);
  // Every value has the same distribution, so each index and each form is correct equally often.
  const sampleChoice = (index: number) => {
    const mantissa = sampleMantissa(context);
    const scale = sampleScale(context);
    const value = shiftPoint(mantissa, scale.exponent);
    const scaledText = formatScaled(mantissa, scale);
    return { value, scaledText, text: index === digitFormIndex ? formatValue(value) : scaledText };
  };
  const choices = sampleUntil(
    () => createRange(0, CHOICE_COUNT - 1).map(sampleChoice),
    hasDistinctValues,
  );
  const digitFormChoice = getElement(choices, digitFormIndex);
  const digitTexts = choices.map(({ value }) => formatValue(value));
  return {
    ...buildPromptAndAnswer(choices),
    explanation: `In digits they are ${formatList(digitTexts, 'and')}, so ${findLargest(choices).text} is largest.`,
    mistake: {
      value: digitFormChoice.text,
      message: `That shows the most digits, but it is only ${digitFormChoice.scaledText}.`,
    },
  };
}

export function generateLargestScientificQuestion(context: TemplateContext): QuestionContent {
  const { randomSource, level } = context;
  const baseExponent = sampleExponent(context);
  // Each choice has its point at a different offset, so neither mantissas nor exponents alone decide.
  const pointOffsets = sampleElements(
    randomSource,
    level === 4 ? createRange(-2, 2) : createRange(-1, 1),
    CHOICE_COUNT,
  );
  const sampleChoice = (pointOffset: number) => {
    const normalizedMantissa = shiftPoint(sampleInteger(randomSource, 11, 99), -1);
    const mantissa = shiftPoint(normalizedMantissa, pointOffset);
    const exponent = sampleInteger(randomSource, baseExponent, baseExponent + 1) - pointOffset;
    return {
      exponent,
      value: shiftPoint(mantissa, exponent),
      text: formatScientific(mantissa, exponent),
    };
  };
  const choices = sampleUntil(
    () => pointOffsets.map(sampleChoice),
    (candidates) => hasDistinctValues(candidates) && isWithinFactorOfTen(candidates),
  );
  const maxExponentChoice = choices.reduce((highest, choice) =>
    choice.exponent > highest.exponent ? choice : highest,
  );
  const normalizedTexts = choices.map(({ value }) => formatNormalized(value));
  return {
    ...buildPromptAndAnswer(choices),
    explanation: `Written alike they are ${formatList(normalizedTexts, 'and')}, so ${findLargest(choices).text} is largest.`,
    mistake: {
      value: maxExponentChoice.text,
      message: 'The exponent alone does not decide. The number in front counts too.',
    },
  };
}

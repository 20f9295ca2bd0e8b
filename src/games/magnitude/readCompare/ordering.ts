import { createRange, getElement } from '../../../utils/arrays';
import { formatList } from '../../../utils/listFormat';
import { sampleElement, sampleElements, sampleInteger, type RandomSource } from '../../random';
import type { TemplateContent } from '../../templates';
import { buildChart, createRow } from '../charts';
import { shiftDigits } from '../decimals';

const CONTENDER_COUNT = 3;

/**
 * Draws values within a factor of 10 of each other. The largest leads at `exponent`, and is
 * equally likely to have any index and any of the leading digits.
 */
export function sampleCloseValues(
  randomSource: RandomSource,
  exponent: number,
  digitCount: 1 | 2,
): number[] {
  const mantissas = sampleElements(randomSource, createRange(1, 9), CONTENDER_COUNT).map((digit) =>
    digitCount === 1 ? digit : digit + sampleInteger(randomSource, 1, 9) / 10,
  );
  const winningMantissa = sampleElement(randomSource, mantissas);
  return mantissas.map((mantissa) =>
    shiftDigits(mantissa, mantissa > winningMantissa ? exponent - 1 : exponent),
  );
}

/** `texts` has the choice for each of `values`, and `formatCommon` writes a value in the shared form. */
export function buildLargestContent(
  values: readonly number[],
  texts: readonly string[],
  { formName, formatCommon }: { formName: string; formatCommon(value: number): string },
): TemplateContent {
  const choices = values.map((value, index) => ({
    value,
    text: getElement(texts, index),
    commonText: formatCommon(value),
  }));
  const largest = getElement(choices, values.indexOf(Math.max(...values)));
  const conversionSteps = choices
    .filter(({ text, commonText }) => text !== commonText)
    .map(
      ({ text, commonText }, index) =>
        `${index === 0 ? `Use ${formName}` : 'Likewise'}: ${text} = ${commonText}.`,
    );
  const alias = largest.text === largest.commonText ? '' : `, which is ${largest.text}`;
  const commonTexts = choices.map(({ commonText }) => commonText);
  const rows = choices.map(({ value, text }) =>
    createRow(value, { label: text, isEmphasized: value === largest.value }),
  );
  return {
    prompt: `Which is largest: ${formatList(texts, 'or')}?`,
    answer: { kind: 'choice', value: largest.text, choices: texts },
    explanation: `In ${formName} they are ${formatList(commonTexts, 'and')}.`,
    steps: [...conversionSteps, `The largest is ${largest.commonText}${alias}.`],
    figure: buildChart(rows, `the three numbers lined up, with ${largest.text} the largest`),
  };
}

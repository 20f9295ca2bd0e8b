import type { TemplateContent } from '../templates';
import { createDecimalAnswer } from './answers';
import { buildChart, createRow } from './charts';
import { shiftDigits } from './decimals';
import { formatInScale, formatValue } from './notation';
import { getScaleWord } from './scales';

interface Amount {
  value: number;
  /** As the question gives it: `0.45 billion`. */
  text: string;
}

export function createAmount(value: number, scale: number): Amount {
  return { value, text: formatInScale(value, scale) };
}

/** Takes each of `subtrahends` from `minuend`, after writing all of them in `scale`. */
export function buildDifferenceSolution(
  minuend: Amount,
  subtrahends: readonly Amount[],
  scale: number,
): Omit<TemplateContent, 'prompt'> {
  const formatEntry = (value: number) => formatValue(shiftDigits(value, -scale));
  const scaleWord = getScaleWord(scale);
  const amounts = [minuend, ...subtrahends];
  const steps = amounts
    .map(({ value, text }) => ({ text, alignedText: formatInScale(value, scale) }))
    .filter(({ text, alignedText }) => text !== alignedText)
    .map(
      ({ text, alignedText }, index) =>
        `${index === 0 ? `Work in ${scaleWord}s` : 'Likewise'}: ${text} = ${alignedText}.`,
    );
  let remainder = minuend.value;
  for (const { value } of subtrahends) {
    steps.push(
      `Subtract: ${formatEntry(remainder)} − ${formatEntry(value)} = ${formatEntry(remainder - value)}.`,
    );
    remainder -= value;
  }
  const remainderText = formatInScale(remainder, scale);
  const rows = [
    createRow(minuend.value, { label: minuend.text }),
    ...subtrahends.map(({ value, text }) => createRow(value, { label: `− ${text}` })),
    createRow(remainder, { label: `= ${remainderText}`, isEmphasized: true }),
  ];
  return {
    answer: createDecimalAnswer(shiftDigits(remainder, -scale)),
    unit: scaleWord,
    explanation: `In ${scaleWord}s, that is ${amounts.map(({ value }) => formatEntry(value)).join(' − ')} = ${formatEntry(remainder)}.`,
    steps,
    figure: buildChart(
      rows,
      `that ${amounts.map(({ text }) => text).join(' − ')} = ${remainderText}`,
    ),
  };
}

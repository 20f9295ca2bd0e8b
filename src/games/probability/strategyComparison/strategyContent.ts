import type Fraction from 'fraction.js';

import type { Bar } from '../../figures/bar';
import type { TemplateContent } from '../../templates';
import { capitalizeText } from '../wording';

const CHOICES = ['A', 'B', 'Equal'] as const;

/** Each step and each bar's label is shown after the strategy's letter. */
export interface Strategy {
  description: string;
  value: Fraction;
  valueText: string;
  /** An expression that ends with `value`, for the one-line reason. */
  calculation: string;
  steps: readonly string[];
  /** The last shows `value`. */
  bars: readonly (Bar & { label: string })[];
}

interface StrategyText {
  question: string;
  /** Opens the one-line reason. */
  principle: string;
  /** `difference` has the sign that the mistake gives to the first value minus the second. */
  mistake: { difference: number; message: string };
}

function getChoiceForDifference(difference: number): (typeof CHOICES)[number] {
  if (difference === 0) return 'Equal';
  return difference > 0 ? 'A' : 'B';
}

function labelBars(
  letter: string,
  { bars, value, valueText }: Strategy,
  otherValue: Fraction,
): Bar[] {
  return bars.map((bar, index) => ({
    ...bar,
    label: `${letter}: ${bar.label}`,
    ...(index === bars.length - 1 && {
      valueLabel: valueText,
      isEmphasized: value.gte(otherValue),
    }),
  }));
}

export function buildStrategyContent(
  [first, second]: readonly [Strategy, Strategy],
  isSwapped: boolean,
  { question, principle, mistake }: StrategyText,
): TemplateContent {
  const [strategyA, strategyB] = isSwapped ? [second, first] : [first, second];
  const choice = getChoiceForDifference(strategyA.value.compare(strategyB.value));
  const [better, worse] = choice === 'A' ? [strategyA, strategyB] : [strategyB, strategyA];
  return {
    prompt: `${question}\nA: ${strategyA.description}\nB: ${strategyB.description}`,
    answer: { kind: 'choice', value: choice, choices: CHOICES },
    explanation: `${principle} A is ${strategyA.calculation}, and B is ${strategyB.calculation}.`,
    steps: [
      ...strategyA.steps.map((step) => `A: ${step}`),
      ...strategyB.steps.map((step) => `B: ${step}`),
      choice === 'Equal'
        ? `Both come to ${better.valueText}, so they are equal.`
        : `${capitalizeText(better.valueText)} beats ${worse.valueText}, so choose ${choice}.`,
    ],
    figure: {
      kind: 'bar',
      bars: [
        ...labelBars('A', strategyA, strategyB.value),
        ...labelBars('B', strategyB, strategyA.value),
      ],
      description: `Bars to one scale compare A at ${strategyA.valueText} with B at ${strategyB.valueText}.`,
    },
    mistake: {
      value: getChoiceForDifference(isSwapped ? -mistake.difference : mistake.difference),
      message: mistake.message,
    },
  };
}

import { getElement } from '../../../utils/arrays';
import { sampleIndex } from '../../random';
import type { TemplateContent, TemplateContext } from '../../templates';
import type { QuestionContent } from '../../types';
import { createDecimalAnswer, createMistake } from '../answers';
import { buildShiftChart } from '../charts';
import { shiftDigits } from '../decimals';
import { formatQuantity } from '../notation';
import { sampleMantissa } from '../parameters';
import { buildShiftStep, formatShiftEquation } from '../shifts';
import {
  describeConversion,
  GRAM_TO_MILLIGRAM,
  KILOGRAM_TO_GRAM,
  KILOMETRE_TO_METRE,
  LITRE_TO_MILLILITRE,
  METRE_TO_CENTIMETRE,
  METRE_TO_MILLIMETRE,
  type UnitPair,
} from '../units';

/** Each sentence suits 1 to 99 of its `largeUnit`. */
const MEASUREMENTS: readonly (UnitPair & { describe(quantity: string): string })[] = [
  { ...KILOMETRE_TO_METRE, describe: (quantity) => `A cycle route is ${quantity} long.` },
  { ...METRE_TO_CENTIMETRE, describe: (quantity) => `A rope is ${quantity} long.` },
  { ...METRE_TO_MILLIMETRE, describe: (quantity) => `A wall is ${quantity} long.` },
  { ...KILOGRAM_TO_GRAM, describe: (quantity) => `A crate weighs ${quantity}.` },
  { ...GRAM_TO_MILLIGRAM, describe: (quantity) => `A gold chain weighs ${quantity}.` },
  { ...LITRE_TO_MILLILITRE, describe: (quantity) => `A tub holds ${quantity}.` },
];

export interface ConversionParameters {
  largeAmount: number;
  unitIndex: number;
}

export function sampleConversion(context: TemplateContext): ConversionParameters {
  return {
    largeAmount: sampleMantissa(context),
    unitIndex: sampleIndex(context.randomSource, MEASUREMENTS),
  };
}

/** The usual error confuses the factors 100 and 1,000. `solve` takes the mistaken exponent. */
export function createFactorMistake(
  { largeUnit, smallUnit, exponent }: UnitPair,
  solve: (exponent: number) => number,
): QuestionContent['mistake'] {
  const mistakenExponent = exponent === 3 ? 2 : 3;
  return createMistake(
    solve(mistakenExponent),
    `That takes ${formatQuantity(1, largeUnit)} as ${formatQuantity(10 ** mistakenExponent, smallUnit)}.`,
  );
}

export function buildConversionContent(
  { largeAmount, unitIndex }: ConversionParameters,
  target: 'smaller' | 'larger',
): TemplateContent {
  const measurement = getElement(MEASUREMENTS, unitIndex);
  const { largeUnit, smallUnit, exponent } = measurement;
  const { amount, sourceUnit, targetUnit, sign, verb } =
    target === 'smaller'
      ? {
          amount: largeAmount,
          sourceUnit: largeUnit,
          targetUnit: smallUnit,
          sign: 1,
          verb: 'multiply',
        }
      : {
          amount: shiftDigits(largeAmount, exponent),
          sourceUnit: smallUnit,
          targetUnit: largeUnit,
          sign: -1,
          verb: 'divide',
        };
  const sourceText = formatQuantity(amount, sourceUnit);
  const result = shiftDigits(amount, sign * exponent);
  return {
    prompt: `${measurement.describe(sourceText)} What is that in ${targetUnit}?`,
    answer: createDecimalAnswer(result),
    unit: targetUnit,
    explanation: `${describeConversion(measurement)}, so ${verb}: ${formatShiftEquation(amount, sign * exponent)}.`,
    steps: [
      `${describeConversion(measurement)}. Going to a ${target} unit, ${verb}.`,
      buildShiftStep(amount, sign * exponent),
    ],
    figure: buildShiftChart(
      amount,
      [{ exponent: sign * exponent }],
      `${sourceText} is ${formatQuantity(result, targetUnit)}`,
    ),
    mistake: createFactorMistake(measurement, (mistakenExponent) =>
      shiftDigits(amount, sign * mistakenExponent),
    ),
  };
}

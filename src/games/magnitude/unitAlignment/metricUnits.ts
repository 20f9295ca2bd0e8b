import { formatPower } from '../../../utils/numberFormat';
import { sampleElement } from '../../random';
import type { TemplateContext } from '../../legacyTemplates';
import type { QuestionContent } from '../../types';
import { createDecimalAnswer, createMistake } from '../answers';
import { shiftPoint } from '../decimals';
import {
  describeUnitPair,
  formatFactor,
  formatQuantity,
  formatShiftEquation,
  formatValue,
} from '../notation';
import { sampleDigit, sampleMantissa } from '../parameters';
import { SIDE_LENGTH_UNIT_PAIRS, UNIT_SCENARIOS, type UnitPair } from '../units';

const PORTION_SIZES = [20, 25, 50, 250];

/** The usual error confuses the factors 100 and 1,000. */
function getMistakenExponent({ exponent }: UnitPair): number {
  return exponent === 3 ? 2 : 3;
}

function describeMistakenFactor(unitPair: UnitPair): string {
  const mistakenQuantity = formatQuantity(
    shiftPoint(1, getMistakenExponent(unitPair)),
    unitPair.smallUnit,
  );
  return `That takes ${formatQuantity(1, unitPair.largeUnit)} as ${mistakenQuantity}.`;
}

export function generateToSmallerUnitQuestion(context: TemplateContext): QuestionContent {
  const unitPair = sampleElement(context.randomSource, UNIT_SCENARIOS);
  const { largeUnit, smallUnit, exponent } = unitPair;
  const amount = sampleMantissa(context);
  return {
    prompt: `Convert ${formatQuantity(amount, largeUnit)} to ${smallUnit}.`,
    answer: createDecimalAnswer(shiftPoint(amount, exponent)),
    unit: smallUnit,
    explanation: `${describeUnitPair(unitPair)}, so multiply: ${formatShiftEquation(amount, exponent)}.`,
    mistake: createMistake(
      shiftPoint(amount, getMistakenExponent(unitPair)),
      describeMistakenFactor(unitPair),
    ),
  };
}

export function generateToLargerUnitQuestion(context: TemplateContext): QuestionContent {
  const unitPair = sampleElement(context.randomSource, UNIT_SCENARIOS);
  const { largeUnit, smallUnit, exponent } = unitPair;
  const amount = shiftPoint(sampleMantissa(context), exponent);
  return {
    prompt: `Convert ${formatQuantity(amount, smallUnit)} to ${largeUnit}.`,
    answer: createDecimalAnswer(shiftPoint(amount, -exponent)),
    unit: largeUnit,
    explanation: `${describeUnitPair(unitPair)}, so divide: ${formatShiftEquation(amount, -exponent)}.`,
    mistake: createMistake(
      shiftPoint(amount, -getMistakenExponent(unitPair)),
      describeMistakenFactor(unitPair),
    ),
  };
}

export function generateMixedUnitSumQuestion(context: TemplateContext): QuestionContent {
  const { largeUnit, smallUnit, exponent } = sampleElement(context.randomSource, UNIT_SCENARIOS);
  const largeAmount = sampleMantissa(context);
  const smallAmount = 10 * sampleDigit(context.randomSource);
  const alignedAmount = shiftPoint(largeAmount, exponent);
  const sum = alignedAmount.add(smallAmount);
  const largeText = formatQuantity(largeAmount, largeUnit);
  return {
    prompt: `What is ${largeText} + ${formatQuantity(smallAmount, smallUnit)}, in ${smallUnit}?`,
    answer: createDecimalAnswer(sum),
    unit: smallUnit,
    explanation: `${largeText} is ${formatQuantity(alignedAmount, smallUnit)}, and ${formatValue(alignedAmount)} + ${smallAmount} = ${formatValue(sum)}.`,
    mistake: createMistake(
      largeAmount.add(smallAmount),
      `That adds ${largeUnit} to ${smallUnit} without converting.`,
    ),
  };
}

export function generatePortionCountQuestion({ randomSource }: TemplateContext): QuestionContent {
  const scenario = sampleElement(randomSource, UNIT_SCENARIOS);
  const { largeUnit, smallUnit, exponent, portionNoun } = scenario;
  const total = sampleDigit(randomSource);
  const alignedTotal = shiftPoint(total, exponent);
  const portionSize = sampleElement(
    randomSource,
    PORTION_SIZES.filter((size) => alignedTotal.divisible(size)),
  );
  const portionCount = alignedTotal.div(portionSize);
  const totalText = formatQuantity(total, largeUnit);
  return {
    prompt: `How many ${formatQuantity(portionSize, smallUnit)} ${portionNoun} make ${totalText}?`,
    answer: createDecimalAnswer(portionCount),
    explanation: `${totalText} is ${formatQuantity(alignedTotal, smallUnit)}, and ${formatValue(alignedTotal)} ÷ ${portionSize} = ${formatValue(portionCount)}.`,
    mistake: createMistake(
      shiftPoint(total, getMistakenExponent(scenario)).div(portionSize),
      describeMistakenFactor(scenario),
    ),
  };
}

export function generateSquaredUnitQuestion(context: TemplateContext): QuestionContent {
  const unitPair = sampleElement(context.randomSource, SIDE_LENGTH_UNIT_PAIRS);
  const { largeUnit, smallUnit, exponent } = unitPair;
  const area = sampleMantissa(context);
  const convertedArea = shiftPoint(area, 2 * exponent);
  const targetUnit = formatPower(smallUnit, 2);
  const factorText = formatFactor(exponent);
  return {
    prompt: `${describeUnitPair(unitPair)}.\nConvert ${formatQuantity(area, formatPower(largeUnit, 2))} to ${targetUnit}.`,
    answer: createDecimalAnswer(convertedArea),
    unit: targetUnit,
    explanation: `Convert both length and width: ${formatValue(area)} × ${factorText} × ${factorText} = ${formatValue(convertedArea)}.`,
    mistake: createMistake(
      shiftPoint(area, exponent),
      `That multiplies by ${factorText} once. An area needs it twice.`,
    ),
  };
}

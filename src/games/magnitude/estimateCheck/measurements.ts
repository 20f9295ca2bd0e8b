import Fraction from 'fraction.js';

import { sampleElement, sampleUntil } from '../../random';
import type { TemplateContext } from '../../legacyTemplates';
import type { QuestionContent } from '../../types';
import { shiftPoint } from '../decimals';
import {
  describeUnitPair,
  formatProse,
  formatQuantity,
  formatShiftEquation,
  formatValue,
} from '../notation';
import { sampleDigit } from '../parameters';
import { sampleSmallScale } from '../scales';
import { CONSUMPTION_SCENARIOS, METRE_TO_CENTIMETRE, UNIT_SCENARIOS } from '../units';
import { buildEstimateQuestion, MIN_TRUE_VALUE, type EstimateChoice } from './claims';
import { describeQuotient, sampleOperand, sampleScaledOperand } from './operands';

const MAX_DURATION_MINUTES = 50_000;
const TILE_WIDTHS_CM = [10, 20, 50];

export function generateCheckConversionQuestion(
  context: TemplateContext,
  correctChoice: EstimateChoice,
): QuestionContent {
  const unitPair = sampleElement(context.randomSource, UNIT_SCENARIOS);
  const { largeUnit, smallUnit, exponent } = unitPair;
  const amount = sampleOperand(context);
  return buildEstimateQuestion(context.randomSource, correctChoice, {
    premise: `${describeUnitPair(unitPair)}.`,
    describeClaim: (claimText) =>
      `${formatQuantity(amount.exact, largeUnit)} is about ${claimText} ${smallUnit}.`,
    trueValue: shiftPoint(amount.exact, exponent),
    method: `Round first: ${formatShiftEquation(amount.rounded, exponent)}`,
  });
}

export function generateCheckDurationQuestion(
  context: TemplateContext,
  correctChoice: EstimateChoice,
): QuestionContent {
  const scenario = sampleElement(context.randomSource, UNIT_SCENARIOS);
  const { largeUnit, smallUnit, exponent, rateSubject } = scenario;
  const sampleDivision = () => {
    const amount = sampleOperand(context);
    const rate = sampleOperand(context);
    return { amount, rate, minutes: shiftPoint(amount.exact, exponent).div(rate.exact) };
  };
  const { amount, rate, minutes } = sampleUntil(
    sampleDivision,
    (division) =>
      division.minutes.gte(MIN_TRUE_VALUE) && division.minutes.lte(MAX_DURATION_MINUTES),
  );
  return buildEstimateQuestion(context.randomSource, correctChoice, {
    premise: `${describeUnitPair(scenario)}.\n${rateSubject} ${formatQuantity(rate.exact, smallUnit)} a minute.`,
    describeClaim: (claimText) =>
      `${formatQuantity(amount.exact, largeUnit)} takes about ${claimText} minutes.`,
    trueValue: minutes,
    method: `Round, and work in ${smallUnit}: ${describeQuotient(shiftPoint(amount.rounded, exponent), rate.rounded)}`,
    mistake: {
      errorExponent: -exponent,
      message: `You get that by dividing ${largeUnit} by ${smallUnit} without converting.`,
    },
  });
}

export function generateCheckTileCountQuestion(
  { randomSource }: TemplateContext,
  correctChoice: EstimateChoice,
): QuestionContent {
  const widthMetres = sampleDigit(randomSource);
  const lengthMetres = sampleDigit(randomSource);
  const tileWidthCm = sampleElement(randomSource, TILE_WIDTHS_CM);
  const tilesPerMetre = 100 / tileWidthCm;
  const columnCount = widthMetres * tilesPerMetre;
  const rowCount = lengthMetres * tilesPerMetre;
  const tileCount = new Fraction(columnCount * rowCount);
  return buildEstimateQuestion(randomSource, correctChoice, {
    premise: `${describeUnitPair(METRE_TO_CENTIMETRE)}.\nSquare tiles ${formatQuantity(tileWidthCm, 'cm')} wide cover a floor ${formatQuantity(widthMetres, 'm')} by ${formatQuantity(lengthMetres, 'm')}.`,
    describeClaim: (claimText) => `that takes about ${claimText} tiles.`,
    trueValue: tileCount,
    method: `With ${tilesPerMetre} tiles to a metre, the floor takes ${columnCount} × ${rowCount} = ${formatValue(tileCount)}`,
    // Scaling one side only is off by tilesPerMetre, which must be a power of ten to match a choice.
    mistake:
      tilesPerMetre === 10
        ? {
            errorExponent: -1,
            message: 'You get that with 10 tiles to a square metre. It holds 100.',
          }
        : undefined,
  });
}

export function generateCheckRateChainQuestion(
  { randomSource }: TemplateContext,
  correctChoice: EstimateChoice,
): QuestionContent {
  const scenario = sampleElement(randomSource, CONSUMPTION_SCENARIOS);
  const { largeUnit, smallUnit, exponent, substance } = scenario;
  const population = sampleScaledOperand(randomSource, sampleSmallScale(randomSource).exponent);
  const dailyAmount = sampleDigit(randomSource);
  const dayCount = 10 * sampleDigit(randomSource);
  const amountPerPerson = dailyAmount * dayCount;
  const alignedAmount = shiftPoint(amountPerPerson, -exponent);
  const roundedTotal = population.rounded.mul(alignedAmount);
  return buildEstimateQuestion(randomSource, correctChoice, {
    premise: `${describeUnitPair(scenario)}.\n${formatProse(population.exact)} people each use ${formatQuantity(dailyAmount, smallUnit)} of ${substance} a day.`,
    describeClaim: (claimText) => `that is about ${claimText} ${largeUnit} in ${dayCount} days.`,
    trueValue: population.exact.mul(alignedAmount),
    method: `Each uses ${dailyAmount} × ${dayCount} = ${formatQuantity(amountPerPerson, smallUnit)}, or ${formatQuantity(alignedAmount, largeUnit)}, and ${formatProse(population.rounded)} × ${formatValue(alignedAmount)} = ${formatProse(roundedTotal)}`,
  });
}

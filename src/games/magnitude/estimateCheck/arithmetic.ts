import type Fraction from 'fraction.js';

import { formatList } from '../../../utils/listFormat';
import { sampleUntil } from '../../random';
import type { TemplateContext } from '../../legacyTemplates';
import type { QuestionContent } from '../../types';
import { shiftPoint } from '../decimals';
import { formatProse, formatReported, formatValue } from '../notation';
import { sampleDigit } from '../parameters';
import { SCALE_EXPONENT_STEP, sampleScale, sampleSmallScale } from '../scales';
import { buildEstimateQuestion, MIN_TRUE_VALUE, type EstimateChoice } from './claims';
import { describeQuotient, sampleOperand, sampleScaledOperand } from './operands';

const MAX_DOLLARS_PER_PROJECT = 1e10;

function sumValues(values: readonly Fraction[]): Fraction {
  return values.reduce((sum, value) => sum.add(value));
}

export function generateCheckSumQuestion(
  context: TemplateContext,
  correctChoice: EstimateChoice,
): QuestionContent {
  const terms = [sampleOperand(context), sampleOperand(context), sampleOperand(context)];
  const exactTerms = terms.map((term) => term.exact);
  const roundedTerms = terms.map((term) => term.rounded);
  return buildEstimateQuestion(context.randomSource, correctChoice, {
    premise: `Three shelves hold ${formatList(exactTerms.map(formatValue), 'and')} books.`,
    describeClaim: (claimText) => `that is about ${claimText} books in all.`,
    trueValue: sumValues(exactTerms),
    method: `Round first: ${roundedTerms.map(formatValue).join(' + ')} = ${formatValue(sumValues(roundedTerms))}`,
  });
}

export function generateCheckProductQuestion(
  context: TemplateContext,
  correctChoice: EstimateChoice,
): QuestionContent {
  const boxCount = sampleOperand(context);
  const pensPerBox = sampleOperand(context);
  const roundedProduct = boxCount.rounded.mul(pensPerBox.rounded);
  return buildEstimateQuestion(context.randomSource, correctChoice, {
    premise: `${formatValue(boxCount.exact)} boxes hold ${formatValue(pensPerBox.exact)} pens each.`,
    describeClaim: (claimText) => `that is about ${claimText} pens in all.`,
    trueValue: boxCount.exact.mul(pensPerBox.exact),
    method: `Round first: ${formatValue(boxCount.rounded)} × ${formatValue(pensPerBox.rounded)} = ${formatProse(roundedProduct)}`,
    mistake: { errorExponent: -1, message: 'You get that if your product loses a zero.' },
  });
}

export function generateCheckQuotientQuestion(
  context: TemplateContext,
  correctChoice: EstimateChoice,
): QuestionContent {
  const sampleDivision = () => {
    const fund = sampleScaledOperand(context.randomSource, sampleScale(context).exponent);
    const projectCount = sampleOperand(context);
    return { fund, projectCount, quotient: fund.exact.div(projectCount.exact) };
  };
  const { fund, projectCount, quotient } = sampleUntil(
    sampleDivision,
    (division) =>
      division.quotient.gte(MIN_TRUE_VALUE) && division.quotient.lte(MAX_DOLLARS_PER_PROJECT),
  );
  return buildEstimateQuestion(context.randomSource, correctChoice, {
    premise: `${formatValue(projectCount.exact)} projects share $${formatProse(fund.exact)} equally.`,
    describeClaim: (claimText) => `each gets about $${claimText}.`,
    trueValue: quotient,
    method: `Round first: ${describeQuotient(fund.rounded, projectCount.rounded)}`,
    mistake: {
      errorExponent: -SCALE_EXPONENT_STEP,
      message: `You get that by taking $${formatProse(fund.exact)} as $${formatProse(shiftPoint(fund.exact, -SCALE_EXPONENT_STEP))}.`,
    },
  });
}

export function generateCheckPercentQuestion(
  context: TemplateContext,
  correctChoice: EstimateChoice,
): QuestionContent {
  const ratePercent = sampleDigit(context.randomSource);
  const base = sampleScaledOperand(context.randomSource, sampleScale(context).exponent);
  const onePercent = base.rounded.div(100);
  return buildEstimateQuestion(context.randomSource, correctChoice, {
    premise: `Research gets ${ratePercent}% of a budget of $${formatProse(base.exact)}.`,
    describeClaim: (claimText) => `that is about $${claimText}.`,
    trueValue: base.exact.mul(ratePercent).div(100),
    method: `1% is about ${formatProse(onePercent)}, and ${ratePercent} × ${formatProse(onePercent)} = ${formatProse(onePercent.mul(ratePercent))}`,
    mistake: {
      errorExponent: 1,
      message: `You get that by taking ${ratePercent}% as 0.${ratePercent}. It is 0.0${ratePercent}.`,
    },
  });
}

export function generateCheckReportTotalQuestion(
  context: TemplateContext,
  correctChoice: EstimateChoice,
): QuestionContent {
  const firmCount = sampleDigit(context.randomSource);
  const entry = sampleOperand(context);
  const scale = sampleSmallScale(context.randomSource);
  const roundedSales = shiftPoint(entry.rounded, scale.exponent);
  return buildEstimateQuestion(context.randomSource, correctChoice, {
    premise: `Each of ${firmCount} firms reports sales of $${formatReported(entry.exact, scale)}.`,
    // Without "in full", the claim could be read in the report's scale too.
    describeClaim: (claimText) => `in full, the total is about $${claimText}.`,
    trueValue: shiftPoint(entry.exact, scale.exponent).mul(firmCount),
    method: `Each sells about $${formatProse(roundedSales)}, and ${firmCount} × ${formatProse(roundedSales)} = ${formatProse(roundedSales.mul(firmCount))}`,
    mistake: {
      errorExponent: -scale.exponent,
      message: `You get that by ignoring “in ${scale.word}s”.`,
    },
  });
}

import Fraction from 'fraction.js';

import { createRange, getElement } from '../../../utils/arrays';
import { formatNumber } from '../../../utils/numberFormat';
import type { BarSegment } from '../../figures/bar';
import { sampleInteger, sampleUntil, type RandomSource } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { computeComplementProportion } from '../chances';
import { formatProportion } from '../notation';
import { sampleReducedProportion, type Proportion } from '../parameters';
import { buildStrategyContent, type Strategy } from './strategyContent';
import {
  sampleSecondValue,
  sampleStrategyParameters,
  type Comparison,
  type StrategyParameters,
} from './strategyParameters';

const SETTINGS = [
  { subject: 'board game move', scale: 1 },
  { subject: 'plan for a market stall', scale: 10 },
  { subject: 'business deal', scale: 100 },
];

/** Amounts are in units of the setting's `scale`. */
interface Numbers {
  success: Proportion;
  gain: number;
  loss: number;
  /** Negative for a loss. */
  sureAmount: number;
}

function sampleNumbers(randomSource: RandomSource, comparison: Comparison): Numbers {
  const success = sampleReducedProportion(randomSource, [2, 3, 4, 5]);
  const { count, totalCount } = success;
  const { gainBlock, lossBlock, average } = sampleUntil(
    () => {
      const gainBlock = sampleInteger(randomSource, 2, 8);
      const lossBlock = sampleInteger(randomSource, 2, 8);
      return {
        gainBlock,
        lossBlock,
        average: count * gainBlock - (totalCount - count) * lossBlock,
      };
    },
    (candidate) => Math.abs(candidate.average) >= 2,
  );
  const sureAmount = sampleSecondValue(randomSource, comparison, {
    firstValue: average,
    mistakenValue: count * gainBlock,
    // Both amounts have the same sign, so the sign of the sure amount does not decide.
    candidates: createRange(average - 3, average + 3).filter((amount) => amount * average > 0),
  });
  return { success, gain: totalCount * gainBlock, loss: totalCount * lossBlock, sureAmount };
}

function formatDollars(amount: number): string {
  return `$${formatNumber(Math.abs(amount))}`;
}

function describeResult(amount: number): string {
  return `${formatDollars(amount)} ${amount < 0 ? 'down' : 'up'}`;
}

function formatSignedNumber(amount: number): string {
  return formatNumber(amount).replace('-', '−');
}

function formatSignedDollars(amount: number): string {
  return `${amount < 0 ? '−' : '+'}${formatDollars(amount)}`;
}

/** A gain is solid and a loss is tinted. */
function buildResultSegment(amount: number): BarSegment {
  const variant = amount < 0 ? 'tinted' : 'solid';
  return { value: Math.abs(amount), variant, blockLabel: formatSignedDollars(amount) };
}

interface AveragePart {
  value: number;
  label: string;
}

/** The bar is as long as the larger part. The smaller part cancels its end, and the rest is the average. */
function buildAverageBar(gainPart: AveragePart, lossPart: AveragePart): Strategy['bars'][number] {
  const average = gainPart.value - lossPart.value;
  const [larger, smaller] = average > 0 ? [gainPart, lossPart] : [lossPart, gainPart];
  return {
    label: 'on average',
    segments: [
      buildResultSegment(average),
      { value: smaller.value, variant: 'dashed', blockLabel: 'cancels' },
    ],
    brackets: [
      { side: 'above', start: 0, end: larger.value, label: larger.label },
      { side: 'below', start: Math.abs(average), end: larger.value, label: smaller.label },
    ],
  };
}

function buildRiskyStrategy(success: Proportion, gain: number, loss: number): Strategy {
  const failure = computeComplementProportion(success);
  const gainPart = (gain * success.count) / success.totalCount;
  const lossPart = (loss * failure.count) / failure.totalCount;
  const average = gainPart - lossPart;
  const gainProduct = `${formatProportion(success)} × ${formatNumber(gain)}`;
  const lossProduct = `${formatProportion(failure)} × ${formatNumber(loss)}`;
  return {
    description: `a ${formatProportion(success)} chance to gain ${formatDollars(gain)}, or else lose ${formatDollars(loss)}`,
    value: new Fraction(average),
    valueText: describeResult(average),
    calculation: `${gainProduct} − ${lossProduct} = ${formatSignedNumber(average)}`,
    steps: [
      `the gain averages ${gainProduct} = ${formatNumber(gainPart)}.`,
      `the loss averages ${lossProduct} = ${formatNumber(lossPart)}.`,
      `${formatNumber(gainPart)} − ${formatNumber(lossPart)} = ${formatSignedNumber(average)}, which leaves you ${describeResult(average)}.`,
    ],
    bars: [
      buildAverageBar(
        { value: gainPart, label: `Gain: ${gainProduct} = ${formatNumber(gainPart)}` },
        { value: lossPart, label: `Loss: ${lossProduct} = ${formatNumber(lossPart)}` },
      ),
    ],
  };
}

function buildSureStrategy(amount: number): Strategy {
  return {
    description: `a sure ${amount < 0 ? 'loss' : 'gain'} of ${formatDollars(amount)}`,
    value: new Fraction(amount),
    valueText: describeResult(amount),
    calculation: formatSignedNumber(amount),
    steps: [],
    bars: [{ label: 'for sure', segments: [buildResultSegment(amount)] }],
  };
}

export const expectedLossTemplate: QuestionTemplate<StrategyParameters<Numbers>> = {
  id: 'expectedLoss',
  levels: [4],
  lessonId: 'expectedValue',
  sampleParameters: ({ randomSource }) =>
    sampleStrategyParameters(randomSource, SETTINGS, (comparison) =>
      sampleNumbers(randomSource, comparison),
    ),
  buildContent({ success, gain, loss, sureAmount, presentation }) {
    const { subject, scale } = getElement(SETTINGS, presentation.settingIndex);
    const first = buildRiskyStrategy(success, gain * scale, loss * scale);
    return buildStrategyContent(
      [first, buildSureStrategy(sureAmount * scale)],
      presentation.isSwapped,
      {
        question: `Which ${subject} leaves you better off on average?`,
        principle: 'Take the average loss from the average gain.',
        mistake: {
          difference: gain * success.count - sureAmount * success.totalCount,
          message: 'That counts the possible gain, but leaves out the possible loss.',
        },
      },
    );
  },
};

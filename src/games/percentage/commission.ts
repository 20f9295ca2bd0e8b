import type { BarFigure } from '../figures/bar';
import { sampleInteger } from '../random';
import type { TemplateContext } from '../templates';
import { computePart } from './amounts';
import {
  createBaseScale,
  createBlock,
  createPartScale,
  createPartSegments,
  describeBlocks,
} from './bars/blockScale';
import { createBarFigure, formatAmount, formatRateAmount } from './bars/labels';
import { sampleRateParameters, type RateParameters } from './parameters';
import { getSetting, type SettingRanges } from './settings';

const SELLERS: readonly (SettingRanges & { subject: string })[] = [
  { subject: 'A shop assistant', baseRange: [1000, 3000, 100] },
  { subject: 'A sales agent', baseRange: [2000, 6000, 500] },
  { subject: 'A travel agent', baseRange: [3000, 6000, 500] },
  { subject: 'A market seller', baseRange: [800, 2000, 100] },
];

/** `base` is the value of the sales. */
export interface CommissionParameters extends RateParameters {
  fixedPay: number;
}

export function sampleCommissionParameters(
  context: TemplateContext,
  rates: readonly number[],
): CommissionParameters {
  const fixedPay = sampleInteger(context.randomSource, 300, 700, 50);
  return { fixedPay, ...sampleRateParameters(context, SELLERS, { rates }) };
}

export function describePayTerms(parameters: CommissionParameters): string {
  const { subject } = getSetting(SELLERS, parameters);
  return `${subject} earns $${parameters.fixedPay} a week plus ${parameters.rate}% commission on sales.`;
}

export function buildCommissionFigure(
  { rate, base, fixedPay }: CommissionParameters,
  target: 'sales' | 'pay',
): BarFigure {
  const createScale = target === 'sales' ? createBaseScale : createPartScale;
  const scale = createScale(rate, base, '$');
  const commission = computePart(rate, base);
  return createBarFigure(
    [
      {
        label: 'Sales',
        valueLabel: formatRateAmount(100, base, '$'),
        isEmphasized: target === 'sales',
        segments: createPartSegments(scale, 'solid'),
      },
      {
        label: `Pay: ${formatAmount(commission, '$')} commission + ${formatAmount(fixedPay, '$')} fixed`,
        valueLabel: formatAmount(commission + fixedPay, '$'),
        isEmphasized: target === 'pay',
        segments: [createBlock(commission, 'solid', '$'), createBlock(fixedPay, 'tinted', '$')],
      },
    ],
    describeBlocks(scale),
  );
}

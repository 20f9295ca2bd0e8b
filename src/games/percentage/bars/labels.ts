import { formatCount, formatNumber } from '../../../utils/numberFormat';
import type { Bar, BarFigure } from '../../figures/bar';
import { computePart, type Unit } from '../amounts';

export function formatAmount(amount: number, unit?: Unit): string {
  if (unit === 'points') return formatCount(amount, 'point');
  const digits = formatNumber(amount);
  if (unit === '$') return `$${digits}`;
  return unit ? `${digits} ${unit}` : digits;
}

/** `25% = $50`. */
export function formatRateAmount(rate: number, base: number, unit?: Unit): string {
  return `${rate}% = ${formatAmount(computePart(rate, base), unit)}`;
}

function listLabels({ label, valueLabel, brackets = [] }: Bar): string[] {
  const heading = [label, valueLabel].filter(Boolean).join(', ');
  return [heading, ...brackets.map((bracket) => bracket.label)].filter(Boolean);
}

/** The description lists the labels of `bars`. */
export function createBarFigure(bars: readonly Bar[], caption?: string): BarFigure {
  const subject = bars.length === 1 ? 'A bar shows' : `${bars.length} bars on one scale show`;
  const description = `${subject} ${bars.flatMap(listLabels).join('; ')}.`;
  return { kind: 'bar', description, bars, caption };
}

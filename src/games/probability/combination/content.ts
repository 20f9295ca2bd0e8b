import { computeProduct } from '../../../utils/arrays';
import { formatCount, formatNumber } from '../../../utils/numberFormat';
import { formatOrdinal } from '../../../utils/ordinals';
import type {
  PositionCount,
  PositionCountsFigure,
  PositionDivisor,
} from '../../figures/positionCounts';
import type { TemplateContent } from '../../templates';
import { computeFactorial, countPermutations, listFallingFactors } from '../counting';
import { formatFallingProduct } from '../notation';

interface CountContent extends Omit<TemplateContent, 'answer' | 'mistake'> {
  count: number;
  supportFormula: string;
  mistake: { count: number; message: string };
}

export function buildCountContent({ count, mistake, ...content }: CountContent): TemplateContent {
  return {
    ...content,
    answer: { kind: 'integer', value: String(count) },
    mistake: { value: String(mistake.count), message: mistake.message },
  };
}

/** The positions of `pickCount` picks without replacement. */
export function listFallingPositions(
  itemCount: number,
  pickCount: number,
  formatLabel = formatOrdinal,
): PositionCount[] {
  return listFallingFactors(itemCount, pickCount).map((choiceCount, index) => ({
    label: formatLabel(index),
    choiceCount,
    excludedCount: index,
  }));
}

/** One step per position, each multiplying the running product. */
export function buildProductSteps(positions: readonly PositionCount[]): string[] {
  const counts = positions.map(({ choiceCount }) => choiceCount);
  return positions.map(({ label, choiceCount }, index) => {
    const choicesText = `${label}: ${formatCount(choiceCount, 'choice')}`;
    if (index === 0) return `${choicesText}.`;
    const product = computeProduct(counts.slice(0, index));
    return `${choicesText}, so ${formatNumber(product)} × ${choiceCount} = ${formatNumber(product * choiceCount)}.`;
  });
}

export function buildPositionFigure(
  positions: readonly PositionCount[],
  { divisors = [], caption }: { divisors?: readonly PositionDivisor[]; caption?: string } = {},
): PositionCountsFigure {
  const counts = positions.map(({ choiceCount }) => choiceCount);
  const divisorValues = divisors.map(({ value }) => value);
  const expression = [counts.join(' × '), ...divisorValues].join(' ÷ ');
  const result = computeProduct(counts) / computeProduct(divisorValues);
  return {
    kind: 'positionCounts',
    description: `One box for each choice: ${expression} = ${formatNumber(result)}.`,
    positions,
    divisors,
    caption,
  };
}

/** `formatCombinationFormula(7, 3)` gives `7! ÷ (3! × 4!)`. */
export function formatCombinationFormula(itemCount: number, pickCount: number): string {
  return `${itemCount}! ÷ (${pickCount}! × ${itemCount - pickCount}!)`;
}

/** Counts the ordered picks, then divides by the orders of one group. */
export function buildCombinationSteps(itemCount: number, pickCount: number): string[] {
  const orderedCount = countPermutations(itemCount, pickCount);
  const orderCount = computeFactorial(pickCount);
  return [
    `Pick ${pickCount} in order: ${formatFallingProduct(itemCount, pickCount)} = ${formatNumber(orderedCount)}.`,
    `The same ${pickCount} come in ${formatFallingProduct(pickCount, pickCount)} = ${orderCount} orders.`,
    `Count them once: ${formatNumber(orderedCount)} ÷ ${orderCount} = ${orderedCount / orderCount}.`,
  ];
}

export function buildCombinationFigure(
  itemCount: number,
  pickCount: number,
  caption: string,
): PositionCountsFigure {
  return buildPositionFigure(listFallingPositions(itemCount, pickCount), {
    divisors: [{ value: computeFactorial(pickCount), label: 'Orders' }],
    caption,
  });
}

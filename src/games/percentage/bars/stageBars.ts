import type { Bar, BarFigure } from '../../figures/bar';
import { computePart, type Unit } from '../amounts';
import type { RatePair } from '../parameters';
import {
  createBaseScale,
  createBlock,
  createPartScale,
  createSegments,
  type BlockScale,
} from './blockScale';
import { createBarFigure, formatAmount } from './labels';

/** An amount that changes twice. */
interface Stages {
  base: number;
  unit?: Unit;
  /** Each stage's amount as a rate of the amount before it: 80 after a fall of 20%. */
  resultRates: RatePair;
  labels: readonly [base: string, firstStage: string, secondStage: string];
  /** The amount that the question asks for. */
  target: 'base' | 'result';
}

export function buildBaseBar(label: string, scale: BlockScale, isEmphasized: boolean): Bar {
  return {
    label,
    valueLabel: formatAmount(scale.base, scale.unit),
    isEmphasized,
    segments: createSegments(scale, [0, 100], isEmphasized ? 'solid' : 'outlined'),
  };
}

/** A stage that subtracts the fixed amount `deduction`, which leaves `result`. */
export function buildDeductionBar(
  label: string,
  result: number,
  deduction: number,
  unit?: Unit,
): Bar {
  return {
    label,
    valueLabel: formatAmount(result, unit),
    segments: [createBlock(result, 'tinted', unit), createBlock(deduction, 'dashed', unit)],
  };
}

/** In blocks of the amount before the stage. Removed blocks are dashed. */
export function buildStageBar(label: string, scale: BlockScale, isEmphasized: boolean): Bar {
  const { rate, base, unit } = scale;
  const changedSegments =
    rate > 100
      ? createSegments(scale, [100, rate], 'tinted')
      : createSegments(scale, [rate, 100], 'dashed');
  const keptVariant = rate > 100 ? 'outlined' : 'tinted';
  return {
    label,
    valueLabel: formatAmount(computePart(rate, base), unit),
    isEmphasized,
    segments: [
      ...createSegments(scale, [0, Math.min(rate, 100)], isEmphasized ? 'solid' : keptVariant),
      ...changedSegments,
    ],
  };
}

export function buildStageBars({
  base,
  unit,
  resultRates,
  labels,
  target,
}: Stages): [Bar, Bar, Bar] {
  const [firstRate, secondRate] = resultRates;
  const isReverse = target === 'base';
  const createScale = isReverse ? createBaseScale : createPartScale;
  const firstScale = createScale(firstRate, base, unit);
  const secondScale = createScale(secondRate, computePart(firstRate, base), unit);
  return [
    buildBaseBar(labels[0], firstScale, isReverse),
    buildStageBar(labels[1], firstScale, false),
    buildStageBar(labels[2], secondScale, !isReverse),
  ];
}

export function buildStageFigure(stages: Stages): BarFigure {
  return createBarFigure(buildStageBars(stages));
}

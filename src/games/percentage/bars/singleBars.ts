import type { BarFigure } from '../../figures/bar';
import type { ChangeNames, PartNames } from '../settings';
import {
  createBracket,
  createPartSegments,
  createSegments,
  describeBlocks,
  type BlockScale,
} from './blockScale';
import { createBarFigure } from './labels';

/** The base, with its part at the left. `target` names the amount that the question asks for. */
export function buildPartFigure(
  scale: BlockScale,
  names: PartNames,
  target: keyof PartNames,
): BarFigure {
  const brackets = [
    { ...createBracket(scale, 'above', [0, 100], names.base), isEmphasized: target === 'base' },
    {
      ...createBracket(scale, 'below', [0, scale.rate], names.part),
      isEmphasized: target === 'part',
    },
  ];
  const segments = createPartSegments(scale, 'solid');
  return createBarFigure([{ segments, brackets }], describeBlocks(scale));
}

/** The base, with its part removed from the right. */
export function buildDecreaseFigure(
  scale: BlockScale,
  names: ChangeNames,
  target: keyof ChangeNames,
): BarFigure {
  const resultRange = [0, 100 - scale.rate] as const;
  const partRange = [100 - scale.rate, 100] as const;
  const segments = [
    ...createSegments(scale, resultRange, target === 'part' ? 'outlined' : 'solid'),
    ...createSegments(scale, partRange, target === 'part' ? 'solid' : 'dashed'),
  ];
  const brackets = [
    { ...createBracket(scale, 'above', [0, 100], names.base), isEmphasized: target === 'base' },
    {
      ...createBracket(scale, 'below', resultRange, names.result),
      isEmphasized: target === 'result',
    },
    { ...createBracket(scale, 'below', partRange, names.part), isEmphasized: target === 'part' },
  ];
  return createBarFigure([{ segments, brackets }], describeBlocks(scale));
}

/** The base, with its part added at the right. */
export function buildIncreaseFigure(
  scale: BlockScale,
  names: ChangeNames,
  target: keyof ChangeNames,
): BarFigure {
  const resultRange = [0, 100 + scale.rate] as const;
  const partRange = [100, 100 + scale.rate] as const;
  const segments = [
    ...createSegments(scale, [0, 100], target === 'part' ? 'outlined' : 'solid'),
    ...createSegments(scale, partRange, target === 'part' ? 'solid' : 'tinted'),
  ];
  const brackets = [
    { ...createBracket(scale, 'above', [0, 100], names.base), isEmphasized: target === 'base' },
    { ...createBracket(scale, 'above', partRange, names.part), isEmphasized: target === 'part' },
    {
      ...createBracket(scale, 'below', resultRange, names.result),
      isEmphasized: target === 'result',
    },
  ];
  return createBarFigure([{ segments, brackets }], describeBlocks(scale));
}

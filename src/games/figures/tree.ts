import type { BaseFigure } from './base';

export interface TreeBranch {
  /** One or two short words. */
  label: string;
  /** The unreduced chance of this branch, given its parent, is `count / totalCount`. */
  count: number;
  totalCount: number;
  /** Absent at a leaf. A path can end early, once its result is decided. */
  branches?: readonly TreeBranch[];
  /** Leaves only: the path to this leaf counts towards the answer. */
  isMarked?: boolean;
  /** Leaves only: a given fact rules this path out. */
  isExcluded?: boolean;
}

/** At most 3 stages and 5 leaves fit a phone. Each leaf shows the product along its path. */
export interface TreeFigure extends BaseFigure {
  kind: 'tree';
  branches: readonly TreeBranch[];
  /** If set, branches show percentages, and each leaf shows its part of this many cases. */
  populationSize?: number;
  caption?: string;
}

import { computeSum, countMatches, getElement } from '../../utils/arrays';
import type { TreeBranch } from '../figures/tree';
import type { Proportion } from './parameters';
import type { DrawSetting, TrialSetting } from './settings';
import { capitalizeText } from './wording';

/** The index of the outcome at each stage so far. */
type Path = readonly number[];

interface PathRules {
  isLeaf(path: Path): boolean;
  isMarked(path: Path): boolean;
}

export function countOutcome(path: Path, outcomeIndex: number): number {
  return countMatches(path, (index) => index === outcomeIndex);
}

/** `listOutcomes` gives the equally likely cases that follow `path`. A count of 0 has no branch. */
export function buildBranches(
  listOutcomes: (path: Path) => readonly { label: string; count: number }[],
  rules: PathRules,
  parentPath: Path = [],
): TreeBranch[] {
  const outcomes = listOutcomes(parentPath);
  const totalCount = computeSum(outcomes.map(({ count }) => count));
  return outcomes.flatMap(({ label, count }, index): TreeBranch[] => {
    if (count === 0) return [];
    const path = [...parentPath, index];
    return rules.isLeaf(path)
      ? [{ label, count, totalCount, isMarked: rules.isMarked(path) }]
      : [{ label, count, totalCount, branches: buildBranches(listOutcomes, rules, path) }];
  });
}

/** An outcome's index is the index of its kind in `counts`. */
export function buildDrawBranches(
  { kinds }: DrawSetting,
  counts: readonly number[],
  rules: PathRules & { isReplaced?: boolean },
): TreeBranch[] {
  const listOutcomes = (path: Path) =>
    counts.map((count, index) => ({
      label: capitalizeText(getElement(kinds, index)),
      count: rules.isReplaced ? count : count - countOutcome(path, index),
    }));
  return buildBranches(listOutcomes, rules);
}

export const SUCCESS_INDEX = 0;
export const FAILURE_INDEX = 1;

export function buildTrialBranches(
  { successLabel, failureLabel }: Pick<TrialSetting, 'successLabel' | 'failureLabel'>,
  { count, totalCount }: Proportion,
  rules: PathRules,
): TreeBranch[] {
  const outcomes = [
    { label: successLabel, count },
    { label: failureLabel, count: totalCount - count },
  ];
  return buildBranches(() => outcomes, rules);
}

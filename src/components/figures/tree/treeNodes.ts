import type { TreeBranch, TreeFigure } from '../../../games/figures/tree';
import { computeSum } from '../../../utils/arrays';
import { formatNumber } from '../../../utils/numberFormat';
import type { CellVariant } from '../cellStyle';

export interface TreeNode {
  label: string;
  chanceLabel: string;
  /** Leaves only: the product along the path. */
  resultLabel?: string;
  stageIndex: number;
  /** Each leaf has its own row, and a parent is midway between its children. */
  rowPosition: number;
  /** True on the path to a marked leaf. */
  isMarked: boolean;
  variant: CellVariant;
  children: readonly TreeNode[];
}

export function computeMeanRowPosition(nodes: readonly TreeNode[]): number {
  return computeSum(nodes.map(({ rowPosition }) => rowPosition)) / nodes.length;
}

export function flattenNodes(nodes: readonly TreeNode[]): TreeNode[] {
  return nodes.flatMap((node) => [node, ...flattenNodes(node.children)]);
}

function hasExcludedLeaf(branches: readonly TreeBranch[]): boolean {
  return branches.some((branch) => branch.isExcluded ?? hasExcludedLeaf(branch.branches ?? []));
}

/** In a conditional tree, the leaves that remain possible are highlighted: they are the new whole. */
function getUnmarkedVariant(branch: TreeBranch, isConditional: boolean): CellVariant {
  if (branch.isExcluded) return 'dashed';
  return isConditional && !branch.branches ? 'tinted' : 'outlined';
}

/** The nodes of the first stage, each with its descendants. */
export function buildTreeNodes({ branches, populationSize }: TreeFigure): TreeNode[] {
  const isConditional = hasExcludedLeaf(branches);
  let leafCount = 0;

  function formatChance(count: number, totalCount: number): string {
    return populationSize === undefined
      ? `${formatNumber(count)}/${formatNumber(totalCount)}`
      : `${(100 * count) / totalCount}%`;
  }

  function formatResult(count: number, totalCount: number): string {
    return populationSize === undefined
      ? formatChance(count, totalCount)
      : formatNumber((populationSize * count) / totalCount);
  }

  function buildNode(
    branch: TreeBranch,
    stageIndex: number,
    parentCount: number,
    parentTotalCount: number,
  ): TreeNode {
    const count = parentCount * branch.count;
    const totalCount = parentTotalCount * branch.totalCount;
    const children = (branch.branches ?? []).map((child) =>
      buildNode(child, stageIndex + 1, count, totalCount),
    );
    const isLeaf = children.length === 0;
    const isMarked = branch.isMarked ?? children.some((child) => child.isMarked);
    return {
      label: branch.label,
      chanceLabel: formatChance(branch.count, branch.totalCount),
      resultLabel: isLeaf ? formatResult(count, totalCount) : undefined,
      stageIndex,
      rowPosition: isLeaf ? leafCount++ : computeMeanRowPosition(children),
      isMarked,
      variant: isMarked ? 'solid' : getUnmarkedVariant(branch, isConditional),
      children,
    };
  }

  return branches.map((branch) => buildNode(branch, 0, 1, 1));
}

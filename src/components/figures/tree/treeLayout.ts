import { BORDER_WIDTH, FIGURE_SIZE, SPACE } from '../../../constants/theme';
import type { TreeFigure } from '../../../games/figures/tree';
import { computeSum, createRange, getElement } from '../../../utils/arrays';
import { formatNumber } from '../../../utils/numberFormat';
import { estimateLabelWidth, estimateMaxLabelWidth, getLabelHeight } from '../labelMetrics';
import { buildTreeNodes, computeMeanRowPosition, flattenNodes, type TreeNode } from './treeNodes';

export const NODE_HEIGHT = FIGURE_SIZE.cellSmall + SPACE.xs;
const ROW_HEIGHT = FIGURE_SIZE.cellMedium;
const MAX_EDGE_GROWTH = FIGURE_SIZE.cellLarge;
const MAX_NODE_GROWTH = SPACE.md;
// The fraction of a stage's spare width that widens its nodes.
const NODE_GROWTH_RATIO = 0.25;

interface Point {
  x: number;
  y: number;
}

export interface PositionedNode extends TreeNode {
  /** The edge runs from the parent's right end to this node's left end. */
  edgeStart: Point;
  edgeEnd: Point;
  chanceLabelCenter: Point;
  width: number;
}

interface TreeLayout {
  width: number;
  height: number;
  root: { y: number; width: number; label?: string };
  nodes: PositionedNode[];
  /** The left end of the leaves' results. */
  resultX: number;
}

function computeNodeWidth(labels: readonly string[]): number {
  return Math.max(NODE_HEIGHT, estimateMaxLabelWidth(labels) + SPACE.md);
}

/** The minimum widths of each stage. */
function measureStages(nodes: readonly TreeNode[]) {
  const lastStageIndex = Math.max(...nodes.map(({ stageIndex }) => stageIndex));
  return createRange(0, lastStageIndex).map((index) => {
    const stageNodes = nodes.filter(({ stageIndex }) => stageIndex === index);
    return {
      edgeWidth: estimateMaxLabelWidth(stageNodes.map((node) => node.chanceLabel)) + SPACE.xs,
      nodeWidth: computeNodeWidth(stageNodes.map(({ label }) => label)),
    };
  });
}

/** A label lies outside its fan of edges: above a rising edge, and below a falling one. */
function positionChanceLabel(label: string, start: Point, end: Point): Point {
  const halfWidth = estimateLabelWidth(label) / 2;
  const slope = (end.y - start.y) / (end.x - start.x);
  const clearance = Math.abs(slope) * halfWidth + getLabelHeight() / 2;
  return {
    x: slope === 0 ? end.x - halfWidth - BORDER_WIDTH.emphasis : (start.x + end.x) / 2,
    y: (start.y + end.y) / 2 + (slope > 0 ? clearance : -clearance),
  };
}

function computeRowY(rowPosition: number): number {
  return getLabelHeight() + rowPosition * ROW_HEIGHT;
}

export function computeTreeLayout(figure: TreeFigure, availableWidth: number): TreeLayout {
  const firstNodes = buildTreeNodes(figure);
  const allNodes = flattenNodes(firstNodes);
  const stages = measureStages(allNodes);
  const resultLabels = allNodes.flatMap(({ resultLabel }) => resultLabel ?? []);
  const resultWidth = estimateMaxLabelWidth(resultLabels, 'value');
  const rootLabel =
    figure.populationSize === undefined ? undefined : formatNumber(figure.populationSize);
  const root = {
    y: computeRowY(computeMeanRowPosition(firstNodes)),
    width: rootLabel === undefined ? BORDER_WIDTH.emphasis : computeNodeWidth([rootLabel]),
    label: rootLabel,
  };

  const stagesWidth = computeSum(stages.map(({ edgeWidth, nodeWidth }) => edgeWidth + nodeWidth));
  const minWidth = root.width + stagesWidth + SPACE.sm + resultWidth;
  const spareWidth = Math.floor(Math.max(0, availableWidth - minWidth) / stages.length);
  const nodeGrowth = Math.min(MAX_NODE_GROWTH, spareWidth * NODE_GROWTH_RATIO);
  const edgeGrowth = Math.min(MAX_EDGE_GROWTH, spareWidth - nodeGrowth);

  function positionNodes(nodes: readonly TreeNode[], edgeStart: Point): PositionedNode[] {
    return nodes.flatMap((node) => {
      const { edgeWidth, nodeWidth } = getElement(stages, node.stageIndex);
      const edgeEnd = { x: edgeStart.x + edgeWidth + edgeGrowth, y: computeRowY(node.rowPosition) };
      const width = nodeWidth + nodeGrowth;
      const chanceLabelCenter = positionChanceLabel(node.chanceLabel, edgeStart, edgeEnd);
      return [
        { ...node, edgeStart, edgeEnd, chanceLabelCenter, width },
        ...positionNodes(node.children, { x: edgeEnd.x + width, y: edgeEnd.y }),
      ];
    });
  }

  const width = minWidth + stages.length * (nodeGrowth + edgeGrowth);
  return {
    width,
    height: computeRowY(resultLabels.length - 1) + ROW_HEIGHT / 2,
    root,
    nodes: positionNodes(firstNodes, { x: root.width, y: root.y }),
    resultX: width - resultWidth,
  };
}

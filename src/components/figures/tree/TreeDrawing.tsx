import { SPACE } from '../../../constants/theme';
import type { TreeFigure } from '../../../games/figures/tree';
import { CaptionedCanvas } from '../CaptionedCanvas';
import type { DrawingProps } from '../FigureCanvas';
import { FigureCell } from '../FigureCell';
import { FigureLabel } from '../FigureLabel';
import { FigurePath } from '../FigurePath';
import { computeTreeLayout, NODE_HEIGHT, type PositionedNode } from './treeLayout';

function buildEdgePath(nodes: readonly PositionedNode[]): string {
  return nodes
    .map(({ edgeStart, edgeEnd }) => `M${edgeStart.x} ${edgeStart.y}L${edgeEnd.x} ${edgeEnd.y}`)
    .join('');
}

/** Joins each leaf that ends before the last stage to its result. */
function buildLeaderPath(nodes: readonly PositionedNode[], resultX: number): string {
  const endX = resultX - SPACE.sm;
  return nodes
    .filter(({ children, edgeEnd, width }) => children.length === 0 && edgeEnd.x + width < endX)
    .map(({ edgeEnd, width }) => `M${edgeEnd.x + width + SPACE.xs} ${edgeEnd.y}H${endX}`)
    .join('');
}

function BranchNode({ node, resultX }: { node: PositionedNode; resultX: number }) {
  const { edgeEnd, isMarked } = node;
  const color = isMarked ? 'accent' : 'textSecondary';
  return (
    <>
      <FigureLabel {...node.chanceLabelCenter} variant={isMarked ? 'label' : 'note'} color={color}>
        {node.chanceLabel}
      </FigureLabel>
      <FigureCell
        x={edgeEnd.x}
        y={edgeEnd.y - NODE_HEIGHT / 2}
        width={node.width}
        height={NODE_HEIGHT}
        variant={node.variant}
        isRound
        label={node.label}
      />
      {node.resultLabel !== undefined && (
        <FigureLabel
          x={resultX}
          y={edgeEnd.y}
          anchor="start"
          variant={isMarked || node.variant === 'tinted' ? 'value' : 'note'}
          color={color}
        >
          {node.resultLabel}
        </FigureLabel>
      )}
    </>
  );
}

export function TreeDrawing({ figure, width }: DrawingProps<TreeFigure>) {
  const { root, nodes, resultX, ...size } = computeTreeLayout(figure, width);
  return (
    <CaptionedCanvas {...size} caption={figure.caption}>
      <FigurePath data={buildLeaderPath(nodes, resultX)} isDashed />
      <FigurePath data={buildEdgePath(nodes.filter(({ isMarked }) => !isMarked))} />
      <FigurePath data={buildEdgePath(nodes.filter(({ isMarked }) => isMarked))} isEmphasized />
      {root.label !== undefined && (
        <FigureCell
          x={0}
          y={root.y - NODE_HEIGHT / 2}
          width={root.width}
          height={NODE_HEIGHT}
          variant="outlined"
          isRound
          label={root.label}
        />
      )}
      {nodes.map((node, index) => (
        <BranchNode key={index} node={node} resultX={resultX} />
      ))}
    </CaptionedCanvas>
  );
}

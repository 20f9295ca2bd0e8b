import { SPACE } from '../../../constants/theme';
import type { PowerLineFigure, PowerLinePoint } from '../../../games/figures/powerLine';
import { createRange, getElement } from '../../../utils/arrays';
import { clampNumber } from '../../../utils/clamp';
import type { ColorName } from '../../../utils/colors';
import { formatPower } from '../../../utils/numberFormat';
import type { FigureLabelProps } from '../FigureLabel';
import { estimateLabelWidth, estimateMaxLabelWidth, getLabelHeight } from '../labelMetrics';

const LINE_HEIGHT = getLabelHeight();
// The padding reserves height for the raised minus of a negative exponent.
const TITLE_HEIGHT = LINE_HEIGHT + SPACE.xs;
const POINT_LABEL_HEIGHT = TITLE_HEIGHT + getLabelHeight('value');
const ARC_HEIGHT = SPACE.xl;
// The padding reserves height for the arrowhead at the top of an arc.
const STEP_HEIGHT = ARC_HEIGHT + SPACE.xs;
const AXIS_Y = POINT_LABEL_HEIGHT + SPACE.md + LINE_HEIGHT + STEP_HEIGHT;
const TICK_LABEL_Y = AXIS_Y + SPACE.md;

/** `tickLines` holds the lines of each tick's label. */
function measureAxis(tickLines: readonly string[][]) {
  const labelWidth = estimateMaxLabelWidth([...tickLines.flat(), '×10'], 'note') + SPACE.xs;
  return { tickLines, margin: labelWidth / 2, minWidth: labelWidth * tickLines.length };
}

/** Uses the first that fits: each label on one line, one word a line, or powers of ten. */
function selectAxis({ ticks }: PowerLineFigure, availableWidth: number) {
  const axes = [
    measureAxis(ticks.map(({ label }) => [label])),
    measureAxis(ticks.map(({ label }) => label.split(' '))),
  ];
  return (
    axes.find(({ minWidth }) => minWidth <= availableWidth) ??
    measureAxis(ticks.map(({ exponent }) => [formatPower(10, exponent)]))
  );
}

function measurePoint({ title, label }: PowerLinePoint): number {
  return Math.max(estimateLabelWidth(title, 'note'), estimateLabelWidth(label, 'value')) + SPACE.sm;
}

/** Moves the centres of two labels apart until they neither overlap nor leave `width`. */
function separateLabels(
  left: { x: number; width: number },
  right: { x: number; width: number },
  width: number,
) {
  const minDistance = (left.width + right.width) / 2;
  const overlap = Math.max(0, minDistance - (right.x - left.x));
  const maxRightX = width - right.width / 2;
  const leftX = Math.max(left.width / 2, Math.min(left.x - overlap / 2, maxRightX - minDistance));
  return { leftX, rightX: clampNumber(right.x, leftX + minDistance, maxRightX) };
}

function positionPointLabels(
  point: PowerLinePoint,
  x: number,
  color: ColorName,
): FigureLabelProps[] {
  return [
    { x, y: TITLE_HEIGHT / 2, variant: 'note', color: 'textSecondary', children: point.title },
    {
      x,
      y: (TITLE_HEIGHT + POINT_LABEL_HEIGHT) / 2,
      variant: 'value',
      color,
      children: point.label,
    },
  ];
}

/** The line is straight if the point is under its label. */
function buildLeaderPath(labelX: number, pointX: number): string {
  const startX = Math.abs(labelX - pointX) <= SPACE.lg ? pointX : labelX;
  return `M${startX} ${POINT_LABEL_HEIGHT}v${SPACE.sm}H${pointX}V${AXIS_Y}`;
}

export function computePowerLineLayout(figure: PowerLineFigure, availableWidth: number) {
  const { ticks, start, end, stepCount } = figure;
  const { tickLines, margin, minWidth } = selectAxis(figure, availableWidth);
  const width = Math.max(availableWidth, minWidth, measurePoint(start) + measurePoint(end));
  const tickSpacing = (width - 2 * margin) / (ticks.length - 1);
  const getX = (exponent: number) =>
    margin + (exponent - getElement(ticks, 0).exponent) * tickSpacing;

  const startBox = { x: getX(Math.log10(start.value)), width: measurePoint(start) };
  const endBox = { x: getX(Math.log10(end.value)), width: measurePoint(end) };
  const isAscending = start.value <= end.value;
  const { leftX, rightX } = isAscending
    ? separateLabels(startBox, endBox, width)
    : separateLabels(endBox, startBox, width);
  const [startLabelX, endLabelX] = isAscending ? [leftX, rightX] : [rightX, leftX];

  const stepWidth = Math.sign(stepCount) * tickSpacing;
  const stepXs = createRange(0, Math.abs(stepCount) - 1).map(
    (index) => startBox.x + index * stepWidth,
  );
  const stepLabels = stepXs.map((x): FigureLabelProps => ({
    x: x + stepWidth / 2,
    y: AXIS_Y - STEP_HEIGHT - LINE_HEIGHT / 2,
    color: 'accent',
    children: stepCount > 0 ? '×10' : '÷10',
  }));
  const tickLabels = ticks.flatMap(({ exponent }, tickIndex) =>
    getElement(tickLines, tickIndex).map((line, lineIndex): FigureLabelProps => ({
      x: getX(exponent),
      y: TICK_LABEL_Y + (lineIndex + 0.5) * LINE_HEIGHT,
      variant: 'note',
      color: 'textSecondary',
      children: line,
    })),
  );

  return {
    width,
    height: TICK_LABEL_Y + LINE_HEIGHT * Math.max(...tickLines.map((lines) => lines.length)),
    axisY: AXIS_Y,
    startX: startBox.x,
    endX: endBox.x,
    axisPath: [
      `M0 ${AXIS_Y}H${width}`,
      ...ticks.map(({ exponent }) => `M${getX(exponent)} ${AXIS_Y - SPACE.xs}v${SPACE.sm}`),
      buildLeaderPath(startLabelX, startBox.x),
      buildLeaderPath(endLabelX, endBox.x),
    ].join(''),
    // A quadratic curve rises half as far as its control point.
    stepPath: stepXs
      .map((x) => `M${x} ${AXIS_Y}q${stepWidth / 2} ${-2 * ARC_HEIGHT} ${stepWidth} 0`)
      .join(''),
    arrowTips: stepXs.map((x) => ({
      x: x + (stepWidth + Math.sign(stepCount) * SPACE.xs) / 2,
      y: AXIS_Y - ARC_HEIGHT,
    })),
    labels: [
      ...positionPointLabels(start, startLabelX, 'accent'),
      ...positionPointLabels(end, endLabelX, 'text'),
      ...stepLabels,
      ...tickLabels,
    ],
  };
}

import type { ComponentProps } from 'react';

import { SPACE } from '../../../constants/theme';
import type { PowerLineFigure, PowerLinePoint } from '../../../games/figures/powerLine';
import { createRange, getElement } from '../../../utils/arrays';
import type { ColorName } from '../../../utils/colors';
import { formatPower } from '../../../utils/numberFormat';
import type { FigureLabel } from '../FigureLabel';
import { estimateLabelWidth, estimateMaxLabelWidth, getLabelHeight } from '../labelMetrics';

type Label = ComponentProps<typeof FigureLabel>;

const LINE_HEIGHT = getLabelHeight();
// The padding reserves height for the raised minus of a negative exponent.
const TITLE_HEIGHT = LINE_HEIGHT + SPACE.xs;
const POINT_LABEL_HEIGHT = TITLE_HEIGHT + getLabelHeight('value');
const ARC_HEIGHT = SPACE.xl;
const AXIS_Y = POINT_LABEL_HEIGHT + SPACE.md + LINE_HEIGHT + ARC_HEIGHT;
const TICK_LABEL_Y = AXIS_Y + SPACE.md;

/** `tickLines` holds the lines of each tick's label. */
function measureAxis(tickLines: readonly string[][]) {
  const labelWidth = estimateMaxLabelWidth([...tickLines.flat(), '×10'], 'note') + SPACE.xs;
  return { tickLines, margin: labelWidth / 2, minWidth: labelWidth * tickLines.length };
}

/** Ticks are labelled as powers where their own labels, one word a line, do not fit. */
function selectAxis({ ticks }: PowerLineFigure, availableWidth: number) {
  const axis = measureAxis(ticks.map(({ label }) => label.split(' ')));
  if (axis.minWidth <= availableWidth) return axis;
  return measureAxis(ticks.map(({ exponent }) => [formatPower(10, exponent)]));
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
  return { leftX, rightX: Math.min(maxRightX, Math.max(right.x, leftX + minDistance)) };
}

function positionPointLabels(point: PowerLinePoint, x: number, color: ColorName): Label[] {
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

function buildLeaderPath(labelX: number, pointX: number): string {
  return `M${labelX} ${POINT_LABEL_HEIGHT}v${SPACE.sm}H${pointX}V${AXIS_Y}`;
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
  const stepLabels = stepXs.map((x): Label => ({
    x: x + stepWidth / 2,
    y: AXIS_Y - ARC_HEIGHT - LINE_HEIGHT / 2,
    color: 'accent',
    children: stepCount > 0 ? '×10' : '÷10',
  }));
  const tickLabels = ticks.flatMap(({ exponent }, tickIndex) =>
    getElement(tickLines, tickIndex).map((line, lineIndex): Label => ({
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
    labels: [
      ...positionPointLabels(start, startLabelX, 'accent'),
      ...positionPointLabels(end, endLabelX, 'text'),
      ...stepLabels,
      ...tickLabels,
    ],
  };
}

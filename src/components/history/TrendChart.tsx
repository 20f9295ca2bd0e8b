import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';

import { BORDER_WIDTH, SIZE, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { formatNumber } from '../../utils/numberFormat';
import { layoutStyles } from '../ui/layoutStyles';
import { ThemedText, type ThemedTextProps } from '../ui/ThemedText';

const TICK_RATIOS = [1, 0.5, 0];
const MAX_MARKER_COUNT = 16;
const MARKER_RADIUS = SPACE.xs;
const PLOT_INSET = SPACE.md;

interface PlotProps {
  /** Each value as a fraction of the axis, oldest first. */
  ratios: readonly number[];
}

/** Stretches to the height of the tick labels beside it, which depends on the text size. */
function Plot({ ratios }: PlotProps) {
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const lastIndex = ratios.length - 1;
  const tickHeight = height / TICK_RATIOS.length;
  const getX = (index: number) =>
    lastIndex === 0 ? width / 2 : PLOT_INSET + (index / lastIndex) * (width - 2 * PLOT_INSET);
  const getY = (ratio: number) => tickHeight / 2 + (1 - ratio) * (height - tickHeight);
  const points = ratios.map((ratio, index) => ({
    index,
    x: getX(index),
    y: getY(ratio),
  }));
  const markedPoints = points.length <= MAX_MARKER_COUNT ? points : points.slice(-1);

  return (
    <View style={layoutStyles.fill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {TICK_RATIOS.map((tick) => (
          <Line
            key={tick}
            x2={width}
            y1={getY(tick)}
            y2={getY(tick)}
            stroke={tick === 0 ? colors.controlBorder : colors.track}
            strokeWidth={BORDER_WIDTH.hairline}
          />
        ))}
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.accent}
          strokeWidth={BORDER_WIDTH.emphasis}
          strokeLinejoin="round"
        />
        {markedPoints.map(({ index, x, y }) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={MARKER_RADIUS}
            fill={index === lastIndex ? colors.accent : colors.surface}
            stroke={colors.accent}
            strokeWidth={BORDER_WIDTH.emphasis}
          />
        ))}
      </Svg>
    </View>
  );
}

function AxisLabel(props: ThemedTextProps) {
  return <ThemedText variant="caption" color="textSecondary" {...props} />;
}

interface TrendChartProps {
  /** From 0 to `axisMax`, oldest first. */
  values: readonly number[];
  axisMax: number;
  tickSuffix: string;
  /** The first and last date, or one date for a single point. */
  dateLabels: readonly string[];
}

export function TrendChart({
  values,
  axisMax,
  tickSuffix,
  dateLabels: [firstDate, lastDate],
}: TrendChartProps) {
  const [axisWidth, setAxisWidth] = useState(0);
  return (
    <View>
      <View style={styles.plotRow}>
        <View onLayout={(event) => setAxisWidth(event.nativeEvent.layout.width)}>
          {TICK_RATIOS.map((tick) => (
            <View key={tick} style={styles.tick}>
              <AxisLabel isTabular>{`${formatNumber(tick * axisMax)}${tickSuffix}`}</AxisLabel>
            </View>
          ))}
        </View>
        <Plot ratios={values.map((value) => value / axisMax)} />
      </View>
      <View style={[styles.dateAxis, { marginLeft: axisWidth }]}>
        <AxisLabel isCentered={!lastDate} style={layoutStyles.fill}>
          {firstDate}
        </AxisLabel>
        {lastDate && <AxisLabel style={[layoutStyles.fill, styles.lastDate]}>{lastDate}</AxisLabel>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plotRow: { flexDirection: 'row' },
  tick: {
    minHeight: SIZE.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACE.sm,
  },
  dateAxis: { flexDirection: 'row', gap: SPACE.xs },
  lastDate: { textAlign: 'right' },
});

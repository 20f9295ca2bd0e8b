import { Text } from 'react-native-svg';

import { FIGURE_TEXT_VARIANTS } from '../../constants/figureTheme';
import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../utils/colors';
import type { LabelVariant } from './labelMetrics';

// Half of Geist's cap height, in ems.
const BASELINE_OFFSET = 0.355;

interface FigureLabelProps {
  x: number;
  /** The vertical centre of the line. */
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  variant?: LabelVariant;
  color?: ColorName;
  children: string;
}

/** One line of text. All text in a figure is drawn by this component. */
export function FigureLabel({
  x,
  y,
  anchor = 'middle',
  variant = 'label',
  color = 'text',
  children,
}: FigureLabelProps) {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = FIGURE_TEXT_VARIANTS[variant];
  return (
    <Text
      x={x}
      y={y + fontSize * BASELINE_OFFSET}
      textAnchor={anchor}
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={colors[color]}
    >
      {children}
    </Text>
  );
}

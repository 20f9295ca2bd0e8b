import { Path } from 'react-native-svg';

import { BORDER_WIDTH, FIGURE_DASH_PATTERN, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

const ARROWHEAD_SIZE = SPACE.xs + BORDER_WIDTH.hairline;

/** Path data for an open arrowhead whose tip is at (`x`, `y`). */
export function buildArrowhead(x: number, y: number, direction: 'left' | 'right' | 'down'): string {
  const size = ARROWHEAD_SIZE;
  if (direction === 'down') return `M${x - size} ${y - size}L${x} ${y}L${x + size} ${y - size}`;
  const baseX = direction === 'right' ? x - size : x + size;
  return `M${baseX} ${y - size}L${x} ${y}L${baseX} ${y + size}`;
}

interface FigurePathProps {
  /** SVG path data. One path can hold many lines, and is one native view. */
  data: string;
  /** Thicker, and in the accent colour. */
  isEmphasized?: boolean;
  isDashed?: boolean;
}

export function FigurePath({ data, isEmphasized, isDashed }: FigurePathProps) {
  const { colors } = useTheme();
  return (
    <Path
      d={data}
      fill="none"
      stroke={isEmphasized ? colors.accent : colors.controlBorder}
      strokeWidth={isEmphasized ? BORDER_WIDTH.emphasis : BORDER_WIDTH.hairline}
      strokeDasharray={isDashed ? FIGURE_DASH_PATTERN : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

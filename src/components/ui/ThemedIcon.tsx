import type { ComponentProps } from 'react';

import { FONT_SCALE_LIMIT, SIZE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { clampNumber } from '../../utils/clamp';
import type { ColorName } from '../../utils/colors';
import type { Icon } from './icons';

interface ThemedIconProps extends Pick<ComponentProps<Icon>, 'weight'> {
  icon: Icon;
  /** The size at 100% text. */
  size?: number;
  color?: ColorName;
}

export function useIconScale(): number {
  return clampNumber(useTheme().fontScale, 1, FONT_SCALE_LIMIT.icon);
}

/** An icon that grows with the text size. */
export function ThemedIcon({
  icon: IconComponent,
  size = SIZE.icon,
  color = 'text',
  weight,
}: ThemedIconProps) {
  const { colors } = useTheme();
  const iconScale = useIconScale();
  return <IconComponent size={size * iconScale} color={colors[color]} weight={weight} />;
}

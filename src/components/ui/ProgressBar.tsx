import { View } from 'react-native';
import { Bar, type BarPropTypes } from 'react-native-progress';

import { BORDER_WIDTH, SIZE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface ProgressBarProps extends Pick<
  BarPropTypes,
  'height' | 'animationType' | 'animationConfig'
> {
  label: string;
  /** From 0 to 1. */
  progress: number;
  /** What a screen reader speaks as the value. */
  valueText: string;
}

export function ProgressBar({
  label,
  valueText,
  height = SIZE.progressBar,
  ...barProps
}: ProgressBarProps) {
  const { colors, isHighContrast, isReducedMotion } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} aria-valuetext={valueText}>
      <Bar
        width={null}
        height={height}
        borderRadius={height}
        borderWidth={isHighContrast ? BORDER_WIDTH.hairline : 0}
        color={colors.accent}
        unfilledColor={colors.track}
        animated={!isReducedMotion}
        useNativeDriver
        {...barProps}
      />
    </View>
  );
}

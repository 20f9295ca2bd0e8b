import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, RADIUS, SIZE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { Icon } from './icons';

const ICON_TO_PLATE_RATIO = 0.58;

export function IconPlate({ icon: PlateIcon, isLarge }: { icon: Icon; isLarge?: boolean }) {
  const { colors } = useTheme();
  const size = isLarge ? SIZE.plateLarge : SIZE.plate;
  return (
    <View
      style={[
        styles.plate,
        { width: size, height: size, borderRadius: isLarge ? RADIUS.panel : RADIUS.plate },
        { backgroundColor: colors.accentPlate, borderColor: colors.accentBorder },
      ]}
    >
      <PlateIcon size={size * ICON_TO_PLATE_RATIO} color={colors.accent} weight="duotone" />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { alignItems: 'center', justifyContent: 'center', borderWidth: BORDER_WIDTH.hairline },
});

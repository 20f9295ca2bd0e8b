import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, RADIUS, SIZE, SIZE_RATIO } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { Icon } from './icons';
import { ThemedIcon, useIconScale } from './ThemedIcon';

export function IconPlate({ icon, isLarge }: { icon: Icon; isLarge?: boolean }) {
  const { colors } = useTheme();
  const size = isLarge ? SIZE.plateLarge : SIZE.plate;
  const scaledSize = size * useIconScale();
  return (
    <View
      style={[
        styles.plate,
        {
          width: scaledSize,
          height: scaledSize,
          borderRadius: isLarge ? RADIUS.panel : RADIUS.plate,
        },
        { backgroundColor: colors.accentPlate, borderColor: colors.accentBorder },
      ]}
    >
      <ThemedIcon
        icon={icon}
        size={size * SIZE_RATIO.iconToPlate}
        color="accent"
        weight="duotone"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { alignItems: 'center', justifyContent: 'center', borderWidth: BORDER_WIDTH.hairline },
});

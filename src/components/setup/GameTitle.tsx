import { StyleSheet, View } from 'react-native';

import { GAME_METADATA, type GameId } from '../../constants/games';
import { SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { GAME_ICONS } from '../ui/gameIcons';
import { IconPlate } from '../ui/IconPlate';
import { layoutStyles } from '../ui/layoutStyles';
import { ThemedText } from '../ui/ThemedText';

export function GameTitle({ gameId }: { gameId: GameId }) {
  const { isLargeText } = useTheme();
  const { name, tagline } = GAME_METADATA[gameId];

  return (
    <View style={[!isLargeText && layoutStyles.row, styles.titleGroup]}>
      <IconPlate icon={GAME_ICONS[gameId]} isLarge />
      <View style={layoutStyles.fitContent}>
        <ThemedText role="heading" variant={isLargeText ? 'prompt' : 'title'}>
          {name}
        </ThemedText>
        <ThemedText color="textSecondary">{tagline}</ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  titleGroup: { gap: SPACE.lg },
});

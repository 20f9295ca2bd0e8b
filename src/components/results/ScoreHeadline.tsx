import { StyleSheet, View } from 'react-native';

import { FONT_SCALE_LIMIT } from '../../constants/theme';
import { GAME_DEFINITIONS } from '../../games/definitions';
import type { Session } from '../../session/records';
import { formatScore } from '../../session/sessionText';
import { toSpokenScore } from '../../utils/speech';
import { ThemedText } from '../ui/ThemedText';

export function ScoreHeadline({ session }: { session: Session }) {
  return (
    <View
      accessible
      aria-label={`Score: ${toSpokenScore(formatScore(session))}`}
      style={styles.headline}
    >
      <ThemedText
        variant="score"
        color="accent"
        isTabular
        maxFontSizeMultiplier={FONT_SCALE_LIMIT.score}
      >
        {session.score}
      </ThemedText>
      <ThemedText
        variant="title"
        color="textSecondary"
        maxFontSizeMultiplier={FONT_SCALE_LIMIT.score}
      >
        {GAME_DEFINITIONS[session.gameId].scoring.formatScoreSuffix(session, session.options)}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
  },
});

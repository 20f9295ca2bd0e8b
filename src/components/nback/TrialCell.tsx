import { StyleSheet, View } from 'react-native';

import { FONT, SPACE } from '../../constants/theme';
import type { TrialOutcome } from '../../games/nback/outcomes';
import type { TrialResult } from '../../games/nback/trialResults';
import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../utils/colors';
import { DigitTile, type DigitTileVariant } from '../ui/DigitTile';
import { ThemedText } from '../ui/ThemedText';

interface OutcomeAppearance {
  variant: DigitTileVariant;
  spokenText: string;
  caption?: { text: string; color: ColorName };
}

const APPEARANCES: Record<TrialOutcome | 'unscored', OutcomeAppearance> = {
  hit: { variant: 'solid', spokenText: 'hit', caption: { text: 'hit', color: 'accent' } },
  miss: {
    variant: 'danger',
    spokenText: 'missed match',
    caption: { text: 'miss', color: 'danger' },
  },
  falseAlarm: {
    variant: 'danger',
    spokenText: 'false alarm',
    caption: { text: 'false', color: 'danger' },
  },
  correctRejection: { variant: 'muted', spokenText: 'not a match, correct' },
  unscored: { variant: 'plain', spokenText: 'not scored' },
};

function Caption({ text, color }: { text: string; color: ColorName }) {
  return (
    <ThemedText variant="caption" color={color} isCentered style={styles.caption}>
      {text}
    </ThemedText>
  );
}

interface TrialCellProps {
  trial: TrialResult;
  trialNumber: number;
  width: number;
}

export function TrialCell({ trial, trialNumber, width }: TrialCellProps) {
  const { colors } = useTheme();
  const { digit, outcome, hasResponse, isLureSource } = trial;
  const { variant, spokenText, caption } = APPEARANCES[outcome ?? 'unscored'];
  const spokenParts = [
    digit,
    spokenText,
    outcome && !hasResponse && 'no response',
    isLureSource && 'lure',
  ];

  return (
    <View
      accessible
      aria-label={`Trial ${trialNumber}: ${spokenParts.filter(Boolean).join(', ')}`}
      style={{ width }}
    >
      <DigitTile
        digit={digit}
        variant={variant}
        style={[
          styles.tile,
          isLureSource && !caption && [styles.lureTile, { borderColor: colors.controlBorder }],
        ]}
      />
      {caption && <Caption {...caption} />}
      {isLureSource && <Caption text="lure" color="textSecondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { marginHorizontal: SPACE.xs / 2 },
  lureTile: { borderStyle: 'dashed' },
  caption: { fontFamily: FONT.medium },
});

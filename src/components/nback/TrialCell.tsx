import { StyleSheet, View } from 'react-native';

import { FONT, SIZE, SPACE } from '../../constants/theme';
import type { TrialOutcome } from '../../games/nback/outcomes';
import type { ReviewedTrial } from '../../games/nback/review';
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
    caption: { text: 'missed', color: 'danger' },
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

export function TrialCell({ trial, trialNumber }: { trial: ReviewedTrial; trialNumber: number }) {
  const { colors, fontScale } = useTheme();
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
      // The longest caption sets the least width, so larger text gives fewer columns.
      style={[styles.cell, { minWidth: SIZE.touchTarget * fontScale }]}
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
  // Seven columns, with slack for rounding.
  cell: { width: '14.28%' },
  tile: { marginHorizontal: SPACE.xs },
  lureTile: { borderStyle: 'dashed' },
  caption: { fontFamily: FONT.medium },
});

import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { alignDigits, type Segment } from '../../games/digitSpan/alignment';
import type { Item } from '../../games/item';
import { useTheme } from '../../hooks/useTheme';
import { toSpokenDigits } from '../../utils/speech';
import { layOutAlignment } from './alignmentLayout';
import { AlignmentLine } from './AlignmentLine';

function toSpokenSegment({ kind, shown, entered }: Segment): string {
  const digits = toSpokenDigits(kind === 'missing' ? shown : entered);
  return kind === 'correct' ? digits : `${digits} ${kind}`;
}

/** The digits that were shown, above those that were entered, with each error marked. */
export function AlignedDigits({ item, width }: { item: Item; width: number }) {
  const { fontScale } = useTheme();
  const segments = alignDigits(item.correctAnswer, item.givenAnswer ?? '');
  const { lines, columnWidth } = layOutAlignment(segments, width, fontScale);
  const spokenEntry = segments.map(toSpokenSegment).join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={`Shown: ${toSpokenDigits(item.correctAnswer)}. You entered: ${spokenEntry}.`}
      style={styles.lines}
    >
      {lines.map((line, index) => (
        <AlignmentLine key={index} segments={line} columnWidth={columnWidth} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACE.md },
});

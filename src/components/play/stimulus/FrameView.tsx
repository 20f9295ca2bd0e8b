import { StyleSheet } from 'react-native';

import type { FrameContent } from '../../../games/types';
import { DigitCells } from '../../digitSpan/DigitCells';
import { Panel } from '../../ui/Panel';
import { ThemedText } from '../../ui/ThemedText';
import { PlanChangeList } from './PlanChangeList';
import { PlanEventList } from './PlanEventList';

export function FrameView({ content }: { content: FrameContent }) {
  switch (content.kind) {
    case 'character':
      return (
        <Panel isTinted style={styles.characterPanel}>
          <ThemedText
            testID="stimulus-character"
            variant="stimulus"
            color="accent"
            // On Android, `maxFontSizeMultiplier` would not limit the line height.
            allowFontScaling={false}
          >
            {content.character}
          </ThemedText>
        </Panel>
      );
    case 'digitCells':
      return <DigitCells digits={content.digits} cellCount={content.cellCount} />;
    case 'plan':
      return <PlanEventList events={content.events} />;
    case 'planChanges':
      return <PlanChangeList changes={content.changes} />;
  }
}

const styles = StyleSheet.create({
  characterPanel: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 0 },
});

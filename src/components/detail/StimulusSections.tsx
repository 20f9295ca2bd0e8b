import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import type { FrameContent, Stimulus } from '../../games/types';
import { getLastElement } from '../../utils/arrays';
import { FrameView } from '../play/stimulus/FrameView';
import { Section } from '../ui/Section';

const TITLES: Partial<Record<FrameContent['kind'], string>> = {
  plan: 'The plan',
  planChanges: 'What changed',
};

/** The plan or the changes that Play showed before a question. */
export function StimulusSections({ stimuli }: { stimuli: readonly Stimulus[] }) {
  return stimuli.map(({ frames }) => {
    const { content } = getLastElement(frames);
    const title = TITLES[content.kind];
    return (
      title && (
        <View key={title} style={styles.section}>
          <Section title={title}>
            <FrameView content={content} />
          </Section>
        </View>
      )
    );
  });
}

const styles = StyleSheet.create({
  section: { paddingTop: SPACE.sm, paddingBottom: SPACE.lg },
});

import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import type { FinishedSession, SessionWithItems } from '../../session/records';
import { formatCount } from '../../utils/numberFormat';
import { ANSWER_OVERVIEWS } from '../results/answerOverviews';
import { IconNote } from '../ui/IconNote';
import { CheckCircleIcon, WarningCircleIcon } from '../ui/icons';
import { BottomInset } from '../ui/BottomInset';
import { layoutStyles } from '../ui/layoutStyles';
import { RowPanel } from '../ui/Panel';
import { ScrollBody } from '../ui/ScrollBody';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { ItemPanel } from './ItemPanel';
import { SessionOverview } from './SessionOverview';

export function SessionReview({ record }: { record: SessionWithItems<FinishedSession> }) {
  const { session, items } = record;
  const [isMissesOnly, setIsMissesOnly] = useState(false);
  const unreadableCount = session.answered - items.length;

  if (ANSWER_OVERVIEWS[session.gameId]) {
    return (
      <ScrollBody>
        <SessionOverview record={record} />
      </ScrollBody>
    );
  }
  return (
    <FlatList
      data={isMissesOnly ? items.filter((item) => !item.isCorrect) : items}
      contentContainerStyle={[layoutStyles.contentColumn, styles.content]}
      ListHeaderComponent={
        <View style={styles.header}>
          <SessionOverview record={record} />
          <Section title="Answers">
            <RowPanel>
              <SwitchRow label="Misses only" value={isMissesOnly} onChange={setIsMissesOnly} />
            </RowPanel>
            {unreadableCount > 0 && (
              <IconNote icon={WarningCircleIcon}>
                {`${formatCount(unreadableCount, 'answer')} could not be read.`}
              </IconNote>
            )}
            {isMissesOnly && session.correct === session.answered && (
              <IconNote icon={CheckCircleIcon}>No misses in this session.</IconNote>
            )}
          </Section>
        </View>
      }
      ListFooterComponent={BottomInset}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <ItemPanel record={record} item={item} isIsolated={isMissesOnly} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.lg },
  header: { gap: SPACE.lg, paddingTop: SPACE.sm },
  item: { paddingTop: SPACE.sm },
});

import { useRef, useState } from 'react';
import { FlatList, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { SPACE } from '../../constants/theme';
import type { Item } from '../../games/item';
import type { FinishedSession, SessionWithItems } from '../../session/records';
import { formatCount } from '../../utils/numberFormat';
import { GAME_VIEWS } from '../gameViews';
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

// A panel's figure can have over 100 native views, so both counts are below the default of 10.
const INITIAL_PANEL_COUNT = 4;
const PANELS_PER_BATCH = 2;

interface SessionDetailProps {
  record: SessionWithItems<FinishedSession>;
  /** Scrolls past the overview, for a player who has just seen it on Results. */
  startsAtAnswers: boolean;
}

export function SessionDetail({ record, startsAtAnswers }: SessionDetailProps) {
  const { session, items } = record;
  const [isMissesOnly, setIsMissesOnly] = useState(false);
  const unreadableCount = session.answered - items.length;
  const listRef = useRef<FlatList<Item>>(null);

  function scrollPastOverview({ nativeEvent: { layout } }: LayoutChangeEvent) {
    listRef.current?.scrollToOffset({ offset: layout.y + layout.height, animated: false });
  }

  if (GAME_VIEWS[session.gameId].AnswerOverview) {
    return (
      <ScrollBody>
        <SessionOverview record={record} />
      </ScrollBody>
    );
  }
  return (
    <FlatList
      ref={listRef}
      data={isMissesOnly ? items.filter((item) => !item.isCorrect) : items}
      initialNumToRender={INITIAL_PANEL_COUNT}
      maxToRenderPerBatch={PANELS_PER_BATCH}
      contentContainerStyle={[layoutStyles.contentColumn, styles.content]}
      ListHeaderComponent={
        <View style={styles.header}>
          <View style={styles.overview} onLayout={startsAtAnswers ? scrollPastOverview : undefined}>
            <SessionOverview record={record} />
          </View>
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
  overview: { gap: SPACE.lg },
  item: { paddingTop: SPACE.sm },
});

import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAME_METADATA } from '../../constants/games';
import { SPACE } from '../../constants/theme';
import { findTypeLabel } from '../../games/definitions';
import type { Item } from '../../games/item';
import { usePanelContentWidth } from '../../hooks/useContentWidth';
import { regenerateQuestion } from '../../session/questions';
import type { Session, SessionWithItems } from '../../session/records';
import { formatSeconds } from '../../utils/dateFormat';
import { FigureView } from '../figures/FigureView';
import { GAME_VIEWS } from '../gameViews';
import { DataTable } from '../ui/DataTable';
import { Explanation } from '../ui/Explanation';
import { layoutStyles } from '../ui/layoutStyles';
import { MathText } from '../ui/MathText';
import { Overline } from '../ui/Overline';
import { RowPanel } from '../ui/Panel';
import { ThemedText } from '../ui/ThemedText';
import { Verdict } from '../ui/Verdict';
import { StimulusSections } from './StimulusSections';

function formatItemTitle({ gameId }: Session, { index, type }: Item): string {
  return [`${GAME_METADATA[gameId].questionNoun} ${index + 1}`, findTypeLabel(gameId, type)]
    .filter(Boolean)
    .join(' · ');
}

interface ItemPanelProps {
  record: SessionWithItems;
  item: Item;
  /** The earlier items are not listed, so the stimuli that they introduced show with this one. */
  isIsolated: boolean;
}

export const ItemPanel = memo(function ItemPanel({ record, item, isIsolated }: ItemPanelProps) {
  const { session } = record;
  const figureWidth = usePanelContentWidth();
  const [areStepsShown, setAreStepsShown] = useState(false);
  const {
    stimuli = [],
    restoreStimuli = stimuli,
    figure,
    steps,
  } = regenerateQuestion(record, item) ?? {};
  const { AnswerComparison } = GAME_VIEWS[session.gameId];
  return (
    <>
      <StimulusSections stimuli={isIsolated ? restoreStimuli : stimuli} />
      <RowPanel>
        <View style={styles.group}>
          <Overline role="heading" color="accent">
            {formatItemTitle(session, item)}
          </Overline>
          <MathText variant="label">{item.prompt}</MathText>
          {item.table && <DataTable table={item.table} />}
          {figure && (
            <View style={styles.figure}>
              <FigureView figure={figure} width={figureWidth} />
            </View>
          )}
        </View>
        <View style={styles.group}>
          <View style={layoutStyles.splitRow}>
            <Verdict isCorrect={item.isCorrect} />
            <ThemedText variant="caption" color="textSecondary" isTabular>
              {formatSeconds(item.responseMs)}
            </ThemedText>
          </View>
          <AnswerComparison item={item} width={figureWidth} />
        </View>
        <Explanation
          reason={item.explanation}
          steps={steps}
          isExpanded={areStepsShown}
          onExpandedChange={setAreStepsShown}
        />
      </RowPanel>
    </>
  );
});

const styles = StyleSheet.create({
  group: { gap: SPACE.xs },
  figure: { paddingVertical: SPACE.sm },
});

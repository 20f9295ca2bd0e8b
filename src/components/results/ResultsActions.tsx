import { StyleSheet, View } from 'react-native';

import type { Level } from '../../constants/games';
import { SPACE } from '../../constants/theme';
import { useStartSession } from '../../hooks/useStartSession';
import { useServices } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { useSuggestedLevel } from '../../hooks/useSuggestedLevel';
import type { SessionWithItems } from '../../session/records';
import { formatShareLine } from '../../session/sessionText';
import { localizeText } from '../../utils/notation';
import { navigateHome } from '../shell/navigation';
import { ActionButton } from '../ui/ActionButton';
import { ArrowClockwiseIcon, CheckCircleIcon, ExportIcon, HouseIcon } from '../ui/icons';
import { layoutStyles } from '../ui/layoutStyles';
import { PracticeButton } from './PracticeButton';

interface ResultsActionsProps {
  record: SessionWithItems;
  onOpenAnswers(): void;
}

export function ResultsActions({ record, onOpenAnswers }: ResultsActionsProps) {
  const { session } = record;
  const { shareService } = useServices();
  const { notation } = useTheme();
  const startSession = useStartSession();
  const suggestedLevel = useSuggestedLevel(session);
  // After practice or a replay, the suggestion would be based on older sessions.
  const hasSuggestion = suggestedLevel !== undefined && session.mode === 'standard';
  const rowButtonProps = { variant: 'secondary', isSmall: true, style: styles.rowButton } as const;

  function playLevel(level: Level) {
    startSession({ condition: { ...session, level }, mode: 'standard' });
  }

  return (
    <View style={layoutStyles.stack}>
      <View style={styles.row}>
        {hasSuggestion && (
          <ActionButton
            label={`Try Level ${suggestedLevel}`}
            style={styles.mainButton}
            onPress={() => playLevel(suggestedLevel)}
          />
        )}
        <ActionButton
          label="Play again"
          icon={ArrowClockwiseIcon}
          onPress={() => playLevel(session.level)}
          {...(hasSuggestion ? rowButtonProps : { style: styles.mainButton })}
        />
        <PracticeButton record={record} {...rowButtonProps} />
      </View>
      <View style={styles.row}>
        <ActionButton
          label="Answers"
          icon={CheckCircleIcon}
          onPress={onOpenAnswers}
          {...rowButtonProps}
        />
        <ActionButton
          label="Share"
          icon={ExportIcon}
          onPress={() => shareService.shareText(localizeText(formatShareLine(record), notation))}
          {...rowButtonProps}
        />
        <ActionButton label="Home" icon={HouseIcon} onPress={navigateHome} {...rowButtonProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  mainButton: { width: '100%' },
  rowButton: { flexGrow: 1 },
});

import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { useStartSession } from '../../hooks/useStartSession';
import { useServices } from '../../hooks/useStores';
import type { SessionWithItems } from '../../session/records';
import { formatShareLine } from '../../session/sessionText';
import { navigateHome } from '../shell/navigation';
import { ActionButton } from '../ui/ActionButton';
import { ArrowClockwiseIcon, CheckCircleIcon, ExportIcon, HouseIcon } from '../ui/icons';
import { layoutStyles } from '../ui/layoutStyles';
import { PracticeButton } from './PracticeButton';

export function ResultsActions({ record }: { record: SessionWithItems }) {
  const { shareService } = useServices();
  const startSession = useStartSession();
  const rowButtonProps = { variant: 'secondary', isSmall: true, style: styles.rowButton } as const;

  return (
    <View style={layoutStyles.stack}>
      <ActionButton
        label="Play again"
        icon={ArrowClockwiseIcon}
        onPress={() => startSession({ condition: record.session, mode: 'standard' })}
      />
      <PracticeButton record={record} />
      <View style={styles.row}>
        <ActionButton
          label="Review"
          aria-label="Review answers"
          icon={CheckCircleIcon}
          onPress={() => router.navigate(`/session/${record.session.id}`)}
          {...rowButtonProps}
        />
        <ActionButton
          label="Share"
          icon={ExportIcon}
          onPress={() => shareService.shareText(formatShareLine(record))}
          {...rowButtonProps}
        />
        <ActionButton label="Home" icon={HouseIcon} onPress={navigateHome} {...rowButtonProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  rowButton: { flexGrow: 1 },
});

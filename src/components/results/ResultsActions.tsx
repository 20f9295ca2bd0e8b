import { View } from 'react-native';

import { useStartSession } from '../../hooks/useStartSession';
import { useServices } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import type { SessionWithItems } from '../../session/records';
import { formatShareLine } from '../../session/sessionText';
import { navigateHome } from '../shell/HomeRedirect';
import { ActionButton } from '../ui/ActionButton';
import { ArrowClockwiseIcon, ExportIcon, HouseIcon } from '../ui/icons';
import { layoutStyles } from '../ui/layoutStyles';
import { PracticeButton } from './PracticeButton';

export function ResultsActions({ record }: { record: SessionWithItems }) {
  const { isLargeText } = useTheme();
  const { shareService } = useServices();
  const startSession = useStartSession();
  const pairProps = { variant: 'secondary', style: !isLargeText && layoutStyles.fill } as const;

  return (
    <>
      <ActionButton
        label="Play again"
        icon={ArrowClockwiseIcon}
        onPress={() => startSession({ condition: record.session, mode: 'standard' })}
      />
      <PracticeButton record={record} />
      <View style={isLargeText ? layoutStyles.stack : layoutStyles.row}>
        <ActionButton
          label="Share"
          icon={ExportIcon}
          onPress={() => shareService.shareText(formatShareLine(record.session))}
          {...pairProps}
        />
        <ActionButton label="Home" icon={HouseIcon} onPress={navigateHome} {...pairProps} />
      </View>
    </>
  );
}

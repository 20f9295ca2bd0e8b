import { navigateHome } from '../shell/navigation';
import { ActionButton } from '../ui/ActionButton';
import { EmptyState } from '../ui/EmptyState';
import { HouseIcon, WarningCircleIcon } from '../ui/icons';
import { ScrollBody } from '../ui/ScrollBody';

export function SessionNotFound() {
  return (
    <ScrollBody footer={<ActionButton label="Home" icon={HouseIcon} onPress={navigateHome} />}>
      <EmptyState
        icon={WarningCircleIcon}
        title="Session not found"
        message="It has been deleted, or it could not be read."
      />
    </ScrollBody>
  );
}

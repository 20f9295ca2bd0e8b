import { useState } from 'react';

import { useStores } from '../../hooks/useStores';
import { navigateHome } from '../shell/navigation';
import { ActionButton } from '../ui/ActionButton';
import { Dialog } from '../ui/Dialog';
import { TrashIcon } from '../ui/icons';

export function ResetButton() {
  const { resetAllData } = useStores();
  const [confirmation, setConfirmation] = useState<'first' | 'second' | null>(null);
  const cancelReset = () => setConfirmation(null);
  const cancelButton = <ActionButton label="Cancel" variant="secondary" onPress={cancelReset} />;

  function confirmReset() {
    setConfirmation(null);
    resetAllData();
    navigateHome();
  }

  // The second dialog reverses the buttons, so that erasing takes a second decision.
  const dialog =
    confirmation === 'first' ? (
      <Dialog
        title="Reset all data?"
        message="This removes your history, bests and settings."
        onDismiss={cancelReset}
      >
        <ActionButton label="Continue" variant="danger" onPress={() => setConfirmation('second')} />
        {cancelButton}
      </Dialog>
    ) : (
      <Dialog
        title="Are you sure?"
        message="There is no backup, so you cannot undo this."
        onDismiss={cancelReset}
      >
        {cancelButton}
        <ActionButton label="Erase it all" variant="danger" onPress={confirmReset} />
      </Dialog>
    );

  return (
    <>
      <ActionButton
        label="Reset all data"
        icon={TrashIcon}
        variant="danger"
        onPress={() => setConfirmation('first')}
      />
      {confirmation && dialog}
    </>
  );
}

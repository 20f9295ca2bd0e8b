import { router } from 'expo-router';
import { useState } from 'react';

import { useSessionStore } from '../../hooks/useStores';
import type { FinishedSession } from '../../session/records';
import { DeleteSessionDialog } from '../history/DeleteSessionDialog';
import { navigateHome } from '../shell/navigation';
import { IconButton } from '../ui/ActionButton';
import { TrashIcon } from '../ui/icons';

export function DeleteSessionButton({ session }: { session: FinishedSession }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const isOnResults = useSessionStore(({ result }) => result?.session.id === session.id);
  const clearResult = useSessionStore((state) => state.clearResult);

  function leaveScreen() {
    setIsConfirming(false);
    if (isOnResults) {
      // Back would lead to the Results of the deleted session.
      clearResult();
      navigateHome();
    } else {
      router.back();
    }
  }

  return (
    <>
      <IconButton label="Delete session" icon={TrashIcon} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <DeleteSessionDialog
          session={session}
          onDelete={leaveScreen}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

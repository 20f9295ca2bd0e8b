import { useState } from 'react';

import { useHistoryStore } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { IconButton } from '../ui/ActionButton';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { TrashIcon } from '../ui/icons';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

const LABEL = 'Clear all';

export function ClearAllButton() {
  const { isLargeText } = useTheme();
  const clearHistory = useHistoryStore((state) => state.clearHistory);
  const [isConfirming, setIsConfirming] = useState(false);
  const openDialog = () => setIsConfirming(true);

  return (
    <>
      {isLargeText ? (
        <IconButton label={LABEL} icon={TrashIcon} onPress={openDialog} />
      ) : (
        <Touchable aria-label={LABEL} onPress={openDialog}>
          <ThemedText variant="label" color="danger">
            {LABEL}
          </ThemedText>
        </Touchable>
      )}
      {isConfirming && (
        <ConfirmDialog
          title="Clear all history?"
          message="This deletes every session and best score in all six games, and cannot be undone. Your settings stay."
          confirmLabel="Clear history"
          onConfirm={() => {
            setIsConfirming(false);
            clearHistory();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

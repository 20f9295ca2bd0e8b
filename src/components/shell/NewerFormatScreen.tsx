import { ResetButton } from '../settings/ResetButton';
import { EmptyState } from '../ui/EmptyState';
import { ArrowClockwiseIcon } from '../ui/icons';
import { ScreenFrame } from '../ui/ScreenFrame';
import { ScrollBody } from '../ui/ScrollBody';

/** Replaces every route while storage holds data of a later format version. */
export function NewerFormatScreen() {
  return (
    <ScreenFrame>
      <ScrollBody footer={<ResetButton />}>
        <EmptyState
          icon={ArrowClockwiseIcon}
          title="Update Sixwit"
          message="Your data is from a newer Sixwit, and is safe. Update the app to open it, or reset to start again."
        />
      </ScrollBody>
    </ScreenFrame>
  );
}

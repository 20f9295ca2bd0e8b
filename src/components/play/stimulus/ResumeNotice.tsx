import { FONT_SCALE_LIMIT } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useScreenReader';
import { layoutStyles } from '../../ui/layoutStyles';
import { Panel } from '../../ui/Panel';
import { ThemedText } from '../../ui/ThemedText';

const NOTICE_TEXT = 'Get ready';

/** Replaces the frame until the clock runs again, so that Resume gives no extra look at it. */
export function ResumeNotice() {
  useAnnouncement(NOTICE_TEXT);
  return (
    <Panel isTinted style={layoutStyles.centeredFill}>
      <ThemedText variant="title" color="accent" maxFontSizeMultiplier={FONT_SCALE_LIMIT.timed}>
        {NOTICE_TEXT}
      </ThemedText>
    </Panel>
  );
}

import { GAME_METADATA } from '../../constants/games';
import { findTypeLabel } from '../../games/definitions';
import { useSessionState } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { MODE_LABELS } from '../../session/sessionText';
import { isPaused, type SessionState } from '../../session/state';
import { Overline } from '../ui/Overline';
import type { ThemedTextProps } from '../ui/ThemedText';

function selectOverlineText(state: SessionState): string {
  const { gameId, level, mode } = state.session;
  const isPromptShown = !isPaused(state) && state.phase.kind !== 'stimulus';
  const typeLabel = isPromptShown && findTypeLabel(gameId, state.question.type);
  return [MODE_LABELS[mode], GAME_METADATA[gameId].name, `Level ${level}`, typeLabel]
    .filter(Boolean)
    .join(' · ');
}

export function SessionOverline(
  props: Pick<ThemedTextProps, 'isCentered' | 'maxFontSizeMultiplier'>,
) {
  const { isLargeText } = useTheme();
  // At large text only the mode is shown, so that the prompt gets more height.
  const text = useSessionState((state) =>
    isLargeText ? MODE_LABELS[state.session.mode] : selectOverlineText(state),
  );
  if (text === undefined) return null;
  return (
    <Overline color="accent" {...props}>
      {text}
    </Overline>
  );
}

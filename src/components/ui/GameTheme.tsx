import { useMemo, type ReactNode } from 'react';

import type { GameId } from '../../constants/games';
import { ThemeContext, useTheme } from '../../hooks/useTheme';
import { buildColorSet } from '../../utils/colors';

/** Replaces the accent with the game's colour for its children. */
export function GameTheme({
  gameId,
  children,
}: {
  gameId: GameId | undefined;
  children: ReactNode;
}) {
  const theme = useTheme();
  const gameTheme = useMemo(
    () => ({ ...theme, colors: buildColorSet(theme.colorScheme, theme.isHighContrast, gameId) }),
    [theme, gameId],
  );
  return <ThemeContext value={gameTheme}>{children}</ThemeContext>;
}

import { useMemo, type ReactNode } from 'react';

import type { GameId } from '../../constants/games';
import { ThemeContext, useTheme } from '../../hooks/useTheme';
import { buildColorSet } from '../../utils/colors';

/** Gives its children the game's colour as their accent and, in Planning, the phone's clock format. */
export function GameTheme({
  gameId,
  children,
}: {
  gameId: GameId | undefined;
  children: ReactNode;
}) {
  const theme = useTheme();
  const gameTheme = useMemo(
    () => ({
      ...theme,
      colors: buildColorSet(theme.colorScheme, theme.isHighContrast, gameId),
      notation: { ...theme.notation, hasClockTimes: gameId === 'planning' },
    }),
    [theme, gameId],
  );
  return <ThemeContext value={gameTheme}>{children}</ThemeContext>;
}

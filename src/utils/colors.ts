import type { GameId } from '../constants/games';
import {
  ACCENT_MIX_RATIO,
  HIGH_CONTRAST_PALETTES,
  PALETTES,
  type ColorScheme,
} from '../constants/theme';

const CHANNEL_OFFSETS = [1, 3, 5];

export type ColorSet = ReturnType<typeof buildColorSet>;
export type ColorName = keyof ColorSet;

/** Mixes `ratio` of `overlayColor` into `baseColor`; both are `#RRGGBB`. */
function mixColors(baseColor: string, overlayColor: string, ratio: number): string {
  const channels = CHANNEL_OFFSETS.map((offset) => {
    const readChannel = (color: string) => parseInt(color.slice(offset, offset + 2), 16);
    return Math.round(readChannel(baseColor) * (1 - ratio) + readChannel(overlayColor) * ratio);
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** With `gameId`, that game's colour replaces the accent. High contrast has no tints. */
export function buildColorSet(colorScheme: ColorScheme, isHighContrast: boolean, gameId?: GameId) {
  const palette = (isHighContrast ? HIGH_CONTRAST_PALETTES : PALETTES)[colorScheme];
  const accent = palette[gameId ?? 'accent'];
  const accentPlate = mixColors(palette.surface, accent, ACCENT_MIX_RATIO.plate);
  return {
    ...palette,
    accent,
    accentTint: isHighContrast
      ? palette.surface
      : mixColors(palette.surface, accent, ACCENT_MIX_RATIO.tint),
    accentPlate: isHighContrast ? palette.surface : accentPlate,
    accentBorder: isHighContrast ? accent : accentPlate,
    mutedBorder: isHighContrast ? palette.border : palette.surfaceMuted,
    track: isHighContrast ? palette.surfaceMuted : palette.border,
  };
}

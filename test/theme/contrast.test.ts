import { GAME_IDS } from '../../src/constants/games';
import { buildColorSet } from '../../src/utils/colors';

const NEUTRAL_BACKGROUNDS = ['background', 'surface', 'surfaceMuted'];

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...listPairs(
    ['text', 'textSecondary', 'accent', 'success', 'danger'],
    [...NEUTRAL_BACKGROUNDS, 'accentTint'],
  ),
  ...listPairs(['textOnAccent'], ['accent', 'danger']),
];

/** Control borders, icons on their plates, and bars on their tracks. */
const GRAPHIC_PAIRS = [
  ...listPairs(['controlBorder', 'accent', 'danger'], NEUTRAL_BACKGROUNDS),
  ...listPairs(['accent'], ['accentPlate', 'track']),
];

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colors) {
  const luminances = colors.map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

/** Checks `pairs` under the app's accent and under each game's. */
function listPairsBelow(minContrast, pairs, colorScheme, isHighContrast) {
  return [undefined, ...GAME_IDS].flatMap((gameId) => {
    const colors = buildColorSet(colorScheme, isHighContrast, gameId);
    return pairs
      .map((pair) => ({
        gameId,
        pair,
        contrast: computeContrast(colors[pair[0]], colors[pair[1]]),
      }))
      .filter(({ contrast }) => contrast < minContrast);
  });
}

test('computes the published contrast of #767676 on white', () => {
  expect(computeContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(['light', 'dark'])('%s', (colorScheme) => {
  test('text reaches 4.5:1', () => {
    expect(listPairsBelow(4.5, TEXT_PAIRS, colorScheme, false)).toEqual([]);
  });

  test('text reaches 7:1 in high contrast', () => {
    expect(listPairsBelow(7, TEXT_PAIRS, colorScheme, true)).toEqual([]);
  });

  test.each([false, true])(
    'borders and icons reach 3:1 when high contrast is %s',
    (isHighContrast) => {
      expect(listPairsBelow(3, GRAPHIC_PAIRS, colorScheme, isHighContrast)).toEqual([]);
    },
  );

  test('high contrast has no tints', () => {
    const { surface, accentTint, accentPlate } = buildColorSet(colorScheme, true, 'nback');

    expect([accentTint, accentPlate]).toEqual([surface, surface]);
  });
});

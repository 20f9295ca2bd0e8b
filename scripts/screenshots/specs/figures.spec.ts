import { GAME_IDS } from '../../../src/constants/games';
import { GUTTER } from '../../../src/constants/theme';
import { GAME_DEFINITIONS } from '../../../src/games/definitions';
import { createRange } from '../../../src/utils/arrays';
import { findFigureExtremes } from '../figureExtremes';
import { DECIMAL_COMMA, test, TWELVE_HOUR_CLOCK } from '../fixtures';
import { captureGallery } from '../gallery';

const COLUMN_COUNT = 4;
const ENTRIES_PER_PAGE = 8;
// Text is checked only inside the viewport.
const VIEWPORT_HEIGHT = 2000;

for (const gameId of GAME_IDS) {
  const regionTag = gameId === 'planning' ? TWELVE_HOUR_CLOCK : DECIMAL_COMMA;
  for (const { id: typeId, templates } of GAME_DEFINITIONS[gameId].questionTypes) {
    test(
      `figures of ${gameId} ${typeId}`,
      regionTag,
      async ({ page, player, viewport, fontScale }) => {
        const phoneWidth = viewport?.width ?? 0;
        const entries = templates.flatMap(({ id }) =>
          Object.entries(findFigureExtremes(gameId, id)).map(([size, content]) => ({
            gameId,
            title: `${id}, ${size}`,
            width: phoneWidth - 2 * GUTTER,
            content,
          })),
        );

        await player.launchApp();
        await page.setViewportSize({
          width: COLUMN_COUNT * phoneWidth,
          height: VIEWPORT_HEIGHT * fontScale ** 2,
        });
        for (const index of createRange(0, entries.length - 1, ENTRIES_PER_PAGE)) {
          const name = `figures/${gameId}-${typeId}-${index / ENTRIES_PER_PAGE + 1}`;
          await captureGallery(page, name, entries.slice(index, index + ENTRIES_PER_PAGE));
        }
      },
    );
  }
}

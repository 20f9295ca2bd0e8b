import { expect, type Locator } from '@playwright/test';

import { ALL_SIZES, test } from '../fixtures';
import { locateControl, locateText } from '../locators';
import type { Player } from '../player';
import { answerQuestions, createCondition, createSession } from '../sessions';

async function measureBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return { left: box.x, top: box.y, right: box.x + box.width, bottom: box.y + box.height };
}

/**
 * Double-taps `control` where `revealedControl` will appear. A single tap measures that overlap
 * first, and the buttons in `undoButtonNames` undo it.
 */
async function doubleTapOverlap(
  player: Player,
  control: Locator,
  revealedControl: Locator,
  undoButtonNames: readonly string[],
): Promise<void> {
  const box = await measureBox(control);
  await player.pressElement(control);
  const revealedBox = await measureBox(revealedControl);
  for (const name of undoButtonNames) await player.pressButton(name);

  const left = Math.max(box.left, revealedBox.left);
  const right = Math.min(box.right, revealedBox.right);
  const top = Math.max(box.top, revealedBox.top);
  const bottom = Math.min(box.bottom, revealedBox.bottom);
  expect(Math.min(right - left, bottom - top), 'overlap of the two controls').toBeGreaterThan(0);
  await player.doubleTapPoint({ x: (left + right) / 2, y: (top + bottom) / 2 });
}

function createMissedSession() {
  return answerQuestions(createSession(createCondition('percentage', 1)), 1, [0]);
}

test.describe('A double tap', ALL_SIZES, () => {
  test.skip(({ viewport }) => viewport?.height !== 667, 'The controls overlap at 375×667.');

  test("on Reset's Continue erases nothing", async ({ page, player }) => {
    await player.launchApp({}, '/settings');
    await player.pressButton('Reset all data');
    await doubleTapOverlap(
      player,
      locateControl(page, 'button', 'Continue'),
      locateControl(page, 'button', 'Erase it all'),
      ['Cancel', 'Reset all data'],
    );

    await expect(locateText(page, 'Are you sure?')).toBeVisible();
  });

  for (const [buttonName, keyName, undoButtonNames] of [
    ['Play again', '8', ['0', 'Submit', 'End', 'End now']],
    ['Practise misses (1)', '0', ['End', 'End now']],
  ] as const) {
    test(`on ${buttonName} types no ${keyName}`, async ({ page, player }) => {
      await player.resumeSession(createMissedSession());
      await player.pressButton('End');
      await player.pressButton('End now');
      await doubleTapOverlap(
        player,
        locateControl(page, 'button', buttonName),
        locateControl(page, 'button', keyName),
        undoButtonNames,
      );

      await expect(locateControl(page, 'button', 'Submit')).toBeDisabled();
    });
  }

  test('on the N-back card selects no level', async ({ page, player }) => {
    // Until the game has been played, its rule is at that point.
    const playedSession = answerQuestions(createSession(createCondition('nback', 1)), 1);
    await player.launchApp({ finishedSessions: [playedSession] });
    await doubleTapOverlap(
      player,
      locateControl(page, 'button', /^N-back,/),
      locateControl(page, 'radio', 'Level: 4'),
      ['Back'],
    );

    await expect(locateControl(page, 'radio', 'Level: 1')).toBeChecked();
  });

  test('on a History row starts no replay', async ({ page, player }) => {
    const condition = createCondition('digitSpan', 1);
    const finishedSessions = [1, 2, 3, 4, 5].map((seed) =>
      answerQuestions(createSession(condition, seed), 5),
    );
    const rows = locateControl(page, 'button', /^Digit Span,/);
    const replayButton = locateControl(page, 'button', 'Replay');
    await player.launchApp({ finishedSessions }, '/history');
    await player.pressElement(rows.first());
    const { left, right, top, bottom } = await measureBox(replayButton);
    await player.pressButton('Back');
    // Before a scroll, the last seven days are at that point.
    await rows.last().scrollIntoViewIfNeeded();
    await player.doubleTapPoint({ x: (left + right) / 2, y: (top + bottom) / 2 });

    await expect(replayButton).toBeVisible();
  });
});

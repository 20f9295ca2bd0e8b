import { expect, type Locator, type Page } from '@playwright/test';

import { formatNumber } from '../../../src/utils/numberFormat';
import { ALL_TEXT_SIZES, test } from '../fixtures';
import { locateControl, locateText } from '../locators';
import {
  answerQuestions,
  createCondition,
  createSession,
  findLongestTextSession,
} from '../sessions';

const OPERATOR_NAMES: Record<string, string> = {
  '×': 'Times',
  '÷': 'Divided by',
  '(': 'Open bracket',
  ')': 'Close bracket',
};

/** Fails if the window or a scroll view cuts off part of any element. */
async function expectInView(locators: Locator[]) {
  // A ratio of 1 would fail on fractional pixels.
  for (const locator of locators)
    await expect.soft(locator).toBeInViewport({ ratio: 0.99, timeout: 1000 });
}

/** Every button but the answer field, which may scroll. */
function listButtons(page: Page): Promise<Locator[]> {
  return page.getByRole('button', { name: /^(?!Enter your answer)/ }).all();
}

test.skip(({ viewport }) => (viewport?.height ?? 0) < 667, 'a window under 375×667 may scroll');

for (const digitCount of [5, 12, 24]) {
  test(
    `${digitCount} digits, the keypad and Submit are in view`,
    ALL_TEXT_SIZES,
    async ({ page, player }) => {
      const condition = createCondition('digitSpan', 1, { startLength: 5 });
      await player.resumeSession(answerQuestions(createSession(condition), digitCount - 5));
      await player.waitForText('Submit');

      await expectInView([page.getByLabel('Your answer: empty'), ...(await listButtons(page))]);
      await expectInView([locateText(page, 'End'), locateText(page, 'Pause')]);
      await player.captureScreen(`in-view-${digitCount}-digits`, 'Submit');
    },
  );
}

test('a full display and every key are in view', ALL_TEXT_SIZES, async ({ page, player }) => {
  await player.resumeSession(createSession(createCondition('percentage', 3, { calculator: true })));
  await player.pressButton('Calculator');
  const digits = '123456789'.repeat(3);
  await player.pressLabels(digits);

  await expectInView([locateText(page, formatNumber(digits)), ...(await listButtons(page))]);
  await player.captureScreen('in-view-calculator', 'Scratch calculator');
});

test(
  'the longest formula, its display and every key are in view',
  ALL_TEXT_SIZES,
  async ({ page, player }) => {
    const state = findLongestTextSession(
      createCondition('probability', 4, { calculationSupport: true }),
      (question) => question.supportFormula,
    );
    await player.resumeSession(state);
    await player.pressButton('Calculation support');
    const expression = '10 × 9 × 8 × 7 × 6 ÷ (5 × 4 × 3 × 2 × 1)';
    for (const key of expression.replaceAll(' ', '')) {
      await player.pressButton(OPERATOR_NAMES[key] ?? key);
    }

    const formula = locateText(page, state.question.supportFormula ?? '');
    await expectInView([formula, locateText(page, expression), ...(await listButtons(page))]);
    await player.captureScreen('in-view-support', 'Calculation support');

    // A press fails if the field cannot be scrolled clear of the sheet.
    await player.pressButton('Enter your answer');
    await expect(locateControl(page, 'button', 'Submit')).toBeVisible();
  },
);

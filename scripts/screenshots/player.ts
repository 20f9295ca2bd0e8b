import { expect, type Locator, type Page } from '@playwright/test';

import { GAME_METADATA, type GameId } from '../../src/constants/games';
import type { Question } from '../../src/games/types';
import type { SessionState } from '../../src/session/state';
import { toSpokenMath } from '../../src/utils/speech';
import { captureScreen, type CaptureOptions } from './capture';
import { advanceClock, settlePage } from './clock';
import { locateControl, locateText, type ControlRole } from './locators';
import { getMistakenInput } from './sessions';
import { storeRecords, type StoredRecords } from './storage';

// Shorter than any frame that shows a stimulus, so that none is skipped.
const WAIT_STEP_MS = 250;
const MAX_WAIT_MS = 60_000;
const DOUBLE_TAP_MS = 150;

/** Drives the app through its controls. The page's clock advances only inside these methods. */
export class Player {
  constructor(private readonly page: Page) {}

  async launchApp(records: StoredRecords = {}, route = '/'): Promise<void> {
    await storeRecords(this.page, records);
    await this.page.goto(route);
    await expect(async () => {
      await advanceClock(this.page);
      expect(await this.page.getByRole('heading').count()).toBeGreaterThan(0);
    }).toPass({ intervals: [50], timeout: MAX_WAIT_MS });
    await settlePage(this.page);
  }

  async resumeSession(unfinishedSession: SessionState, records?: StoredRecords): Promise<void> {
    await this.launchApp({ ...records, unfinishedSession });
    await this.pressButton('Resume');
  }

  async pressElement(locator: Locator): Promise<void> {
    await locator.click();
    await settlePage(this.page);
  }

  /** Taps one point twice, whatever the first tap puts under it. */
  async doubleTapPoint({ x, y }: { x: number; y: number }): Promise<void> {
    await this.page.mouse.click(x, y);
    await this.page.clock.runFor(DOUBLE_TAP_MS);
    await this.page.mouse.click(x, y);
    await settlePage(this.page);
  }

  pressControl(role: ControlRole, name: string | RegExp): Promise<void> {
    return this.pressElement(locateControl(this.page, role, name));
  }

  pressButton(name: string | RegExp): Promise<void> {
    return this.pressControl('button', name);
  }

  openSetup(gameId: GameId): Promise<void> {
    return this.pressButton(new RegExp(`^${GAME_METADATA[gameId].name},`));
  }

  async startGame(gameId: GameId, level: number): Promise<void> {
    await this.launchApp();
    await this.openSetup(gameId);
    await this.pressControl('radio', `Level: ${level}`);
    await this.pressButton('Start');
  }

  /** Presses keys or choices by their visible text, which can differ from their spoken name. */
  async pressLabels(labels: Iterable<string>): Promise<void> {
    for (const label of labels) {
      const labelText = this.page.getByText(label, { exact: true });
      await this.page.getByRole('button').filter({ has: labelText }).click();
    }
    await settlePage(this.page);
  }

  /** Scrolls through a self-paced stimulus, then confirms it. */
  async pressReady(): Promise<void> {
    const showMoreButton = locateControl(this.page, 'button', 'Show more');
    while (await showMoreButton.isVisible()) await this.pressElement(showMoreButton);
    await this.pressButton('Ready');
  }

  answerCorrectly(question: Question): Promise<void> {
    return this.submitInput(question, question.answer.value);
  }

  answerIncorrectly(question: Question): Promise<void> {
    return this.submitInput(question, getMistakenInput(question));
  }

  /** Runs timed frames until `locator` is visible. */
  async waitUntilVisible(locator: Locator): Promise<void> {
    for (let elapsedMs = 0; elapsedMs < MAX_WAIT_MS; elapsedMs += WAIT_STEP_MS) {
      if (await locator.isVisible()) return settlePage(this.page);
      await this.page.clock.runFor(WAIT_STEP_MS);
    }
    throw new Error(`${locator} is not visible after ${MAX_WAIT_MS} ms of page time`);
  }

  waitForText(text: string | RegExp): Promise<void> {
    return this.waitUntilVisible(locateText(this.page, text));
  }

  waitUntilEnabled(buttonName: string | RegExp): Promise<void> {
    const button = locateControl(this.page, 'button', buttonName);
    return this.waitUntilVisible(button.and(this.page.locator(':enabled')));
  }

  captureScreen(name: string, expectedText: string | RegExp, options?: CaptureOptions) {
    return captureScreen(this.page, name, expectedText, options);
  }

  private async submitInput({ answer }: Question, input: string): Promise<void> {
    if (answer.kind === 'choice') return this.pressButton(toSpokenMath(input));
    await this.pressLabels(input);
    await this.pressButton('Submit');
  }
}

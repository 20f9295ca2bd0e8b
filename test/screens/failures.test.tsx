import { screen } from 'expo-router/testing-library';

import { countedScoring } from '../../src/games/countedScoring';
import * as mistakes from '../../src/games/mistakes';
import { isWrite, rejectCalls } from '../storage/harness';
import { launchApp, pressButton, relaunchApp } from '../support/app';
import { listAnnouncements, openLink, setAppState } from '../support/device';
import { createMemoryStorage } from '../support/memoryStorage';
import { answerQuestions, endSession, openSetup, startGame, submitAnswer } from '../support/player';
import {
  createHistoryStorage,
  launchGame,
  launchWithHistory,
  listStackRoutes,
  listStoredKeys,
  readStoredValue,
} from '../support/scenarios';

describe('while writes fail', () => {
  let storage;

  beforeEach(async () => {
    storage = rejectCalls(createMemoryStorage(), isWrite);
    await launchGame('percentage', { storage });
    await answerQuestions(2);
  });

  test('"Could not save" is shown', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('Could not save');
  });

  test('"Could not save" is announced once', () => {
    expect(listAnnouncements().filter((text) => text === 'Could not save')).toHaveLength(1);
  });

  test('play continues', () => {
    expect(screen.getByText('3/10')).toBeOnTheScreen();
  });

  describe.each([
    ['the next answer', () => answerQuestions(1), 3],
    ['Try again', () => pressButton('Try again'), 2],
  ])('once writes work, %s', (_trigger, triggerWrite, answerCount) => {
    beforeEach(async () => {
      storage.stopRejecting();
      await triggerWrite();
    });

    test('removes the notice', () => {
      expect(screen.queryByText('Could not save')).toBeNull();
    });

    test('saves every answer', async () => {
      await relaunchApp();

      expect(screen.getByText(`${answerCount} answered`, { exact: false })).toBeOnTheScreen();
    });
  });

  test('leaving the app saves a finished session once writes work', async () => {
    await endSession();
    storage.stopRejecting();
    await setAppState('background');
    await relaunchApp({ initialUrl: '/history' });

    expect(screen.getByRole('button', { name: /2 out of 2/ })).toBeOnTheScreen();
  });
});

describe('unreadable records', () => {
  test.each([
    ['formatVersion', '{'],
    ['settings', '{"haptics":1}'],
    ['activeSession', '{"session":null}'],
    ['conditionSummaries', '[]'],
    ['best:', 'null'],
    ['session:corrupt', '{"id":'],
    ['item:corrupt', '[7]'],
  ])('%s holding %s crashes no screen and hides no other record', async (keyPrefix, value) => {
    const storage = await createHistoryStorage([{ id: 'corrupt', score: 4 }, { score: 9 }]);
    const storedKeys = [...storage.entries.keys()];
    storage.entries.set(storedKeys.find((key) => key.startsWith(keyPrefix)) ?? keyPrefix, value);
    await launchApp({ storage });

    for (const [path, expectedText] of [
      ['/', '9/10'],
      ['/setup/percentage', '9/10'],
      ['/history', '9/10'],
      ['/session/corrupt', 'Session'],
      ['/settings', 'Haptics'],
    ]) {
      await openLink(path);
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    }
    expect(listStoredKeys()).toEqual(expect.arrayContaining(storedKeys));
  });

  test('a timestamp that Date cannot parse locks no screen', async () => {
    const storage = await createHistoryStorage([{ score: 9 }]);
    const summariesJson = storage.entries.get('conditionSummaries');
    storage.entries.set(
      'conditionSummaries',
      summariesJson.replace(/"lastPlayedAt":"[^"]+"/, '"lastPlayedAt":"2027-01-08T10:00:00+05"'),
    );

    await launchApp({ storage });

    expect(screen.getByText('9/10')).toBeOnTheScreen();
  });

  test.each([
    ['stepsBack', 0],
    ['stepsBack', 25],
    ['questionCount', 1_000_000],
  ])(
    'an unfinished N-back session with %s %i does not stop the launch',
    async (fieldName, value) => {
      const { storage } = await launchGame('nback');
      const damagedJson = JSON.stringify(readStoredValue('activeSession'), (key, storedValue) =>
        key === fieldName ? value : storedValue,
      );
      storage.entries.set('activeSession', damagedJson);

      await relaunchApp();
      await startGame('nback');

      expect(screen.getByText('1/20')).toBeOnTheScreen();
    },
  );
});

describe('while reads fail', () => {
  async function launchWithFailingReads(initialUrl) {
    const storage = rejectCalls(await createHistoryStorage([{}]), (call) => !isWrite(call));
    await launchApp({ storage, initialUrl });
  }

  test.each([
    ['/', 'No scores yet'],
    ['/history', 'Play a session to see history'],
  ])('%s shows its empty state', async (initialUrl, expectedText) => {
    await launchWithFailingReads(initialUrl);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a game still plays', async () => {
    await launchWithFailingReads('/');
    await startGame('percentage');
    await submitAnswer();

    expect(screen.getByText('Correct')).toBeOnTheScreen();
  });
});

describe('the root error boundary', () => {
  let throwingSpy;

  function injectRenderError(module, functionName) {
    throwingSpy = jest.spyOn(module, functionName).mockImplementation(() => {
      throw new Error('injected render error');
    });
  }

  async function returnHome() {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    await pressButton('Back to Home');
    expect(screen.getByText('9/10')).toBeOnTheScreen();
    expect(listStackRoutes()).toEqual(['index']);
  }

  // React logs each error that a boundary catches.
  beforeEach(() => {
    console.error.mockImplementation(() => {});
  });

  afterEach(() => {
    throwingSpy.mockRestore();
    const logs = console.error.mock.calls.map(String);
    console.error.mockClear();
    expect(logs.filter((log) => !log.includes('injected render error'))).toEqual([]);
  });

  test('leads Home from a screen that always throws', async () => {
    await launchWithHistory([{ score: 9 }, { score: 9 }]);
    injectRenderError(countedScoring, 'rateResult');
    await openSetup('percentage');

    await returnHome();
  });

  test('logs the error', async () => {
    const { logService } = await launchWithHistory([{ score: 9 }, { score: 9 }]);
    injectRenderError(countedScoring, 'rateResult');
    await openSetup('percentage');

    expect(logService.logError).toHaveBeenCalledWith(
      expect.any(String),
      new Error('injected render error'),
    );
  });

  test('leads Home when the launch link opens the screen that throws', async () => {
    injectRenderError(countedScoring, 'rateResult');
    await launchWithHistory([{ score: 9 }, { score: 9 }], { initialUrl: '/setup/percentage' });

    await returnHome();
  });

  describe('after an error in play', () => {
    beforeEach(async () => {
      await launchWithHistory([{ score: 9 }]);
      await startGame('percentage');
      await answerQuestions(1);
      injectRenderError(mistakes, 'describeMistake');
      await submitAnswer();
      await returnHome();
    });

    test('keeps the answers of the session', () => {
      expect(readStoredValue('item:played-1:0')).toHaveLength(2);
    });

    test('lets another session start', async () => {
      await startGame('nback');

      expect(screen.getByText('1/20')).toBeOnTheScreen();
    });
  });
});

import { renderRouter, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { ServicesProvider } from '../../src/components/shell/ServicesProvider';
import { GAME_DEFINITIONS } from '../../src/games/definitions';
import { useSkillStates } from '../../src/hooks/useSkillStates';
import storedEntries from '../fixtures/storageVersion1.json';
import { blockCalls, copyEntries, isKeyListing } from '../storage/harness';
import { advanceClock, getAppContext, launchApp, pressButton, relaunchApp } from '../support/app';
import { createMemoryStorage } from '../support/memoryStorage';
import { answerQuestions, dispatchAnswers, submitAnswer } from '../support/player';
import { launchGame, listStackRoutes, listStoredKeys, readStoredValue } from '../support/scenarios';

describe('after a force-quit on the last feedback', () => {
  beforeEach(async () => {
    await launchGame('magnitude');
    await dispatchAnswers(9);
    await submitAnswer();
  });

  test.each(['/', '/history', '/play', '/results'])(
    'a launch at %s opens Results over Home',
    async (initialUrl) => {
      await relaunchApp({ initialUrl });

      expect(listStackRoutes()).toEqual(['index', 'results']);
      expect(screen.getByText('New best')).toBeOnTheScreen();
    },
  );

  test('the second launch opens Home', async () => {
    await relaunchApp();
    await relaunchApp();

    expect(listStackRoutes()).toEqual(['index']);
  });
});

describe('an unfinished session opens on Results', () => {
  const game = GAME_DEFINITIONS.percentage;

  beforeEach(async () => {
    await launchGame('percentage');
    await answerQuestions(2);
  });

  test('if an update changed its generator', async () => {
    const version = jest.replaceProperty(game, 'generatorVersion', game.generatorVersion + 1);
    await relaunchApp();
    version.restore();

    expect(listStackRoutes()).toEqual(['index', 'results']);
    expect(readStoredValue('item:played-1:0')).toHaveLength(2);
  });

  test('if restoring it throws, and the cause is logged', async () => {
    const error = new Error('injected generator error');
    const generatorSpy = jest.spyOn(game, 'generateQuestion').mockImplementationOnce(() => {
      throw error;
    });
    const { logService } = await relaunchApp();
    generatorSpy.mockRestore();

    expect(listStackRoutes()).toEqual(['index', 'results']);
    expect(logService.logError).toHaveBeenCalledWith(expect.stringContaining('played-1'), error);
  });
});

test('an unfinished session with a corrupt option keeps its answers, as practice', async () => {
  await launchGame('nback');
  await answerQuestions(6);
  const activeRecord = readStoredValue('activeSession');
  activeRecord.session.options.stepsBack = 25;
  getAppContext().services.storage.entries.set('activeSession', JSON.stringify(activeRecord));

  await relaunchApp();

  expect(listStackRoutes()).toEqual(['index', 'results']);
  expect(readStoredValue('session:played-1')).toMatchObject({ mode: 'practice', answered: 6 });
  expect(readStoredValue('item:played-1:0')).toHaveLength(6);
});

describe('with data from a newer Sixwit', () => {
  const NEWER_ENTRIES = { ...storedEntries, formatVersion: '99' };

  test.each(['/', '/history'])('a launch at %s says so and writes nothing', async (initialUrl) => {
    const { storage } = await launchApp({
      storage: createMemoryStorage(NEWER_ENTRIES),
      initialUrl,
    });

    expect(screen.getByText(/from a newer Sixwit/)).toBeOnTheScreen();
    expect(copyEntries(storage)).toEqual(NEWER_ENTRIES);
  });

  test.each(['/', '/history'])(
    'Reset after a launch at %s leads to an empty Home',
    async (initialUrl) => {
      await launchApp({ storage: createMemoryStorage(NEWER_ENTRIES), initialUrl });

      for (const name of ['Reset all data', 'Continue', 'Erase it all']) await pressButton(name);

      expect(screen.getByText('No scores yet')).toBeOnTheScreen();
      expect(listStoredKeys()).toEqual(['formatVersion', 'settings']);
      expect(readStoredValue('formatVersion')).toBe(1);
    },
  );
});

test('a screen that shows skills renders before they are computed from format 1 data', async () => {
  function SkillsRoute() {
    const skillStates = useSkillStates();
    return <Text>{skillStates ? `${Object.keys(skillStates).length} levels` : 'No skills'}</Text>;
  }
  await launchApp();
  screen.unmount();
  const memoryStorage = createMemoryStorage(storedEntries);
  memoryStorage.entries.delete('activeSession');
  const storage = blockCalls(memoryStorage, isKeyListing);
  const services = { ...getAppContext().services, storage };

  renderRouter(
    { appDir: './app', overrides: { index: SkillsRoute } },
    {
      wrapper: ({ children }) => (
        <ServicesProvider services={services}>{children}</ServicesProvider>
      ),
    },
  );
  await advanceClock();
  expect(screen.getByText('No skills')).toBeOnTheScreen();

  storage.releaseCalls();
  await advanceClock();
  expect(screen.getByText('4 levels')).toBeOnTheScreen();
});

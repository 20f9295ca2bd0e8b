import { screen } from 'expo-router/testing-library';

import { launchApp, pressButton } from '../support/app';
import { listHostElements, openLink } from '../support/device';
import {
  answerQuestions,
  dispatchAnswers,
  endSession,
  getSessionState,
  startGame,
} from '../support/player';
import { launchGame, listStackRoutes } from '../support/scenarios';

const HOME_LINKS = [
  '/',
  '/setup/chess',
  '/guide/chess',
  '/guide/nback',
  '/no/such/route',
  '/play',
  '/results',
];

function expectOnlyHome() {
  expect(listStackRoutes()).toEqual(['index']);
  expect(screen.getByRole('heading', { name: 'Sixwit' })).toBeOnTheScreen();
}

describe.each(HOME_LINKS)('%s with no session', (path) => {
  test('leads to one Home at launch', async () => {
    await launchApp({ initialUrl: path });

    expectOnlyHome();
  });

  test('leads to one Home from another screen', async () => {
    await launchApp({ initialUrl: '/settings' });
    await openLink(path);

    expectOnlyHome();
  });
});

test.each(['/setup/nback', '/settings', '/history'])('Back from %s leads Home', async (path) => {
  await launchApp({ initialUrl: path });
  await pressButton('Back');

  expectOnlyHome();
});

describe.each(['/play', '/results'])('%s after a session', (path) => {
  beforeEach(async () => {
    await launchGame('percentage');
    await dispatchAnswers(1);
    await endSession();
  });

  test('leads Home once Results is closed', async () => {
    await pressButton('Home');
    await openLink(path);

    expectOnlyHome();
  });

  test('opens no second Results', async () => {
    await openLink(path);

    expect(listStackRoutes()).toEqual(['index', 'setup/[gameId]', 'results']);
  });
});

describe('a link during play', () => {
  beforeEach(async () => {
    await launchGame('percentage');
    await dispatchAnswers(1);
  });

  describe.each(['/', '/settings', '/setup/nback', '/setup/chess', '/no/such/route', '/results'])(
    'to %s',
    (path) => {
      beforeEach(() => openLink(path));

      test('pauses behind one dialog', () => {
        expect(getSessionState().session.status).toBe('paused');
        expect(listHostElements('Modal')).toHaveLength(1);
      });

      test('lets the session resume and end normally', async () => {
        await pressButton('Resume');
        expect(listHostElements('Modal')).toHaveLength(0);

        await answerQuestions(1);
        await endSession();
        expect(screen.getByLabelText('Answered: 2')).toBeOnTheScreen();

        await pressButton('Home');
        expectOnlyHome();
      });
    },
  );

  test('to Play changes nothing', async () => {
    await openLink('/play');

    expect(listStackRoutes()).toEqual(['index', 'setup/[gameId]', 'play']);
    expect(getSessionState().session.status).toBe('inProgress');
  });

  test.each(['/', '/no/such/route'])('to %s leads to one Home after Discard', async (path) => {
    await openLink(path);
    await pressButton('Discard');

    expectOnlyHome();
  });

  test('to another game lets that game start after Discard', async () => {
    await openLink('/setup/magnitude');
    await pressButton('Discard');
    await pressButton('Start');

    expect(getSessionState().session).toMatchObject({ gameId: 'magnitude', status: 'inProgress' });
    expect(listStackRoutes().filter((name) => name === 'play')).toHaveLength(1);
  });

  describe('to Settings, followed by Discard and Back,', () => {
    beforeEach(async () => {
      await openLink('/settings');
      await pressButton('Discard');
      await pressButton('Back');
    });

    test('leads to one Home', () => {
      expectOnlyHome();
    });

    test('lets a game start', async () => {
      await startGame('magnitude');

      expect(screen.getByText(getSessionState().question.prompt)).toBeOnTheScreen();
    });
  });

  test('replaces the End confirmation with the resume prompt', async () => {
    await pressButton('End');
    await openLink('/settings');

    expect(listHostElements('Modal')).toHaveLength(1);
    expect(screen.getByText('Resume your session?')).toBeOnTheScreen();
  });
});

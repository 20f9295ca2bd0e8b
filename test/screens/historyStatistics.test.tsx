import { fireEvent, screen, within } from 'expo-router/testing-library';
import { Circle, Polyline } from 'react-native-svg';

import { GAME_METADATA } from '../../src/constants/games';
import { COMBINATION_TYPE } from '../../src/games/probability/combination';
import { isItemBlockKey } from '../../src/services/storage/keys';
import { pressButton, pressControl } from '../support/app';
import { launchWithHistory } from '../support/scenarios';

// Puts 100% at y = 20 and 0% at y = 180, and the first and last point at x = 12 and x = 212.
const PLOT_LAYOUT = { width: 224, height: 200 };

async function openGameHistory(gameId, overridesList) {
  await launchWithHistory(
    overridesList.map((overrides) => ({ gameId, ...overrides })),
    { initialUrl: '/history' },
  );
  await pressControl('radio', `Game: ${GAME_METADATA[gameId].name}`);
}

async function selectCondition(name) {
  await pressButton(/^Condition: /);
  await pressControl('radio', name);
}

function getChart() {
  return screen.getByLabelText(/^Accuracy trend/);
}

function layOutPlot() {
  fireEvent(screen.UNSAFE_getByType(Polyline), 'layout', { nativeEvent: { layout: PLOT_LAYOUT } });
}

function createTotals(correct, answered) {
  return { correct, answered, totalResponseMs: 4000 * answered };
}

describe('the condition picker', () => {
  beforeEach(() =>
    openGameHistory('percentage', [
      { score: 3, level: 2, options: { questionCount: null, calculator: true } },
      { score: 9 },
    ]),
  );

  test('opens on the condition played last', () => {
    expect(screen.getByRole('button', { name: 'Condition: L1 · 10 questions' })).toBeOnTheScreen();
  });

  test('changes the trend', async () => {
    await selectCondition('L2 · Unlimited · Calculator on, 1 session');

    expect(getChart()).toHaveAccessibleName(/over 1 session: 30%/);
  });

  test('falls back when the selected condition loses its last session', async () => {
    await selectCondition(/^L2/);

    for (const name of [/3 out of 10/, 'Delete session', 'Delete']) await pressButton(name);

    expect(getChart()).toHaveAccessibleName(/over 1 session: 90%/);
  });
});

describe('the trend', () => {
  const ENDED_EARLY = { status: 'abandoned', isFullSet: false, score: 0, answered: 1 };
  const DATED_SESSIONS = [
    { score: 5, endedAt: new Date(2020, 0, 5, 12).toISOString() },
    { score: 0, endedAt: new Date(2020, 0, 6, 12).toISOString() },
    { score: 10, endedAt: new Date(2020, 1, 9, 12).toISOString() },
  ];

  test('plots accuracy from the oldest session to the newest', async () => {
    await openGameHistory('percentage', DATED_SESSIONS);

    layOutPlot();

    expect(screen.UNSAFE_getByType(Polyline).props.points).toBe('12,100 112,180 212,20');
  });

  test('draws a single session as a centred marker', async () => {
    await openGameHistory('percentage', [{ score: 5 }]);

    layOutPlot();

    expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({ cx: 112, cy: 100 });
  });

  test('labels both axes', async () => {
    await openGameHistory('percentage', DATED_SESSIONS);

    for (const label of ['0%', '100%', '5 Jan 2020', '9 Feb 2020']) {
      expect(within(getChart()).getByText(label)).toBeOnTheScreen();
    }
  });

  test('has a summary for screen readers', async () => {
    await openGameHistory('percentage', DATED_SESSIONS);

    expect(getChart()).toHaveAccessibleName(
      'Accuracy trend over 3 sessions: 50% on 5 Jan 2020 to 100% on 9 Feb 2020. Average 50%.',
    );
  });

  test('says when its points are averages', async () => {
    await openGameHistory('percentage', Array(2000).fill({}));

    expect(screen.getByText('2,000 sessions, averaged into 50 points')).toBeOnTheScreen();
  });

  test('omits a session that ended early, and keeps a full one that scored 0', async () => {
    await openGameHistory('percentage', [{ score: 0 }, { score: 9 }, ENDED_EARLY]);

    expect(getChart()).toHaveAccessibleName(/over 2 sessions: 0% on .* to 90% on .* Average 45%/);
  });

  test('gives way to a note when every session of the condition ended early', async () => {
    await openGameHistory('percentage', [ENDED_EARLY]);

    expect(screen.getByText(/Sessions that ended early are not plotted/)).toBeOnTheScreen();
  });

  test('gives way to a note when the game has no standard session', async () => {
    await openGameHistory('percentage', [{ mode: 'replay' }]);

    expect(screen.getByText(/do not count towards a trend/)).toBeOnTheScreen();
  });
});

describe('the statistics by question type', () => {
  const createRateSession = (correct, answered) => ({
    totalsByType: { rate: createTotals(correct, answered) },
  });

  test('cover the last 20 sessions', async () => {
    await openGameHistory('percentage', [
      createRateSession(0, 10),
      ...Array(20).fill(createRateSession(1, 2)),
    ]);

    expect(screen.getByLabelText(/^Rate: 20 out of 40, 50%, 4\.0.s/)).toBeOnTheScreen();
  });

  test('cover every condition at the selected level, and no other level', async () => {
    await openGameHistory('percentage', [
      { ...createRateSession(0, 5), level: 2 },
      { ...createRateSession(1, 2), options: { calculator: true } },
      createRateSession(2, 2),
    ]);

    expect(screen.getByLabelText(/^Rate: 3 out of 4/)).toBeOnTheScreen();
  });

  test('read no items', async () => {
    const { storage } = await launchWithHistory([createRateSession(5, 10)]);
    const readSpies = [jest.spyOn(storage, 'getItem'), jest.spyOn(storage, 'multiGet')];

    await pressButton('History');
    await pressControl('radio', 'Game: Percentage');

    const readKeys = readSpies.flatMap((spy) => spy.mock.calls.flat(2));
    expect(readKeys.filter(isItemBlockKey)).toEqual([]);
  });

  test('name no weakest type at 9 answers', async () => {
    await openGameHistory('percentage', [createRateSession(5, 9)]);

    expect(screen.queryByText('Weakest type')).toBeNull();
  });

  test('name the weakest type at 10 answers', async () => {
    await openGameHistory('percentage', [createRateSession(5, 10)]);

    expect(screen.getByLabelText('Weakest type: Rate')).toBeOnTheScreen();
  });

  test('link the weakest type to its lesson', async () => {
    await openGameHistory('probability', [{ totalsByType: { combination: createTotals(5, 10) } }]);

    await pressButton('Review lesson');

    expect(COMBINATION_TYPE.templates.map(({ lessonId }) => lessonId)).toContain(
      screen.getSearchParams().lesson,
    );
  });

  test('have no link in a game without a guide', async () => {
    await openGameHistory('planning', [{ totalsByType: { sequence: createTotals(5, 10) } }]);

    expect(screen.queryByRole('button', { name: 'Review lesson' })).toBeNull();
  });

  test('are absent in a game without types', async () => {
    await openGameHistory('nback', [{ totalsByType: { trial: createTotals(5, 10) } }]);

    expect(screen.queryByText(/^By type|^Weakest type/)).toBeNull();
  });
});

import { fireEvent, screen, within } from 'expo-router/testing-library';
import { Circle, Polyline } from 'react-native-svg';

import { pressButton, pressControl } from '../support/app';
import { openGameHistory } from '../support/historyScenarios';

// Puts 100% at y = 20 and 0% at y = 100, and the first and last point at x = 12 and x = 212.
const PLOT_LAYOUT = { width: 224, height: 120 };

async function selectCondition(name) {
  await pressButton(/^Condition: /);
  await pressControl('radio', name);
}

function getChart() {
  return screen.getByLabelText(/^\w+ trend, /);
}

function layOutPlot() {
  fireEvent(screen.UNSAFE_getByType(Polyline), 'layout', { nativeEvent: { layout: PLOT_LAYOUT } });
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

    expect(getChart()).toHaveAccessibleName(/30 percent in 1 full session/);
  });

  test('falls back when the selected condition loses its last session', async () => {
    await selectCondition(/^L2/);

    for (const name of [/3 out of 10/, 'Delete session', 'Delete']) await pressButton(name);

    expect(getChart()).toHaveAccessibleName(/90 percent in 1 full session/);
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

    expect(screen.UNSAFE_getByType(Polyline).props.points).toBe('12,60 112,100 212,20');
  });

  test('draws a single session as a centred marker', async () => {
    await openGameHistory('percentage', [{ score: 5 }]);

    layOutPlot();

    expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({ cx: 112, cy: 60 });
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
      'Accuracy trend, 5 Jan 2020 to 9 Feb 2020. Accuracy went from 50 percent to 100 percent over 3 full sessions.',
    );
  });

  test.each([
    ['Score', '10', 'Your score went from 5 out of 10 to 9 out of 10'],
    ['Time', '20 s', 'Time per question went from 18 point 0 seconds to 9 point 0 seconds'],
  ])('switches to %s', async (label, expectedTick, expectedText) => {
    const createTotals = (totalResponseMs) => ({
      rate: { answered: 10, correct: 5, totalResponseMs },
    });
    await openGameHistory('percentage', [
      { score: 5, totalsByType: createTotals(180_000) },
      { score: 9, totalsByType: createTotals(90_000) },
    ]);

    await pressControl('radio', `Trend: ${label}`);

    expect(within(getChart()).getByText(expectedTick)).toBeOnTheScreen();
    expect(getChart()).toHaveAccessibleName(expectedText, { exact: false });
  });

  test('keeps the order of play after the clock is set back', async () => {
    await openGameHistory('percentage', [DATED_SESSIONS[2], DATED_SESSIONS[0]]);

    expect(getChart()).toHaveAccessibleName(/went from 100 percent to 50 percent/);
  });

  test('says when its points are averages', async () => {
    await openGameHistory('percentage', Array(60).fill({}));

    expect(screen.getByText(/over 60 full sessions, averaged into 50 points/)).toBeOnTheScreen();
  });

  test('omits a session that ended early, and keeps a full one that scored 0', async () => {
    await openGameHistory('percentage', [{ score: 0 }, { score: 9 }, ENDED_EARLY]);

    expect(getChart()).toHaveAccessibleName(/from 0 percent to 90 percent over 2 full sessions/);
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

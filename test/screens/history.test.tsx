import { fireEvent, screen } from 'expo-router/testing-library';
import { ActivityIndicator, FlatList } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ReduceMotion } from 'react-native-reanimated';

import { advanceClock, pressButton, pressControl, relaunchApp } from '../support/app';
import {
  listFocusedNames,
  setSystemPreferences,
  SMALL_WINDOW_WITH_LARGE_TEXT,
} from '../support/device';
import { launchWithHistory } from '../support/scenarios';

const HISTORY_LINK = { initialUrl: '/history' };
const TABLET_WINDOW = { width: 820, height: 1180, fontScale: 1 };

function openHistory(overridesList) {
  return launchWithHistory(overridesList, HISTORY_LINK);
}

async function openLoadingHistory() {
  const { storage } = await launchWithHistory([{}]);
  jest.spyOn(storage, 'getAllKeys').mockReturnValue(new Promise(() => {}));
  await pressButton('History');
}

function listScores() {
  return screen.queryAllByText(/^\d+\/\d+$/).map((element) => element.props.children);
}

/** The button that a swipe reveals. Jest has no layout, so the swipe itself cannot open a row. */
async function pressSwipeButton(rowIndex) {
  const buttons = screen.getAllByLabelText('Delete session', { includeHiddenElements: true });
  fireEvent.press(buttons[rowIndex]);
  await advanceClock();
}

describe('without rows', () => {
  test('History says that it is loading, and not that it is empty', async () => {
    await openLoadingHistory();

    expect(screen.getByText('Loading history')).toBeOnTheScreen();
    expect(screen.queryByText('Play a session to see history')).toBeNull();
  });

  test('the empty state leads to the games', async () => {
    await openHistory([]);

    await pressButton('Choose a game');

    expect(screen).toHavePathname('/');
  });

  test('there is no Clear all', async () => {
    await openHistory([]);

    expect(screen.queryByRole('button', { name: 'Clear all' })).toBeNull();
  });

  test.each([
    ['Planning', 'Play Level 1', '/setup/planning'],
    ['N-back', 'Play N-back', '/setup/nback'],
  ])('%s without sessions leads to its Setup', async (gameName, buttonName, expectedPathname) => {
    await openHistory([{ gameId: 'percentage' }]);
    await pressControl('radio', `Game: ${gameName}`);

    await pressButton(buttonName);

    expect(screen).toHavePathname(expectedPathname);
  });
});

describe('the list', () => {
  test('is ordered newest first', async () => {
    await openHistory([{ score: 2 }, { score: 9 }, { score: 5 }]);

    expect(listScores()).toEqual(['5/10', '9/10', '2/10']);
  });

  test('shows the game, date, condition, score and accuracy', async () => {
    await openHistory([{ score: 8, endedAt: new Date(2020, 0, 5, 18, 47).toISOString() }]);

    for (const text of ['Percentage', '5 Jan 2020, 18:47', 'L1 · 10 questions', '8/10', '80%']) {
      expect(screen.getByRole('button', { name: /8 out of 10/ })).toHaveTextContent(text, {
        exact: false,
      });
    }
  });

  test('marks only the session that set the best', async () => {
    await openHistory([{ score: 9 }, { score: 5 }]);

    expect(screen.getByRole('button', { name: 'Best' })).toHaveAccessibleName(
      /9 out of 10, 90%, Best$/,
    );
  });

  test('labels a session that ended early', async () => {
    await openHistory([{ status: 'abandoned', isFullSet: false }]);

    expect(screen.getByText('Ended early')).toBeOnTheScreen();
  });

  test('first renders 10 rows of 150', async () => {
    await openHistory(Array(150).fill({}));

    expect(screen.getByText('150 sessions')).toBeOnTheScreen();
    expect(listScores()).toHaveLength(10);
  });

  test('opens the detail of a tapped row', async () => {
    await openHistory([{ id: 'older', score: 3 }, { score: 4 }]);

    await pressButton(/3 out of 10/);

    expect(screen).toHavePathname('/session/older');
  });
});

describe('the game filter', () => {
  const MIXED_SESSIONS = [
    { gameId: 'magnitude', score: 1 },
    { gameId: 'percentage', score: 2 },
    { gameId: 'magnitude', score: 3, level: 2 },
    { gameId: 'magnitude', score: 4, mode: 'replay' },
  ];

  test.each([
    ['phone', undefined],
    ['tablet', TABLET_WINDOW],
  ])('lists every condition and mode of the game on a %s', async (_deviceName, window) => {
    setSystemPreferences({ window });
    await openHistory(MIXED_SESSIONS);

    await pressControl('radio', 'Game: Magnitude');

    expect(listScores()).toEqual(['4/10', '3/10', '1/10']);
  });

  test('lists every game again under All', async () => {
    await openHistory(MIXED_SESSIONS);
    await pressControl('radio', 'Game: Magnitude');

    await pressControl('radio', 'Game: All');

    expect(listScores()).toHaveLength(4);
  });

  test("has a button that scrolls past the game's progress and focuses the list", async () => {
    const scrollSpy = jest.spyOn(FlatList.prototype, 'scrollToOffset');
    await openHistory(MIXED_SESSIONS);
    await pressControl('radio', 'Game: Magnitude');
    fireEvent(screen.getByText('Solid skills by level'), 'layout', {
      nativeEvent: { layout: { height: 900 } },
    });

    await pressButton('See sessions');

    expect(scrollSpy).toHaveBeenCalledWith({ offset: 900, animated: true });
    expect(listFocusedNames().at(-1)).toBe('3 sessions');
  });

  test('stays selected after a visit to a detail', async () => {
    await openHistory(MIXED_SESSIONS);
    await pressControl('radio', 'Game: Magnitude');

    await pressButton(/3 out of 10/);
    await pressButton('Back');

    expect(screen.getByRole('radio', { name: 'Game: Magnitude' })).toBeChecked();
  });
});

describe('deleting a row', () => {
  beforeEach(() => openHistory([{ score: 9 }, { score: 5 }]));

  test('removes it once confirmed', async () => {
    await pressSwipeButton(1);
    await pressButton('Delete');

    expect(listScores()).toEqual(['5/10']);
  });

  test('keeps it when cancelled', async () => {
    await pressSwipeButton(1);
    await pressButton('Cancel');

    expect(listScores()).toEqual(['5/10', '9/10']);
  });

  test('warns when it holds a best', async () => {
    await pressSwipeButton(1);

    expect(screen.getByText(/It holds a best score/)).toBeOnTheScreen();
  });

  test('moves the Best mark to the next highest score', async () => {
    await pressSwipeButton(1);
    await pressButton('Delete');

    expect(screen.getByRole('button', { name: /5 out of 10, 50%, Best$/ })).toBeOnTheScreen();
  });

  test('is available as an accessibility action', async () => {
    const row = screen.getByRole('button', { name: /5 out of 10/ });
    const [{ name: actionName }] = row.props.accessibilityActions;

    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
    await pressButton('Delete');

    expect(listScores()).toEqual(['9/10']);
  });
});

describe('Clear all', () => {
  test('removes the sessions of every game from storage, whatever the filter', async () => {
    await openHistory([{ gameId: 'percentage' }, { gameId: 'magnitude' }]);
    await pressControl('radio', 'Game: Magnitude');

    await pressButton('Clear all');
    await pressButton('Clear history');
    await relaunchApp(HISTORY_LINK);

    expect(screen.getByText('Play a session to see history')).toBeOnTheScreen();
  });

  test('keeps the sessions when cancelled', async () => {
    await openHistory([{}]);

    await pressButton('Clear all');
    await pressButton('Cancel');

    expect(listScores()).toHaveLength(1);
  });

  test('works as an icon at 200% text', async () => {
    setSystemPreferences({ window: SMALL_WINDOW_WITH_LARGE_TEXT });
    await openHistory([{}]);

    await pressButton('Clear all');
    await pressButton('Clear history');

    expect(screen.getByText('Play a session to see history')).toBeOnTheScreen();
  });
});

describe('under reduced motion', () => {
  beforeEach(() => setSystemPreferences({ isReducedMotion: true }));

  test('the loading state has no spinner', async () => {
    await openLoadingHistory();

    expect(screen.UNSAFE_queryByType(ActivityIndicator)).toBeNull();
  });

  test('a swiped row does not animate', async () => {
    await openHistory([{}]);

    const { animationOptions } = screen.UNSAFE_getByType(ReanimatedSwipeable).props;
    expect(animationOptions).toEqual({ reduceMotion: ReduceMotion.Always });
  });
});

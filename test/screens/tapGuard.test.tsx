import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceClock, launchApp, pressButton, pressControl, relaunchApp } from '../support/app';
import { fireTouchEvent, touchControl, waitForTapGuard } from '../support/device';
import {
  answerQuestions,
  dispatchAnswers,
  endSession,
  getSessionState,
  openSetup,
  submitAnswer,
  typeCharacters,
  waitUntilAnswerable,
} from '../support/player';
import { findSeed, launchGame, launchWithHistory } from '../support/scenarios';

const DOUBLE_TAP_MS = 150;

/** Each target is a button's name, or `[role, name]`. The second is what the first tap reveals. */
async function touchInSuccession(...targets) {
  await waitForTapGuard();
  for (const target of targets) {
    const [role, name] = Array.isArray(target) ? target : ['button', target];
    await touchControl(role, name);
    await advanceClock(DOUBLE_TAP_MS);
  }
}

function getRadio(name) {
  return screen.getByRole('radio', { name });
}

describe('the second tap of a double tap', () => {
  test("on Reset's Continue erases nothing", async () => {
    await launchWithHistory([{}], { initialUrl: '/settings' });
    await pressButton('Reset all data');
    await touchInSuccession('Continue', 'Erase it all');

    expect(screen.getByText('Are you sure?')).toBeOnTheScreen();
  });

  test.each([
    ['Play again', '8'],
    [/^Practise misses/, '0'],
  ])('on %s types no %s', async (buttonName, keyName) => {
    await launchGame('percentage');
    await answerQuestions(1, { isCorrect: false });
    await endSession();
    await touchInSuccession(buttonName, keyName);

    expect(getSessionState()).toMatchObject({ phase: { kind: 'answer' }, input: '' });
  });

  test('on the N-back card selects no level', async () => {
    await launchApp();
    await touchInSuccession(/^N-back,/, ['radio', 'Level: 4']);

    expect(getRadio('Level: 1')).toBeChecked();
  });

  test('on a History row starts no replay', async () => {
    await launchGame('percentage');
    await answerQuestions(1);
    await endSession();
    await pressButton('Home');
    await pressButton('History');
    await touchInSuccession(/1 out of 1/, 'Replay');

    expect(screen).toHavePathname('/session/played-1');
  });

  test('on Submit keeps the feedback', async () => {
    await launchGame('percentage');
    await typeCharacters('7');
    await touchInSuccession('Submit', 'Next');

    expect(getSessionState().phase.kind).toBe('feedback');
  });

  test('on a choice keeps the feedback', async () => {
    const seed = findSeed('magnitude', 1, ({ answer }) => answer.kind === 'choice');
    await launchGame('magnitude', { seed });
    await submitAnswer();
    await touchControl('button', 'Next');

    expect(getSessionState().phase.kind).toBe('feedback');
  });

  test('on Ready selects no choice', async () => {
    await launchGame('planning');
    await waitUntilAnswerable();
    await touchControl('button', getSessionState().question.answer.value);

    expect(getSessionState().items).toEqual([]);
  });

  test('on the last Next stays on Results', async () => {
    await launchGame('percentage');
    await dispatchAnswers(9);
    await submitAnswer();
    await touchInSuccession('Next', 'Home');

    expect(screen).toHavePathname('/results');
  });

  test.each(['0', 'Backspace', 'Submit'])('on Resume does not press %s', async (keyName) => {
    await launchGame('percentage');
    await typeCharacters('39');
    await pressButton('Pause');
    await touchInSuccession('Resume', keyName);

    expect(getSessionState()).toMatchObject({ input: '39', items: [] });
  });

  test("on the resume prompt's Discard opens no game", async () => {
    await launchGame('percentage');
    await answerQuestions(1);
    await relaunchApp();
    await touchInSuccession('Discard', /^Planning,/);

    expect(screen).toHavePathname('/');
  });

  test("on a sheet's Close types nothing", async () => {
    await launchGame('percentage', { switches: ['Calculator'] });
    await pressButton('Calculator');
    await touchInSuccession('Close', '3');

    expect(getSessionState().input).toBe('');
  });

  test('on a radio that closes its dialog opens no session', async () => {
    await launchWithHistory([{ score: 9 }, { level: 2, score: 4 }], { initialUrl: '/history' });
    await pressControl('radio', 'Game: Percentage');
    await pressButton(/^Condition:/);
    await touchInSuccession(['radio', /^L1/], /9 out of 10/);

    expect(screen).toHavePathname('/history');
  });
});

describe('after a tap that opens a screen', () => {
  beforeEach(async () => {
    await launchApp();
    await openSetup('nback');
  });

  test.each([
    [299, 0, 'Level: 1'],
    [299, 400, 'Level: 1'],
    [300, 0, 'Level: 4'],
  ])('a touch at %i ms, held for %i ms, leaves %s', async (delayMs, holdMs, expectedName) => {
    await advanceClock(delayMs);
    await touchControl('radio', 'Level: 4', { holdMs });

    expect(getRadio(expectedName)).toBeChecked();
  });

  test('an ignored touch does not extend the guard', async () => {
    await advanceClock(DOUBLE_TAP_MS);
    await touchControl('button', 'Start');
    await advanceClock(DOUBLE_TAP_MS);
    await touchControl('button', 'Start');

    expect(screen).toHavePathname('/play');
  });

  test('a key that is held beyond the guard types nothing', async () => {
    await pressButton('Back');
    await openSetup('percentage');
    await pressButton('Start');
    await touchControl('button', '8', { holdMs: 400 });

    expect(getSessionState().input).toBe('');
  });

  test('a screen reader activates a control at once', () => {
    fireEvent(getRadio('Level: 4'), 'click');

    expect(getRadio('Level: 4')).toBeChecked();
  });

  test('a screen reader activates a control whose ignored touch was cancelled', async () => {
    await fireTouchEvent(getRadio('Level: 4'), 'responderGrant');
    await fireTouchEvent(getRadio('Level: 4'), 'responderTerminate');
    await waitForTapGuard();
    fireEvent(getRadio('Level: 4'), 'click');

    expect(getRadio('Level: 4')).toBeChecked();
  });
});

describe('no touch is lost after', () => {
  test('a segment or a switch', async () => {
    await launchApp({ initialUrl: '/setup/percentage' });
    await touchInSuccession(['radio', 'Level: 2'], ['switch', 'Calculator'], 'Start');

    expect(getSessionState().session).toMatchObject({ level: 2, options: { calculator: true } });
  });

  test('a filter chip', async () => {
    await launchWithHistory([{}], { initialUrl: '/history' });
    await touchInSuccession(['radio', 'Game: N-back'], ['radio', 'Game: Planning']);

    expect(getRadio('Game: Planning')).toBeChecked();
  });

  test('the timer that reveals the keypad, or a digit', async () => {
    await launchGame('digitSpan');
    await waitUntilAnswerable();
    for (const name of [...getSessionState().question.answer.value, 'Submit']) {
      await touchControl('button', name);
    }

    expect(getSessionState().items).toMatchObject([{ isCorrect: true }]);
  });

  test('an N-back response at the end of its trial', async () => {
    await launchGame('nback');
    await waitUntilAnswerable();
    await advanceClock(2400);
    await touchControl('button', 'Match');
    await advanceClock(DOUBLE_TAP_MS);
    await touchControl('button', 'Match');

    expect(getSessionState().items.map((item) => item.givenAnswer)).toEqual(['Match', 'Match']);
  });
});

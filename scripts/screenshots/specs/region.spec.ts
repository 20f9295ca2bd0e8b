import type { Question } from '../../../src/games/types';
import { DECIMAL_COMMA, test, TWELVE_HOUR_CLOCK } from '../fixtures';
import {
  answerQuestions,
  createCondition,
  createSession,
  findLongestPromptSession,
} from '../sessions';

function hasDecimalChart({ answer, figure }: Question): boolean {
  return answer.kind === 'decimal' && answer.value.includes('.') && figure?.kind === 'placeValue';
}

test.describe('with a decimal comma', DECIMAL_COMMA, () => {
  test.skip(({ locale }) => locale !== 'de-DE');

  test('a typed answer and its feedback', async ({ player }) => {
    await player.resumeSession(
      findLongestPromptSession(createCondition('magnitude', 2), hasDecimalChart),
    );
    await player.pressLabels('1234,');
    await player.captureScreen('magnitude-question', '1.234,');
    await player.pressLabels('5');
    await player.pressButton('Submit');
    await player.captureScreen('magnitude-incorrect', /1\.234,5/);
  });

  test('the calculator', async ({ player }) => {
    await player.resumeSession(
      createSession(createCondition('percentage', 3, { calculator: true })),
    );
    await player.pressButton('Calculator');
    await player.pressLabels('1250,5');
    await player.pressButton('Times');
    await player.pressLabels('3');
    await player.pressButton('Equals');
    await player.captureScreen('calculator-result', '3.751,5');
  });

  test('a lesson', async ({ player }) => {
    await player.launchApp({}, '/guide/magnitude');
    await player.pressButton(/^Lesson 2:/);
    await player.captureScreen('lesson', 'Worked example');
  });

  test('Settings', async ({ player }) => {
    await player.launchApp({}, '/settings');
    await player.captureScreen('settings', '0,8 s');
  });
});

test.describe('with a 12-hour clock', TWELVE_HOUR_CLOCK, () => {
  test.skip(({ locale }) => locale !== 'en-US');
  const state = findLongestPromptSession(
    createCondition('planning', 4, { questionCount: 10 }),
    // `Player` finds a choice by its canonical text, so the choices must not be times.
    ({ answer }) => !answer.value.includes(':'),
  );

  test("Planning's Setup, plan and feedback", async ({ player }) => {
    await player.launchApp({}, '/setup/planning');
    await player.captureScreen('setup-planning', /[AP]M/);
    await player.pressButton('Try it');
    await player.captureScreen('tutorial-planning-study', /[AP]M$/);
    await player.resumeSession(state);
    await player.waitUntilEnabled(/^(Ready|Show more)$/);
    await player.captureScreen('planning-plan', /[AP]M$/);
    await player.pressReady();
    await player.answerIncorrectly(state.question);
    await player.captureScreen('planning-incorrect', 'Incorrect');
  });

  test('Home, History and a stored plan', async ({ player }) => {
    await player.launchApp({
      sampleSessionCount: 12,
      finishedSessions: [answerQuestions(state, 10, [1])],
    });
    await player.captureScreen('home', /Jan \d/);
    await player.pressButton('History');
    await player.captureScreen('history', /Jan \d+, \d+:\d\d\s[AP]M/);
    await player.pressButton(/^Planning,.* 9 out of 10.*Today|^Planning,.*Today.* 9 out of 10/);
    await player.captureScreen('session-detail', /^Today, \d+:\d\d\sAM$/);
  });
});

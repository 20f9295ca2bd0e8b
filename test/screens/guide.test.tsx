import { screen } from 'expo-router/testing-library';

import { GUIDE_LESSONS } from '../../src/games/guides';
import { getDefaultCondition } from '../../src/session/condition';
import { createLessonPracticeRequest } from '../../src/session/practice';
import { toSpokenMath } from '../../src/utils/speech';
import { launchApp, pressButton } from '../support/app';
import { answerQuestions, endSession, getSessionState, openSetup } from '../support/player';
import { launchWithHistory } from '../support/scenarios';

async function openGuide(gameId, setup) {
  await launchApp();
  await openSetup(gameId, setup);
  await pressButton('Review guide');
}

describe.each(Object.keys(GUIDE_LESSONS))('the %s guide', (gameId) => {
  const lessons = GUIDE_LESSONS[gameId];

  test('opens on its lessons, each with a summary', async () => {
    await openGuide(gameId);

    for (const { summary } of lessons) expect(screen.getByText(summary)).toBeOnTheScreen();
  });

  test('shows each lesson formatted, with its figure and worked example', async () => {
    await openGuide(gameId);

    for (const [index, lesson] of lessons.entries()) {
      await pressButton(index === 0 ? /^Lesson 1:/ : 'Next lesson');

      const { figure, steps } = lesson.buildExample();
      expect(screen.getByLabelText(toSpokenMath(figure.description))).toBeOnTheScreen();
      expect(screen.getByLabelText(toSpokenMath(steps.at(-1)))).toBeOnTheScreen();
      expect(screen.queryAllByText(/\*\*|^#|®/)).toHaveLength(0);
    }
    expect(screen.queryByRole('button', { name: 'Next lesson' })).toBeNull();
  });
});

describe('a lesson', () => {
  const [lesson] = GUIDE_LESSONS.percentage;

  beforeEach(async () => {
    await openGuide('percentage');
    await pressButton(/^Lesson 1:/);
  });

  test('"All lessons" returns to the list', async () => {
    await pressButton('All lessons');

    expect(screen.getByText(lesson.summary)).toBeOnTheScreen();
  });

  test('Back returns to Setup', async () => {
    await pressButton('Back');

    expect(screen).toHavePathname('/setup/percentage');
  });

  test('"Try 3 questions" plays a practice session of three questions', async () => {
    await pressButton('Try 3 questions');
    expect(getSessionState().question.lessonId).toBe(lesson.id);

    await answerQuestions(3);

    expect(screen.getByLabelText('Score: 3 out of 3')).toBeOnTheScreen();
    expect(screen.getByText('Practice')).toBeOnTheScreen();
  });

  test('ending its practice with no answer returns to it', async () => {
    await pressButton('Try 3 questions');

    await endSession();

    expect(screen.getByText(/^Lesson 1 of/)).toBeOnTheScreen();
  });
});

test("a lesson's practice uses the level selected in Setup", async () => {
  const condition = { ...getDefaultCondition('percentage'), level: 3 };
  const index = GUIDE_LESSONS.percentage.findIndex(
    ({ id }) => createLessonPracticeRequest(condition, id).condition.level === 3,
  );
  await openGuide('percentage', { choices: ['Level: 3'] });

  await pressButton(new RegExp(`^Lesson ${index + 1}:`));
  await pressButton('Try 3 questions');

  expect(getSessionState().session.level).toBe(3);
});

test("a lesson's practice uses the options last played", async () => {
  await launchWithHistory([{ options: { calculator: true } }], {
    initialUrl: `/guide/percentage?lesson=${GUIDE_LESSONS.percentage[0].id}`,
  });

  await pressButton('Try 3 questions');

  expect(screen.getByRole('button', { name: 'Calculator' })).toBeOnTheScreen();
});

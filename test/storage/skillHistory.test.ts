import * as fc from 'fast-check';

import { getDefaultCondition } from '../../src/session/condition';
import {
  createScheduledPracticeRequest,
  listScheduledPractices,
} from '../../src/session/skillPractice';
import { listSkills } from '../../src/session/skills';
import { isUnfinished } from '../../src/session/state';
import {
  answerQuestions,
  dispatchEvent,
  getSessionState,
  getSessionStore,
  getStores,
  launchStores,
  relaunchStores,
  startSession,
} from '../session/harness';
import { createMemoryStorage } from '../support/memoryStorage';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const GAME_LEVELS = [
  { gameId: 'percentage', level: 1 },
  { gameId: 'percentage', level: 2 },
  { gameId: 'probability', level: 1 },
];

const offsetSpy = jest.spyOn(Date.prototype, 'getTimezoneOffset');

function formatDay(day) {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

/** The oracle: works forward from the last miss among one skill's answers, in day numbers. */
function computeExpectedState(answers) {
  const missIndex = answers.findLastIndex(({ isCorrect }) => !isCorrect);
  if (missIndex === -1) return { status: ['new', 'learning'][answers.length] ?? 'mastered' };

  let dueDay = answers[missIndex].day + 1;
  let remainingAnswers = answers.slice(missIndex + 1);
  for (const nextIntervalDays of [3, 7, null]) {
    const passIndex = remainingAnswers.findIndex(({ day }) => day >= dueDay || dueDay - day > 7);
    if (passIndex === -1) return { status: 'learning', dueDate: formatDay(dueDay) };
    dueDay = remainingAnswers[passIndex].day + nextIntervalDays;
    remainingAnswers = remainingAnswers.slice(passIndex + 1);
  }
  return { status: 'mastered' };
}

function expectStoredStates(storage, answers) {
  const { skillStates = {} } = JSON.parse(storage.entries.get('skillStates') ?? '{}');
  for (const gameLevel of GAME_LEVELS) {
    const skills = listSkills(skillStates, gameLevel);
    const levelAnswers = answers.filter((answer) => answer.gameLevel === gameLevel);
    expect(skills.map(({ status, state }) => ({ status, dueDate: state?.dueDate }))).toEqual(
      skills.map(({ templateId }) =>
        computeExpectedState(levelAnswers.filter((answer) => answer.templateId === templateId)),
      ),
    );
  }
}

/** Plays the most overdue scheduled practice if `mode` is `practice` and one is due. */
function playSession({ mode, gameLevel, results }, today) {
  const [practice] = listScheduledPractices(getStores().skillStore.getState().skillStates, today);
  if (mode === 'practice' && practice) {
    const { options } = getDefaultCondition(practice.gameId);
    getSessionStore().startSession(createScheduledPracticeRequest(practice, options));
  } else {
    startSession(gameLevel.gameId, {
      level: gameLevel.level,
      mode: mode === 'replay' ? mode : 'standard',
    });
  }
  for (const isCorrect of results) answerQuestions(1, { isCorrect });
  if (isUnfinished(getSessionState())) dispatchEvent('end');
  return getSessionStore().result;
}

const stepArbitrary = fc.record({
  clockChangeHours: fc.constantFrom(1, 7, 19, 24, 50, 75, 170, 720, -30, -400),
  utcOffsetHours: fc.constantFrom(0, -11, 5.5, 14),
  gameLevel: fc.constantFrom(...GAME_LEVELS),
  mode: fc.constantFrom('standard', 'replay', 'practice', 'practice', 'practice'),
  results: fc.array(fc.constantFrom(true, true, true, true, false), {
    minLength: 3,
    maxLength: 10,
  }),
  followUp: fc.constantFrom('none', 'none', 'none', 'relaunch', 'relaunch', 'delete'),
  deletedIndex: fc.nat(60),
});

async function runScript(steps) {
  const storage = createMemoryStorage();
  await launchStores(storage);
  const sessions = [];
  let answers = [];

  for (const step of steps) {
    jest.setSystemTime(Date.now() + step.clockChangeHours * HOUR_MS);
    offsetSpy.mockReturnValue(-60 * step.utcOffsetHours);
    const getDay = (timeMs) => Math.floor((timeMs + step.utcOffsetHours * HOUR_MS) / DAY_MS);

    const { session, items } = playSession(step, formatDay(getDay(Date.now())));
    const gameLevel = GAME_LEVELS.find(
      ({ gameId, level }) => gameId === session.gameId && level === session.level,
    );
    sessions.push(session);
    if (session.mode !== 'replay') {
      answers.push(
        ...items.map((item) => ({ ...item, gameLevel, day: getDay(Date.parse(item.answeredAt)) })),
      );
    }

    if (step.followUp === 'delete') {
      const [deletedSession] = sessions.splice(step.deletedIndex % sessions.length, 1);
      answers = answers.filter(({ sessionId }) => sessionId !== deletedSession.id);
      void getStores().historyStore.getState().deleteSession(deletedSession);
      await jest.runAllTimersAsync();
    }
    await getStores().flushWrites();
    if (step.followUp === 'relaunch') await relaunchStores();
    expectStoredStates(storage, answers);
  }
}

test('over months of play, deletes, and time-zone and clock changes, the stored states agree with the answers', () => {
  const scriptArbitrary = fc.array(stepArbitrary, { minLength: 40, maxLength: 60, size: 'max' });

  return fc.assert(fc.asyncProperty(scriptArbitrary, runScript), { seed: 1, numRuns: 15 });
});

import { generateQuestionSeries } from '../../scripts/questionSeries';
import { nbackGame } from '../../src/games/nback';
import { countOutcomes } from '../../src/games/nback/outcomes';
import { generateTrialDigits } from '../../src/games/nback/sequence';
import { isUnfinished, selectDisplayNumber, selectFrame } from '../../src/session/state';
import { createRange } from '../../src/utils/arrays';
import {
  advanceFrame,
  advanceQuestion,
  answerQuestions,
  dispatchEvent,
  getRemainingMs,
  getSessionState,
  getSessionStore,
  launchStores,
  startSession,
  waitUntilAnswerable,
} from '../session/harness';
import { listConditions } from '../support/conditions';

const TARGET_COUNTS = { 20: 6, 30: 9 };
const LURE_SHARES = { 1: 0, 2: 0.1, 3: 0.2, 4: 0.3 };

beforeEach(() => launchStores());

function submitChoice(choice, delayMs = 0) {
  dispatchEvent('submitChoice', { choice, delayMs });
}

test.each(listConditions('nback'))(
  'Level $level with $options has the exact target and lure counts for every seed',
  ({ level, options: { stepsBack, questionCount: trialCount } }) => {
    const lureDistances = stepsBack === 1 ? [2] : [stepsBack - 1, stepsBack + 1];
    for (const seed of createRange(1, 200)) {
      const digits = generateTrialDigits({ seed, level, stepsBack, trialCount });
      const isRepeat = (index, distance) => digits[index] === digits[index - distance];
      const scoredIndexes = createRange(stepsBack, trialCount - 1);
      const nonTargets = scoredIndexes.filter((index) => !isRepeat(index, stepsBack));
      const lures = nonTargets.filter((index) =>
        lureDistances.some((distance) => isRepeat(index, distance)),
      );

      expect(digits.join('')).toHaveLength(trialCount);
      expect(scoredIndexes.length - nonTargets.length).toBe(TARGET_COUNTS[trialCount]);
      expect(lures).toHaveLength(Math.round(nonTargets.length * LURE_SHARES[level]));
    }
  },
);

test.each(listConditions('nback'))(
  'Level $level with $options never has three matches in a row',
  ({ level, options: { stepsBack, questionCount: trialCount } }) => {
    // Seed 655 first shuffles all six matches of Level 1, 1-back into one run.
    for (const seed of createRange(600, 700)) {
      const digits = generateTrialDigits({ seed, level, stepsBack, trialCount });
      const matchFlags = digits.map((digit, index) => Number(digit === digits[index - stepsBack]));

      expect(matchFlags.join('')).not.toContain('111');
    }
  },
);

test('two trials have the same signature only if they have the same digits', () => {
  const questions = generateQuestionSeries(nbackGame, { level: 2, seed: 1, count: 200 });
  const listFirstIndexes = (field) =>
    questions.map((question) => questions.findIndex((other) => other[field] === question[field]));

  expect(listFirstIndexes('signature')).toEqual(listFirstIndexes('trialDigits'));
});

describe.each([
  [1, 20],
  [2, 30],
  [3, 20],
])('%i-back with %i trials', (stepsBack, questionCount) => {
  beforeEach(() => {
    startSession('nback', { level: 4, options: { stepsBack, questionCount } });
  });

  /** Gives no response. Returns every frame after the lead-in. */
  function collectFrames() {
    const frames = [];
    for (advanceFrame(); isUnfinished(getSessionState()); advanceFrame()) {
      frames.push({
        character: selectFrame(getSessionState()).content.character,
        trialNumber: selectDisplayNumber(getSessionState()),
        durationMs: getRemainingMs(),
      });
    }
    return frames;
  }

  test('each trial is 2.0 s of digit and 0.5 s of blank', () => {
    expect(collectFrames()).toEqual(
      createRange(1, questionCount).flatMap((trialNumber) => [
        { trialNumber, character: expect.stringMatching(/^\d$/), durationMs: 2000 },
        { trialNumber, character: '', durationMs: 500 },
      ]),
    );
  });

  test('no response is graded as No match against the digit shown N steps earlier', () => {
    const digits = collectFrames().flatMap(({ character }) => character || []);

    expect(getSessionStore().result.items).toMatchObject(
      digits
        .slice(stepsBack)
        .map((digit, index) => ({ givenAnswer: null, isCorrect: digit !== digits[index] })),
    );
  });

  test('the first N trials take no response', () => {
    while (selectDisplayNumber(getSessionState()) <= stepsBack) {
      submitChoice('Match', 400);
      advanceFrame();
    }

    expect(getSessionState().items).toEqual([]);
  });

  test('a full set is trials − N answered', () => {
    answerQuestions(questionCount);

    expect(getSessionStore().result.session).toMatchObject({
      status: 'completed',
      answered: questionCount - stepsBack,
    });
  });
});

describe('responses', () => {
  beforeEach(() => {
    startSession('nback', { options: { stepsBack: 2 } });
    waitUntilAnswerable();
  });

  test('only the first response in a trial counts', () => {
    submitChoice('Match');
    submitChoice('No match', 600);

    expect(getSessionState().items).toMatchObject([{ givenAnswer: 'Match' }]);
  });

  test('the score does not depend on the wording of the items', () => {
    answerQuestions(18);
    const wording = { prompt: '', correctAnswer: '', givenAnswer: '', explanation: '' };
    const items = getSessionStore().result.items.map((item) => ({ ...item, ...wording }));

    expect(nbackGame.scoring.computeScore(items)).toEqual({ score: 6, maxScore: 6 });
  });

  test('the pace stays fixed after a response', () => {
    submitChoice('Match', 600);

    expect(getRemainingMs()).toBe(1400);
  });

  test('a response during the blank answers that trial', () => {
    advanceFrame();
    submitChoice('Match', 499);
    advanceQuestion();

    expect(getSessionState().items).toMatchObject([{ givenAnswer: 'Match', responseMs: 2499 }]);
  });

  test.each([
    [6, 0, 6],
    [5, 2, 3],
    [0, 0, 0],
    [6, 12, 0],
  ])('%i hits and %i false alarms score %i', (hitCount, falseAlarmCount, score) => {
    const remainingPressCounts = { Match: hitCount, 'No match': falseAlarmCount };
    while (isUnfinished(getSessionState())) {
      if (remainingPressCounts[getSessionState().question.answer.value]-- > 0) {
        submitChoice('Match');
      }
      advanceQuestion();
    }

    const { session, items } = getSessionStore().result;
    expect(session).toMatchObject({ score, correct: hitCount + 12 - falseAlarmCount });
    expect(countOutcomes(items)).toEqual({ targetCount: 6, hitCount, falseAlarmCount });
  });
});

import { LEVELS } from '../../src/constants/games';
import { sampleSequence } from '../../src/games/digitSpan/sequence';
import { createRandomSource } from '../../src/games/random';
import { buildSignature } from '../../src/games/templates';
import { isUnfinished } from '../../src/session/state';
import { computeSum, createRange } from '../../src/utils/arrays';
import {
  answerQuestions,
  dispatchEvent,
  getSessionState,
  getSessionStore,
  launchStores,
  startSession,
  typeCharacters,
  waitUntilAnswerable,
} from '../session/harness';

beforeEach(() => launchStores());

function getDigits() {
  return getSessionState().question.answer.value;
}

/** `outcomes` has + for a correct answer and - for a miss. Returns the length of each sequence. */
function playRounds(startLength, outcomes) {
  startSession('digitSpan', { options: { startLength } });
  return [...outcomes].map((outcome) => {
    const { length } = getDigits();
    answerQuestions(1, { isCorrect: outcome === '+' });
    return length;
  });
}

function startWithDigits(pattern, level = 1) {
  do {
    getSessionStore().discardSession();
    startSession('digitSpan', { level });
  } while (!pattern.test(getDigits()));
}

describe('length', () => {
  test.each([
    ['grows after a correct answer', 3, '+++', [3, 4, 5]],
    ['drops after two consecutive misses', 5, '--+', [5, 5, 4]],
    ['counts consecutive misses again after a correct answer', 4, '-+-+', [4, 4, 5, 5]],
    ['counts consecutive misses again after a drop', 5, '-----', [5, 5, 4, 4, 3]],
    ['is at least 2', 3, '----+', [3, 3, 2, 2, 2]],
  ])('%s', (_rule, startLength, outcomes, expectedLengths) => {
    expect(playRounds(startLength, outcomes)).toEqual(expectedLengths);
    expect(isUnfinished(getSessionState())).toBe(true);
  });
});

describe('stop rule and score', () => {
  test.each([
    ['misses at one length add up over the session', 5, '--+-', 4],
    ['the third miss is checked before the drop', 4, '-+----', 4],
    ['the score is the longest correct span, not the last', 3, '+++------+-', 5],
    ['no correct answer scores 0', 3, '-----', 0],
  ])('%s', (_rule, startLength, outcomes, score) => {
    playRounds(startLength, outcomes);

    expect(getSessionStore().result.session).toMatchObject({ answered: outcomes.length, score });
  });
});

describe('sequences', () => {
  const sequences = createRange(1, 2000).map((seed) =>
    sampleSequence(createRandomSource(seed, 'digits', 0), 9),
  );

  test('have no three equal digits in a row', () => {
    expect(sequences.filter((digits) => /(\d)\1\1/.test(digits))).toEqual([]);
  });

  test('have no ascending or descending run of three', () => {
    const runPattern = /012|123|234|345|456|567|678|789|987|876|765|654|543|432|321|210/;

    expect(sequences.filter((digits) => runPattern.test(digits))).toEqual([]);
  });

  test('contain each of the other 974 triples', () => {
    const triples = sequences.flatMap((digits) =>
      createRange(0, 6).map((index) => digits.slice(index, index + 3)),
    );

    expect(new Set(triples).size).toBe(974);
  });

  test('have a signature that depends only on the digits', () => {
    startSession('digitSpan', { level: 4 });

    expect(getSessionState().question.signature).toBe(
      buildSignature('forwardSpan', { digits: getDigits() }),
    );
  });
});

describe('answers', () => {
  test('a leading 0 matters', () => {
    startWithDigits(/^0/);
    waitUntilAnswerable();
    typeCharacters(getDigits().slice(1));
    dispatchEvent('submit');

    expect(getSessionState().items).toMatchObject([
      { isCorrect: false, correctAnswer: getDigits() },
    ]);
  });

  test('a leading 0 counts toward the span', () => {
    startWithDigits(/^0/);
    answerQuestions(1);

    expect(getSessionState().session.score).toBe(3);
  });

  test.each(LEVELS)('the Level %i answer is the digits in the order shown', (level) => {
    startSession('digitSpan', { level, options: { startLength: 5 } });
    const characters = waitUntilAnswerable().map((frame) => frame.character ?? frame.digits.at(-1));

    expect(characters.join('').replace(/\D/g, '')).toBe(getDigits());
  });

  test('the explanation lists every digit in order', () => {
    playRounds(3, '+'.repeat(10));
    const { items } = getSessionState();

    expect(items.map((item) => item.explanation.replace(/\D/g, ''))).toEqual(
      items.map((item) => item.correctAnswer),
    );
  });

  test.each([
    [3, 'The digits were #_#_#.'],
    [4, 'Hold them in groups: #_#, then #_#.'],
    [5, 'Hold them in groups: #_#_#, then #_#.'],
  ])(
    'the explanation of %i digits joins each group with no-break spaces',
    (startLength, expectedPattern) => {
      startSession('digitSpan', { options: { startLength } });
      const { explanation } = getSessionState().question;

      expect(explanation.replace(/\d/g, '#').replaceAll('\u00a0', '_')).toBe(expectedPattern);
    },
  );
});

describe('display', () => {
  /** The frames after the last digit and its blank. */
  function listDelayFrames(level) {
    startSession('digitSpan', { level });
    const frames = waitUntilAnswerable();
    return frames.slice(frames.findLastIndex(({ character }) => /\d/.test(character)) + 2);
  }

  test('Level 1 digits appear one by one and stay', () => {
    startSession('digitSpan');

    expect(waitUntilAnswerable().map(({ digits }) => digits)).toEqual(
      [0, 1, 2, 3].map((length) => getDigits().slice(0, length)),
    );
  });

  test('Level 2 shows one digit at a time, with a blank between equal digits', () => {
    startWithDigits(/^44/, 2);

    const characters = waitUntilAnswerable().map(({ character }) => character);
    expect(characters).toEqual(['', '4', '', '4', '', getDigits()[2], '']);
  });

  test('Level 3 adds a blank delay of 3 s', () => {
    expect(listDelayFrames(3)).toMatchObject([{ character: '', durationMs: 3000 }]);
  });

  test('Level 4 fills the 3 s delay with letters', () => {
    const frames = listDelayFrames(4);

    expect(frames.map(({ character }) => character).join('')).toMatch(/^[A-Z]{2,}$/);
    expect(computeSum(frames.map(({ durationMs }) => durationMs))).toBe(3000);
  });
});

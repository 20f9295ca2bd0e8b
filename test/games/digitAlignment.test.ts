import * as fc from 'fast-check';

import { countColumns, layOutAlignment } from '../../src/components/digitSpan/alignmentLayout';
import { alignDigits } from '../../src/games/digitSpan/alignment';
import { describeRecallError } from '../../src/games/digitSpan/feedbackText';
import { computeSum, createRange } from '../../src/utils/arrays';

// Few distinct digits make repeats, swaps and ambiguous alignments common.
const digitsArbitrary = fc.string({ unit: fc.constantFrom(...'018'), minLength: 1, maxLength: 6 });

function assertForDigitPairs(checkPair) {
  fc.assert(fc.property(digitsArbitrary, digitsArbitrary, checkPair), { seed: 1, numRuns: 2000 });
}

function joinSide(segments, side) {
  return segments.map((segment) => segment[side]).join('');
}

function reverseText(text) {
  return [...text].reverse().join('');
}

/** An exhaustive search, independent of `alignDigits`. */
function computeEditDistance(first, second) {
  if (first === '' || second === '') return first.length + second.length;
  const isSwap = first.length > 1 && reverseText(first.slice(0, 2)) === second.slice(0, 2);
  return Math.min(
    computeEditDistance(first.slice(1), second.slice(1)) + Number(first[0] !== second[0]),
    computeEditDistance(first.slice(1), second) + 1,
    computeEditDistance(first, second.slice(1)) + 1,
    isSwap ? computeEditDistance(first.slice(2), second.slice(2)) + 1 : Infinity,
  );
}

/** Every result of replacing one match of `pattern` in `text`. */
function listReplacements(text, pattern, replacement) {
  return createRange(0, text.length - 1).map((index) =>
    text.slice(0, index).concat(text.slice(index).replace(new RegExp(`^${pattern}`), replacement)),
  );
}

function describeError(shown, entered) {
  return describeRecallError(shown, entered)?.replaceAll('\u00a0', '');
}

describe('alignDigits', () => {
  test.each([
    ['582', '582', 'correct 582'],
    ['433176', '433177', 'correct 43317, wrong 6'],
    ['582941', '582491', 'correct 582, swapped 94, correct 1'],
    ['582941', '58941', 'correct 58, missing 2, correct 941'],
    ['582941', '582', 'correct 582, missing 941'],
    ['582941', '578294', 'correct 5, extra 7, correct 8294, missing 1'],
    ['5829', '8592', 'swapped 58, swapped 29'],
    ['058', '58', 'missing 0, correct 58'],
    ['582', '', 'missing 582'],
  ])('aligns %s with "%s" as %s', (shown, entered, expectedText) => {
    const texts = alignDigits(shown, entered).map(
      (segment) => `${segment.kind} ${segment.shown || segment.entered}`,
    );

    expect(texts.join(', ')).toBe(expectedText);
  });

  test('keeps both sequences whole and in order', () => {
    assertForDigitPairs((shown, entered) => {
      const segments = alignDigits(shown, entered);

      expect([joinSide(segments, 'shown'), joinSide(segments, 'entered')]).toEqual([
        shown,
        entered,
      ]);
    });
  });

  test('gives each segment a kind that is true of its digits', () => {
    const predicates = {
      correct: ({ shown, entered }) => shown === entered,
      swapped: ({ shown, entered }) =>
        shown.length === 2 && shown !== entered && reverseText(shown) === entered,
      wrong: ({ shown, entered }) =>
        shown.length === entered.length &&
        [...shown].every((digit, index) => digit !== entered[index]),
      missing: ({ shown, entered }) => shown !== '' && entered === '',
      extra: ({ shown, entered }) => shown === '' && entered !== '',
    };
    assertForDigitPairs((shown, entered) => {
      const segments = alignDigits(shown, entered);

      expect(segments.filter((segment) => !predicates[segment.kind](segment))).toEqual([]);
    });
  });

  test('marks the fewest edits', () => {
    assertForDigitPairs((shown, entered) => {
      const editCounts = alignDigits(shown, entered)
        .filter(({ kind }) => kind !== 'correct')
        .map((segment) => (segment.kind === 'swapped' ? 1 : countColumns(segment)));

      expect(computeSum(editCounts)).toBe(computeEditDistance(shown, entered));
    });
  });
});

describe('describeRecallError', () => {
  test.each([
    ['582941', '582941', undefined],
    ['582941', '582491', 'You had every digit, but swapped 9 and 4.'],
    ['582941', '149285', 'You had every digit, but not in order.'],
    ['582941', '52941', 'You left out an 8.'],
    ['582941', '582', 'You left out 3 digits.'],
    ['433176', '433177', 'You entered 7 instead of 6.'],
    ['582941', '582047', 'You had the first 3 digits right.'],
    ['582941', '7', undefined],
  ])('for %s entered as %s gives %s', (shown, entered, expectedText) => {
    expect(describeError(shown, entered)).toBe(expectedText);
  });

  test('states nothing false', () => {
    assertForDigitPairs((shown, entered) => {
      const isEdit = (pattern, replacement) =>
        listReplacements(shown, pattern, replacement).includes(entered);
      const isAddition = (pattern) => listReplacements(entered, pattern, '').includes(shown);
      const checkers = [
        [/swapped (\d) and (\d)/, (first, second) => isEdit(first + second, second + first)],
        [/entered (\d+) instead of (\d+)/, (given, expected) => isEdit(expected, given)],
        [/left out an? (\d)/, (digit) => isEdit(digit, '')],
        [/left out (\d+) digits/, (count) => isEdit(`.{${count}}`, '')],
        [/added an? (\d)/, (digit) => isAddition(digit)],
        [/added (\d+) digits/, (count) => isAddition(`.{${count}}`)],
        [/not in order/, () => String([...shown].sort()) === String([...entered].sort())],
        [
          /first (\d+) digits right/,
          (count) => entered.startsWith(shown.slice(0, count)) && entered[count] !== shown[count],
        ],
      ];
      const sentence = describeError(shown, entered);
      if (sentence === undefined) return;
      const [pattern, isTrue] = checkers.find(([candidate]) => candidate.test(sentence));

      expect(entered !== shown && isTrue(...pattern.exec(sentence).slice(1))).toBe(true);
    });
  });
});

describe('layOutAlignment at 200% text in a narrow panel', () => {
  const WIDTH = 254;
  const layOutPair = (shown, entered) => layOutAlignment(alignDigits(shown, entered), WIDTH, 2);

  test('keeps every line within the width', () => {
    assertForDigitPairs((shown, entered) => {
      const { lines, columnWidth } = layOutPair(shown, entered);
      const columnCounts = lines.map((line) => computeSum(line.map(countColumns)));

      expect(Math.max(...columnCounts) * columnWidth).toBeLessThanOrEqual(WIDTH);
    });
  });

  test('keeps every digit in order', () => {
    assertForDigitPairs((shown, entered) => {
      const segments = layOutPair(shown, entered).lines.flat();

      expect([joinSide(segments, 'shown'), joinSide(segments, 'entered')]).toEqual([
        shown,
        entered,
      ]);
    });
  });

  test('keeps a swap on one line', () => {
    const { lines } = layOutPair('582941', '589241');

    expect(lines.map((line) => joinSide(line, 'entered'))).toEqual(['58', '924', '1']);
  });
});

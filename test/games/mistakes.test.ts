import { describeMistake } from '../../src/games/mistakes';

const ROUNDING_MESSAGE = 'Only the rounding is off: round to the nearest 0.1%.';

function createChance(value) {
  return { answer: { kind: 'probability', value, format: 'either' } };
}

test.each(['66.6', '66', '67', '67%'])('%s for 2/3 is named as a rounding error', (input) => {
  expect(describeMistake(createChance('2/3'), input)).toBe(ROUNDING_MESSAGE);
});

test.each([
  ['2/3', '66.5'],
  ['2/3', '68'],
  ['2/3', '67/100'],
  ['1/4', '25.1'],
])('for %s, %s is not named', (value, input) => {
  expect(describeMistake(createChance(value), input)).toBeUndefined();
});

test.each([
  [{ kind: 'integer', value: '45' }, '450', 'That is 10 times too big.'],
  [{ kind: 'decimal', value: '47000000' }, '4.7e4', 'That is 1,000 times too small.'],
  [{ kind: 'decimal', value: '0.5' }, '5e8', 'That is 10⁹ times too big.'],
  [createChance('1/6').answer, '1/60', 'That is 10 times too small.'],
  [createChance('1/6').answer, '1.67', 'That is 10 times too small.'],
  [createChance('1/16').answer, '62.5', 'That is 10 times too big.'],
])('for %j, %s is named as off by a power of ten', (answer, input, expected) => {
  expect(describeMistake({ answer }, input)).toBe(expected);
});

test.each(['0', '46', '900', '45'])('for 45, %s is not named', (input) => {
  expect(describeMistake({ answer: { kind: 'integer', value: '45' } }, input)).toBeUndefined();
});

test("the question's common mistake takes precedence", () => {
  const question = {
    answer: { kind: 'integer', value: '45' },
    mistake: { value: '450', message: 'That is the whole amount.' },
  };

  expect(describeMistake(question, '450')).toBe('That is the whole amount.');
});

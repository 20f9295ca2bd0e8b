import { parseAnswer } from '../../src/games/answerParsing';
import { findMistakeMessage, gradeAnswer } from '../../src/games/grading';

function createProbability(value, format = 'either') {
  return { kind: 'probability', value, format };
}

test.each([
  ['0421', 'correct'],
  ['421', 'incorrect'],
  ['0412', 'incorrect'],
  ['04210', 'invalid'],
  ['', 'invalid'],
  ['04.1', 'invalid'],
])('grades digits "%s" against 0421 as %s', (input, expectedGrade) => {
  expect(gradeAnswer({ kind: 'digits', value: '0421' }, input)).toBe(expectedGrade);
});

test('accepts a digit sequence longer than 24 characters', () => {
  const value = '1234567890'.repeat(3);

  expect(gradeAnswer({ kind: 'digits', value }, value)).toBe('correct');
});

test.each([
  ['45', 'correct'],
  ['0045', 'correct'],
  ['46', 'incorrect'],
  ['9'.repeat(24), 'incorrect'],
  ['9'.repeat(25), 'invalid'],
  ['45.0', 'invalid'],
  ['-45', 'invalid'],
  ['45\n', 'invalid'],
  ['', 'invalid'],
])('grades integer %j against 45 as %s', (input, expectedGrade) => {
  expect(gradeAnswer({ kind: 'integer', value: '45' }, input)).toBe(expectedGrade);
});

test.each([
  ['3200000', '3200000'],
  ['3.2e6', '3200000'],
  ['32e5', '3200000'],
  ['03.20e06', '3200000'],
  ['4.5e-2', '0.045'],
  ['.5', '0.5'],
  ['5.', '5'],
  ['5.e3', '5000'],
  ['5e-0', '5'],
  ['1.1e2', '110'],
])('accepts decimal %s for %s', (input, value) => {
  expect(gradeAnswer({ kind: 'decimal', value }, input)).toBe('correct');
});

test.each(['1000000000000000.01', '1e99', '1e-99', '0'])(
  'grades decimal %s against 10^15 as incorrect',
  (input) => {
    expect(gradeAnswer({ kind: 'decimal', value: '1000000000000000' }, input)).toBe('incorrect');
  },
);

test.each([
  '',
  '.',
  'e6',
  '3e',
  '3e-',
  '3e100',
  '3e-100',
  '3e1.5',
  '1.2.3',
  '-5',
  '1/2',
  '5%',
  '1,000',
])('rejects decimal "%s" as invalid', (input) => {
  expect(gradeAnswer({ kind: 'decimal', value: '5' }, input)).toBe('invalid');
});

test.each([
  ['2/4', '1/2', 'either'],
  ['2/4', '1/2', 'fraction'],
  ['50', '1/2', 'either'],
  ['50.%', '1/2', 'percent'],
  ['33.3', '1/3', 'either'],
  ['33.33', '1/3', 'either'],
  ['6.3', '1/16', 'percent'],
  ['6.25', '1/16', 'percent'],
  ['41.7', '5/12', 'either'],
  ['41.67', '5/12', 'either'],
  ['.7%', '1/144', 'either'],
  ['1', '1/100', 'either'],
])('accepts probability %s for %s in format %s', (input, value, format) => {
  expect(gradeAnswer(createProbability(value, format), input)).toBe('correct');
});

test.each([
  ['33', '1/3'],
  ['333/1000', '1/3'],
  ['6.2', '1/16'],
  ['0.25%', '1/4'],
  ['0', '1/4'],
  ['0/4', '1/4'],
])('grades probability %s against %s as incorrect', (input, value) => {
  expect(gradeAnswer(createProbability(value), input)).toBe('incorrect');
});

test.each([
  ['1/0', 'either'],
  ['1/00', 'either'],
  ['5e1', 'either'],
  ['1/2%', 'either'],
  ['1.5/3', 'either'],
  ['1/', 'either'],
  ['50%%', 'either'],
  ['0.5', 'either'],
  ['0.5', 'percent'],
  ['50', 'fraction'],
  ['1/2', 'percent'],
])('rejects probability %s in format %s as invalid', (input, format) => {
  expect(gradeAnswer(createProbability('1/2', format), input)).toBe('invalid');
});

test.each([
  ['54.55', '6/11'],
  ['53.85', '7/13'],
  ['78.950', '15/19'],
  ['54.545', '6/11'],
])('accepts %s, which is %s correctly rounded to more than one decimal place', (input, value) => {
  expect(gradeAnswer(createProbability(value), input)).toBe('correct');
});

test.each(['54.56', '54.6', '54.551', '55'])('grades %s against 6/11 as incorrect', (input) => {
  expect(gradeAnswer(createProbability('6/11'), input)).toBe('incorrect');
});

test('offers both readings of a chance typed as a decimal', () => {
  expect(parseAnswer(createProbability('3/8'), '0.375').message).toBe(
    'Enter 37.5 for 37.5%, or tap % for 0.375%',
  );
});

test.each([
  ['A', 'correct'],
  ['B', 'incorrect'],
  ['C', 'invalid'],
])('grades choice %s against A as %s', (input, expectedGrade) => {
  expect(gradeAnswer({ kind: 'choice', value: 'A', choices: ['A', 'B'] }, input)).toBe(
    expectedGrade,
  );
});

describe('findMistakeMessage', () => {
  const question = { answer: createProbability('3/8'), mistake: { value: '3/5', message: 'Odds' } };

  test.each(['3/5', '6/10', '60'])('names the common wrong answer typed as %s', (input) => {
    expect(findMistakeMessage(question, input)).toBe('Odds');
  });

  test('ignores another wrong answer', () => {
    expect(findMistakeMessage(question, '1/8')).toBeUndefined();
  });

  test('ignores a common wrong answer that equals the correct one', () => {
    const mistake = { value: '3/8', message: 'Odds' };

    expect(findMistakeMessage({ ...question, mistake }, '3/8')).toBeUndefined();
  });
});

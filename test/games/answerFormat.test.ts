import { formatCorrectAnswer, formatGivenAnswer } from '../../src/games/answerFormat';

test.each([
  ['6e6', undefined, '6,000,000'],
  ['1234.5678', undefined, '1,234.5678'],
  ['0045', '$', '$45'],
  ['35', '%', '35%'],
  ['4.50', 'million', '4.5 million'],
  ['9e99', undefined, '9e99'],
  ['9e-99', undefined, '9e-99'],
])('formats input %s with unit %s as %s', (input, unit, expectedText) => {
  expect(formatGivenAnswer({ answer: { kind: 'decimal', value: '1' }, unit }, input)).toBe(
    expectedText,
  );
});

test('keeps the leading zero of a digit sequence', () => {
  expect(formatCorrectAnswer({ answer: { kind: 'digits', value: '04213' } })).toBe('04213');
});

test.each([
  ['fraction', '5/12'],
  ['percent', '41.7%'],
  ['either', '5/12 or 41.7%'],
])('formats a probability in format %s as %s', (format, expectedText) => {
  expect(formatCorrectAnswer({ answer: { kind: 'probability', value: '5/12', format } })).toBe(
    expectedText,
  );
});

test.each([
  ['41.7', 'percent', '41.7%'],
  ['41.7', 'either', '41.7%'],
  ['41.7%', 'either', '41.7%'],
  ['5/12', 'either', '5/12'],
])('formats probability input %s in format %s as %s', (input, format, expectedText) => {
  const answer = { kind: 'probability', value: '5/12', format };

  expect(formatGivenAnswer({ answer }, input)).toBe(expectedText);
});

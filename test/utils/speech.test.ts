import { toSpokenDigits, toSpokenMath, toSpokenScore } from '../../src/utils/speech';

test.each([
  ['3/8', '3 over 8'],
  ['10⁶', '10 to the power of 6'],
  ['3.2×10¹²', '3.2 times 10 to the power of 12'],
  ['4.5 × 10⁻³', '4.5 times 10 to the power of minus 3'],
  ['1,000 cm³', '1,000 cubic cm'],
  ['(1/2)³', '(1 over 2) to the power of 3'],
  ['5²', '5 to the power of 2'],
  ['2.63 km² to m²', '2.63 square km to square m'],
  ['5! ÷ 2!', '5 factorial divided by 2 factorial'],
  ['n!/(n−r)!', 'n factorial over (n minus r) factorial'],
  ['80 − 20 + 5 = 65', '80 minus 20 plus 5 equals 65'],
  ['≈0.33', 'about 0.33'],
  ['L2 · 20 questions', 'L2, 20 questions'],
  ['Well done! It is 25% off $80 at 09:30.', 'Well done! It is 25% off $80 at 09:30.'],
])('%j is spoken as %j', (text, expectedSpeech) => {
  expect(toSpokenMath(text)).toBe(expectedSpeech);
});

test('a score is not spoken as a fraction', () => {
  expect(toSpokenScore('18/20')).toBe('18 out of 20');
});

test('a digit sequence is not spoken as a number', () => {
  expect(toSpokenDigits('0421')).toBe('0 4 2 1');
});

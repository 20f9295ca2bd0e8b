import {
  getDigit,
  getLeadingExponent,
  getTrailingExponent,
  roundToExponent,
  shiftDigits,
  toPlainDecimal,
} from '../../../src/games/magnitude/decimals';

test.each([
  [0.1 + 0.2, '0.3'],
  [1.1 * 3, '3.3'],
  [0.7 * 1e-7, '0.00000007'],
  [0.3 / 0.1, '3'],
  [1000, '1000'],
  [4.5e21, '4500000000000000000000'],
])('%d is written as %s', (value, expected) => {
  expect(toPlainDecimal(value)).toBe(expected);
});

test('a shift has no binary rounding error', () => {
  expect([shiftDigits(1.1, 2), shiftDigits(4.35, 2), shiftDigits(57, -2)]).toEqual([
    110, 435, 0.57,
  ]);
});

test('a half rounds up where its binary value is below the half', () => {
  expect(roundToExponent(1.005, -2)).toBe(1.01);
});

test('the exponents of 0.0405 run from −2 to −4', () => {
  expect([getLeadingExponent(0.0405), getTrailingExponent(0.0405)]).toEqual([-2, -4]);
});

test('a column outside the significant digits holds 0', () => {
  expect([3, 2, 1, 0].map((exponent) => getDigit(470, exponent))).toEqual([0, 4, 7, 0]);
});

import * as fc from 'fast-check';

import { EMPTY_CALCULATOR, formatExpression, reduceCalculator } from '../../src/games/calculator';

/** Each character of `keys` is one key; `<` is backspace. */
function pressKeys(keys) {
  return [...keys]
    .map((key) => (key === '<' ? 'backspace' : key))
    .reduce(reduceCalculator, EMPTY_CALCULATOR);
}

test.each([
  ['0.1+0.2=', '0.3'],
  ['2+3×4=', '14'],
  ['10−4−3=', '3'],
  ['100÷5÷2=', '10'],
  ['1−6÷4×2=', '−2'],
  ['5.×.5=', '2.5'],
  ['7=', '7'],
  ['2+3==', '5'],
  ['2÷3=', '≈0.6666666667'],
  ['1÷3=×3=', '1'],
  ['1−4=×2=', '−6'],
  ['1−5000=', '−4,999'],
  ['1÷1024=', '0.0009765625'],
  ['0−1÷1000000000000=', '≈0'],
  ['999999999999×999999999999=', '999,999,999,998,000,000,000,001'],
  ['1÷0=<2=', '0.5'],
])('%s gives %s', (keys, expectedText) => {
  expect(pressKeys(keys).result.text).toBe(expectedText);
});

test.each([
  ['1200×1234.5678', '1,200 × 1,234.5678'],
  ['007', '7'],
  ['.5.2', '0.52'],
  ['×5', '5'],
  ['5+×', '5 ×'],
  ['2+3=7', '7'],
  ['1200+<5', '12,005'],
  ['1÷3=+<', ''],
  ['1<<', ''],
  ['12+3C', ''],
])('%s shows the expression %j', (keys, expectedExpression) => {
  expect(formatExpression(pressKeys(keys))).toBe(expectedExpression);
});

test.each([
  ['1÷0=', 'You cannot divide by zero.'],
  ['2+0÷0.0+1=', 'You cannot divide by zero.'],
  ['=', 'Enter a number first.'],
  ['5+=', 'Enter a number first.'],
  ['9'.repeat(60), 'That is too long for the calculator.'],
])('%s shows %j and no result', (keys, expectedMessage) => {
  const { result, errorMessage } = pressKeys(keys);

  expect(result).toBeUndefined();
  expect(errorMessage).toBe(expectedMessage);
});

test('the next key clears an error message', () => {
  expect(pressKeys('5+=2').errorMessage).toBeUndefined();
});

test('any keys give a well-formed expression of at most 48 characters', () => {
  const keysArbitrary = fc.array(fc.constantFrom(...'0123456789.+−×÷=<'), {
    maxLength: 120,
    size: 'max',
  });
  const property = fc.property(keysArbitrary, (keys) => {
    const expression = formatExpression(pressKeys(keys));

    expect(expression.length).toBeLessThanOrEqual(48);
    expect(expression).toMatch(/^(≈?−?[\d,]+(\.\d*)? [+−×÷] ?)*([\d,]+(\.\d*)?)?$/);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});

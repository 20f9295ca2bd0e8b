import * as fc from 'fast-check';
import { runInThisContext } from 'node:vm';

import { generateQuestionSeries } from '../../scripts/questionSeries';
import { EMPTY_CALCULATOR, formatExpression, reduceCalculator } from '../../src/games/calculator';
import { FORMULA_OPERATOR_ROWS, NUMBER_KEY_ROWS } from '../../src/games/calculator/keys';
import { GAME_DEFINITIONS } from '../../src/games/definitions';
import { listFormulaKeys } from '../support/calculatorKeys';

const KEYS = [...NUMBER_KEY_ROWS, ...FORMULA_OPERATOR_ROWS].flat();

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
  ['7×6×5÷(3×2×1)=', '35'],
  ['5!÷(2!×2!)=', '30'],
  ['−5+2=', '−3'],
  ['6×−2=', '−12'],
  ['5−−2=', '7'],
  ['−(2+3)=', '−5'],
  ['−0=', '0'],
  ['2×(3+(4−1=', '12'],
  ['0!=', '1'],
  ['(5−2)!=', '6'],
  ['100!÷98!=', '9,900'],
  ['25!=', '15,511,210,043,330,985,984,000,000'],
  ['2+1=!=', '6'],
  ['2×3^2=', '18'],
  ['−3^2=', '−9'],
  ['1−4=^2=', '9'],
  ['(1÷2)^10=', '0.0009765625'],
  ['1^999=', '1'],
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
  ['1÷3=+<', '≈0.3333333333'],
  ['1÷3=+<<', ''],
  ['−−5', '−5'],
  ['5×−', '5 × −'],
  ['5×−+', '5 +'],
  ['2(3)4', '2 × (3) × 4'],
  ['(2+3=', '(2 + 3)'],
  ['2)', '2'],
  ['()', '('],
  ['3!!', '3!'],
  ['26^12', '26¹²'],
  ['1−4=^2', '(−3)²'],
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
  ['9'.repeat(70), 'That is too long for the calculator.'],
  ['1÷(2−2)=', 'You cannot divide by zero.'],
  ['(=', 'Enter a number first.'],
  ['2^=', 'Enter a number first.'],
  ['2.5!=', 'Factorials need a whole number, 0 to 100.'],
  ['(−1)!=', 'Factorials need a whole number, 0 to 100.'],
  ['999999999999!=', 'Factorials need a whole number, 0 to 100.'],
  ['2^−', 'Powers need a whole number, 0 to 999.'],
  ['2^0.', 'Powers need a whole number, 0 to 999.'],
  ['2^1000', 'Powers need a whole number, 0 to 999.'],
  ['100!=', 'That has too many digits.'],
  ['((9^200)^999)^999=', 'That has too many digits.'],
  ['.1^999=', 'That has too many digits.'],
])('%s shows %j and no result', (keys, expectedMessage) => {
  const { result, errorMessage } = pressKeys(keys);

  expect(result).toBeUndefined();
  expect(errorMessage).toBe(expectedMessage);
});

test('the next key clears an error message', () => {
  expect(pressKeys('5+=2').errorMessage).toBeUndefined();
});

test('any keys followed by = give either a number or a message', () => {
  const keysArbitrary = fc.array(fc.constantFrom(...KEYS), { maxLength: 60, size: 'max' });
  const property = fc.property(keysArbitrary, (keys) => {
    const { result, errorMessage } = pressKeys([...keys, '=']);

    expect([result?.text, errorMessage].join('')).toMatch(/^(≈?−?[\d,]+(\.\d+)?|[A-Z].+\.)$/);
  });

  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('nested brackets, signs and powers follow the precedence of JavaScript', () => {
  const { expression } = fc.letrec((tie) => ({
    factor: fc
      .tuple(fc.constantFrom('', '−'), tie('operand'), fc.constantFrom(1, 2))
      .map(([sign, { keys, source }, exponent]) => ({
        keys: `${sign}${keys}^${exponent}`,
        source: `(${sign}(${source}**${exponent}n))`,
      })),
    operand: fc.oneof(
      { maxDepth: 1 },
      fc.nat(9).map((digit) => ({ keys: `${digit}`, source: `${digit}n` })),
      tie('expression').map(({ keys, source }) => ({ keys: `(${keys})`, source: `(${source})` })),
    ),
    expression: fc
      .tuple(tie('factor'), fc.constantFrom('+', '−', '×'), tie('factor'))
      .map(([left, operator, right]) => ({
        keys: left.keys + operator + right.keys,
        source: left.source + operator + right.source,
      })),
  }));
  const property = fc.property(expression, ({ keys, source }) => {
    const expectedValue = runInThisContext(source.replaceAll('−', '-').replaceAll('×', '*'));

    expect(pressKeys(`${keys}=`).result.value.toFraction()).toBe(String(expectedValue));
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});

describe.each([1, 2, 3, 4])('the support formulas of Probability Level %i', (level) => {
  const formulaSides = generateQuestionSeries(GAME_DEFINITIONS.probability, {
    level,
    seed: 1,
    count: 2000,
  }).flatMap(({ supportFormula, answer }) =>
    supportFormula ? listFormulaKeys(supportFormula).map((keys) => ({ keys, answer })) : [],
  );

  test('use only symbols that have a key', () => {
    const symbols = new Set(formulaSides.flatMap(({ keys }) => [...keys]));

    expect([...symbols].filter((symbol) => !KEYS.includes(symbol))).toEqual([]);
  });

  test('give the answer when keyed', () => {
    const mismatches = formulaSides.filter(
      ({ keys, answer }) => !pressKeys(`${keys}=`).result?.value.equals(answer.value),
    );

    expect(formulaSides.length).toBeGreaterThan(200);
    expect(mismatches).toEqual([]);
  });
});

import Fraction from 'fraction.js';

import { createRange } from '../../utils/arrays';
import { parsePlainDecimal } from '../answerParsing';
import { CARRIED_RESULT, splitTokens } from './expression';

/** Bounds the time and memory of every step. 100! has 158 digits. */
const MAX_INTERMEDIATE_DIGITS = 200;
const MAX_FACTORIAL_OPERAND = 100;
const RESULT_LIMIT = new Fraction(10).pow(30);
const TOO_LARGE_MESSAGE = 'That has too many digits.';

/** Its message is for the player. */
export class CalculationError extends Error {}

/** The digit count of the numerator or the denominator, whichever is longer. */
function countDigits({ n, d }: Fraction): number {
  return Math.max(String(n).length, String(d).length);
}

function checkSize(value: Fraction): Fraction {
  if (countDigits(value) > MAX_INTERMEDIATE_DIGITS) throw new CalculationError(TOO_LARGE_MESSAGE);
  return value;
}

function applyFactorial(value: Fraction): Fraction {
  if (value.d !== 1n || value.lt(0) || value.gt(MAX_FACTORIAL_OPERAND)) {
    throw new CalculationError(`Factorials need a whole number, 0 to ${MAX_FACTORIAL_OPERAND}.`);
  }
  const factors = createRange(1, value.valueOf());
  return factors.reduce((product, factor) => product.mul(factor), new Fraction(1));
}

function applyPower(base: Fraction, exponent: number): Fraction {
  const minDigitCount = (countDigits(base) - 1) * exponent;
  if (minDigitCount > MAX_INTERMEDIATE_DIGITS) throw new CalculationError(TOO_LARGE_MESSAGE);
  return checkSize(base.pow(exponent));
}

function applyOperator(left: Fraction, operator: string, right: Fraction): Fraction {
  if (operator === '+') return left.add(right);
  if (operator === '−') return left.sub(right);
  if (operator === '×') return left.mul(right);
  if (right.equals(0)) throw new CalculationError('You cannot divide by zero.');
  return left.div(right);
}

/**
 * Evaluates a complete `expression` exactly, by recursive descent. Precedence, from the highest:
 * brackets, `!` and powers, a minus sign, `×` and `÷`, `+` and `−`. Throws `CalculationError`.
 */
export function evaluateExpression(expression: string, carriedValue = new Fraction(0)): Fraction {
  const tokens = splitTokens(expression);
  const peekToken = () => tokens[0] ?? '';
  const readToken = () => tokens.shift() ?? '';

  function parseOperand(): Fraction {
    const token = readToken();
    if (token === CARRIED_RESULT) return carriedValue;
    if (token !== '(') return parsePlainDecimal(token);
    const value = parseSum();
    readToken();
    return value;
  }

  function parseFactor(): Fraction {
    if (peekToken() === '−') {
      readToken();
      return parseFactor().neg();
    }
    const value = parseOperand();
    if (!/^[!^]/.test(peekToken())) return value;
    const suffix = readToken();
    return suffix === '!' ? applyFactorial(value) : applyPower(value, Number(suffix.slice(1)));
  }

  function parseOperations(operators: string[], parseTerm: () => Fraction): Fraction {
    let value = parseTerm();
    while (operators.includes(peekToken())) {
      value = checkSize(applyOperator(value, readToken(), parseTerm()));
    }
    return value;
  }

  function parseSum(): Fraction {
    return parseOperations(['+', '−'], () => parseOperations(['×', '÷'], parseFactor));
  }

  const value = parseSum();
  if (value.abs().gte(RESULT_LIMIT)) throw new CalculationError(TOO_LARGE_MESSAGE);
  return value;
}

import type Fraction from 'fraction.js';

import { formatNumber } from '../../utils/numberFormat';
import { CalculationError, evaluateExpression } from './evaluation';
import {
  appendKey,
  CARRIED_RESULT,
  closeBrackets,
  endsWithOperand,
  formatTokens,
  isInvalidExponentKey,
} from './expression';

const MAX_EXPRESSION_LENGTH = 80;
const DISPLAY_DECIMAL_PLACES = 10;
/** After `=`, these keys continue from the result. Any other starts a new expression. */
const CONTINUATION_KEYS = ['+', '−', '×', '÷', '!', '^'];

interface Result {
  /** Exact, even where `text` is rounded. */
  value: Fraction;
  text: string;
}

export interface CalculatorState {
  expression: string;
  /** The value of `CARRIED_RESULT` in `expression`. */
  carriedResult?: Result;
  result?: Result;
  errorMessage?: string;
}

export const EMPTY_CALCULATOR: CalculatorState = { expression: '' };

export function formatExpression({ expression, carriedResult }: CalculatorState): string {
  return formatTokens(expression, carriedResult?.text);
}

function formatResult(value: Fraction): string {
  const roundedValue = value.round(DISPLAY_DECIMAL_PLACES);
  const text = formatNumber(roundedValue.toString(DISPLAY_DECIMAL_PLACES)).replace('-', '−');
  return roundedValue.equals(value) ? text : `≈${text}`;
}

function rejectKey({ expression, carriedResult }: CalculatorState, errorMessage: string) {
  return { expression, carriedResult, errorMessage };
}

function computeResult(state: CalculatorState): CalculatorState {
  if (!endsWithOperand(state.expression)) return rejectKey(state, 'Enter a number first.');
  const { carriedResult } = state;
  const expression = closeBrackets(state.expression);
  try {
    const value = evaluateExpression(expression, carriedResult?.value);
    return { expression, carriedResult, result: { value, text: formatResult(value) } };
  } catch (error) {
    if (error instanceof CalculationError) return rejectKey(state, error.message);
    throw error;
  }
}

function getEditableState(state: CalculatorState, key: string): CalculatorState {
  if (!state.result) return state;
  if (!CONTINUATION_KEYS.includes(key)) return EMPTY_CALCULATOR;
  return { expression: CARRIED_RESULT, carriedResult: state.result };
}

/** `key` is a digit, one of `. + − × ÷ ( ) ! ^ = C`, or `backspace`. */
export function reduceCalculator(state: CalculatorState, key: string): CalculatorState {
  if (key === 'C') return EMPTY_CALCULATOR;
  if (key === '=') return computeResult(state);
  if (key === 'backspace') {
    return { expression: state.expression.slice(0, -1), carriedResult: state.carriedResult };
  }

  const { expression, carriedResult } = getEditableState(state, key);
  if (isInvalidExponentKey(expression, key)) {
    return rejectKey(state, 'Powers need a whole number, 0 to 999.');
  }
  const nextState = { expression: appendKey(expression, key), carriedResult };
  return formatExpression(nextState).length <= MAX_EXPRESSION_LENGTH
    ? nextState
    : rejectKey(state, 'That is too long for the calculator.');
}

import Fraction from 'fraction.js';

import { formatNumber } from '../utils/numberFormat';
import { parsePlainDecimal } from './answerParsing';

const MAX_EXPRESSION_LENGTH = 48;
const DISPLAY_DECIMAL_PLACES = 10;
const OPERATORS = ['+', '−', '×', '÷'];

interface Operand {
  /** Exact, even where `text` is rounded. */
  value: Fraction;
  text: string;
}

export interface CalculatorState {
  /** The completed operands, each with the operator that follows it. */
  terms: readonly (Operand & { operator: string })[];
  /** The number being typed. */
  entry: string;
  result?: Operand;
  errorMessage?: string;
}

export const EMPTY_CALCULATOR: CalculatorState = { terms: [], entry: '' };

export function formatExpression({ terms, entry }: CalculatorState): string {
  const termTexts = terms.map(({ text, operator }) => `${text} ${operator}`);
  return [...termTexts, formatNumber(entry)].join(' ').trim();
}

function formatResult(value: Fraction): string {
  const roundedValue = value.round(DISPLAY_DECIMAL_PLACES);
  const text = formatNumber(roundedValue.toString(DISPLAY_DECIMAL_PLACES)).replace('-', '−');
  return roundedValue.equals(value) ? text : `≈${text}`;
}

/** Applies × and ÷ before + and −. Returns null on division by zero. */
function evaluateTerms(terms: CalculatorState['terms'], lastValue: Fraction): Fraction | null {
  let sum = new Fraction(0);
  let product = terms[0]?.value ?? lastValue;
  for (const [index, { operator }] of terms.entries()) {
    const rightValue = terms[index + 1]?.value ?? lastValue;
    if (operator === '×') {
      product = product.mul(rightValue);
    } else if (operator === '÷') {
      if (rightValue.equals(0)) return null;
      product = product.div(rightValue);
    } else {
      sum = sum.add(product);
      product = operator === '+' ? rightValue : rightValue.neg();
    }
  }
  return sum.add(product);
}

function computeResult({ terms, entry }: CalculatorState): CalculatorState {
  if (entry === '') return { terms, entry, errorMessage: 'Enter a number first.' };
  const value = evaluateTerms(terms, parsePlainDecimal(entry));
  if (value === null) return { terms, entry, errorMessage: 'You cannot divide by zero.' };
  return { terms, entry, result: { value, text: formatResult(value) } };
}

function appendOperator(
  { terms, entry, result }: CalculatorState,
  operator: string,
): CalculatorState {
  if (result) return { terms: [{ ...result, operator }], entry: '' };
  if (entry !== '') {
    const term = { value: parsePlainDecimal(entry), text: formatNumber(entry), operator };
    return { terms: [...terms, term], entry: '' };
  }
  const lastTerm = terms.at(-1);
  return { terms: lastTerm ? [...terms.slice(0, -1), { ...lastTerm, operator }] : [], entry };
}

function appendCharacter(state: CalculatorState, character: string): CalculatorState {
  const { terms, entry } = state.result ? EMPTY_CALCULATOR : state;
  if (character !== '.') return { terms, entry: entry === '0' ? character : entry + character };
  return { terms, entry: entry.includes('.') ? entry : `${entry || '0'}.` };
}

function deleteCharacter({ terms, entry }: CalculatorState): CalculatorState {
  if (entry !== '') return { terms, entry: entry.slice(0, -1) };
  const lastText = terms.at(-1)?.text.replaceAll(',', '') ?? '';
  // A negative or rounded result cannot be edited as digits, so it is deleted whole.
  return { terms: terms.slice(0, -1), entry: /^\d/.test(lastText) ? lastText : '' };
}

/** `key` is a digit, `.`, an operator, `=`, `C` or `backspace`. */
export function reduceCalculator(state: CalculatorState, key: string): CalculatorState {
  if (key === 'C') return EMPTY_CALCULATOR;
  if (key === '=') return computeResult(state);
  if (key === 'backspace') return deleteCharacter(state);

  const nextState = OPERATORS.includes(key)
    ? appendOperator(state, key)
    : appendCharacter(state, key);
  if (formatExpression(nextState).length <= MAX_EXPRESSION_LENGTH) return nextState;
  return { ...state, result: undefined, errorMessage: 'That is too long for the calculator.' };
}

import Fraction from 'fraction.js';

import { createRange } from '../../src/utils/arrays';
import { SUPERSCRIPT_DIGITS } from '../../src/utils/numberFormat';

const SUFFIX_FACTORS = {
  '%': '1/100',
  thousand: 1e3,
  million: 1e6,
  billion: 1e9,
  trillion: 1e12,
  lakh: 1e5,
  crore: 1e7,
  milliard: 1e9,
};
// From the lowest precedence to the highest; the slash binds tightest so that 1/2 ÷ 1/4 is 2.
const OPERATOR_METHODS = [
  { '+': 'add', '−': 'sub' },
  { '×': 'mul', '÷': 'div', of: 'mul' },
  { '/': 'div' },
];

const NUMBER = '\\d+(?:,\\d{3})*(?:\\.\\d+)?';
const SUFFIX = `⁻?[${SUPERSCRIPT_DIGITS}]+|[!%]| (?:thousand|million|billion|trillion|lakh|crore|milliard)\\b`;
const OPERATOR = ' ?[+−×÷/] ?|(?<=%) of ';

/** Matches an expression whose parentheses nest at most `depth` deep. */
function buildExpressionPattern(depth) {
  const group = depth > 0 ? `|\\(${buildExpressionPattern(depth - 1)}\\)` : '';
  const operand = `−?(?:\\$?${NUMBER}${group})(?:${SUFFIX})*`;
  return `${operand}(?:(?:${OPERATOR})${operand})*`;
}

const EXPRESSION = buildExpressionPattern(2);
// The lookbehind skips the tail of anything that is not plain arithmetic, such as 5C2 or n − 1.
const EQUATION_PATTERN = new RegExp(
  `(?<![\\w.,$]|[+−×÷/] ?)${EXPRESSION}(?: = ${EXPRESSION})+`,
  'g',
);
const TOKEN_PATTERN = new RegExp(`${NUMBER}|${SUFFIX}|of|[+−×÷/()]`, 'g');
const SUFFIX_PATTERN = new RegExp(SUFFIX);

function applySuffix(value, suffix) {
  if (suffix in SUFFIX_FACTORS) return value.mul(SUFFIX_FACTORS[suffix]);
  if (suffix === '!') {
    const factors = createRange(1, value.valueOf());
    return factors.reduce((product, factor) => product.mul(factor), new Fraction(1));
  }
  const characters = [...suffix].map((character) =>
    character === '⁻' ? '-' : SUPERSCRIPT_DIGITS.indexOf(character),
  );
  return value.pow(characters.join(''));
}

function consumeOperand(tokens) {
  const token = tokens.shift();
  if (token === '−') return consumeOperand(tokens).neg();
  let value = token === '(' ? consumeExpression(tokens) : new Fraction(token.replaceAll(',', ''));
  if (token === '(') tokens.shift();
  while (SUFFIX_PATTERN.test(tokens[0] ?? '')) value = applySuffix(value, tokens.shift().trim());
  return value;
}

function consumeExpression(tokens, precedence = 0) {
  const methods = OPERATOR_METHODS[precedence];
  if (!methods) return consumeOperand(tokens);
  let value = consumeExpression(tokens, precedence + 1);
  while (tokens[0] in methods) {
    const method = methods[tokens.shift()];
    value = value[method](consumeExpression(tokens, precedence + 1));
  }
  return value;
}

/** Lists each `a = b = c` chain of plain arithmetic in `text`, ignoring Markdown bold markers. */
export function listEquations(text) {
  return text.replaceAll('\u00a0', ' ').replaceAll('**', '').match(EQUATION_PATTERN) ?? [];
}

/** Lists the chains in `text` whose sides are not all exactly equal. */
export function listFalseEquations(text) {
  return listEquations(text).filter((equation) => {
    const values = equation.split('=').map((side) => consumeExpression(side.match(TOKEN_PATTERN)));
    return values.some((value) => !value.equals(values[0]));
  });
}

import { formatNumber, formatPower } from '../../utils/numberFormat';

// An expression is a string of keys, such as `7×(2^3−1)`. `appendKey` keeps it a prefix of a valid
// expression, in which an operand has at most one `!` or power, and an exponent has 1 to 3 digits.

/** The token of the previous result, which is exact even where its text is rounded. */
export const CARRIED_RESULT = 'R';

const TOKEN_PATTERN = /\^\d*|[\d.]+|./g;
const OPERAND_END_PATTERN = new RegExp(`[\\d.)!${CARRIED_RESULT}]$`);

/** A token is a number, a power with its exponent, or any other single key. */
export function splitTokens(expression: string): string[] {
  return expression.match(TOKEN_PATTERN) ?? [];
}

export function endsWithOperand(expression: string): boolean {
  return OPERAND_END_PATTERN.test(expression);
}

function countOpenBrackets(expression: string): number {
  return expression.split('(').length - expression.split(')').length;
}

export function closeBrackets(expression: string): string {
  return expression + ')'.repeat(countOpenBrackets(expression));
}

/** Two operands side by side are multiplied. */
function startOperand(expression: string, text: string): string {
  return endsWithOperand(expression) ? `${expression}×${text}` : expression + text;
}

/** Replaces any trailing operators. With no operand to follow, `operator` is dropped. */
function appendOperator(expression: string, operator: string): string {
  const prefix = expression.replace(/[+−×÷^]+$/, '');
  return endsWithOperand(prefix) ? prefix + operator : prefix;
}

/** Where an operand is due, the minus is its sign. An operand has at most one. */
function appendMinus(expression: string): string {
  const hasSign = expression.endsWith('−') && !endsWithOperand(expression.slice(0, -1));
  return hasSign ? expression : `${expression}−`;
}

function appendNumberKey(expression: string, lastToken: string, key: string): string {
  if (!/^[\d^]/.test(lastToken)) return startOperand(expression, key === '.' ? '0.' : key);
  if (key === '.') return lastToken.includes('.') ? expression : `${expression}.`;
  const hasLeadingZero = lastToken === '0' || lastToken === '^0';
  return (hasLeadingZero ? expression.slice(0, -1) : expression) + key;
}

/** True if `key` would make an exponent anything but 1 to 3 digits. Check it before `appendKey`. */
export function isInvalidExponentKey(expression: string, key: string): boolean {
  return /\^([−(]|\d*\.|\d+[!^]|\d{4})$/.test(expression + key);
}

/** Returns `expression` unchanged if `key` cannot follow it. */
export function appendKey(expression: string, key: string): string {
  const lastToken = splitTokens(expression).at(-1) ?? '';
  const hasOperand = endsWithOperand(expression);
  switch (key) {
    case '+':
    case '×':
    case '÷':
      return appendOperator(expression, key);
    case '−':
      return appendMinus(expression);
    case '(':
      return startOperand(expression, key);
    case ')':
      return hasOperand && countOpenBrackets(expression) > 0 ? expression + key : expression;
    case '!':
    case '^':
      return hasOperand && lastToken !== '!' ? expression + key : expression;
    default:
      return appendNumberKey(expression, lastToken, key);
  }
}

/** `1200×−2^3` gives `1,200 × −2³`. */
export function formatTokens(expression: string, carriedText = ''): string {
  const tokenTexts = splitTokens(expression).map((token, index, tokens) => {
    if (token === CARRIED_RESULT) {
      // Without brackets, the square of −3 would read as −3², which is −9.
      const needsBrackets = carriedText.includes('−') && /^[!^]/.test(tokens[index + 1] ?? '');
      return needsBrackets ? `(${carriedText})` : carriedText;
    }
    if (/^\^\d/.test(token)) return formatPower('', Number(token.slice(1)));
    const isOperator = '+−×÷'.includes(token) && endsWithOperand(tokens[index - 1] ?? '');
    return isOperator ? ` ${token} ` : formatNumber(token);
  });
  return tokenTexts.join('').trim();
}

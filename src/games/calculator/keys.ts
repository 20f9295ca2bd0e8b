export const NUMBER_KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'backspace'],
];

export const BASIC_OPERATOR_ROWS = [
  ['(', ')'],
  ['×', '÷'],
  ['+', '−'],
  ['C', '='],
];

/** Has every symbol that a question's `supportFormula` may show. */
export const FORMULA_OPERATOR_ROWS = [['(', ')', '!'], ['×', '÷', '^'], ['+', '−', 'C'], ['=']];

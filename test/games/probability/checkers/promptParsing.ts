import { createRange } from '../../../../src/utils/arrays';

const CONDITIONS = {
  over: (value, operand) => value > operand,
  'more than': (value, operand) => value > operand,
  under: (value, operand) => value < operand,
  'fewer than': (value, operand) => value < operand,
  'at least': (value, operand) => value >= operand,
  'at most': (value, operand) => value <= operand,
  exactly: (value, operand) => value === operand,
  total: (value, operand) => value === operand,
  'multiple of': (value, operand) => value % operand === 0,
};

/** The predicate for the first phrase in `text` such as `over 4`. */
export function parseCondition(text) {
  if (text === 'Even') return (value) => value % 2 === 0;
  const [, phrase, operand] = text
    .toLowerCase()
    .match(`(${Object.keys(CONDITIONS).join('|')}) (\\d+|one)`);
  return (value) => CONDITIONS[phrase](value, operand === 'one' ? 1 : Number(operand));
}

/** One `{ kind }` per item of the first sentence, as in `A drawer holds 3 black socks and 5 white.` */
export function parseItems(prompt) {
  const groups = [...prompt.split('.')[0].matchAll(/(\d+) (\w+)/g)];
  return groups.flatMap(([, count, kind]) => createRange(1, Number(count)).map(() => ({ kind })));
}

export function removeItems(items, removedKind, removedCount) {
  const removedItems = items.filter(({ kind }) => kind === removedKind).slice(0, removedCount);
  return items.filter((item) => !removedItems.includes(item));
}

export function parseRange(text) {
  const [, min, max] = text.match(/(?:numbered|from) (\d+) to (\d+)/);
  return createRange(Number(min), Number(max));
}

import { createRange } from '../../../../src/utils/arrays';

const RELATIONS = {
  'at least': (value, limit) => value >= limit,
  'at most': (value, limit) => value <= limit,
  exactly: (value, limit) => value === limit,
  total: (value, limit) => value === limit,
  over: (value, limit) => value > limit,
  under: (value, limit) => value < limit,
};

/** The predicate that the first phrase such as `at least 5` in `text` states. */
export function parseCondition(text) {
  const [, relation, limit] = text.match(
    new RegExp(`(${Object.keys(RELATIONS).join('|')}) (\\d+|one)`),
  );
  return (value) => RELATIONS[relation](value, limit === 'one' ? 1 : Number(limit));
}

export function parseRange(text) {
  const [, min, max] = text.match(/(?:numbered|from) (\d+) to (\d+)/);
  return createRange(Number(min), Number(max));
}

/** `count` distinct objects, each with `properties`. */
export function createOutcomes(count, properties) {
  return createRange(1, Number(count)).map(() => ({ ...properties }));
}

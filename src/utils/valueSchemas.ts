import * as v from 'valibot';

// Item block keys are enumerated from a count, so a corrupt count must not be unbounded.
const MAX_COUNT = 1_000_000;

export const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_COUNT));
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

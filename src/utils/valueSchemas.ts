import * as v from 'valibot';

// Item block keys are enumerated from a count, so a corrupt count must not be unbounded.
const MAX_COUNT = 1_000_000;

// ISO 8601 has forms that `Date` cannot parse, such as the offset `+05`.
const parsableDateCheck = v.check((text: string) => !Number.isNaN(Date.parse(text)));

export const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_COUNT));
export const finiteSchema = v.pipe(v.number(), v.finite());
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp(), parsableDateCheck);
export const dateSchema = v.pipe(v.string(), v.isoDate(), parsableDateCheck);

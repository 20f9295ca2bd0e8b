import * as v from 'valibot';

import { countSchema, dateSchema, finiteSchema, timestampSchema } from '../utils/valueSchemas';

const promptTableSchema = v.object({
  /** A scale note, such as `In thousands of dollars`. */
  note: v.optional(v.string()),
  /** The first row holds the column headings, and each row's first cell is its heading. */
  rows: v.array(v.array(v.string())),
});

export type PromptTable = v.InferOutput<typeof promptTableSchema>;

/** One answered question. Both answers are stored as displayed, with unit and grouping. */
export const itemSchema = v.object({
  id: v.string(),
  sessionId: v.string(),
  index: countSchema,
  type: v.string(),
  templateId: v.string(),
  /** Absent from items of generator version 1. */
  signature: v.optional(v.string()),
  /** N-back only: the digits from the one N steps back to the trial's own, such as `717`. */
  trialDigits: v.optional(v.pipe(v.string(), v.regex(/^\d{2,4}$/))),
  prompt: v.string(),
  table: v.optional(promptTableSchema),
  correctAnswer: v.string(),
  /** Null when a timed question got no response. */
  givenAnswer: v.nullable(v.string()),
  isCorrect: v.boolean(),
  explanation: v.string(),
  answeredAt: timestampSchema,
  /** The player's date at `answeredAt`. Absent from the first release's items. */
  localDate: v.optional(dateSchema),
  responseMs: finiteSchema,
});

export type Item = v.InferOutput<typeof itemSchema>;

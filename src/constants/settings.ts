import * as v from 'valibot';

import { timestampSchema } from '../utils/valueSchemas';

const REDUCE_MOTION_MODES = ['system', 'on'] as const;
const NUMBER_FORMATS = ['system', 'decimalPoint', 'decimalComma'] as const;
export const DIGIT_SPEEDS_SEC = [0.8, 1, 1.5] as const;

/** A field that is missing or invalid takes its default, and the others keep their values. */
export const settingsSchema = v.object({
  reduceMotion: v.fallback(v.picklist(REDUCE_MOTION_MODES), 'system'),
  highContrast: v.fallback(v.boolean(), false),
  numberFormat: v.fallback(v.picklist(NUMBER_FORMATS), 'system'),
  digitSpeedSec: v.fallback(v.picklist(DIGIT_SPEEDS_SEC), 1),
  haptics: v.fallback(v.boolean(), true),
  lastConsentCheck: v.fallback(v.nullable(timestampSchema), null),
});

export type PlayerSettings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: PlayerSettings = v.getFallbacks(settingsSchema);

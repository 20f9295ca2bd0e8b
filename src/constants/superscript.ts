/** An ordinary minus that replaces `⁻`, in ems of the surrounding text. */
export const SUPERSCRIPT_MINUS_METRICS = {
  fontSize: 0.8,
  /** Centres the sign on the superscript digits when its line box rests on the baseline. */
  lineHeight: 1.2,
  /** The same position, as a shift of the sign's baseline. */
  baselineShift: 0.31,
} as const;

import { SUPERSCRIPT_DIGITS } from '../utils/numberFormat';
import type { Item } from './item';

// Numbers, exponents, and letter strings such as AABBC.
const PARAMETER_PATTERN = new RegExp(`\\d+|[${SUPERSCRIPT_DIGITS}]+|[A-Z]{3,}`, 'g');

/** Questions that differ only in their nouns have the same signature. */
export function buildQuestionSignature({
  templateId,
  prompt,
}: Pick<Item, 'templateId' | 'prompt'>): string {
  return [templateId, ...(prompt.match(PARAMETER_PATTERN) ?? [])].join(' ');
}

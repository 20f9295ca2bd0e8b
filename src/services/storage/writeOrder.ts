import {
  ACTIVE_SESSION_KEY,
  FORMAT_VERSION_KEY,
  isItemBlockKey,
  isSessionKey,
  SUMMARIES_KEY,
} from './keys';

/** A null `value` removes `key`. */
export interface Write {
  key: string;
  value: string | null;
}

/**
 * A kill between any two steps loses nothing: items are stored before the record that counts
 * them, and a finished session before `activeSession` is replaced. See docs/stored-data.md.
 */
const WRITE_STEPS = [
  'setFormatVersion',
  'setItemBlocks',
  'sessions',
  'activeSession',
  'removeItemBlocks',
  'bestsAndSettings',
  'summaries',
] as const;

function getWriteStep({ key, value }: Write): (typeof WRITE_STEPS)[number] {
  if (key === FORMAT_VERSION_KEY && value !== null) return 'setFormatVersion';
  if (isItemBlockKey(key)) return value === null ? 'removeItemBlocks' : 'setItemBlocks';
  if (isSessionKey(key)) return 'sessions';
  if (key === ACTIVE_SESSION_KEY) return 'activeSession';
  return key === SUMMARIES_KEY ? 'summaries' : 'bestsAndSettings';
}

/** Returns the writes of the earliest step that has any. */
export function selectNextWrites(writes: readonly Write[]): Write[] {
  const pendingSteps = new Set(writes.map(getWriteStep));
  const nextStep = WRITE_STEPS.find((step) => pendingSteps.has(step));
  return writes.filter((write) => getWriteStep(write) === nextStep);
}

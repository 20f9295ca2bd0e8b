export const FORMAT_VERSION_KEY = 'formatVersion';
export const SETTINGS_KEY = 'settings';
export const ACTIVE_SESSION_KEY = 'activeSession';
export const SUMMARIES_KEY = 'conditionSummaries';
export const SKILL_STATES_KEY = 'skillStates';

const SESSION_PREFIX = 'session:';
const ITEM_BLOCK_PREFIX = 'item:';
const BEST_PREFIX = 'best:';

export function buildSessionKey(sessionId: string): string {
  return SESSION_PREFIX + sessionId;
}

export function isSessionKey(key: string): boolean {
  return key.startsWith(SESSION_PREFIX);
}

export function buildItemBlockKey(sessionId: string, firstItemIndex: number): string {
  return `${ITEM_BLOCK_PREFIX}${sessionId}:${firstItemIndex}`;
}

export function isItemBlockKey(key: string): boolean {
  return key.startsWith(ITEM_BLOCK_PREFIX);
}

export function extractSessionId(itemBlockKey: string): string {
  return itemBlockKey.slice(ITEM_BLOCK_PREFIX.length, itemBlockKey.lastIndexOf(':'));
}

export function buildBestKey(conditionKey: string): string {
  return BEST_PREFIX + conditionKey;
}

export function isBestKey(key: string): boolean {
  return key.startsWith(BEST_PREFIX);
}

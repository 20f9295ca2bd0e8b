import * as v from 'valibot';

import {
  finishedSessionSchema,
  unfinishedSessionSchema,
  type SessionWithItems,
} from '../../session/records';
import { countSchema } from '../../utils/valueSchemas';
import {
  getBlockStartIndex,
  ITEM_BLOCK_SIZE,
  itemBlockSchema,
  readItemBlocks,
  sliceBlock,
} from './itemBlocks';
import { ACTIVE_SESSION_KEY, buildItemBlockKey, buildSessionKey } from './keys';
import type { RecordStorage } from './recordStorage';
import type { WriteQueue } from './writeQueue';

// iOS keeps a shorter value in its manifest file, which it rewrites whole on every change.
const MIN_RECORD_LENGTH = 1025;

const activeRecordSchema = v.pipe(
  v.object({
    session: unfinishedSessionSchema,
    /** The index of `lastBlock[0]`. Earlier items are in item blocks. */
    firstItemIndex: v.pipe(countSchema, v.multipleOf(ITEM_BLOCK_SIZE)),
    lastBlock: itemBlockSchema,
  }),
  v.check(
    (record) => record.session.answered === record.firstItemIndex + record.lastBlock.length,
    'session.answered must equal the item count',
  ),
);

export type ActiveSessionRepository = ReturnType<typeof createActiveSessionRepository>;

/** The session in play. */
export function createActiveSessionRepository(storage: RecordStorage, queue: WriteQueue) {
  // The session that `activeSession` holds: null for none, and undefined until the key is read.
  let stored: { sessionId: string; blockItemCount: number } | null | undefined;
  // A kill can leave one of these in `activeSession`, where it must not count as unfinished.
  const endedSessionIds = new Set<string>();

  /** Writes the blocks of the first `itemCount` items, except those that are already stored. */
  async function writeItems(record: SessionWithItems, itemCount: number): Promise<void> {
    const { id } = record.session;
    const startIndex = stored?.sessionId === id ? stored.blockItemCount : 0;
    for (let index = startIndex; index < itemCount; index += ITEM_BLOCK_SIZE) {
      await storage.writeRecord(buildItemBlockKey(id, index), sliceBlock(record, index));
    }
  }

  async function removeActiveKey(): Promise<void> {
    await storage.removeKeys([ACTIVE_SESSION_KEY]);
    stored = null;
  }

  /** Removes `activeSession` if it holds that session: now, or once it has been read. */
  async function deactivateSession(sessionId: string): Promise<void> {
    if (stored === undefined) endedSessionIds.add(sessionId);
    else if (stored?.sessionId === sessionId) await removeActiveKey();
  }

  async function writeActiveRecord(record: SessionWithItems): Promise<void> {
    if (stored === undefined) throw new Error('activeSession must be read before it is replaced');
    const { session } = record;
    const blockItemCount = getBlockStartIndex(session.answered);
    await writeItems(record, blockItemCount);
    stored = { sessionId: session.id, blockItemCount };

    const firstItemIndex = getBlockStartIndex(Math.max(session.answered - 1, 0));
    const activeRecord = { session, firstItemIndex, lastBlock: sliceBlock(record, firstItemIndex) };
    await storage.writeRecord(ACTIVE_SESSION_KEY, activeRecord, MIN_RECORD_LENGTH);
  }

  /** Rejects if the record is unreadable. `items` lacks any block that cannot be loaded. */
  async function readActiveSession(): Promise<SessionWithItems | null> {
    const record = await storage.readRecord(ACTIVE_SESSION_KEY, activeRecordSchema);
    if (!record) {
      stored = null;
      return null;
    }

    const { session, firstItemIndex, lastBlock } = record;
    const key = buildSessionKey(session.id);
    const finishedSession = await storage.readRecord(key, finishedSessionSchema);
    stored = { sessionId: session.id, blockItemCount: firstItemIndex };
    if (finishedSession || endedSessionIds.has(session.id)) {
      const run = () => deactivateSession(session.id);
      queue.enqueueTask({ key: 'stale activeSession', stage: 'remove', run });
      return null;
    }
    const earlierItems = await readItemBlocks(storage, session.id, firstItemIndex);
    return { session, items: [...earlierItems.records, ...lastBlock] };
  }

  return {
    readActiveSession,
    /** `items` holds every item so far. Makes one write, or two when an item block fills. */
    saveActiveSession(record: SessionWithItems): void {
      const key = buildSessionKey(record.session.id);
      queue.enqueueTask({ key, stage: 'update', run: () => writeActiveRecord(record) });
    },
    mayBeActive: (sessionId: string) => stored === undefined || stored?.sessionId === sessionId,
    // Steps for the history's write tasks; they bypass the queue.
    writeItems,
    deactivateSession,
    removeActiveKey,
  };
}

import {
  buildItemBlockWrites,
  getBlockStartIndex,
  readItems,
} from '../services/storage/itemBlocks';
import { ACTIVE_SESSION_KEY, buildSessionKey } from '../services/storage/keys';
import type { RecordReader } from '../services/storage/recordReader';
import {
  activeSessionSchema,
  finishedSessionSchema,
  type ActiveSessionRecord,
} from '../services/storage/schemas';
import type { WriteQueue } from '../services/storage/writeQueue';
import {
  buildActiveSessionWrite,
  buildItemBlockRemovals,
  buildRemoval,
} from '../services/storage/writes';
import { finishSession } from '../session/completion';
import type { Session, SessionWithItems } from '../session/records';
import type { HistoryRepository } from './historyStore';

interface ActiveSessionRepository {
  /** May add a session to history, so the derived records must be loaded first. */
  loadActiveSession(): Promise<SessionWithItems | null>;
  saveActiveSession(record: SessionWithItems): void;
  discardActiveSession(session: Session): void;
}

/** `finished` means that a kill left `activeSession` behind after its session was saved. */
async function readActiveRecord(
  reader: RecordReader,
): Promise<ActiveSessionRecord | 'none' | 'finished' | 'unreadable'> {
  const activeResult = await reader.readRecord(ACTIVE_SESSION_KEY, activeSessionSchema);
  if (activeResult.status === 'unreadable') return 'unreadable';
  if (activeResult.status !== 'valid') return 'none';

  const sessionKey = buildSessionKey(activeResult.value.session.id);
  const finishedResult = await reader.readRecord(sessionKey, finishedSessionSchema);
  if (finishedResult.status === 'unreadable') return 'unreadable';
  return finishedResult.status === 'valid' ? 'finished' : activeResult.value;
}

export function createActiveSessionRepository(
  reader: RecordReader,
  writeQueue: WriteQueue,
  history: HistoryRepository,
): ActiveSessionRepository {
  // The items that are already in full blocks, so that each block is written once during play.
  let savedBlocks: { sessionId: string; itemCount: number } | null = null;

  /** Needs no item block: the record has the totals, and the earlier blocks stay in place. */
  function addToHistory({ session, firstItemIndex, lastBlock }: ActiveSessionRecord): void {
    const lastItem = lastBlock.at(-1);
    if (!lastItem) return;
    history.addSession(
      finishSession(session, lastItem.answeredAt),
      buildItemBlockWrites(session.id, lastBlock, firstItemIndex),
    );
  }

  /** Keeps the answers of a session that was unreadable at launch from being overwritten. */
  async function recoverActiveSession(): Promise<boolean> {
    const record = await readActiveRecord(reader);
    if (record === 'unreadable') return false;
    if (record !== 'none' && record !== 'finished') addToHistory(record);
    return true;
  }

  return {
    async loadActiveSession() {
      const record = await readActiveRecord(reader);
      if (record === 'none') return null;
      if (record === 'unreadable') {
        writeQueue.lockKey(ACTIVE_SESSION_KEY, recoverActiveSession);
        return null;
      }

      if (record !== 'finished') {
        const { session, firstItemIndex, lastBlock } = record;
        const earlierItems = await readItems(reader, session.id, firstItemIndex);
        if (earlierItems.length === firstItemIndex) {
          savedBlocks = { sessionId: session.id, itemCount: firstItemIndex };
          return { session, items: [...earlierItems, ...lastBlock] };
        }
        // The next question depends on every earlier item, so the session cannot continue.
        addToHistory(record);
      }
      writeQueue.enqueueWrites([buildRemoval(ACTIVE_SESSION_KEY)]);
      return null;
    },

    saveActiveSession({ session, items }) {
      const savedItemCount = savedBlocks?.sessionId === session.id ? savedBlocks.itemCount : 0;
      const fullBlockItemCount = getBlockStartIndex(items.length);
      const unsavedItems = items.slice(savedItemCount, fullBlockItemCount);
      const firstItemIndex = getBlockStartIndex(Math.max(items.length - 1, 0));
      const lastBlock = items.slice(firstItemIndex);
      writeQueue.enqueueWrites([
        ...buildItemBlockWrites(session.id, unsavedItems, savedItemCount),
        buildActiveSessionWrite({ session, firstItemIndex, lastBlock }),
      ]);
      savedBlocks = { sessionId: session.id, itemCount: fullBlockItemCount };
    },

    discardActiveSession(session) {
      history.commitChange([buildRemoval(ACTIVE_SESSION_KEY), ...buildItemBlockRemovals(session)]);
    },
  };
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import { BATCH_SIZES, processInBatches } from '../services/storage/batches';
import type { DerivedRepository } from '../services/storage/derivedRepository';
import type { HistoryRepository } from '../services/storage/historyRepository';
import { selectLastPlayOrder } from '../session/conditionSummaries';
import {
  addToSkillStates,
  affectsSkills,
  buildLevelKey,
  type SkillStates,
} from '../session/skillStates';
import type { HistoryChange, HistoryState } from './historyStore';
import { createRebuilder } from './rebuilder';

interface SkillStoreState {
  /** Null until they are computed, and after a rejected read. */
  skillStates: SkillStates | null;
  /** Computes the states that are missing or stale from the stored answers. */
  loadSkillStates(): Promise<void>;
}

/** Follows the changes of `historyStore`. */
export function createSkillStore(
  historyStore: StoreApi<HistoryState>,
  history: HistoryRepository,
  derived: DerivedRepository,
): StoreApi<SkillStoreState> {
  // The levels that lost a session. Their old states are shown, but not stored, until the rebuild.
  const staleLevelKeys = new Set<string>();

  const store = createStore<SkillStoreState>((_set, get) => ({
    skillStates: null,
    async loadSkillStates() {
      if (!get().skillStates || staleLevelKeys.size > 0) await rebuildSkillStates();
    },
  }));

  function setSkillStates(skillStates: SkillStates | null): void {
    const lastPlayOrder = selectLastPlayOrder(historyStore.getState().conditionSummaries);
    if (skillStates && staleLevelKeys.size === 0 && lastPlayOrder > 0) {
      derived.saveSkillStates(skillStates, lastPlayOrder);
    }
    store.setState({ skillStates });
  }

  /** Reads the answers of each level whose states are missing or stale. */
  async function computeSkillStates(): Promise<SkillStates | null> {
    await historyStore.getState().loadSessions();
    const { sessions, hasAllSessions } = historyStore.getState();
    if (!sessions || !hasAllSessions) return null;

    const currentStates = { ...store.getState().skillStates };
    for (const levelKey of staleLevelKeys) delete currentStates[levelKey];
    const sessionsToRead = sessions
      .filter((session) => affectsSkills(session) && !currentStates[buildLevelKey(session)])
      .reverse();

    let skillStates: SkillStates | null = currentStates;
    await processInBatches(sessionsToRead, BATCH_SIZES.itemBlocks, async (batch) => {
      for (const session of batch) {
        if (!skillStates) return;
        const { records: items, isComplete } = await history.readItems(session);
        skillStates = isComplete ? addToSkillStates(skillStates, { session, items }) : null;
      }
    });
    return skillStates;
  }

  const rebuildSkillStates = createRebuilder({
    getRevision: () => historyStore.getState().lastChange,
    computeResult: computeSkillStates,
    applyResult(skillStates) {
      staleLevelKeys.clear();
      setSkillStates(skillStates);
    },
  });

  function applyChange(change: HistoryChange): void {
    const { skillStates } = store.getState();
    switch (change.kind) {
      case 'finish': {
        const { session, items } = change.record;
        const canUpdate = skillStates !== null && items.length === session.answered;
        return setSkillStates(canUpdate ? addToSkillStates(skillStates, change.record) : null);
      }
      case 'delete':
        staleLevelKeys.add(buildLevelKey(change.session));
        return void rebuildSkillStates();
      case 'discard':
        // The states are unchanged, but every history change removes their key.
        return setSkillStates(skillStates);
      case 'clear':
        staleLevelKeys.clear();
        return setSkillStates({});
    }
  }

  historyStore.subscribe(({ lastChange }, previous) => {
    if (lastChange && lastChange !== previous.lastChange) applyChange(lastChange);
  });
  return store;
}

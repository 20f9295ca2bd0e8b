import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SaveStatusState {
  /** True from a failed flush, or a removal that could not start, until a flush succeeds. */
  hasSaveFailed: boolean;
}

export function createSaveStatusStore(): StoreApi<SaveStatusState> {
  return createStore<SaveStatusState>(() => ({ hasSaveFailed: false }));
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import { EMPTY_CALCULATOR, reduceCalculator, type CalculatorState } from '../games/calculator';
import type { SessionStoreState } from './sessionStore';

export interface CalculatorStoreState {
  calculator: CalculatorState;
  pressKey(key: string): void;
}

/** The calculator keeps its value while closed or paused, and is cleared for each question. */
export function createCalculatorStore(
  sessionStore: StoreApi<SessionStoreState>,
): StoreApi<CalculatorStoreState> {
  const calculatorStore = createStore<CalculatorStoreState>((set) => ({
    calculator: EMPTY_CALCULATOR,
    pressKey: (key) => set(({ calculator }) => ({ calculator: reduceCalculator(calculator, key) })),
  }));
  sessionStore.subscribe((current, previous) => {
    if (current.sessionState?.question !== previous.sessionState?.question) {
      calculatorStore.setState({ calculator: EMPTY_CALCULATOR });
    }
  });
  return calculatorStore;
}

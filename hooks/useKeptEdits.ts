import { useSyncExternalStore } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useAccount } from '../contexts/AccountContext';
import { keptValue } from '../services/keptValue';

/** Changes that the server lacks. They are on the device at once, so they outlive a killed app. */
export function useKeptEdits<Fields extends object>(key: string) {
  const kept = keptValue<Partial<Fields>>(useAccount().storage.unsynced, key);
  const edits = useSyncExternalStore(kept.subscribe, kept.get);
  return {
    edits,
    // A picture or an AI draft arrives late, and must be added to the edits as they are by then.
    add: useLatestCallback((changes: Partial<Fields>) => kept.set({ ...kept.get(), ...changes })),
    drop: () => kept.set(undefined),
    /** Whether nothing has been added since this render. */
    isLatest: () => kept.get() === edits,
  };
}

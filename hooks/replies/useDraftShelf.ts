import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { SECOND } from '@shopbell/shared/durations';
import { useAccount } from '../../contexts/AccountContext';
import { DraftShelf } from '../../services/drafts/DraftShelf';
import { useOnline } from '../api/useOnline';

const RETRY_INTERVAL = 10 * SECOND;

// Each login has a cache of its own, and so a shelf of its own.
const shelves = new WeakMap<QueryClient, DraftShelf>();

export function useDraftShelf(): DraftShelf {
  const cache = useQueryClient();
  const { unsynced } = useAccount().storage;
  const shelf = shelves.get(cache) ?? new DraftShelf(unsynced, cache);
  shelves.set(cache, shelf);
  return shelf;
}

/** Keeps offering the server the edits that it lacks, whichever screen is open. */
export function useDraftSync(): void {
  const shelf = useDraftShelf();
  const online = useOnline();
  useEffect(() => {
    if (!online) return;
    const saveAll = () => void shelf.saveAll();
    saveAll();
    const retries = setInterval(saveAll, RETRY_INTERVAL);
    const appSwitches = AppState.addEventListener('change', saveAll);
    return () => {
      clearInterval(retries);
      appSwitches.remove();
    };
  }, [shelf, online]);
}

import { useState } from 'react';
import { accountsApi } from '@shopbell/shared/api/accounts';
import { useAccount } from '../../contexts/AccountContext';
import { callApi } from '../../services/http';
import { useClearDevice } from './useClearDevice';

/** Logging out in two steps, the first of which finds out whether it would lose a draft. */
export function useLogOut() {
  const { storage } = useAccount();
  const clearDevice = useClearDevice();
  const [stage, setStage] = useState<'idle' | 'asking' | 'leaving'>('idle');
  const [unsyncedDrafts, setUnsyncedDrafts] = useState(0);

  async function ask() {
    setUnsyncedDrafts((await storage.unsynced.getAllKeys()).length);
    setStage('asking');
  }

  async function logOut() {
    setStage('leaving');
    // The phone is logged out even when the server cannot be told.
    await Promise.allSettled([callApi(accountsApi.logOut, {})]);
    await clearDevice();
  }

  return {
    stage,
    unsyncedDrafts,
    ask: () => void ask(),
    cancel: () => setStage('idle'),
    confirm: () => void logOut(),
  };
}

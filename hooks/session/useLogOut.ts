import { useState } from 'react';
import { accountsApi } from '@shopbell/shared/api/accounts';
import { useAccount } from '../../contexts/AccountContext';
import { callApi } from '../../services/http';
import { hasUnsavedForms } from '../../services/unsavedForms';
import { useClearDevice } from './useClearDevice';

/** Logging out in two steps, the first of which finds out what it would lose. */
export function useLogOut() {
  const { storage } = useAccount();
  const clearDevice = useClearDevice();
  const [stage, setStage] = useState<'idle' | 'asking' | 'leaving'>('idle');
  const [unsyncedDrafts, setUnsyncedDrafts] = useState(0);
  const [unsavedForm, setUnsavedForm] = useState(false);

  async function ask() {
    setUnsyncedDrafts((await storage.unsynced.getAllKeys()).length);
    setUnsavedForm(hasUnsavedForms());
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
    unsavedForm,
    ask: () => void ask(),
    cancel: () => setStage('idle'),
    confirm: () => void logOut(),
  };
}

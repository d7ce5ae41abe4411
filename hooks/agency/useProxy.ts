import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { proxyApi } from '@shopbell/shared/api/proxy';
import { useAccount } from '../../contexts/AccountContext';
import { callApi } from '../../services/http';
import { amendSession } from '../../services/session';
import { toast } from '../../services/toast';
import { useAction } from '../api/useAction';
import { useEndpoint } from '../api/useEndpoint';
import { useDraftShelf } from '../replies/useDraftShelf';
import { dismissLinkReturn } from '../setup/useGoogleLink';

export function useStartProxy() {
  // A proxy that was left offline lives on at the server, which is told as soon as it can be reached.
  const leftover = useEndpoint(proxyApi.end, {}, { staleTime: Infinity });
  const { run, busy } = useAction(proxyApi.start, {
    onSuccess(proxy) {
      dismissLinkReturn();
      return amendSession({ proxy });
    },
  });
  return { run, busy: busy || leftover.isFetching };
}

/** Ends the proxy, asking first if that would lose a draft that the server still lacks. */
export function useEndProxy() {
  const { t } = useTranslation();
  const { unsynced } = useAccount().storage;
  const drafts = useDraftShelf();
  const [stage, setStage] = useState<'idle' | 'asking' | 'leaving'>('idle');

  async function leave() {
    setStage('leaving');
    await Promise.allSettled([callApi(proxyApi.end, {})]);
    toast.done(t('agency.proxy.ended'));
    await amendSession({ proxy: undefined });
  }

  async function saveAndLeave() {
    setStage('leaving');
    await drafts.saveAll();
    if ((await unsynced.getAllKeys()).length > 0) setStage('asking');
    else await leave();
  }

  return {
    stage,
    end: () => void saveAndLeave(),
    endAnyway: () => void leave(),
    stay: () => setStage('idle'),
  };
}

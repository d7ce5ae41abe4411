import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { proxyApi } from '@shopbell/shared/api/proxy';
import { useAccount } from '../../contexts/AccountContext';
import { callApi } from '../../services/http';
import { amendSession } from '../../services/session';
import { toast } from '../../services/toast';
import { leaveForms } from '../../services/unsavedForms';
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
  return {
    start: (shopId: string) => leaveForms(() => run({ shopId })),
    busy: busy || leftover.isFetching,
  };
}

/** Drafts that the server cannot take by then stay on the phone, for this user's next proxy of the shop. */
export function useEndProxy() {
  const { t } = useTranslation();
  const { unsynced } = useAccount().storage;
  const drafts = useDraftShelf();
  const [busy, setBusy] = useState(false);

  async function saveAndLeave() {
    setBusy(true);
    await drafts.saveAll();
    await Promise.allSettled([callApi(proxyApi.end, {})]);
    const draftsRemain = (await unsynced.getAllKeys()).length > 0;
    toast.done(t(draftsRemain ? 'agency.proxy.endedWithDrafts' : 'agency.proxy.ended'));
    await amendSession({ proxy: undefined });
  }

  return { busy, end: () => leaveForms(() => void saveAndLeave()) };
}

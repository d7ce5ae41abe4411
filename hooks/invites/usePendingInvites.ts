import { useTranslation } from 'react-i18next';
import { accountsApi } from '@shopbell/shared/api/accounts';
import { invitesApi, type Invite } from '@shopbell/shared/api/invites';
import { shopsApi } from '@shopbell/shared/api/shops';
import { useAccount } from '../../contexts/AccountContext';
import { useShops } from '../../contexts/ShopsContext';
import type { CallFailure } from '../../services/callFailure';
import { toast } from '../../services/toast';
import { leaveForms } from '../../services/unsavedForms';
import { useAction } from '../api/useAction';
import { useEndpoint } from '../api/useEndpoint';
import { useRefresh } from '../api/useRefresh';

const MOST_SHOWN = 3;

/** The newest invitations. Answering one brings up the next. */
export function usePendingInvites(): Invite[] {
  const { proxy } = useAccount();
  return (
    useEndpoint(invitesApi.pending, { limit: MOST_SHOWN }, { enabled: !proxy }).data?.items ?? []
  );
}

export function useInviteAnswer({ id: inviteId, name, shopId }: Invite) {
  const { t } = useTranslation();
  const { switchTo } = useShops();
  const refresh = useRefresh();

  function onFailure({ reason }: CallFailure) {
    toast.failed(reason);
    void refresh(invitesApi.pending);
  }

  const accept = useAction(invitesApi.accept, {
    doneMessage: t('invites.accepted', { name }),
    async onSuccess() {
      await refresh(invitesApi.pending, accountsApi.me, shopsApi.list);
      if (shopId) switchTo(shopId);
    },
    onFailure,
  });
  const decline = useAction(invitesApi.decline, {
    doneMessage: t('invites.decline.done'),
    refreshes: [invitesApi.pending],
    onFailure,
  });

  return {
    accept: () => leaveForms(() => accept.run({ inviteId })),
    decline: () => decline.run({ inviteId }),
    accepting: accept.busy,
    declining: decline.busy,
  };
}

import { useTranslation } from 'react-i18next';
import {
  addressChangeApi,
  agenciesApi,
  agencyUsersApi,
  clientShopsApi,
  type CreatedWithInvite,
  type Readdressed,
} from '@shopbell/shared/api/agencies';
import type { Endpoint } from '@shopbell/shared/api/endpoint';
import { toast } from '../../services/toast';
import { useAction } from '../api/useAction';

// The lists show each other's names and counts.
const refreshes = [
  clientShopsApi.list,
  agenciesApi.list,
  agencyUsersApi.list,
  addressChangeApi.read,
];

export function useConsoleChange<E extends Endpoint>(endpoint: E, doneMessage: string) {
  return useAction(endpoint, { refreshes, doneMessage });
}

/** A change that mails someone. It says what became of the mail. */
export function useMailingChange<
  E extends Endpoint<string, unknown, CreatedWithInvite | Readdressed>,
>(endpoint: E) {
  const { t } = useTranslation();
  return useAction(endpoint, {
    refreshes,
    onSuccess(answer) {
      const outcome = outcomeOf(answer);
      if (outcome === 'inviteUnsent') toast.failed(t('invites.notSent'));
      else toast.done(t(outcome === 'invited' ? 'invites.sent' : `agency.contact.${outcome}`));
    },
  });
}

function outcomeOf(answer: CreatedWithInvite | Readdressed): Readdressed['outcome'] {
  if ('outcome' in answer) return answer.outcome;
  return answer.inviteSent ? 'invited' : 'inviteUnsent';
}

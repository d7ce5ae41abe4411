import { useTranslation } from 'react-i18next';
import type { Endpoint } from '@shopbell/shared/api/endpoint';
import { useAction } from '../api/useAction';
import { useLeave } from '../useLeave';
import { listingReads } from './useListing';

/** Sends one field to Google, and then leaves its screen. */
export function useApproval<E extends Endpoint>(endpoint: E) {
  return useAction(endpoint, {
    refreshes: listingReads,
    doneMessage: useTranslation().t('listing.sent'),
    onSuccess: useLeave(),
  }).perform;
}

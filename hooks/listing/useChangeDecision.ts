import { useTranslation } from 'react-i18next';
import { changesApi } from '@shopbell/shared/api/listing';
import { toast } from '../../services/toast';
import { useAction } from '../api/useAction';
import { useRefresh } from '../api/useRefresh';
import { listingReads } from './useListing';

export function useChangeDecision(decision: 'revert' | 'accept') {
  const { t } = useTranslation();
  const refresh = useRefresh();
  return useAction(changesApi[decision], {
    doneMessage: t(`listing.changes.done.${decision}`),
    // Awaited, so that the buttons stay busy until they are gone.
    onSuccess: () => refresh(...listingReads),
    onFailure({ reason }) {
      toast.failed(reason);
      // The attempt may have found a newer change.
      void refresh(...listingReads);
    },
  });
}

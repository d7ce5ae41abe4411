import { useTranslation } from 'react-i18next';
import { diagnosisApi, type KeywordReport } from '@shopbell/shared/api/diagnosis';
import { SECOND } from '@shopbell/shared/durations';
import { useShop } from '../../contexts/ShopsContext';
import { useAction } from '../api/useAction';
import { useEndpoint } from '../api/useEndpoint';
import { useFreshOnReturn } from '../api/useFreshOnReturn';
import { useRefresh } from '../api/useRefresh';

const whileMeasuring = ({ state }: { state: { data?: KeywordReport<unknown> } }) =>
  state.data?.keywords.some(({ attempt }) => attempt === 'running') ? 2 * SECOND : false;

const useFollowing = () => ({ ...useFreshOnReturn(), refetchInterval: whileMeasuring });

export const useRanks = () =>
  useEndpoint(diagnosisApi.ranks, { shopId: useShop().id }, useFollowing());

export const useMentions = () =>
  useEndpoint(diagnosisApi.mentions, { shopId: useShop().id }, useFollowing());

export const useImprovable = () =>
  useEndpoint(diagnosisApi.improvable, { shopId: useShop().id }, useFreshOnReturn());

export function useStartRun() {
  const refresh = useRefresh();
  return useAction(diagnosisApi.startRun, {
    doneMessage: useTranslation().t('diagnosis.aio.started'),
    // Awaited, so that the button stays busy until the report shows the run.
    onSuccess: () => refresh(diagnosisApi.mentions),
  });
}

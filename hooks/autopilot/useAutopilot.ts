import { useQueryClient } from '@tanstack/react-query';
import {
  autopilotApi,
  type Autopilot,
  type AutopilotChangesInput,
} from '@shopbell/shared/api/autopilot';
import { SECOND } from '@shopbell/shared/durations';
import { useShop } from '../../contexts/ShopsContext';
import { endpointQuery, useEndpoint } from '../api/useEndpoint';
import { useFreshOnReturn } from '../api/useFreshOnReturn';
import { useInstantSave } from '../api/useInstantSave';
import { usePages } from '../api/usePages';
import { useRefresh } from '../api/useRefresh';

const STATUS_POLL = 15 * SECOND;

export const useAutopilot = () => useEndpoint(autopilotApi.read, { shopId: useShop().id });

export const useAutopilotHistory = () => usePages(autopilotApi.history, { shopId: useShop().id });

export const useAutopilotStatus = () =>
  useEndpoint(
    autopilotApi.status,
    { shopId: useShop().id },
    { ...useFreshOnReturn(), refetchInterval: STATUS_POLL },
  );

export function useAutopilotChanges(saved: Autopilot) {
  const { shopId } = saved;
  const cache = useQueryClient();
  const refresh = useRefresh();
  const update = useInstantSave(autopilotApi.update, answer => {
    cache.setQueryData(endpointQuery(autopilotApi.read, { shopId }).queryKey, answer);
    void refresh(autopilotApi.read, autopilotApi.status);
  });
  return {
    settings: { ...saved, ...update.unsaved },
    change: (changes: AutopilotChangesInput) => update.run({ ...changes, shopId }),
  };
}

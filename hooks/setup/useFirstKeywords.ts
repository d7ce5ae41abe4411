import { useMutation } from '@tanstack/react-query';
import { keywordsApi } from '@shopbell/shared/api/keywords';
import { shopsApi } from '@shopbell/shared/api/shops';
import { useShops } from '../../contexts/ShopsContext';
import type { CallFailure } from '../../services/callFailure';
import { callApi } from '../../services/http';
import { useEndpoint } from '../api/useEndpoint';

export const useSuggestedKeywords = (shopId: string) =>
  useEndpoint(keywordsApi.suggest, { shopId }, { staleTime: Infinity, gcTime: 0 });

export function useFinishSetup(shopId: string) {
  return useMutation({
    async mutationFn(keywords: string[]) {
      for (const text of keywords) {
        await callApi(keywordsApi.add, { shopId, text }).catch((error: CallFailure) => {
          // An earlier attempt that stopped halfway has added it already.
          if (error.status !== 409) throw error;
        });
      }
      return callApi(shopsApi.completeSetup, { shopId });
    },
    onSuccess: useShops().remember,
  });
}

import { accountsApi } from '@shopbell/shared/api/accounts';
import { useEndpoint } from '../api/useEndpoint';
import { useDisplayLanguage } from '../useDisplayLanguage';

/** Tells the server the display language, for mail and AI text. As a query, it waits out being offline. */
export function useLanguageSync(): void {
  useEndpoint(
    accountsApi.setPreferences,
    { language: useDisplayLanguage() },
    { staleTime: Infinity, gcTime: 0 },
  );
}

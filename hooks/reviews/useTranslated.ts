import { draftsApi, type TranslationInput } from '@shopbell/shared/api/drafts';
import { useShop } from '../../contexts/ShopsContext';
import { useEndpoint } from '../api/useEndpoint';

interface Options {
  wanted: boolean;
  /** The server's kept translation of this very text, which saves asking. */
  kept?: string | null;
}

export function useTranslated(input: Omit<TranslationInput, 'shopId'>, { wanted, kept }: Options) {
  const { data, error, isFetching, refetch } = useEndpoint(
    draftsApi.translate,
    { shopId: useShop().id, ...input },
    { enabled: wanted && !kept, staleTime: Infinity },
  );
  return {
    to: input.to,
    text: kept ?? data?.text,
    loading: isFetching,
    failure: error?.reason,
    retry: () => void refetch(),
  };
}

export type Translated = ReturnType<typeof useTranslated>;

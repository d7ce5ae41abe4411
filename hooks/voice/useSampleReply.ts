import { useQuery } from '@tanstack/react-query';
import type { KeywordLevel } from '@shopbell/shared/api/shops';
import { voiceApi } from '@shopbell/shared/api/voice';
import { MINUTE } from '@shopbell/shared/durations';
import { useShop } from '../../contexts/ShopsContext';
import { keyOf } from '../../services/cacheKeys';
import { callApi } from '../../services/http';
import { useKeywords } from '../keywords/useKeywords';
import { useDisplayLanguage } from '../useDisplayLanguage';
import { useVoice } from './useVoice';

/** Keyed by all that shapes it, so a change writes a new sample and changing back costs nothing. */
export function useSampleReply(keywordLevel: KeywordLevel, { paused }: { paused: boolean }) {
  const args = { shopId: useShop().id, keywordLevel };
  const language = useDisplayLanguage();
  const voice = useVoice();
  const keywords = useKeywords();
  return useQuery({
    queryKey: [...keyOf(voiceApi.sample, args), language, voice.data, keywords.data],
    queryFn: () => callApi(voiceApi.sample, args),
    enabled: !paused && !keywords.isPending,
    staleTime: Infinity,
    gcTime: 10 * MINUTE,
  });
}

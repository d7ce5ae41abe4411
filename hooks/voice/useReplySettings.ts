import { useQueryClient } from '@tanstack/react-query';
import { shopsApi, type KeywordLevel } from '@shopbell/shared/api/shops';
import { voiceApi, type Voice } from '@shopbell/shared/api/voice';
import { useShop, useShops } from '../../contexts/ShopsContext';
import { endpointQuery } from '../api/useEndpoint';
import { useInstantSave } from '../api/useInstantSave';

export function useKeywordLevel() {
  const { id: shopId, keywordLevel } = useShop();
  const update = useInstantSave(shopsApi.update, useShops().remember);
  return {
    level: update.unsaved?.keywordLevel ?? keywordLevel,
    setLevel: (level: KeywordLevel) => update.run({ shopId, keywordLevel: level }),
  };
}

export function useVoiceSettings(saved: Voice) {
  const shopId = useShop().id;
  const cache = useQueryClient();
  const { queryKey } = endpointQuery(voiceApi.read, { shopId });
  const update = useInstantSave(voiceApi.save, async answer => {
    // A read that began before the save would bring the old voice back.
    await cache.cancelQueries({ queryKey });
    cache.setQueryData(queryKey, answer);
  });
  const voice: Voice = update.unsaved ?? saved;
  return {
    voice,
    saving: update.unsaved !== undefined,
    change: (changes: Partial<Voice>) => update.run({ ...voice, ...changes, shopId }),
    submit: (changes: Partial<Voice>) => update.perform({ ...voice, ...changes, shopId }),
  };
}

export type VoiceSettings = ReturnType<typeof useVoiceSettings>;

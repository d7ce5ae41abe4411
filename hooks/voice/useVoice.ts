import { voiceApi } from '@shopbell/shared/api/voice';
import { useShop } from '../../contexts/ShopsContext';
import { useEndpoint } from '../api/useEndpoint';

export const useVoice = () => useEndpoint(voiceApi.read, { shopId: useShop().id });

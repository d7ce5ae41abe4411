import { VoiceService } from '../../../server/src/drafts/voice/voice.service';
import type { SeedStep } from '../seed';

export const step: SeedStep = async ({ app }, { kyoto, madrid }) => {
  const voices = app.get(VoiceService);
  await voices.save(kyoto.shopId, {
    ...(await voices.get(kyoto.shopId)),
    facts: ['麺は毎朝店内で打っています', '平日の14時以降は並ばずに入れることが多いです'],
    avoidWords: ['激安'],
  });
  await voices.save(madrid.shopId, {
    ...(await voices.get(madrid.shopId)),
    tone: 'friendly',
    facts: ['La terraza abre todo el año', 'Los perros son bienvenidos'],
  });
};

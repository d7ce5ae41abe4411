import { Controller } from '@nestjs/common';
import { SampleRequestInput, Voice, voiceApi } from '@shopbell/shared/api/voice';
import { Access, type ShopCaller } from '../../common/http/access';
import { CalledBy, Input, Serves } from '../../common/http/route';
import { SampleReplies } from './sample-replies';
import { VoiceService } from './voice.service';

@Controller()
export class VoiceController {
  constructor(
    private readonly voices: VoiceService,
    private readonly samples: SampleReplies,
  ) {}

  // Staff read it too: their keyword counter must leave out the signature.
  @Serves(voiceApi.read, Access.shop('reviews'))
  read(@CalledBy() caller: ShopCaller) {
    return this.voices.get(caller.shopId);
  }

  @Serves(voiceApi.save, Access.shop('manage'))
  save(@CalledBy() caller: ShopCaller, @Input() voice: Voice) {
    return this.voices.save(caller.shopId, voice);
  }

  @Serves(voiceApi.sample, Access.shop('manage'), { rate: 'ai' })
  sample(@CalledBy() caller: ShopCaller, @Input() { keywordLevel }: SampleRequestInput) {
    return this.samples.write(caller.shopId, keywordLevel, caller.language);
  }
}

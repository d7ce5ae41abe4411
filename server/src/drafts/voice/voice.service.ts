import { Injectable } from '@nestjs/common';
import type { Voice } from '@shopbell/shared/api/voice';
import { Database } from '../../common/database/database';
import { Jobs } from '../../common/jobs/jobs';
import { voiceChanged } from '../drafts.events';
import { VoiceEntity } from '../entities/voice.entity';

const defaultVoice: Voice = {
  tone: 'polite',
  length: 'medium',
  signature: '',
  useReviewerName: true,
  facts: [],
  avoidWords: [],
};

@Injectable()
export class VoiceService {
  constructor(
    private readonly database: Database,
    private readonly jobs: Jobs,
  ) {}

  async get(id: string): Promise<Voice> {
    const saved = await this.database.repository(VoiceEntity).findOneBy({ shopId: id });
    if (!saved) return defaultVoice;
    const { shopId, ...voice } = saved;
    return voice;
  }

  save(shopId: string, voice: Voice): Promise<Voice> {
    return this.database.transaction(async () => {
      await this.database.repository(VoiceEntity).upsert({ ...voice, shopId }, ['shopId']);
      await this.jobs.publish(voiceChanged, { shopId });
      return voice;
    });
  }
}

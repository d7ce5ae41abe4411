import { Injectable } from '@nestjs/common';
import type { MentionCount } from '@shopbell/shared/api/diagnosis';
import { HOUR } from '@shopbell/shared/durations';
import { Clock } from '../../common/clock';
import { Database } from '../../common/database/database';
import { AssistantClients } from '../../integrations/assistants/assistant-clients';
import { KeywordsService } from '../../keywords/keywords.service';
import { ListingFacts } from '../../listing/listing-facts';
import { ShopsService } from '../../shops/shops.service';
import { DiagnosisSchedule } from '../diagnosis-schedule';
import { AioRunEntity } from '../entities/aio-run.entity';
import { namesShop } from './names-shop';
import { questionsAbout } from './questions';

const RETRY_AFTER = 6 * HOUR;

/** Carries out a run. Only the counts are kept, never an assistant's words. */
@Injectable()
export class MentionCounter {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly assistants: AssistantClients,
    private readonly shops: ShopsService,
    private readonly keywords: KeywordsService,
    private readonly listing: ListingFacts,
    private readonly schedule: DiagnosisSchedule,
  ) {}

  async carryOut(runId: string): Promise<void> {
    const run = await this.runs().findOneBy({ id: runId, state: 'running' });
    if (!run) return;
    const counts = await this.count(run);
    if (counts.every(({ answers }) => answers === 0)) return this.fail(run);
    await this.runs().update({ id: runId, state: 'running' }, { state: 'done', counts });
  }

  private async count({ shopId, keywordId }: AioRunEntity): Promise<MentionCount[]> {
    const keyword = (await this.keywords.ofShop(shopId)).find(({ id }) => id === keywordId);
    const listing = await this.listing.of(shopId);
    if (!keyword || !listing) return [];

    const { name, timeZone } = await this.shops.get(shopId);
    const { locality, regionCode } = listing.place;
    const whereabouts = { city: locality, country: regionCode || undefined, timezone: timeZone };
    const questions = questionsAbout(keyword, locality).map(text => ({ text, ...whereabouts }));
    return Promise.all(
      this.assistants.configured.map(async assistant => {
        const answers = await this.assistants.answers(assistant, questions);
        const naming = answers.filter(answer => namesShop(answer, [name, listing.name]));
        return { assistant, answers: answers.length, mentions: naming.length };
      }),
    );
  }

  private fail({ id, shopId, keywordId }: AioRunEntity): Promise<void> {
    return this.keywords.whileLocked(shopId, async keywords => {
      await this.runs().update({ id, state: 'running' }, { state: 'failed', countsQuota: false });
      const keyword = keywords.find(each => each.id === keywordId);
      if (keyword)
        await this.schedule.setTurn('mentions', keyword.id, this.clock.after(RETRY_AFTER));
    });
  }

  private runs() {
    return this.database.repository(AioRunEntity);
  }
}

import { Injectable, Logger } from '@nestjs/common';
import { LessThanOrEqual } from 'typeorm';
import type { Spelling } from '@shopbell/shared/api/keywords';
import type { TextLanguage } from '@shopbell/shared/languages';
import { nextAttemptAt } from '../common/back-off';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { OnEvent, Sweep, type JobKind } from '../common/jobs/declarations';
import { Jobs } from '../common/jobs/jobs';
import { AiClient } from '../integrations/ai/ai-client';
import { ShopsService } from '../shops/shops.service';
import { KeywordEntity } from './entities/keyword.entity';
import { keywordAdded, keywordsChanged, type AboutKeyword } from './keywords.events';
import { spellingsPrompt, spellingsShape } from './keywords.prompts';
import { KeywordsService } from './keywords.service';
import { mergeSpellings } from './merge-spellings';
import { wellWritten } from './vetting';

// prettier-ignore
const visitorLanguages: TextLanguage[] = [
  'ja', 'en', 'es', 'fr', 'de', 'it', 'pt', 'ko', 'zh-Hans', 'zh-Hant', 'th',
];

const spellJob: JobKind<AboutKeyword> = {
  name: 'spell-keyword',
  uniqueBy: ({ keywordId }) => keywordId,
};

/** Has the model spell each new keyword in the languages that reviews often come in. */
@Injectable()
export class SpellingsJobs {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly ai: AiClient,
    private readonly shops: ShopsService,
    private readonly keywords: KeywordsService,
  ) {}

  @OnEvent(keywordAdded, spellJob)
  async spell({ keywordId: id }: AboutKeyword): Promise<void> {
    const keyword = await this.rows().findOneBy({ id });
    if (!keyword?.spellingsDueAt) return;
    try {
      await this.fillGaps(keyword, await this.propose(keyword));
    } catch (err) {
      Logger.warn({ msg: 'A keyword could not be spelled', keywordId: id, err });
      const spellingsDueAt = nextAttemptAt(this.clock, keyword.createdAt);
      await this.rows().update({ id }, { spellingsDueAt });
    }
  }

  @Sweep('retry-keyword-spellings')
  async retryDue(): Promise<void> {
    const due = await this.rows().findBy({ spellingsDueAt: LessThanOrEqual(this.clock.now()) });
    await this.jobs.enqueue(spellJob, ...due.map(({ id }) => ({ keywordId: id })));
  }

  private async propose({ shopId, text }: KeywordEntity): Promise<Spelling[]> {
    const { name, industry, language } = await this.shops.get(shopId);
    const languages = [...new Set([language, ...visitorLanguages])];
    const prompt = spellingsPrompt({ shop: { name, industry }, keyword: text, languages });
    const { value } = await this.ai.structured(prompt, spellingsShape(languages));
    return wellWritten(languages.map(lang => ({ lang, text: value[lang] })));
  }

  /** Reads the keyword again, since a person may have spelled it while the model was thinking. */
  private fillGaps({ id, shopId }: KeywordEntity, proposals: Spelling[]): Promise<void> {
    return this.keywords.whileLocked(shopId, async keywords => {
      const keyword = keywords.find(each => each.id === id);
      if (!keyword) return;
      const others = keywords.filter(each => each !== keyword);
      const merged = mergeSpellings(keyword, proposals, others);
      await this.rows().update({ id }, { ...merged, spellingsDueAt: null });
      await this.jobs.publish(keywordsChanged, { shopId });
    });
  }

  private rows() {
    return this.database.repository(KeywordEntity);
  }
}

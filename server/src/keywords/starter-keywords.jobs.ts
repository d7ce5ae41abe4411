import { Injectable, Logger } from '@nestjs/common';
import { IsNull, LessThanOrEqual, Not } from 'typeorm';
import { nextAttemptAt } from '../common/back-off';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { OnEvent, Sweep, type JobKind } from '../common/jobs/declarations';
import { Jobs } from '../common/jobs/jobs';
import { setupCompleted, type AboutShop } from '../shops/shops.events';
import { StarterKeywordsEntity } from './entities/starter-keywords.entity';
import { KeywordsService } from './keywords.service';
import { SuggestionsService } from './suggestions.service';

const STARTER_COUNT = 3;

const registerJob: JobKind<AboutShop> = {
  name: 'register-starter-keywords',
  uniqueBy: ({ shopId }) => shopId,
};

/** Registers keywords for a shop that ends setup without any. It happens once, so removal sticks. */
@Injectable()
export class StarterKeywordsJobs {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly keywords: KeywordsService,
    private readonly suggestions: SuggestionsService,
  ) {}

  @OnEvent(setupCompleted, registerJob)
  async register({ shopId }: AboutShop): Promise<void> {
    const turn = await this.turnOf(shopId);
    if (!turn?.dueAt) return;
    if ((await this.keywords.ofShop(shopId)).length > 0) return this.endTurn(shopId, []);

    const texts = await this.suggestions.suggest(shopId).catch((err: unknown) => {
      Logger.warn({ msg: 'No keywords could be suggested', shopId, err });
      return [];
    });
    if (texts.length > 0) return this.endTurn(shopId, texts.slice(0, STARTER_COUNT));
    await this.turns().update({ shopId }, { dueAt: nextAttemptAt(this.clock, turn.createdAt) });
  }

  @Sweep('retry-starter-keywords')
  async retryDue(): Promise<void> {
    const due = await this.turns().findBy({ dueAt: LessThanOrEqual(this.clock.now()) });
    await this.jobs.enqueue(registerJob, ...due.map(({ shopId }) => ({ shopId })));
  }

  /** Null if the shop is gone. */
  private async turnOf(shopId: string): Promise<StarterKeywordsEntity | null> {
    await this.database.execute(
      `INSERT INTO starter_keywords ("shopId", "dueAt", "createdAt")
       SELECT id, $2, $2 FROM shops WHERE id = $1 ON CONFLICT DO NOTHING`,
      [shopId, this.clock.now()],
    );
    return this.turns().findOneBy({ shopId });
  }

  private endTurn(shopId: string, texts: string[]): Promise<void> {
    return this.keywords.whileLocked(shopId, async existing => {
      const open = { shopId, dueAt: Not(IsNull()) };
      const { affected } = await this.turns().update(open, { dueAt: null });
      if (!affected || existing.length > 0) return;
      for (const text of texts) await this.keywords.add(shopId, { text });
    });
  }

  private turns() {
    return this.database.repository(StarterKeywordsEntity);
  }
}

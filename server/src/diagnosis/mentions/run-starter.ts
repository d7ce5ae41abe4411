import { Injectable } from '@nestjs/common';
import { diagnosisErrors } from '@shopbell/shared/api/diagnosis';
import { commonErrors } from '@shopbell/shared/api/errors';
import { WEEK } from '@shopbell/shared/durations';
import { foldKeyword } from '@shopbell/shared/keywords/fold';
import { AppError } from '../../common/app-error';
import { Clock } from '../../common/clock';
import { Database } from '../../common/database/database';
import type { JobKind } from '../../common/jobs/declarations';
import { Jobs } from '../../common/jobs/jobs';
import type { KeywordEntity } from '../../keywords/entities/keyword.entity';
import { KeywordsService } from '../../keywords/keywords.service';
import { DiagnosisSchedule } from '../diagnosis-schedule';
import { AioRunEntity } from '../entities/aio-run.entity';
import { MentionsService } from './mentions.service';

export interface AboutRun {
  runId: string;
}

export const askAssistantsJob: JobKind<AboutRun> = {
  name: 'ask-assistants',
  concurrency: 4,
  uniqueBy: ({ runId }) => runId,
};

/** The only spender of quota. It holds the shop's keyword lock, so no two starts overlap. */
@Injectable()
export class RunStarter {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly keywords: KeywordsService,
    private readonly schedule: DiagnosisSchedule,
    private readonly mentions: MentionsService,
  ) {}

  startNow(shopId: string, keywordId: string): Promise<AioRunEntity> {
    return this.keywords.whileLocked(shopId, async keywords => {
      const keyword = keywords.find(({ id }) => id === keywordId);
      if (!keyword) throw new AppError(commonErrors.not_found);
      const obstacle = await this.mentions.obstacle(shopId);
      if (obstacle) throw new AppError(diagnosisErrors[`aio_${obstacle}`]);

      const ledger = await this.mentions.ledger(shopId);
      if (ledger.runsOf(keyword).some(({ state }) => state === 'running')) {
        throw new AppError(diagnosisErrors.aio_running);
      }
      const countsQuota = ledger.staleAt(keyword) !== null;
      if (countsQuota && ledger.left === 0) throw new AppError(diagnosisErrors.aio_quota_spent);
      return this.start(keyword, countsQuota);
    });
  }

  /** Starts the weekly runs that are due, stalest first, for as long as the quota lasts. */
  startDue(shopId: string): Promise<void> {
    return this.keywords.whileLocked(shopId, async keywords => {
      if (await this.mentions.obstacle(shopId)) return;
      const due = await this.schedule.dueIds('mentions', shopId);
      const ledger = await this.mentions.ledger(shopId);
      const queue = keywords
        .filter(({ id }) => due.has(id))
        .map(keyword => ({ keyword, staleAt: ledger.staleAt(keyword) }))
        .sort((a, b) => Number(a.staleAt) - Number(b.staleAt));

      let { left } = ledger;
      for (const { keyword, staleAt } of queue) {
        if (!staleAt) await this.start(keyword, false);
        else if (staleAt > this.clock.now()) await this.putOff(keyword, staleAt);
        else if (left-- > 0) await this.start(keyword, true);
        else await this.putOff(keyword, ledger.renewsAt);
      }
    });
  }

  /** A run whose job was lost to crashes would otherwise hold its share of the quota for ever. */
  async requeueUnfinished(): Promise<void> {
    const runs = await this.runs().findBy({ state: 'running' });
    await this.jobs.enqueue(askAssistantsJob, ...runs.map(({ id }) => ({ runId: id })));
  }

  private async start(keyword: KeywordEntity, countsQuota: boolean): Promise<AioRunEntity> {
    const subject = { shopId: keyword.shopId, keywordKey: foldKeyword(keyword.text) };
    // A failed run is kept only to be shown until the next attempt.
    await this.runs().delete({ ...subject, state: 'failed' });
    const createdAt = this.clock.now();
    const run = await this.runs().save({
      ...subject,
      keywordId: keyword.id,
      countsQuota,
      createdAt,
    });
    await this.putOff(keyword, this.clock.after(WEEK));
    await this.jobs.enqueue(askAssistantsJob, { runId: run.id });
    return run;
  }

  private putOff({ id }: KeywordEntity, until: Date): Promise<void> {
    return this.schedule.setTurn('mentions', id, until);
  }

  private runs() {
    return this.database.repository(AioRunEntity);
  }
}

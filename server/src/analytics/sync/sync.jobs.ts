import { setTimeout as sleep } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import { MINUTE, SECOND } from '@shopbell/shared/durations';
import { Clock } from '../../common/clock';
import { Database } from '../../common/database/database';
import { OnEvent, OnJob, Sweep, type JobKind } from '../../common/jobs/declarations';
import { Jobs } from '../../common/jobs/jobs';
import { hasLink } from '../../link/link-state';
import { shopLinked } from '../../link/link.events';
import type { AboutShop } from '../../shops/shops.events';
import type { MetricSyncEntity } from '../entities/metric-sync.entity';
import { MetricSyncService } from './metric-sync.service';
import { SearchTermSyncService } from './search-term-sync.service';

interface SyncRequest extends AboutShop {
  /** Set when a person waits: any attempt that ends after this one serves them. */
  afterAttempt?: number;
}

// One job per shop at a time is what makes simultaneous opens share a request, in any process.
export const syncMetricsJob: JobKind<SyncRequest> = {
  name: 'sync-metrics',
  concurrency: 4,
  uniqueBy: ({ shopId }) => shopId,
};

export const syncSearchTermsJob: JobKind<AboutShop> = {
  name: 'sync-search-terms',
  uniqueBy: ({ shopId }) => shopId,
};

const FRESH_FOR = 5 * MINUTE;
/** Shorter than the app's own timeout. */
const LONGEST_WAIT = 17 * SECOND;
const POLL_INTERVAL = 200;
/** Few enough that a person's refresh never queues behind a backlog. */
const SHOPS_PER_SWEEP = 30;

@Injectable()
export class SyncJobs {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly metrics: MetricSyncService,
    private readonly searchTerms: SearchTermSyncService,
  ) {}

  /** Syncs unless it is too soon, and waits for it. False if the wait ran out. */
  async refresh(shopId: string): Promise<boolean> {
    const last = await this.metrics.lastAttempt(shopId);
    if ((last && this.isTooSoonAfter(last)) || !(await hasLink(this.database, shopId))) return true;
    const afterAttempt = last?.attempts ?? 0;
    await this.jobs.enqueue(syncMetricsJob, { shopId, afterAttempt });

    const deadline = performance.now() + LONGEST_WAIT;
    while (performance.now() < deadline) {
      await sleep(POLL_INTERVAL);
      if (await this.attemptedSince(shopId, afterAttempt)) return true;
    }
    return false;
  }

  @OnEvent(shopLinked, syncMetricsJob)
  async syncMetrics({ shopId, afterAttempt }: SyncRequest): Promise<void> {
    const personWaits = afterAttempt !== undefined;
    if (personWaits && (await this.attemptedSince(shopId, afterAttempt))) return;
    if (!(await hasLink(this.database, shopId))) return;
    await this.metrics.sync(shopId, { personWaits });
    if (await this.searchTerms.isRecent(shopId)) return;
    await this.jobs.enqueue(syncSearchTermsJob, { shopId });
  }

  @OnJob(syncSearchTermsJob)
  async syncSearchTerms({ shopId }: AboutShop): Promise<void> {
    if (await hasLink(this.database, shopId)) await this.searchTerms.sync(shopId);
  }

  @Sweep('sync-due-metrics')
  async syncDueMetrics(): Promise<void> {
    await this.jobs.enqueue(syncMetricsJob, ...(await this.metrics.dueShops(SHOPS_PER_SWEEP)));
  }

  private isTooSoonAfter({ failed, restsUntil, syncedAt }: MetricSyncEntity): boolean {
    if (failed) return restsUntil !== null && restsUntil > this.clock.now();
    return syncedAt !== null && this.clock.isWithin(FRESH_FOR, syncedAt);
  }

  private async attemptedSince(shopId: string, attempt: number): Promise<boolean> {
    return ((await this.metrics.lastAttempt(shopId))?.attempts ?? 0) > attempt;
  }
}

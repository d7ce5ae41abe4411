import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { OnEvent, OnJob, Sweep, type JobKind } from '../common/jobs/declarations';
import { Jobs } from '../common/jobs/jobs';
import { preparationEnded } from '../drafts/drafts.events';
import { ReviewEntity } from '../reviews/entities/review.entity';
import type { AboutShop } from '../shops/shops.events';
import { AutoReplier } from './auto-replier';
import { AutopilotSettingsService } from './autopilot-settings.service';
import { Backfill } from './backfill';
import { CaseBook } from './case-book';

/** One at a time for each shop, so that every reply is compared with the one sent before it. */
const runJob: JobKind<AboutShop> = {
  name: 'run-autopilot',
  concurrency: 4,
  uniqueBy: ({ shopId }) => shopId,
};

const SHOPS_WITH_DUE_CASES = `
  SELECT a."shopId" FROM autopilots a JOIN shops s ON s.id = a."shopId"
  WHERE a.enabled AND s."linkState" = 'linked'
    AND EXISTS (SELECT FROM autopilot_cases c WHERE c."shopId" = a."shopId" AND c."dueAt" <= $1)`;

@Injectable()
export class AutopilotJobs {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly settings: AutopilotSettingsService,
    private readonly cases: CaseBook,
    private readonly backfill: Backfill,
    private readonly replier: AutoReplier,
  ) {}

  /** Takes up a new review, or gives a held one that was judged or drafted anew another look. */
  @OnEvent(preparationEnded, { name: 'offer-to-autopilot' })
  async takeUp({ reviewId }: { reviewId: string }): Promise<void> {
    const review = await this.database.repository(ReviewEntity).findOneByOrFail({ id: reviewId });
    const { shopId, enabled, agreedAt } = await this.settings.get(review.shopId);
    if (!agreedAt) return;
    const earlier = await this.cases.find(reviewId);
    const isWanted = earlier
      ? earlier.hold !== null || earlier.dueAt !== null
      : enabled && review.createdAt >= agreedAt && !review.everAnswered;
    if (!isWanted) return;
    await this.cases.open(review, earlier?.isBackfill ?? false);
    await this.jobs.enqueue(runJob, { shopId });
  }

  @Sweep('queue-autopilot', '*/5 * * * *')
  async queueShops(): Promise<void> {
    const shops = await this.database.rows<AboutShop>(SHOPS_WITH_DUE_CASES, [this.clock.now()]);
    await this.jobs.enqueue(runJob, ...shops, ...(await this.backfill.dueShops()));
  }

  @OnJob(runJob)
  async run({ shopId }: AboutShop): Promise<void> {
    let hasMore = true;
    while (hasMore) hasMore = await this.replier.step(shopId);
  }
}

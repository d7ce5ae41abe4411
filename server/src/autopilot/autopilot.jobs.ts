import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { OnEvent, OnJob, Sweep, type JobKind } from '../common/jobs/declarations';
import { Jobs } from '../common/jobs/jobs';
import { newReviewScreened, preparationEnded } from '../drafts/drafts.events';
import { ReviewEntity } from '../reviews/entities/review.entity';
import { ReviewFlagsService } from '../reviews/review-flags.service';
import type { AboutReview } from '../reviews/reviews.events';
import type { AboutShop } from '../shops/shops.events';
import { AutoReplier } from './auto-replier';
import { AutopilotSettingsService } from './autopilot-settings.service';
import { newReviewSorted } from './autopilot.events';
import { Backfill } from './backfill';
import { CaseBook } from './case-book';
import type { AutopilotEntity } from './entities/autopilot.entity';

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

const isNewTo = ({ enabled, agreedAt }: AutopilotEntity, review: ReviewEntity) =>
  enabled && agreedAt !== null && review.createdAt >= agreedAt && !review.everAnswered;

@Injectable()
export class AutopilotJobs {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly flags: ReviewFlagsService,
    private readonly settings: AutopilotSettingsService,
    private readonly cases: CaseBook,
    private readonly backfill: Backfill,
    private readonly replier: AutoReplier,
  ) {}

  /** The shop's run would flag it too, but perhaps after the review had been announced. */
  @OnEvent(newReviewScreened, { name: 'sort-new-review' })
  sort({ shopId, reviewId }: AboutReview): Promise<void> {
    return this.database.transaction(async () => {
      const review = await this.review(reviewId);
      const settings = await this.settings.get(shopId);
      if (isNewTo(settings, review) && review.stars < settings.minStars)
        await this.flags.flag(reviewId, 'below_threshold');
      await this.jobs.publish(newReviewSorted, { shopId, reviewId });
    });
  }

  /** Takes up a new review, or gives a held one that was judged or drafted anew another look. */
  @OnEvent(preparationEnded, { name: 'offer-to-autopilot' })
  async takeUp({ reviewId }: { reviewId: string }): Promise<void> {
    const review = await this.review(reviewId);
    const settings = await this.settings.get(review.shopId);
    if (!settings.agreedAt) return;
    const earlier = await this.cases.find(reviewId);
    const isWanted = earlier
      ? earlier.hold !== null || earlier.dueAt !== null
      : isNewTo(settings, review);
    if (!isWanted) return;
    await this.cases.open(review, earlier?.isBackfill ?? false);
    await this.jobs.enqueue(runJob, { shopId: review.shopId });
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

  private review(id: string): Promise<ReviewEntity> {
    return this.database.repository(ReviewEntity).findOneByOrFail({ id });
  }
}

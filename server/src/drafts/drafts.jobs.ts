import { Injectable } from '@nestjs/common';
import { OnEvent, OnJob, Sweep, type JobKind } from '../common/jobs/declarations';
import { Jobs } from '../common/jobs/jobs';
import { keywordsChanged } from '../keywords/keywords.events';
import { reviewArrived, reviewEdited, type AboutReview } from '../reviews/reviews.events';
import { keywordLevelChanged, type AboutShop } from '../shops/shops.events';
import { draftOutdated, newReviewScreened, preparationEnded, voiceChanged } from './drafts.events';
import { OutdatedDrafts } from './outdated-drafts';
import { PreparationService } from './preparation.service';

type OneReview = Pick<AboutReview, 'reviewId'>;

export const prepareReviewJob: JobKind<OneReview> = {
  name: 'prepare-review',
  concurrency: 4,
  uniqueBy: ({ reviewId }) => reviewId,
};

// No event's job is unique: one dropped because another was running would lose the later change.
@Injectable()
export class DraftsJobs {
  constructor(
    private readonly jobs: Jobs,
    private readonly preparation: PreparationService,
    private readonly outdated: OutdatedDrafts,
  ) {}

  @OnJob(prepareReviewJob)
  async prepare({ reviewId }: OneReview): Promise<void> {
    await this.preparation.prepare(reviewId);
    await this.jobs.publish(preparationEnded, { reviewId });
  }

  @OnEvent(reviewArrived, { name: 'prepare-new-review', concurrency: 4 })
  async prepareNew(review: AboutReview): Promise<void> {
    try {
      await this.prepare(review);
    } finally {
      await this.jobs.publish(newReviewScreened, review);
    }
  }

  @OnEvent(reviewEdited, { name: 'prepare-edited-review' })
  prepareEdited(review: AboutReview): Promise<void> {
    return this.prepare(review);
  }

  @OnEvent(draftOutdated, { name: 'redo-outdated-draft' })
  redoOutdated(review: AboutReview): Promise<void> {
    return this.prepare(review);
  }

  @OnEvent(keywordLevelChanged, { name: 'recheck-drafts-for-level' })
  recheckForLevel(shop: AboutShop): Promise<void> {
    return this.outdated.queueForRedrafting(shop);
  }

  @OnEvent(keywordsChanged, { name: 'recheck-drafts-for-keywords' })
  recheckForKeywords(shop: AboutShop): Promise<void> {
    return this.outdated.queueForRedrafting(shop);
  }

  @OnEvent(voiceChanged, { name: 'recheck-drafts-for-voice' })
  recheckForVoice(shop: AboutShop): Promise<void> {
    return this.outdated.queueForRedrafting(shop);
  }

  @Sweep('retry-preparations')
  async retryPreparations(): Promise<void> {
    const due = await this.preparation.dueForRetry();
    await this.jobs.enqueue(prepareReviewJob, ...due.map(reviewId => ({ reviewId })));
  }
}

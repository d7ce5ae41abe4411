import { Injectable, Logger } from '@nestjs/common';
import { LessThanOrEqual } from 'typeorm';
import { isBlank } from '@shopbell/shared/text';
import { AppError } from '../common/app-error';
import { waitAfter } from '../common/back-off';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { isOutage } from '../integrations/ai/ai-failures';
import { ReviewEntity } from '../reviews/entities/review.entity';
import { ShopsService } from '../shops/shops.service';
import { DraftStore } from './draft-store';
import { DraftingService, isGone } from './drafting.service';
import { PreparationRetryEntity } from './entities/preparation-retry.entity';
import { ReviewJudge } from './judging/review-judge';
import { OutdatedDrafts } from './outdated-drafts';
import { TranslationService } from './translation.service';

const RETRIES_PER_SWEEP = 500;
/** About two days' worth. */
const MAX_RETRIES = 50;

/** Gets a review ready before the owner opens it. It does only what is still missing. */
@Injectable()
export class PreparationService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly shops: ShopsService,
    private readonly judge: ReviewJudge,
    private readonly translations: TranslationService,
    private readonly drafting: DraftingService,
    private readonly outdated: OutdatedDrafts,
    private readonly store: DraftStore,
  ) {}

  /** Judges, translates and drafts. If the model is down, it sets a time to try again. */
  async prepare(reviewId: string): Promise<void> {
    const review = await this.database.repository(ReviewEntity).findOneBy({ id: reviewId });
    if (!review) return;
    const errors = isGone(review) ? [] : await this.runSteps(review);
    for (const err of errors) {
      if (!(err instanceof AppError)) throw err;
      Logger.warn({ msg: 'A review could not be fully prepared', reviewId, err });
    }
    if (errors.length > 0 || isGone(review)) {
      // No draft is better than one that breaks the rules or answers an older review.
      for (const draft of await this.outdated.find(review)) await this.store.discard(draft);
    }
    await this.planRetry(reviewId, errors.some(isOutage));
  }

  async dueForRetry(): Promise<string[]> {
    const due = await this.retries().find({
      where: { retryAt: LessThanOrEqual(this.clock.now()) },
      order: { retryAt: 'ASC' },
      take: RETRIES_PER_SWEEP,
    });
    return due.map(({ reviewId }) => reviewId);
  }

  /** Gives what the steps threw. The draft waits for the verdict, which decides its approach. */
  private async runSteps(review: ReviewEntity): Promise<unknown[]> {
    const language = await this.shops.ownerLanguage(await this.shops.get(review.shopId));
    try {
      await this.judge.judge(review, language);
    } catch (error) {
      return [error];
    }
    const isForeign = review.lang !== language && !isBlank(review.text);
    const outcomes = await Promise.allSettled([
      this.drafting.draftIfNeeded(review.id),
      ...(isForeign ? [this.translations.translateReview(review, language)] : []),
    ]);
    return outcomes.filter(it => it.status === 'rejected').map((it): unknown => it.reason);
  }

  private async planRetry(reviewId: string, isNeeded: boolean): Promise<unknown> {
    const { failures = 0 } = (await this.retries().findOneBy({ reviewId })) ?? {};
    if (!isNeeded || failures >= MAX_RETRIES) return this.retries().delete({ reviewId });
    const retryAt = this.clock.after(waitAfter(failures));
    return this.retries().upsert({ reviewId, failures: failures + 1, retryAt }, ['reviewId']);
  }

  private retries() {
    return this.database.repository(PreparationRetryEntity);
  }
}

import { Injectable } from '@nestjs/common';
import { AppError } from '../common/app-error';
import { Database } from '../common/database/database';
import { isGone } from '../drafts/drafting.service';
import { ReplySender } from '../replies/reply-sender';
import { sendFailureOf } from '../replies/send-failure';
import { ReviewEntity } from '../reviews/entities/review.entity';
import { ReviewFlagsService } from '../reviews/review-flags.service';
import { ShopsService } from '../shops/shops.service';
import { AutopilotSettingsService } from './autopilot-settings.service';
import { Backfill } from './backfill';
import { CaseBook, type ClaimedCase, type Outcome } from './case-book';
import { Clearance, Held } from './clearance';

/** The settings, the link or the draft changed while the review was being read again. */
class Overtaken extends Error {}

@Injectable()
export class AutoReplier {
  constructor(
    private readonly database: Database,
    private readonly shops: ShopsService,
    private readonly flags: ReviewFlagsService,
    private readonly sender: ReplySender,
    private readonly settings: AutopilotSettingsService,
    private readonly cases: CaseBook,
    private readonly clearance: Clearance,
    private readonly backfill: Backfill,
  ) {}

  /** Deals with one review, new ones first. False when nothing is left to do for now. */
  async step(shopId: string): Promise<boolean> {
    const settings = await this.settings.get(shopId);
    const shop = await this.shops.get(shopId);
    if (!settings.enabled || shop.linkState !== 'linked') return false;

    const turnsLeft = await this.backfill.turnsLeft(shop, settings);
    const claimed = await this.cases.claimNext(shopId, turnsLeft > 0);
    if (!claimed) return this.backfill.takeNext(shop, settings, turnsLeft);

    const outcome = await this.answer(claimed, settings.minStars).then(
      (): Outcome => ({ hold: null, retry: false }),
      outcomeOfFailure,
    );
    if (outcome.hold === 'below_threshold') await this.flags.flag(claimed.reviewId, outcome.hold);
    await this.cases.conclude(claimed, outcome);
    return true;
  }

  private async answer(claimed: ClaimedCase, minStars: number): Promise<void> {
    const review = await this.reviewOf(claimed);
    if (review.answered || isGone(review)) return;
    const draft = await this.clearance.draftFor(review, minStars);
    await this.clearance.recheckText(review, draft);
    await this.sender.carryOut({
      reviewId: review.id,
      reviewVersion: draft.reviewVersion,
      action: 'send',
      text: draft.text,
      repliedBy: 'autopilot',
      repliedByUserId: null,
      assertWanted: () => this.assertStillWanted(claimed, draft.text),
    });
  }

  /** The write is logged under the same lock, so two workers cannot both take the last turn. */
  private assertStillWanted(claimed: ClaimedCase, text: string): Promise<void> {
    return this.settings.holding(claimed.shopId, async settings => {
      const shop = await this.shops.get(claimed.shopId);
      const hasTurn = !claimed.isBackfill || (await this.backfill.turnsLeft(shop, settings)) > 0;
      if (!settings.enabled || shop.linkState !== 'linked' || !hasTurn) throw new Overtaken();
      const draft = await this.clearance.draftFor(await this.reviewOf(claimed), settings.minStars);
      if (draft.text !== text) throw new Overtaken();
    });
  }

  private reviewOf({ reviewId }: ClaimedCase): Promise<ReviewEntity> {
    return this.database.repository(ReviewEntity).findOneByOrFail({ id: reviewId });
  }
}

function outcomeOfFailure(error: unknown): Outcome {
  if (error instanceof Held) return { hold: error.reason, retry: false };
  const failure = sendFailureOf(error);
  if (failure) return { hold: 'send_failed', retry: failure !== 'google_refused' };
  if (error instanceof Overtaken || error instanceof AppError) return { hold: null, retry: true };
  throw error;
}

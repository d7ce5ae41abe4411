import { Injectable } from '@nestjs/common';
import type { HoldReason } from '@shopbell/shared/api/autopilot';
import { isBlank } from '@shopbell/shared/text';
import { Database } from '../common/database/database';
import { findNearCopy } from '../drafts/checks/near-copy';
import { DraftStore } from '../drafts/draft-store';
import { PreparationRetryEntity } from '../drafts/entities/preparation-retry.entity';
import type { ReplyDraftEntity } from '../drafts/entities/reply-draft.entity';
import { OutdatedDrafts } from '../drafts/outdated-drafts';
import { bareReply, ReplyHistory } from '../drafts/voice/reply-history';
import { VoiceService } from '../drafts/voice/voice.service';
import { WriteLog } from '../replies/write-log';
import type { ReviewEntity } from '../reviews/entities/review.entity';

/** Stops autopilot's work on one review. */
export class Held extends Error {
  constructor(readonly reason: HoldReason) {
    super(reason);
  }
}

/** Decides what may be published unread. Each check passes or throws `Held`. */
@Injectable()
export class Clearance {
  constructor(
    private readonly database: Database,
    private readonly drafts: DraftStore,
    private readonly outdated: OutdatedDrafts,
    private readonly voices: VoiceService,
    private readonly history: ReplyHistory,
    private readonly log: WriteLog,
  ) {}

  /** The model's own draft of a review that needs no person. */
  async draftFor(review: ReviewEntity, minStars: number): Promise<ReplyDraftEntity> {
    if (review.everAnswered) throw new Held('answered_before');
    if (await this.log.wasEverAnswered(review.id)) throw new Held('send_failed');
    if (review.stars === 1) throw new Held('one_star');
    if (review.isComplaint) throw new Held('complaint');
    if (review.flagReason) throw new Held(review.flagReason);
    if (review.stars < minStars) throw new Held('below_threshold');
    if (review.verdict === 'unsure') throw new Held('unsure');

    const draft = await this.drafts.find(review.id);
    if (review.verdict !== 'clear' || !draft) throw await this.whyUnprepared(review);
    // Only a person asks for a draft in another language.
    if (draft.edited || draft.lang !== review.lang) throw new Held('edited');
    return draft;
  }

  /** The shop's rules and its recent replies may both have changed since the draft was written. */
  async recheckText(review: ReviewEntity, { text, repetitive }: ReplyDraftEntity): Promise<void> {
    if ((await this.outdated.find(review)).length > 0) throw new Held('failed_checks');
    if (isBlank(review.text)) return;
    const { signature } = await this.voices.get(review.shopId);
    const { sent } = await this.history.of(review.shopId, signature);
    const wording = bareReply({ text, author: review.author }, signature);
    if (repetitive || findNearCopy(wording, sent)) throw new Held('repetitive');
  }

  private async whyUnprepared({ id: reviewId }: ReviewEntity): Promise<Held> {
    const willRetry = await this.database.repository(PreparationRetryEntity).existsBy({ reviewId });
    return new Held(willRetry ? 'ai_unavailable' : 'failed_checks');
  }
}

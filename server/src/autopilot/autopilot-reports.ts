import { Injectable } from '@nestjs/common';
import type {
  AutopilotReply,
  AutopilotStatus,
  HeldReview,
  PauseReason,
} from '@shopbell/shared/api/autopilot';
import type { Page, PageQuery } from '@shopbell/shared/api/page';
import { pageNewestFirst } from '../common/database/paging';
import type { ReplyWriteEntity } from '../replies/entities/reply-write.entity';
import { ReviewEntity } from '../reviews/entities/review.entity';
import { isSameReply } from '../reviews/same-reply';
import type { ShopEntity } from '../shops/entities/shop.entity';
import { ShopsService } from '../shops/shops.service';
import { AutopilotSettingsService } from './autopilot-settings.service';
import { Backfill } from './backfill';
import { CaseBook } from './case-book';
import { DayTally } from './day-tally';
import type { AutopilotCaseEntity } from './entities/autopilot-case.entity';

const HELD_SHOWN = 5;

type SentWrite = ReplyWriteEntity & { review: ReviewEntity; taken: AutopilotCaseEntity };

function fateOf({ text, review }: SentWrite): AutopilotReply['fate'] {
  if (review.replyText === null || review.deletedAt) return 'removed';
  if (!isSameReply(review.replyText, text)) return 'edited';
  return review.answered ? 'published' : 'rejected';
}

const presentReply = (write: SentWrite): AutopilotReply => ({
  id: write.id,
  createdAt: write.createdAt.toISOString(),
  text: write.text ?? '',
  isBackfill: write.taken.isBackfill,
  fate: fateOf(write),
  reviewId: write.reviewId,
  author: write.review.author,
  stars: write.review.stars,
  reviewText: write.review.text,
});

@Injectable()
export class AutopilotReports {
  constructor(
    private readonly shops: ShopsService,
    private readonly settings: AutopilotSettingsService,
    private readonly cases: CaseBook,
    private readonly tally: DayTally,
    private readonly backfill: Backfill,
  ) {}

  async status(shopId: string): Promise<AutopilotStatus> {
    const settings = await this.settings.get(shopId);
    const shop = await this.shops.get(shopId);
    const pauseReason = settings.enabled ? await this.pauseReason(shop) : null;
    const stateWhenOn = pauseReason ? 'paused' : 'running';
    return {
      state: settings.enabled ? stateWhenOn : 'off',
      pauseReason,
      sentToday: await this.tally.replies(shop),
      backfillSentToday: await this.tally.backfillReplies(shop),
      backfillRemaining: await this.backfill.remaining(settings),
      heldCount: await this.held(shopId).getCount(),
      held: await this.held(shopId)
        .select('review.id', 'reviewId')
        .addSelect('review.author', 'author')
        .addSelect('review.stars', 'stars')
        .addSelect('taken.hold', 'reason')
        .orderBy('review.createdAt', 'DESC')
        .addOrderBy('review.id', 'DESC')
        .limit(HELD_SHOWN)
        .getRawMany<HeldReview>(),
    };
  }

  async history(shopId: string, page: PageQuery): Promise<Page<AutopilotReply>> {
    const sent = this.cases
      .writes(shopId)
      .innerJoinAndMapOne('write.review', ReviewEntity, 'review', 'review.id = write.reviewId')
      .andWhere({ state: 'done' });
    const { items, nextCursor } = await pageNewestFirst(sent, page);
    return { items: (items as SentWrite[]).map(presentReply), nextCursor };
  }

  private async pauseReason({ id, linkState }: ShopEntity): Promise<PauseReason | null> {
    if (linkState !== 'linked') return linkState;
    const waitsForModel = await this.held(id).andWhere("taken.hold = 'ai_unavailable'").getExists();
    return waitsForModel ? 'ai_unavailable' : null;
  }

  private held(shopId: string) {
    return this.cases.unanswered(shopId).andWhere('taken.hold IS NOT NULL');
  }
}

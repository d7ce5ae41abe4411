import { Injectable } from '@nestjs/common';
import { IsNull } from 'typeorm';
import type { NotificationKind } from '@shopbell/shared/api/notifications';
import { HOUR } from '@shopbell/shared/durations';
import { newReviewSorted } from '../autopilot/autopilot.events';
import { Database } from '../common/database/database';
import { OnEvent } from '../common/jobs/declarations';
import { linkTakenOver, linkTroubled } from '../link/link.events';
import { ReviewEntity } from '../reviews/entities/review.entity';
import {
  firstImportEnded,
  replyRejected,
  reviewFlagged,
  type AboutReview,
} from '../reviews/reviews.events';
import type { AboutShop } from '../shops/shops.events';
import { ShopsService } from '../shops/shops.service';
import { NoticeEntity } from './entities/notice.entity';
import { NoticesService } from './notices.service';

const REMIND_AFTER = 48 * HOUR;

function kindOfFlag({ flagReason, version, answered, isBacklog }: ReviewEntity): NotificationKind {
  if (flagReason === 'below_threshold') return 'review_below_threshold';
  return version > 1 && (answered || isBacklog) ? 'review_worsened' : 'review_flagged';
}

/** Raises the notices of the features that come before this one. */
@Injectable()
export class NoticesJobs {
  constructor(
    private readonly database: Database,
    private readonly shops: ShopsService,
    private readonly notices: NoticesService,
  ) {}

  /** It waits for the verdict and for autopilot, so that a flagged review rings once, as flagged. */
  @OnEvent(newReviewSorted, { name: 'announce-review' })
  announceReview({ shopId, reviewId }: AboutReview): Promise<void> {
    const about = { shopId, subjectId: reviewId };
    const reminder = { ...about, kind: 'reply_reminder' } as const;
    return this.database.transaction(async () => {
      const isRepeat = await this.database.repository(NoticeEntity).existsBy(reminder);
      if (isRepeat) return;
      const { stars, arrivedAt } = await this.review(reviewId);
      await this.notices.plan(reminder, new Date(arrivedAt.getTime() + REMIND_AFTER));
      await this.notices.raise({ ...about, kind: 'new_review', figures: { stars } });
    });
  }

  @OnEvent(reviewFlagged, { name: 'announce-flag' })
  async announceFlag({ shopId, reviewId }: AboutReview): Promise<void> {
    const review = await this.review(reviewId);
    const figures = { stars: review.stars };
    await this.notices.raise({ shopId, kind: kindOfFlag(review), subjectId: reviewId, figures });
  }

  @OnEvent(replyRejected, { name: 'announce-rejected-reply' })
  async announceRejection({ reviewId }: AboutReview): Promise<void> {
    const { shopId } = await this.review(reviewId);
    await this.notices.raise({ shopId, kind: 'reply_rejected', subjectId: reviewId });
  }

  @OnEvent(firstImportEnded, { name: 'announce-backlog' })
  async announceBacklog({ shopId }: AboutShop): Promise<void> {
    const reviews = await this.database
      .repository(ReviewEntity)
      .countBy({ shopId, isBacklog: true, deletedAt: IsNull() });
    if (reviews > 0)
      await this.notices.raise({ shopId, kind: 'backlog_imported', figures: { reviews } });
  }

  @OnEvent(linkTroubled, { name: 'announce-link-trouble' })
  async announceLinkTrouble({ shopId }: AboutShop): Promise<void> {
    const { linkState } = await this.shops.get(shopId);
    if (linkState === 'broken' || linkState === 'stalled')
      await this.notices.raise({ shopId, kind: `link_${linkState}` });
  }

  @OnEvent(linkTakenOver, { name: 'announce-takeover' })
  async announceTakeover({ shopId }: AboutShop): Promise<void> {
    const { linkState } = await this.shops.get(shopId);
    if (linkState === 'unlinked') await this.notices.raise({ shopId, kind: 'link_taken_over' });
  }

  private review(id: string): Promise<ReviewEntity> {
    return this.database.repository(ReviewEntity).findOneByOrFail({ id });
  }
}

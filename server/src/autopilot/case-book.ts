import { Injectable } from '@nestjs/common';
import { LessThanOrEqual } from 'typeorm';
import type { HoldReason } from '@shopbell/shared/api/autopilot';
import { nextAttemptAt } from '../common/back-off';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { ReplyWriteEntity } from '../replies/entities/reply-write.entity';
import { ReviewEntity } from '../reviews/entities/review.entity';
import { AutopilotCaseEntity } from './entities/autopilot-case.entity';

export type ClaimedCase = AutopilotCaseEntity & { dueAt: Date };

export interface Outcome {
  hold: HoldReason | null;
  retry: boolean;
}

@Injectable()
export class CaseBook {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  find(reviewId: string): Promise<AutopilotCaseEntity | null> {
    return this.cases().findOneBy({ reviewId });
  }

  /** Makes the review due, whatever held it before. */
  async open({ id: reviewId, shopId }: ReviewEntity, isBackfill: boolean): Promise<void> {
    const now = this.clock.now();
    await this.cases().upsert(
      { reviewId, shopId, isBackfill, hold: null, dueAt: now, openedAt: now },
      ['reviewId'],
    );
  }

  /** The case is put off before any work on it, so that a failure or a crash leaves a retry. */
  async claimNext(shopId: string, backfillToo: boolean): Promise<ClaimedCase | null> {
    const due = await this.cases().findOne({
      where: {
        shopId,
        dueAt: LessThanOrEqual(this.clock.now()),
        ...(!backfillToo && { isBackfill: false }),
      },
      order: { isBackfill: 'ASC', dueAt: 'ASC' },
    });
    if (!due) return null;
    const dueAt = nextAttemptAt(this.clock, due.openedAt);
    await this.cases().update({ reviewId: due.reviewId }, { dueAt });
    return { ...due, dueAt };
  }

  /** Does nothing to a case that has been opened again since it was claimed. */
  async conclude({ reviewId, dueAt }: ClaimedCase, { hold, retry }: Outcome): Promise<void> {
    await this.cases().update({ reviewId, dueAt }, { hold, dueAt: retry ? dueAt : null });
  }

  /** The reviews taken up that still have no reply, as `review`, with their cases as `taken`. */
  unanswered(shopId: string) {
    return this.database
      .repository(ReviewEntity)
      .createQueryBuilder('review')
      .innerJoin(AutopilotCaseEntity, 'taken', 'taken.reviewId = review.id')
      .where('review.shopId = :shopId', { shopId })
      .andWhere('review.deletedAt IS NULL AND NOT review.answered');
  }

  /** Autopilot's attempts at Google, as `write`, with their cases as `taken`. */
  writes(shopId: string) {
    return this.database
      .repository(ReplyWriteEntity)
      .createQueryBuilder('write')
      .innerJoinAndMapOne(
        'write.taken',
        AutopilotCaseEntity,
        'taken',
        'taken.reviewId = write.reviewId',
      )
      .where("taken.shopId = :shopId AND write.repliedBy = 'autopilot'", { shopId });
  }

  private cases() {
    return this.database.repository(AutopilotCaseEntity);
  }
}

import { Injectable } from '@nestjs/common';
import { IsNull } from 'typeorm';
import type { FlagReason } from '@shopbell/shared/api/reviews';
import { Database } from '../common/database/database';
import { Jobs } from '../common/jobs/jobs';
import { ReviewEntity } from './entities/review.entity';
import { reviewFlagged } from './reviews.events';

@Injectable()
export class ReviewFlagsService {
  constructor(
    private readonly database: Database,
    private readonly jobs: Jobs,
  ) {}

  /** A review keeps its first flag, and only one that waits for an answer is announced. */
  flag(reviewId: string, flagReason: FlagReason): Promise<void> {
    return this.database.transaction(async () => {
      const reviews = this.database.repository(ReviewEntity);
      const { affected } = await reviews.update(
        { id: reviewId, flagReason: IsNull(), deletedAt: IsNull() },
        { flagReason },
      );
      if (!affected) return;
      const { shopId, isBacklog, answered } = await reviews.findOneByOrFail({ id: reviewId });
      if (!isBacklog && !answered) await this.jobs.publish(reviewFlagged, { shopId, reviewId });
    });
  }
}

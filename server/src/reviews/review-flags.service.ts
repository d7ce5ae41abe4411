import { Injectable } from '@nestjs/common';
import { Equal, IsNull, Or } from 'typeorm';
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

  /**
   * Only autopilot's mild flag gives way to another. A flag is announced if its review is new and
   * waits for an answer, or has been edited.
   */
  flag(reviewId: string, flagReason: FlagReason): Promise<void> {
    return this.database.transaction(async () => {
      const reviews = this.database.repository(ReviewEntity);
      const milder =
        flagReason === 'below_threshold'
          ? IsNull()
          : Or(IsNull(), Equal<FlagReason>('below_threshold'));
      const { affected } = await reviews.update(
        { id: reviewId, flagReason: milder, deletedAt: IsNull() },
        { flagReason },
      );
      if (!affected) return;
      const { shopId, isBacklog, answered, version } = await reviews.findOneByOrFail({
        id: reviewId,
      });
      if ((!isBacklog && !answered) || version > 1)
        await this.jobs.publish(reviewFlagged, { shopId, reviewId });
    });
  }
}

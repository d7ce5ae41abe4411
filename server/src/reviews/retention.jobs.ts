import { Injectable } from '@nestjs/common';
import { IsNull, LessThanOrEqual } from 'typeorm';
import { DAY } from '@shopbell/shared/durations';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { Sweep } from '../common/jobs/declarations';
import { ReviewEntity } from './entities/review.entity';

/** How long Google's terms let us keep its content without reading it again. */
const RETENTION = 30 * DAY;

@Injectable()
export class RetentionJobs {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  @Sweep('blank-stale-reviews', '23 * * * *')
  async blankStaleReviews(): Promise<void> {
    await this.database.repository(ReviewEntity).update(
      { blankedDigest: IsNull(), fetchedAt: LessThanOrEqual(this.clock.before(RETENTION)) },
      {
        blankedDigest: () => `encode(sha256(convert_to(text, 'UTF8')), 'hex')`,
        text: '',
        author: '',
        translation: null,
        translationLang: null,
      },
    );
  }
}

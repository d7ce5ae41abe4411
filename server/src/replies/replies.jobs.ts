import { Injectable } from '@nestjs/common';
import { Database } from '../common/database/database';
import { OnJob, Sweep, type JobKind } from '../common/jobs/declarations';
import { Jobs } from '../common/jobs/jobs';
import { ReviewEntity } from '../reviews/entities/review.entity';
import { WriteLog } from './write-log';
import { WriteSettler } from './write-settler';

interface OpenWrite {
  reviewId: string;
}

const settleJob: JobKind<OpenWrite> = {
  name: 'settle-reply-write',
  uniqueBy: ({ reviewId }) => reviewId,
};

@Injectable()
export class RepliesJobs {
  constructor(
    private readonly database: Database,
    private readonly jobs: Jobs,
    private readonly log: WriteLog,
    private readonly settler: WriteSettler,
  ) {}

  @Sweep('queue-open-reply-writes')
  async queueOpenWrites(): Promise<void> {
    const open = await this.log.allOpen();
    await this.jobs.enqueue(settleJob, ...open.map(({ reviewId }) => ({ reviewId })));
  }

  @OnJob(settleJob)
  async settle({ reviewId }: OpenWrite): Promise<void> {
    const review = await this.database.repository(ReviewEntity).findOneBy({ id: reviewId });
    if (review) await this.settler.settleOpenWrite(review);
  }
}

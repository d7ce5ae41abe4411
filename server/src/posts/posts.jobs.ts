import { Injectable } from '@nestjs/common';
import { DAY } from '@shopbell/shared/durations';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { Sweep } from '../common/jobs/declarations';
import { Jobs } from '../common/jobs/jobs';
import { IllustrationsService } from './illustrations/illustrations.service';
import { syncPostsJob } from './publishing/post-mirror';
import { PostPublisher, publishPostJob } from './publishing/post-publisher';
import { PostSyncLog } from './publishing/post-sync-log';
import { weeklyPostJob, WeeklyPosts } from './writing/weekly-posts';

/** Google's terms let us keep its content this long without reading it again. */
const EXTERNAL_LIFETIME = 30 * DAY;

@Injectable()
export class PostsJobs {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly publisher: PostPublisher,
    private readonly syncs: PostSyncLog,
    private readonly weekly: WeeklyPosts,
    private readonly illustrations: IllustrationsService,
  ) {}

  @Sweep('queue-due-post-work')
  async queueDueWork(): Promise<void> {
    await this.jobs.enqueue(publishPostJob, ...(await this.publisher.duePosts()));
    await this.jobs.enqueue(syncPostsJob, ...(await this.syncs.dueShops()));
    await this.jobs.enqueue(weeklyPostJob, ...(await this.weekly.dueShops()));
  }

  @Sweep('drop-stale-post-data', '41 * * * *')
  async dropStaleData(): Promise<void> {
    await this.illustrations.forgetOldOrders();
    await this.database.execute(
      `DELETE FROM posts USING post_syncs sync
       WHERE sync."shopId" = posts."shopId" AND state = 'external' AND sync."syncedAt" <= $1`,
      [this.clock.before(EXTERNAL_LIFETIME)],
    );
  }
}

import { Injectable } from '@nestjs/common';
import { OnEvent, OnJob, Sweep, type JobKind } from '../../common/jobs/declarations';
import { Jobs } from '../../common/jobs/jobs';
import { shopLinked } from '../../link/link.events';
import type { AboutShop } from '../../shops/shops.events';
import { fullImportJob, FullImportService } from './full-import.service';
import { ImportHealthService } from './import-health.service';
import { ImportSchedule } from './import-schedule';
import { PollService } from './poll.service';
import type { ReviewAtGoogle } from './review-mirror';
import { ReviewReader } from './review-reader';

// A shop takes one worker at most, and long imports have a queue of their own, so none holds up another.
export const pollJob: JobKind<AboutShop> = {
  name: 'poll-reviews',
  concurrency: 6,
  uniqueBy: ({ shopId }) => shopId,
};

const moderationJob: JobKind<ReviewAtGoogle> = {
  name: 'check-moderation',
  uniqueBy: ({ shopId, externalId }) => `${shopId}/${externalId}`,
};

@Injectable()
export class ImportJobs {
  constructor(
    private readonly jobs: Jobs,
    private readonly schedule: ImportSchedule,
    private readonly health: ImportHealthService,
    private readonly polls: PollService,
    private readonly fullImport: FullImportService,
    private readonly reader: ReviewReader,
  ) {}

  @OnEvent(shopLinked, { name: 'start-review-import' })
  async start({ shopId }: AboutShop): Promise<void> {
    await this.schedule.enrol(shopId);
    await this.fullImport.request(shopId);
  }

  @Sweep('queue-review-imports')
  async queueWhatIsDue(): Promise<void> {
    await this.jobs.enqueue(pollJob, ...(await this.schedule.takePolls()));
    await this.jobs.enqueue(fullImportJob, ...(await this.schedule.dueFullImports()));
    await this.jobs.enqueue(moderationJob, ...(await this.schedule.takeModerationChecks()));
  }

  @OnJob(pollJob)
  poll({ shopId }: AboutShop): Promise<void> {
    return this.health.attempt(shopId, access => this.polls.poll(access, shopId));
  }

  @OnJob(fullImportJob)
  importAll({ shopId }: AboutShop): Promise<void> {
    return this.health.attempt(shopId, access => this.fullImport.run(access, shopId));
  }

  @OnJob(moderationJob)
  checkModeration(review: ReviewAtGoogle): Promise<void> {
    return this.health.attempt(review.shopId, access => this.reader.readOne(access, review));
  }
}

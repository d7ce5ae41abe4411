import { Injectable, Logger } from '@nestjs/common';
import { PgBoss } from 'pg-boss';
import { EntityNotFoundError } from 'typeorm';
import { JobHandlers, type JobHandler } from './job-handlers';

const DEFAULT_CONCURRENCY = 2;

@Injectable()
export class Worker {
  constructor(
    private readonly boss: PgBoss,
    private readonly handlers: JobHandlers,
  ) {}

  async takeJobs(): Promise<void> {
    for (const handler of this.handlers.all()) {
      await this.boss.work<object>(
        handler.job.name,
        {
          localConcurrency: handler.job.concurrency ?? DEFAULT_CONCURRENCY,
          burstWhenBatchFull: true,
        },
        jobs => Promise.all(jobs.map(({ data }) => this.run(handler, data))),
      );
    }
  }

  async scheduleSweeps(): Promise<void> {
    for (const { job, cron } of this.handlers.sweeps()) {
      await this.boss.schedule(job.name, cron, {}, { singletonKey: job.name });
    }
  }

  private async run({ job, run }: JobHandler, data: object): Promise<void> {
    const failed = await run(data).catch((err: unknown) => {
      // Its subject was deleted while it waited.
      if (err instanceof EntityNotFoundError) return false;
      Logger.error({ msg: 'A job failed', job: job.name, err });
      return true;
    });
    // The queue stores what is thrown, and the original can hold review text or a token.
    if (failed) throw new Error('See the server log');
  }
}

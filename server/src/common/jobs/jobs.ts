import { Injectable, type BeforeApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import { PgBoss } from 'pg-boss';
import { Database } from '../database/database';
import { throughDatabase } from './boss';
import type { EventKind, JobKind } from './declarations';
import { JobHandlers } from './job-handlers';

const LARGE_BATCH = 1000;

/** Queues background work. Inside a transaction, the jobs commit or vanish with it. */
@Injectable()
export class Jobs implements OnModuleInit, BeforeApplicationShutdown {
  constructor(
    private readonly boss: PgBoss,
    private readonly database: Database,
    private readonly handlers: JobHandlers,
  ) {}

  async enqueue<Data extends object>(job: JobKind<Data>, ...batch: Data[]): Promise<void> {
    if (batch.length === 0) return;
    const jobs = batch.map(data => ({ data, singletonKey: job.uniqueBy?.(data) }));
    await this.boss.insert(job.name, jobs, { db: throughDatabase(this.database) });
    // A planner that still takes the queue for empty reads all of it to fetch each job.
    if (batch.length >= LARGE_BATCH)
      await this.database.execute('ANALYZE (SKIP_LOCKED) pgboss.job (id, name, state)');
  }

  async publish<Data extends object>({ event }: EventKind<Data>, ...batch: Data[]): Promise<void> {
    for (const handler of this.handlers.all()) {
      if (handler.event === event) await this.enqueue(handler.job, ...batch);
    }
  }

  async onModuleInit(): Promise<void> {
    for (const { job } of this.handlers.all()) {
      await this.boss.createQueue(job.name, {
        policy: job.uniqueBy ? 'exclusive' : 'standard',
        notify: true,
        // Retries here cover crashes. Retries that wait are columns that a sweep reads.
        retryLimit: 2,
        heartbeatSeconds: 30,
        deleteAfterSeconds: 3600,
      });
    }
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.boss.stop({ graceful: true, timeout: 20_000 });
  }
}

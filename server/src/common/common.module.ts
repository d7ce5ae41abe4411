import { Global, Module, type DynamicModule } from '@nestjs/common';
import { DiscoveryModule } from '@nestjs/core';
import { PgBoss } from 'pg-boss';
import { Clock } from './clock';
import { Settings } from './config/settings';
import { Database } from './database/database';
import { EmbeddedUpkeepJobs } from './database/embedded-upkeep.jobs';
import { startBoss } from './jobs/boss';
import { JobHandlers } from './jobs/job-handlers';
import { Jobs } from './jobs/jobs';
import { Worker } from './jobs/worker';

@Global()
@Module({})
export class CommonModule {
  static using(settings: Settings, database: Database, clock: Clock): DynamicModule {
    return {
      module: CommonModule,
      imports: [DiscoveryModule],
      providers: [
        { provide: Settings, useValue: settings },
        { provide: Database, useValue: database },
        { provide: Clock, useValue: clock },
        { provide: PgBoss, useFactory: () => startBoss(settings, database) },
        JobHandlers,
        Jobs,
        Worker,
        EmbeddedUpkeepJobs,
      ],
      exports: [Settings, Database, Clock, Jobs, PgBoss],
    };
  }
}

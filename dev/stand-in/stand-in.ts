import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../../server/src/common/database/database';
import type { FakeAi } from '../fakes/ai/fake-ai';
import type { FakeSmtp } from '../fakes/fake-smtp';
import type { Faults } from '../fakes/faults';
import type { FakeGoogle } from '../fakes/google/fake-google';
import type { HeldClock } from './held-clock';

/** The real server, with fakes in place of the outside world. */
export interface StandIn {
  app: NestFastifyApplication;
  http: FastifyInstance;
  database: Database;
  clock: HeldClock;
  faults: Faults;
  google: FakeGoogle;
  ai: FakeAi;
  smtp: FakeSmtp;
}

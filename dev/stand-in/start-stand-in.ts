import 'reflect-metadata';
import type { FastifyRequest } from 'fastify';
import { commonErrors } from '@shopbell/shared/api/errors';
import { matchDisplayLanguage } from '@shopbell/shared/languages';
import { AppError } from '../../server/src/common/app-error';
import { loadSettings } from '../../server/src/common/config/load-settings';
import { Database } from '../../server/src/common/database/database';
import { Worker } from '../../server/src/common/jobs/worker';
import { createServer } from '../../server/src/create-server';
import { FakeAi } from '../fakes/ai/fake-ai';
import { FakeSmtp } from '../fakes/fake-smtp';
import { Faults } from '../fakes/faults';
import { FakeGoogle } from '../fakes/google/fake-google';
import { HeldClock } from './held-clock';
import { openMemoryDatabase } from './memory-database';
import type { StandIn } from './stand-in';

const controls = import.meta.glob<(standIn: StandIn) => void>('./controls/*.controls.ts', {
  eager: true,
  import: 'addControls',
});

const UNLIMITED = '100000000';

export const standInSettings = {
  PORT: '0',
  LOG_LEVEL: 'warn',
  SUPPORT_EMAIL: 'support@shopbell.test',
  PLACES_API_KEY: 'stand-in',
  TOKEN_SECRET: 'stand-in-token-secret-not-for-real-use',
  ENCRYPTION_SECRET: 'stand-in-encryption-secret-not-for-real-use',
  REQUESTS_PER_MINUTE: UNLIMITED,
  AI_REQUESTS_PER_MINUTE: UNLIMITED,
  SIGN_INS_PER_MINUTE: UNLIMITED,
  SURVEY_ANSWERS_PER_MINUTE: UNLIMITED,
  GOOGLE_REQUESTS_PER_MINUTE: UNLIMITED,
};

export interface RunningStandIn extends StandIn {
  url: string;
  stop(): Promise<void>;
}

/** Listens on loopback and takes jobs. Sweeps run only on `settle`, unless the caller schedules them. */
export async function startStandIn(
  overrides: Record<string, string | undefined> = {},
): Promise<RunningStandIn> {
  const clock = new HeldClock();
  const faults = new Faults();
  const fakes = {
    google: new FakeGoogle(faults, clock),
    ai: new FakeAi(faults, clock),
    smtp: new FakeSmtp(faults),
  };
  const addresses = await Promise.all(Object.values(fakes).map(fake => fake.start()));
  const chosen = [standInSettings, ...addresses, overrides].flatMap(layer => Object.entries(layer));
  const settings = loadSettings(
    Object.fromEntries(chosen.filter(([, value]) => value !== undefined)),
  );

  const app = await createServer(
    settings,
    clock,
    settings.DATABASE_URL ? undefined : await openMemoryDatabase(),
  );
  const http = app.getHttpAdapter().getInstance();
  const standIn: StandIn = { app, http, database: app.get(Database), clock, faults, ...fakes };

  faults.applyTo(http, 'api', apiErrorBody);
  for (const addControls of Object.values(controls)) addControls(standIn);

  await app.get(Worker).takeJobs();
  await app.listen(settings.PORT, '127.0.0.1');
  // With port 0 the address is known only now.
  const url = (settings.PUBLIC_URL = await app.getUrl());

  async function stop(): Promise<void> {
    http.server.closeAllConnections();
    await app.close();
    await Promise.all(Object.values(fakes).map(fake => fake.stop()));
  }
  return { ...standIn, url, stop };
}

function apiErrorBody(status: number, { headers }: FastifyRequest): object {
  const kind = Object.values(commonErrors).find(candidate => candidate.status === status);
  return new AppError(kind ?? commonErrors.internal).toBody(
    matchDisplayLanguage(headers['accept-language'] ?? '') ?? 'en',
  );
}

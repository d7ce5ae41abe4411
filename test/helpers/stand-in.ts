import { afterAll, afterEach, beforeEach } from 'vitest';
import { StandInClient } from '../../dev/stand-in/client';
import { startStandIn } from '../../dev/stand-in/start-stand-in';
import { createScratchDatabase } from '../../dev/stand-in/scratch-database';

/** This test file's own stand-in. Await it at the top of the file. */
export async function ownStandIn(settings: Record<string, string> = {}) {
  const scratch = await createScratchDatabase();
  const standIn = await startStandIn({
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    DATABASE_URL: scratch?.url,
    ...settings,
  });
  const api = new StandInClient(standIn.url);
  beforeEach(() => api.beginTest());
  afterEach(() => standIn.faults.clear());
  afterAll(async () => {
    await standIn.stop();
    await scratch?.drop();
  });
  return { standIn, api };
}

import { MoreThan } from 'typeorm';
import { AutopilotEntity } from '../../../server/src/autopilot/entities/autopilot.entity';
import type { GoogleSync } from '../settle';

/** With the clock set back, consent would lie in the future and leave every new review to backfill. */
export const sync: GoogleSync = async ({ database, clock }) => {
  const now = clock.now();
  for (const moment of ['agreedAt', 'backfillSince']) {
    await database
      .repository(AutopilotEntity)
      .update({ [moment]: MoreThan(now) }, { [moment]: now });
  }
};

import { PgBoss } from 'pg-boss';
import { Not } from 'typeorm';
import { JobHandlers } from '../../server/src/common/jobs/job-handlers';
import { Jobs } from '../../server/src/common/jobs/jobs';
import { ShopEntity } from '../../server/src/shops/entities/shop.entity';
import type { AboutShop } from '../../server/src/shops/shops.events';
import type { StandIn } from './stand-in';

/** Starts one feature's sync with Google for these shops, whether or not it is due. */
export type GoogleSync = (standIn: StandIn, shops: AboutShop[]) => Promise<void>;

const syncs = import.meta.glob<GoogleSync>('./sync/*.sync.ts', { eager: true, import: 'sync' });

/** Waits until no job is ready or running. */
export async function finishJobs({ app }: StandIn): Promise<void> {
  await app.get(PgBoss).drain();
}

export async function runSweeps(standIn: StandIn): Promise<void> {
  const { app } = standIn;
  // One at a time, so that the outcome never depends on which sweep wins a race.
  for (const { job } of app.get(JobHandlers).sweeps()) {
    await app.get(Jobs).enqueue(job, {});
    await app.get(PgBoss).drain(job.name);
  }
  await finishJobs(standIn);
}

export async function settle(standIn: StandIn): Promise<void> {
  await finishJobs(standIn);
  const linked = await standIn.database
    .repository(ShopEntity)
    .findBy({ linkState: Not('unlinked') });
  const shops = linked.map(shop => ({ shopId: shop.id }));
  for (const sync of Object.values(syncs)) await sync(standIn, shops);
  await finishJobs(standIn);
  await runSweeps(standIn);
}

import { PgBoss } from 'pg-boss';
import { In, Not } from 'typeorm';
import { VACUUM_SWEEP } from '../../server/src/common/database/embedded-upkeep.jobs';
import { JobHandlers } from '../../server/src/common/jobs/job-handlers';
import { ShopEntity } from '../../server/src/shops/entities/shop.entity';
import type { AboutShop } from '../../server/src/shops/shops.events';
import type { StandIn } from './stand-in';

/** Starts one feature's sync with Google for these shops, whether or not it is due. */
export type GoogleSync = (standIn: StandIn, shops: AboutShop[]) => Promise<void>;

const syncs = import.meta.glob<GoogleSync>('./sync/*.sync.ts', { eager: true, import: 'sync' });

/** Waits until no job is ready or running. */
export async function finishJobs({ app, database }: StandIn): Promise<void> {
  const queues = app
    .get(JobHandlers)
    .all()
    .map(({ job }) => job.name);
  // Only the queues with work are drained: asking every idle worker costs more than the jobs do.
  for (;;) {
    const [busy] = await database.rows<{ name: string }>(
      `SELECT name FROM pgboss.job WHERE state <= 'active' AND name = ANY($1) LIMIT 1`,
      [queues],
    );
    if (!busy) return;
    await app.get(PgBoss).drain(busy.name);
  }
}

export async function runSweeps(standIn: StandIn): Promise<void> {
  // One at a time, so that the outcome never depends on which sweep wins a race.
  for (const { job, run } of standIn.app.get(JobHandlers).sweeps()) {
    if (job.name !== VACUUM_SWEEP) await run({});
  }
  await finishJobs(standIn);
}

export async function settle(standIn: StandIn, exceptShops: string[] = []): Promise<void> {
  await finishJobs(standIn);
  const linked = await standIn.database
    .repository(ShopEntity)
    .findBy({ linkState: Not('unlinked'), id: Not(In(exceptShops)) });
  const shops = linked.map(shop => ({ shopId: shop.id }));
  for (const sync of Object.values(syncs)) await sync(standIn, shops);
  await finishJobs(standIn);
  await runSweeps(standIn);
}

import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@shopbell/shared/durations';
import { Dice } from '../seed/dice';
import { startCluster } from './cluster';
import type { Errand } from './errand';
import { Fleet } from './fleet';
import { PostErrand } from './post-errand';
import { watchQueues } from './queue-watch';
import { ReplyErrand } from './reply-errand';
import { Report } from './report';
import { buildWorld, type Shop } from './world';

const WAVE = 3 * SECOND;
const dice = new Dice('storm');

type Blow = () => Promise<void>;

/** Each shop answers all its reviews and publishes a tenth as many posts, while things break. */
export async function weatherStorm(size: { shops: number; kills: number }): Promise<Report> {
  const report = new Report('Two API processes and two workers on PostgreSQL');
  const cluster = await startCluster();
  const { shops, env } = await buildWorld(cluster.url, size.shops, report);
  const fleet = new Fleet(env, report);
  await fleet.start();
  const queues = watchQueues(cluster.url, report);

  const errands = shops.flatMap(shop => errandsOf(shop, fleet));
  const blows = Array<Blow>(size.kills)
    .fill(() => fleet.killAndReplaceOldest())
    .toSpliced(size.kills / 2, 0, () => cluster.crashAndRestart());
  const underWay: Promise<void>[] = [];
  for (const [turn, blow] of blows.entries()) {
    const wave = errands.filter((_, index) => index % blows.length === turn);
    underWay.push(...wave.map(errand => pursue(errand, report)));
    // In the thick of the wave, so that it strikes work under way.
    await sleep(dice.between(WAVE / 2, WAVE));
    await blow();
    console.log(`Blow ${turn + 1} of ${blows.length}`);
  }

  console.log('Waiting for held writes to end, which takes some minutes');
  await Promise.all([...underWay, queues.expectRecovery()]);
  for (const errand of errands) await errand.audit(report);
  await queues.end();
  await fleet.shutDown();
  return report;
}

function errandsOf(shop: Shop, fleet: Fleet): Errand[] {
  return shop.reviews.flatMap((review, index) => {
    const isTenth = index % 10 === 0;
    const reply = new ReplyErrand(fleet, shop, review, isTenth);
    return isTenth ? [reply, new PostErrand(fleet, shop, `Try our new dish no. ${index}.`)] : reply;
  });
}

async function pursue(errand: Errand, report: Report): Promise<void> {
  await sleep(dice.between(0, WAVE));
  report.forbid(errand.name, { stuck: !(await errand.carryOut()) });
}

import { expect, onTestFinished, test, vi } from 'vitest';
import { DAY, HOUR } from '@shopbell/shared/durations';
import { autopilotStandIn, backlog, praise } from '../../../test/helpers/autopilot';
import { GOOD_REPLY } from '../../../test/helpers/drafting';
import { Settings } from '../common/config/settings';
import { Worker } from '../common/jobs/worker';
import { createServer } from '../create-server';
import { AutoReplier } from './auto-replier';
import { AutopilotJobs } from './autopilot.jobs';
import { backfillTurns } from './backfill-turns';

const { api, standIn, shopWith, passTime } = await autopilotStandIn();
const { ai, app, clock, database } = standIn;

const ratings = count => backlog(count, { comment: undefined });
const idsOf = reviews => reviews.map(review => review.externalId);

test.each([
  ['2026-03-01T00:00Z', '2026-03-28T07:59Z', 0],
  ['2026-03-01T00:00Z', '2026-03-28T08:00Z', 1],
  ['2026-03-01T00:00Z', '2026-03-28T22:59Z', 10],
  ['2026-03-01T00:00Z', '2026-03-28T23:00Z', 0],
  ['2026-03-01T00:00Z', '2026-03-29T07:00Z', 1],
  ['2026-03-28T15:00Z', '2026-03-28T15:00Z', 1],
  ['2026-03-28T15:00Z', '2026-03-28T16:00Z', 3],
  ['2026-03-28T22:30Z', '2026-03-28T22:59Z', 3],
])('turned on at %s, a shop in Madrid has by %s had %i turns', (since, now, turns) => {
  expect(backfillTurns(new Date(since), new Date(now), 'Europe/Madrid')).toBe(turns);
});

test('it goes newest first, spread over the day, ten a day, and new reviews cost no turn', async () => {
  const shop = await shopWith({ backfill: true }, ratings(12));
  await passTime(0);
  expect(await shop.answered()).toEqual(['old0']);
  await shop.receive(praise('new'));
  await api.settle('2026-03-10T14:59Z');
  expect((await shop.answered()).filter(id => id !== 'new')).toEqual(idsOf(ratings(10)));
  expect(await shop.status()).toMatchObject({
    sentToday: 11,
    backfillSentToday: 10,
    backfillRemaining: 2,
  });

  await api.settle('2026-03-10T23:59Z');
  expect(await shop.status()).toMatchObject({ sentToday: 0, backfillRemaining: 2 });
  await api.settle('2026-03-11T01:00Z');
  expect(await shop.status()).toMatchObject({ sentToday: 2, backfillRemaining: 0 });
});

test('a shop gets no job before its day begins, or once its backlog is answered', async () => {
  const shop = await shopWith({ backfill: true }, ratings(2));
  const steps = vi.spyOn(app.get(AutoReplier), 'step');
  await api.settle('2026-03-10T23:59Z');
  expect(steps).not.toHaveBeenCalled();

  await passTime(2 * HOUR);
  expect(await shop.answered()).toHaveLength(2);
  steps.mockClear();
  await passTime(HOUR);
  expect(steps).not.toHaveBeenCalled();
});

test('a review that came in the instant before consent is not lost', async () => {
  const shop = await shopWith({ enabled: false });
  await shop.receive(praise('just before'));
  await shop.set({ enabled: true, backfill: true });
  await passTime(HOUR);
  expect(await shop.answered()).toEqual(['just before']);
});

test('an old review is judged first, and one that is held costs no turn', async () => {
  const [hair, low, fine] = backlog(3);
  const shop = await shopWith({}, [
    { ...hair, comment: '美味しいけど髪の毛が入っていた' },
    { ...low, stars: 3 },
    fine,
  ]);
  await api.settle(clock.after(DAY));
  expect(ai.requestsFor('review_verdict')).toEqual([]);

  await shop.set({ backfill: true });
  await passTime(0);
  expect(await shop.answered()).toEqual([fine.externalId]);
  expect(await shop.listed({ filter: 'flagged' })).toEqual([hair.externalId]);
});

test('a model that is down, or only repeats itself, is not fed the whole backlog', async () => {
  const shop = await shopWith({ backfill: true }, backlog(45));
  await api.addFault({ target: 'ai' });
  await passTime(0);
  expect(await shop.status()).toMatchObject({ heldCount: 1, backfillRemaining: 45 });

  await api.clearFaults();
  ai.script('review_reply', [GOOD_REPLY]);
  await passTime(2 * HOUR);
  expect(await shop.status()).toMatchObject({ sentToday: 1, backfillRemaining: 5 });
});

test.skipIf(database.embedded)(
  'two workers, 400 old reviews, a restart and a toggle give ten replies that day, none doubled',
  async () => {
    async function startWorker() {
      const worker = await createServer(app.get(Settings), clock);
      await worker.get(Worker).takeJobs();
      return worker;
    }
    const shop = await shopWith({ backfill: true }, backlog(400));
    let second = await startWorker();
    onTestFinished(() => second.close());

    /** Both run the shop's job at once, as when the queue has wrongly given one up for dead. */
    async function workFor(hours) {
      for (let hour = 0; hour < hours; hour++) {
        clock.hold(clock.after(HOUR));
        await Promise.all([app, second].map(worker => worker.get(AutopilotJobs).run(shop)));
      }
      await api.settle();
    }

    await workFor(2);
    await second.close();
    second = await startWorker();
    await workFor(2);
    await shop.set({ enabled: false, backfill: false });
    await shop.set({ enabled: true, backfill: true });
    await workFor(7);

    const answered = await shop.answered();
    expect(answered).toHaveLength(10);
    expect(new Set(answered).size).toBe(10);
  },
  120_000,
);

import { describe, expect, test, vi } from 'vitest';
import { analyticsApi } from '@shopbell/shared/api/analytics';
import { homeApi } from '@shopbell/shared/api/home';
import { simulationApi } from '@shopbell/shared/api/simulation';
import { addTestStaff } from '../../../../dev/stand-in/test-users';
import { everyDay, figuresStandIn, noon, review } from '../../../../test/helpers/figures';

const { api, standIn, shopAt } = await figuresStandIn();

const writtenOn = (...days) => days.map(day => review({ createdAt: noon(day) }));
const rated = (...ratings) => ratings.map(stars => review({ stars }));
const ratingOf = async shop => (await shop.ask(homeApi.read)).rating;

async function staffOf({ shopId }, permissions) {
  const { token } = await addTestStaff(standIn, { shopId, permissions });
  return api.as(token);
}

describe('tiles', () => {
  test('a gain of 30 in 120 is 25%, and a zero total has no percentage', async () => {
    const metrics = [
      { date: '2026-02-28', calls: 90 },
      { date: '2026-03-01', calls: 10, routes: 20 },
      { date: '2026-03-10', calls: 20 },
    ];
    const shop = await shopAt(noon('2026-03-10'), { metrics });
    expect(await shop.ask(homeApi.read)).toMatchObject({
      dataThrough: '2026-03-10',
      monthPending: false,
      tiles: {
        calls: { gain: 30, total: 120, percent: 25, since: '2026-02-28' },
        web: { gain: 0, total: 0, percent: null },
      },
      sales: { revenue: 18_000, currency: 'JPY', assumed: true },
    });
  });

  test('a new shop has zeros, no rating and no goal', async () => {
    const shop = await shopAt(noon('2026-03-10'));
    const empty = { gain: 0, total: 0, percent: null, since: null };
    expect(await shop.ask(homeApi.read)).toMatchObject({
      dataThrough: '2026-03-05',
      tiles: { calls: empty, reviews: empty },
      rating: { count: 0, average: null, goal: null, celebrate: null },
    });
  });

  test('early in a month, nothing is reported yet and last month stands beside it', async () => {
    const metrics = everyDay('2026-03-01', '2026-04-02', { calls: 2 });
    const shop = await shopAt(noon('2026-04-02'), { metrics, metricsLagDays: 3 });
    expect(await shop.ask(homeApi.read)).toMatchObject({
      dataThrough: '2026-03-30',
      monthPending: true,
      tiles: { calls: { gain: 0, lastMonth: 60 } },
      sales: { revenue: 0, lastMonth: 21_600 },
    });
  });

  test.each([
    ['Asia/Tokyo', '2026-02-01', 1],
    ['Europe/Madrid', '2026-01-01', 2],
  ])('in %s, 2026-01-31T15:00Z is in the month from %s', async (timeZone, from, gain) => {
    const reviews = ['14:59', '15:00'].map(time => review({ createdAt: `2026-01-31T${time}Z` }));
    const shop = await shopAt('2026-01-31T15:00Z', { timeZone, reviews });
    expect(await shop.ask(homeApi.read)).toMatchObject({
      month: { from },
      tiles: { reviews: { gain, total: 2 } },
    });
  });
});

describe('review counts', () => {
  test('1-10 March stands against 1-10 February and 1-10 March last year', async () => {
    const reviews = [
      ...writtenOn('2025-02-28', '2025-03-10', '2025-03-11'),
      ...writtenOn('2026-01-31', '2026-02-01', '2026-02-10', '2026-02-11'),
      ...writtenOn('2026-03-01', '2026-03-05', '2026-03-10'),
    ];
    const shop = await shopAt(noon('2026-03-10'), { reviews });
    expect(await shop.ask(homeApi.read)).toMatchObject({
      reviewCounts: { thisMonth: 3, lastMonth: 2, lastYear: 1 },
      tiles: { reviews: { gain: 3, total: 10, percent: 30, since: '2025-02-28', lastMonth: 3 } },
    });
  });

  test('31 March stands against all of February', async () => {
    const reviews = writtenOn('2026-02-01', '2026-02-28', '2026-03-01');
    const shop = await shopAt(noon('2026-03-31'), { reviews });
    expect((await shop.ask(homeApi.read)).reviewCounts).toMatchObject({ lastMonth: 2 });
  });

  test('the waiting ones leave out answered reviews and backlog older than 30 days', async () => {
    const answered = review({ createdAt: noon('2026-03-02'), reply: 'ありがとうございます。' });
    const reviews = [answered, ...writtenOn('2026-01-05', '2026-02-20', '2026-03-09')];
    const shop = await shopAt(noon('2026-03-10'), { reviews });
    const { inbox } = await shop.ask(homeApi.read);
    expect(inbox).toEqual({ waiting: 2, draftsReady: 0, olderBacklog: 1, importing: null });
  });

  test('an unfinished first import shows its progress, and sets no goal yet', async () => {
    await api.addFault({ target: 'google', path: 'reviews.*pageToken' });
    const shop = await shopAt(noon('2026-03-10'), { reviews: rated(...Array(60).fill(4)) });
    expect(await shop.ask(homeApi.read)).toMatchObject({
      inbox: { importing: { imported: 50, total: 60 } },
      rating: { goal: null },
    });
  });
});

describe('the rating goal', () => {
  test('is set by the first import, steps up when reached, and never falls', async () => {
    const shop = await shopAt(noon('2026-03-10'), { reviews: rated(4, 4, 4, 4, 5) });
    expect(await ratingOf(shop)).toMatchObject({
      average: 4.2,
      goal: 4.3,
      fiveStarsNeeded: 1,
      celebrate: null,
    });
    await shop.change({ reviews: rated(5, 5, 5) }, noon('2026-03-11'));
    expect(await ratingOf(shop)).toMatchObject({ average: 4.5, goal: 4.6, celebrate: 4.5 });
    await shop.change({ reviews: rated(2, 2) }, noon('2026-03-12'));
    expect(await ratingOf(shop)).toMatchObject({
      average: 4,
      goal: 4.6,
      progress: 0,
      celebrate: null,
    });
  });

  test('is celebrated once by each person, and again at the next step', async () => {
    const shop = await shopAt(noon('2026-03-10'), { reviews: rated(4) });
    const staff = await staffOf(shop, ['posts']);
    await shop.change({ reviews: rated(5) }, noon('2026-03-11'));
    await shop.ask(homeApi.markCelebrated);
    await shop.change({ reviews: rated(4, 5) }, noon('2026-03-12'));
    expect((await ratingOf(shop)).celebrate).toBeNull();
    expect((await staff.call(homeApi.read, { shopId: shop.shopId })).rating.celebrate).toBe(4.5);

    await shop.change({ reviews: rated(5) }, noon('2026-03-13'));
    expect((await ratingOf(shop)).celebrate).toBe(4.6);
  });

  test('a deleted review stops counting', async () => {
    const [harsh, ...others] = rated(1, 4, 4);
    const shop = await shopAt(noon('2026-03-10'), { reviews: [harsh, ...others] });
    await shop.change({ reviews: [{ ...harsh, deleted: true }] }, noon('2026-03-20'));
    expect(await ratingOf(shop)).toMatchObject({ count: 2, average: 4, goal: 4.1 });
  });
});

describe('staff', () => {
  const state = () => ({ metrics: [{ date: '2026-03-07', calls: 5 }], reviews: rated(5) });

  test('without analytics get no metrics or money', async () => {
    const { shopId } = await shopAt(noon('2026-03-10'), state());
    const staff = await staffOf({ shopId }, ['reviews']);
    expect(await staff.call(homeApi.read, { shopId })).toMatchObject({
      dataThrough: null,
      tiles: { calls: null, routes: null, web: null, reviews: { total: 1 } },
      sales: null,
      inbox: { waiting: 1 },
    });
    for (const endpoint of [...Object.values(analyticsApi), ...Object.values(simulationApi)]) {
      expect((await staff.attempt(endpoint, { shopId })).status).toBe(403);
    }
  });

  test('without reviews get no waiting reviews', async () => {
    const { shopId } = await shopAt(noon('2026-03-10'), state());
    const staff = await staffOf({ shopId }, ['analytics']);
    expect(await staff.call(homeApi.read, { shopId })).toMatchObject({
      tiles: { calls: { gain: 5 } },
      inbox: null,
    });
  });
});

test('Home takes three queries, access included, however much the shop has', async () => {
  const shop = await shopAt(noon('2026-03-10'), {
    metrics: everyDay('2025-01-01', '2026-03-07', { calls: 1 }),
    reviews: rated(...Array(60).fill(4)),
  });
  const rows = vi.spyOn(standIn.database, 'rows');
  await shop.ask(homeApi.read);
  expect(rows).toHaveBeenCalledTimes(3);
  rows.mockRestore();
});

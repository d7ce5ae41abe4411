import { describe, expect, test } from 'vitest';
import { analyticsApi } from '@shopbell/shared/api/analytics';
import { homeApi } from '@shopbell/shared/api/home';
import { shopsApi } from '@shopbell/shared/api/shops';
import { simulationApi } from '@shopbell/shared/api/simulation';
import { simulate } from '@shopbell/shared/numbers/simulation';
import { everyDay, figuresStandIn, noon, review } from '../../../test/helpers/figures';
import { ReviewEntity } from '../reviews/entities/review.entity';

const { standIn, shopAt } = await figuresStandIn();

const usualDay = { views: 200, calls: 1, routes: 4, web: 3 };
const steadySince = from => ({ metrics: everyDay(from, '2026-05-20', usualDay) });

describe('charts', () => {
  test('a month goes by day, and its pending days enter no comparison', async () => {
    const shop = await shopAt(noon('2026-05-23'), steadySince('2025-01-01'));
    const { buckets, ...metrics } = await shop.ask(analyticsApi.metrics, { months: 1 });
    expect(metrics).toMatchObject({
      range: { from: '2026-04-24', to: '2026-05-23' },
      pendingDays: 3,
      totals: { calls: 27 },
      previous: { from: '2026-03-28', to: '2026-04-23', calls: 27 },
      lastYear: { from: '2025-04-24', to: '2025-05-20', calls: 27 },
      actionsPer100Views: 4,
    });
    expect(buckets.map(day => day.pending)).toEqual([...Array(27).fill(false), true, true, true]);
  });

  test('weeks and months that are cut short or reported in part are marked', async () => {
    const shop = await shopAt(noon('2026-05-25'), steadySince('2025-01-01'));
    const weeks = (await shop.ask(analyticsApi.metrics, { months: 3 })).buckets;
    expect([weeks[0], ...weeks.slice(-3)]).toMatchObject([
      { from: '2026-02-26', calls: 4, partial: true, pending: false },
      { from: '2026-05-11', calls: 7, partial: false, pending: false },
      { from: '2026-05-18', calls: 3, partial: true, pending: false },
      { from: '2026-05-25', calls: 0, pending: true },
    ]);
    const months = (await shop.ask(analyticsApi.metrics, { months: 12 })).buckets;
    expect(months.map(month => month.partial)).toEqual([true, ...Array(11).fill(false), true]);
  });

  test.each([
    ['2026-03-28', expect.objectContaining({ calls: 27 })],
    ['2026-03-29', null],
  ])('data since %s is compared only with what it covers', async (from, previous) => {
    const shop = await shopAt(noon('2026-05-23'), steadySince(from));
    expect(await shop.ask(analyticsApi.metrics)).toMatchObject({ previous, lastYear: null });
  });

  test('a weekday is not busier for occurring five times', async () => {
    const { metrics } = steadySince('2026-04-01');
    const busyFriday = { date: '2026-05-01', calls: 9 };
    const shop = await shopAt(noon('2026-05-20'), { metrics: [...metrics, busyFriday] });
    const { weekdays } = await shop.ask(analyticsApi.metrics);
    expect(weekdays.map(day => day.calls)).toEqual([1, 1, 1, 1, 3, 1, 1]);
  });

  test('a range other than 1, 3 or 12 months is refused', async () => {
    const shop = await shopAt(noon('2026-05-23'));
    for (const months of [0, 2, 1200, 'all']) {
      expect(await shop.attempt(analyticsApi.metrics, { months })).toMatchObject({
        status: 422,
        body: { fields: { months: expect.any(String) } },
      });
    }
  });
});

describe('reviews', () => {
  const french = 'Bouillon délicieux et service très gentil, nous reviendrons avec plaisir.';
  const japanese = 'スープがとても美味しかったです。';
  const on = (day, stars, fields = {}) => review({ createdAt: noon(day), stars, ...fields });
  const repliedOn = day => ({ reply: 'ありがとうございます。', repliedAt: noon(day) });

  test('are counted by time, stars, language and reply', async () => {
    const reviews = [
      on('2025-05-01', 1),
      on('2026-04-23', 3),
      on('2026-04-24', 5, { comment: japanese, ...repliedOn('2026-04-25') }),
      on('2026-05-01', 5, { comment: japanese, ...repliedOn('2026-05-03') }),
      on('2026-05-01', 4, { comment: french, ...repliedOn('2026-05-21') }),
      on('2026-05-22', 2),
    ];
    const shop = await shopAt(noon('2026-05-23'), { reviews });
    const { buckets, stars, ...analytics } = await shop.ask(analyticsApi.reviews);
    expect(analytics).toMatchObject({
      count: 4,
      average: 4,
      since: '2026-04-23T15:00:00.000Z',
      previous: { count: 1, average: 3 },
      lastYear: { count: 1, average: 1 },
      languages: [
        { lang: 'ja', count: 2 },
        { lang: 'fr', count: 1 },
      ],
      replies: { answered: 3, percent: 75, medianSeconds: 2 * 24 * 3600 },
    });
    expect(stars.map(level => level.count)).toEqual([2, 1, 0, 1, 0]);
    expect([buckets[0], buckets[1], buckets[7]]).toMatchObject([
      { count: 1, average: 5, overallAverage: 3 },
      { count: 0, average: null, overallAverage: 3 },
      { count: 2, average: 4.5, overallAverage: 3.6 },
    ]);
  });

  test('topics come from the judged reviews, and say how many those are', async () => {
    const reviews = [4, 4, 4].map(stars => on('2026-05-01', stars, { comment: japanese }));
    const { shopId, ask } = await shopAt(noon('2026-05-23'), { reviews });
    const verdicts = [
      { verdict: 'complaint', praised: ['service'], criticised: ['waiting'] },
      { verdict: 'clear', praised: ['quality', 'service'], criticised: [] },
      { verdict: null },
    ];
    for (const [index, { externalId }] of reviews.entries()) {
      await standIn.database
        .repository(ReviewEntity)
        .update({ shopId, externalId }, verdicts[index]);
    }
    expect((await ask(analyticsApi.reviews)).topics).toEqual({
      praised: [
        { topic: 'service', count: 2 },
        { topic: 'quality', count: 1 },
      ],
      criticised: [{ topic: 'waiting', count: 1 }],
      judged: 2,
      withText: 3,
    });
  });

  test('a shop without any has no rates', async () => {
    const shop = await shopAt(noon('2026-05-23'));
    expect(await shop.ask(analyticsApi.reviews, { months: 12 })).toMatchObject({
      average: null,
      languages: [],
      replies: { percent: null, medianSeconds: null },
    });
  });
});

describe('the simulation', () => {
  const fifteenLeads = { metrics: [{ date: '2026-05-10', calls: 10, routes: 5, web: 99 }] };

  test('starts from the industry’s suggestion, then keeps the shop’s own inputs', async () => {
    const shop = await shopAt(noon('2026-05-23'), { ...fifteenLeads, industry: 'hair' });
    expect(await shop.ask(simulationApi.read)).toMatchObject({
      averageSpend: 7700,
      conversionPercent: 30,
      assumed: true,
      revenue: 34_650,
    });
    const saved = await shop.ask(simulationApi.save, { averageSpend: 850, conversionPercent: 29 });
    expect(saved).toMatchObject({ revenue: 3698, assumed: false });
    expect(await shop.ask(simulationApi.read)).toEqual(saved);
    expect((await shop.ask(homeApi.read)).sales).toMatchObject({ revenue: 3698, assumed: false });
  });

  test('carries the counts from which the app works out what the server would answer', async () => {
    const shop = await shopAt(noon('2026-05-11'), steadySince('2025-01-01'));
    await shop.change({}, noon('2026-05-23'));
    const { counts } = await shop.ask(simulationApi.read, { months: 3 });
    expect(counts).toMatchObject({
      range: { calls: 86 },
      previous: { calls: 86 },
      sinceLinked: { from: '2026-05-11', calls: 10, routes: 40 },
      recentMonth: { calls: 30, routes: 120 },
    });
    const inputs = { averageSpend: 987, conversionPercent: 33.3 };
    const saved = await shop.ask(simulationApi.save, { ...inputs, months: 3 });
    expect(saved).toMatchObject(simulate(counts, inputs));
  });

  test.each([
    [{}, '１，２００円', '３０％', 1200, 30],
    [{ language: 'es', currency: 'EUR' }, '18,50 €', '12,5', 1850, 12.5],
  ])('takes typed text in a shop with %j', async (options, spend, percent, ...expected) => {
    const shop = await shopAt(noon('2026-05-23'), options);
    const typed = { averageSpend: spend, conversionPercent: percent };
    const { averageSpend, conversionPercent } = await shop.ask(simulationApi.save, typed);
    expect([averageSpend, conversionPercent]).toEqual(expected);
  });

  test('refuses bad inputs field by field, and keeps the saved ones', async () => {
    const shop = await shopAt(noon('2026-05-23'));
    const good = { averageSpend: 850, conversionPercent: 29 };
    await shop.ask(simulationApi.save, good);
    const bad = {
      averageSpend: [-1, 12.5, 1e12, '$12', '', null, undefined, [850], true],
      conversionPercent: [-0.1, 100.1, 12.55, 1e21, '12,5', 'many', null, {}],
    };
    for (const [name, values] of Object.entries(bad)) {
      for (const value of values) {
        const { status, body } = await shop.attempt(simulationApi.save, { ...good, [name]: value });
        expect([value, status, Object.keys(body.fields)]).toEqual([value, 422, [name]]);
      }
    }
    expect(await shop.ask(simulationApi.read)).toMatchObject(good);
  });

  test('a spend saved in yen is set aside, not reread, when the currency changes', async () => {
    const shop = await shopAt(noon('2026-05-23'), fifteenLeads);
    const inYen = { averageSpend: 850, conversionPercent: 29, currency: 'JPY' };
    await shop.ask(simulationApi.save, inYen);
    await shop.ask(shopsApi.update, { currency: 'EUR' });
    expect(await shop.ask(simulationApi.read)).toMatchObject({
      currency: 'EUR',
      averageSpend: 2000,
      conversionPercent: 29,
      assumed: true,
      formerSpend: { averageSpend: 850, currency: 'JPY' },
    });
    expect((await shop.attempt(simulationApi.save, inYen)).status).toBe(409);

    await shop.ask(shopsApi.update, { currency: 'JPY' });
    expect(await shop.ask(simulationApi.read)).toMatchObject({ ...inYen, formerSpend: null });
  });
});

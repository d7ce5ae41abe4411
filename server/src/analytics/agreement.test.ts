import fc from 'fast-check';
import { expect, test } from 'vitest';
import { analyticsApi, metricNames } from '@shopbell/shared/api/analytics';
import { homeApi } from '@shopbell/shared/api/home';
import { simulationApi } from '@shopbell/shared/api/simulation';
import { DAY, MINUTE } from '@shopbell/shared/durations';
import { addDays } from '@shopbell/shared/numbers/calendar';
import { rangeMonths } from '@shopbell/shared/numbers/ranges';
import { figuresStandIn, review } from '../../../test/helpers/figures';
import { boundsOf, dayIn } from '../common/shop-time';

const { standIn, shopAt } = await figuresStandIn();

// Santiago and Havana change their clocks at midnight, and Lord Howe by half an hour.
const awkwardMoments = [
  ['Asia/Tokyo', '2024-01-31T15:00Z'],
  ['Asia/Kathmandu', '2024-02-29T18:15Z'],
  ['Pacific/Kiritimati', '2023-12-31T10:00Z'],
  ['Pacific/Pago_Pago', '2025-03-01T11:00Z'],
  ['Europe/Madrid', '2024-03-31T22:00Z'],
  ['America/Santiago', '2024-09-08T04:00Z'],
  ['America/Havana', '2024-11-03T05:00Z'],
  ['Australia/Lord_Howe', '2023-10-01T13:00Z'],
];

/** By the runtime's own zone data, which the server does not use. */
const localDay = (timeZone, time) => new Date(time).toLocaleDateString('sv', { timeZone });
const within = (items, { from, to }) => items.filter(({ date }) => from <= date && date <= to);
const sum = (items, name) => items.reduce((total, item) => total + item[name], 0);

const anyCount = fc.nat(50_000);
const anyShop = fc.record({
  days: fc.uniqueArray(
    fc.record({
      age: fc.oneof(fc.nat(40), fc.nat(500)),
      ...Object.fromEntries(metricNames.map(name => [name, anyCount])),
    }),
    { selector: day => day.age, minLength: 30, maxLength: 60 },
  ),
  reviewAges: fc.array(
    fc.oneof(
      fc.nat(200).map(quarters => quarters * 15 * MINUTE),
      fc.nat(400).map(days => days * DAY),
    ),
    { minLength: 20, maxLength: 40 },
  ),
  averageSpend: fc.nat(10_000_000),
  tenths: fc.nat(1000),
});

async function build(timeZone, now, { days, reviewAges, averageSpend, tenths }) {
  const today = localDay(timeZone, now);
  const metrics = days.map(({ age, ...figures }) => ({ date: addDays(today, -age), ...figures }));
  const reviews = reviewAges.map(age =>
    review({ createdAt: new Date(now - age), date: localDay(timeZone, now - age) }),
  );
  const { ask } = await shopAt(new Date(now), { timeZone, metrics, reviews });
  await ask(simulationApi.save, { averageSpend, conversionPercent: tenths / 10 });
  const salesOf = items => {
    const leads = BigInt(sum(items, 'calls') + sum(items, 'routes'));
    return Number((leads * BigInt(tenths) * BigInt(averageSpend) + 500n) / 1000n);
  };
  return { ask, metrics, reviews, salesOf };
}

async function expectRangeToAddUp({ ask, metrics, reviews, salesOf }, months) {
  const chart = await ask(analyticsApi.metrics, { months });
  for (const name of metricNames) {
    const expected = chart.buckets.map(bucket => sum(within(metrics, bucket), name));
    expect(chart.buckets.map(bucket => bucket[name])).toEqual(expected);
    expect(chart.totals[name]).toBe(sum(chart.buckets, name));
  }

  const { buckets, count } = await ask(analyticsApi.reviews, { months });
  expect(buckets).toMatchObject(buckets.map(span => ({ count: within(reviews, span).length })));
  expect(count).toBe(sum(buckets, 'count'));

  const { revenue, byMonth } = await ask(simulationApi.read, { months });
  expect([revenue, sum(byMonth, 'revenue')]).toEqual(Array(2).fill(salesOf(chart.buckets)));
}

async function expectHomeToMatchCharts({ ask, metrics, salesOf }, today) {
  const thisMonth = async (endpoint, months) =>
    (await ask(endpoint, { months })).buckets.filter(({ from }) => from >= today.slice(0, 7));
  const stored = metrics.filter(({ date }) => date <= today);
  const { tiles, sales } = await ask(homeApi.read);
  for (const months of [1, 12]) {
    const charted = await thisMonth(analyticsApi.metrics, months);
    for (const name of ['calls', 'routes', 'web']) {
      expect(tiles[name]).toMatchObject({ gain: sum(charted, name), total: sum(stored, name) });
    }
    expect(sales.revenue).toBe(salesOf(charted));
    expect(tiles.reviews.gain).toBe(sum(await thisMonth(analyticsApi.reviews, months), 'count'));
  }
}

test.each(awkwardMoments)(
  'in %s around %s, buckets sum to totals, Home agrees with the charts and money is exact',
  async (timeZone, moment) => {
    const [generated] = fc.sample(anyShop, { seed: Date.parse(moment) / MINUTE, numRuns: 1 });
    const shop = await build(timeZone, Date.parse(moment) + DAY, generated);
    const property = fc.asyncProperty(fc.integer({ min: -DAY, max: DAY }), async offset => {
      const now = new Date(Date.parse(moment) + offset);
      standIn.clock.hold(now);
      for (const months of rangeMonths) await expectRangeToAddUp(shop, months);
      await expectHomeToMatchCharts(shop, localDay(timeZone, now));
    });
    await fc.assert(property, { examples: [[-1], [0]], numRuns: 4, endOnFailure: true });
  },
);

test.each(awkwardMoments)('in %s around %s, a day’s bounds hold just that day', (zone, moment) => {
  for (const offset of [-DAY, 0, DAY]) {
    const day = dayIn(zone, new Date(Date.parse(moment) + offset));
    const [start, end] = boundsOf(zone, { from: day, to: day });
    const days = [start - 1, start, end - 1, end].map(time => localDay(zone, time));
    expect(days).toEqual([addDays(day, -1), day, day, addDays(day, 1)]);
  }
});

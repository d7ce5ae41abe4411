import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { suggestAssumptions } from './assumptions';
import { revenueOf, simulate } from './simulation';
import { gainFromMore, leadsForTarget } from './what-if';

const sum = (items, name) => items.reduce((total, item) => total + item[name], 0);

function countsOf(months, others = {}) {
  const range = { calls: sum(months, 'calls'), routes: sum(months, 'routes') };
  return { range, months, previous: null, lastYear: null, sinceLinked: null, ...others };
}

const lunch = { averageSpend: 1200, conversionPercent: 30 };
const anyLeads = fc.record({ calls: fc.nat(200_000), routes: fc.nat(200_000) });
const anyAssumptions = fc.record({
  averageSpend: fc.integer({ min: 1, max: 1e9 }),
  conversionPercent: fc.integer({ min: 1, max: 1000 }).map(tenths => tenths / 10),
});

describe('the estimate', () => {
  test('(10 + 5) × 29% × ¥850 is ¥3,698, where floats give ¥3,697', () => {
    const counts = countsOf([{ calls: 10, routes: 5 }]);
    expect(simulate(counts, { averageSpend: 850, conversionPercent: 29 })).toMatchObject({
      revenue: 3698,
      fromCalls: 2465,
      fromRoutes: 1233,
      band: { low: 2465, high: 4930 },
    });
  });

  test('has a band that stops at a conversion of 100%', () => {
    const counts = countsOf([{ calls: 4, routes: 6 }]);
    const { band } = simulate(counts, { averageSpend: 1000, conversionPercent: 90 });
    expect(band).toEqual({ low: 6000, high: 10_000 });
  });

  test('gives the gain or the fall against other stretches', () => {
    const counts = countsOf([{ calls: 5, routes: 5 }], {
      previous: { calls: 2, routes: 4 },
      lastYear: { calls: 10, routes: 1 },
      sinceLinked: { calls: 40, routes: 60 },
    });
    expect(simulate(counts, lunch)).toMatchObject({
      previous: { revenue: 2160, gain: 1440 },
      lastYear: { revenue: 3960, gain: -360 },
      sinceLinked: 36_000,
    });
  });

  test('is the exact product, rounded half up', () => {
    fc.assert(
      fc.property(fc.nat(5e6), anyAssumptions, (leads, assumptions) => {
        const tenths = BigInt(assumptions.conversionPercent.toFixed(1).replace('.', ''));
        const thousandths = BigInt(leads) * tenths * BigInt(assumptions.averageSpend);
        const error = BigInt(revenueOf(leads, assumptions)) * 1000n - thousandths;
        return error > -500n && error <= 500n;
      }),
      { numRuns: 2000 },
    );
  });

  test('splits into months, calls and routes that add up, each within one unit', () => {
    fc.assert(
      fc.property(fc.array(anyLeads, { maxLength: 13 }), anyAssumptions, (months, assumptions) => {
        const { byMonth, band, ...whole } = simulate(countsOf(months), assumptions);
        for (const part of ['revenue', 'fromCalls', 'fromRoutes']) {
          expect(sum(byMonth, part)).toBe(whole[part]);
        }
        byMonth.forEach(({ revenue, fromCalls, fromRoutes }, index) => {
          expect(fromCalls + fromRoutes).toBe(revenue);
          const alone = revenueOf(months[index].routes, assumptions);
          expect(Math.abs(fromRoutes - alone)).toBeLessThanOrEqual(1);
        });
        expect(band.low).toBeLessThanOrEqual(whole.revenue);
        expect(band.high).toBeGreaterThanOrEqual(whole.revenue);
      }),
    );
  });
});

describe('what if', () => {
  test('10% more of 454 routes counts the part of a route too', () => {
    expect(gainFromMore(454, 10, lunch)).toBe(16_344);
  });

  test('a target is shared out in the present mix of calls and routes', () => {
    expect(leadsForTarget(360_000, { calls: 100, routes: 400 }, lunch)).toEqual({
      calls: 200,
      routes: 800,
      more: { calls: 100, routes: 400 },
    });
  });

  test('no target can be reached at a conversion of zero', () => {
    const nobodyBuys = { ...lunch, conversionPercent: 0 };
    expect(leadsForTarget(1000, { calls: 1, routes: 1 }, nobodyBuys)).toBeNull();
  });

  test('the leads needed reach the target, and one fewer does not', () => {
    const anyTarget = fc.integer({ min: 1, max: 1e12 });
    fc.assert(
      fc.property(anyTarget, anyLeads, anyAssumptions, (target, present, assumptions) => {
        const { calls, routes, more } = leadsForTarget(target, present, assumptions);
        expect(revenueOf(calls + routes, assumptions)).toBeGreaterThanOrEqual(target);
        expect(revenueOf(calls + routes - 1, assumptions)).toBeLessThan(target);
        expect(more.calls + more.routes).toBe(
          Math.max(0, calls + routes - present.calls - present.routes),
        );
      }),
    );
  });
});

test.each([
  ['restaurant', 'JPY', 1200],
  ['izakaya', 'JPY', 3500],
  ['hair', 'JPY', 7700],
  ['nails', 'JPY', 6300],
  ['massage', 'JPY', 5200],
  ['restaurant', 'EUR', 2000],
  ['restaurant', 'KRW', 16_000],
])('the suggestion for %s in %s is %i minor units at 30%%', (industry, currency, averageSpend) => {
  expect(suggestAssumptions(industry, currency)).toEqual({ averageSpend, conversionPercent: 30 });
});

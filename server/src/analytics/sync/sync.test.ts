import { describe, expect, test, vi } from 'vitest';
import { analyticsApi } from '@shopbell/shared/api/analytics';
import { homeApi } from '@shopbell/shared/api/home';
import { linkApi } from '@shopbell/shared/api/link';
import { finishJobs, runSweeps } from '../../../../dev/stand-in/settle';
import { everyDay, figuresStandIn, noon } from '../../../../test/helpers/figures';
import { GooglePerformance } from '../../integrations/google/google-performance';

const { api, standIn, shopAt } = await figuresStandIn();

const readsOf = async ({ shopId }) => (await api.readGoogle(shopId)).metricReads;
const callsOf = async shop => (await shop.ask(analyticsApi.metrics)).totals.calls;
const failMetrics = () => api.addFault({ target: 'google', path: 'DailyMetrics', status: 503 });
const setClock = time => standIn.clock.hold(new Date(time));

async function sweepAt(time) {
  setClock(time);
  await runSweeps(standIn);
}

const fiveCalls = { metrics: [{ date: '2026-03-07', calls: 5 }] };
const sevenCalls = { metrics: [{ date: '2026-03-07', calls: 7 }] };

describe('syncing', () => {
  test('linking loads 18 months, with views summed from four metrics', async () => {
    const day = { views: 100, mapsViews: 70, calls: 1, routes: 2, web: 3 };
    const shop = await shopAt(noon('2026-03-10'), {
      metrics: everyDay('2024-01-01', '2026-03-10', day),
      metricsLagDays: 3,
    });
    expect(await readsOf(shop)).toEqual([{ from: '2024-09-10', to: '2026-03-10' }]);
    expect((await shop.ask(homeApi.read)).tiles.calls).toMatchObject({
      total: 544,
      since: '2024-09-10',
    });
    expect(await shop.ask(analyticsApi.metrics)).toMatchObject({
      dataThrough: '2026-03-07',
      totals: { views: 2500, calls: 25, routes: 50, web: 75 },
      viewSources: { maps: 1750, search: 750 },
    });
  });

  test('a day is overwritten: 5, 5, then 7 gives 7, and a withdrawn count gives 0', async () => {
    const shop = await shopAt(noon('2026-03-10'), fiveCalls);
    await shop.change(fiveCalls);
    await shop.change(sevenCalls);
    expect(await callsOf(shop)).toBe(7);
    await shop.change({ metrics: [{ date: '2026-03-07', calls: 0 }] });
    expect(await callsOf(shop)).toBe(0);
  });

  test('runs daily, retries hourly, and re-reads from 14 days before the last success', async () => {
    const shop = await shopAt(noon('2026-03-10'), fiveCalls);
    await sweepAt('2026-03-11T02:59Z');
    expect(await readsOf(shop)).toHaveLength(1);
    await sweepAt('2026-03-11T03:00Z');
    await failMetrics();
    await sweepAt('2026-04-20T03:00Z');
    await api.clearFaults();
    await sweepAt('2026-04-20T04:00Z');
    expect((await readsOf(shop)).slice(1)).toEqual([
      { from: '2026-02-24', to: '2026-03-11' },
      { from: '2026-02-25', to: '2026-04-20' },
    ]);
  });

  test('a quiet shop has data through five days before the last sync', async () => {
    const shop = await shopAt(noon('2026-03-20'), fiveCalls);
    setClock(noon('2026-03-25'));
    expect(await shop.ask(analyticsApi.metrics)).toMatchObject({
      dataThrough: '2026-03-15',
      pendingDays: 10,
    });
  });
});

describe('opening Home or Analytics', () => {
  test('shows stored figures, and simultaneous or repeated opens share one request', async () => {
    const shop = await shopAt(noon('2026-03-10'), fiveCalls);
    await api.changeGoogle(shop.shopId, sevenCalls);
    setClock('2026-03-10T04:00Z');
    expect(await callsOf(shop)).toBe(5);

    const open = () => shop.ask(analyticsApi.refresh);
    const answers = [...(await Promise.all(Array.from({ length: 5 }, open))), await open()];
    await finishJobs(standIn);
    const fresh = { syncedAt: '2026-03-10T04:00:00.000Z', refreshFailed: false };
    expect(answers).toMatchObject(Array(6).fill(fresh));
    expect(await readsOf(shop)).toHaveLength(2);
    expect(await callsOf(shop)).toBe(7);
  });

  test('a failed refresh keeps the dated figures and says so, until one succeeds', async () => {
    const shop = await shopAt(noon('2026-03-10'), fiveCalls);
    setClock(noon('2026-03-20'));
    await failMetrics();
    const dated = {
      dataThrough: '2026-03-07',
      syncedAt: '2026-03-10T03:00:00.000Z',
      refreshFailed: true,
    };
    expect(await shop.ask(analyticsApi.refresh)).toEqual(dated);
    expect(await shop.ask(homeApi.read)).toMatchObject({ ...dated, tiles: { calls: { gain: 5 } } });

    await api.clearFaults();
    expect(await shop.ask(analyticsApi.refresh)).toMatchObject({
      dataThrough: '2026-03-15',
      refreshFailed: false,
    });
  });

  test('while Google keeps failing, opens ask it less and less often, until one succeeds', async () => {
    const shop = await shopAt(noon('2026-03-10'), fiveCalls);
    const asked = vi.spyOn(standIn.app.get(GooglePerformance), 'activeDays');
    /** Opens twice a minute, and gives the minute of each request that it led to. */
    async function openFor(minutes, hour) {
      const requests = [];
      for (let minute = 0; minute < minutes; minute++) {
        setClock(Date.UTC(2026, 2, 10, hour, minute));
        asked.mockClear();
        await shop.ask(analyticsApi.refresh);
        await finishJobs(standIn);
        expect(await shop.ask(analyticsApi.refresh)).toMatchObject({ refreshFailed: true });
        await finishJobs(standIn);
        requests.push(...asked.mock.calls.map(() => minute));
      }
      return requests;
    }

    await failMetrics();
    expect(await openFor(46, 4)).toEqual([0, 0, 1, 3, 7, 15, 30, 45]);
    await api.clearFaults();
    setClock('2026-03-10T05:00Z');
    expect(await shop.ask(analyticsApi.refresh)).toMatchObject({ refreshFailed: false });
    await finishJobs(standIn);
    await failMetrics();
    expect(await openFor(3, 6)).toEqual([0, 0, 1]);
  });

  test('figures outlast a broken link, and relinking catches up', async () => {
    const shop = await shopAt(noon('2026-03-10'), fiveCalls);
    await shop.change({ ...sevenCalls, revoked: true }, noon('2026-03-11'));
    expect(await shop.ask(analyticsApi.refresh)).toMatchObject({ refreshFailed: true });
    expect(await callsOf(shop)).toBe(5);
    await api.control('POST', `/shops/${shop.shopId}/relink`, {});
    expect(await callsOf(shop)).toBe(7);
  });

  test('an unlinked shop keeps its figures and asks Google nothing', async () => {
    const shop = await shopAt(noon('2026-03-10'), fiveCalls);
    await shop.ask(linkApi.unlink);
    await sweepAt(noon('2026-03-12'));
    expect(await shop.ask(analyticsApi.refresh)).toMatchObject({ dataThrough: '2026-03-07' });
    expect(await readsOf(shop)).toHaveLength(1);
    expect(await callsOf(shop)).toBe(5);
  });
});

describe('search terms', () => {
  const searchTerms = [
    { text: 'gyoza', month: '2026-01', count: 9 },
    { text: 'gyoza', month: '2026-02', count: 8 },
    { text: '京都 ラーメン', month: '2026-02', count: 120 },
  ];

  test('come by range, with hidden counts marked and keywords recognised', async () => {
    const shop = await shopAt(noon('2026-03-10'), { searchTerms, keywords: ['京都ラーメン'] });
    expect(await shop.ask(analyticsApi.searchTerms)).toEqual({
      range: { from: '2026-02-01', to: '2026-02-28' },
      terms: [
        { text: '京都 ラーメン', count: 120, fewerThan: false, isKeyword: true },
        { text: 'gyoza', count: 15, fewerThan: true, isKeyword: false },
      ],
    });
    const quarter = await shop.ask(analyticsApi.searchTerms, { months: 3 });
    expect(quarter.terms[1]).toMatchObject({ count: 17, fewerThan: false });
  });

  test('end with the month before until Google has published last month', async () => {
    const shop = await shopAt(noon('2026-04-01'), { searchTerms });
    const { range, terms } = await shop.ask(analyticsApi.searchTerms);
    expect(range).toEqual({ from: '2026-02-01', to: '2026-02-28' });
    expect(terms).toHaveLength(2);
  });

  test('are the 50 most frequent across pages, and survive a failure at Google', async () => {
    const many = Array.from({ length: 130 }, (_, index) => ({
      text: `term ${index}`,
      month: '2026-02',
      count: 20 + index,
    }));
    const shop = await shopAt(noon('2026-03-10'), { searchTerms: many });
    await api.addFault({ target: 'google', path: 'searchkeywords', status: 400 });
    await shop.change(sevenCalls, noon('2026-03-12'));
    const { terms } = await shop.ask(analyticsApi.searchTerms);
    expect([terms.length, terms[0].text]).toEqual([50, 'term 129']);
    expect(await callsOf(shop)).toBe(7);
  });
});

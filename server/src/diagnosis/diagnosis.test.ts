import { beforeEach, describe, expect, test, vi } from 'vitest';
import { diagnosisApi } from '@shopbell/shared/api/diagnosis';
import { keywordsApi } from '@shopbell/shared/api/keywords';
import { DAY, HOUR, MINUTE, WEEK } from '@shopbell/shared/durations';
import { assistantsOf, OTHERS_ONLY, recommending } from '../../../dev/fakes/ai/fake-assistants';
import { finishJobs } from '../../../dev/stand-in/settle';
import { ownStandIn } from '../../../test/helpers/stand-in';
import { ShopEntity } from '../shops/entities/shop.entity';
import { AioRunEntity } from './entities/aio-run.entity';
import { RunStarter } from './mentions/run-starter';

const { api, standIn } = await ownStandIn();
const { clock, database } = standIn;
const fakeAssistants = assistantsOf(standIn.ai);
const NAMED = recommending('Suzuya');

beforeEach(async () => {
  await finishJobs(standIn);
  await database.repository(ShopEntity).deleteAll();
  clock.hold(new Date('2026-01-05T03:00Z'));
});

const pass = time => api.settle(clock.after(time));

async function newShop(options) {
  const { owner, shopId } = await api.addShop(options);
  const keywords = async () => (await owner.call(keywordsApi.list, { shopId })).items;
  const pastRun = { shopId, keywordKey: 'since removed', state: 'done', countsQuota: true };
  return {
    owner,
    shopId,
    keywords,
    ids: (await keywords()).map(({ id }) => id),
    add: async text => (await owner.call(keywordsApi.add, { shopId, text })).id,
    ranks: () => owner.call(diagnosisApi.ranks, { shopId }),
    mentions: () => owner.call(diagnosisApi.mentions, { shopId }),
    start: keywordId => owner.attempt(diagnosisApi.startRun, { keywordId }),
    runsOf: async keywordId => (await owner.call(diagnosisApi.runHistory, { keywordId })).items,
    spend: length =>
      database
        .repository(AioRunEntity)
        .insert(Array.from({ length }, () => ({ ...pastRun, createdAt: clock.now() }))),
  };
}

describe('ranks', () => {
  test('a keyword is measured as it is added, with no sweep, and carries its rank', async () => {
    const shop = await newShop({ ranks: { 自家製餃子: 4 } });
    await shop.add('自家製餃子');
    await finishJobs(standIn);
    expect(await shop.keywords()).toMatchObject([
      { rank: 4, rankCheckedAt: '2026-01-05T03:00:00.000Z' },
    ]);
  });

  test('all three pages are searched, and a shop beyond them gets no number', async () => {
    const ranks = { first: 1, edge: 20, next: 21, last: 60, beyond: null };
    const shop = await newShop({ keywords: Object.keys(ranks), ranks });
    expect((await shop.ranks()).keywords).toMatchObject(
      Object.values(ranks).map(rank => ({ latest: { rank }, previous: null, attempt: null })),
    );
  });

  test('it is measured again after a week and no sooner, and the history is kept', async () => {
    const shop = await newShop({ keywords: ['gyoza'], ranks: { gyoza: 14 } });
    await api.changeGoogle(shop.shopId, { ranks: { gyoza: 6 } });
    await pass(WEEK - MINUTE);
    expect(await shop.keywords()).toMatchObject([{ rank: 14 }]);

    await pass(MINUTE);
    await api.settle();
    expect((await shop.ranks()).keywords).toMatchObject([
      { latest: { rank: 6 }, previous: { rank: 14 } },
    ]);
    const history = await shop.owner.call(diagnosisApi.rankHistory, { keywordId: shop.ids[0] });
    expect(history.items.map(({ rank }) => rank)).toEqual([6, 14]);
  });

  test('a failed search records no rank, says so, and is tried again in an hour', async () => {
    await api.addFault({ target: 'google', path: 'searchText' });
    const shop = await newShop({ keywords: ['gyoza'], ranks: { gyoza: 3 } });
    expect((await shop.ranks()).keywords).toMatchObject([{ latest: null, attempt: 'failed' }]);

    await api.clearFaults();
    await pass(HOUR);
    expect((await shop.ranks()).keywords).toMatchObject([{ latest: { rank: 3 }, attempt: null }]);
  });

  test('a shop without a pin is searched for in its town', async () => {
    const ranks = { 'boiler repair Bristol': 33 };
    const shop = await newShop({
      language: 'en',
      keywords: ['boiler repair'],
      hasPin: false,
      ranks,
    });
    expect(await shop.keywords()).toMatchObject([{ rank: 33 }]);
  });
});

describe('mentions', () => {
  test('each assistant has its own rate, and the first run is free', async () => {
    fakeAssistants.script('自家製麺', {
      chatgpt: [NAMED],
      gemini: [NAMED, OTHERS_ONLY, OTHERS_ONLY],
    });
    const shop = await newShop({ keywords: ['自家製麺'] });
    const { keywords, quota } = await shop.mentions();
    expect(quota).toEqual({
      left: 20,
      renewsAt: '2026-01-31T15:00:00.000Z',
      coversWeeklyRuns: true,
    });
    expect(keywords[0].latest).toMatchObject({
      countsQuota: false,
      mentionRate: 4 / 9,
      results: [
        { assistant: 'chatgpt', mentionRate: 1 },
        { assistant: 'gemini', mentionRate: 1 / 3 },
        { assistant: 'aimode', mentionRate: 0 },
      ],
    });
  });

  test('a question names the keyword and the area, never the shop', async () => {
    await newShop({ language: 'es', timeZone: 'Europe/Madrid', keywords: ['tarta de queso'] });
    const { chatgpt, gemini, aimode } = fakeAssistants.lastBodies;
    for (const body of [chatgpt, gemini, aimode].map(each => JSON.stringify(each))) {
      expect(body).toMatch(/«tarta de queso» en Madrid|de Madrid .*«tarta de queso»/);
      expect(body).not.toContain('Suzuya');
    }
    expect(chatgpt).toMatchObject({
      store: false,
      tool_choice: 'required',
      tools: [{ user_location: { country: 'ES', city: 'Madrid', timezone: 'Europe/Madrid' } }],
    });
  });

  test('a call that fails or is cut off is not a "no"', async () => {
    fakeAssistants.script('shio ramen', {
      chatgpt: [NAMED, null, null],
      aimode: [null, NAMED, NAMED],
    });
    await api.addFault({ target: 'ai', path: '^/gemini' });
    const shop = await newShop({ keywords: ['shio ramen'] });
    expect((await shop.mentions()).keywords[0].latest).toMatchObject({
      mentionRate: 1,
      results: [{ answers: 1 }, { answers: 0, mentionRate: null }, { answers: 2 }],
    });
  });

  test('an unlinked shop is not measured', async () => {
    const shop = await newShop({ keywords: ['gyoza'] });
    await shop.owner.send('DELETE', `/shops/${shop.shopId}/link`, {});
    await pass(WEEK);
    const unmeasured = { obstacle: 'not_located', keywords: [{ previous: null, attempt: null }] };
    expect(await shop.ranks()).toMatchObject(unmeasured);
    expect(await shop.mentions()).toMatchObject(unmeasured);
    expect((await shop.start(shop.ids[0])).body.code).toBe('aio_not_located');
  });

  test('a shop with no town is not taken up again by every sweep', async () => {
    const listing = { storefrontAddress: { regionCode: 'JP' } };
    const shop = await newShop({ keywords: ['gyoza'], listing });
    await pass(HOUR);
    expect(await shop.mentions()).toMatchObject({ obstacle: 'not_located' });
    const starts = vi.spyOn(standIn.app.get(RunStarter), 'startDue');
    await pass(HOUR);
    expect(starts).not.toHaveBeenCalled();
  });

  test('a run whose job was lost is finished by the next sweep', async () => {
    const shop = await newShop({ keywords: ['gyoza'] });
    await database.repository(AioRunEntity).update({ shopId: shop.shopId }, { state: 'running' });
    expect((await shop.mentions()).keywords).toMatchObject([{ latest: null, attempt: 'running' }]);
    expect(await shop.start(shop.ids[0])).toMatchObject({
      status: 409,
      body: { code: 'aio_running' },
    });
    await api.settle();
    expect(await shop.runsOf(shop.ids[0])).toHaveLength(1);
  });
});

describe('the quota', () => {
  test('at 19 of 20, one of two simultaneous runs starts', async () => {
    const shop = await newShop({ keywords: ['gyoza', 'ramen'] });
    await shop.spend(19);
    const answers = await Promise.all(shop.ids.map(shop.start));
    expect(answers.map(({ status, body }) => body.code ?? status).sort()).toEqual([
      201,
      'aio_quota_spent',
    ]);
    expect((await shop.mentions()).quota.left).toBe(0);
  });

  test('a new keyword gets its free run with nothing left, but not again when re-added', async () => {
    const shop = await newShop();
    await shop.spend(20);
    const keywordId = await shop.add('京都 ギョーザ');
    expect(await shop.start(keywordId)).toMatchObject({
      status: 201,
      body: { countsQuota: false },
    });
    await finishJobs(standIn);

    await shop.owner.call(keywordsApi.remove, { keywordId });
    const retyped = await shop.add('京都ｷﾞｮｰｻﾞ');
    expect((await shop.start(retyped)).body.code).toBe('aio_quota_spent');
    await api.settle();
    expect(await shop.runsOf(retyped)).toHaveLength(1);
  });

  test('a failed run uses up neither the free run nor the quota', async () => {
    await api.addFault({ target: 'ai' });
    const shop = await newShop({ keywords: ['gyoza'] });
    expect((await shop.mentions()).keywords).toMatchObject([{ latest: null, attempt: 'failed' }]);
    await api.clearFaults();
    await pass(6 * HOUR);
    expect((await shop.mentions()).keywords).toMatchObject([
      { latest: { countsQuota: false }, attempt: null },
    ]);

    await api.addFault({ target: 'ai' });
    expect((await shop.start(shop.ids[0])).body.countsQuota).toBe(true);
    await finishJobs(standIn);
    expect(await shop.mentions()).toMatchObject({
      quota: { left: 20 },
      keywords: [{ attempt: 'failed' }],
    });
  });

  test('weekly runs count, go to the stalest keyword first, and resume in the shop’s next month', async () => {
    const shop = await newShop({ keywords: ['fresher', 'staler'] });
    const runCounts = async () =>
      (await Promise.all(shop.ids.map(shop.runsOf))).map(runs => runs.length);
    await pass(DAY);
    await shop.start(shop.ids[0]);
    await shop.spend(18);
    expect((await shop.mentions()).quota).toMatchObject({ left: 1, coversWeeklyRuns: false });

    await pass(WEEK);
    expect(await runCounts()).toEqual([2, 2]);
    await api.settle('2026-01-31T14:59Z');
    expect(await runCounts()).toEqual([2, 2]);
    await api.settle('2026-01-31T15:00Z');
    expect(await runCounts()).toEqual([3, 3]);
    expect((await shop.mentions()).quota).toMatchObject({ left: 18, coversWeeklyRuns: true });
  });

  test('it covers the weekly runs exactly until one too many is spent', async () => {
    // Two keywords, each due on the 12th, 19th and 26th.
    const shop = await newShop({ keywords: ['gyoza', 'ramen'] });
    await shop.spend(14);
    expect((await shop.mentions()).quota).toMatchObject({ left: 6, coversWeeklyRuns: true });
    await shop.spend(1);
    expect((await shop.mentions()).quota.coversWeeklyRuns).toBe(false);
  });

  test('2026-01-31T15:00Z is still January in Madrid', async () => {
    const shop = await newShop({ timeZone: 'Europe/Madrid' });
    await shop.spend(20);
    clock.hold(new Date('2026-01-31T15:00Z'));
    expect((await shop.mentions()).quota).toMatchObject({
      left: 0,
      renewsAt: '2026-01-31T23:00:00.000Z',
    });
  });
});

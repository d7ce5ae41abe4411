import { PgBoss } from 'pg-boss';
import { afterEach, describe, expect, test } from 'vitest';
import { keywordsApi, MAX_KEYWORDS } from '@shopbell/shared/api/keywords';
import { shopsApi } from '@shopbell/shared/api/shops';
import { MINUTE } from '@shopbell/shared/durations';
import { addTestStaff, addTestUser } from '../../../dev/stand-in/test-users';
import { ownStandIn } from '../../../test/helpers/stand-in';
import { Jobs } from '../common/jobs/jobs';
import { setupCompleted } from '../shops/shops.events';

const { api, standIn } = await ownStandIn();

afterEach(async () => {
  await standIn.app.get(PgBoss).drain();
  standIn.ai.reset();
});

/** A shop as it is during setup: not yet linked, and without reviews. */
async function newShop(fields = {}) {
  const owner = api.as((await addTestUser(standIn)).token);
  const { id: shopId } = await owner.call(shopsApi.create, {
    name: '京都ラーメン つばき',
    industry: 'restaurant',
    ...fields,
  });
  const list = async () => (await owner.call(keywordsApi.list, { shopId })).items;
  return {
    owner,
    shopId,
    list,
    texts: async () => (await list()).map(({ text }) => text),
    add: (text, rest = {}) => owner.attempt(keywordsApi.add, { shopId, text, ...rest }),
    change: ({ id }, changes) => owner.attempt(keywordsApi.update, { keywordId: id, ...changes }),
    completeSetup: () => owner.call(shopsApi.completeSetup, { shopId }),
  };
}

/** Runs `meanwhile` after `start` has got the model thinking, and before it answers. */
async function whileModelThinks(task, answer, start, meanwhile) {
  let release;
  standIn.ai.script(task, [new Promise(resolve => (release = resolve))]);
  const started = await start();
  await expect.poll(() => standIn.ai.requestsFor(task), { timeout: 30_000 }).not.toEqual([]);
  await meanwhile(started);
  release(answer);
  await api.settle();
}

const languages = ['ja', 'en', 'es', 'fr', 'de', 'it', 'pt', 'ko', 'zh-Hans', 'zh-Hant', 'th'];
const spelled = given => ({ ...Object.fromEntries(languages.map(lang => [lang, ''])), ...given });

describe('a shop’s keywords', () => {
  test('are added as typed, listed in order, paged, switched off and removed', async () => {
    const { owner, shopId, add, change, list, texts } = await newShop();
    const first = await add(' 京都\u3000つけ麺 ');
    expect(first).toMatchObject({
      status: 201,
      body: { text: '京都 つけ麺', lang: 'ja', usedInReplies: true },
    });
    await add('C++ (kids)');
    await add('1,000円ランチ');

    const page = await owner.call(keywordsApi.list, { shopId, limit: 2 });
    expect(page.items.map(({ text }) => text)).toEqual(['京都 つけ麺', 'C++ (kids)']);
    expect(await owner.call(keywordsApi.list, { shopId, cursor: page.nextCursor })).toMatchObject({
      items: [{ text: '1,000円ランチ' }],
      nextCursor: null,
    });
    expect((await owner.attempt(keywordsApi.list, { shopId, cursor: 'x' })).status).toBe(422);

    await change(first.body, { usedInReplies: false });
    expect((await change(first.body, {})).status).toBe(200);
    expect((await list()).map(each => each.usedInReplies)).toEqual([false, true, true]);
    await owner.call(keywordsApi.remove, { keywordId: first.body.id });
    expect(await texts()).toEqual(['C++ (kids)', '1,000円ランチ']);
  });

  test.each([
    ['es', 'postres caseros', 'es'],
    ['ja', '個室', 'ja'],
    ['ja', 'Wi-Fi完備', 'ja'],
    ['ja', 'vegan ramen', 'en'],
    ['en', '醤油ラーメン', 'ja'],
  ])('at a shop in %s, %s is taken to be in %s', async (language, text, lang) => {
    expect((await (await newShop({ language })).add(text)).body.lang).toBe(lang);
  });

  test.each(['', '\u200b', '!?', 'ramen, gyoza', '餃子、炒飯', 'ramen\ngyoza', 'あ'.repeat(61), 7])(
    'cannot include %j',
    async text => {
      expect(await (await newShop()).add(text)).toMatchObject({
        status: 422,
        body: { fields: { text: expect.any(String) } },
      });
    },
  );

  test('hold no twins, in any spelling, and one spelling per language', async () => {
    const { add, change } = await newShop();
    await add('京都 ギョーザ', { spellings: [{ lang: 'en', text: 'Kyoto gyoza' }] });
    const twin = { status: 409, body: { code: 'keyword_exists' } };
    expect(await add('京都ｷﾞｮｰｻﾞ')).toMatchObject(twin);
    expect(await add('ＫＹＯＴＯ gyoza')).toMatchObject(twin);

    const { body: other } = await add('焼き餃子');
    const respell = (...spellings) => change(other, { spellings });
    expect(await respell({ lang: 'fr', text: 'kyoto gyoza' })).toMatchObject(twin);
    expect((await respell({ lang: 'ja', text: '焼餃子' })).status).toBe(422);
    expect((await respell({ lang: 'fr', text: 'a' }, { lang: 'fr', text: 'b' })).status).toBe(422);
    expect((await respell({ lang: 'fr', text: 'a' }, { lang: 'de', text: 'a' })).status).toBe(200);
  });

  test('keep both rules under simultaneous adds', async () => {
    const { add, list } = await newShop();
    const statuses = async texts =>
      (await Promise.all(texts.map(text => add(text, { spellings: [] }))))
        .map(({ status }) => status)
        .sort();
    expect(await statuses(['Café', 'CAFÉ', 'cafe\u0301'])).toEqual([201, 409, 409]);
    await statuses(Array.from({ length: MAX_KEYWORDS - 2 }, (_, index) => `dish ${index}`));
    expect(await statuses(['one', 'two', 'three'])).toEqual([201, 422, 422]);
    expect(await list()).toHaveLength(MAX_KEYWORDS);
  });

  test('are read by staff, changed only by the owner, and hidden from strangers', async () => {
    const { shopId, add } = await newShop();
    const { body: keyword } = await add('つけ麺');
    const { token } = await addTestStaff(standIn, { shopId, permissions: ['posts'] });

    const statusesFor = caller =>
      Promise.all(
        ['list', 'add', 'update', 'remove', 'suggest'].map(async name => {
          const args = { shopId, keywordId: keyword.id, text: 'x' };
          return (await caller.attempt(keywordsApi[name], args)).status;
        }),
      );
    expect(await statusesFor(api.as(token))).toEqual([200, 403, 403, 403, 403]);
    expect(await statusesFor((await newShop()).owner)).toEqual([403, 403, 403, 403, 403]);
  });
});

describe('suggestions', () => {
  test('leave out categories, places, the name, repeats and what the shop has', async () => {
    const { owner, shopId, add } = await newShop();
    await add('自家製餃子');
    const unwanted = [
      'ラーメン',
      'ラーメン屋',
      '京都市',
      '中華レストラン',
      '京都ラーメン',
      '自家製 餃子',
    ];
    const malformed = ['', '炒飯、唐揚げ', '濃厚 '.repeat(30), '진한 국물'];
    standIn.ai.script('keyword_suggestions', [
      {
        generalTerms: ['中華レストラン'],
        keywords: [...unwanted, ...malformed, ' 濃厚スープ', '濃厚ｽｰﾌﾟ', '深夜営業'],
      },
    ]);
    expect(await owner.call(keywordsApi.suggest, { shopId })).toEqual({
      suggestions: ['濃厚スープ', '深夜営業'],
    });
  });

  test('fail with the reason when the model is down', async () => {
    const { owner, shopId } = await newShop();
    await api.addFault({ target: 'ai' });
    expect((await owner.attempt(keywordsApi.suggest, { shopId })).body.code).toBe('ai_unavailable');
  });
});

describe('spellings from the model', () => {
  test('arrive after adding, and after an outage too', async () => {
    const { add, list } = await newShop();
    await api.addFault({ target: 'ai' });
    expect((await add('自家製餃子')).body).toMatchObject({ spellings: [], spellingsPending: true });
    await api.settle();
    expect(await list()).toMatchObject([{ spellings: [], spellingsPending: false }]);

    await api.clearFaults();
    await api.settle(standIn.clock.after(6 * MINUTE));
    expect((await list())[0].spellings).toContainEqual({ lang: 'fr', text: 'gyozas maison' });
  });

  test('never replace a person’s, repeat another keyword, or stay in Japanese', async () => {
    const { add, change, list } = await newShop();
    await add('dumplings', { spellings: [] });
    const theirs = { lang: 'fr', text: 'raviolis grillés' };
    await whileModelThinks(
      'keyword_spellings',
      spelled({ fr: 'gyozas', en: 'Dumplings', de: '焼き餃子', es: 'gyozas a la plancha' }),
      () => add('焼き餃子'),
      ({ body }) => change(body, { spellings: [theirs] }),
    );
    const [, keyword] = await list();
    expect(keyword.spellings).toEqual([theirs, { lang: 'es', text: 'gyozas a la plancha' }]);

    await change(keyword, { spellings: [] });
    await api.settle(standIn.clock.after(60 * MINUTE));
    expect((await list())[1].spellings).toEqual([]);
  });

  test('correct the language that was presumed', async () => {
    const { add, list } = await newShop();
    expect((await add('gyozas maison')).body.lang).toBe('en');
    await api.settle();
    const [{ lang, spellings }] = await list();
    expect(lang).toBe('fr');
    expect(spellings).toContainEqual({ lang: 'en', text: 'homemade gyoza' });
    expect(spellings.map(each => each.lang)).not.toContain('fr');
  });
});

describe('a shop that ends setup', () => {
  test('without keywords gets three when the model is back, and only once', async () => {
    const { owner, shopId, completeSetup, list, texts } = await newShop({ language: 'es' });
    await api.addFault({ target: 'ai' });
    await completeSetup();
    await api.settle();
    expect(await texts()).toEqual([]);

    await api.clearFaults();
    await api.settle(standIn.clock.after(6 * MINUTE));
    expect(await texts()).toEqual(['gyozas caseras', 'ramen de shoyu', 'menú de temporada']);

    for (const { id } of await list()) await owner.call(keywordsApi.remove, { keywordId: id });
    await standIn.app.get(Jobs).publish(setupCompleted, { shopId });
    await api.settle(standIn.clock.after(60 * MINUTE));
    expect(await texts()).toEqual([]);
  });

  test('with a keyword of its own gets no others, even if it comes at the last moment', async () => {
    const early = await newShop();
    await early.add('つけ麺');
    await early.completeSetup();
    const late = await newShop();
    await whileModelThinks(
      'keyword_suggestions',
      { generalTerms: [], keywords: ['濃厚スープ'] },
      late.completeSetup,
      () => late.add('つけ麺'),
    );
    expect([await early.texts(), await late.texts()]).toEqual([['つけ麺'], ['つけ麺']]);
  });
});

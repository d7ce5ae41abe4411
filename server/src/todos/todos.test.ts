import { beforeEach, describe, expect, test } from 'vitest';
import { diagnosisApi } from '@shopbell/shared/api/diagnosis';
import { MAX_UNFINISHED_TODOS, todosApi } from '@shopbell/shared/api/todos';
import { DAY, MINUTE, WEEK } from '@shopbell/shared/durations';
import { ownStandIn } from '../../../test/helpers/stand-in';
import { ShopEntity } from '../shops/entities/shop.entity';

const { api, standIn } = await ownStandIn();
const { ai, clock, database } = standIn;

beforeEach(async () => {
  ai.reset();
  await database.repository(ShopEntity).deleteAll();
  clock.hold(new Date('2026-03-02T03:00Z'));
});

async function newShop(options) {
  const { owner, shopId } = await api.addShop({ displayLanguage: 'en', ...options });
  const findings = async () => (await owner.call(diagnosisApi.improvable, { shopId })).findings;
  const todos = async () => (await owner.call(todosApi.list, { shopId })).items;
  return {
    owner,
    shopId,
    findings,
    todos,
    found: async check => (await findings()).filter(finding => finding.check === check),
    todosFor: async check => (await todos()).filter(({ finding }) => finding?.check === check),
    plan: () => owner.call(todosApi.plan, { shopId }),
    build: async () => (await owner.attempt(todosApi.build, { shopId })).body,
    add: (title, more) => owner.attempt(todosApi.add, { shopId, title, ...more }),
    move: ({ id }, state) => owner.call(todosApi.update, { todoId: id, state }),
    async change(changes, wait = MINUTE) {
      await api.changeGoogle(shopId, changes);
      await api.settle(clock.after(wait));
    },
  };
}

describe('improvable items', () => {
  test('come from what Google has, and what it already has right is marked fixed', async () => {
    const shop = await newShop({
      keywords: ['gyoza', 'ramen', 'tsukemen'],
      ranks: { gyoza: 10, ramen: 11, tsukemen: null },
      reviews: [
        { externalId: 'a', stars: 5 },
        { externalId: 'b', stars: 4, reply: 'Thank you.' },
      ],
    });
    const states = (await shop.findings())
      .filter(each => !each.keyword)
      .map(({ check, fixed }) => [check, fixed]);
    expect(Object.fromEntries(states)).toEqual({
      unanswered: false,
      replyRate: false,
      hours: true,
      phone: true,
      description: false,
      menu: false,
      website: false,
      posts: false,
    });
    expect(await shop.found('replyRate')).toMatchObject([{ figure: 50 }]);
    expect(await shop.found('rank')).toMatchObject([
      { keyword: 'tsukemen', figure: null, fixed: false },
      { keyword: 'ramen', figure: 11, fixed: false },
      { keyword: 'gyoza', figure: 10, fixed: true },
    ]);

    await shop.change({
      listing: { website: 'https://example.com/' },
      menu: [{ name: 'Gyoza', price: 500 }],
    });
    expect(await shop.found('website')).toMatchObject([{ fixed: true }]);
    expect(await shop.found('menu')).toMatchObject([{ figure: 1, fixed: true }]);
  });

  test('a complaint counts once it recurs', async () => {
    ai.script('review_verdict', [
      {
        negativeWords: 'slow',
        praised: [],
        criticised: ['waiting'],
        reason: 'Slow',
        verdict: 'complaint',
      },
    ]);
    const shop = await newShop();
    const complain = externalId =>
      shop.change({ reviews: [{ externalId, stars: 2, comment: 'We waited for an hour.' }] });
    clock.hold(clock.after(MINUTE));
    await complain('a');
    expect(await shop.found('complaints')).toEqual([]);
    await complain('b');
    expect(await shop.found('complaints')).toMatchObject([
      { reviews: { criticised: 'waiting' }, figure: 2, fixed: false },
    ]);
  });

  test('a published post is recent for 14 days, and a draft is no post', async () => {
    const shop = await newShop();
    const { body } = await shop.owner.send('POST', `/shops/${shop.shopId}/posts`, {
      text: 'New today',
    });
    expect(await shop.found('posts')).toMatchObject([{ figure: null, fixed: false }]);
    await shop.owner.send('POST', `/posts/${body.id}/publish`, {});
    await api.settle();
    await api.settle(clock.after(14 * DAY));
    expect(await shop.found('posts')).toMatchObject([{ figure: 14, fixed: true }]);
    await api.settle(clock.after(DAY));
    expect(await shop.found('posts')).toMatchObject([{ figure: 15, fixed: false }]);
  });
});

describe('building', () => {
  test('gives each open item a to-do in the display language, the best return first', async () => {
    const shop = await newShop({ displayLanguage: 'es' });
    expect(await shop.build()).toEqual({ added: 4 });
    const { unfinished } = await shop.plan();
    expect(unfinished.map(({ effect }) => effect)).toEqual([3, 2, 2, 1]);
    expect(unfinished[0]).toMatchObject({
      title: 'Publica tu carta en Google',
      effort: 2,
      state: 'open',
      target: 'menu',
      result: null,
    });
  });

  test('again keeps progress and makes no twins, even twice at once', async () => {
    const shop = await newShop();
    await Promise.all([shop.build(), shop.build()]);
    const [first, , , last] = (await shop.plan()).unfinished;
    await shop.move(first, 'done');
    await shop.move(last, 'doing');

    await shop.change({ reviews: [{ externalId: 'a', stars: 5 }] });
    expect(await shop.build()).toEqual({ added: 2 });
    expect(await shop.build()).toEqual({ added: 0 });
    const { unfinished, doneCount } = await shop.plan();
    expect([doneCount, unfinished.length]).toEqual([1, 5]);
    expect(unfinished[0]).toMatchObject({ id: last.id, state: 'doing' });
  });

  test('a figure that the model makes up is never stored', async () => {
    const shop = await newShop();
    const proposal = (title, detail) => ({ title, detail, effect: 'high', effort: 'low' });
    const boast = proposal('Get ３０％ more calls', '');
    const boasts = {
      finding1: boast,
      finding2: boast,
      finding3: boast,
      finding4: proposal(' ', ''),
    };
    ai.script('todo_list', [
      boasts,
      { ...boasts, finding1: proposal('Describe the shop', 'It earns ¥50,000.') },
    ]);
    expect((await shop.build()).code).toBe('ai_unusable');
    await shop.build();
    expect(await shop.todos()).toMatchObject([{ title: 'Describe the shop', detail: '' }]);
  });

  test('an outage gives its error and no list', async () => {
    const shop = await newShop();
    await api.addFault({ target: 'ai' });
    expect((await shop.build()).code).toBe('ai_unavailable');
    expect(await shop.todos()).toEqual([]);
  });
});

describe('results', () => {
  test('what is fixed on Google finishes its to-do, whose result then stays', async () => {
    const shop = await newShop({ reviews: [{ externalId: 'a', stars: 5 }] });
    await shop.build();
    await shop.change({ reviews: [{ externalId: 'a', reply: 'Thank you.' }] }, WEEK);
    const fixed = { state: 'done', result: '1 → 0', finding: { fixed: true } };
    expect(await shop.todosFor('unanswered')).toMatchObject([fixed]);
    expect(await shop.todosFor('replyRate')).toMatchObject([{ result: '0% → 100%' }]);

    await shop.change({ reviews: [{ externalId: 'b', stars: 5 }] });
    await shop.build();
    expect(await shop.todosFor('unanswered')).toMatchObject([{ state: 'open' }, fixed]);
  });

  test('one that is done by hand follows its figure, and can be opened again', async () => {
    const shop = await newShop({ keywords: ['gyoza'], ranks: { gyoza: null } });
    await shop.build();
    const [todo] = await shop.todosFor('rank');
    expect(await shop.move(todo, 'done')).toMatchObject({
      result: '60+ → 60+',
      finding: { fixed: false },
    });
    await shop.change({ ranks: { gyoza: 6 } }, WEEK);
    expect(await shop.todosFor('rank')).toMatchObject([
      { result: '60+ → 6', finding: { fixed: true } },
    ]);

    await shop.move(todo, 'open');
    await shop.change({ ranks: { gyoza: 5 } }, WEEK);
    expect(await shop.todosFor('rank')).toMatchObject([{ state: 'open', result: null }]);
  });
});

describe('adding by hand', () => {
  test('one title is one to-do however it is typed, until it is done or deleted', async () => {
    const shop = await newShop();
    await Promise.all([shop.add('Print the QR sign'), shop.add(' print the ＱＲ sign ')]);
    const [todo, ...twins] = await shop.todos();
    expect(twins).toEqual([]);
    expect(todo).toMatchObject({ effect: 2, effort: 2, target: null, finding: null });

    expect((await shop.move(todo, 'done')).result).toBeNull();
    await shop.add('Print the QR sign', { target: 'surveys' });
    await shop.owner.call(todosApi.remove, { todoId: todo.id });
    expect(await shop.todos()).toMatchObject([{ state: 'open', target: 'surveys' }]);
  });

  test('the unfinished ones have a limit', async () => {
    const shop = await newShop();
    for (let count = 0; count < MAX_UNFINISHED_TODOS; count++) await shop.add(`Task ${count}`);
    expect(await shop.add('One more')).toMatchObject({
      status: 422,
      body: { code: 'too_many_todos' },
    });
  });
});

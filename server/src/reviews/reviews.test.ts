import { describe, expect, test } from 'vitest';
import { draftsApi } from '@shopbell/shared/api/drafts';
import { repliesApi } from '@shopbell/shared/api/replies';
import { reviewsApi } from '@shopbell/shared/api/reviews';
import { DAY } from '@shopbell/shared/durations';
import { numberedReviews, reviewsStandIn } from '../../../test/helpers/review-shop';
import { ReviewEntity } from './entities/review.entity';

const { standIn, shopWith } = await reviewsStandIn();

const daysAgo = days => standIn.clock.before(days * DAY).toISOString();

async function mixedShop() {
  const shop = await shopWith([
    {
      externalId: 'drafted',
      stars: 4,
      author: 'Émile',
      comment: 'Un très bon CAFÉ, vraiment.',
      createdAt: daysAgo(1),
    },
    { externalId: 'flagged', stars: 1, comment: '100% awful (never again)', createdAt: daysAgo(2) },
    {
      externalId: 'sent',
      stars: 1,
      comment: 'ﾗｰﾒﾝがぬるい',
      reply: '申し訳ありません。',
      createdAt: daysAgo(3),
    },
    { externalId: 'old', stars: 5, createdAt: daysAgo(31) },
  ]);
  const reviewId = await shop.idOf('drafted');
  await shop.owner.call(draftsApi.save, { reviewId, text: 'Merci !', version: 0 });
  await standIn.database.repository(ReviewEntity).update(reviewId, {
    translation: 'とても美味しいコーヒー',
    praised: ['quality'],
    criticised: ['price'],
  });
  return shop;
}

describe('the list', () => {
  test('gives each review the first state that holds', async () => {
    const { shopId, owner, idOf } = await mixedShop();
    await owner.call(draftsApi.save, {
      reviewId: await idOf('flagged'),
      text: 'Sorry.',
      version: 0,
    });
    expect((await owner.call(reviewsApi.list, { shopId })).items).toMatchObject([
      { replyState: 'drafted', hasDraft: true, createdAt: daysAgo(1) },
      { replyState: 'flagged', hasDraft: true, flagReason: 'one_star' },
      { replyState: 'sent', flagReason: null },
      { replyState: 'unanswered', hasDraft: false },
    ]);
  });

  test('applies its filters, alone and together', async () => {
    const shop = await mixedShop();
    for (const [query, expected] of [
      [{ filter: 'unanswered' }, ['drafted', 'flagged', 'old']],
      [{ filter: 'flagged' }, ['flagged']],
      [{ stars: 1 }, ['flagged', 'sent']],
      [{ lang: 'fr' }, ['drafted']],
      [{ praised: 'quality', criticised: 'price' }, ['drafted']],
      [{ criticised: 'quality' }, []],
      [{ since: daysAgo(2) }, ['drafted', 'flagged']],
      [{ filter: 'unanswered', stars: 1, search: 'awful' }, ['flagged']],
    ]) {
      expect(await shop.listed(query), JSON.stringify(query)).toEqual(expected);
    }
  });

  test('searches author, text and translation as text, whatever the case or width', async () => {
    const shop = await mixedShop();
    for (const [search, expected] of Object.entries({
      émile: ['drafted'],
      'ｂｏｎ　café': ['drafted'],
      ｺｰﾋｰ: ['drafted'],
      ラーメン: ['sent'],
      '%': ['flagged'],
      '(never': ['flagged'],
      _: [],
      '.*': [],
      '\\': [],
      '🍜': [],
    })) {
      expect(await shop.listed({ search }), search).toEqual(expected);
    }
  });

  test('pages through reviews of one instant without a gap or a repeat', async () => {
    const { shopId, owner } = await shopWith(numberedReviews(45, { createdAt: daysAgo(1) }));
    const ids = [];
    let cursor;
    do {
      const page = await owner.call(reviewsApi.list, { shopId, cursor });
      ids.push(...page.items.map(item => item.id));
      cursor = page.nextCursor;
    } while (cursor);
    expect([ids.length, new Set(ids).size]).toEqual([45, 45]);
  });

  test('refuses bad input by its field', async () => {
    const { shopId, owner } = await shopWith([]);
    const bad = {
      filter: 'none',
      stars: 6,
      limit: 101,
      cursor: 'x',
      since: '2026-02-30',
      lang: 'xx',
    };
    for (const [name, value] of Object.entries(bad)) {
      expect(await owner.attempt(reviewsApi.list, { shopId, [name]: value })).toMatchObject({
        status: 422,
        body: { fields: { [name]: expect.any(String) } },
      });
    }
  });
});

test('the summary and the queue set backlog older than 30 days apart', async () => {
  const { shopId, owner, summary, idOf } = await mixedShop();
  expect(await summary()).toEqual({
    counts: { all: 4, unanswered: 3, flagged: 1 },
    waiting: 2,
    draftsReady: 1,
    olderBacklog: 1,
    importing: null,
  });
  expect(await owner.call(reviewsApi.queue, { shopId, scope: 'waiting' })).toEqual({
    ids: [await idOf('drafted'), await idOf('flagged')],
    total: 2,
  });
  expect(await owner.call(reviewsApi.queue, { shopId, scope: 'olderBacklog' })).toEqual({
    ids: [await idOf('old')],
    total: 1,
  });
});

test('the detail names the language of the reason for a complaint', async () => {
  const { idOf, detail } = await mixedShop();
  await standIn.database
    .repository(ReviewEntity)
    .update(await idOf('flagged'), { complaintReason: '二度と来ないと書かれています。' });
  expect((await detail('flagged')).complaintReasonLang).toBe('ja');
  expect((await detail('old')).complaintReasonLang).toBeNull();
});

test("another shop's owner can neither read nor answer", async () => {
  const shop = await mixedShop();
  const stranger = (await shopWith([])).owner;
  const args = {
    shopId: shop.shopId,
    reviewId: await shop.idOf('sent'),
    scope: 'waiting',
    text: 'Hi',
  };
  for (const endpoint of Object.values({ ...reviewsApi, ...repliesApi })) {
    expect((await stranger.attempt(endpoint, args)).status, endpoint.path).toBe(403);
  }
});

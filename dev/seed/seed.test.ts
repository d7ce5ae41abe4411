import { beforeAll, expect, test } from 'vitest';
import { draftsApi } from '@shopbell/shared/api/drafts';
import { repliesApi } from '@shopbell/shared/api/replies';
import { reviewsApi } from '@shopbell/shared/api/reviews';
import { shopsApi } from '@shopbell/shared/api/shops';
import { ownStandIn } from '../../test/helpers/stand-in';
import { TEST_PASSWORD } from '../stand-in/test-logins';
import { anyShop } from './any-shop';
import { forGoogle, pastReviews } from './dated-reviews';
import { kyoto } from './kyoto/kyoto';
import { madrid } from './madrid/madrid';
import { seed } from './seed';

const { standIn, api } = await ownStandIn();

beforeAll(async () => {
  standIn.clock.hold(new Date('2026-05-20T03:00Z'));
  await seed(standIn);
});

async function open({ email }) {
  const login = { email, password: TEST_PASSWORD, deviceId: 'seed-test' };
  const owner = api.as((await api.send('POST', '/auth/login', login)).body.accessToken);
  const { items: shops } = await owner.call(shopsApi.list);
  const shopId = shops[0].id;
  const { ids } = await owner.call(reviewsApi.queue, { shopId, scope: 'waiting' });
  return {
    owner,
    shops,
    summary: await owner.call(reviewsApi.summary, { shopId }),
    waiting: await Promise.all(ids.map(reviewId => owner.call(repliesApi.detail, { reviewId }))),
  };
}

test.each([kyoto.phrasebook, madrid.phrasebook, anyShop])(
  'phrasebook %# answers each remark in its language',
  ({ praise, grievances }) => {
    for (const { remarks, answer } of [...praise, ...grievances]) {
      expect(Object.keys(answer)).toEqual(expect.arrayContaining(remarks.flatMap(Object.keys)));
    }
  },
);

test('every composed review of three stars or fewer says what went wrong', () => {
  for (const phrasebook of [kyoto.phrasebook, madrid.phrasebook, anyShop]) {
    const reviews = pastReviews(standIn.clock, 'any', { ...kyoto, phrasebook, reviewCount: 3000 });
    const unexplained = reviews.filter(
      ({ stars, lang, complaint }) => stars <= 3 && lang && !complaint,
    );
    expect(unexplained).toEqual([]);
  }
});

test('the ramen shop averages about 4.2 in seven languages, with no repeat in its first pages', () => {
  const reviews = pastReviews(standIn.clock, kyoto.shop.name, kyoto);
  const texts = reviews.slice(0, 40).flatMap(review => forGoogle(review).comment ?? []);

  expect(reviews.reduce((sum, { stars }) => sum + stars, 0) / reviews.length).toBeCloseTo(4.2, 1);
  expect(new Set(reviews.flatMap(({ lang }) => lang ?? [])).size).toBe(7);
  expect(new Set(texts).size).toBe(texts.length);
});

test.each([kyoto, madrid])(
  'the waiting reviews of $shop.name are judged, translated and drafted',
  async story => {
    const { summary, waiting } = await open(story);
    const { language } = story.shop;

    expect(summary.counts.all).toBe(story.reviewCount + story.waiting.length);
    expect(summary.olderBacklog).toBeGreaterThan(0);
    expect(waiting).toMatchObject(
      story.waiting.map(({ author, lang = language, translations, complaint }) => ({
        author,
        isComplaint: Boolean(complaint),
        translation: lang === language ? null : translations[language],
        draft: { lang },
      })),
    );
  },
);

test('a waiting draft has its written translation', async () => {
  const { owner, waiting } = await open(kyoto);

  for (const [index, { draft }] of kyoto.waiting.filter(review => review.draft).entries()) {
    const {
      id: reviewId,
      shopId,
      draft: { text },
    } = waiting[index];
    expect(await owner.call(draftsApi.translate, { shopId, reviewId, text, to: 'es' })).toEqual({
      text: draft.es,
    });
  }
});

test('seeding again keeps what was done, and rebuilds a Google that has forgotten the shop', async () => {
  const { owner, waiting } = await open(kyoto);
  const send = ({ id, draft }) => owner.call(repliesApi.send, { reviewId: id, text: draft.text });
  await send(waiting[0]);
  const { shops, summary } = await open(madrid);

  standIn.google.directory.locations.clear();
  await seed(standIn);

  expect(await send(waiting[1])).toMatchObject({ replyState: 'sent' });
  expect((await open(kyoto)).waiting).toEqual(waiting.slice(2));
  expect(await open(madrid)).toMatchObject({ shops, summary });
});

test.each([
  ['praise', { stars: 5, isComplaint: false }],
  ['mixed', { stars: 3, criticised: ['waiting'] }],
  ['complaint', { stars: 1, replyState: 'flagged' }],
  ['rating', { text: '' }],
])('the demo adds a %s review to every linked shop', async (kind, expected) => {
  const { externalId } = await api.control('POST', '/demo/review', { kind });

  for (const story of [kyoto, madrid]) {
    const added = (await open(story)).waiting.find(review => review.externalId === externalId);
    expect(added).toMatchObject({ ...expected, hasDraft: true });
  }
});

import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { postsApi } from '@shopbell/shared/api/posts';
import { DAY, HOUR, MINUTE, SECOND } from '@shopbell/shared/durations';
import { finishJobs, runSweeps } from '../../../dev/stand-in/settle';
import { addPostingShop, afterNoon, NOON } from '../../../test/helpers/posting-shop';
import { ownStandIn } from '../../../test/helpers/stand-in';
import { Settings } from '../common/config/settings';
import { GoogleError } from '../integrations/google/google-error';
import { GooglePosts } from '../integrations/google/google-posts';
import { ShopEntity } from '../shops/entities/shop.entity';

const { api, standIn } = await ownStandIn();
const google = standIn.app.get(GooglePosts);
const TEXT = 'Yuzu ramen is back for the spring.';
const LIVE = [{ summary: TEXT, state: 'LIVE' }];

const failCreates = (fault = {}) =>
  api.addFault({ target: 'google', method: 'POST', path: 'localPosts', ...fault });

/** Wraps the next call of one of the Google client's methods. */
function interceptOnce(method, around) {
  const real = GooglePosts.prototype[method];
  vi.spyOn(google, method).mockImplementationOnce((...args) =>
    around(() => real.apply(google, args)),
  );
}

/** What the real server would do at that time, without the sync that `settle` forces. */
function sweepAfter(milliseconds) {
  standIn.clock.hold(new Date(NOON + milliseconds));
  return runSweeps(standIn);
}

let shop;
beforeEach(async () => {
  standIn.clock.hold(new Date(NOON));
  shop = await addPostingShop(api);
  return () => standIn.database.repository(ShopEntity).delete(shop.shopId);
});

async function expectOnePublished() {
  expect(await shop.atGoogle()).toEqual(LIVE);
  expect(await shop.posts()).toMatchObject([{ text: TEXT, state: 'published', error: null }]);
}

describe('publishing now', () => {
  test('three taps at once make one post, with its address on Google', async () => {
    const postId = await shop.write(`  ${TEXT}\n`);
    expect(await shop.posts()).toMatchObject([{ state: 'draft', imageKind: 'none' }]);
    const answers = await Promise.all([1, 2, 3].map(() => shop.publish(postId)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    await finishJobs(standIn);
    await expectOnePublished();
    expect((await shop.posts())[0].externalUrl).toContain('google.com');
  });

  test('a 200 that says REJECTED is a rejection, and the reworded post replaces it', async () => {
    await api.changeGoogle(shop.shopId, { rejectPosts: true });
    const postId = await shop.post('Call 075-000-0000.');
    expect(await shop.posts('failed')).toMatchObject([{ state: 'rejected', externalUrl: null }]);
    expect(await shop.notices()).toEqual(['post_rejected']);

    await api.changeGoogle(shop.shopId, { rejectPosts: false });
    await shop.owner.call(postsApi.edit, { postId, text: TEXT });
    await api.settle();
    await shop.publish(postId);
    await api.settle();
    await expectOnePublished();
    expect(await shop.notices()).toEqual(['post_rejected']);
  });

  test('a night’s rejection that was dealt with is not announced in the morning', async () => {
    await api.changeGoogle(shop.shopId, { rejectPosts: true });
    await api.settle(afterNoon(11 * HOUR));
    await shop.owner.call(postsApi.remove, { postId: await shop.post(TEXT) });
    await api.settle(afterNoon(DAY));
    expect(await shop.notices()).toEqual([]);
  });

  test('a rejection that comes later is found unasked, and announced once', async () => {
    await shop.post(TEXT);
    await api.changeGoogle(shop.shopId, { posts: [{ summary: TEXT, state: 'REJECTED' }] });
    await sweepAfter(2 * MINUTE);
    expect(await shop.posts()).toMatchObject([{ state: 'rejected' }]);
    await api.settle();
    expect(await shop.notices()).toEqual(['post_rejected']);
  });

  test.each([
    ['google_refused', () => failCreates({ status: 400 })],
    ['google_unavailable', () => failCreates({ status: 429 })],
    ['link_broken', () => api.changeGoogle(shop.shopId, { revoked: true })],
  ])('%s fails the post and notifies, and a retry publishes it', async (error, cause) => {
    await cause();
    const postId = await shop.post(TEXT);
    expect(await shop.posts()).toMatchObject([{ state: 'failed', error, text: TEXT }]);
    expect(await shop.notices()).toEqual(['post_failed']);

    await api.clearFaults();
    await api.control('POST', `/shops/${shop.shopId}/relink`);
    await shop.publish(postId);
    await api.settle();
    await expectOnePublished();
  });
});

describe('scheduling', () => {
  test('9 min 59 s ahead is refused, and 10 min is published on time', async () => {
    const postId = await shop.write(TEXT);
    expect(await shop.publish(postId, afterNoon(10 * MINUTE - SECOND))).toMatchObject({
      status: 422,
      body: { fields: { scheduledAt: expect.stringContaining('10 minutes') } },
    });
    expect((await shop.publish(postId, afterNoon(10 * MINUTE))).body.state).toBe('scheduled');
    await api.settle(afterNoon(10 * MINUTE - SECOND));
    expect(await shop.atGoogle()).toEqual([]);
    await api.settle(afterNoon(10 * MINUTE));
    await expectOnePublished();
  });

  test('a post that was moved, unscheduled or deleted does not go out', async () => {
    const [moved, unscheduled, deleted] = [
      await shop.write('Soon.'),
      await shop.write('B'),
      await shop.write('C'),
    ];
    for (const postId of [moved, unscheduled, deleted]) await shop.publish(postId, afterNoon(HOUR));
    await shop.publish(moved, afterNoon(2 * HOUR));
    await shop.owner.call(postsApi.edit, { postId: moved, text: TEXT });
    await shop.owner.call(postsApi.unschedule, { postId: unscheduled });
    await shop.owner.call(postsApi.remove, { postId: deleted });
    await api.settle(afterNoon(HOUR));
    expect(await shop.atGoogle()).toEqual([]);
    await api.settle(afterNoon(2 * HOUR));
    expect(await shop.atGoogle()).toEqual(LIVE);
  });

  test('24 hours overdue is still published; a second more fails and notifies', async () => {
    await shop.publish(await shop.write(TEXT), afterNoon(HOUR));
    await shop.publish(await shop.write('Today only.'), afterNoon(HOUR - SECOND));
    await api.settle(afterNoon(25 * HOUR));
    expect(await shop.atGoogle()).toEqual(LIVE);
    expect(await shop.posts('failed')).toMatchObject([{ text: 'Today only.', error: 'overdue' }]);
    expect(await shop.notices()).toEqual(['post_failed']);
  });

  test('waits out a short outage, and gives up after an hour', async () => {
    await shop.publish(await shop.write('Unlucky.'), afterNoon(HOUR));
    await shop.publish(await shop.write(TEXT), afterNoon(2 * HOUR));
    await failCreates({ status: 429 });
    for (const minutes of [60, 65, 80, 120]) await sweepAfter(minutes * MINUTE);
    expect(await shop.posts('failed')).toMatchObject([{ text: 'Unlucky.' }]);
    await api.clearFaults();
    await sweepAfter(125 * MINUTE);
    expect(await shop.atGoogle()).toEqual(LIVE);
  });
});

describe('an unknown outcome', () => {
  test.each([true, false])('a 500 leaves one post (it had taken effect: %s)', async afterEffect => {
    await failCreates({ afterEffect, times: 1 });
    await shop.post(TEXT);
    await expectOnePublished();
    expect(await shop.notices()).toEqual([]);
  });

  test('nothing is sent again while the list cannot be read, and rewording is kept', async () => {
    await failCreates({ afterEffect: true, times: 1 });
    await api.addFault({ target: 'google', method: 'GET', path: 'localPosts', status: 404 });
    const postId = await shop.post(TEXT);
    await shop.owner.call(postsApi.edit, { postId, text: 'Reworded.' });
    await shop.publish(postId);
    await api.settle();
    await api.clearFaults();
    await api.settle();
    expect(await shop.atGoogle()).toEqual(LIVE);
    expect((await shop.posts()).map(({ state, text }) => `${state}: ${text}`).sort()).toEqual([
      'draft: Reworded.',
      `published: ${TEXT}`,
    ]);
  });

  test('a call that timed out is given time to arrive', async () => {
    let arrive;
    interceptOnce('create', create => {
      arrive = create;
      throw new GoogleError('unavailable', 'Timed out', { outcomeUnknown: true, unanswered: true });
    });
    await shop.post(TEXT);
    await sweepAfter(MINUTE);
    expect(await shop.atGoogle()).toEqual([]);
    await arrive();
    await sweepAfter(2 * MINUTE);
    await expectOnePublished();
  });

  test.each(['before', 'after'])(
    'a worker that dies just %s Google accepts leaves one post',
    async moment => {
      interceptOnce('create', async create => {
        if (moment === 'after') await create();
        throw new Error('The worker died');
      });
      await shop.publish(await shop.write(TEXT));
      await finishJobs(standIn);
      expect(await shop.posts()).toMatchObject([{ state: 'publishing' }]);
      await sweepAfter(2 * MINUTE);
      await expectOnePublished();
    },
  );

  test('a post that kills every worker does not stay in progress', async () => {
    const create = vi.spyOn(google, 'create').mockRejectedValue(new Error('The worker died'));
    onTestFinished(() => create.mockRestore());
    await shop.post(TEXT);
    for (let minutes = 2; minutes <= 16; minutes += 2) await sweepAfter(minutes * MINUTE);
    expect(await shop.posts()).toMatchObject([{ state: 'failed' }]);
  });

  test('an earlier post with the same text is not taken for the new one', async () => {
    await shop.post(TEXT);
    await failCreates({ times: 1 });
    await shop.post(TEXT);
    expect(await shop.atGoogle()).toHaveLength(2);
    expect(await shop.posts('published')).toHaveLength(2);
  });
});

describe('after publishing', () => {
  test('an edit, a photo and a deletion reach Google, or change nothing', async () => {
    const { id: imageId, url } = await shop.addPhoto();
    const postId = await shop.post('Yuzu ramne is back.', { imageId });
    expect(await shop.atGoogle()).toMatchObject([{ imageUrl: url }]);

    await api.addFault({ target: 'google', path: 'localPosts/' });
    expect((await shop.owner.attempt(postsApi.edit, { postId, text: TEXT })).status).toBe(502);
    expect((await shop.owner.attempt(postsApi.remove, { postId })).status).toBe(502);
    expect(await shop.posts()).toMatchObject([{ imageKind: 'photo', imageUrl: url }]);

    await api.clearFaults();
    await shop.owner.call(postsApi.edit, { postId, text: TEXT });
    await expectOnePublished();
    await shop.owner.call(postsApi.remove, { postId });
    expect([await shop.posts(), await shop.atGoogle()]).toEqual([[], []]);
  });

  test('a list that was read before a deletion does not bring the post back', async () => {
    const postId = await shop.post(TEXT);
    interceptOnce('listAll', async list => {
      const listed = await list();
      await shop.owner.call(postsApi.remove, { postId });
      return listed;
    });
    await api.settle();
    expect(await shop.posts()).toEqual([]);
  });

  test('one that a list skips stays, and one deleted on Google becomes a draft', async () => {
    await shop.post(TEXT);
    await api.changeGoogle(shop.shopId, { posts: [{ summary: TEXT, skipped: true }] });
    await api.settle();
    await expectOnePublished();
    await api.changeGoogle(shop.shopId, { posts: [{ summary: TEXT, deleted: true }] });
    await api.settle();
    expect(await shop.posts()).toMatchObject([{ state: 'draft', error: 'removed_on_google' }]);
  });
});

test('posts made on Google are listed, read-only, and dropped after 30 unread days', async () => {
  const { owner, shopId } = shop;
  const posts = Array.from({ length: 101 }, (_, age) => ({
    summary: `No. ${age}`,
    createdAt: afterNoon(-age * DAY),
  }));
  await api.changeGoogle(shopId, { posts });
  standIn.clock.hold(new Date(NOON + MINUTE));
  await owner.call(postsApi.refresh, { shopId });

  const { items, nextCursor: cursor } = await owner.call(postsApi.list, { shopId, limit: 100 });
  expect(items[0]).toMatchObject({ text: 'No. 0', state: 'external' });
  expect((await owner.call(postsApi.list, { shopId, cursor })).items).toMatchObject([
    { text: 'No. 100' },
  ]);
  expect((await shop.publish(items[0].id)).status).toBe(409);

  await api.changeGoogle(shopId, { revoked: true });
  await api.settle(afterNoon(31 * DAY));
  expect(await shop.posts()).toEqual([]);
});

test('lists are read within a tenth of Google’s budget, and each shop gets its turn', async () => {
  for (const { shopId } of [await addPostingShop(api), await addPostingShop(api)])
    onTestFinished(() => standIn.database.repository(ShopEntity).delete(shopId));
  const settings = standIn.app.get(Settings);
  const { GOOGLE_REQUESTS_PER_MINUTE } = settings;
  onTestFinished(() => void Object.assign(settings, { GOOGLE_REQUESTS_PER_MINUTE }));
  settings.GOOGLE_REQUESTS_PER_MINUTE = 20;

  const reads = vi.spyOn(google, 'listAll').mockClear();
  await sweepAfter(6 * HOUR);
  expect(reads).toHaveBeenCalledTimes(2);
  await sweepAfter(6 * HOUR + MINUTE);
  expect(new Set(reads.mock.calls.map(([access]) => access.locationId)).size).toBe(3);
});

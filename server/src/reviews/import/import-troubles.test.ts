import { describe, expect, test, vi } from 'vitest';
import { reviewsApi } from '@shopbell/shared/api/reviews';
import { shopsApi } from '@shopbell/shared/api/shops';
import { DAY, HOUR, MINUTE } from '@shopbell/shared/durations';
import { finishJobs } from '../../../../dev/stand-in/settle';
import { numberedReviews, reviewsStandIn } from '../../../../test/helpers/review-shop';
import { linkTroubled } from '../../link/link.events';
import { firstImportEnded, ratingsChanged } from '../reviews.events';
import { RefreshAllowance } from './refresh-allowance';

const { api, standIn, shopWith, passTime, published, watchRequests } = await reviewsStandIn();

const linkStateOf = async ({ owner, shopId }) =>
  (await owner.call(shopsApi.read, { shopId })).linkState;

async function passRetries(count) {
  for (let retry = 0; retry < count; retry++) await passTime(2 ** retry * MINUTE);
}

describe('a full import', () => {
  test('ends without pages that keep failing, and asks for them again a day later', async () => {
    await api.addFault({ target: 'google', path: 'pageToken=from-100' });
    const shop = await shopWith(numberedReviews(120));
    await passRetries(4);
    expect((await shop.summary()).importing).toEqual({ imported: 100, total: 120 });
    await passTime(16 * MINUTE);
    expect(await shop.summary()).toMatchObject({ counts: { all: 100 }, importing: null });

    await api.clearFaults();
    await passTime(DAY);
    expect((await shop.summary()).counts.all).toBe(120);
    expect(published(firstImportEnded)).toHaveLength(1);
  });

  test('leaves the rating goal alone when only its first page would reach it', async () => {
    const shop = await shopWith([{ externalId: 'first', stars: 4 }]);
    await shop.changeAtGoogle(
      ...numberedReviews(100).map((review, index) => ({
        ...review,
        stars: index < 50 ? 3 : 5,
        createdAt: '2026-01-01T00:00:00Z',
      })),
    );
    await api.addFault({ target: 'google', path: 'pageToken', status: 404, times: 1 });
    await passTime(2 * MINUTE);
    expect((await shop.summary()).counts.all).toBe(51);
    await passTime(MINUTE);
    expect((await shop.summary()).counts.all).toBe(101);
    expect((await shop.owner.call(shopsApi.read, { shopId: shop.shopId })).ratingGoal).toBe(4.1);
    expect(published(ratingsChanged)).toHaveLength(2);
  });

  test('outwaits an outage of the whole list', async () => {
    await api.addFault({ target: 'google', path: 'pageToken=from-100', status: 404, times: 1 });
    const shop = await shopWith(numberedReviews(120));
    await api.addFault({ target: 'google', path: '/reviews$', status: 404 });
    await passRetries(6);
    expect((await shop.summary()).importing).toEqual({ imported: 100, total: 120 });
  });

  test('gets past a review that Google never answers for, and keeps it', async () => {
    const shop = await shopWith(numberedReviews(3));
    await api.addFault({ target: 'google', path: '/reviews/r0$', status: 400 });
    await shop.changeAtGoogle({ externalId: 'r0', deleted: true });
    await passTime(2 * MINUTE);
    await passRetries(5);

    await shop.changeAtGoogle({ externalId: 'r1', deleted: true });
    await passTime(2 * MINUTE);
    await passRetries(5);
    expect(await shop.listed()).toEqual(['r2', 'r0']);
  });
});

test('the link stalls after six hours of failures, says so once, and recovers', async () => {
  const shop = await shopWith(numberedReviews(1));
  const { shopId, owner } = shop;
  await api.addFault({ target: 'google', path: '/reviews$', status: 404 });
  expect((await owner.attempt(reviewsApi.refresh, { shopId })).status).toBe(502);

  await passTime(6 * HOUR - 2 * MINUTE);
  expect(await linkStateOf(shop)).toBe('linked');
  await passTime(2 * MINUTE);
  expect(await linkStateOf(shop)).toBe('stalled');
  await passTime(2 * MINUTE);
  expect(published(linkTroubled)).toHaveLength(1);

  await api.clearFaults();
  await passTime(2 * MINUTE);
  expect(await linkStateOf(shop)).toBe('linked');
});

describe('a 403 from Google', () => {
  test('breaks the link at the next poll, says so once, and mends when access is back', async () => {
    const shop = await shopWith([]);
    await api.addFault({ target: 'google', path: '/reviews', status: 403 });
    await passTime(2 * MINUTE);
    expect(await linkStateOf(shop)).toBe('broken');
    // Long enough for a token refresh, whose success proves nothing about the location.
    await passTime(2 * HOUR);
    expect(await linkStateOf(shop)).toBe('broken');
    expect(published(linkTroubled)).toHaveLength(1);

    await shop.changeAtGoogle({ externalId: 'missed' });
    await api.clearFaults();
    await passTime(HOUR);
    expect([await linkStateOf(shop), await shop.listed()]).toEqual(['linked', ['missed']]);
  });

  test.each([
    { kind: 'lasts', state: 'broken' },
    { kind: 'passes', times: 1, state: 'linked' },
  ])('met by a person leaves the link $state if it $kind', async ({ times, state }) => {
    const shop = await shopWith([]);
    await api.addFault({ target: 'google', path: '/reviews', status: 403, times });
    expect((await shop.owner.attempt(reviewsApi.refresh, { shopId: shop.shopId })).status).toBe(
      409,
    );
    await finishJobs(standIn);
    expect(await linkStateOf(shop)).toBe(state);
  });
});

test('a refresh past its allowance answers what is stored, without asking Google', async () => {
  const shop = await shopWith(numberedReviews(2));
  vi.spyOn(standIn.app.get(RefreshAllowance), 'take').mockResolvedValue(false);
  const requests = watchRequests();
  expect([(await shop.refresh()).counts.all, requests]).toEqual([2, []]);
});

test('a review is new even if the stand-in’s clock was set back to before the link', async () => {
  const shop = await shopWith([]);
  await api.settle(standIn.clock.before(30 * DAY));
  await shop.changeAtGoogle({ externalId: 'new' });
  await passTime(2 * MINUTE);
  expect(await shop.detail('new')).toMatchObject({ isBacklog: false, replyState: 'drafted' });
});

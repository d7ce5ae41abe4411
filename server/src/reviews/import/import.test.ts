import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { draftsApi } from '@shopbell/shared/api/drafts';
import { linkApi } from '@shopbell/shared/api/link';
import { DAY, MINUTE } from '@shopbell/shared/durations';
import { finishJobs } from '../../../../dev/stand-in/settle';
import { numberedReviews, reviewsStandIn } from '../../../../test/helpers/review-shop';
import { Settings } from '../../common/config/settings';
import { ReviewEntity } from '../entities/review.entity';
import {
  firstImportEnded,
  ratingsChanged,
  reviewArrived,
  reviewEdited,
  reviewFlagged,
} from '../reviews.events';

const { api, standIn, shopWith, passTime, published, watchRequests, holdAnswer } =
  await reviewsStandIn();

const french = {
  externalId: 'fr',
  stars: 4,
  author: 'Camille',
  comment: 'Très bon bouillon, nous reviendrons.',
};

describe('the first import', () => {
  test('keeps the original text, its language and any reply', async () => {
    const shop = await shopWith([
      {
        ...french,
        translation: 'Very good broth, we will be back.',
        reply: 'Merci !',
        repliedAt: '2026-03-09T00:00:00Z',
      },
      { externalId: 'han', comment: '最高' },
      { externalId: 'stars', author: null },
    ]);
    expect(await shop.detail('fr')).toMatchObject({
      text: french.comment,
      lang: 'fr',
      replyState: 'sent',
      replyText: 'Merci !',
      repliedBy: null,
      repliedAt: '2026-03-09T00:00:00.000Z',
    });
    expect(await shop.detail('han')).toMatchObject({ lang: 'ja', replyState: 'unanswered' });
    expect(await shop.detail('stars')).toMatchObject({ text: '', author: '', lang: 'ja' });
  });

  test('shows its progress when page 7 of 13 fails, then resumes there and ends with 640', async () => {
    await api.addFault({ target: 'google', path: 'pageToken=from-300' });
    const shop = await shopWith(numberedReviews(640));
    expect((await shop.summary()).importing).toEqual({ imported: 300, total: 640 });
    expect([published(firstImportEnded), published(ratingsChanged)]).toEqual([[], []]);

    await api.clearFaults();
    const requests = watchRequests();
    await passTime(MINUTE);
    expect(requests).toHaveLength(7);
    await api.settle();
    expect(await shop.summary()).toMatchObject({ counts: { all: 640 }, importing: null });
    expect(published(firstImportEnded)).toHaveLength(1);
    expect(published(ratingsChanged)).toHaveLength(1);
  });

  test('starts again from the first page when Google refuses its page token', async () => {
    await api.addFault({ target: 'google', path: 'pageToken=from-100', status: 400, times: 1 });
    const shop = await shopWith(numberedReviews(120));
    const requests = watchRequests();
    await passTime(MINUTE);
    expect(requests).toHaveLength(3);
    expect(await shop.summary()).toMatchObject({ counts: { all: 120 }, importing: null });
  });

  test('flags backlog in silence, and announces only later reviews, once', async () => {
    const complaint = { stars: 2, comment: 'The soup was cold.' };
    const shop = await shopWith([
      { externalId: 'one', stars: 1 },
      { externalId: 'two', ...complaint },
      { externalId: 'mute', stars: 2 },
    ]);
    expect(await shop.detail('one')).toMatchObject({
      isBacklog: true,
      flagReason: 'one_star',
      isComplaint: false,
    });
    expect(await shop.detail('two')).toMatchObject({ flagReason: 'complaint', isComplaint: true });
    expect(await shop.detail('mute')).toMatchObject({ flagReason: null, isComplaint: false });

    await shop.changeAtGoogle({ externalId: 'new', stars: 1 });
    await api.settle();
    await api.settle();
    const about = { shopId: shop.shopId, reviewId: await shop.idOf('new') };
    expect([published(reviewArrived), published(reviewFlagged)]).toEqual([[about], [about]]);
  });
});

describe('polling', () => {
  test('costs an unchanged shop one request every two minutes', async () => {
    await shopWith(numberedReviews(120, { createdAt: '2026-03-01T00:00:00Z' }));
    const requests = watchRequests();
    const counts = [];
    for (let minute = 0; minute < 4; minute++) {
      await passTime(MINUTE);
      counts.push(requests.length);
    }
    expect(counts).toEqual([0, 1, 1, 2]);
  });

  test('brings a new review in one request, and more than a page of them too', async () => {
    const shop = await shopWith(numberedReviews(120));
    const requests = watchRequests();
    await shop.changeAtGoogle(french);
    await passTime(2 * MINUTE);
    expect([requests.length, (await shop.listed())[0]]).toEqual([1, 'fr']);

    await shop.changeAtGoogle(...numberedReviews(60, { reply: 'Thank you!' }));
    await passTime(2 * MINUTE);
    expect((await shop.summary()).counts).toMatchObject({ all: 121, unanswered: 61 });
  });

  test('gives every shop its turn when the budget is short', async () => {
    for (let count = 0; count < 3; count++) await shopWith([]);
    const settings = standIn.app.get(Settings);
    const { GOOGLE_REQUESTS_PER_MINUTE } = settings;
    onTestFinished(() => void Object.assign(settings, { GOOGLE_REQUESTS_PER_MINUTE }));
    settings.GOOGLE_REQUESTS_PER_MINUTE = 2;

    const requests = watchRequests();
    for (let turn = 0; turn < 3; turn++) await passTime(2 * MINUTE);
    expect([requests.length, new Set(requests).size]).toEqual([3, 3]);
  });

  test('serves other shops while one is slow and one is broken', async () => {
    const [broken, ...shops] = [await shopWith([]), await shopWith([]), await shopWith([])];
    await api.changeGoogle(broken.shopId, { revoked: true });
    await api.settle();
    for (const shop of shops) await shop.changeAtGoogle(french);

    const slow = holdAnswer('listPage');
    const polling = passTime(2 * MINUTE);
    await slow.answered;
    await vi.waitUntil(() => published(reviewArrived).length === 1, { timeout: 20_000 });
    slow.release();
    await polling;
    expect(published(reviewArrived)).toHaveLength(2);
  });

  test('imports a review once when refreshes race', async () => {
    const shop = await shopWith([]);
    await shop.changeAtGoogle(french);
    const summaries = await Promise.all([shop.refresh(), shop.refresh(), shop.refresh()]);
    expect(summaries.map(({ counts }) => counts.all)).toEqual([1, 1, 1]);
    expect(published(reviewArrived)).toHaveLength(1);
  });
});

describe('changes at Google', () => {
  test('an edit raises the version, clears what was made from the old text, and may flag', async () => {
    const shop = await shopWith([french]);
    await standIn.database.repository(ReviewEntity).update(await shop.idOf('fr'), {
      verdict: 'clear',
      praised: ['quality'],
      translation: 'とても美味しい',
    });
    await api.addFault({ target: 'ai', status: 400 });
    await shop.changeAtGoogle({
      externalId: 'fr',
      stars: 1,
      comment: 'The second visit was a disaster.',
    });
    await shop.refresh();
    expect(await shop.detail('fr')).toMatchObject({
      version: 2,
      lang: 'en',
      praised: [],
      translation: null,
      isComplaint: true,
      flagReason: 'one_star',
    });
    expect([published(reviewEdited).length, published(ratingsChanged).length]).toEqual([1, 2]);
  });

  test('a new form of translation, a new name and replies are no edits', async () => {
    const shop = await shopWith([{ ...french, translation: 'Very good broth.' }]);
    await api.changeGoogle(shop.shopId, { quirks: { translationForm: 'originalFirst' } });
    for (const reply of ['Merci !', 'Merci beaucoup !', null]) {
      await shop.changeAtGoogle({ externalId: 'fr', author: 'Camille M.', reply });
      await shop.refresh();
      expect(await shop.detail('fr')).toMatchObject({
        version: 1,
        author: 'Camille M.',
        replyText: reply,
        replyState: reply ? 'sent' : 'unanswered',
      });
    }
    expect(published(reviewEdited)).toEqual([]);
  });

  test('a slow page does not undo a newer edit', async () => {
    const shop = await shopWith([french]);
    const slow = holdAnswer('listPage');
    const stale = shop.refresh();
    await slow.answered;
    await shop.changeAtGoogle({ externalId: 'fr', stars: 5 });
    await shop.refresh();
    slow.release();
    await stale;
    expect(await shop.detail('fr')).toMatchObject({ stars: 5, version: 2 });
  });

  test('the weekly import finds a reply that no poll shows', async () => {
    const shop = await shopWith(numberedReviews(60), { quirks: { replyMovesUpdateTime: false } });
    await shop.changeAtGoogle({ externalId: 'r0', reply: 'Thank you!' });
    await passTime(7 * DAY - MINUTE);
    expect((await shop.detail('r0')).replyState).toBe('unanswered');
    await passTime(MINUTE);
    expect((await shop.detail('r0')).replyState).toBe('sent');
  });

  test('a review is deleted only when its own GET says so, and can come back', async () => {
    const shop = await shopWith(numberedReviews(60));
    await shop.changeAtGoogle(
      { externalId: 'r0', skipped: true },
      { externalId: 'r1', deleted: true },
      ...numberedReviews(60).slice(2),
    );
    await api.addFault({ target: 'google', path: '/reviews/r1$' });
    await passTime(2 * MINUTE);
    expect((await shop.summary()).counts.all).toBe(60);

    await api.clearFaults();
    await passTime(2 * MINUTE);
    expect((await shop.summary()).counts.all).toBe(59);
    expect([(await shop.detail('r0')).deleted, (await shop.detail('r1')).deleted]).toEqual([
      false,
      true,
    ]);

    await shop.changeAtGoogle({ externalId: 'r1', deleted: false });
    expect((await shop.refresh()).counts.all).toBe(60);
  });
});

describe('retention', () => {
  test('blanks content 30 days after unlinking, and its return is no edit unless it changed', async () => {
    const shop = await shopWith([french, { ...french, externalId: 'edited' }]);
    const { shopId, owner } = shop;
    await owner.call(draftsApi.save, {
      reviewId: await shop.idOf('fr'),
      text: 'Merci',
      version: 0,
    });
    await owner.call(linkApi.unlink, { shopId });
    await passTime(30 * DAY - MINUTE);
    expect((await shop.detail('fr')).text).toBe(french.comment);
    await passTime(MINUTE);
    expect(await shop.detail('fr')).toMatchObject({
      text: '',
      author: '',
      stars: 4,
      draft: { text: 'Merci' },
    });

    await shop.changeAtGoogle({ externalId: 'edited', comment: 'Moins bon cette fois.' });
    await api.control('POST', `/shops/${shopId}/relink`, {});
    await finishJobs(standIn);
    expect(await shop.detail('fr')).toMatchObject({
      text: french.comment,
      author: 'Camille',
      version: 1,
    });
    expect(published(reviewEdited)).toEqual([{ shopId, reviewId: await shop.idOf('edited') }]);
  });

  test('leaves a linked shop alone', async () => {
    const shop = await shopWith([french]);
    for (let week = 0; week < 5; week++) await passTime(7 * DAY);
    expect((await shop.detail('fr')).text).toBe(french.comment);
  });
});

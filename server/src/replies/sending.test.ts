import { describe, expect, test, vi } from 'vitest';
import { MINUTE } from '@shopbell/shared/durations';
import { addTestStaff, addTestUser } from '../../../dev/stand-in/test-users';
import { numberedReviews, reviewsStandIn } from '../../../test/helpers/review-shop';
import { reviewToAnswer, THANKS } from '../../../test/helpers/review-to-answer';
import { AccessTokens } from '../accounts/access-tokens';
import { AgencyEntity } from '../accounts/entities/agency.entity';
import { ProxySessionEntity } from '../access/entities/proxy-session.entity';
import { replyRejected, reviewEdited } from '../reviews/reviews.events';
import { ShopEntity } from '../shops/entities/shop.entity';
import { WriteLog } from './write-log';

const world = await reviewsStandIn();
const { api, standIn, google, passTime, published, holdAnswer, watchRequests } = world;
const { app, database, clock } = standIn;

const conflict = (code, details = {}) => ({ status: 409, body: { code, details } });

async function staffOf(shopId) {
  const { token } = await addTestStaff(standIn, { shopId, permissions: ['reviews'] });
  return api.as(token);
}

async function proxyInto(shopId) {
  const createdAt = clock.now();
  const agency = await database.repository(AgencyEntity).save({ name: 'Agency', createdAt });
  await database.repository(ShopEntity).update(shopId, { agencyId: agency.id });
  const user = await addTestUser(standIn, { role: 'agency', agencyId: agency.id });
  const tokens = app.get(AccessTokens);
  const { sessionId } = tokens.read(user.token);
  const proxy = await database
    .repository(ProxySessionEntity)
    .save({ sessionId, shopId, lastUsedAt: createdAt });
  return { ...user, client: api.as(tokens.issue({ sessionId, proxyId: proxy.id })) };
}

describe('sending', () => {
  test('publishes exactly the text on screen, and an import keeps it and its sender', async () => {
    const review = await reviewToAnswer(world);
    const text = ' Merci <Camille> & à bientôt 🍜\r\n\nL’équipe\n';
    const sent = {
      replyState: 'sent',
      replyText: text,
      repliedBy: 'user',
      repliedByEmail: review.email,
      sending: false,
      draft: { text },
    };
    expect(await review.send({ text, reviewVersion: 1 })).toMatchObject({
      status: 200,
      body: sent,
    });
    await review.changeAtGoogle({ replyTranslation: 'Thank you, Camille' });
    await api.settle();
    expect(await review.detail()).toMatchObject(sent);
    expect(await review.written()).toEqual([text]);
  });

  test('refuses blank text and 4,098 bytes, and takes 4,096', async () => {
    const review = await reviewToAnswer(world);
    for (const text of ['', ' \n　', 'あ'.repeat(1366)])
      expect((await review.send({ text })).status).toBe(422);
    const longest = `${'あ'.repeat(1365)}!`;
    await review.send({ text: longest });
    expect(await review.written()).toEqual([longest]);
  });

  test.each([
    [
      'another reply',
      { reply: 'Merci.' },
      'already_answered',
      { replyText: 'Merci.', repliedBy: null },
    ],
    [
      'a pending reply',
      { reply: 'Merci.', replyModeration: 'pending' },
      'already_answered',
      { replyModeration: 'pending' },
    ],
    ['other stars', { stars: 1 }, 'review_changed', { stars: 1, version: 2 }],
    ['other text', { comment: 'Décevant.' }, 'review_changed', { text: 'Décevant.', version: 2 }],
    ['no review', { deleted: true }, 'review_deleted', { deleted: true }],
  ])('stops on finding %s at Google, and keeps the draft', async (_, change, code, shown) => {
    const review = await reviewToAnswer(world);
    await review.changeAtGoogle(change);
    expect(await review.send()).toMatchObject(
      conflict(code, { ...shown, sending: false, sendFailure: null, draft: { text: THANKS } }),
    );
    expect(await review.written()).toEqual([]);
    expect(published(reviewEdited)).toHaveLength(code === 'review_changed' ? 1 : 0);
  });

  test('refuses a reply to an old version, and takes one to the new', async () => {
    const review = await reviewToAnswer(world);
    await review.changeAtGoogle({ stars: 3 });
    await api.settle();
    expect(await review.send({ reviewVersion: 1 })).toMatchObject(conflict('review_changed'));
    expect((await review.send({ reviewVersion: 2 })).status).toBe(200);
  });

  test("logs a proxy's write under the agency user", async () => {
    const review = await reviewToAnswer(world);
    const { client, userId, email } = await proxyInto(review.shopId);
    expect((await review.send({}, client)).body).toMatchObject({ repliedByEmail: email });
    expect(await review.logged()).toMatchObject([{ state: 'done', repliedByUserId: userId }]);
  });

  test('lets autopilot think again at the last moment', async () => {
    const review = await reviewToAnswer(world);
    const assertWanted = () => Promise.reject(new Error('Turned off'));
    await expect(review.sendAsAutopilot({ assertWanted })).rejects.toThrow('Turned off');
    expect(await review.detail()).toMatchObject({ replyState: 'unanswered', sending: false });
    expect(await app.get(WriteLog).wasEverAnswered(review.reviewId)).toBe(false);

    await review.sendAsAutopilot();
    expect(await review.detail()).toMatchObject({ repliedBy: 'autopilot', repliedByEmail: null });
    expect(await review.written()).toHaveLength(1);
  });
});

describe('races', () => {
  test('two taps, a staff member and autopilot at once give one write', async () => {
    const review = await reviewToAnswer(world);
    const staff = await staffOf(review.shopId);
    await Promise.allSettled([
      review.send(),
      review.send(),
      review.send({ text: 'Merci à vous.' }, staff),
      review.sendAsAutopilot(),
    ]);
    expect(await review.written()).toEqual([(await review.detail()).replyText]);
  });

  test('a second sender is turned away, and the same text later counts as sent', async () => {
    const review = await reviewToAnswer(world);
    const staff = await staffOf(review.shopId);
    const read = holdAnswer('get');
    const first = review.send();
    await read.answered;
    expect(await review.send({}, staff)).toMatchObject(
      conflict('send_in_progress', { sending: true }),
    );
    read.release();
    await first;
    expect(await review.send({}, staff)).toMatchObject({
      status: 200,
      body: { repliedByEmail: review.email },
    });
    expect(await review.written()).toEqual([THANKS]);
  });

  test('a page read before the reply does not undo it', async () => {
    const review = await reviewToAnswer(world);
    const page = holdAnswer('listPage');
    const refreshing = review.refresh();
    await page.answered;
    await review.send();
    page.release();
    await refreshing;
    expect(await review.detail()).toMatchObject({ replyText: THANKS, repliedBy: 'user' });
  });

  test('nor does a listing that lags behind it', async () => {
    const listPage = vi.spyOn(google, 'listPage');
    const review = await reviewToAnswer(world);
    await review.send();
    listPage.mockReturnValueOnce(listPage.mock.results[0].value);
    await review.refresh();
    expect(await review.detail()).toMatchObject({ replyText: THANKS, repliedBy: 'user' });
  });
});

describe('moderation', () => {
  test('is followed beyond the first page until a rejection, which a rewrite replaces', async () => {
    const review = await reviewToAnswer(world, { replyModeration: 'pending' });
    expect((await review.send()).body).toMatchObject({
      replyState: 'sent',
      replyModeration: 'pending',
    });
    await api.changeGoogle(review.shopId, {
      quirks: { replyMovesUpdateTime: false },
      reviews: numberedReviews(50, { createdAt: '2026-01-01T00:00:00Z' }),
    });
    await passTime(2 * MINUTE);

    await review.changeAtGoogle({ replyModeration: 'rejected', replyViolation: 'OFF_TOPIC' });
    await passTime(2 * MINUTE);
    expect(await review.detail()).toMatchObject({
      replyState: 'failed',
      replyText: THANKS,
      replyViolation: 'OFF_TOPIC',
    });
    const requests = watchRequests();
    await passTime(10 * MINUTE);
    expect([requests.length, published(replyRejected).length]).toEqual([1, 1]);

    await review.send({ text: 'Merci pour votre avis.' });
    expect(await review.written()).toEqual([THANKS, 'Merci pour votre avis.']);
  });

  test('a rejection in the answer itself fails the review and is announced once', async () => {
    const review = await reviewToAnswer(world, { replyModeration: 'rejected' });
    expect((await review.send()).body).toMatchObject({
      replyState: 'failed',
      replyViolation: 'REPETITIVE',
    });
    await api.settle();
    expect(await review.listed({ filter: 'unanswered' })).toEqual(['fr']);
    expect(published(replyRejected)).toHaveLength(1);
  });
});

describe('a published reply', () => {
  test('changes only by an explicit edit or deletion, each of them logged', async () => {
    const review = await reviewToAnswer(world);
    const text = 'Merci encore.';
    await review.send();
    await passTime(MINUTE);
    expect(await review.send({ text })).toMatchObject(conflict('already_answered'));
    await passTime(MINUTE);
    expect((await review.edit({ text })).body).toMatchObject({ replyText: text });
    await passTime(MINUTE);
    expect((await review.remove()).body).toMatchObject({
      replyState: 'drafted',
      replyText: null,
      repliedBy: null,
    });

    const repliedByUserId = review.userId;
    expect(await review.logged()).toMatchObject([
      { action: 'send', state: 'done', text: THANKS, repliedByUserId },
      { action: 'send', state: 'stopped', text, repliedByUserId },
      { action: 'edit', state: 'done', text, repliedByUserId },
      { action: 'delete', state: 'done', repliedByUserId },
    ]);
    expect((await review.remove()).status).toBe(200);
    expect(await app.get(WriteLog).wasEverAnswered(review.reviewId)).toBe(true);
  });

  test.each(['edit', 'remove'])('that changed unseen survives %s', async action => {
    const review = await reviewToAnswer(world, { reply: 'Merci.' });
    await review.changeAtGoogle({ reply: 'Merci bien.' });
    const refusal = conflict('reply_changed', { replyText: 'Merci bien.' });
    expect(await review[action]()).toMatchObject(refusal);
    expect(await review[action]({ shownReply: 'Merci.' })).toMatchObject(refusal);
    expect((await review[action]({ shownReply: 'Merci bien.' })).status).toBe(200);
  });

  test('that is gone is not brought back by an edit', async () => {
    const review = await reviewToAnswer(world, { reply: 'Merci.' });
    await review.changeAtGoogle({ reply: null });
    expect(await review.edit()).toMatchObject(conflict('reply_changed', { replyText: null }));
  });
});

import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { autopilotApi } from '@shopbell/shared/api/autopilot';
import { changesApi } from '@shopbell/shared/api/listing';
import { notificationsApi } from '@shopbell/shared/api/notifications';
import { repliesApi } from '@shopbell/shared/api/replies';
import { HOUR, MINUTE } from '@shopbell/shared/durations';
import { heldAnswer, until } from '../../../test/helpers/drafting';
import { notifyingStandIn, tokyo } from '../../../test/helpers/notified-shop';
import { numberedReviews } from '../../../test/helpers/review-shop';
import { AutoReplier } from '../autopilot/auto-replier';
import { Mailer } from '../integrations/mail/mailer';
import { DeliveryService } from './delivery.service';
import { LiveService } from './live.service';
import { NoticesJobs } from './notices.jobs';
import { NoticesService } from './notices.service';
import { Recipients } from './recipients';

const { api, standIn, addShop, passTime } = await notifyingStandIn();

const praise = {
  externalId: 'praise',
  stars: 5,
  author: 'Hannah Brooks',
  comment: 'Lovely broth.',
};
const rating = { externalId: 'rating', stars: 4 };
const oneStar = { externalId: 'one-star', stars: 1 };

const answer = async (shop, { externalId }) =>
  shop.owner.attempt(repliesApi.send, { reviewId: await shop.idOf(externalId), text: 'Thanks.' });

describe('reviews', () => {
  test('one at 20:59 is told at once and once, without its text or author', async () => {
    const shop = await addShop();
    const { shopId, userId } = shop;
    await shop.receive(tokyo(10, '20:59'), praise);
    const reviewId = await shop.idOf('praise');
    await standIn.app.get(NoticesJobs).announceReview({ shopId, reviewId });

    expect(await shop.inbox()).toMatchObject([
      {
        userId,
        shopId,
        kind: 'new_review',
        subjectId: reviewId,
        body: 'You have a new 5-star review.',
        sentAt: '2026-03-10T11:59:00.000Z',
      },
    ]);
    const stored = await standIn.database.rows(
      'SELECT n::text, w::text FROM notifications n, notices w',
    );
    expect(stored).toHaveLength(1);
    expect(JSON.stringify(stored)).not.toMatch(/Hannah|broth/);
  });

  test('those of 21:00 and 02:00 make one bundle at 09:00, flagged or not', async () => {
    const shop = await addShop();
    await shop.receive(tokyo(10, '21:00'), praise);
    await shop.receive(tokyo(11, '02:00'), oneStar, rating);
    await shop.changeAtGoogle({ ...rating, deleted: true });
    await api.settle(tokyo(11, '08:59:59'));
    expect(await shop.inbox()).toEqual([]);

    standIn.clock.hold(tokyo(11, '09:00'));
    await Promise.all([1, 2, 3].map(() => standIn.app.get(DeliveryService).deliverFor(shop)));
    await api.settle(tokyo(11, '09:01'));
    expect(await shop.inbox()).toMatchObject([
      {
        kind: 'morning_bundle',
        subjectId: null,
        body: '2 reviews arrived overnight. 1 looks like a complaint.',
        sentAt: '2026-03-11T00:00:00.000Z',
      },
    ]);
  });

  test.each([
    ['2026-03-28', '07:59', '08:00'],
    ['2026-03-29', '06:59', '07:00'],
  ])('on %s, Madrid’s morning starts after %sZ, at %sZ', async (day, before, nine) => {
    const shop = await addShop({ timeZone: 'Europe/Madrid' });
    await shop.receive(new Date(`${day}T00:30Z`), rating);
    await api.settle(`${day}T${before}Z`);
    expect(await shop.inbox()).toEqual([]);
    await api.settle(`${day}T${nine}Z`);
    expect(await shop.inbox()).toMatchObject([{ subjectId: await shop.idOf('rating') }]);
  });

  test('a complaint is told as a complaint alone, whether its stars or the model show it', async () => {
    const shop = await addShop();
    const verdict = JSON.stringify({
      verdict: 'complaint',
      reason: '',
      praised: [],
      criticised: [],
      negativeWords: '',
    });
    await api.control('PUT', '/ai/replies', { texts: ['We are sorry.'], verdict });
    onTestFinished(() => standIn.ai.reset());
    await shop.receive(tokyo(10, '13:00'), oneStar, praise);
    expect(await shop.kinds()).toEqual(['review_flagged', 'review_flagged']);
  });

  test('1 star that is answered while the model is still drafting does not ring again', async () => {
    const shop = await addShop();
    const draft = heldAnswer();
    standIn.ai.script('review_reply', [draft.answer]);
    onTestFinished(() => standIn.ai.reset());
    const arriving = shop.receive(tokyo(10, '13:00'), oneStar);
    await until(async () => (await shop.kinds()).length);
    await answer(shop, oneStar);
    draft.release('申し訳ございませんでした。');
    await arriving;
    expect(await shop.kinds()).toEqual(['review_flagged']);
  });

  test('a later flag takes the place of the plain news', async () => {
    const shop = await addShop();
    await shop.receive(tokyo(10, '13:00'), rating);
    await shop.receive(tokyo(10, '14:00'), { ...rating, stars: 1 });
    expect(await shop.kinds()).toEqual(['review_flagged']);
  });

  test('an answered review that is edited into a complaint is urgent news', async () => {
    const shop = await addShop();
    await shop.receive(tokyo(10, '13:00'), { ...rating, reply: 'Thank you!' });
    await shop.receive(tokyo(10, '14:00'), { ...rating, stars: 4 });
    expect(await shop.kinds()).toEqual(['new_review']);

    await shop.receive(tokyo(10, '15:00'), { ...rating, stars: 1 });
    await passTime(30 * MINUTE);
    expect(await shop.kinds()).toEqual(['new_review', 'review_worsened']);
    expect(await shop.mail()).toHaveLength(1);
  });

  test.each([
    ['review_below_threshold', { ...rating, stars: 3 }],
    ['review_flagged', { ...rating, stars: 3, comment: '美味しいけど髪の毛が入っていた' }],
    ['review_flagged', oneStar],
    ['new_review', rating],
  ])('with autopilot on, and however late it runs, %s rings once', async (kind, review) => {
    const { shopId, owner, receive, kinds } = await addShop();
    await owner.call(autopilotApi.update, { shopId, enabled: true, confirmed: true });
    const rings = vi.spyOn(standIn.app.get(LiveService), 'ring');
    const replier = standIn.app.get(AutoReplier);
    vi.spyOn(replier, 'step').mockImplementationOnce(async () => {
      await until(async () => (await kinds()).length);
      return true;
    });
    await receive(tokyo(10, '13:00'), review);
    expect(await kinds()).toEqual([kind]);
    expect(rings).toHaveBeenCalledOnce();
  });

  test('one that autopilot left to a person is told again when it drops to 1 star', async () => {
    const { shopId, owner, receive, kinds } = await addShop();
    await owner.call(autopilotApi.update, { shopId, enabled: true, confirmed: true });
    await receive(tokyo(10, '13:00'), { ...rating, stars: 3 });
    await receive(tokyo(10, '14:00'), { ...rating, stars: 1 });
    expect(await kinds()).toEqual(['review_below_threshold', 'review_flagged']);
  });

  test('a model that is down holds no news back', async () => {
    const shop = await addShop();
    await api.addFault({ target: 'ai', status: 401 });
    await shop.receive(tokyo(10, '13:00'), praise);
    expect(await shop.kinds()).toEqual(['new_review']);
  });

  test('one reminder per shop comes at 48 hours, and a reply at hour 47 cancels its part', async () => {
    const shop = await addShop();
    const reminders = async () => (await shop.inbox()).filter(it => it.kind === 'reply_reminder');
    await shop.receive(tokyo(10, '13:00'), praise, rating, oneStar);
    await api.settle(tokyo(12, '12:00'));
    await answer(shop, praise);
    await api.settle(tokyo(12, '12:59'));
    expect(await reminders()).toEqual([]);

    await api.settle(tokyo(12, '13:00'));
    await api.settle(tokyo(14, '13:00'));
    expect(await reminders()).toMatchObject([
      { body: '2 reviews have waited 48 hours for a reply.', sentAt: '2026-03-12T04:00:00.000Z' },
    ]);
  });

  test('backlog gives one summary, and no flags or reminders', async () => {
    const shop = await addShop({ backlog: numberedReviews(3, { stars: 1 }) });
    await api.settle(tokyo(14, '13:00'));
    expect(await shop.inbox()).toMatchObject([
      { body: '3 earlier reviews were imported from Google.' },
    ]);
  });

  test('a rejected reply is told', async () => {
    const shop = await addShop();
    await shop.receive(tokyo(10, '13:00'), { ...rating, replyModeration: 'rejected' });
    await answer(shop, rating);
    await api.settle();
    expect(await shop.kinds()).toEqual(['new_review', 'reply_rejected']);
  });
});

describe('other news', () => {
  test('a shop whose delivery fails holds back no other’s', async () => {
    const shops = [await addShop(), await addShop(), await addShop()];
    await passTime(10 * HOUR);
    for (const shop of shops) await shop.raise('backlog_imported');
    const recipients = standIn.app.get(Recipients);
    let failing;
    vi.spyOn(recipients, 'of').mockImplementation(async shopId => {
      if (shopId === (failing ??= shopId)) throw new Error('Broken');
      return Recipients.prototype.of.call(recipients, shopId);
    });
    await passTime(11 * HOUR);
    expect((await Promise.all(shops.map(shop => shop.kinds()))).flat()).toHaveLength(2);
  });

  test('a broken link is told once, and not at all if it is mended before the morning', async () => {
    const [broken, mended] = [await addShop(), await addShop()];
    for (const { shopId } of [broken, mended]) await api.changeGoogle(shopId, { revoked: true });
    await api.settle(tokyo(10, '23:00'));
    await api.control('POST', `/shops/${mended.shopId}/relink`);
    await api.settle(tokyo(11, '09:00'));
    await api.settle(tokyo(11, '10:00'));
    expect([await broken.kinds(), await mended.kinds()]).toEqual([['link_broken'], []]);
  });

  test('a listing change that is reverted in the night is not told in the morning', async () => {
    const [shop, asleep] = [await addShop({ phone: '111' }), await addShop({ phone: '111' })];
    for (const { shopId } of [shop, asleep]) await api.changeGoogle(shopId, { phone: '222' });
    await api.settle(tokyo(10, '22:00'));
    const { items } = await shop.owner.call(changesApi.list, { shopId: shop.shopId });
    await shop.owner.call(changesApi.revert, { changeId: items[0].id });
    await api.settle(tokyo(11, '09:00'));
    expect([await shop.kinds(), await asleep.kinds()]).toEqual([[], ['listing_changed']]);
  });

  test('it waits for the morning too, and a repeat in the night is dropped', async () => {
    const shop = await addShop();
    await passTime(10 * HOUR);
    await shop.raise('backlog_imported');
    await shop.raise('backlog_imported');
    await shop.raise('post_failed', randomUUID());
    await shop.raise('post_failed', randomUUID());
    expect(await shop.kinds()).toEqual([]);
    await api.settle(tokyo(11, '09:00'));
    expect(await shop.kinds()).toEqual(['backlog_imported', 'post_failed', 'post_failed']);
  });
});

describe('mail', () => {
  test('urgent news that is unseen for 30 minutes is mailed once, in one letter', async () => {
    const shop = await addShop();
    await shop.receive(tokyo(10, '13:00'), oneStar, rating);
    await shop.raise('post_failed', randomUUID());
    await passTime(29 * MINUTE);
    expect(await shop.mail()).toEqual([]);

    await passTime(MINUTE);
    const [letter] = await shop.mail();
    expect(letter.subject).toBe('Suzuya needs your attention in Shopbell');
    expect(letter.text).toContain('A 1-star review');
    expect(letter.text).toContain('A post could not be published');
    expect(letter.text).not.toContain('4-star');
    await passTime(HOUR);
    expect(await shop.mail()).toHaveLength(1);
  });

  test('a letter that stalls holds back no other shop’s', async () => {
    const shops = [await addShop(), await addShop()];
    for (const shop of shops) await shop.raise('post_failed', randomUUID());
    const letters = async () => (await Promise.all(shops.map(shop => shop.mail()))).flat();
    let sentMeanwhile;
    vi.spyOn(standIn.app.get(Mailer), 'send').mockImplementationOnce(async () => {
      sentMeanwhile = await until(async () => (await letters()).length);
    });
    await passTime(30 * MINUTE);
    expect(sentMeanwhile).toBe(1);
  });

  test('what has been seen or answered is not mailed', async () => {
    const [seen, answered] = [await addShop(), await addShop()];
    for (const shop of [seen, answered]) await shop.receive(tokyo(10, '13:00'), oneStar);
    await seen.owner.call(notificationsApi.markSeen);
    await answer(answered, oneStar);
    await passTime(HOUR);
    expect([await seen.mail(), await answered.mail()]).toEqual([[], []]);
  });

  test('mail keeps to the hours, and a complaint makes its bundle urgent', async () => {
    const shop = await addShop();
    await shop.receive(tokyo(10, '20:45'), oneStar);
    await shop.receive(tokyo(10, '21:15'), { ...rating, stars: 1 });
    expect(await shop.mail()).toEqual([]);
    await api.settle(tokyo(11, '09:00'));
    expect(await shop.mail()).toHaveLength(1);
    await passTime(30 * MINUTE);
    expect((await shop.mail())[1].text).toContain('1 review arrived overnight');
  });

  test('withdrawn news is neither mailed nor told in the morning', async () => {
    const [shop, postId] = [await addShop(), randomUUID()];
    standIn.clock.hold(tokyo(10, '20:45'));
    await shop.raise('post_failed', postId);
    await passTime(HOUR);
    await shop.raise('post_rejected', postId);
    await standIn.app.get(NoticesService).withdraw(shop.shopId, postId);
    await api.settle(tokyo(11, '09:00'));
    expect([await shop.kinds(), await shop.mail()]).toEqual([['post_failed'], []]);
  });

  test('a letter that the mail server refuses is tried again', async () => {
    const shop = await addShop();
    await shop.raise('post_rejected', randomUUID());
    await api.addFault({ target: 'smtp', times: 1 });
    await passTime(30 * MINUTE);
    expect(await shop.mail()).toEqual([]);
    await passTime(10 * MINUTE);
    expect(await shop.mail()).toHaveLength(1);
  });
});

import { describe, expect, test } from 'vitest';
import { autopilotApi } from '@shopbell/shared/api/autopilot';
import { draftsApi } from '@shopbell/shared/api/drafts';
import { linkApi } from '@shopbell/shared/api/link';
import { repliesApi } from '@shopbell/shared/api/replies';
import { HOUR } from '@shopbell/shared/durations';
import { finishJobs } from '../../../dev/stand-in/settle';
import { autopilotStandIn, praise } from '../../../test/helpers/autopilot';
import { GOOD_REPLY } from '../../../test/helpers/drafting';
import { reviewFlagged } from '../reviews/reviews.events';

const { api, standIn, shopWith, passTime, published, holdAnswer } = await autopilotStandIn();
const { ai, clock } = standIn;

describe('consent', () => {
  async function freshShop() {
    const { shopId, owner, userId } = await api.addShop();
    return { userId, patch: changes => owner.attempt(autopilotApi.update, { shopId, ...changes }) };
  }
  const refused = { status: 422, body: { code: 'consent_required' } };

  test('it starts off, and turning it on records who agreed and when', async () => {
    const { patch, userId } = await freshShop();
    expect(await patch({ enabled: true, minStars: 3 })).toMatchObject(refused);
    expect((await patch({})).body).toMatchObject({ enabled: false, minStars: 4, agreedAt: null });

    const agreed = { enabled: true, agreedByUserId: userId, agreedAt: clock.now().toISOString() };
    expect((await patch({ enabled: true, confirmed: true })).body).toMatchObject(agreed);
    await passTime(HOUR);
    expect((await patch({ enabled: true, minStars: 5 })).body).toMatchObject(agreed);
    await patch({ enabled: false });
    expect(await patch({ enabled: true })).toMatchObject(refused);
  });

  test('auto-approve needs a fresh confirmation every time it starts', async () => {
    const { patch } = await freshShop();
    const both = { postAuto: true, postAutoApprove: true };
    expect(await patch(both)).toMatchObject(refused);

    for (const setting of Object.keys(both)) {
      expect((await patch({ ...both, confirmed: true })).body.approveConfirmedAt).not.toBeNull();
      expect((await patch({ minStars: 5 })).body.approveConfirmedAt).not.toBeNull();
      expect((await patch({ [setting]: false })).body.approveConfirmedAt).toBeNull();
      expect((await patch({ confirmed: true })).body.approveConfirmedAt).toBeNull();
      expect(await patch({ [setting]: true })).toMatchObject(refused);
    }
  });
});

describe('new reviews', () => {
  test.each([
    [1, ['2', '3', '4', '5'], ['1']],
    [2, ['2', '3', '4', '5'], ['1']],
    [3, ['3', '4', '5'], ['1', '2']],
    [4, ['4', '5'], ['1', '2', '3']],
    [5, ['5'], ['1', '2', '3', '4']],
  ])('from %i stars it answers %j and flags %j', async (minStars, answered, flagged) => {
    const shop = await shopWith({ minStars });
    await shop.receive(...[1, 2, 3, 4, 5].map(stars => ({ externalId: `${stars}`, stars })));

    expect((await shop.answered()).sort()).toEqual(answered);
    expect((await shop.listed({ filter: 'flagged' })).sort()).toEqual(flagged);
    expect(published(reviewFlagged)).toHaveLength(flagged.length);
    expect(await shop.status()).toMatchObject({
      state: 'running',
      sentToday: answered.length,
      heldCount: flagged.length,
    });
  });

  test('it sends the draft that a person would have seen, and asks the model nothing more', async () => {
    const shop = await shopWith();
    ai.script('review_reply', [GOOD_REPLY]);
    await shop.receive(praise('a'));

    expect(await shop.written()).toEqual([GOOD_REPLY]);
    expect(await shop.detail('a')).toMatchObject({ replyState: 'sent', repliedBy: 'autopilot' });
    expect(ai.requestsFor('review_verdict')).toHaveLength(1);
    expect(ai.requestsFor('review_reply')).toHaveLength(1);
  });

  test('a review that came before it was turned on is left alone', async () => {
    const shop = await shopWith({ enabled: false });
    await shop.receive(praise('a'));
    await shop.set({ enabled: true });
    await passTime(HOUR);
    expect(await shop.answered()).toEqual([]);
  });

  test('it pauses on a broken link and catches up after relinking', async () => {
    const shop = await shopWith();
    await api.changeGoogle(shop.shopId, { revoked: true });
    await shop.receive(praise('a'));
    expect(await shop.status()).toMatchObject({ state: 'paused', pauseReason: 'broken' });
    expect(await shop.answered()).toEqual([]);

    await api.control('POST', `/shops/${shop.shopId}/relink`);
    await api.settle();
    expect(await shop.status()).toMatchObject({ state: 'running', sentToday: 1 });
  });
});

describe('failing closed', () => {
  const unsure = { verdict: 'unsure', negativeWords: '', reason: '', praised: [], criticised: [] };

  test.each([
    ['complaint', { comment: '美味しいけど髪の毛が入っていた' }, {}],
    ['unsure', {}, { review_verdict: unsure }],
    ['unsure', {}, { review_verdict: 'Looks fine to me!' }],
    ['failed_checks', {}, { review_reply: 'Thank you, [Customer Name], for visiting us.' }],
  ])('%s: %j with the model answering %j', async (reason, review, scripts) => {
    const shop = await shopWith();
    for (const [task, answer] of Object.entries(scripts)) ai.script(task, [answer]);
    await shop.receive(praise('a', review));
    ai.reset();
    await passTime(HOUR);

    expect(await shop.answered()).toEqual([]);
    expect((await shop.status()).held).toMatchObject([{ reviewId: await shop.idOf('a'), reason }]);
  });

  test('it waits while the model is down', async () => {
    const shop = await shopWith();
    await api.addFault({ target: 'ai' });
    await shop.receive(praise('a'));
    expect(await shop.status()).toMatchObject({ pauseReason: 'ai_unavailable', sentToday: 0 });

    await api.clearFaults();
    await passTime(HOUR);
    expect(await shop.status()).toMatchObject({ state: 'running', sentToday: 1, held: [] });
  });

  test('of identical drafts written together, only the first goes out', async () => {
    const shop = await shopWith();
    ai.script('review_reply', [GOOD_REPLY]);
    await shop.receive(praise('a'), praise('b'), praise('c'));

    expect(await shop.written()).toEqual([GOOD_REPLY]);
    expect((await shop.status()).held.map(it => it.reason)).toEqual(['repetitive', 'repetitive']);
  });

  const editDraft = async shop => {
    const { id: reviewId, draft } = await shop.detail('a');
    await shop.owner.call(draftsApi.save, { reviewId, text: 'Half a', version: draft.version });
  };

  test.each([
    ['it is turned off', shop => shop.set({ enabled: false })],
    ['its target is raised', shop => shop.set({ minStars: 5 })],
    ['a person edits the draft', editDraft],
    ['the shop is unlinked', ({ owner, shopId }) => owner.call(linkApi.unlink, { shopId })],
  ])('nothing is written if, at the last moment, %s', async (_, interfere) => {
    const shop = await shopWith();
    const lastRead = holdAnswer('get');
    await shop.changeAtGoogle(praise('a', { stars: 4 }));
    await shop.refresh();
    await lastRead.answered;
    await interfere(shop);
    lastRead.release();
    await finishJobs(standIn);
    await passTime(HOUR);

    expect(await shop.answered()).toEqual([]);
  });
});

describe('never twice', () => {
  test.each([false, true])(
    'a failed call (after its effect: %s) ends in one reply',
    async afterEffect => {
      const shop = await shopWith();
      await api.addFault({ target: 'google', method: 'PUT', status: 503, afterEffect, times: 1 });
      await shop.receive(praise('a'));
      await passTime(HOUR);
      await passTime(HOUR);

      expect(await shop.answered()).toEqual(['a']);
      expect(await shop.status()).toMatchObject({ sentToday: 1, held: [] });
    },
  );

  test('a reply deleted here or on Google is not replaced, even when the review is edited', async () => {
    const shop = await shopWith();
    await shop.receive(praise('ours'), praise('theirs', { reply: 'Thanks!' }));
    await shop.owner.call(repliesApi.remove, { reviewId: await shop.idOf('ours') });
    await shop.receive({ externalId: 'theirs', reply: null });
    await shop.receive(praise('ours', { stars: 4 }), praise('theirs', { stars: 4 }));
    await shop.set({ enabled: false });
    await passTime(HOUR);
    await shop.set({ enabled: true, backfill: true });
    await passTime(3 * HOUR);

    expect(await shop.listed({ filter: 'unanswered' })).toHaveLength(2);
    expect((await shop.history()).items).toMatchObject([{ fate: 'removed' }]);
  });
});

test('the history pages newest first, and keeps the text as it was sent', async () => {
  const shop = await shopWith();
  await shop.receive(praise('a', { author: 'Ann' }));
  await passTime(HOUR);
  await shop.receive({ externalId: 'b', stars: 5, author: 'Bo' });
  const [first, second] = await shop.written();
  await shop.owner.call(repliesApi.edit, { reviewId: await shop.idOf('a'), text: 'Thanks, Ann.' });

  const { items, nextCursor } = await shop.history({ limit: 1 });
  expect(items).toMatchObject([{ author: 'Bo', text: second, fate: 'published' }]);
  expect(await shop.history({ cursor: nextCursor })).toMatchObject({
    items: [{ author: 'Ann', text: first, fate: 'edited', isBackfill: false }],
    nextCursor: null,
  });
});

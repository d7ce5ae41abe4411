import { describe, expect, test, vi } from 'vitest';
import { reviewsApi } from '@shopbell/shared/api/reviews';
import { MINUTE, SECOND } from '@shopbell/shared/durations';
import { reviewsStandIn } from '../../../test/helpers/review-shop';
import { reviewToAnswer, THANKS } from '../../../test/helpers/review-to-answer';
import { GoogleError } from '../integrations/google/google-error';
import { WriteLog } from './write-log';

const world = await reviewsStandIn();
const { api, standIn, google, passTime, holdAnswer } = world;
const log = standIn.app.get(WriteLog);

const sent = {
  replyState: 'sent',
  replyText: THANKS,
  repliedBy: 'user',
  sendFailure: null,
  sending: false,
};
const failed = sendFailure => ({
  replyState: 'failed',
  sendFailure,
  sending: false,
  draft: { text: THANKS },
});

const failWrites = (fault = {}) => api.addFault({ target: 'google', path: '/reply$', ...fault });
const failReads = () => api.addFault({ target: 'google', method: 'GET', path: '/reviews' });

/** Replaces the next write. `work` gets a function that delivers it to Google. */
const interceptWrite = work =>
  vi
    .spyOn(google, 'putReply')
    .mockImplementationOnce((access, ...rest) =>
      work(() => google.putReply({ ...access, deadline: undefined }, ...rest)),
    );

/** The next write times out while it is still on its way. */
function delayWrite() {
  const write = {};
  interceptWrite(async deliver => {
    write.arrive = deliver;
    throw new GoogleError('unavailable', 'Timed out', { outcomeUnknown: true, unanswered: true });
  });
  return write;
}

describe('when Google fails', () => {
  test.each([
    [500, 'google_unavailable'],
    [429, 'google_unavailable'],
    [400, 'google_refused'],
  ])('a %i fails the review, keeps the draft and allows a retry', async (status, failure) => {
    const review = await reviewToAnswer(world);
    await failWrites({ status, times: 1 });
    expect(await review.send()).toMatchObject({
      status: 502,
      body: { code: failure, details: failed(failure) },
    });
    expect((await review.send()).body).toMatchObject(sent);
    expect(await review.written()).toEqual([THANKS]);
  });

  test('nothing is written if the review cannot be read', async () => {
    const review = await reviewToAnswer(world);
    await failReads();
    expect(await review.send()).toMatchObject({
      status: 502,
      body: { details: failed('google_unavailable') },
    });
    expect(await review.written()).toEqual([]);
  });

  test('a revoked link is named, and sending works after relinking', async () => {
    const review = await reviewToAnswer(world);
    await api.changeGoogle(review.shopId, { revoked: true });
    const refusal = { code: 'link_broken', details: failed('link_broken') };
    expect([(await review.send()).body, (await review.send()).body]).toMatchObject([
      refusal,
      refusal,
    ]);
    await api.control('POST', `/shops/${review.shopId}/relink`, {});
    expect((await review.send()).body).toMatchObject(sent);
  });

  test('a review deleted between the read and the write is reported as deleted', async () => {
    const review = await reviewToAnswer(world);
    interceptWrite(deliver => review.changeAtGoogle({ deleted: true }).then(deliver));
    expect(await review.send()).toMatchObject({
      status: 409,
      body: { code: 'review_deleted', details: { sending: false } },
    });
  });

  test.each(['edit', 'remove'])('a failed %s leaves the reply published', async action => {
    const review = await reviewToAnswer(world, { reply: 'Merci.' });
    await failWrites();
    expect(await review[action]()).toMatchObject({
      status: 502,
      body: { details: { replyState: 'sent', replyText: 'Merci.', sendFailure: null } },
    });
  });

  test('a write that took effect before failing counts as done', async () => {
    const review = await reviewToAnswer(world);
    await failWrites({ afterEffect: true });
    expect((await review.send()).body).toMatchObject(sent);
    expect((await review.remove()).body).toMatchObject({ replyText: null, sending: false });
    expect(await review.written()).toEqual([THANKS]);
  });

  test('and is found later if Google cannot be asked at once', async () => {
    const review = await reviewToAnswer(world);
    await failWrites({ afterEffect: true });
    interceptWrite(deliver => failReads().then(deliver));
    expect((await review.send()).status).toBe(502);
    await api.clearFaults();
    await api.settle();
    expect(await review.detail()).toMatchObject(sent);
  });
});

describe('a write that gets no answer', () => {
  test('is neither failed nor repeated while it may still arrive', async () => {
    const review = await reviewToAnswer(world);
    const write = delayWrite();
    const undecided = { replyState: 'drafted', sending: true };
    expect(await review.send()).toMatchObject({
      status: 504,
      body: { code: 'send_unconfirmed', details: undecided },
    });
    await passTime(30 * SECOND);
    expect((await review.send()).body).toMatchObject({
      code: 'send_in_progress',
      details: undecided,
    });

    await write.arrive();
    expect((await review.send()).body).toMatchObject(sent);
    expect(await review.written()).toEqual([THANKS]);
  });

  test('shows as sending in the list, and not as a draft that is ready', async () => {
    const review = await reviewToAnswer(world);
    const overview = async () => ({
      ...(await review.owner.call(reviewsApi.list, { shopId: review.shopId })),
      ...(await review.summary()),
    });
    delayWrite();
    await review.send();
    expect(await overview()).toMatchObject({ items: [{ sending: true }], draftsReady: 0 });
    await passTime(MINUTE);
    expect(await overview()).toMatchObject({ items: [{ sending: false }], draftsReady: 1 });
  });

  test('fails after a minute if it never arrives, and can then be retried', async () => {
    const review = await reviewToAnswer(world);
    delayWrite();
    await review.send();
    await passTime(MINUTE);
    expect(await review.detail()).toMatchObject(failed('google_unavailable'));
    expect(await log.wasEverAnswered(review.reviewId)).toBe(false);
    expect((await review.send()).body).toMatchObject(sent);
  });

  test('ends even while Google stays down, and a retry then finds it', async () => {
    const review = await reviewToAnswer(world);
    const write = delayWrite();
    await review.send();
    await write.arrive();
    await failReads();
    await passTime(MINUTE);
    expect(await review.detail()).toMatchObject(failed('google_unavailable'));
    expect(await log.wasEverAnswered(review.reviewId)).toBe(true);

    await api.clearFaults();
    expect((await review.send()).body).toMatchObject(sent);
    expect(await review.written()).toEqual([THANKS]);
  });
});

describe('a sender that stops dead', () => {
  test('after the write has it recorded by the sweep, and cannot undo a later edit', async () => {
    const review = await reviewToAnswer(world);
    const write = holdAnswer('putReply');
    const sending = review.send();
    await write.answered;
    expect(await review.logged()).toMatchObject([{ state: 'writing', text: THANKS }]);
    await passTime(MINUTE);
    expect(await review.detail()).toMatchObject(sent);

    await review.edit({ text: 'Merci encore.' });
    write.release();
    expect((await sending).body).toMatchObject({ replyText: 'Merci encore.' });
  });

  test('before the write loses its turn, and writes nothing if it wakes', async () => {
    const review = await reviewToAnswer(world);
    const read = holdAnswer('get');
    const sending = review.send();
    await read.answered;
    await passTime(MINUTE);
    expect(await review.detail()).toMatchObject(failed('google_unavailable'));

    await review.send({ text: 'Merci à vous.' });
    read.release();
    expect((await sending).status).toBe(409);
    expect(await review.written()).toEqual(['Merci à vous.']);
  });
});

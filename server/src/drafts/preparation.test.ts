import { describe, expect, test } from 'vitest';
import { draftsApi } from '@shopbell/shared/api/drafts';
import { keywordsApi } from '@shopbell/shared/api/keywords';
import { linkApi } from '@shopbell/shared/api/link';
import { shopsApi } from '@shopbell/shared/api/shops';
import { DAY, MINUTE } from '@shopbell/shared/durations';
import { finishJobs } from '../../../dev/stand-in/settle';
import {
  draftingStandIn,
  GOOD_REPLY,
  heldAnswer,
  PRAISE,
  until,
} from '../../../test/helpers/drafting';
import { ReviewEntity } from '../reviews/entities/review.entity';

const { api, standIn, ai, shopWith, passTime, modelWrites, replyRequests } =
  await draftingStandIn();

async function arrival(review) {
  const shop = await shopWith([]);
  return {
    ...shop,
    review: await shop.onGoogle({ externalId: 'new', stars: 5, comment: PRAISE, ...review }),
  };
}

const verdictOf = async ({ reviewId }) =>
  (await standIn.database.repository(ReviewEntity).findOneBy({ id: reviewId })).verdict;

describe('a new review', () => {
  test('is judged, translated for the owner and drafted before it is opened', async () => {
    ai.script('translation', ['スープが素晴らしかったです。']);
    const { review } = await arrival({});
    expect(await review.detail()).toMatchObject({
      replyState: 'drafted',
      isComplaint: false,
      praised: ['quality', 'service'],
      translation: 'スープが素晴らしかったです。',
      translationLang: 'ja',
      draft: { lang: 'en', version: 1, edited: false },
    });
  });

  test('is a complaint despite five stars if there was a hair in it', async () => {
    const { review } = await arrival({ comment: '美味しいけど髪の毛が入っていた' });
    expect(await review.detail()).toMatchObject({
      replyState: 'flagged',
      flagReason: 'complaint',
      isComplaint: true,
      complaintReason: expect.stringContaining('不満'),
      criticised: ['cleanliness'],
      translation: null,
      draft: { text: expect.stringMatching(/申し訳|お詫び/) },
    });
  });

  const says = verdict => ({ negativeWords: '', praised: [], criticised: [], reason: '', verdict });
  test.each([
    [2, says('clear'), 'clear', null],
    [2, says('unsure'), 'unsure', 'complaint'],
    [2, 'Looks fine to me', 'unsure', 'complaint'],
    [5, '{"verdict": "clear"', 'unsure', null],
    [
      5,
      { ...says('clear'), negativeWords: 'slow', criticised: ['waiting'] },
      'complaint',
      'complaint',
    ],
    [1, says('clear'), 'clear', 'one_star'],
  ])('with %i stars and the answer %j is %s', async (stars, verdict, stored, flagReason) => {
    await api.control('PUT', '/ai/replies', { texts: [GOOD_REPLY], verdict });
    const { review } = await arrival({ stars });
    expect(await verdictOf(review)).toBe(stored);
    expect(await review.detail()).toMatchObject({
      flagReason,
      isComplaint: flagReason === 'complaint',
      draft: { text: GOOD_REPLY },
    });
  });

  test('without text costs one call, for its draft', async () => {
    const { review } = await arrival({ comment: '' });
    expect(await verdictOf(review)).toBe('clear');
    expect([...ai.requestsFor('review_verdict'), ...ai.requestsFor('translation')]).toEqual([]);
    expect(replyRequests()).toHaveLength(1);
  });

  test('is flagged while the model is down, and prepared when its retry is due', async () => {
    await api.addFault({ target: 'ai', status: 500 });
    const { review } = await arrival({ stars: 2 });
    await api.clearFaults();
    await passTime(MINUTE / 2);
    expect(await review.detail()).toMatchObject({ flagReason: 'complaint', draft: null });

    await passTime(MINUTE);
    expect(await verdictOf(review)).toBe('complaint');
    expect((await review.detail()).draft).not.toBeNull();
  });

  test('is left without a draft if the model keeps failing the checks', async () => {
    modelWrites('Thank you, and have a refund!');
    const { review } = await arrival({});
    await passTime(10 * MINUTE);
    expect(await review.detail()).toMatchObject({ replyState: 'unanswered', draft: null });
    expect(replyRequests()).toHaveLength(3);
  });
});

test('backlog is prepared only on request, and only once', async () => {
  const { review, owner } = await shopWith();
  await api.settle();
  expect((await review.detail()).draft).toBeNull();
  for (const version of [1, 1]) {
    await owner.call(draftsApi.prepare, { reviewId: review.reviewId });
    await finishJobs(standIn);
    expect((await review.detail()).draft.version).toBe(version);
  }
  expect(ai.requestsFor('review_verdict')).toHaveLength(1);
  expect(ai.requestsFor('translation')).toHaveLength(1);
});

test('a background draft gives way to one that a person asked for meanwhile', async () => {
  const { review, owner } = await shopWith();
  const { answer, release } = heldAnswer();
  modelWrites(answer, 'Merci beaucoup !');
  await owner.call(draftsApi.prepare, { reviewId: review.reviewId });
  await until(() => replyRequests().length > 0);
  const asked = await review.draft({ lang: 'fr' });
  release(GOOD_REPLY);
  await finishJobs(standIn);
  expect((await review.detail()).draft).toEqual(asked);
});

test('a review whose text has been blanked is not taken for a rating alone', async () => {
  const { review, owner, shopId } = await shopWith();
  await owner.call(linkApi.unlink, { shopId });
  await passTime(31 * DAY);
  await owner.call(draftsApi.prepare, { reviewId: review.reviewId });
  await finishJobs(standIn);
  expect(await verdictOf(review)).toBeNull();
  expect((await review.tryDraft()).status).toBe(409);
});

describe('an edited review', () => {
  const soured = {
    externalId: 'new',
    stars: 2,
    comment: 'On second thought, the staff were rude.',
  };

  test('is judged again, and its untouched draft redone', async () => {
    const { review, onGoogle } = await arrival({});
    await onGoogle(soured);
    expect(await review.detail()).toMatchObject({
      flagReason: 'complaint',
      draft: { version: 2, text: expect.stringMatching(/(sorry about|apologies for) the service/) },
    });
  });

  test('keeps a draft that a person edited', async () => {
    const { review, onGoogle } = await arrival({});
    await review.save('My own words', 1);
    await onGoogle(soured);
    expect((await review.detail()).draft.text).toBe('My own words');
  });
});

describe('after a change of settings', () => {
  const WITH_KEYWORD = 'Thank you! We are proud of our miso ramen.';

  async function draftedShop(...texts) {
    const shop = await shopWith(
      texts.map(() => ({})),
      { keywords: ['miso ramen'] },
    );
    modelWrites(...texts);
    for (const review of shop.reviews) await review.draft();
    modelWrites(GOOD_REPLY);
    const lowerLevel = () =>
      shop.owner.call(shopsApi.update, { shopId: shop.shopId, keywordLevel: 'low' });
    async function drafts() {
      await finishJobs(standIn);
      return Promise.all(shop.reviews.map(async review => (await review.detail()).draft?.text));
    }
    return { ...shop, lowerLevel, drafts };
  }

  test('only untouched drafts over the new cap are redone', async () => {
    const { reviews, lowerLevel, drafts } = await draftedShop(
      WITH_KEYWORD,
      WITH_KEYWORD,
      'Thanks!',
    );
    await reviews[1].save('Our miso ramen thanks you.', 1);
    await lowerLevel();
    expect(await drafts()).toEqual([GOOD_REPLY, 'Our miso ramen thanks you.', 'Thanks!']);
  });

  test('a keyword that was switched off leaves the drafts', async () => {
    const { owner, shopId, drafts } = await draftedShop(WITH_KEYWORD);
    const { items } = await owner.call(keywordsApi.list, { shopId });
    await owner.call(keywordsApi.update, { keywordId: items[0].id, usedInReplies: false });
    expect(await drafts()).toEqual([GOOD_REPLY]);
  });

  test('waiting drafts get a new signature', async () => {
    const { setVoice, drafts } = await draftedShop('Thanks!');
    await setVoice({ signature: 'Aki' });
    expect(await drafts()).toEqual([`${GOOD_REPLY}\n\nAki`]);
  });

  test('a draft that cannot be redone is removed until the model is back', async () => {
    const { lowerLevel, drafts } = await draftedShop(WITH_KEYWORD);
    await api.addFault({ target: 'ai', status: 500 });
    await lowerLevel();
    expect(await drafts()).toEqual([undefined]);
    await api.clearFaults();
    await passTime(MINUTE);
    expect(await drafts()).toEqual([GOOD_REPLY]);
  });

  test('a draft that was being written under the old cap is redone too', async () => {
    const { review, lowerLevel, drafts } = await draftedShop('Thanks!');
    const { answer, release } = heldAnswer();
    modelWrites(answer, GOOD_REPLY);
    const written = review.draft();
    await until(() => replyRequests().length === 2);
    await lowerLevel();
    await finishJobs(standIn);
    release(WITH_KEYWORD);
    await written;
    expect(await drafts()).toEqual([GOOD_REPLY]);
  });
});

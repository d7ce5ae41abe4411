import { beforeEach, vi } from 'vitest';
import { draftsApi } from '@shopbell/shared/api/drafts';
import { repliesApi } from '@shopbell/shared/api/replies';
import { voiceApi } from '@shopbell/shared/api/voice';
import { finishJobs } from '../../dev/stand-in/settle';
import { reviewsStandIn } from './review-shop';

export const PRAISE = 'The broth was wonderful and the staff were very kind to us.';
export const FRENCH = { stars: 4, comment: 'Un bouillon délicieux et un accueil très chaleureux.' };
export const GOOD_REPLY = 'Thank you for your kind words. We hope to see you again soon.';

export const until = condition => vi.waitUntil(condition, { timeout: 30_000 });

/** An answer that the fake model gives only once the test releases it. */
export function heldAnswer() {
  let release;
  const answer = new Promise<string>(resolve => (release = resolve));
  return { answer, release };
}

/** This test file's stand-in, with shorthands for a shop's reviews, drafts and model. */
export async function draftingStandIn() {
  const { api, standIn, passTime, shopWith: importedShop } = await reviewsStandIn();
  const { ai } = standIn;
  beforeEach(() => ai.reset());

  /** Its reviews are backlog, so nothing is drafted until a test asks. */
  async function shopWith(reviews: object[] = [{}], options = {}) {
    const complete = (review, index) => ({
      externalId: `r${index}`,
      stars: 5,
      comment: PRAISE,
      ...review,
    });
    const shop = await importedShop(reviews.map(complete), options);
    const { shopId, owner } = shop;

    async function find(externalId) {
      const reviewId = await shop.idOf(externalId);
      return {
        reviewId,
        draft: (input = {}) => owner.call(draftsApi.write, { reviewId, ...input }),
        tryDraft: (input = {}) => owner.attempt(draftsApi.write, { reviewId, ...input }),
        save: (text, version) => owner.attempt(draftsApi.save, { reviewId, text, version }),
        send: text => owner.call(repliesApi.send, { reviewId, text }),
        detail: () => shop.detail(externalId),
      };
    }

    /** Adds or edits a review on Google, and waits for all that follows from it. */
    async function onGoogle(review) {
      await shop.changeAtGoogle(review);
      await shop.refresh();
      await finishJobs(standIn);
      return find(review.externalId);
    }

    async function setVoice(changes) {
      const voice = await owner.call(voiceApi.read, { shopId });
      await owner.call(voiceApi.save, { shopId, ...voice, ...changes });
      await finishJobs(standIn);
    }

    const all = await Promise.all(reviews.map((_, index) => find(`r${index}`)));
    return { shopId, owner, reviews: all, review: all[0], onGoogle, setVoice };
  }

  return {
    api,
    standIn,
    ai,
    shopWith,
    passTime,
    modelWrites: (...answers) => ai.script('review_reply', answers),
    replyRequests: () => ai.requestsFor('review_reply'),
  };
}

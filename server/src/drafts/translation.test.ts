import { describe, expect, test } from 'vitest';
import { draftsApi } from '@shopbell/shared/api/drafts';
import { draftingStandIn, FRENCH } from '../../../test/helpers/drafting';

const { ai, shopWith } = await draftingStandIn();

describe('translating', () => {
  test('keeps a draft’s translation with the text that it was made from', async () => {
    const { review, owner, shopId } = await shopWith([{ ...FRENCH, author: 'Marie Dubois' }]);
    const { text, reviewId, version } = await review.draft();
    const translate = () => owner.call(draftsApi.translate, { shopId, reviewId, text, to: 'ja' });
    const translation = await translate();
    expect(translation.text).toMatch(/^Marie Dubois様\n[^a-z]+$/);
    expect(await translate()).toEqual(translation);
    expect(ai.requestsFor('translation')).toHaveLength(1);
    expect(JSON.stringify(ai.requests)).not.toMatch(/Marie|Dubois/);

    expect((await review.save(`${text} Merci !`, version)).body).toMatchObject({
      translation: translation.text,
      translationLang: 'ja',
      translatedFrom: text,
    });
  });

  test('keeps a review’s translation, and refuses another shop’s review', async () => {
    const [mine, theirs] = [await shopWith([FRENCH]), await shopWith([FRENCH])];
    ai.script('translation', ['Un caldo delicioso.']);
    const translate = ({ review: { reviewId } }) =>
      mine.owner.attempt(draftsApi.translate, {
        shopId: mine.shopId,
        reviewId,
        text: FRENCH.comment,
        to: 'es',
      });
    await translate(mine);
    expect(await mine.review.detail()).toMatchObject({
      translation: 'Un caldo delicioso.',
      translationLang: 'es',
    });
    expect((await translate(theirs)).status).toBe(403);
    expect((await theirs.review.detail()).translation).toBeNull();
  });
});

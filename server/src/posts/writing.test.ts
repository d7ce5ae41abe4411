import sharp from 'sharp';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { autopilotApi } from '@shopbell/shared/api/autopilot';
import { postsApi } from '@shopbell/shared/api/posts';
import { DAY, HOUR, MINUTE } from '@shopbell/shared/durations';
import { finishJobs } from '../../../dev/stand-in/settle';
import { addPostingShop, afterNoon, NOON } from '../../../test/helpers/posting-shop';
import { ownStandIn } from '../../../test/helpers/stand-in';
import { Settings } from '../common/config/settings';
import { ShopEntity } from '../shops/entities/shop.entity';
import { toLines } from './illustrations/headline';

const { api, standIn } = await ownStandIn();
const TEXT = '打ちたての麺をご用意して、皆さまのご来店をお待ちしております。';
const WITH_OFFER = '今週は全品半額でご提供します。ぜひお越しください。';

let shop;
beforeEach(async () => {
  standIn.clock.hold(new Date(NOON));
  standIn.ai.reset();
  shop = await addPostingShop(api, {
    language: 'ja',
    displayLanguage: 'en',
    keywords: ['自家製餃子'],
  });
  return () => standIn.database.repository(ShopEntity).delete(shop.shopId);
});

const attempt = (endpoint, input = {}) =>
  shop.owner.attempt(endpoint, { shopId: shop.shopId, ...input });
const modelWrites = (...texts) => standIn.ai.script('shop_post', texts);

describe('what a person enters', () => {
  test('takes 1,500 characters, and refuses more or none', async () => {
    for (const text of [' \n', '🍜'.repeat(1501)]) {
      const { body } = await shop.owner.attempt(postsApi.create, { shopId: shop.shopId, text });
      expect(body.fields).toHaveProperty('text');
    }
    await shop.post('🍜'.repeat(1500));
    expect(await shop.posts()).toMatchObject([{ state: 'published' }]);
  });

  test('a time without an offset is the shop’s, across its clock changes', async () => {
    const madrid = await addPostingShop(api, { timeZone: 'Europe/Madrid' });
    const postId = await madrid.write(TEXT);
    for (const [written, outcome] of [
      ['2027-03-27T09:00', '2027-03-27T08:00:00.000Z'],
      ['2027-03-28T09:00', '2027-03-28T07:00:00.000Z'],
      ['2027-03-28T09:00:00+09:00', '2027-03-28T00:00:00.000Z'],
      ['2027-10-31T02:30', '2027-10-31T00:30:00.000Z'],
      ['2027-03-28T02:30', 'schedule_skipped_time'],
      ['2027-04-31T09:00', 'invalid_input'],
      ['2027-04-01', 'invalid_input'],
    ]) {
      const { body } = await madrid.publish(postId, written);
      expect(body.scheduledAt ?? body.code, written).toBe(outcome);
    }
  });

  test('another shop’s photo is refused', async () => {
    const { id: imageId } = await (await addPostingShop(api)).addPhoto();
    const postId = await shop.post(TEXT);
    const { body } = await shop.owner.attempt(postsApi.edit, { postId, text: TEXT, imageId });
    expect(body.code).toBe('image_gone');
    expect(await shop.atGoogle()).toEqual([{ summary: TEXT, state: 'LIVE' }]);
  });
});

describe('an AI draft', () => {
  test('is in the display language, and comes from praise with no name in it', async () => {
    const reviews = [
      { externalId: 'a', stars: 5, author: 'Camille Roux', comment: 'Superb broth! Camille' },
      { externalId: 'b', stars: 1, author: 'Sam', comment: 'The noodles were cold.' },
    ];
    await api.changeGoogle(shop.shopId, { reviews });
    await api.settle();
    expect((await attempt(postsApi.draft)).body.text).toMatch(/^[ -~]*Suzuya[ -~]*$/);

    const [{ data, body }] = standIn.ai.requestsFor('shop_post');
    expect(data.reviews).toEqual([expect.stringContaining('Superb broth!')]);
    expect(JSON.stringify(body)).not.toMatch(/Camille|Roux/);
    expect(await shop.posts()).toEqual([]);
    expect((await attempt(postsApi.draft, { lang: 'ja' })).body.text).toContain('自家製餃子');
  });

  test('may hold an offer only if the owner’s notes do', async () => {
    modelWrites(WITH_OFFER);
    expect((await attempt(postsApi.draft, { lang: 'ja' })).body.code).toBe('ai_checks_failed');
    const { body } = await attempt(postsApi.draft, { lang: 'ja', notes: '今週は全品半額' });
    expect(body.text).toBe(WITH_OFFER);
  });
});

describe('auto-creation', () => {
  const set = changes => attempt(autopilotApi.update, changes);
  const approveForMe = () => set({ postAuto: true, postAutoApprove: true, confirmed: true });

  test('leaves one draft a week in the shop’s language, however it is toggled', async () => {
    await api.settle();
    expect(await shop.posts()).toEqual([]);
    await set({ postAuto: true });
    await api.settle();
    expect(await shop.posts()).toMatchObject([
      { state: 'draft', automatic: true, text: expect.stringContaining('自家製餃子') },
    ]);
    expect(await shop.notices()).toEqual(['post_awaiting_approval']);

    await set({ postAuto: false });
    await set({ postAuto: true });
    await api.settle(afterNoon(7 * DAY - MINUTE));
    expect(await shop.posts()).toHaveLength(1);
    await api.settle(afterNoon(7 * DAY));
    expect(await shop.posts()).toHaveLength(2);
    expect(await shop.atGoogle()).toEqual([]);
  });

  test('needs a fresh confirmation after it has been off', async () => {
    await approveForMe();
    expect((await set({ postAuto: false })).body.approveConfirmedAt).toBeNull();
    expect((await set({ postAuto: true })).status).toBe(422);
    await set({ postAuto: true, confirmed: true });
    await api.settle();
    expect(await shop.posts()).toMatchObject([{ state: 'published', automatic: true }]);
  });

  test('publishes only text that passes the checks, and holds a near copy', async () => {
    modelWrites(WITH_OFFER);
    await approveForMe();
    await api.settle();
    expect(await shop.posts()).toEqual([]);

    modelWrites(TEXT);
    await api.settle(afterNoon(3 * HOUR));
    await api.settle(afterNoon(8 * DAY));
    expect(await shop.posts()).toMatchObject([{ state: 'draft' }, { state: 'published' }]);
    expect(await shop.atGoogle()).toEqual([{ summary: TEXT, state: 'LIVE' }]);
  });

  test('stops a waiting post when the approval is withdrawn', async () => {
    await api.addFault({ target: 'google', method: 'POST', path: 'localPosts', status: 429 });
    await approveForMe();
    await api.settle();
    await set({ postAutoApprove: false });
    await api.clearFaults();
    await api.settle(afterNoon(HOUR));
    expect(await shop.posts()).toMatchObject([{ state: 'draft' }]);
    expect(await shop.atGoogle()).toEqual([]);
  });
});

describe('an illustration', () => {
  async function illustrate(input) {
    const { body } = await attempt(postsApi.illustrate, input);
    expect(body.state).toBe('drawing');
    await finishJobs(standIn);
    return shop.owner.call(postsApi.readIllustration, { illustrationId: body.id });
  }

  async function contrastAtFoot({ url }) {
    const picture = sharp(await (await fetch(url)).arrayBuffer());
    const strip = await picture
      .extract({ left: 0, top: 760, width: 1200, height: 140 })
      .greyscale()
      .toBuffer();
    const { min, max } = (await sharp(strip).stats()).channels[0];
    return max - min;
  }

  test('carries its headline, and is published with the post', async () => {
    const [bare, headed] = [
      await illustrate({}),
      await illustrate({ headline: '春の柚子らーめん ¡Olé!' }),
    ];
    expect(await contrastAtFoot(bare.image)).toBeLessThan(20);
    expect(await contrastAtFoot(headed.image)).toBeGreaterThan(150);

    await shop.post(TEXT, { imageId: headed.image.id, imageKind: 'illustration' });
    expect(await shop.posts()).toMatchObject([{ state: 'published', imageKind: 'illustration' }]);
    expect(await shop.atGoogle()).toMatchObject([{ imageUrl: headed.image.url }]);
  });

  test('breaks a long headline between phrases', () => {
    expect(
      [
        '春限定の柚子塩らーめん、今年も始めました',
        '春限定の柚子塩らーめんを今年も始めました',
        'Yuzu ramen is back for the spring',
      ].map(toLines),
    ).toEqual([
      ['春限定の柚子塩らーめん、', '今年も始めました'],
      ['春限定の柚子塩らーめんを', '今年も始めました'],
      ['Yuzu ramen is', 'back for the spring'],
    ]);
  });

  test('says why it failed, and can be asked for again', async () => {
    await api.addFault({ target: 'ai', path: 'images', times: 1 });
    expect(await illustrate({})).toMatchObject({
      state: 'failed',
      error: 'The illustration could not be made.',
    });
    expect((await illustrate({ text: 'gore' })).error).toContain('won’t draw this');
    expect((await attempt(postsApi.illustrate, { headline: 'New 🍜' })).body.fields).toHaveProperty(
      'headline',
    );
    expect((await illustrate({})).state).toBe('done');
  });

  test('is refused at once on a server without an image service', async () => {
    const settings = standIn.app.get(Settings);
    const { IMAGE_BASE_URL } = settings;
    onTestFinished(() => void Object.assign(settings, { IMAGE_BASE_URL }));
    settings.IMAGE_BASE_URL = undefined;
    expect((await attempt(postsApi.illustrate)).body.code).toBe('illustration_not_configured');
  });
});

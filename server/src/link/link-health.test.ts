import { afterEach, describe, expect, test, vi } from 'vitest';
import { linkApi } from '@shopbell/shared/api/link';
import { shopsApi } from '@shopbell/shared/api/shops';
import { DAY, HOUR, MINUTE } from '@shopbell/shared/durations';
import { ownStandIn } from '../../../test/helpers/stand-in';
import { Jobs } from '../common/jobs/jobs';
import { GoogleReviews } from '../integrations/google/google-reviews';
import { LinkEntity } from './entities/link.entity';
import { LinkAccessService } from './link-access.service';
import { LinkHealthService } from './link-health.service';
import { linkTroubled, shopLinked } from './link.events';
import { TokenVault } from './token-vault';

const { api, standIn } = await ownStandIn();
const { app, clock } = standIn;
const reviews = app.get(GoogleReviews);
clock.hold(new Date('2026-03-10T03:00Z'));

let unlink;
afterEach(async () => {
  vi.restoreAllMocks();
  await unlink();
});

async function linkedShop(options = {}) {
  const { shopId, owner } = await api.addShop(options);
  const access = await app.get(LinkAccessService).forJob(shopId);
  const publish = vi.spyOn(app.get(Jobs), 'publish');
  unlink = () => owner.call(linkApi.unlink, { shopId });
  return {
    shopId,
    access,
    callGoogle: () =>
      reviews.listPage(access).then(
        () => 'answered',
        ({ problem }) => problem,
      ),
    state: async () => (await owner.call(shopsApi.read, { shopId })).linkState,
    events: () =>
      publish.mock.calls
        .map(([kind]) => kind)
        .filter(kind => [linkTroubled, shopLinked].includes(kind)),
  };
}

describe('tokens', () => {
  test('five calls with an expired token cause one refresh', async () => {
    const shop = await linkedShop();
    const refresh = vi.spyOn(standIn.google.grants, 'refresh');
    clock.hold(clock.after(HOUR));
    expect(await Promise.all(Array.from({ length: 5 }, shop.callGoogle))).toEqual(
      Array(5).fill('answered'),
    );
    expect(refresh).toHaveBeenCalledOnce();
    expect(shop.events()).toEqual([]);
  });

  test('five rejections of one token cause one refresh', async () => {
    const { access } = await linkedShop();
    const refresh = vi.spyOn(standIn.google.grants, 'refresh');
    const rejected = await access.token();
    const [, ...replacements] = await Promise.all(
      [undefined, ...Array(4).fill(rejected)].map(access.token),
    );
    expect([...replacements, await access.token(rejected)]).not.toContain(rejected);
    expect(refresh).toHaveBeenCalledOnce();
  });

  test('stop working the moment the shop is unlinked', async () => {
    const shop = await linkedShop();
    await api.addFault({ target: 'google', path: '/revoke' });
    await unlink();
    expect(await shop.callGoogle()).toBe('needs_relink');
    expect(await shop.state()).toBe('unlinked');
  });
});

describe('a link', () => {
  test('breaks at once when Google refuses it, and works again after relinking', async () => {
    const shop = await linkedShop();
    await api.changeGoogle(shop.shopId, { revoked: true });
    expect(await Promise.all([shop.callGoogle(), shop.callGoogle()])).toEqual([
      'needs_relink',
      'needs_relink',
    ]);
    await api.settle();
    expect(await shop.state()).toBe('broken');

    await api.control('POST', `/shops/${shop.shopId}/relink`);
    expect([await shop.state(), await shop.callGoogle()]).toEqual(['linked', 'answered']);
    expect(shop.events()).toEqual([linkTroubled, shopLinked]);
  });

  test('breaks after an hour of failed refreshes, and mends itself', async () => {
    const shop = await linkedShop();
    await api.addFault({ target: 'google', path: '/token', status: 503 });
    clock.hold(clock.after(HOUR));
    expect(await shop.callGoogle()).toBe('unavailable');

    await api.settle(clock.after(59 * MINUTE));
    expect(await shop.state()).toBe('linked');
    await api.settle(clock.after(MINUTE));
    expect(await shop.state()).toBe('broken');
    await api.settle(clock.after(MINUTE));

    await api.clearFaults();
    await api.settle();
    expect(await shop.state()).toBe('linked');
    expect(shop.events()).toEqual([linkTroubled, shopLinked]);
  });

  test('breaks when its tokens were sealed under another secret, and mends once they open', async () => {
    const { shopId, ...shop } = await linkedShop();
    const links = standIn.database.repository(LinkEntity);
    const { sealedTokens } = await links.findOneBy({ shopId });
    const foreign = new TokenVault({ ENCRYPTION_SECRET: 'another secret' }).seal(
      app.get(TokenVault).open(sealedTokens),
    );

    await links.update({ shopId }, { sealedTokens: foreign });
    expect(await shop.callGoogle()).toBe('operator');
    await api.settle(clock.after(HOUR));
    expect(await shop.state()).toBe('broken');

    await links.update({ shopId }, { sealedTokens });
    await api.settle();
    expect(await shop.state()).toBe('linked');
  });

  test('announces stalling and recovery once each, and neither hides a break', async () => {
    const { shopId, ...shop } = await linkedShop();
    const health = app.get(LinkHealthService);
    await Promise.all([health.markStalled(shopId), health.markStalled(shopId)]);
    expect(await shop.state()).toBe('stalled');
    await Promise.all([health.clearStalled(shopId), health.clearStalled(shopId)]);
    expect(shop.events()).toEqual([linkTroubled, shopLinked]);

    await health.markBroken(shopId);
    await health.markStalled(shopId);
    await health.clearStalled(shopId);
    expect(await shop.state()).toBe('broken');
  });
});

describe('reviews through a link', () => {
  const french = { externalId: 'fr', stars: 4, comment: 'Très bon', translation: 'Very good' };

  test('come fifty to a page, and a change sorts first even after the clock goes back', async () => {
    const many = Array.from({ length: 60 }, (_, n) => ({ externalId: `r${n}`, skipped: n === 3 }));
    const { shopId, access } = await linkedShop({ reviews: many });
    clock.hold(clock.before(DAY));
    await api.changeGoogle(shopId, { reviews: [{ externalId: 'r0', stars: 2 }] });

    const first = await reviews.listPage(access);
    const second = await reviews.listPage(access, first.nextPageToken);
    expect(first.reviews[0]).toMatchObject({ externalId: 'r0', stars: 2 });
    expect([first.reviews.length, second.reviews.length]).toEqual([50, 9]);
    expect(second).toMatchObject({ total: 60, nextPageToken: null });
  });

  test.each(['translationFirst', 'originalFirst'])(
    'are read without a translation put in as %s',
    async translationForm => {
      const { access } = await linkedShop({
        reviews: [{ ...french, author: null, replyTranslation: 'Thank you' }],
        quirks: { translationForm },
      });
      await reviews.putReply(access, 'fr', 'Merci !');
      expect(await reviews.get(access, 'fr')).toMatchObject({
        text: 'Très bon',
        author: '',
        reply: { text: 'Merci !', moderation: 'approved', violation: null },
      });
    },
  );

  test('show a reply’s rejection, refusal and removal, and their own deletion', async () => {
    const { shopId, access } = await linkedShop({
      reviews: [{ ...french, replyModeration: 'rejected' }],
    });
    expect(await reviews.putReply(access, 'fr', 'Merci')).toMatchObject({
      moderation: 'rejected',
      violation: 'REPETITIVE',
    });
    await expect(reviews.putReply(access, 'fr', 'あ'.repeat(1366))).rejects.toMatchObject({
      problem: 'refused',
    });
    expect((await api.readGoogle(shopId)).replyWrites).toEqual([
      { externalId: 'fr', comment: 'Merci' },
    ]);

    await reviews.deleteReply(access, 'fr');
    expect((await reviews.get(access, 'fr')).reply).toBeNull();
    await api.changeGoogle(shopId, { reviews: [{ externalId: 'fr', deleted: true }] });
    expect(await reviews.get(access, 'fr')).toBeNull();
  });
});

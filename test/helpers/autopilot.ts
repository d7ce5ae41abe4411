import { beforeEach } from 'vitest';
import { autopilotApi } from '@shopbell/shared/api/autopilot';
import { HOUR } from '@shopbell/shared/durations';
import { PRAISE } from './drafting';
import { reviewsStandIn } from './review-shop';

export const praise = (externalId, fields = {}) => ({
  externalId,
  stars: 5,
  comment: PRAISE,
  ...fields,
});

/** `old0` is the newest. */
export const backlog = (count, fields = {}) =>
  Array.from({ length: count }, (_, index) =>
    praise(`old${index}`, { createdAt: new Date(Date.UTC(2026, 0) - index * HOUR), ...fields }),
  );

/** A stand-in whose shops start with autopilot on, at noon in Kyoto. */
export async function autopilotStandIn() {
  const world = await reviewsStandIn();
  const { api, standIn } = world;
  beforeEach(() => standIn.ai.reset());

  async function shopWith(settings = {}, reviews = []) {
    const shop = await world.shopWith(reviews);
    const { shopId, owner } = shop;
    const set = changes => owner.call(autopilotApi.update, { shopId, confirmed: true, ...changes });
    await set({ enabled: true, ...settings });
    return {
      ...shop,
      set,
      status: () => owner.call(autopilotApi.status, { shopId }),
      history: (page = {}) => owner.call(autopilotApi.history, { shopId, ...page }),
      answered: async () =>
        (await api.readGoogle(shopId)).replyWrites.map(write => write.externalId),
      async receive(...changes) {
        await shop.changeAtGoogle(...changes);
        await api.settle();
      },
    };
  }

  return { ...world, shopWith };
}

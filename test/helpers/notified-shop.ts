import { notificationsApi } from '@shopbell/shared/api/notifications';
import { NoticesService } from '../../server/src/notifications/notices.service';
import { reviewsStandIn } from './review-shop';

/** A time in March 2026 in Tokyo. Each test starts on the 10th at 12:00. */
export const tokyo = (day: number, time: string) => new Date(`2026-03-${day}T${time}+09:00`);

export const inboxOf = async caller => (await caller.call(notificationsApi.list)).items;
export const kindsOf = async caller => (await inboxOf(caller)).map(({ kind }) => kind).sort();

export async function notifyingStandIn() {
  const { api, standIn, shopWith, passTime } = await reviewsStandIn();

  async function addShop({ backlog = [], ...options } = {}) {
    const shop = await shopWith(backlog, { displayLanguage: 'en', ...options });
    return {
      ...shop,
      inbox: () => inboxOf(shop.owner),
      kinds: () => kindsOf(shop.owner),
      mail: () => api.mailTo(shop.email),
      raise: (kind, subjectId?) =>
        standIn.app.get(NoticesService).raise({ shopId: shop.shopId, kind, subjectId }),
      /** Guests write or edit these reviews at that time. */
      async receive(time: Date, ...reviews) {
        standIn.clock.hold(time);
        await shop.changeAtGoogle(...reviews);
        await api.settle();
      },
    };
  }

  return { api, standIn, addShop, passTime };
}

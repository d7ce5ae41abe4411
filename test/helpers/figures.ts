import { afterEach } from 'vitest';
import { listDays } from '@shopbell/shared/numbers/calendar';
import { finishJobs } from '../../dev/stand-in/settle';
import { ShopEntity } from '../../server/src/shops/entities/shop.entity';
import { ownStandIn } from './stand-in';

/** Midday in Tokyo. */
export const noon = (day: string) => `${day}T03:00:00Z`;

export const everyDay = (from: string, to: string, figures: object) =>
  listDays({ from, to }).map(date => ({ date, ...figures }));

let reviewsMade = 0;
export const review = (fields: object) => ({
  externalId: `r${++reviewsMade}`,
  stars: 5,
  ...fields,
});

/** A stand-in whose shops last for one test, so that moving the clock syncs no leftovers. */
export async function figuresStandIn() {
  const { api, standIn } = await ownStandIn();

  afterEach(async () => {
    await finishJobs(standIn);
    await standIn.database.repository(ShopEntity).deleteAll();
  });

  async function shopAt(now: string | Date, options: object = {}) {
    standIn.clock.hold(new Date(now));
    const { shopId, owner } = await api.addShop(options);
    return {
      shopId,
      ask: (endpoint, input = {}) => owner.call(endpoint, { shopId, ...input }),
      attempt: (endpoint, input = {}) => owner.attempt(endpoint, { shopId, ...input }),
      async change(google: object, later?: string) {
        await api.changeGoogle(shopId, google);
        await api.settle(later);
      },
    };
  }

  return { api, standIn, shopAt };
}

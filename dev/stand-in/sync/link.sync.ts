import { MoreThan } from 'typeorm';
import { ShopEntity } from '../../../server/src/shops/entities/shop.entity';
import type { GoogleSync } from '../settle';

/** With the clock set back, a link would lie in the future and make every new review backlog. */
export const sync: GoogleSync = async ({ database, clock }) => {
  const now = clock.now();
  await database
    .repository(ShopEntity)
    .update({ firstLinkedAt: MoreThan(now) }, { firstLinkedAt: now });
};

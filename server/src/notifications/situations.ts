import { Injectable } from '@nestjs/common';
import { Any, IsNull } from 'typeorm';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { isDaytime } from '../common/shop-time';
import { ReviewEntity } from '../reviews/entities/review.entity';
import { ShopEntity } from '../shops/entities/shop.entity';
import type { AboutShop } from '../shops/shops.events';
import type { Situation } from './compose';

/** Reads what decides whether news is told now: the hour at its shop, and the state of its subject. */
@Injectable()
export class Situations {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Null at night, and once the shop is gone. */
  async shopInDaytime(shopId: string): Promise<ShopEntity | null> {
    const shop = await this.database.repository(ShopEntity).findOneBy({ id: shopId });
    return shop && isDaytime(shop.timeZone, this.clock.now()) ? shop : null;
  }

  /** `dueShopIds` is SQL, in which $1 is the time. */
  async dueInDaytime(dueShopIds: string): Promise<AboutShop[]> {
    const now = this.clock.now();
    const zones = await this.database.rows<{ timeZone: string; ids: string[] }>(
      `SELECT "timeZone", array_agg(id) AS ids FROM shops WHERE id IN (${dueShopIds}) GROUP BY 1`,
      [now],
    );
    return zones
      .filter(({ timeZone }) => isDaytime(timeZone, now))
      .flatMap(({ ids }) => ids.map(shopId => ({ shopId })));
  }

  async of(shop: ShopEntity, subjectIds: string[]): Promise<Situation> {
    const reviews = await this.database.repository(ReviewEntity).find({
      select: {
        id: true,
        answered: true,
        repliedBy: true,
        flagReason: true,
        replyModeration: true,
      },
      where: { id: Any(subjectIds), deletedAt: IsNull() },
    });
    return { shop, reviews: new Map(reviews.map(review => [review.id, review])) };
  }
}

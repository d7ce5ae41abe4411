import { Injectable } from '@nestjs/common';
import { Any, IsNull } from 'typeorm';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { isDaytime } from '../common/shop-time';
import { ReviewEntity } from '../reviews/entities/review.entity';
import { ShopEntity } from '../shops/entities/shop.entity';
import type { Situation } from './compose';

/** Reads what decides whether news is told now: the hour at its shop, and the state of its subject. */
@Injectable()
export class Situations {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async shopsInDaytime(news: { shopId: string }[]): Promise<ShopEntity[]> {
    if (news.length === 0) return [];
    const ids = [...new Set(news.map(({ shopId }) => shopId))];
    const shops = await this.database.repository(ShopEntity).findBy({ id: Any(ids) });
    return shops.filter(({ timeZone }) => isDaytime(timeZone, this.clock.now()));
  }

  async of(shop: ShopEntity, subjectIds: string[]): Promise<Situation> {
    const reviews = await this.database.repository(ReviewEntity).find({
      select: { id: true, answered: true, flagReason: true, replyModeration: true },
      where: { id: Any(subjectIds), deletedAt: IsNull() },
    });
    return { shop, reviews: new Map(reviews.map(review => [review.id, review])) };
  }
}

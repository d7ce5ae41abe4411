import { Injectable } from '@nestjs/common';
import { levelReached, nextGoal, type Ratings } from '@shopbell/shared/numbers/rating-goal';
import { Clock } from '../../common/clock';
import { Database } from '../../common/database/database';
import { ShopEntity } from '../../shops/entities/shop.entity';
import { ReachedGoalEntity } from '../entities/reached-goal.entity';
import { RATINGS, SHOP_REVIEWS } from '../reviews/review-queries';

@Injectable()
export class RatingGoalService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Sets the first goal, or steps it up if the mean has reached it. */
  advance(shopId: string): Promise<void> {
    return this.database.exclusively(`rating-goal:${shopId}`, async () => {
      const shop = await this.database.repository(ShopEntity).findOneBy({ id: shopId });
      const [ratings] = await this.database.rows<Ratings>(
        `SELECT ${RATINGS} FROM ${SHOP_REVIEWS}`,
        [shopId],
      );
      if (!shop || !ratings) return;
      const goal = nextGoal(shop.ratingGoalTenths, ratings);
      if (goal === shop.ratingGoalTenths) return;

      await this.database.repository(ShopEntity).update(shopId, { ratingGoalTenths: goal });
      if (shop.ratingGoalTenths !== null) await this.recordReached(shopId, levelReached(ratings));
    });
  }

  async markCelebrated(shopId: string, userId: string): Promise<void> {
    await this.database.execute(
      `UPDATE reached_goals SET "celebratedBy" = array_append("celebratedBy", $2)
       WHERE "shopId" = $1 AND $2 <> ALL("celebratedBy")`,
      [shopId, userId],
    );
  }

  private async recordReached(shopId: string, tenths: number): Promise<void> {
    await this.database
      .repository(ReachedGoalEntity)
      .upsert({ shopId, tenths, reachedAt: this.clock.now(), celebratedBy: [] }, ['shopId']);
  }
}

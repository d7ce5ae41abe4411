import { Injectable } from '@nestjs/common';
import { OnEvent } from '../../common/jobs/declarations';
import { ratingsChanged } from '../../reviews/reviews.events';
import type { AboutShop } from '../../shops/shops.events';
import { RatingGoalService } from './rating-goal.service';

@Injectable()
export class RatingGoalJobs {
  constructor(private readonly goals: RatingGoalService) {}

  @OnEvent(ratingsChanged, { name: 'advance-rating-goal' })
  advance({ shopId }: AboutShop): Promise<void> {
    return this.goals.advance(shopId);
  }
}

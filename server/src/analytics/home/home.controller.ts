import { Controller } from '@nestjs/common';
import { homeApi } from '@shopbell/shared/api/home';
import { Access, type ShopCaller } from '../../common/http/access';
import { CalledBy, Serves } from '../../common/http/route';
import { HomeService } from './home.service';
import { RatingGoalService } from './rating-goal.service';

@Controller()
export class HomeController {
  constructor(
    private readonly home: HomeService,
    private readonly goals: RatingGoalService,
  ) {}

  @Serves(homeApi.read, Access.shop('member'))
  read(@CalledBy() caller: ShopCaller) {
    return this.home.read(caller);
  }

  @Serves(homeApi.markCelebrated, Access.shop('member'))
  markCelebrated(@CalledBy() { shopId, userId }: ShopCaller) {
    return this.goals.markCelebrated(shopId, userId);
  }
}

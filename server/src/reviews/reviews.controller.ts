import { Controller } from '@nestjs/common';
import { ReviewListQuery, ReviewQueueQuery, reviewsApi } from '@shopbell/shared/api/reviews';
import { Access, type ShopCaller } from '../common/http/access';
import { CalledBy, Input, Serves } from '../common/http/route';
import { LinkAccessService } from '../link/link-access.service';
import { PollService } from './import/poll.service';
import { RefreshAllowance } from './import/refresh-allowance';
import { ReviewListService } from './review-list.service';
import { ReviewSummaryService } from './review-summary.service';

@Controller()
export class ReviewsController {
  constructor(
    private readonly reviews: ReviewListService,
    private readonly summaries: ReviewSummaryService,
    private readonly links: LinkAccessService,
    private readonly polls: PollService,
    private readonly refreshes: RefreshAllowance,
  ) {}

  @Serves(reviewsApi.list, Access.shop('reviews'))
  list(@CalledBy() { shopId }: ShopCaller, @Input() query: ReviewListQuery) {
    return this.reviews.list(shopId, query);
  }

  @Serves(reviewsApi.summary, Access.shop('reviews'))
  summary(@CalledBy() { shopId }: ShopCaller) {
    return this.summaries.summary(shopId);
  }

  @Serves(reviewsApi.queue, Access.shop('reviews'))
  queue(@CalledBy() { shopId }: ShopCaller, @Input() { scope }: ReviewQueueQuery) {
    return this.summaries.queue(shopId, scope);
  }

  @Serves(reviewsApi.refresh, Access.shop('reviews'))
  async refresh(@CalledBy() { shopId }: ShopCaller) {
    if (await this.refreshes.take(shopId))
      await this.polls.poll(await this.links.forPerson(shopId), shopId);
    return this.summaries.summary(shopId);
  }
}

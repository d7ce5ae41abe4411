import { Controller } from '@nestjs/common';
import { analyticsApi, RangeQuery } from '@shopbell/shared/api/analytics';
import { Access, type ShopCaller } from '../common/http/access';
import { CalledBy, Input, Serves } from '../common/http/route';
import { MetricsService } from './metrics/metrics.service';
import { SearchTermsService } from './metrics/search-terms.service';
import { ReviewAnalyticsService } from './reviews/review-analytics.service';
import { ShopBasisService } from './shop-basis.service';
import { SyncJobs } from './sync/sync.jobs';

@Controller()
export class AnalyticsController {
  constructor(
    private readonly basis: ShopBasisService,
    private readonly metrics: MetricsService,
    private readonly searchTerms: SearchTermsService,
    private readonly reviews: ReviewAnalyticsService,
    private readonly syncs: SyncJobs,
  ) {}

  @Serves(analyticsApi.metrics, Access.shop('analytics'))
  readMetrics(@CalledBy() { shopId }: ShopCaller, @Input() { months = 1 }: RangeQuery) {
    return this.metrics.read(shopId, months);
  }

  @Serves(analyticsApi.searchTerms, Access.shop('analytics'))
  readSearchTerms(@CalledBy() { shopId }: ShopCaller, @Input() { months = 1 }: RangeQuery) {
    return this.searchTerms.read(shopId, months);
  }

  @Serves(analyticsApi.reviews, Access.shop('analytics'))
  readReviews(@CalledBy() { shopId }: ShopCaller, @Input() { months = 1 }: RangeQuery) {
    return this.reviews.read(shopId, months);
  }

  @Serves(analyticsApi.refresh, Access.shop('analytics'))
  async refresh(@CalledBy() { shopId }: ShopCaller) {
    const ended = await this.syncs.refresh(shopId);
    const { freshness } = await this.basis.of(shopId);
    return { ...freshness, refreshFailed: freshness.refreshFailed || !ended };
  }
}

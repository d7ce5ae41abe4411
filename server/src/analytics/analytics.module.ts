import { Module } from '@nestjs/common';
import { GooglePerformance } from '../integrations/google/google-performance';
import { GoogleModule } from '../integrations/google/google.module';
import { LinkModule } from '../link/link.module';
import { AnalyticsController } from './analytics.controller';
import { HomeController } from './home/home.controller';
import { HomeService } from './home/home.service';
import { RatingGoalJobs } from './home/rating-goal.jobs';
import { RatingGoalService } from './home/rating-goal.service';
import { MetricsService } from './metrics/metrics.service';
import { SearchTermsService } from './metrics/search-terms.service';
import { ReviewAnalyticsService } from './reviews/review-analytics.service';
import { ShopBasisService } from './shop-basis.service';
import { SimulationController } from './simulation/simulation.controller';
import { SimulationService } from './simulation/simulation.service';
import { MetricSyncService } from './sync/metric-sync.service';
import { SearchTermSyncService } from './sync/search-term-sync.service';
import { SyncJobs } from './sync/sync.jobs';

@Module({
  imports: [GoogleModule, LinkModule],
  controllers: [HomeController, AnalyticsController, SimulationController],
  providers: [
    GooglePerformance,
    ShopBasisService,
    MetricSyncService,
    SearchTermSyncService,
    SyncJobs,
    HomeService,
    RatingGoalService,
    RatingGoalJobs,
    MetricsService,
    SearchTermsService,
    ReviewAnalyticsService,
    SimulationService,
  ],
  exports: [HomeService, MetricsService, SearchTermsService, ReviewAnalyticsService],
})
export class AnalyticsModule {}

import { Module } from '@nestjs/common';
import { APP_FILTER, APP_GUARD } from '@nestjs/core';
import { AccessGuard } from './access/access.guard';
import { AccessModule } from './access/access.module';
import { AccountsModule } from './accounts/accounts.module';
import { AnalyticsModule } from './analytics/analytics.module';
import { ErrorFilter } from './common/http/error.filter';
import { RateLimitGuard } from './common/http/rate-limit.guard';
import { DraftsModule } from './drafts/drafts.module';
import { HealthController } from './health/health.controller';
import { KeywordUsageModule } from './keyword-usage/keyword-usage.module';
import { KeywordsModule } from './keywords/keywords.module';
import { LinkModule } from './link/link.module';
import { RepliesModule } from './replies/replies.module';
import { ReviewsModule } from './reviews/reviews.module';
import { ShopsModule } from './shops/shops.module';

@Module({
  // A feature imports only those before it.
  imports: [
    AccountsModule,
    ShopsModule,
    AccessModule,
    LinkModule,
    KeywordsModule,
    ReviewsModule,
    DraftsModule,
    RepliesModule,
    KeywordUsageModule,
    AnalyticsModule,
  ],
  controllers: [HealthController],
  providers: [
    { provide: APP_GUARD, useExisting: AccessGuard },
    { provide: APP_GUARD, useClass: RateLimitGuard },
    { provide: APP_FILTER, useClass: ErrorFilter },
  ],
})
export class AppModule {}

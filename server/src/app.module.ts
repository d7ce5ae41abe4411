import { Module } from '@nestjs/common';
import { APP_FILTER, APP_GUARD } from '@nestjs/core';
import { AccessGuard } from './access/access.guard';
import { AccessModule } from './access/access.module';
import { AccountSettingsModule } from './account-settings/account-settings.module';
import { AccountsModule } from './accounts/accounts.module';
import { AgenciesModule } from './agencies/agencies.module';
import { AnalyticsModule } from './analytics/analytics.module';
import { AutopilotModule } from './autopilot/autopilot.module';
import { ErrorFilter } from './common/http/error.filter';
import { RateLimitGuard } from './common/http/rate-limit.guard';
import { ConsultationModule } from './consultation/consultation.module';
import { DiagnosisModule } from './diagnosis/diagnosis.module';
import { DraftsModule } from './drafts/drafts.module';
import { HealthController } from './health/health.controller';
import { InvitesModule } from './invites/invites.module';
import { KeywordUsageModule } from './keyword-usage/keyword-usage.module';
import { KeywordsModule } from './keywords/keywords.module';
import { LinkModule } from './link/link.module';
import { ListingModule } from './listing/listing.module';
import { MediaModule } from './media/media.module';
import { NotificationsModule } from './notifications/notifications.module';
import { PostsModule } from './posts/posts.module';
import { RepliesModule } from './replies/replies.module';
import { ReviewsModule } from './reviews/reviews.module';
import { ShopsModule } from './shops/shops.module';
import { SkinsModule } from './skins/skins.module';
import { StaffModule } from './staff/staff.module';
import { SurveysModule } from './surveys/surveys.module';
import { TodosModule } from './todos/todos.module';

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
    AutopilotModule,
    NotificationsModule,
    MediaModule,
    PostsModule,
    ListingModule,
    DiagnosisModule,
    TodosModule,
    ConsultationModule,
    SurveysModule,
    InvitesModule,
    StaffModule,
    AgenciesModule,
    SkinsModule,
    AccountSettingsModule,
  ],
  controllers: [HealthController],
  providers: [
    { provide: APP_GUARD, useExisting: AccessGuard },
    { provide: APP_GUARD, useClass: RateLimitGuard },
    { provide: APP_FILTER, useClass: ErrorFilter },
  ],
})
export class AppModule {}

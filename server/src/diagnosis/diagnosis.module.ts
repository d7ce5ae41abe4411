import { Module } from '@nestjs/common';
import { AnalyticsModule } from '../analytics/analytics.module';
import { AssistantClients } from '../integrations/assistants/assistant-clients';
import { GooglePlaces } from '../integrations/google/google-places';
import { KeywordsModule } from '../keywords/keywords.module';
import { ListingModule } from '../listing/listing.module';
import { ReviewsModule } from '../reviews/reviews.module';
import { ShopsModule } from '../shops/shops.module';
import { DiagnosisSchedule } from './diagnosis-schedule';
import { DiagnosisController } from './diagnosis.controller';
import { DiagnosisJobs } from './diagnosis.jobs';
import { FindingsService } from './findings/findings.service';
import { MentionCounter } from './mentions/mention-counter';
import { MentionsService } from './mentions/mentions.service';
import { RunStarter } from './mentions/run-starter';
import { RankChecker } from './ranks/rank-checker';
import { RanksService } from './ranks/ranks.service';

@Module({
  imports: [ShopsModule, KeywordsModule, ReviewsModule, AnalyticsModule, ListingModule],
  controllers: [DiagnosisController],
  providers: [
    GooglePlaces,
    AssistantClients,
    DiagnosisSchedule,
    DiagnosisJobs,
    RankChecker,
    RanksService,
    MentionsService,
    MentionCounter,
    RunStarter,
    FindingsService,
  ],
  exports: [RanksService, MentionsService, FindingsService],
})
export class DiagnosisModule {}

import { Module } from '@nestjs/common';
import { DraftsModule } from '../drafts/drafts.module';
import { RepliesModule } from '../replies/replies.module';
import { ReviewsModule } from '../reviews/reviews.module';
import { ShopsModule } from '../shops/shops.module';
import { AutoReplier } from './auto-replier';
import { AutopilotReports } from './autopilot-reports';
import { AutopilotSettingsService } from './autopilot-settings.service';
import { AutopilotController } from './autopilot.controller';
import { AutopilotJobs } from './autopilot.jobs';
import { Backfill } from './backfill';
import { CaseBook } from './case-book';
import { Clearance } from './clearance';
import { DayTally } from './day-tally';

@Module({
  imports: [ShopsModule, ReviewsModule, DraftsModule, RepliesModule],
  controllers: [AutopilotController],
  providers: [
    AutopilotJobs,
    AutopilotReports,
    AutopilotSettingsService,
    AutoReplier,
    Backfill,
    CaseBook,
    Clearance,
    DayTally,
  ],
  exports: [AutopilotSettingsService],
})
export class AutopilotModule {}

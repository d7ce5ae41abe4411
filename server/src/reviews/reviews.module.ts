import { Module } from '@nestjs/common';
import { GoogleModule } from '../integrations/google/google.module';
import { LinkModule } from '../link/link.module';
import { FullImportService } from './import/full-import.service';
import { ImportHealthService } from './import/import-health.service';
import { ImportSchedule } from './import/import-schedule';
import { ImportJobs } from './import/import.jobs';
import { PollService } from './import/poll.service';
import { RefreshAllowance } from './import/refresh-allowance';
import { ReviewMirror } from './import/review-mirror';
import { ReviewReader } from './import/review-reader';
import { RetentionJobs } from './retention.jobs';
import { ReviewFlagsService } from './review-flags.service';
import { ReviewListService } from './review-list.service';
import { ReviewSummaryService } from './review-summary.service';
import { ReviewsController } from './reviews.controller';

@Module({
  imports: [GoogleModule, LinkModule],
  controllers: [ReviewsController],
  providers: [
    FullImportService,
    ImportHealthService,
    ImportJobs,
    ImportSchedule,
    PollService,
    RefreshAllowance,
    RetentionJobs,
    ReviewFlagsService,
    ReviewListService,
    ReviewMirror,
    ReviewReader,
    ReviewSummaryService,
  ],
  exports: [ReviewFlagsService, ReviewMirror, ReviewReader, ReviewSummaryService],
})
export class ReviewsModule {}

import { Module } from '@nestjs/common';
import { DraftsModule } from '../drafts/drafts.module';
import { GoogleModule } from '../integrations/google/google.module';
import { LinkModule } from '../link/link.module';
import { ReviewsModule } from '../reviews/reviews.module';
import { RepliesController } from './replies.controller';
import { RepliesJobs } from './replies.jobs';
import { RepliesService } from './replies.service';
import { ReplySender } from './reply-sender';
import { ReviewDetailService } from './review-detail.service';
import { WriteLog } from './write-log';
import { WriteSettler } from './write-settler';

@Module({
  imports: [GoogleModule, LinkModule, ReviewsModule, DraftsModule],
  controllers: [RepliesController],
  providers: [
    RepliesJobs,
    RepliesService,
    ReplySender,
    ReviewDetailService,
    WriteLog,
    WriteSettler,
  ],
  exports: [ReplySender, WriteLog],
})
export class RepliesModule {}

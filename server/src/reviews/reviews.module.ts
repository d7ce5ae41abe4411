import { Module } from '@nestjs/common';
import { ReviewFlagsService } from './review-flags.service';

@Module({
  providers: [ReviewFlagsService],
  exports: [ReviewFlagsService],
})
export class ReviewsModule {}

import { Module } from '@nestjs/common';
import { DraftsModule } from '../drafts/drafts.module';
import { KeywordUsageController } from './keyword-usage.controller';
import { KeywordUsageService } from './keyword-usage.service';

@Module({
  imports: [DraftsModule],
  controllers: [KeywordUsageController],
  providers: [KeywordUsageService],
})
export class KeywordUsageModule {}

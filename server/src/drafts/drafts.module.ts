import { Module } from '@nestjs/common';
import { AiModule } from '../integrations/ai/ai.module';
import { KeywordsModule } from '../keywords/keywords.module';
import { ReviewsModule } from '../reviews/reviews.module';
import { ShopsModule } from '../shops/shops.module';
import { DraftStore } from './draft-store';
import { DraftingService } from './drafting.service';
import { DraftsController } from './drafts.controller';
import { DraftsJobs } from './drafts.jobs';
import { ReviewJudge } from './judging/review-judge';
import { OutdatedDrafts } from './outdated-drafts';
import { PreparationService } from './preparation.service';
import { TranslationService } from './translation.service';
import { ReplyHistory } from './voice/reply-history';
import { SampleReplies } from './voice/sample-replies';
import { VoiceController } from './voice/voice.controller';
import { VoiceService } from './voice/voice.service';
import { CheckedWriter } from './writing/checked-writer';
import { ReplyWriter } from './writing/reply-writer';
import { ShopContexts } from './writing/shop-context';

@Module({
  imports: [AiModule, ShopsModule, KeywordsModule, ReviewsModule],
  controllers: [DraftsController, VoiceController],
  providers: [
    VoiceService,
    ShopContexts,
    ReplyHistory,
    CheckedWriter,
    ReplyWriter,
    SampleReplies,
    ReviewJudge,
    TranslationService,
    DraftStore,
    OutdatedDrafts,
    DraftingService,
    PreparationService,
    DraftsJobs,
  ],
  exports: [
    VoiceService,
    ReplyHistory,
    OutdatedDrafts,
    DraftStore,
    ShopContexts,
    PreparationService,
    CheckedWriter,
  ],
})
export class DraftsModule {}

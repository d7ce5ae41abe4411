import { Module } from '@nestjs/common';
import { AiModule } from '../integrations/ai/ai.module';
import { ShopsModule } from '../shops/shops.module';
import { KeywordsController } from './keywords.controller';
import { KeywordsService } from './keywords.service';
import { SpellingsJobs } from './spellings.jobs';
import { StarterKeywordsJobs } from './starter-keywords.jobs';
import { SuggestionsService } from './suggestions.service';

@Module({
  imports: [AiModule, ShopsModule],
  controllers: [KeywordsController],
  providers: [KeywordsService, SuggestionsService, SpellingsJobs, StarterKeywordsJobs],
  exports: [KeywordsService],
})
export class KeywordsModule {}

import { Module } from '@nestjs/common';
import { AnalyticsModule } from '../analytics/analytics.module';
import { AutopilotModule } from '../autopilot/autopilot.module';
import { DiagnosisModule } from '../diagnosis/diagnosis.module';
import { DraftsModule } from '../drafts/drafts.module';
import { AiModule } from '../integrations/ai/ai.module';
import { ListingModule } from '../listing/listing.module';
import { TodosModule } from '../todos/todos.module';
import { ChatHistory } from './chat-history';
import { ConsultationController } from './consultation.controller';
import { ConsultationService } from './consultation.service';
import { ContentFacts } from './content-facts';
import { FigureFacts } from './figure-facts';
import { ShopFacts } from './shop-facts';

@Module({
  imports: [
    AiModule,
    DraftsModule,
    AnalyticsModule,
    AutopilotModule,
    ListingModule,
    DiagnosisModule,
    TodosModule,
  ],
  controllers: [ConsultationController],
  providers: [ChatHistory, ConsultationService, ContentFacts, FigureFacts, ShopFacts],
})
export class ConsultationModule {}

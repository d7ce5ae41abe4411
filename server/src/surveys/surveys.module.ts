import { Module } from '@nestjs/common';
import { AiModule } from '../integrations/ai/ai.module';
import { ShopsModule } from '../shops/shops.module';
import { AnswerExport } from './answer-export';
import { FormBodies } from './public/form-bodies';
import { GuestSurveysService } from './public/guest-surveys.service';
import { PagesController } from './public/pages.controller';
import { SurveyWriter } from './survey-writer';
import { SurveysController } from './surveys.controller';
import { SurveysService } from './surveys.service';
import { TotalsService } from './totals.service';

@Module({
  imports: [AiModule, ShopsModule],
  controllers: [SurveysController, PagesController],
  providers: [
    SurveysService,
    SurveyWriter,
    TotalsService,
    AnswerExport,
    GuestSurveysService,
    FormBodies,
  ],
})
export class SurveysModule {}

import { Controller, Param, StreamableFile } from '@nestjs/common';
import { PageQuery } from '@shopbell/shared/api/page';
import {
  AnswersInput,
  SurveyBriefInput,
  SurveyInput,
  surveysApi,
} from '@shopbell/shared/api/surveys';
import { Access, type ShopCaller } from '../common/http/access';
import { CalledBy, Input, Serves } from '../common/http/route';
import { AnswerExport } from './answer-export';
import { SurveyEntity } from './entities/survey.entity';
import { GuestSurveysService } from './public/guest-surveys.service';
import { drawSign } from './sign/draw-sign';
import { SurveyWriter } from './survey-writer';
import { SurveysService } from './surveys.service';
import { TotalsService } from './totals.service';

const managesSurvey = Access.shopOf(SurveyEntity, 'manage');

@Controller()
export class SurveysController {
  constructor(
    private readonly surveys: SurveysService,
    private readonly writer: SurveyWriter,
    private readonly totals: TotalsService,
    private readonly answerExport: AnswerExport,
    private readonly guests: GuestSurveysService,
  ) {}

  @Serves(surveysApi.list, Access.shop('manage'))
  list(@CalledBy() { shopId }: ShopCaller, @Input() query: PageQuery) {
    return this.surveys.list(shopId, query);
  }

  @Serves(surveysApi.create, Access.shop('manage'))
  async create(@CalledBy() { shopId }: ShopCaller, @Input() input: SurveyInput) {
    return this.surveys.present(await this.surveys.create(shopId, input));
  }

  @Serves(surveysApi.draft, Access.shop('manage'), { rate: 'ai' })
  draft(@CalledBy() caller: ShopCaller, @Input() { focus }: SurveyBriefInput) {
    return this.writer.draft(caller, focus);
  }

  @Serves(surveysApi.read, managesSurvey)
  async read(@Param('surveyId') surveyId: string) {
    return this.surveys.present(await this.surveys.get(surveyId));
  }

  @Serves(surveysApi.update, managesSurvey)
  async update(@Param('surveyId') surveyId: string, @Input() input: SurveyInput) {
    return this.surveys.present(await this.surveys.update(surveyId, input));
  }

  @Serves(surveysApi.remove, managesSurvey)
  remove(@Param('surveyId') surveyId: string) {
    return this.surveys.remove(surveyId);
  }

  @Serves(surveysApi.totals, managesSurvey)
  async readTotals(@Param('surveyId') surveyId: string) {
    return { questions: await this.totals.perQuestion(surveyId) };
  }

  @Serves(surveysApi.export, managesSurvey)
  async export(@CalledBy() { language }: ShopCaller, @Param('surveyId') surveyId: string) {
    return new StreamableFile(await this.answerExport.csv(surveyId, language), {
      type: 'text/csv; charset=utf-8',
      disposition: 'attachment; filename="answers.csv"',
    });
  }

  @Serves(surveysApi.sign, managesSurvey)
  async sign(@Param('surveyId') surveyId: string) {
    const survey = await this.guests.describe(await this.surveys.get(surveyId));
    return new StreamableFile(await drawSign(survey), {
      type: 'application/pdf',
      disposition: 'attachment; filename="sign.pdf"',
    });
  }

  @Serves(surveysApi.answer, Access.anyone, { rate: 'survey' })
  async answer(@Param('qrToken') qrToken: string, @Input() { answers }: AnswersInput) {
    const survey = await this.guests.find(qrToken);
    await this.guests.record(survey, answers);
    return { reviewUrl: await this.guests.reviewUrl(survey) };
  }
}

import { Injectable } from '@nestjs/common';
import { surveyErrors } from '@shopbell/shared/api/surveys';
import type { TextLanguage } from '@shopbell/shared/languages';
import { AppError } from '../../common/app-error';
import { Clock } from '../../common/clock';
import { Database } from '../../common/database/database';
import { detectLanguage } from '../../common/language/detect-language';
import { LinkEntity } from '../../link/entities/link.entity';
import type { ShopEntity } from '../../shops/entities/shop.entity';
import { ShopsService } from '../../shops/shops.service';
import { SurveyAnswerEntity } from '../entities/survey-answer.entity';
import { SurveyEntity } from '../entities/survey.entity';
import { SurveysService } from '../surveys.service';
import { readAnswers } from './read-answers';

/** A survey with all that its sign and its pages show. */
export interface GuestSurvey extends SurveyEntity {
  shop: ShopEntity;
  url: string;
  /** The language that it is written in. */
  language: TextLanguage;
}

@Injectable()
export class GuestSurveysService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly shops: ShopsService,
    private readonly surveys: SurveysService,
  ) {}

  async find(qrToken: string): Promise<SurveyEntity> {
    const survey =
      /^[\w-]+$/.test(qrToken) &&
      (await this.database.repository(SurveyEntity).findOneBy({ qrToken }));
    if (!survey) throw new AppError(surveyErrors.survey_not_found);
    return survey;
  }

  async describe(survey: SurveyEntity): Promise<GuestSurvey> {
    const shop = await this.shops.get(survey.shopId);
    const wording = survey.questions.map(({ label }) => label).join('\n');
    const language = detectLanguage(wording, shop.language);
    return { ...survey, shop, language, url: this.surveys.urlOf(survey) };
  }

  async record(
    survey: SurveyEntity,
    given: Record<string, unknown>,
    formFingerprint: string | null = null,
  ): Promise<void> {
    const answers = readAnswers(survey.questions, given);
    await this.database
      .repository(SurveyAnswerEntity)
      .createQueryBuilder()
      .insert()
      .values({ surveyId: survey.id, answers, formFingerprint, createdAt: this.clock.now() })
      .orIgnore()
      .execute();
  }

  /** It never depends on the answers: Google forbids asking only the satisfied for a review. */
  async reviewUrl({ shopId }: SurveyEntity): Promise<string | null> {
    const link = await this.database.repository(LinkEntity).findOneBy({ shopId });
    return link?.newReviewUri ?? null;
  }
}

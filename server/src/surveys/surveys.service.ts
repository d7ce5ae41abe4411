import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@shopbell/shared/api/page';
import type { Question, Survey, SurveyInput } from '@shopbell/shared/api/surveys';
import { Clock } from '../common/clock';
import { Settings } from '../common/config/settings';
import { Database } from '../common/database/database';
import { pageNewestFirst } from '../common/database/paging';
import { randomToken } from '../common/security/tokens';
import { SurveyEntity } from './entities/survey.entity';
import { reviseQuestions } from './revise-questions';

/** Too long to guess, and short enough for a coarse code that scans from across a table. */
const QR_TOKEN_LENGTH = 16;

@Injectable()
export class SurveysService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
  ) {}

  get(id: string): Promise<SurveyEntity> {
    return this.surveys().findOneByOrFail({ id });
  }

  async list(shopId: string, query: PageQuery): Promise<Page<Survey>> {
    const ofShop = this.surveys().createQueryBuilder('survey').where({ shopId });
    const { items, nextCursor } = await pageNewestFirst(ofShop, query);
    const counts = await this.countAnswers(items);
    return { items: items.map(survey => this.withCount(survey, counts)), nextCursor };
  }

  create(shopId: string, { title, questions }: SurveyInput): Promise<SurveyEntity> {
    return this.surveys().save({
      shopId,
      title,
      questions: reviseQuestions([], questions).questions,
      retiredQuestions: [],
      qrToken: randomToken().slice(0, QR_TOKEN_LENGTH),
      createdAt: this.clock.now(),
    });
  }

  update(id: string, input: SurveyInput): Promise<SurveyEntity> {
    return this.database.exclusively(`survey:${id}`, async () => {
      const survey = await this.get(id);
      const { questions, dropped } = reviseQuestions(everyQuestionOf(survey), input.questions);
      const retiredQuestions = await this.answeredAmong(id, dropped);
      const changes = { title: input.title, questions, retiredQuestions };
      await this.surveys().update(id, changes);
      return { ...survey, ...changes };
    });
  }

  async remove(id: string): Promise<void> {
    await this.surveys().delete(id);
  }

  urlOf({ qrToken }: SurveyEntity): string {
    return `${this.settings.PUBLIC_URL}/s/${qrToken}`;
  }

  async present(survey: SurveyEntity): Promise<Survey> {
    return this.withCount(survey, await this.countAnswers([survey]));
  }

  private withCount(survey: SurveyEntity, counts: Map<string, number>): Survey {
    const { retiredQuestions, createdAt, ...shown } = survey;
    const answerCount = counts.get(survey.id) ?? 0;
    return { ...shown, url: this.urlOf(survey), answerCount, createdAt: createdAt.toISOString() };
  }

  private async countAnswers(surveys: SurveyEntity[]): Promise<Map<string, number>> {
    const rows = await this.database.rows<{ surveyId: string; count: number }>(
      `SELECT "surveyId", count(*) FROM survey_answers WHERE "surveyId" = ANY($1) GROUP BY "surveyId"`,
      [surveys.map(({ id }) => id)],
    );
    return new Map(rows.map(({ surveyId, count }) => [surveyId, count]));
  }

  private async answeredAmong(surveyId: string, questions: Question[]): Promise<Question[]> {
    const answered = await this.database.rows<{ questionId: string }>(
      `SELECT "questionId" FROM unnest($2::text[]) "questionId"
       WHERE EXISTS (SELECT FROM survey_answers WHERE "surveyId" = $1 AND answers ? "questionId")`,
      [surveyId, questions.map(({ id }) => id)],
    );
    return questions.filter(({ id }) => answered.some(({ questionId }) => questionId === id));
  }

  private surveys() {
    return this.database.repository(SurveyEntity);
  }
}

export const everyQuestionOf = (survey: SurveyEntity): Question[] => [
  ...survey.questions,
  ...survey.retiredQuestions,
];

import { Injectable } from '@nestjs/common';
import type { QuestionTotals } from '@shopbell/shared/api/surveys';
import { Database } from '../common/database/database';
import { everyQuestionOf, SurveysService } from './surveys.service';
import { tally, type AnswerGroup } from './tally';

const NEWEST_TEXTS = 30;

@Injectable()
export class TotalsService {
  constructor(
    private readonly database: Database,
    private readonly surveys: SurveysService,
  ) {}

  async perQuestion(surveyId: string): Promise<QuestionTotals[]> {
    const survey = await this.surveys.get(surveyId);
    const questions = everyQuestionOf(survey);
    const textIds = questions.filter(({ type }) => type === 'text').map(({ id }) => id);
    const groups = await this.database.rows<AnswerGroup>(
      `SELECT key AS "questionId", CASE WHEN key = ANY($2) THEN '[]' ELSE value END AS value, count(*)
       FROM survey_answers, jsonb_each(answers) WHERE "surveyId" = $1 GROUP BY 1, 2 ORDER BY 2`,
      [surveyId, textIds],
    );
    return Promise.all(
      questions.map(async question => ({
        ...tally(question, groups),
        retired: survey.retiredQuestions.includes(question),
        texts: question.type === 'text' ? await this.newestTexts(surveyId, question.id) : [],
      })),
    );
  }

  private async newestTexts(surveyId: string, questionId: string) {
    const rows = await this.database.rows<{ id: string; text: string; createdAt: Date }>(
      `SELECT id, answers ->> $2::text AS text, "createdAt" FROM survey_answers
       WHERE "surveyId" = $1 AND answers ? $2 ORDER BY "createdAt" DESC, position DESC LIMIT $3`,
      [surveyId, questionId, NEWEST_TEXTS],
    );
    return rows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() }));
  }
}

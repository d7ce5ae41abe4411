import { Readable } from 'node:stream';
import { Injectable } from '@nestjs/common';
import { stringify, type Options } from 'csv-stringify/sync';
import moment from 'moment-timezone';
import { MOST_EXPORTED } from '@shopbell/shared/api/surveys';
import type { DisplayLanguage, Localized } from '@shopbell/shared/languages';
import { Database } from '../common/database/database';
import { ShopsService } from '../shops/shops.service';
import type { SurveyAnswerEntity } from './entities/survey-answer.entity';
import type { SurveyEntity } from './entities/survey.entity';
import { everyQuestionOf, SurveysService } from './surveys.service';

type Row = Pick<SurveyAnswerEntity, 'answers' | 'createdAt' | 'position'>;

const BATCH = 1000;

const format: Options = {
  escape_formulas: true,
  record_delimiter: 'windows',
  quoted_match: /[\r\n\t;]/,
};

const timeHeading: Localized = { ja: '回答日時', en: 'Answered at', es: 'Fecha de respuesta' };

@Injectable()
export class AnswerExport {
  constructor(
    private readonly database: Database,
    private readonly shops: ShopsService,
    private readonly surveys: SurveysService,
  ) {}

  async csv(surveyId: string, language: DisplayLanguage): Promise<Readable> {
    const survey = await this.surveys.get(surveyId);
    const { timeZone } = await this.shops.get(survey.shopId);
    return Readable.from(this.lines(survey, timeZone, language), { objectMode: false });
  }

  private async *lines(survey: SurveyEntity, timeZone: string, language: DisplayLanguage) {
    const questions = everyQuestionOf(survey);
    const header = [...questions.map(({ label }) => label), timeHeading[language]];
    const cellsOf = ({ answers, createdAt }: Row) => [
      ...questions.map(({ id }) => [answers[id]].flat().join('; ')),
      moment.tz(createdAt, timeZone).format('YYYY-MM-DD HH:mm:ss'),
    ];
    yield stringify([header], { ...format, bom: true });
    for await (const rows of this.newestFirst(survey.id))
      yield stringify(rows.map(cellsOf), format);
  }

  /** Walks down the index, so neither time nor memory grows with the answers that are left out. */
  private async *newestFirst(surveyId: string) {
    let last: Row | undefined;
    for (let read = 0; read < MOST_EXPORTED; read += BATCH) {
      const rows: Row[] = await this.database.rows(
        `SELECT answers, "createdAt", position FROM survey_answers
         WHERE "surveyId" = $1 AND ("createdAt", position) < ($2, $3)
         ORDER BY "createdAt" DESC, position DESC LIMIT $4`,
        [surveyId, last?.createdAt ?? 'infinity', last?.position ?? 0, BATCH],
      );
      yield rows;
      if (rows.length < BATCH) return;
      last = rows.at(-1);
    }
  }
}

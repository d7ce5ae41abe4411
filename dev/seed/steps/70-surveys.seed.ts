import type { AnswerValue, Question } from '@shopbell/shared/api/surveys';
import { HOUR } from '@shopbell/shared/durations';
import { SurveyAnswerEntity } from '../../../server/src/surveys/entities/survey-answer.entity';
import { SurveyEntity } from '../../../server/src/surveys/entities/survey.entity';
import { SurveysService } from '../../../server/src/surveys/surveys.service';
import { cannedSurveys } from '../../fakes/ai/tasks/survey.task';
import type { StandIn } from '../../stand-in/stand-in';
import { Dice } from '../dice';
import type { SeedStep } from '../seed';

const GUESTS = 64;
const BETWEEN_GUESTS = 11 * HOUR;
const GUESTS_PER_COMMENT = 9;

const comments = {
  ja: [
    'スープが最後まで熱々で、飲み干してしまいました。',
    '子ども用の取り皿をすぐに出してくださって助かりました。',
    'お昼は少し並びました。待ち時間の目安があるとうれしいです。',
    '餃子の皮がもちもちでした。',
    'カウンターが清潔で、一人でも入りやすかったです。',
  ],
  es: [
    'La tarta de queso, sin duda.',
    'Le sacaron agua a mi perra sin que la pidiera.',
    'El domingo tardaron un poco en atender la terraza.',
    'Se acuerdan de cómo tomo el café.',
    'Muy tranquilo para trabajar por la mañana.',
  ],
};

function answerTo(
  { type, options }: Question,
  dice: Dice,
  comment?: string,
): AnswerValue | undefined {
  if (type === 'text') return comment;
  if (type === 'stars')
    return dice.weighted([
      [5, 55],
      [4, 30],
      [3, 11],
      [2, 4],
    ]);
  const ticked = options.filter((_, place) => dice.chance(0.6 - place * 0.12));
  return type === 'multi' && ticked.length > 0 ? ticked : ticked[0];
}

async function addSurvey({ app, database, clock }: StandIn, shopId: string, language: 'ja' | 'es') {
  const survey = await app.get(SurveysService).create(shopId, cannedSurveys[language]);
  const dice = new Dice(`survey ${language}`);
  const rows = Array.from({ length: GUESTS }, (_, guest) => {
    const answers: Record<string, AnswerValue> = {};
    for (const question of survey.questions) {
      const value = answerTo(question, dice, comments[language][guest / GUESTS_PER_COMMENT]);
      if (value) answers[question.id] = value;
    }
    return { surveyId: survey.id, answers, createdAt: clock.before((guest + 1) * BETWEEN_GUESTS) };
  });
  await database.repository(SurveyAnswerEntity).insert(rows);
  await database
    .repository(SurveyEntity)
    .update(survey.id, { createdAt: clock.before((GUESTS + 1) * BETWEEN_GUESTS) });
}

export const step: SeedStep = async (standIn, { kyoto, madrid }) => {
  await addSurvey(standIn, kyoto.shopId, 'ja');
  await addSurvey(standIn, madrid.shopId, 'es');
};

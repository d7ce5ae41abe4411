import { ArrayMinSize, ArrayUnique, ValidateIf, IsObject } from 'class-validator';
import {
  AnyText,
  ChoiceField,
  field,
  NestedListField,
  Optional,
  Rule,
  TextField,
  TextListField,
} from '../input/fields';
import { problems } from '../input/problems';
import { get, post, put, remove } from './endpoint';
import { defineErrors } from './errors';
import { PageQuery, type Page } from './page';

export const MOST_QUESTIONS = 20;
export const MOST_EXPORTED = 10_000;
export const MAX_WRITTEN_ANSWER = 1000;
export const starRatings = [1, 2, 3, 4, 5];

export const questionTypes = ['stars', 'single', 'multi', 'text'] as const;
export type QuestionType = (typeof questionTypes)[number];

export const hasOptions = (type: QuestionType) => type === 'single' || type === 'multi';

export interface Question {
  id: string;
  type: QuestionType;
  label: string;
  options: string[];
}

export interface Survey {
  id: string;
  shopId: string;
  title: string;
  questions: Question[];
  qrToken: string;
  /** The public page. */
  url: string;
  answerCount: number;
  createdAt: string;
}

/** A number of stars, an option, several options, or what the guest wrote. */
export type AnswerValue = number | string | string[];

export interface QuestionTotals extends Omit<Question, 'options'> {
  /** No longer asked, but kept for its answers. */
  retired: boolean;
  answerCount: number;
  /** One for each option, or each number of stars. */
  counts: { value: string; count: number; retired: boolean }[];
  averageStars: number | null;
  /** The newest written answers. */
  texts: { id: string; text: string; createdAt: string }[];
}

export const surveyErrors = defineErrors({
  survey_not_found: {
    status: 404,
    ja: 'このアンケートは終了したか、URLが正しくありません。',
    en: 'This survey has ended, or its address is wrong.',
    es: 'Esta encuesta ha terminado o su dirección no es correcta.',
  },
  nothing_answered: {
    status: 422,
    ja: '1つ以上の質問にお答えください。',
    en: 'Please answer at least one question.',
    es: 'Responde al menos a una pregunta.',
  },
});

export const signUnprintable = (characters: string) =>
  defineErrors({
    sign_unprintable: {
      status: 422,
      ja: `店名の「${characters}」はPOPに印刷できません。「お店のプロフィール」で店名を変更してください。`,
      en: `The sign can’t print “${characters}” in your shop’s name. Change the name in Shop profile.`,
      es: `El cartel no puede imprimir «${characters}» en el nombre de tu negocio. Cámbialo en Perfil del negocio.`,
    },
  }).sign_unprintable;

const tooFewOptions = {
  ja: '異なる選択肢を2つ以上入力してください。',
  en: 'Give at least two different options.',
  es: 'Escribe al menos dos opciones distintas.',
};

const noQuestions = {
  ja: '質問を1つ以上追加してください。',
  en: 'Add at least one question.',
  es: 'Añade al menos una pregunta.',
};

// An id becomes a form field's name and an object's key, where `constructor` would not do.
const isUsableId = (id: string) => /^[\w-]{1,64}$/.test(id) && !(id in {});

const QuestionIdField = () => field(AnyText(), Rule('questionId', isUsableId, problems.invalid));

const OptionsField = () =>
  field(
    ValidateIf(({ type }: QuestionInput) => hasOptions(type)),
    // A browser rewrites line breaks, so an option with one would not come back as it was.
    TextListField({ most: 12, max: 100 }, option => option.replace(/[\r\n]+/g, ' ')),
    ArrayMinSize(2, { context: tooFewOptions }),
  );

export class QuestionInput {
  /** Left out for a new question. Answers stay with the id, however the question is reworded. */
  @Optional() @QuestionIdField() id?: string;
  @ChoiceField(questionTypes) type!: QuestionType;
  @TextField({ max: 200 }) label!: string;
  @OptionsField() options?: string[];
}

const QuestionsField = () =>
  field(
    NestedListField(QuestionInput, { most: MOST_QUESTIONS }),
    ArrayMinSize(1, { context: noQuestions }),
    ArrayUnique((question: QuestionInput) => question.id ?? question, {
      context: problems.invalid,
    }),
  );

export class SurveyInput {
  @TextField({ max: 100 }) title!: string;
  @QuestionsField() questions!: QuestionInput[];
}

export class SurveyBriefInput {
  /** What the owner wants to find out. */
  @Optional() @TextField({ max: 200, mayBeEmpty: true }) focus?: string;
}

export class AnswersInput {
  /** By question id. Any question may be skipped. */
  @IsObject({ context: problems.invalid }) answers!: Record<string, unknown>;
}

export const surveysApi = {
  list: get('/shops/:shopId/surveys', PageQuery).returns<Page<Survey>>(),
  create: post('/shops/:shopId/surveys', SurveyInput).creates<Survey>(),
  /** Saves nothing. */
  draft: post('/shops/:shopId/surveys/draft', SurveyBriefInput).returns<SurveyInput>(),
  read: get('/surveys/:surveyId').returns<Survey>(),
  update: put('/surveys/:surveyId', SurveyInput).returns<Survey>(),
  remove: remove('/surveys/:surveyId').returnsNothing(),
  totals: get('/surveys/:surveyId/totals').returns<{ questions: QuestionTotals[] }>(),
  /** A CSV file. */
  export: get('/surveys/:surveyId/export').returns<unknown>(),
  /** A PDF file. */
  sign: get('/surveys/:surveyId/sign').returns<unknown>(),
  answer: post('/s/:qrToken', AnswersInput).creates<{ reviewUrl: string | null }>(),
};

/** The HTML pages that a guest sees. */
export const surveyPages = {
  questions: get('/s/:qrToken').returns<string>(),
  submit: post('/s/:qrToken/form', AnswersInput).returns<string>(),
  thanks: get('/s/:qrToken/thanks').returns<string>(),
};

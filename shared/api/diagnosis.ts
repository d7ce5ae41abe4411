import { get, post } from './endpoint';
import { defineErrors } from './errors';
import { PageQuery, type Page } from './page';
import type { ReviewTopic } from './reviews';

/** Google's text search gives no more results than this. */
export const DEEPEST_RANK = 60;
export const AIO_MONTHLY_QUOTA = 20;

/** Why nothing is measured: the server lacks the settings, or Google has not said where the shop is. */
export type Obstacle = 'not_configured' | 'not_located';

export interface RankCheck {
  id: string;
  /** Null where the search did not find the shop. */
  rank: number | null;
  checkedAt: string;
}

export const assistants = ['chatgpt', 'gemini', 'aimode'] as const;
export type Assistant = (typeof assistants)[number];

export interface MentionCount {
  assistant: Assistant;
  /** Completed answers. A failed call is not one. */
  answers: number;
  /** The answers that named the shop. */
  mentions: number;
}

/** One keyword, asked of every assistant that is set up. */
export interface AioRun {
  id: string;
  keywordId: string;
  runAt: string;
  countsQuota: boolean;
  /** From 0 to 1, over all the answers. Null without any. */
  mentionRate: number | null;
  results: (MentionCount & { mentionRate: number | null })[];
}

export interface KeywordStanding<Measurement> {
  keywordId: string;
  text: string;
  latest: Measurement | null;
  previous: Measurement | null;
  /** What has become of an attempt since `latest`. */
  attempt: 'running' | 'failed' | null;
}

export interface KeywordReport<Measurement> {
  obstacle: Obstacle | null;
  keywords: KeywordStanding<Measurement>[];
}

export interface AioQuota {
  left: number;
  renewsAt: string;
  /** Whether what is left pays for every weekly run that still falls in this month. */
  coversWeeklyRuns: boolean;
}

export interface MentionReport extends KeywordReport<AioRun> {
  quota: AioQuota;
}

export type Check =
  | 'unanswered'
  | 'replyRate'
  | 'complaints'
  | 'description'
  | 'hours'
  | 'phone'
  | 'website'
  | 'menu'
  | 'posts'
  | 'rank'
  | 'mentions';

/** What one check says about a shop. */
export interface Finding {
  check: Check;
  /** For `rank` and `mentions`. */
  keyword?: string;
  /** For `complaints`: the filter that lists the reviews counted. */
  reviews?: { criticised: ReviewTopic; since: string };
  /** Null for a shop that has never posted, or that the search did not find. */
  figure: number | null;
  fixed: boolean;
}

export const diagnosisApi = {
  ranks: get('/shops/:shopId/ranks').returns<KeywordReport<RankCheck>>(),
  rankHistory: get('/keywords/:keywordId/ranks', PageQuery).returns<Page<RankCheck>>(),
  mentions: get('/shops/:shopId/aio').returns<MentionReport>(),
  /** Completed runs, those from before the keyword was removed and added again included. */
  runHistory: get('/keywords/:keywordId/aio-runs', PageQuery).returns<Page<AioRun>>(),
  /** Queues the run. `mentions` shows how it goes. */
  startRun: post('/keywords/:keywordId/aio-runs').creates<AioRun>(),
  improvable: get('/shops/:shopId/improvable').returns<{ findings: Finding[] }>(),
};

export const diagnosisErrors = defineErrors({
  aio_quota_spent: {
    status: 409,
    ja: `今月のAIO診断（${AIO_MONTHLY_QUOTA}回）を使い切りました。来月1日から、また診断できます。`,
    en: `This month’s ${AIO_MONTHLY_QUOTA} AIO runs are used up. They renew on the 1st.`,
    es: `Ya se han usado las ${AIO_MONTHLY_QUOTA} mediciones AIO de este mes. Se renuevan el día 1.`,
  },
  aio_running: {
    status: 409,
    ja: 'このキーワードは診断中です。',
    en: 'This keyword is already being measured.',
    es: 'Esta palabra clave ya se está midiendo.',
  },
  aio_not_located: {
    status: 409,
    ja: 'お店の地域がわかりません。Googleと連携し、住所を登録してください。',
    en: 'The shop’s area is not known. Connect it to Google, with its address.',
    es: 'No se conoce la zona del negocio. Conéctalo a Google, con su dirección.',
  },
  aio_not_configured: {
    status: 503,
    ja: 'このサーバーではAIアシスタントが設定されていません。運営者にお問い合わせください。',
    en: 'No assistant is set up on this server. Please contact its operator.',
    es: 'No hay ningún asistente configurado en este servidor. Contacta con quien lo administra.',
  },
});

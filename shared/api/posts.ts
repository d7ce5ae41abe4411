import { IsISO8601, Matches } from 'class-validator';
import { ChoiceField, field, IdField, LanguageField, Optional, TextField } from '../input/fields';
import type { Localized, TextLanguage } from '../languages';
import { get, post, put, remove } from './endpoint';
import { defineErrors } from './errors';
import type { StoredImage } from './media';
import { PageQuery, type Page } from './page';

/** Google's limit, in characters. */
export const MAX_POST_LENGTH = 1500;
export const MAX_HEADLINE_LENGTH = 40;
export const MIN_LEAD_MINUTES = 10;

export type PostState =
  'draft' | 'scheduled' | 'publishing' | 'published' | 'failed' | 'rejected' | 'external';

export type PostProblem =
  | 'google_refused'
  | 'google_not_configured'
  | 'google_unavailable'
  | 'link_broken'
  | 'overdue'
  | 'rejected'
  | 'removed_on_google';

const pictureKinds = ['photo', 'illustration'] as const;
export type PictureKind = (typeof pictureKinds)[number];

export interface Post {
  id: string;
  shopId: string;
  text: string;
  imageId: string | null;
  imageUrl: string | null;
  imageKind: PictureKind | 'none';
  state: PostState;
  scheduledAt: string | null;
  publishedAt: string | null;
  /** Google gives it once the post is showing. */
  externalUrl: string | null;
  error: PostProblem | null;
  /** Auto-creation wrote it, and no person has approved it. */
  automatic: boolean;
  createdAt: string;
}

export interface Illustration {
  id: string;
  state: 'drawing' | 'done' | 'failed';
  image: StoredImage | null;
  /** In the caller's language. */
  error: string | null;
}

export const postFilters = [
  'all',
  'draft',
  'scheduled',
  'published',
  'failed',
  'external',
] as const;
export type PostFilter = (typeof postFilters)[number];

export class PostListQuery extends PageQuery {
  @Optional() @ChoiceField(postFilters) filter?: PostFilter;
}

export class PostContentInput {
  @TextField({ max: MAX_POST_LENGTH }) text!: string;
  @Optional() @IdField() imageId?: string;
  @Optional() @ChoiceField(pictureKinds) imageKind?: PictureKind;
}

const notADateAndTime: Localized = {
  ja: '日付と時刻を選んでください。',
  en: 'Choose a date and a time.',
  es: 'Elige una fecha y una hora.',
};

const DateAndTimeField = () =>
  field(
    Matches(/^\d{4}-\d\d-\d\dT(?!24)\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)?$/, {
      context: notADateAndTime,
    }),
    IsISO8601({ strict: true }, { context: notADateAndTime }),
  );

export class PublishInput {
  /** Without an offset, it is the time on the shop's wall clock. Left out, it means now. */
  @Optional() @DateAndTimeField() scheduledAt?: string;
}

const PostNotes = () => field(Optional(), TextField({ max: MAX_POST_LENGTH, mayBeEmpty: true }));

export class PostDraftInput {
  @IdField() shopId!: string;
  /** What the post should say, in the owner's words. */
  @PostNotes() notes?: string;
  @Optional() @LanguageField() lang?: TextLanguage;
}

export class IllustrationInput {
  @IdField() shopId!: string;
  @Optional() @TextField({ max: MAX_HEADLINE_LENGTH, mayBeEmpty: true }) headline?: string;
  /** The post that it illustrates. */
  @PostNotes() text?: string;
}

export const postsApi = {
  list: get('/shops/:shopId/posts', PostListQuery).returns<Page<Post>>(),
  refresh: post('/shops/:shopId/posts/refresh').returnsNothing(),
  create: post('/shops/:shopId/posts', PostContentInput).creates<Post>(),
  read: get('/posts/:postId').returns<Post>(),
  edit: put('/posts/:postId', PostContentInput).returns<Post>(),
  remove: remove('/posts/:postId').returnsNothing(),
  /** Also reschedules, and retries a post that failed or was rejected. */
  publish: post('/posts/:postId/publish', PublishInput).returns<Post>(),
  unschedule: remove('/posts/:postId/schedule').returns<Post>(),
  /** Stores nothing. Streamed, it reports `DraftProgress`. */
  draft: post('/posts/draft', PostDraftInput).returns<{ text: string }>(),
  illustrate: post('/posts/image', IllustrationInput).creates<Illustration>(),
  readIllustration: get('/illustrations/:illustrationId').returns<Illustration>(),
};

export const postErrors = defineErrors({
  post_publishing: {
    status: 409,
    ja: 'この投稿は公開処理中です。終わるまでお待ちください。',
    en: 'This post is being published. Wait until that has finished.',
    es: 'Esta publicación se está enviando. Espera a que termine.',
  },
  post_published: {
    status: 409,
    ja: 'この投稿はすでに公開されています。',
    en: 'This post is already published.',
    es: 'Esta publicación ya está publicada.',
  },
  post_external: {
    status: 409,
    ja: 'Googleで作成された投稿は、Google上で変更してください。',
    en: 'This post was made on Google, so change it there.',
    es: 'Esta publicación se creó en Google, así que cámbiala allí.',
  },
  schedule_too_soon: {
    status: 422,
    ja: `${MIN_LEAD_MINUTES}分以上先の日時を選んでください。`,
    en: `Choose a time at least ${MIN_LEAD_MINUTES} minutes from now.`,
    es: `Elige una hora con al menos ${MIN_LEAD_MINUTES} minutos de antelación.`,
  },
  schedule_skipped_time: {
    status: 422,
    ja: 'この日は夏時間への切り替えのため、その時刻はありません。別の時刻を選んでください。',
    en: 'The clocks go forward that day and skip this time. Choose another.',
    es: 'Ese día se adelanta el reloj y esa hora no existe. Elige otra.',
  },
  headline_unprintable: {
    status: 422,
    ja: '見出しに使えない文字（絵文字など）が含まれています。',
    en: 'The headline has a character that can’t be drawn, such as an emoji.',
    es: 'El titular tiene un carácter que no se puede dibujar, como un emoji.',
  },
});

export const illustrationErrors = defineErrors({
  illustration_failed: {
    status: 502,
    ja: 'イラストを作成できませんでした。',
    en: 'The illustration could not be made.',
    es: 'No se ha podido crear la ilustración.',
  },
  illustration_blocked: {
    status: 502,
    ja: 'この内容ではイラストを作成できません。本文や見出しを変えてお試しください。',
    en: 'The image service won’t draw this. Change the text or the headline.',
    es: 'El servicio de imágenes no dibuja este contenido. Cambia el texto o el titular.',
  },
  illustration_not_configured: {
    status: 503,
    ja: 'このサーバーではイラスト作成の設定が完了していません。運営者にお問い合わせください。',
    en: 'Illustrations are not set up on this server. Please contact its operator.',
    es: 'Las ilustraciones no están configuradas en este servidor. Contacta con quien lo administra.',
  },
});

import { AnyText, field, NotBlank, Optional, Rule, VersionField } from '../input/fields';
import type { TextLanguage } from '../languages';
import { countBytes } from '../text';
import type { ReplyDraft } from './drafts';
import { get, post, put, remove } from './endpoint';
import { defineErrors } from './errors';
import type { Review, ReviewTopic } from './reviews';

/** Google's limit, in UTF-8. */
export const MAX_REPLY_BYTES = 4096;

export type SendFailure = 'google_unavailable' | 'google_refused' | 'link_broken';

export interface ReviewDetail extends Review {
  draft: ReplyDraft | null;
  translation: string | null;
  translationLang: TextLanguage | null;
  /** Why the model took it for a complaint, in the owner's language. */
  complaintReason: string | null;
  complaintReasonLang: TextLanguage | null;
  praised: ReviewTopic[];
  criticised: ReviewTopic[];
  isBacklog: boolean;
  /** The reviewer has removed it from Google. */
  deleted: boolean;
  repliedAt: string | null;
  repliedByEmail: string | null;
  /** Google's reason for rejecting the reply, such as `REPETITIVE`. The set is open-ended. */
  replyViolation: string | null;
  sendFailure: SendFailure | null;
}

export class ReplyInput {
  @field(
    AnyText(),
    NotBlank(),
    Rule('fitsGoogle', (text: string) => countBytes(text) <= MAX_REPLY_BYTES, {
      ja: 'Googleの上限（4,096バイト、日本語で約1,365文字）を超えています。短くしてください。',
      en: 'This is longer than the 4,096 bytes that Google allows. Please shorten it.',
      es: 'Supera los 4096 bytes que admite Google. Acórtala.',
    }),
  )
  text!: string;

  /** The version of the review that was on screen. */
  @Optional() @VersionField() reviewVersion?: number;
}

export class ReplyEditInput extends ReplyInput {
  /** The published reply that was on screen. No other is overwritten. */
  @Optional() @AnyText() shownReply?: string;
}

export class ReplyRemovalInput {
  /** The published reply that was on screen. No other is deleted. */
  @Optional() @AnyText() shownReply?: string;
}

export const repliesApi = {
  detail: get('/reviews/:reviewId').returns<ReviewDetail>(),
  send: post('/reviews/:reviewId/send', ReplyInput).returns<ReviewDetail>(),
  edit: put('/reviews/:reviewId/reply', ReplyEditInput).returns<ReviewDetail>(),
  remove: remove('/reviews/:reviewId/reply', ReplyRemovalInput).returns<ReviewDetail>(),
};

/** Each of these carries the review as it now stands in `details`, as a ReviewDetail. */
export const replyErrors = defineErrors({
  already_answered: {
    status: 409,
    ja: 'この口コミにはすでに別の返信があります。何も送信していません。',
    en: 'This review already has another reply. Nothing was sent.',
    es: 'Esta reseña ya tiene otra respuesta. No se ha enviado nada.',
  },
  review_changed: {
    status: 409,
    ja: '口コミが編集されました。新しい内容を確認してから送信してください。',
    en: 'The reviewer changed this review. Read it again before sending.',
    es: 'La reseña ha cambiado. Léela de nuevo antes de enviar.',
  },
  review_deleted: {
    status: 409,
    ja: 'この口コミはGoogleから削除されました。何も送信していません。',
    en: 'This review was removed from Google. Nothing was sent.',
    es: 'Esta reseña se ha eliminado de Google. No se ha enviado nada.',
  },
  reply_changed: {
    status: 409,
    ja: 'Google上の返信が変更または削除されています。最新の内容を確認してください。',
    en: 'The reply on Google has been changed or removed. Check it before going on.',
    es: 'La respuesta se ha modificado o eliminado en Google. Revísala antes de continuar.',
  },
  send_unconfirmed: {
    status: 504,
    ja: 'Googleからまだ応答がありません。結果を確認していますので、数分お待ちください。',
    en: 'Google has not confirmed this yet. We are checking, and will know in a couple of minutes.',
    es: 'Google aún no lo ha confirmado. Lo estamos comprobando y lo sabremos en un par de minutos.',
  },
  send_in_progress: {
    status: 409,
    ja: 'この口コミへの返信は送信中です。',
    en: 'A reply to this review is already being sent.',
    es: 'Ya se está enviando una respuesta a esta reseña.',
  },
});

import {
  AnyText,
  AtMost,
  ChoiceField,
  field,
  IdField,
  LanguageField,
  NotBlank,
  Optional,
  TextField,
  VersionField,
} from '../input/fields';
import type { TextLanguage } from '../languages';
import { post, put } from './endpoint';
import { defineErrors } from './errors';

/** A draft may run past Google's limit while it is being edited; only sending is refused. */
const MAX_DRAFT_LENGTH = 10_000;

export const rewrites = ['shorter', 'warmer', 'formal'] as const;
export type Rewrite = (typeof rewrites)[number];

export interface ReplyDraft {
  reviewId: string;
  lang: TextLanguage;
  text: string;
  version: number;
  /** A person has changed it, so nothing automatic may replace it. */
  edited: boolean;
  /** The AI's text is a near copy of one of the shop's recent replies. */
  repetitive: boolean;
  /** Set when the text is clearly in another language than `lang`. */
  writtenIn: TextLanguage | null;
  /** For checking only. It is outdated once `translatedFrom` differs from the text. */
  translation: string | null;
  translationLang: TextLanguage | null;
  translatedFrom: string | null;
  updatedAt: string;
}

/** What a streamed draft sends before its result: more preview text, or an order to clear it. */
export type DraftProgress = { kind: 'text'; text: string } | { kind: 'restart' };

// Never trimmed: what a person types is not altered.
const DraftText = () => field(AnyText(), AtMost(MAX_DRAFT_LENGTH));

export class DraftRequestInput {
  @Optional() @LanguageField() lang?: TextLanguage;
  @Optional() @ChoiceField(rewrites) rewrite?: Rewrite;
  /** A change in the owner's own words, in any language. */
  @Optional() @TextField({ max: 500 }) instruction?: string;
  /** The text on screen, which a rewrite or an instruction starts from. */
  @Optional() @DraftText() baseText?: string;
}

export class DraftEditInput {
  @DraftText() text!: string;
  /** The version that the edit started from: 0 when there was no draft. */
  @VersionField() version!: number;
  @Optional() @LanguageField() lang?: TextLanguage;
}

export class TranslationInput {
  @IdField() shopId!: string;
  @field(DraftText(), NotBlank()) text!: string;
  @LanguageField() to!: TextLanguage;
  /** Keeps the translation with that review or its draft, when the text is theirs. */
  @Optional() @IdField() reviewId?: string;
}

export const draftsApi = {
  write: post('/reviews/:reviewId/draft', DraftRequestInput).returns<ReplyDraft>(),
  save: put('/reviews/:reviewId/draft', DraftEditInput).returns<ReplyDraft>(),
  /** Judges, translates and drafts a backlog review in the background, ahead of its opening. */
  prepare: post('/reviews/:reviewId/prepare').returnsNothing(),
  translate: post('/translate', TranslationInput).returns<{ text: string }>(),
};

export const draftErrors = defineErrors({
  /** `details` is the newer ReplyDraft. */
  draft_conflict: {
    status: 409,
    ja: 'この下書きは別の場所で変更されています。',
    en: 'This draft was changed somewhere else.',
    es: 'Este borrador se ha modificado en otro sitio.',
  },
  draft_overtaken: {
    status: 409,
    ja: 'この口コミは編集・削除されたか、すでに返信されています。最新の内容をご確認ください。',
    en: 'This review has been changed, removed or answered in the meantime. Take another look at it.',
    es: 'Entretanto, esta reseña se ha modificado, eliminado o respondido. Vuelve a mirarla.',
  },
});

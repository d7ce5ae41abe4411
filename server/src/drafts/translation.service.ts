import { Injectable } from '@nestjs/common';
import type { TranslationInput } from '@shopbell/shared/api/drafts';
import { commonErrors } from '@shopbell/shared/api/errors';
import type { TextLanguage } from '@shopbell/shared/languages';
import { AppError } from '../common/app-error';
import { Database } from '../common/database/database';
import { AiClient } from '../integrations/ai/ai-client';
import { ReviewEntity } from '../reviews/entities/review.entity';
import { ReplyDraftEntity } from './entities/reply-draft.entity';
import { translationPrompt } from './prompts/translation-prompt';
import { hideName, hideWholeName, revealName } from './writing/reviewer-name';

/** Translations are for reading. None is ever sent to Google. */
@Injectable()
export class TranslationService {
  constructor(
    private readonly database: Database,
    private readonly ai: AiClient,
  ) {}

  async translate({ shopId, reviewId, text, to }: TranslationInput): Promise<string> {
    if (!reviewId) return this.askModel(text, to);
    const review = await this.database.repository(ReviewEntity).findOneBy({ id: reviewId, shopId });
    if (!review) throw new AppError(commonErrors.not_permitted);
    return text === review.text
      ? this.translateReview(review, to)
      : this.translateReply(review, text, to);
  }

  async translateReview(review: ReviewEntity, to: TextLanguage): Promise<string> {
    if (review.translation && review.translationLang === to) return review.translation;
    const { id, text, author } = review;
    const translation = revealName(await this.askModel(hideWholeName(text, author), to), author);
    await this.database
      .repository(ReviewEntity)
      .update({ id, text }, { translation, translationLang: to });
    return translation;
  }

  private async translateReply(
    { id: reviewId, author }: ReviewEntity,
    text: string,
    to: TextLanguage,
  ): Promise<string> {
    const drafts = this.database.repository(ReplyDraftEntity);
    const source = { translatedFrom: text, translationLang: to };
    const kept = await drafts.findOneBy({ reviewId, ...source });
    if (kept?.translation) return kept.translation;
    const translation = revealName(await this.askModel(hideName(text, author), to), author);
    await drafts.update({ reviewId, text }, { translation, ...source });
    return translation;
  }

  private async askModel(text: string, to: TextLanguage): Promise<string> {
    return (await this.ai.text(translationPrompt({ text, to }))).text;
  }
}

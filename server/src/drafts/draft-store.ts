import { Injectable } from '@nestjs/common';
import { draftErrors, type DraftEditInput } from '@shopbell/shared/api/drafts';
import type { TextLanguage } from '@shopbell/shared/languages';
import { AppError } from '../common/app-error';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { clearLanguageOf, isDetectable } from '../common/language/detect-language';
import { ReviewEntity } from '../reviews/entities/review.entity';
import { ReplyDraftEntity } from './entities/reply-draft.entity';
import { presentDraft } from './present-draft';

/** A review and its draft, as they stood at one moment. */
export interface Standing {
  review: ReviewEntity;
  draft: ReplyDraftEntity | null;
}

type Content = Pick<ReplyDraftEntity, 'lang' | 'text' | 'edited' | 'repetitive' | 'writtenIn'>;

export const draftConflict = (newer: ReplyDraftEntity) =>
  new AppError(draftErrors.draft_conflict, { details: presentDraft(newer) });

function typedContent(text: string, lang: TextLanguage): Content {
  const found = isDetectable(lang) ? clearLanguageOf(text) : undefined;
  const writtenIn = found && found !== lang ? found : null;
  return { lang, text, edited: true, repetitive: false, writtenIn };
}

@Injectable()
export class DraftStore {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  find(reviewId: string): Promise<ReplyDraftEntity | null> {
    return this.database.repository(ReplyDraftEntity).findOneBy({ reviewId });
  }

  /** A save whose answer was lost can be repeated: the same text is no conflict. */
  saveEdit(reviewId: string, { text, version, lang }: DraftEditInput): Promise<ReplyDraftEntity> {
    return this.holding(reviewId, now => {
      const { draft } = now;
      if (draft && draft.version !== version && draft.text !== text) throw draftConflict(draft);
      return this.putTyped(now, text, lang);
    });
  }

  /** Keeps the text that Send carries, whatever its version. Unchanged text stays unedited. */
  saveSentText(reviewId: string, text: string): Promise<ReplyDraftEntity> {
    return this.holding(reviewId, now => this.putTyped(now, text));
  }

  /** Stores the AI's text, unless `assertWanted` throws at what has happened while it wrote. */
  saveWritten(
    reviewId: string,
    content: Omit<Content, 'writtenIn'>,
    assertWanted: (now: Standing) => void,
  ): Promise<ReplyDraftEntity> {
    return this.holding(reviewId, now => {
      assertWanted(now);
      return this.put(now, { ...content, writtenIn: null });
    });
  }

  /** Removes exactly this version. */
  async discard({ reviewId, version }: ReplyDraftEntity): Promise<void> {
    await this.holding(reviewId, () =>
      this.database.repository(ReplyDraftEntity).delete({ reviewId, version }),
    );
  }

  /** The review's row is the lock, because there may be no draft yet. */
  private holding<Result>(
    reviewId: string,
    work: (now: Standing) => Promise<Result>,
  ): Promise<Result> {
    return this.database.transaction(async () => {
      const review = await this.database
        .repository(ReviewEntity)
        .findOneOrFail({ where: { id: reviewId }, lock: { mode: 'for_no_key_update' } });
      return work({ review, draft: await this.find(reviewId) });
    });
  }

  private async putTyped(
    now: Standing,
    text: string,
    lang = (now.draft ?? now.review).lang,
  ): Promise<ReplyDraftEntity> {
    if (now.draft?.text === text && now.draft.lang === lang) return now.draft;
    return this.put(now, typedContent(text, lang));
  }

  private async put({ review, draft }: Standing, content: Content): Promise<ReplyDraftEntity> {
    const drafts = this.database.repository(ReplyDraftEntity);
    const stamp = {
      reviewId: review.id,
      reviewVersion: review.version,
      version: (draft?.version ?? 0) + 1,
      updatedAt: this.clock.now(),
    };
    await drafts.upsert({ ...content, ...stamp }, ['reviewId']);
    return drafts.findOneByOrFail({ reviewId: review.id });
  }
}

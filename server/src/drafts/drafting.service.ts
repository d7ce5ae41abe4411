import { Injectable } from '@nestjs/common';
import {
  draftErrors,
  type DraftProgress,
  type DraftRequestInput,
} from '@shopbell/shared/api/drafts';
import { isBlank } from '@shopbell/shared/text';
import { AppError } from '../common/app-error';
import { Database } from '../common/database/database';
import type { Watcher } from '../common/http/event-stream';
import { ReviewEntity } from '../reviews/entities/review.entity';
import { draftConflict, DraftStore, type Standing } from './draft-store';
import type { ReplyDraftEntity } from './entities/reply-draft.entity';
import { OutdatedDrafts } from './outdated-drafts';
import { ReplyWriter } from './writing/reply-writer';

/** Deleted by its author, or blanked because Google has not been read for too long. */
export const isGone = ({ deletedAt, blankedDigest }: ReviewEntity): boolean =>
  deletedAt !== null || blankedDigest !== null;

/** A rewrite or an instruction works on the text on screen, or else on the stored draft. */
function completeRequest(input: DraftRequestInput, { draft }: Standing): DraftRequestInput {
  if (!input.rewrite && !input.instruction) return { lang: input.lang };
  return { lang: draft?.lang, baseText: draft?.text, ...input };
}

function carriesOwnersWords(
  { instruction, baseText = '' }: DraftRequestInput,
  { draft }: Standing,
) {
  const isUntouched = isBlank(baseText) || (baseText === draft?.text && !draft.edited);
  return instruction !== undefined || !isUntouched;
}

interface Order {
  start: Standing;
  input: DraftRequestInput;
  /** Whether a draft that was saved while the model wrote must stay. */
  yieldsTo: (newer: ReplyDraftEntity) => boolean;
  watcher?: Watcher<DraftProgress>;
}

/** The model takes seconds, in which the review can change and a person can type. */
function assertNotOvertaken({ start, yieldsTo }: Order, { review, draft }: Standing): void {
  const answeredMeanwhile = review.answered && !start.review.answered;
  if (answeredMeanwhile || isGone(review) || review.version !== start.review.version) {
    throw new AppError(draftErrors.draft_overtaken);
  }
  if (draft && draft.version !== start.draft?.version && yieldsTo(draft))
    throw draftConflict(draft);
}

/** The one path by which the AI's text becomes a stored draft, for people and for jobs alike. */
@Injectable()
export class DraftingService {
  constructor(
    private readonly database: Database,
    private readonly store: DraftStore,
    private readonly writer: ReplyWriter,
    private readonly outdated: OutdatedDrafts,
  ) {}

  /** At a person's request, which may replace their own earlier text. */
  async draft(
    reviewId: string,
    input: DraftRequestInput,
    watcher?: Watcher<DraftProgress>,
  ): Promise<ReplyDraftEntity> {
    const start = await this.standingOf(reviewId);
    if (isGone(start.review)) throw new AppError(draftErrors.draft_overtaken);
    // The autosave of the very text being rewritten may arrive after the request to rewrite it.
    const yieldsTo = ({ edited, text }: ReplyDraftEntity) => edited && text !== input.baseText;
    return this.writeAndStore({ start, input, yieldsTo, watcher });
  }

  /** Unasked: drafts an unanswered review that has no draft, or an outdated one. */
  async draftIfNeeded(reviewId: string): Promise<void> {
    const { review, draft } = await this.standingOf(reviewId);
    if (review.answered || isGone(review)) return;
    if (draft && (await this.outdated.find(review)).length === 0) return;
    const lang = draft?.reviewVersion === review.version ? draft.lang : review.lang;
    await this.writeAndStore({ start: { review, draft }, input: { lang }, yieldsTo: () => true });
  }

  private async writeAndStore(order: Order): Promise<ReplyDraftEntity> {
    const { start, input, watcher } = order;
    const request = completeRequest(input, start);
    const { text, lang, repetitive } = await this.writer.write(start.review, request, watcher);
    const content = { text, lang, repetitive, edited: carriesOwnersWords(request, start) };
    const draft = await this.store.saveWritten(start.review.id, content, now => {
      watcher?.signal.throwIfAborted();
      assertNotOvertaken(order, now);
    });
    // A setting that changed while the model wrote found no draft to redo.
    await this.outdated.queueForRedrafting(start.review);
    return draft;
  }

  private async standingOf(id: string): Promise<Standing> {
    const review = await this.database.repository(ReviewEntity).findOneByOrFail({ id });
    return { review, draft: await this.store.find(id) };
  }
}

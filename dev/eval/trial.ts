import { repliesApi } from '@shopbell/shared/api/replies';
import { shopsApi, type KeywordLevel } from '@shopbell/shared/api/shops';
import { AppError } from '../../server/src/common/app-error';
import { DraftStore } from '../../server/src/drafts/draft-store';
import { ReviewJudge, type Assessment } from '../../server/src/drafts/judging/review-judge';
import { FailedChecks, type Attempt } from '../../server/src/drafts/writing/checked-writer';
import { ReplyWriter } from '../../server/src/drafts/writing/reply-writer';
import type { ReviewEntity } from '../../server/src/reviews/entities/review.entity';
import type { ApiClient } from '../stand-in/client';
import type { StandIn } from '../stand-in/stand-in';
import type { Imported } from './eval-shop';

/** What became of one review. */
export interface Trial extends Imported {
  level: KeywordLevel;
  assessment: Assessment;
  /** Empty if the model failed to answer at all. */
  attempts: Attempt[];
  draft?: string;
  sent: boolean;
}

/** Judges a review, drafts a reply at this keyword level, and sends it unread. */
export async function runTrial(
  standIn: StandIn,
  owner: ApiClient,
  { row, review }: Imported,
  level: KeywordLevel,
): Promise<Trial> {
  await owner.call(shopsApi.update, { shopId: review.shopId, keywordLevel: level });
  const assessment = await standIn.app.get(ReviewJudge).assess(review, 'ja');
  const { attempts, draft } = await storeDraft(standIn, {
    ...review,
    isComplaint: assessment.isComplaint,
  });
  const answer = draft
    ? await owner.attempt(repliesApi.send, { reviewId: review.id, text: draft })
    : undefined;
  return { row, review, level, assessment, attempts, draft, sent: answer?.status === 200 };
}

/** The two steps behind the draft route, which itself does not tell how many attempts it took. */
async function storeDraft(
  { app }: StandIn,
  review: ReviewEntity,
): Promise<Pick<Trial, 'attempts' | 'draft'>> {
  try {
    const { attempts, ...written } = await app.get(ReplyWriter).write(review);
    const { text } = await app
      .get(DraftStore)
      .saveWritten(review.id, { ...written, edited: false }, () => {});
    return { attempts, draft: text };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { attempts: error instanceof FailedChecks ? error.attempts : [] };
  }
}

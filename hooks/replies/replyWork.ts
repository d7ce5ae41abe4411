import type { ReviewDetail } from '@shopbell/shared/api/replies';
import type { ReadVersion } from '../reviews/useReadVersion';
import type { Draft } from './useDraft';
import type { ReplyWrites } from './useReplyWrites';

export interface ReplyWork {
  review: ReviewDetail;
  read: ReadVersion;
  draft: Draft;
  writes: ReplyWrites;
}

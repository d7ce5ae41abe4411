import type { ReviewDetail } from '@shopbell/shared/api/replies';
import { Scroll } from '../../../components/layout/Scroll';
import { useDraft } from '../../../hooks/replies/useDraft';
import { useReplyWrites } from '../../../hooks/replies/useReplyWrites';
import { useReadVersion } from '../../../hooks/reviews/useReadVersion';
import { useReview, type KnownReview } from '../../../hooks/reviews/useReview';
import { Unloaded } from '../../common/Unloaded';
import { Composer } from './Composer';
import { PublishedReply } from './PublishedReply';
import { ReviewCard } from './ReviewCard';

interface Props {
  reviewId: string;
  onAnswered?: () => void;
}

/** Give it the review's id as its key, so that nothing of one review carries over to the next. */
export function OpenReview({ reviewId, onAnswered }: Props) {
  const { firstShown, detail } = useReview(reviewId);
  const permitted = detail.error?.status !== 403;
  if (detail.data && permitted)
    return <ReplyDesk review={detail.data} firstShown={firstShown} onAnswered={onAnswered} />;
  return (
    <Scroll>
      {firstShown && permitted && <ReviewCard review={firstShown} />}
      <Unloaded query={detail} />
    </Scroll>
  );
}

interface DeskProps extends Pick<Props, 'onAnswered'> {
  review: ReviewDetail;
  firstShown?: KnownReview;
}

function ReplyDesk({ review, firstShown, onAnswered }: DeskProps) {
  const read = useReadVersion(review, firstShown);
  const draft = useDraft(review);
  const writes = useReplyWrites({ review, reviewVersion: read.review.version, onAnswered });
  const work = { review, read, draft, writes };
  return review.replyState === 'sent' && !writes.editing ? (
    <PublishedReply {...work} onNext={onAnswered} />
  ) : (
    <Composer {...work} />
  );
}

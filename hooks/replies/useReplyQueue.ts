import { useEffect, useState } from 'react';
import { draftsApi } from '@shopbell/shared/api/drafts';
import { reviewsApi, type QueueScope } from '@shopbell/shared/api/reviews';
import { useShop } from '../../contexts/ShopsContext';
import { callApi } from '../../services/http';
import { useEndpoint } from '../api/useEndpoint';
import { useReviewDetail } from '../reviews/useReview';

type Outcome = 'answered' | 'skipped';

/** Loads a review ahead of its turn, and has it drafted if it is backlog. */
function usePreparation(reviewId: string | undefined) {
  const review = useReviewDetail(reviewId).data;
  const undraftedId = review?.isBacklog && !review.draft ? review.id : undefined;
  useEffect(() => {
    // If this fails, the review is drafted on a tap instead.
    if (undraftedId) callApi(draftsApi.prepare, { reviewId: undraftedId }).catch(() => undefined);
  }, [undraftedId]);
}

/** Walks through the unanswered reviews. The queue may change meanwhile, but never the open one. */
export function useReplyQueue(scope: QueueScope, firstId?: string) {
  const query = useEndpoint(reviewsApi.queue, { shopId: useShop().id, scope }, { staleTime: 0 });
  const [outcomes, setOutcomes] = useState<Record<string, Outcome>>({});
  const [openedId, setOpenedId] = useState(firstId);

  // A queue kept from earlier may begin with a review that has since been answered.
  const isCurrent = (query.isFetchedAfterMount && query.isSuccess) || query.isPaused;
  const queue = isCurrent ? query.data : undefined;
  const { ids = [], total = 0 } = queue ?? {};
  const unvisited = ids.filter(id => !outcomes[id]);
  const reviewId = openedId && !outcomes[openedId] ? openedId : unvisited[0];
  if (reviewId !== openedId) setOpenedId(reviewId);

  const ahead = unvisited.filter(id => id !== reviewId);
  usePreparation(ahead[0]);

  const place = Object.keys(outcomes).length + 1;
  const { error, isFetching, refetch } = query;
  return {
    reading: { data: queue, error, isFetching, refetch },
    reviewId,
    place,
    length: place + ahead.length + total - ids.length,
    skipped: ids.filter(id => outcomes[id] === 'skipped').length,
    leave: (id: string, outcome: Outcome) => setOutcomes(known => ({ ...known, [id]: outcome })),
  };
}

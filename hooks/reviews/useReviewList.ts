import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { repliesApi } from '@shopbell/shared/api/replies';
import { reviewsApi, type ReviewListQuery } from '@shopbell/shared/api/reviews';
import { SECOND } from '@shopbell/shared/durations';
import { useShop } from '../../contexts/ShopsContext';
import type { CallFailure } from '../../services/callFailure';
import { toast } from '../../services/toast';
import { useAction } from '../api/useAction';
import { endpointQuery } from '../api/useEndpoint';
import { usePages } from '../api/usePages';
import { useRefresh } from '../api/useRefresh';

const PAGE_SIZE = 50;
/** This many unanswered reviews are fetched unasked, so that they open at once, offline too. */
const FETCHED_AHEAD = 10;

export function useReviewList(selection: ReviewListQuery) {
  const shopId = useShop().id;
  const cache = useQueryClient();
  const refresh = useRefresh();
  const poll = useAction(reviewsApi.refresh);
  const [sending, setSending] = useState(false);
  const query = usePages(
    reviewsApi.list,
    { shopId, limit: PAGE_SIZE, ...selection },
    // The list follows the counts, but a send can end without moving any.
    { refetchInterval: sending && 5 * SECOND },
  );
  const anySending = query.data?.some(review => review.sending) ?? false;
  if (anySending !== sending) setSending(anySending);

  const prefetch = useCallback(
    (reviewId: string) => void cache.prefetchQuery(endpointQuery(repliesApi.detail, { reviewId })),
    [cache],
  );

  useEffect(() => {
    const unanswered = query.data?.filter(review => review.replyState !== 'sent') ?? [];
    for (const { id } of unanswered.slice(0, FETCHED_AHEAD)) prefetch(id);
  }, [query.data, prefetch]);

  async function askGoogle() {
    await poll.perform({ shopId }).catch(({ reason }: CallFailure) => toast.failed(reason));
    await refresh(reviewsApi.list, reviewsApi.summary);
  }

  return { query, prefetch, askGoogle };
}

import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { repliesApi, type ReviewDetail } from '@shopbell/shared/api/replies';
import type { Review } from '@shopbell/shared/api/reviews';
import { SECOND } from '@shopbell/shared/durations';
import { findListed, refreshOverviews } from '../../services/reviewCache';
import { useEndpoint } from '../api/useEndpoint';
import { useOnChange } from '../useOnChange';

/** A row of a list, with the rest of the detail once that has loaded. */
export type KnownReview = Review & Partial<ReviewDetail>;

const expectsNews = ({ sending, draft, replyState, deleted }: ReviewDetail) =>
  sending || (!draft && !deleted && replyState !== 'sent');

const standingOf = (review: Review) =>
  [
    review.version,
    review.replyState,
    review.replyModeration,
    review.hasDraft,
    review.sending,
  ].join();

/** A review's detail, kept current while its screen is in front. */
export function useReviewDetail(reviewId: string | undefined) {
  return useEndpoint(
    repliesApi.detail,
    { reviewId: reviewId ?? '' },
    {
      enabled: useIsFocused() && reviewId !== undefined,
      staleTime: 0,
      refetchInterval: ({ state }) => (state.data && expectsNews(state.data) ? 3 : 10) * SECOND,
    },
  );
}

/** With `firstShown`: what the app already knew of the review when it was opened. */
export function useReview(reviewId: string) {
  const cache = useQueryClient();
  const detail = useReviewDetail(reviewId);
  const [firstShown] = useState(() => detail.data ?? findListed(cache, reviewId));
  const latest = detail.data ?? firstShown;
  useOnChange(latest && standingOf(latest), () => refreshOverviews(cache));
  return { firstShown, detail };
}

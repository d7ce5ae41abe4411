import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { analyticsApi } from '@shopbell/shared/api/analytics';
import type { ReplyDraft } from '@shopbell/shared/api/drafts';
import type { Endpoint } from '@shopbell/shared/api/endpoint';
import { homeApi } from '@shopbell/shared/api/home';
import { keywordsApi } from '@shopbell/shared/api/keywords';
import type { Page } from '@shopbell/shared/api/page';
import { repliesApi, type ReviewDetail } from '@shopbell/shared/api/replies';
import { reviewsApi, type Review } from '@shopbell/shared/api/reviews';
import { keyOf } from './cacheKeys';

/** Every read that lists or counts reviews and their replies. */
export const overviews: Endpoint[] = [
  reviewsApi.list,
  reviewsApi.summary,
  reviewsApi.queue,
  homeApi.read,
  analyticsApi.reviews,
  keywordsApi.list,
];

export function refreshOverviews(cache: QueryClient): void {
  for (const endpoint of overviews) void cache.invalidateQueries({ queryKey: keyOf(endpoint) });
}

/** Takes the answer to a change. A read that is still under way is older, and is dropped. */
export function cacheReview(cache: QueryClient, review: ReviewDetail): void {
  const queryKey = keyOf(repliesApi.detail, { reviewId: review.id });
  void cache.cancelQueries({ queryKey });
  cache.setQueryData(queryKey, review);
}

export function cacheDraft(cache: QueryClient, draft: ReplyDraft): void {
  const { reviewId } = draft;
  const review = cache.getQueryData<ReviewDetail>(keyOf(repliesApi.detail, { reviewId }));
  if (review) cacheReview(cache, { ...review, draft });
  if (!review?.draft) refreshOverviews(cache);
}

/** What the freshest list knows of a review. */
export function findListed(cache: QueryClient, reviewId: string): Review | undefined {
  return cache
    .getQueryCache()
    .findAll({ queryKey: keyOf(reviewsApi.list) })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as InfiniteData<Page<Review>> | undefined)?.pages ?? [])
    .flatMap(page => page.items)
    .find(review => review.id === reviewId);
}

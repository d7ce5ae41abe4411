import type { FastifyRequest } from 'fastify';
import { countBytes } from '@shopbell/shared/text';
import type { FakeGoogle } from '../fake-google';
import { invalidArgument, notFound } from '../google-refusal';
import { pageOf, type PagingQuery } from '../paging';
import { reviewsOf, type FakeReview } from '../review-book';
import { wireReply, wireReview } from '../wire-review';

interface ReviewRoute {
  Params: { accountId: string; locationId: string; reviewId: string };
  Querystring: PagingQuery;
  Body: { comment?: string };
}

const REVIEWS = '/mybusiness.googleapis.com/v4/accounts/:accountId/locations/:locationId/reviews';

export function addRoutes(google: FakeGoogle): void {
  const { server, clock } = google;

  server.get<ReviewRoute>(REVIEWS, request => {
    const { book, name } = openBook(google, request);
    const { items, nextPageToken } = pageOf(book.list(), request.query, { usual: 50, most: 50 });
    const reviews = items
      ?.filter(review => !(review.skipped && request.query.pageToken))
      .map(review => wireReview(name, review, book.quirks));
    return { reviews, ...totalsOf(book.list()), nextPageToken };
  });

  server.get<ReviewRoute>(`${REVIEWS}/:reviewId`, request => {
    const { book, name, review } = openReview(google, request);
    return wireReview(name, review, book.quirks);
  });

  server.put<ReviewRoute>(`${REVIEWS}/:reviewId/reply`, request => {
    const { book, review } = openReview(google, request);
    const { externalId } = review;
    const { comment } = request.body;
    if (!comment || countBytes(comment) > 4096) {
      throw invalidArgument('comment', 'The comment must be between 1 and 4096 bytes long.');
    }
    book.replyWrites.push({ externalId, comment });
    return wireReply(book.change({ externalId, reply: comment }, clock.now()), book.quirks);
  });

  server.delete<ReviewRoute>(`${REVIEWS}/:reviewId/reply`, request => {
    const { book, review } = openReview(google, request);
    if (!review.reply) throw notFound();
    book.change({ externalId: review.externalId, reply: null }, clock.now());
    return {};
  });
}

function openBook(google: FakeGoogle, request: FastifyRequest<ReviewRoute>) {
  const { accountId, locationId } = request.params;
  const book = reviewsOf(google.openLocation(request, locationId, accountId));
  return { book, name: `accounts/${accountId}/locations/${locationId}` };
}

function openReview(google: FakeGoogle, request: FastifyRequest<ReviewRoute>) {
  const opened = openBook(google, request);
  const review = opened.book.find(request.params.reviewId);
  if (!review) throw notFound();
  return { ...opened, review };
}

function totalsOf(reviews: FakeReview[]): object {
  if (reviews.length === 0) return {};
  const mean = reviews.reduce((sum, { stars }) => sum + stars, 0) / reviews.length;
  // Single precision gives Google's 4.699999809 for 4.7.
  return {
    averageRating: Math.fround(Math.round(mean * 10) / 10),
    totalReviewCount: reviews.length,
  };
}

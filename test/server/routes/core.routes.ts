import { keywordsApi } from '@shopbell/shared/api/keywords';
import { reviewsApi } from '@shopbell/shared/api/reviews';

export const audiences = {
  anyone: [
    'GET /health',
    'GET /link/callback',
    'POST /auth/signup',
    'POST /auth/resend',
    'POST /auth/confirm',
    'POST /auth/login',
    'POST /auth/reset',
    'POST /auth/reset/confirm',
    'POST /auth/refresh',
  ],
  signedIn: ['GET /me', 'PATCH /me', 'GET /shops', 'GET /locale-choices'],
  accountHolders: ['POST /auth/logout', 'POST /shops'],
  members: [
    'GET /shops/:shopId',
    'GET /shops/:shopId/home',
    'POST /shops/:shopId/rating-goal/celebrated',
    'GET /shops/:shopId/keywords',
  ],
  reviews: [
    'GET /shops/:shopId/reviews',
    'GET /shops/:shopId/reviews/summary',
    'GET /shops/:shopId/reviews/queue',
    'POST /shops/:shopId/reviews/refresh',
    'GET /shops/:shopId/voice',
    'GET /reviews/:reviewId',
    'POST /reviews/:reviewId/draft',
    'PUT /reviews/:reviewId/draft',
    'POST /reviews/:reviewId/prepare',
    'POST /reviews/:reviewId/send',
    'PUT /reviews/:reviewId/reply',
    'DELETE /reviews/:reviewId/reply',
    'POST /translate',
  ],
  analytics: [
    'GET /shops/:shopId/metrics',
    'POST /shops/:shopId/metrics/refresh',
    'GET /shops/:shopId/search-terms',
    'GET /shops/:shopId/review-analytics',
    'GET /shops/:shopId/simulation',
    'PUT /shops/:shopId/simulation',
  ],
  managers: [
    'PATCH /shops/:shopId',
    'POST /shops/:shopId/setup/complete',
    'POST /shops/:shopId/link/start',
    'POST /shops/:shopId/link/locations',
    'POST /shops/:shopId/link',
    'DELETE /shops/:shopId/link',
    'POST /shops/:shopId/keywords',
    'POST /shops/:shopId/keywords/suggestions',
    'GET /shops/:shopId/keywords/usage',
    'PATCH /keywords/:keywordId',
    'DELETE /keywords/:keywordId',
    'PUT /shops/:shopId/voice',
    'POST /shops/:shopId/voice/sample',
  ],
};

export async function addSubjects({ api, owner, shopId }) {
  await api.changeGoogle(shopId, { reviews: [{ externalId: 'a', stars: 5, comment: 'Lovely.' }] });
  await api.settle();
  const { items } = await owner.call(reviewsApi.list, { shopId, filter: 'all' });
  const keyword = await owner.call(keywordsApi.add, { shopId, text: '自家製餃子' });
  return { reviewId: items[0].id, keywordId: keyword.id };
}

export const audiences = {
  analytics: [
    'GET /shops/:shopId/ranks',
    'GET /keywords/:keywordId/ranks',
    'GET /shops/:shopId/aio',
    'GET /keywords/:keywordId/aio-runs',
    'GET /shops/:shopId/improvable',
  ],
  managers: ['POST /keywords/:keywordId/aio-runs'],
};

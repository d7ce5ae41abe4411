export const audiences = {
  members: ['POST /ai/chat', 'GET /shops/:shopId/chat', 'DELETE /shops/:shopId/chat'],
};

export const audiences = {
  members: ['GET /shops/:shopId/skin'],
  agencyUsers: [
    'GET /agency/skin',
    'PUT /agency/skin',
    'DELETE /agency/skin',
    'POST /agency/skin/proposals',
  ],
};

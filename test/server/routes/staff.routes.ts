export const audiences = {
  administrators: [
    'GET /shops/:shopId/staff',
    'GET /shops/:shopId/staff/shop-choices',
    'POST /shops/:shopId/staff',
    'PUT /shops/:shopId/staff',
    'POST /shops/:shopId/staff/resend',
    'DELETE /shops/:shopId/staff',
  ],
};

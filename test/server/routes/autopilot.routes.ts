export const audiences = {
  managers: ['GET /shops/:shopId/autopilot', 'PATCH /shops/:shopId/autopilot'],
};

export const audiences = {
  managers: [
    'GET /shops/:shopId/autopilot',
    'PATCH /shops/:shopId/autopilot',
    'GET /shops/:shopId/autopilot/status',
    'GET /shops/:shopId/autopilot/history',
  ],
};

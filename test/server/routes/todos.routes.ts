export const audiences = {
  managers: ['POST /shops/:shopId/todos'],
};

export const agency = {};

export const skins = {};

export const media = {
  denied: 'Shopbell no tiene permiso para ver tus fotos. Puedes dárselo en Ajustes.',
  unreadable: 'No se ha podido abrir esa imagen. Prueba con otra.',
  openSettings: 'Abrir Ajustes',
};

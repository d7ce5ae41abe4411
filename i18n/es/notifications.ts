export const notifications = {
  title: 'Notificaciones',
  bellWithNew: 'Notificaciones, {{unseen}} sin leer',
  new: 'Sin leer',
  channel: 'Reseñas y novedades del negocio',
  shopClosed: 'Ya no tienes acceso a ese negocio.',
  empty: {
    title: 'Todo tranquilo',
    message:
      'Aquí verás las reseñas nuevas y lo que necesite tu atención, de 9:00 a 21:00. Lo que pase de noche espera a la mañana.',
  },
  blocked: {
    message: 'Las notificaciones están desactivadas en este teléfono, así que solo las verás aquí.',
    openSettings: 'Abrir Ajustes',
  },
};

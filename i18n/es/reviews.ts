export const reviews = {
  anonymous: 'Usuario de Google',
  ratingOnly: 'Solo estrellas',
  importing: 'Importando de Google: {{imported}} de {{total}}',
  filters: {
    label: 'Reseñas que se muestran',
    unanswered: 'Pendientes',
    all: 'Todas',
    flagged: 'Marcadas',
  },
  search: {
    open: 'Buscar y filtrar',
    close: 'Cerrar la búsqueda',
    words: 'Buscar palabra o nombre',
    stars: 'Estrellas',
    anyStars: '1–5★',
  },
  google: {
    open: 'Abrir las reseñas en Google',
    failed: 'No se ha podido abrir el navegador.',
  },
  states: {
    unanswered: 'Sin responder',
    overdue: '{{days}} días esperando',
    drafted: 'Borrador listo',
    sending: 'Enviando a Google',
    sent: 'Respondida',
    autopilot: 'Respondida automáticamente',
    pending: 'Google la está revisando',
    failed: 'No enviada',
    rejected: 'Respuesta rechazada',
  },
  flags: {
    one_star: 'Reseña de 1 estrella',
    complaint: 'Posible queja',
    below_threshold: 'Requiere tu respuesta',
  },
  criticised: 'Motivos: {{topics}}',
  flagAdvice: 'Lee la respuesta con especial cuidado antes de enviarla.',
  empty: {
    all: {
      title: 'Aún no hay reseñas',
      message: 'Cuando alguien escriba una en Google, aparecerá aquí con un borrador de respuesta.',
    },
    unanswered: {
      title: 'Todo respondido',
      message: 'Las reseñas nuevas aparecerán aquí solas.',
    },
    flagged: {
      title: 'No hay reseñas marcadas',
      message:
        'Las reseñas de una estrella y las posibles quejas esperan aquí hasta que las respondas.',
    },
    search: {
      title: 'Ninguna reseña coincide',
      message: 'Prueba con otra palabra u otro número de estrellas.',
    },
    importing: {
      title: 'Importando tus reseñas',
      message: 'Irán apareciendo aquí según lleguen de Google.',
    },
    showAll: 'Ver todas las reseñas',
    searchAll: 'Buscar en todas',
  },
};

export const autopilot = {
  enabled: {
    label: 'Responder automáticamente',
    detail: 'La IA responde a las reseñas nuevas según tus ajustes de respuesta.',
  },
  target: {
    label: 'Qué reseñas',
    all: 'Todas, salvo las de 1 estrella',
    from: '{{stars}} estrellas o más',
    fiveOnly: 'Solo 5 estrellas',
  },
  backfill: {
    label: 'Responder también a las antiguas',
    detail: 'Hasta {{limit}} al día, empezando por las más recientes.',
  },
  neverAnswers:
    'Las reseñas de 1 estrella y las posibles quejas nunca se responden automáticamente: se marcan para que las veas tú.',
  consent: {
    title: '¿Publicar respuestas sin leerlas antes?',
    message:
      'Shopbell publicará en Google, en nombre de tu negocio, respuestas escritas por la IA que cualquiera podrá leer. La IA puede equivocarse. Puedes editar o eliminar cualquier respuesta y desactivarlo cuando quieras.',
    confirm: 'Aceptar y activar',
  },
  status: {
    title: 'Estado',
    since: 'Activado el {{time}}',
    states: {
      off: 'Desactivado',
      running: 'En marcha',
      paused: 'En pausa',
    },
    paused: {
      broken:
        'Se ha perdido la conexión con Google. Las respuestas se reanudarán cuando reconectes.',
      stalled:
        'Han dejado de llegar reseñas de Google. Las respuestas se reanudarán cuando vuelvan.',
      unlinked:
        'Este negocio no está conectado con Google. Las respuestas se reanudarán cuando lo conectes.',
      ai_unavailable:
        'No se puede conectar con la IA. Shopbell sigue intentándolo y no envía nada sin comprobar.',
    },
    sentToday: 'Enviadas hoy',
    remaining: 'Anteriores que puede responder',
    remainingDetail: 'De cualquier fecha, con estrellas suficientes y sin marcar',
    backfillToday: 'Hoy: {{sent}} de {{limit}}',
  },
  held: {
    title: 'Te toca responder',
    detail_one: 'El piloto automático no ha respondido a esta reseña.',
    detail_other: 'El piloto automático no ha respondido a {{count}} reseñas.',
    seeAll: 'Ver todas las reseñas sin responder',
    reasons: {
      one_star: 'Reseña de 1 estrella',
      complaint: 'Posible queja',
      below_threshold: 'Menos estrellas de las que elegiste',
      unsure: 'La IA no ha podido descartar una queja',
      edited: 'Alguien ha cambiado el borrador',
      repetitive: 'El borrador se parece mucho a una respuesta reciente',
      failed_checks: 'Ningún borrador ha superado las comprobaciones',
      answered_before: 'Ya tuvo una respuesta',
      ai_unavailable: 'Esperando a la IA',
      send_failed: 'Google no ha confirmado la respuesta',
    },
  },
  history: {
    title: 'Historial',
    empty: 'Aún no hay respuestas automáticas',
    emptyHint: 'Aquí verás cada respuesta que envíe el piloto automático.',
    backfill: 'Reseña antigua',
    fates: {
      published: 'Enviada',
      edited: 'Editada después',
      removed: 'Eliminada después',
      rejected: 'Rechazada por Google',
    },
  },
};

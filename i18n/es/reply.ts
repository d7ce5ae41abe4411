export const reply = {
  title: 'Responder',
  language: 'Idioma de la respuesta',
  repetitive:
    'Se parece mucho a una de tus últimas respuestas y Google puede rechazar las repetidas. Añade algún detalle propio.',
  queue: {
    place: '{{place}} de {{length}}',
    skip: 'Saltar',
    next: 'Siguiente reseña',
    revisit_one: 'Volver a la que has saltado',
    revisit_other: 'Volver a las {{count}} que has saltado',
    older_one: 'Responder {{count}} reseña antigua',
    older_other: 'Responder {{count}} reseñas antiguas',
    end: {
      waiting: {
        title: 'Todo respondido',
        message: 'Todas las reseñas recientes tienen su respuesta.',
      },
      olderBacklog: {
        title: 'Todo respondido',
        message: 'Hasta la reseña más antigua tiene ya su respuesta.',
      },
      skipped: {
        title: 'Eso es todo por ahora',
        message: 'Lo que has saltado te espera en Reseñas, con sus borradores.',
      },
    },
  },
  editor: {
    label: 'Tu respuesta',
    placeholder: 'Toca Redactar o escribe tu respuesta',
    empty: '(Sin texto)',
    size: '{{used}} de {{limit}} bytes',
    status: {
      writing: 'Redactando…',
      saving: 'Guardando…',
      saved: 'Guardado',
      onDevice: 'Guardado en el teléfono',
    },
  },
  ai: {
    draft: 'Redactar',
    stop: 'Detener',
    reading: 'Leyendo la reseña…',
    shorter: 'Más corta',
    warmer: 'Más cálida',
    formal: 'Más formal',
    undo: 'Deshacer',
  },
  instruction: {
    open: 'Pedir a la IA',
    label: '¿Qué debe decir la respuesta?',
    example: 'P. ej., di que la terraza abre en mayo',
    hint: 'Escribe en el idioma que quieras. La respuesta seguirá en {{language}}.',
    submit: 'Aplicar',
  },
  otherLanguage: {
    hint: 'Este texto parece estar en {{found}}, pero el idioma de la respuesta es el {{language}}.',
    convert: 'Pasarlo al {{language}}',
    keep: 'Responder en {{language}}',
    instruction: 'Pasa esta respuesta al {{language}} sin cambiar lo que dice.',
    question: '¿Enviarla en {{language}}?',
    sendAnyway: 'Enviar tal cual',
  },
  translation: {
    action: 'Traducir',
    ofReview: 'Traducir la reseña',
    ofReply: 'Traducir la respuesta',
    loading: 'Traduciendo…',
    again: 'Volver a traducir',
    forChecking: '{{language}}, para revisar. No se envía.',
    outdated: 'Desactualizada. Toca Traducir de nuevo.',
  },
  conflict: {
    title: 'Este borrador también se ha cambiado en otro sitio',
    message: 'Elige con qué texto quieres seguir.',
    mine: 'Tu texto',
    theirs: 'El otro texto',
    keepMine: 'Quedarme con el mío',
    takeTheirs: 'Usar este',
  },
  changed: {
    title: 'La reseña ha cambiado',
    before: 'Antes ({{stars}}): {{text}}',
    read: 'He leído la nueva versión',
  },
  send: {
    action: 'Enviar en {{language}}',
    brief: 'Enviar',
    update: 'Actualizar',
    again: 'Reintentar',
    obstacles: {
      deleted: 'Esta reseña se ha eliminado de Google y ya no se puede responder.',
      unconfirmed:
        'Esperando la confirmación de Google. Puede tardar un par de minutos y puedes salir de esta pantalla.',
      changed: 'Lee arriba la reseña modificada antes de enviar.',
      tooLong: 'Es más larga de lo que admite Google. Acórtala para enviarla.',
    },
    failures: {
      google_unavailable: 'No se ha enviado: Google no responde. Tu borrador sigue aquí.',
      google_refused:
        'No se ha enviado: Google no la ha admitido. Comprueba que tu negocio está verificado. Tu borrador sigue aquí.',
      link_broken:
        'No se ha enviado: hay que volver a conectar el negocio con Google. Tu borrador sigue aquí.',
    },
  },
  done: {
    sent: 'Respuesta enviada',
    updated: 'Respuesta actualizada',
    deleted: 'Respuesta eliminada',
  },
  published: {
    title: 'Tu respuesta',
    live: 'Publicada',
    edit: 'Editar',
    editing: 'Sustituirá a la respuesta publicada.',
    unsent: 'Tu borrador, sin enviar',
    resume: 'Seguir con este borrador',
    by: {
      you: 'Enviada por ti',
      colleague: 'Enviada por {{email}}',
      formerUser: 'Enviada desde Shopbell',
      autopilot: 'Enviada automáticamente',
      google: 'Escrita en Google',
    },
  },
  removal: {
    title: '¿Eliminar esta respuesta?',
    message: 'Desaparecerá de Google y la reseña volverá a quedar pendiente.',
    confirm: 'Eliminar respuesta',
  },
  rejection: {
    title: 'Google ha rechazado esta respuesta',
    rewrite: 'Reescribirla',
    instruction:
      'Google ha rechazado esta respuesta. {{reason}} Escríbela de nuevo sin ese problema y sin mencionar el rechazo.',
    reasons: {
      REPETITIVE: 'Se parece demasiado a otras respuestas.',
      ADVERTISING_AND_SOLICITATION: 'Parece publicidad.',
      PERSONAL_INFO: 'Contiene datos personales.',
      OFF_TOPIC: 'Se aparta del tema de la reseña.',
      FAKE_ENGAGEMENT: 'Se ha considerado contenido falso.',
      MODERATION_ERROR: 'La revisión de Google ha fallado; puede bastar con enviarla otra vez.',
      other: 'Incumple la política de contenido de Google.',
    },
  },
};

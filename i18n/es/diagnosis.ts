export const diagnosis = {
  tabs: {
    overview: 'Resumen',
    meo: 'MEO',
    aio: 'AIO',
    improve: 'Mejoras',
  },
  notMeasured: 'Sin medir',
  fixed: 'Resuelto',
  fact: '{{label}}: {{value}}',
  history: 'Historial',
  noHistory: 'Aquí aparecerá cada medición.',
  noKeywords: 'Aún no hay palabras clave',
  obstacles: {
    not_configured:
      'Este diagnóstico no está configurado en el servidor. Contacta con quien lo administra.',
    not_located: 'El negocio debe estar conectado a Google y aparecer en Google Maps.',
  },
  attempts: {
    running: 'Midiendo…',
    failed: 'El último intento falló. Se repetirá.',
  },
  meo: {
    title: 'Posición en Google Maps',
    detail: 'Se mide cada semana y al añadir una palabra clave.',
    empty: 'Con una palabra clave verás la posición del negocio en Google Maps.',
    method:
      'Según la búsqueda de lugares de Google alrededor del negocio. Lo que ve cada cliente depende también de dónde esté.',
    history: 'Historial de posición',
    rank: '{{rank}}.º',
    beyond: 'Tras el {{rank}}.º',
    up: 'Sube {{places}}',
    down: 'Baja {{places}}',
    entered: 'Ya aparece',
    droppedOut: 'Ya no aparece',
  },
  aio: {
    title: 'Menciones de la IA',
    detail: 'El porcentaje de respuestas que nombran el negocio, medido cada semana.',
    empty: 'Con una palabra clave verás cuánto nombran el negocio los asistentes de IA.',
    method:
      'Cada asistente recibe tres preguntas sobre la palabra clave en tu zona, sin el nombre del negocio. Las respuestas varían: fíjate en la tendencia.',
    history: 'Historial AIO',
    points: '{{points}} ptos.',
    run: 'Medir ahora (gasta 1)',
    runFree: 'Medir ahora (gratis)',
    started: 'Medición iniciada',
    wasFree: 'Primera medición, fuera del cupo',
  },
  assistants: {
    chatgpt: 'ChatGPT',
    gemini: 'Gemini',
    aimode: 'Modo IA',
  },
  quota: {
    title: 'Mediciones restantes',
    left: '{{left}} de {{total}}',
    renews:
      'Se renuevan el {{date}}. Cuentan las semanales, pero no las fallidas ni la primera de cada palabra clave.',
    short:
      'No bastan para medir todas las palabras clave cada semana hasta fin de mes. Van primero las que llevan más tiempo sin medirse.',
  },
  improve: {
    title_one: '{{count}} punto que mejorar',
    title_other: '{{count}} puntos que mejorar',
    inOrder: 'Ya está en orden',
    allFixed: 'Todo lo que se ha comprobado está en orden.',
    empty: 'Verás sugerencias cuando se hayan leído de Google la ficha y las reseñas del negocio.',
  },
  checks: {
    unanswered: {
      name: 'Reseñas sin responder',
      why: 'Responder pronto demuestra al próximo cliente que escuchas.',
      figure: 'Recientes sin responder',
      action: 'Responder reseñas',
    },
    replyRate: {
      name: 'Tasa de respuesta',
      why: 'Muchas reseñas recientes no tienen respuesta.',
      figure: 'Respondidas en 3 meses',
      action: 'Responder reseñas',
    },
    complaints: {
      name: 'Quejas: {{subject}}',
      why: 'Se repite en las reseñas.',
      figure: 'Quejas en 3 meses',
      action: 'Leer estas reseñas',
    },
    description: {
      name: 'Descripción',
      why: 'Unas frases explican a los clientes por qué elegirte.',
      figure: 'Caracteres en Google',
      action: 'Editar la descripción',
    },
    hours: {
      name: 'Horario',
      why: 'Sin horario, nadie sabe si está abierto.',
      figure: 'Días con horario',
      action: 'Añadir el horario',
    },
    phone: {
      name: 'Teléfono',
      why: 'Con un teléfono, pueden llamarte desde Maps.',
      figure: 'Teléfonos en Google',
      action: 'Añadir un teléfono',
    },
    website: {
      name: 'Sitio web',
      why: 'Un enlace permite conocerte mejor antes de ir.',
      figure: 'Enlaces en Google',
      action: 'Añadir un sitio web',
    },
    menu: {
      name: 'Carta',
      why: 'Los clientes miran qué ofreces y a qué precio antes de elegir.',
      figure: 'Artículos en Google',
      action: 'Añadir a la carta',
    },
    posts: {
      name: 'Publicaciones recientes',
      why: 'No hay publicaciones en las últimas dos semanas.',
      figure: 'Días sin publicar',
      action: 'Crear una publicación',
    },
    rank: {
      name: 'Posición de «{{subject}}»',
      why: 'En esta búsqueda aparecen antes otros negocios.',
      figure: 'Posición en Maps',
      action: 'Crear una publicación',
    },
    mentions: {
      name: 'Menciones de «{{subject}}»',
      why: 'Los asistentes apenas nombran el negocio al preguntar por esto.',
      figure: 'Menciones de la IA',
      action: 'Editar la descripción',
    },
  },
};

export const todos = {
  tabs: {
    plan: 'Plan',
    results: 'Resultados',
  },
  build: 'Crear tareas con la IA',
  added_one: '{{count}} tarea añadida',
  added_other: '{{count}} tareas añadidas',
  nothingNew: 'No hay nada nuevo que añadir',
  empty: {
    title: 'No hay tareas pendientes',
    message:
      'La IA convierte el diagnóstico de tu negocio en tareas, cada una con su efecto y su esfuerzo.',
  },
  noResults: {
    title: 'Aún no hay resultados',
    message: 'Aquí verás las tareas terminadas, con su cifra de antes y de después.',
  },
  progress: {
    title: 'Progreso',
    done: '{{done}} de {{total}}',
  },
  state: 'Estado',
  states: {
    open: 'Pendiente',
    doing: 'En curso',
    done: 'Hecha',
  },
  moved: {
    open: 'Marcada como pendiente',
    doing: 'Marcada como en curso',
    done: 'Hecha. La verás en Resultados.',
  },
  effect: {
    '1': 'Efecto bajo',
    '2': 'Efecto medio',
    '3': 'Efecto alto',
  },
  effort: {
    '1': 'Esfuerzo bajo',
    '2': 'Esfuerzo medio',
    '3': 'Esfuerzo alto',
  },
  deleteQuestion: '¿Eliminar esta tarea?',
  deleted: 'Tarea eliminada',
  next: {
    title: 'Próximas tareas',
    all: 'Ver todas',
    none: 'Descubre qué hacer',
  },
  targets: {
    reviews: 'Responder reseñas',
    newPost: 'Crear una publicación',
    menu: 'Editar la carta',
    analytics: 'Ver el análisis',
    simulation: 'Simular las ventas',
    ranks: 'Ver las posiciones',
    mentions: 'Ver las menciones de la IA',
    basicInfo: 'Editar la información',
    specialDays: 'Fijar días especiales',
    keywords: 'Editar palabras clave',
    surveys: 'Abrir las encuestas',
    autopilot: 'Ajustar el piloto automático',
  },
};

export const consultation = {
  intro: {
    title: 'Pregunta sobre tu negocio',
    message: 'La IA responde con los datos de tu negocio. No cambia nada y puede equivocarse.',
  },
  starters: {
    month: '¿Cómo va este mes?',
    rating: '¿Cómo subo mi nota?',
    next: '¿Qué debería hacer ahora?',
  },
  question: 'Tu pregunta',
  send: 'Preguntar',
  stop: 'Detener',
  thinking: 'Leyendo los datos de tu negocio…',
  unbacked: {
    title: 'No consta en los datos de tu negocio: {{figures}}',
    message: 'Tómalo como una suposición o sugerencia de la IA, no como un hecho.',
  },
  nextActions: 'Próximos pasos',
  addTodo: 'Añadir a tareas',
  added: 'Añadido a tus tareas',
  clear: {
    action: 'Eliminar conversación',
    title: '¿Eliminar esta conversación?',
    message:
      'Tus preguntas sobre este negocio y sus respuestas se eliminarán para siempre. Las tareas que añadiste se conservan.',
    done: 'Conversación eliminada',
  },
};

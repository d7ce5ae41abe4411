export const surveys = {
  title: 'Encuestas',
  create: 'Crear encuesta',
  new: 'Nueva encuesta',
  edit: 'Editar encuesta',
  answers_one: '{{count, number}} respuesta',
  answers_other: '{{count, number}} respuestas',
  empty: {
    title: 'Aún no hay encuestas',
    message:
      'Tus clientes escanean un cartel, responden a unas preguntas y después se les invita a escribir una reseña.',
  },
  types: {
    stars: 'Estrellas',
    single: 'Una opción',
    multi: 'Varias opciones',
    text: 'Texto libre',
  },
  ai: {
    title: 'Empieza con la IA',
    detail: 'Escribe preguntas a la medida de tu negocio. Puedes cambiarlas todas.',
    focus: '¿Qué quieres saber? (opcional)',
    example: 'P. ej., el tiempo de espera',
    action: 'Crear preguntas',
  },
  form: {
    title: 'Título',
    titleHint: 'Tus clientes lo ven al principio de la página.',
    questions: 'Preguntas',
    save: 'Guardar encuesta',
    answersKept:
      'Los carteles impresos siguen valiendo y no se pierde ninguna respuesta. Una pregunta reescrita conserva las suyas: para preguntar otra cosa, añade una nueva.',
  },
  question: {
    title: 'Pregunta',
    add: 'Añadir pregunta',
    label: 'Texto de la pregunta',
    type: 'Tipo de respuesta',
    options: 'Opciones',
    optionsHint: 'Una en cada línea.',
    moveUp: 'Subir: {{label}}',
    remove: '¿Eliminar esta pregunta?',
  },
  sign: {
    title: 'Cartel con código QR',
    detail:
      'Imprímelo para las mesas o el mostrador. A todo el que responda se le invita a escribir una reseña en Google.',
    unlinked:
      'Hasta que conectes el negocio con Google, tus clientes no verán el enlace para la reseña.',
    save: 'Guardar o compartir',
    open: 'Ver la encuesta',
  },
  results: {
    title: 'Resultados',
    none: 'Aún no hay respuestas. Aparecerán aquí según lleguen.',
    export: 'Exportar CSV',
    exportLimit: 'El CSV incluye las {{most, number}} respuestas más recientes.',
    retired: 'Ya no se pregunta',
    retiredOption: 'Ya no es una opción',
    showNewest: 'Ver las {{most}} más recientes',
  },
  ready: {
    csv: 'El CSV está listo',
    pdf: 'El cartel está listo',
  },
  notSaved: 'No se ha podido guardar el archivo. Comprueba el espacio libre del teléfono.',
  remove: {
    action: 'Eliminar encuesta',
    title: '¿Eliminar esta encuesta?',
    message: 'También se eliminan sus respuestas, y los carteles impresos dejan de funcionar.',
    done: 'Encuesta eliminada',
  },
};

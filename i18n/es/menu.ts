export const menu = {
  empty: 'La carta aún está vacía',
  intro: 'Añade tus platos o servicios de uno en uno, o pega una lista entera.',
  keptInApp:
    'Google no ofrece carta para este tipo de negocio, así que la tuya solo se guarda en la aplicación.',
  add: 'Añadir',
  new: 'Nuevo artículo',
  edit: 'Editar artículo',
  name: 'Nombre',
  price: 'Precio',
  description: 'Descripción (opcional)',
  delete: 'Eliminar este artículo',
  deleteQuestion: '¿Eliminar este artículo?',
  deleted: 'Eliminado',
  states: {
    new: 'Nuevo, sin enviar',
    edited: 'Editado, sin enviar',
    fixed: 'En Google',
  },
  waiting: {
    added_one: '{{count}} añadido',
    added_other: '{{count}} añadidos',
    edited_one: '{{count}} editado',
    edited_other: '{{count}} editados',
    removed_one: '{{count}} eliminado',
    removed_other: '{{count}} eliminados',
  },
  bulk: {
    title: 'Añadir varios',
    label: 'Un artículo por línea',
    placeholder: 'Nombre, precio, descripción',
    hint: 'Escribe las líneas o pega filas de una hoja de cálculo. La descripción es opcional.',
    preview: 'Vista previa',
    tooMany: 'Escribe como máximo {{max}} líneas.',
    unread_one:
      'Hay una línea que no se puede añadir. Se quedará en el cuadro para que la corrijas.',
    unread_other:
      'Hay {{count}} líneas que no se pueden añadir. Se quedarán en el cuadro para que las corrijas.',
    add_one: 'Añadir {{count}} artículo',
    add_other: 'Añadir {{count}} artículos',
    added_one: '{{count}} artículo añadido',
    added_other: '{{count}} artículos añadidos',
  },
};

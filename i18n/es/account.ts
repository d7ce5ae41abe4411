export const account = {
  devices: {
    intro: 'Estos dispositivos tienen tu sesión abierta.',
    current: 'Actual',
    unnamed: 'Dispositivo desconocido',
    lastActive: 'Último uso: {{when}}',
    logOutOthers: 'Cerrar las demás sesiones',
    title: '¿Cerrar las demás sesiones?',
    message:
      'Esos dispositivos volverán a pedir tu contraseña. En este, la sesión seguirá abierta.',
    done: 'Se han cerrado las demás sesiones',
  },
  contact: {
    intro: 'Haznos una pregunta o cuéntanos un problema. Te responderemos a {{email}}.',
    message: 'Mensaje',
    send: 'Enviar a soporte',
    sent: 'Mensaje enviado',
  },
  deletion: {
    warning: 'No se puede deshacer',
    ofOwner:
      'Se eliminan tu cuenta y tus negocios, con sus borradores, publicaciones, encuestas y ajustes. Tu ficha y las respuestas publicadas siguen en Google.',
    ofOthers:
      'Se eliminan tu cuenta y sus accesos. Los negocios en los que trabajaste y lo que publicaste se conservan.',
    retype: 'Vuelve a escribir tu correo',
    submit: 'Eliminar mi cuenta',
    shops: {
      title_one: '¿Eliminar también tu negocio?',
      title_other: '¿Eliminar también tus {{count}} negocios?',
      message: 'Se borrarán todos los datos, también para el equipo y las agencias.',
      confirm: 'Eliminar todo',
    },
    done: 'Tu cuenta se ha eliminado',
  },
};

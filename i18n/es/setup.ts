export const setup = {
  progress: 'Paso {{number}} de {{total}}',
  language: {
    title: 'Tu idioma',
    intro:
      'La aplicación, sus correos y las traducciones de la IA usan este idioma. Las respuestas usan el de cada reseña.',
  },
  shop: {
    title: 'Sobre tu negocio',
    intro: 'Las respuestas y las cifras se adaptan a estos datos. Podrás cambiarlos después.',
  },
  connect: {
    title: 'Conecta con Google',
    intro: 'Entra con la cuenta de Google que gestiona tu Perfil de Empresa.',
    action: 'Continuar con Google',
    failed: 'No se ha podido conectar',
    failures: {
      denied: 'No se concedió el acceso. Reinténtalo y elige Permitir.',
      expired: 'El inicio de sesión ha tardado demasiado. Vuelve a intentarlo.',
      failed: 'Google no ha completado la conexión. Vuelve a intentarlo.',
    },
    reviews: {
      label: 'Las reseñas te llegan solas',
      detail: 'Cada una llega con un borrador de respuesta.',
    },
    figures: {
      label: 'Mira lo que te aporta',
      detail: 'Vistas, rutas, llamadas y clics en tu web.',
    },
    control: {
      label: 'Tú decides',
      detail: 'No se publica nada sin tu permiso.',
    },
  },
  location: {
    title: '¿Cuál es tu negocio?',
    intro: 'Elígelo entre las ubicaciones de tu cuenta de Google.',
    search: 'Buscar por nombre o dirección',
    action: 'Conectar esta ubicación',
    startOver: 'Volver a entrar en Google',
    linked: 'Conectado con Google',
    unverified: 'Verifica antes esta ubicación en Google.',
    none: 'No hay ninguna ubicación',
    noneHint: 'Puede que tu negocio esté en otra cuenta de Google.',
    takeOver: {
      title: '¿Traer aquí la conexión?',
      message:
        'Otro negocio de Shopbell está conectado a esta ubicación. Se desconectará y recibirá un aviso. Sus datos no se trasladan.',
      confirm: 'Traer la conexión',
    },
  },
  keywords: {
    title: 'Elige tus palabras clave',
    intro:
      '¿Con qué búsquedas quieres que te encuentren? Las respuestas las incluyen cuando encajan.',
    later:
      'Si no eliges ninguna, la IA registrará algunas. Puedes cambiarlas cuando quieras en Más.',
    finish: 'Terminar',
  },
};

export const link = {
  states: {
    linked: {
      title: 'Conectado con Google',
      message: 'Las reseñas y las cifras llegan solas, y puedes responder y publicar desde aquí.',
    },
    broken: {
      title: 'Conexión con Google perdida',
      message:
        'No llegan reseñas nuevas y el piloto automático está en pausa hasta que reconectes.',
    },
    stalled: {
      title: 'La importación de reseñas se ha detenido',
      message:
        'Lleva más de seis horas fallando y el piloto automático está en pausa. Shopbell sigue intentándolo; reconectar puede ayudar.',
    },
    unlinked: {
      title: 'Sin conexión con Google',
      message: 'Conecta para recibir reseñas, responderlas y publicar novedades.',
    },
  },
  askTheOwner: 'No llegan reseñas nuevas. Pide al propietario que reconecte con Google.',
  connect: 'Conectar',
  reconnect: 'Reconectar',
  keepsSettings:
    'Al volver a conectar se conservan tus ajustes y borradores, y se recuperan las reseñas que falten.',
  unlink: {
    action: 'Desconectar de Google',
    title: '¿Desconectar de Google?',
    message:
      'Se detienen la importación de reseñas, el piloto automático y las publicaciones programadas. El texto de las reseñas desaparece de Shopbell a los 30 días, hasta que vuelvas a conectar. Lo publicado sigue en Google.',
    confirm: 'Desconectar',
    done: 'Desconectado',
  },
};

export const staff = {
  invite: 'Invitar a alguien',
  sendInvite: 'Enviar invitación',
  tapToEdit: 'Toca a alguien para cambiar sus negocios o permisos.',
  edit: 'Negocios y permisos',
  addressHint: 'Tendrá acceso cuando acepte.',
  empty: {
    title: 'Aún no tienes equipo',
    message:
      'Invita a alguien para que te ayude con las reseñas, las publicaciones o la carta. Tú decides qué puede hacer.',
  },
  addShop: 'Añadir otro negocio',
  dropShop: 'Quitar {{name}}',
  pendingAt: '{{name}} ({{state}})',
  alsoAt: 'También en {{shops}}',
  remove: {
    action: 'Quitar',
    title: '¿Quitar del equipo?',
    message: '{{email}} ya no podrá abrir {{shop}}.',
    done: 'Se ha quitado del equipo',
  },
  permissions: {
    reviews: {
      name: 'Reseñas',
      detail: 'Leer reseñas y enviar respuestas',
    },
    posts: {
      name: 'Publicaciones',
      detail: 'Escribirlas y publicarlas',
    },
    shopInfo: {
      menu: {
        name: 'Carta',
        detail: 'Añadir y cambiar artículos',
      },
    },
    analytics: {
      name: 'Análisis',
      detail: 'Ver cifras y ventas estimadas',
    },
  },
};

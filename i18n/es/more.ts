export const more = {
  rows: {
    Consultation: 'Consulta con la IA',
    Todos: 'Tareas',
    Surveys: 'Encuestas',
    Keywords: 'Palabras clave',
    BasicInfo: 'Información básica',
    Menu: 'Carta',
    ChangeAlerts: 'Avisos de cambios',
    ShopDetails: 'Perfil del negocio',
    GoogleLink: 'Conexión con Google',
    Staff: 'Equipo',
    Settings: 'Ajustes',
  },
  settingsTabs: {
    autopilot: 'Piloto automático',
    reply: 'Respuestas',
    posts: 'Publicaciones',
    language: 'Idioma',
    devices: 'Dispositivos',
    contact: 'Contacto',
    deletion: 'Eliminar cuenta',
  },
};

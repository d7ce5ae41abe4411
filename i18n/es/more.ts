export const more = {
  keywords: 'Palabras clave',
  settings: 'Ajustes',
  settingsTabs: {
    reply: 'Respuestas',
    language: 'Idioma',
  },
};

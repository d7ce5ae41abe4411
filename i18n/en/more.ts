export const more = {
  keywords: 'Keywords',
  settings: 'Settings',
  settingsTabs: {
    reply: 'Reply settings',
    language: 'Language',
  },
};

export const more = {
  rows: {
    Consultation: 'AI consultation',
    Todos: 'To-dos',
    Surveys: 'Surveys',
    Keywords: 'Keywords',
    BasicInfo: 'Basic info',
    Menu: 'Menu',
    ChangeAlerts: 'Change alerts',
    ShopDetails: 'Shop profile',
    GoogleLink: 'Google connection',
    Staff: 'Staff',
    Settings: 'Settings',
  },
  settingsTabs: {
    autopilot: 'Autopilot',
    reply: 'Reply settings',
    posts: 'Posts',
    language: 'Language',
    devices: 'Devices',
    contact: 'Contact',
    deletion: 'Delete account',
  },
};

export const more = {
  keywords: 'キーワード',
  settings: '設定',
  settingsTabs: {
    reply: '返信設定',
    language: '言語',
  },
};

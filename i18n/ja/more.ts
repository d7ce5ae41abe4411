export const more = {
  rows: {
    Consultation: 'AI相談',
    Todos: 'やることリスト',
    Surveys: 'アンケート',
    Keywords: 'キーワード',
    BasicInfo: '基本情報',
    Menu: 'メニュー',
    ChangeAlerts: '変更アラート',
    ShopDetails: 'お店のプロフィール',
    GoogleLink: 'Google連携',
    Staff: 'スタッフ',
    Settings: '設定',
  },
  settingsTabs: {
    autopilot: '自動返信',
    reply: '返信設定',
    posts: '投稿',
    language: '言語',
    devices: '端末',
    contact: 'お問い合わせ',
    deletion: 'アカウント削除',
  },
};

export const invites = {
  waiting: '招待が届いています',
  haveOne: '招待を受けた方',
  join: {
    title: '招待を承諾する',
    intro: '招待されたメールアドレスと、メールに記載のコードを入力し、パスワードを決めてください。',
    hasAccount: 'アカウントをお持ちの方は、ログインすると招待が表示されます。',
    submit: '承諾してログイン',
  },
  offers: {
    staff: '「{{name}}」のスタッフに招待されています',
    owner: '「{{name}}」のオーナーに招待されています',
    agency: '代理店「{{name}}」に招待されています',
  },
  terms: {
    owner: 'お店を登録した代理店も、このお店を操作できます。',
    agency: 'このアカウントは、代理店のお店を管理するためのものになります。',
  },
  accept: '承諾する',
  accepted: '「{{name}}」に参加しました',
  decline: {
    action: '辞退する',
    title: '招待を辞退しますか？',
    message: 'あとで「{{name}}」に参加するには、あらためて招待が必要です。',
    done: '招待を辞退しました',
  },
  states: {
    sent: '招待中',
    unsent: 'メール未送信',
    expired: '招待の期限切れ',
  },
  resend: '再送する',
  sent: '招待メールを送りました',
  notSent: '招待は保存しましたが、メールを送れませんでした。再送してください。',
};

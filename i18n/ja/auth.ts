export const auth = {
  tagline: 'どの口コミにも、お客様の言葉で返信。その成果も数字で見えます。',
  password: 'パスワード',
  passwordRule: '{{min}}文字以上',
  logIn: 'ログイン',
  forgot: 'パスワードをお忘れですか？',
  createAccount: 'アカウントを作成',
  signUp: '登録する',
  signUpIntro: '確認コードをメールでお送りします。確認が済んだら、お店の設定に進みます。',
  code: {
    label: '{{digits}}桁のコード',
    resend: 'コードを再送する',
    resent: '新しいコードを送信しました',
  },
  confirm: {
    title: 'メールをご確認ください',
    intro: '{{email}} にメールを送りました。記載のコードを入力してください。',
    submit: '確認する',
  },
  reset: {
    title: 'パスワードの再設定',
    intro: 'ご登録のメールアドレスに、再設定用のコードをお送りします。',
    sendCode: 'コードを送る',
    codeSent: '{{email}} が登録済みであれば、コードが届きます。',
    newPassword: '新しいパスワード',
    submit: '保存してログイン',
  },
  logOut: {
    action: 'ログアウト',
    title: 'ログアウトしますか？',
    message: 'お店の情報と下書きはアカウントに残ります。',
    unsynced_other: 'この端末にだけ保存されている下書き{{count}}件が失われます。',
  },
};

export const agency = {
  "tabs": {
    "Shops": "お店",
    "SubAgencies": "サブ代理店",
    "Users": "ユーザー",
    "Skin": "スキン"
  },
  "account": "アカウント",
  "console": "代理店コンソール",
  "proxy": {
    "start": "代理ログイン",
    "actingAs": "代理ログイン中",
    "end": "代理を終了",
    "ended": "代理ログインが終了しました",
    "notSaved": "未保存",
    "unsynced": {
      "title": "未保存の下書きを破棄しますか？",
      "message": "サーバーに保存されていない編集があります。代理ログインを終了すると、このお店のデータは端末に残りません。",
      "confirm": "破棄して終了"
    }
  },
  "contact": {
    "awaiting": "本人の確認待ち：{{email}}",
    "inviteHint": "このアドレスに招待メールを送ります。",
    "changeHint": "現在のログイン用アドレスは {{email}} です。本人がアプリで承認すると変更されます。",
    "invite": "招待を送る",
    "addAndInvite": "追加して招待する",
    "ask": "確認を依頼する",
    "confirmationAsked": "本人に変更の確認を依頼しました",
    "unchanged": "アドレスは変更されません"
  },
  "shops": {
    "add": "お店を追加",
    "edit": "お店を編集",
    "emptyTitle": "お店はまだありません",
    "emptyMessage": "クライアントのお店を追加して、オーナーを招待しましょう。",
    "linkStates": {
      "linked": "連携中",
      "unlinked": "未連携",
      "broken": "連携切れ",
      "stalled": "取り込み停止中"
    },
    "unanswered": "未返信 {{number}}件",
    "owner": "オーナー",
    "staff": "スタッフ",
    "editOwner": "オーナーを編集",
    "ownerEmail": "オーナーのメールアドレス",
    "noOwner": "オーナー未設定",
    "removeOwned": "代理店からはアクセスできなくなります。お店とデータはすべてオーナーのもとに残ります。",
    "removeOwnerless": "オーナーがまだ参加していないため、お店と Shopbell 上のデータは完全に削除されます。Google 上の情報は残ります。"
  },
  "subAgencies": {
    "add": "サブ代理店を追加",
    "edit": "サブ代理店を編集",
    "emptyTitle": "サブ代理店はまだありません",
    "emptyMessage": "サブ代理店は担当のお店を管理します。そのお店はあなたの一覧にも表示されます。",
    "name": "名前",
    "firstUser": "最初のユーザーのメールアドレス",
    "invite": "最初のユーザーを招待",
    "readdress": "宛先を変更",
    "shopCount_other": "お店 {{count}}件",
    "userCount_other": "ユーザー {{count}}人",
    "removeMessage": "担当のお店はあなたの代理店に引き継がれます。ユーザーはすぐにアクセスできなくなり、スキンと配下のサブ代理店も削除されます。"
  },
  "users": {
    "add": "ユーザーを招待",
    "edit": "ユーザーを編集",
    "you": "あなた",
    "removeInvited": "この招待は無効になります。",
    "removeJoined": "この代理店とそのお店に、すぐにアクセスできなくなります。"
  },
  "removal": {
    "action": "削除",
    "title": "「{{name}}」を削除しますか？",
    "done": "削除しました"
  },
  "addressChange": {
    "title": "メールアドレスを変更しますか？",
    "message": "{{agencyName}} から、ログイン用アドレスを {{email}} に変更する依頼が届いています。ご自身のアドレスの場合のみ承認してください。",
    "confirm": "アドレスを変更する",
    "enterCode": "コードを入力",
    "decline": "変更しない",
    "codeHint": "{{email}} に送信しました。",
    "changed": "メールアドレスを変更しました"
  }
};

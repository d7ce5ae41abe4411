export const setup = {
  progress: 'ステップ {{number}} / {{total}}',
  language: {
    title: '表示する言語',
    intro: 'アプリの表示、メール、AIの翻訳に使います。返信は口コミごとの言語で作成します。',
  },
  shop: {
    title: 'お店について',
    intro: '返信の内容や数字の集計に使います。あとから変更できます。',
  },
  connect: {
    title: 'Googleと連携',
    intro: 'ビジネスプロフィールを管理しているGoogleアカウントでログインしてください。',
    action: 'Googleに進む',
    failed: '連携できませんでした',
    failures: {
      denied: 'アクセスが許可されませんでした。もう一度試して「許可」を選んでください。',
      expired: '時間切れになりました。もう一度お試しください。',
      failed: 'Googleとの連携が完了しませんでした。もう一度お試しください。',
    },
    reviews: {
      label: '口コミを自動で取り込み',
      detail: '新着には返信の下書きが付きます。',
    },
    figures: {
      label: '成果が数字で見える',
      detail: '表示回数、ルート検索、電話、サイト訪問を集計。',
    },
    control: {
      label: '決めるのはあなた',
      detail: '許可なしには何も公開しません。',
    },
  },
  location: {
    title: '店舗を選択',
    intro: 'Googleアカウントの店舗から選んでください。',
    search: '店名や住所で検索',
    action: 'この店舗と連携する',
    startOver: 'Googleにログインし直す',
    linked: 'Googleと連携しました',
    unverified: '先にGoogleでオーナー確認を行ってください。',
    none: '店舗が見つかりません',
    noneHint: '別のGoogleアカウントで管理されている可能性があります。',
    takeOver: {
      title: '連携をこのお店に移しますか？',
      message:
        'この店舗はShopbellの別のお店と連携中です。その連携は解除され、通知が届きます。データは引き継がれません。',
      confirm: '連携を移す',
    },
  },
  keywords: {
    title: 'キーワードを選ぶ',
    intro: 'どんな言葉で見つけてもらいたいですか？AIが返信に自然に盛り込みます。',
    later: '選ばなかった場合はAIがいくつか登録します。「その他」からいつでも変更できます。',
    finish: '設定を完了する',
  },
};

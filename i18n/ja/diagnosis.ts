export const diagnosis = {
  tabs: {
    overview: '概要',
    meo: 'MEO診断',
    aio: 'AIO診断',
    improve: '改善',
  },
  notMeasured: '未計測',
  fixed: '対応済み',
  fact: '{{label}}：{{value}}',
  history: '履歴',
  noHistory: '計測すると、ここに結果が並びます。',
  noKeywords: 'キーワードはまだありません',
  obstacles: {
    not_configured:
      'このサーバーでは、この診断が設定されていません。運営者にお問い合わせください。',
    not_located: 'Googleと連携し、お店がGoogleマップに掲載されると計測が始まります。',
  },
  attempts: {
    running: '計測中…',
    failed: '計測に失敗しました。あとで再計測します。',
  },
  meo: {
    title: 'Googleマップでの順位',
    detail: '毎週と、キーワードの追加時に計測します。',
    empty: 'キーワードを登録すると、Googleマップでの順位がわかります。',
    method:
      'お店の周辺でGoogleの場所検索を行った結果です。実際の表示順は、検索する場所によって変わります。',
    history: '順位の履歴',
    rank: '{{rank}}位',
    beyond: '{{rank}}位圏外',
    up: '{{places}}位アップ',
    down: '{{places}}位ダウン',
    entered: '圏内に浮上',
    droppedOut: '圏外に下降',
  },
  aio: {
    title: 'AIに紹介される割合',
    detail: 'AIの回答にお店の名前が出た割合を、毎週計測します。',
    empty: 'キーワードを登録すると、AIにお店が紹介される割合がわかります。',
    method:
      'お店の名前は伏せて、地域とキーワードについて各AIに3つ質問します。回答は毎回変わるため、推移を目安にしてください。',
    history: 'AIO診断の履歴',
    points: '{{points}}ポイント',
    run: '今すぐ診断（1回分）',
    runFree: '今すぐ診断（初回は枠外）',
    started: '診断を開始しました',
    wasFree: '初回のため回数に含みません',
  },
  assistants: {
    chatgpt: 'ChatGPT',
    gemini: 'Gemini',
    aimode: 'AIモード',
  },
  quota: {
    title: '今月の残り回数',
    left: '{{left}} / {{total}}回',
    renews:
      '{{date}}にリセットされます。毎週の診断も含みます。各キーワードの初回と失敗した分は含みません。',
    short:
      '月末まですべてのキーワードを毎週診断するには、回数が足りません。前回の診断が古いものを優先します。',
  },
  improve: {
    title_other: '改善できる項目 {{count}}件',
    inOrder: 'できている項目',
    allFixed: '確認した項目は、すべて対応できています。',
    empty: 'Googleからお店の情報と口コミを読み込むと、改善できる項目が表示されます。',
  },
  checks: {
    unanswered: {
      name: '未返信の口コミ',
      why: '早めの返信は、次のお客様の安心につながります。',
      figure: '返信待ちの件数',
      action: '口コミに返信する',
    },
    replyRate: {
      name: '返信率',
      why: '最近、未返信が目立ちます。',
      figure: '直近3か月の返信率',
      action: '口コミに返信する',
    },
    complaints: {
      name: '「{{subject}}」への不満',
      why: '同じ指摘が口コミで続いています。',
      figure: '直近3か月の件数',
      action: '該当の口コミを読む',
    },
    description: {
      name: 'お店の説明文',
      why: 'お店の魅力が伝わる文章を載せましょう。',
      figure: '掲載中の文字数',
      action: '説明文を編集する',
    },
    hours: {
      name: '営業時間',
      why: '営業時間がないと、開いているかどうかわかりません。',
      figure: '掲載中の営業日数',
      action: '営業時間を登録する',
    },
    phone: {
      name: '電話番号',
      why: '電話番号があれば、マップから直接電話してもらえます。',
      figure: '掲載中の件数',
      action: '電話番号を登録する',
    },
    website: {
      name: 'ウェブサイト',
      why: 'リンクがあれば、来店前に詳しく知ってもらえます。',
      figure: '掲載中の件数',
      action: 'サイトを登録する',
    },
    menu: {
      name: 'メニュー',
      why: 'お客様は、内容と価格を見てお店を選びます。',
      figure: '掲載中の品数',
      action: 'メニューを登録する',
    },
    posts: {
      name: '最近の投稿',
      why: 'この2週間、投稿がありません。',
      figure: '前回の投稿からの日数',
      action: '投稿を作る',
    },
    rank: {
      name: '「{{subject}}」の順位',
      why: 'この検索では、ほかのお店が先に表示されます。',
      figure: 'マップでの順位',
      action: '投稿を作る',
    },
    mentions: {
      name: '「{{subject}}」のAI紹介率',
      why: 'この質問では、AIにあまり紹介されていません。',
      figure: 'AIに紹介された割合',
      action: '説明文を編集する',
    },
  },
};

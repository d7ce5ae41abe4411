export const reviews = {
  anonymous: 'Googleユーザー',
  ratingOnly: '評価のみ',
  importing: 'Googleから取り込み中：{{imported}} / {{total}}件',
  filters: {
    label: '表示する口コミ',
    unanswered: '未返信',
    all: 'すべて',
    flagged: '要確認',
  },
  search: {
    open: '検索と絞り込み',
    close: '検索を閉じる',
    words: '言葉や名前で検索',
    stars: '星の数',
    anyStars: '全て',
  },
  google: {
    open: 'Googleで口コミを開く',
    failed: 'ブラウザを開けませんでした。',
  },
  states: {
    unanswered: '未返信',
    overdue: '{{days}}日間未返信',
    drafted: '下書きあり',
    sending: 'Googleに送信中',
    sent: '返信済み',
    autopilot: '自動返信済み',
    pending: 'Googleが審査中',
    failed: '送信失敗',
    rejected: '返信が不承認',
  },
  flags: {
    one_star: '星1の口コミ',
    complaint: '苦情の可能性',
    below_threshold: '自動返信の対象外',
  },
  criticised: '指摘された点：{{topics}}',
  flagAdvice: '送信する前に、返信をよくご確認ください。',
  empty: {
    all: {
      title: '口コミはまだありません',
      message: 'Googleに口コミが届くと、返信の下書きと一緒にここに表示されます。',
    },
    unanswered: {
      title: 'すべて返信済みです',
      message: '新しい口コミは自動でここに表示されます。',
    },
    flagged: {
      title: '要確認の口コミはありません',
      message: '星1の口コミや苦情の可能性がある口コミは、返信するまでここに表示されます。',
    },
    search: {
      title: '該当する口コミはありません',
      message: '言葉や星の数を変えてみてください。',
    },
    importing: {
      title: '口コミを取り込んでいます',
      message: 'Googleから届いた順にここに表示されます。',
    },
    showAll: 'すべての口コミを見る',
    searchAll: 'すべての口コミから探す',
  },
};

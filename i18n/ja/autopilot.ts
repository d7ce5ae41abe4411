export const autopilot = {
  enabled: {
    label: '自動で返信する',
    detail: '新しい口コミに、返信設定に沿ってAIが返信します。',
  },
  target: {
    label: '対象の口コミ',
    all: 'すべての口コミ（星1を除く）',
    from: '星{{stars}}以上',
    fiveOnly: '星5のみ',
  },
  backfill: {
    label: '過去の口コミにも返信する',
    detail: '新しい順に、1日{{limit}}件まで。',
  },
  neverAnswers:
    '星1の口コミや苦情と思われる口コミには自動で返信せず、「要確認」としてお知らせします。',
  consent: {
    title: '確認なしで公開しますか？',
    message:
      'AIが書いた返信を、お店の名前でGoogleに公開します。返信は誰でも読むことができ、AIが間違えることもあります。返信はあとから編集・削除でき、自動返信はいつでもオフにできます。',
    confirm: '同意してオンにする',
  },
  status: {
    title: '稼働状況',
    since: '{{time}}からオン',
    states: {
      off: 'オフ',
      running: '稼働中',
      paused: '一時停止中',
    },
    paused: {
      broken: 'Googleとの連携が切れています。再連携すると返信を再開します。',
      stalled: 'Googleからの口コミの取り込みが止まっています。取り込みが戻ると返信を再開します。',
      unlinked: 'Googleと連携していません。連携すると返信を再開します。',
      ai_unavailable:
        'AIに接続できません。自動で再試行し、チェックの済んでいない返信は送りません。',
    },
    sentToday: '今日の返信数',
    remaining: '自動返信できる既存の口コミ',
    remainingDetail: '投稿日を問わず、星の条件を満たし「要確認」でないもの',
    backfillToday: '今日は{{limit}}件中{{sent}}件に返信済み',
  },
  held: {
    title: '保留中の口コミ',
    detail_other: '自動返信しなかった口コミが{{count}}件あります。',
    seeAll: '未返信の口コミをすべて見る',
    reasons: {
      one_star: '星1の口コミです',
      complaint: '苦情の可能性があります',
      below_threshold: '星の数が対象外です',
      unsure: '苦情かどうかAIが判断できませんでした',
      edited: '下書きが編集されています',
      repetitive: '下書きが最近の返信とよく似ています',
      failed_checks: 'チェックを通る下書きができませんでした',
      answered_before: '以前に返信したことがあります',
      ai_unavailable: 'AIの復旧を待っています',
      send_failed: 'Googleへの送信を確認できませんでした',
    },
  },
  history: {
    title: '自動返信の履歴',
    empty: '自動返信はまだありません',
    emptyHint: '送った返信がここに表示されます。',
    backfill: '過去の口コミ',
    fates: {
      published: '送信済み',
      edited: '送信後に編集',
      removed: '送信後に削除',
      rejected: 'Googleで不承認',
    },
  },
};

export const link = {
  states: {
    linked: {
      title: 'Googleと連携中です',
      message: '口コミと数字は自動で取り込まれ、返信や投稿を公開できます。',
    },
    broken: {
      title: 'Google連携が切れています',
      message: '再連携するまで、口コミの取り込みと自動返信は止まります。',
    },
    stalled: {
      title: '口コミの取り込みが停止中です',
      message:
        '6時間以上取り込めていないため、自動返信も止めています。再試行を続けていますが、再連携で直ることもあります。',
    },
    unlinked: {
      title: 'Googleと連携していません',
      message: '連携すると、口コミの取り込みや、返信・投稿の公開ができます。',
    },
  },
  askTheOwner: '新しい口コミが届きません。オーナーにGoogleとの再連携を依頼してください。',
  connect: '連携する',
  reconnect: '再連携する',
  keepsSettings: '再連携しても設定と下書きはそのまま残り、その間に届いた口コミも取り込まれます。',
  unlink: {
    action: 'Googleとの連携を解除',
    title: '連携を解除しますか？',
    message:
      '口コミの取り込み、自動返信、予約投稿が止まります。口コミの本文は30日後にShopbellから消え、再連携すると戻ります。公開済みの内容はGoogleに残ります。',
    confirm: '解除する',
    done: '連携を解除しました',
  },
};

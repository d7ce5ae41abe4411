export const notifications = {
  title: 'お知らせ',
  bellWithNew: 'お知らせ（未読{{unseen}}件）',
  new: '未読',
  channel: '口コミとお店のお知らせ',
  shopClosed: 'このお店を開く権限がありません。',
  empty: {
    title: 'お知らせはまだありません',
    message:
      '新しい口コミや対応が必要なことを、9時から21時のあいだにお知らせします。夜の分は翌朝まとめて届きます。',
  },
  blocked: {
    message: 'この端末では通知がオフのため、お知らせはこの画面にだけ表示されます。',
    openSettings: '設定を開く',
  },
};

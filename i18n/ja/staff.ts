export const staff = {
  invite: 'スタッフを招待',
  sendInvite: '招待を送る',
  tapToEdit: 'タップすると、お店と権限を変更できます。',
  edit: 'お店と権限',
  addressHint: '相手が承諾すると使えるようになります。',
  empty: {
    title: 'スタッフはまだいません',
    message: '口コミや投稿、メニューを手伝ってもらいましょう。できることは一人ずつ選べます。',
  },
  addShop: 'ほかのお店を追加',
  dropShop: '「{{name}}」を外す',
  pendingAt: '{{name}}（{{state}}）',
  alsoAt: 'ほかの担当：{{shops}}',
  remove: {
    action: '外す',
    title: 'スタッフから外しますか？',
    message: '{{email}} は「{{shop}}」を開けなくなります。',
    done: 'スタッフから外しました',
  },
  permissions: {
    reviews: {
      name: '口コミ',
      detail: '口コミを読んで返信する',
    },
    posts: {
      name: '投稿',
      detail: '投稿を作って公開する',
    },
    shopInfo: {
      menu: {
        name: 'メニュー',
        detail: 'メニューを追加・変更する',
      },
    },
    analytics: {
      name: '分析',
      detail: '数字と推定売上を見る',
    },
  },
};

export const todos = {
  tabs: {
    plan: 'やること',
    results: '成果',
  },
  build: 'AIでリストを作成',
  added_other: 'やることを{{count}}件追加しました',
  nothingNew: '新しく追加するものはありません',
  empty: {
    title: 'リストは空です',
    message: 'お店の診断結果から、AIが効果と手間のわかるリストを作ります。',
  },
  noResults: {
    title: '成果はまだありません',
    message: '完了した項目が、取り組む前後の数字とともに並びます。',
  },
  progress: {
    title: '進み具合',
    done: '{{total}}件中{{done}}件完了',
  },
  state: '状況',
  states: {
    open: '未着手',
    doing: '進行中',
    done: '完了',
  },
  moved: {
    open: '未着手に戻しました',
    doing: '進行中にしました',
    done: '完了しました。「成果」で確認できます。',
  },
  effect: {
    '1': '効果 小',
    '2': '効果 中',
    '3': '効果 大',
  },
  effort: {
    '1': '手間 小',
    '2': '手間 中',
    '3': '手間 大',
  },
  deleteQuestion: 'この項目を削除しますか？',
  deleted: '削除しました',
  next: {
    title: '次にやること',
    all: 'すべて見る',
    none: '次にやることを見つける',
  },
  targets: {
    reviews: '口コミに返信する',
    newPost: '投稿を作る',
    menu: 'メニューを編集する',
    analytics: '分析を見る',
    simulation: '売上を試算する',
    ranks: 'MEO診断を見る',
    mentions: 'AIO診断を見る',
    basicInfo: '基本情報を編集する',
    specialDays: '特別営業時間を設定する',
    keywords: 'キーワードを編集する',
    surveys: 'アンケートを開く',
    autopilot: '自動返信を設定する',
  },
};

export const consultation = {
  intro: {
    title: 'お店のことを相談しましょう',
    message: 'AIがお店のデータをもとに答えます。設定は変更しません。間違えることもあります。',
  },
  starters: {
    month: '今月の調子はどうですか？',
    rating: '評価を上げるには？',
    next: '次に何をすればいいですか？',
  },
  question: '質問を入力',
  send: '送信',
  stop: '停止',
  thinking: 'お店のデータを確認しています…',
  unbacked: {
    title: 'お店のデータで確認できない数字：{{figures}}',
    message: '事実ではなく、AIの推測や提案としてお読みください。',
  },
  nextActions: '次にやること',
  addTodo: 'やることに追加',
  added: 'やることリストに追加しました',
  clear: {
    action: '会話を削除',
    title: 'この会話を削除しますか？',
    message:
      'このお店についての質問と回答をすべて削除します。元には戻せません。やることリストに追加した項目は残ります。',
    done: '会話を削除しました',
  },
};

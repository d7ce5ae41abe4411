export const media = {
  denied: '写真へのアクセスが許可されていません。端末の設定から許可してください。',
  unreadable: 'この画像を開けませんでした。別の画像をお試しください。',
  openSettings: '設定を開く',
};

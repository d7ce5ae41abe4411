export const reply = {
  title: '返信',
  language: '返信の言語',
  repetitive:
    '最近の返信とよく似ています。同じような返信はGoogleに承認されないことがあるため、ひと言加えてみてください。',
  queue: {
    place: '{{place}} / {{length}}件',
    skip: 'スキップ',
    next: '次の口コミへ',
    revisit_other: 'スキップした{{count}}件に戻る',
    older_other: '過去の口コミ{{count}}件に返信する',
    end: {
      waiting: {
        title: 'すべて返信しました',
        message: 'おつかれさまでした。\n新しい口コミはすべて返信済みです。',
      },
      olderBacklog: {
        title: 'すべて返信しました',
        message: 'おつかれさまでした。\n過去の口コミもすべて返信済みです。',
      },
      skipped: {
        title: 'ひととおり確認しました',
        message: 'スキップした口コミは、下書きと一緒に「口コミ」に残っています。',
      },
    },
  },
  editor: {
    label: '返信文',
    placeholder: '「返信を作成」をタップするか、直接入力してください',
    empty: '（本文なし）',
    size: '{{used}} / {{limit}}バイト',
    status: {
      writing: '作成中…',
      saving: '保存中…',
      saved: '保存済み',
      onDevice: '端末にのみ保存',
    },
  },
  ai: {
    draft: '返信を作成',
    stop: '中止',
    reading: '口コミを読んでいます…',
    shorter: '短く',
    warmer: '温かく',
    formal: '丁寧に',
    undo: '元に戻す',
  },
  instruction: {
    open: 'AIに指示',
    label: '返信で伝えたいこと',
    example: '例：テラス席は5月からと伝えて',
    hint: 'どの言語で書いても、返信は{{language}}で作成されます。',
    submit: '返信に反映する',
  },
  otherLanguage: {
    hint: '返信の言語は{{language}}ですが、この文章は{{found}}のようです。',
    convert: '{{language}}に直す',
    keep: '{{language}}で返信する',
    instruction: '内容を変えずに、この返信を{{language}}にしてください。',
    question: '{{language}}のまま送信しますか？',
    sendAnyway: 'このまま送信する',
  },
  translation: {
    action: '翻訳',
    ofReview: '口コミを翻訳',
    ofReply: '返信を翻訳',
    loading: '翻訳しています…',
    again: 'もう一度翻訳する',
    forChecking: '{{language}}訳（送信されません）',
    outdated: '編集前の訳です。「翻訳」で更新できます。',
  },
  conflict: {
    title: '下書きがほかでも編集されました',
    message: 'どちらの文章で続けますか？',
    mine: 'あなたの文章',
    theirs: 'もう一方の文章',
    keepMine: '自分の文章を使う',
    takeTheirs: 'こちらを使う',
  },
  changed: {
    title: '口コミが編集されました',
    before: '編集前（{{stars}}）：{{text}}',
    read: '新しい内容を確認しました',
  },
  send: {
    action: '{{language}}で送信',
    brief: '送信',
    update: '返信を更新',
    again: '再送信',
    obstacles: {
      deleted: 'この口コミはGoogleから削除されたため、返信できません。',
      unconfirmed:
        'Googleの応答を確認しています。数分かかることがありますが、この画面を離れても大丈夫です。',
      changed: '送信する前に、上の編集された口コミをご確認ください。',
      tooLong: 'Googleの文字数の上限を超えています。短くしてから送信してください。',
    },
    failures: {
      google_unavailable: 'Googleに接続できず、送信できませんでした。下書きは残っています。',
      google_refused:
        'Googleに受け付けられませんでした。お店のオーナー確認が済んでいるかご確認ください。下書きは残っています。',
      link_broken:
        'Googleとの連携が切れているため、送信できませんでした。再連携が必要です。下書きは残っています。',
    },
  },
  done: {
    sent: '返信を送信しました',
    updated: '返信を更新しました',
    deleted: '返信を削除しました',
  },
  published: {
    title: 'お店の返信',
    live: '公開中',
    edit: '返信を編集',
    editing: '公開中の返信を置き換えます。',
    unsent: '未送信の下書き',
    resume: 'この下書きで続ける',
    by: {
      you: 'あなたが送信',
      colleague: '{{email}} が送信',
      formerUser: 'Shopbellから送信',
      autopilot: '自動で送信',
      google: 'Google上で返信',
    },
  },
  removal: {
    title: 'この返信を削除しますか？',
    message: '返信はGoogleから消え、この口コミは未返信に戻ります。',
    confirm: '返信を削除する',
  },
  rejection: {
    title: 'Googleで不承認になりました',
    rewrite: '書き直す',
    instruction:
      'この返信はGoogleに承認されませんでした。{{reason}}その点を直して書き直してください。不承認のことには触れないでください。',
    reasons: {
      REPETITIVE: 'ほかの返信と似すぎていると判断されました。',
      ADVERTISING_AND_SOLICITATION: '宣伝や勧誘にあたると判断されました。',
      PERSONAL_INFO: '個人情報が含まれていると判断されました。',
      OFF_TOPIC: '口コミと関係のない内容だと判断されました。',
      FAKE_ENGAGEMENT: '虚偽のコンテンツだと判断されました。',
      MODERATION_ERROR: 'Googleの審査でエラーが起きました。再送信で解決する場合があります。',
      other: 'Googleのコンテンツポリシーに反すると判断されました。',
    },
  },
};

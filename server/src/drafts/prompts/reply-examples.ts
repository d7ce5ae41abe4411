import type { Example } from '../../integrations/ai/prompt';

// They differ in language, trade and opening, so that none becomes the model's habit.
export const replyExamples: Example[] = [
  {
    data: { review: { stars: 5, text: '花束がめっちゃ可愛かった！また頼みます' } },
    reminder: 'Reply to `review` in Japanese.',
    answer:
      '花束を気に入っていただき、とても嬉しく思います。{{name}}様のまたのご利用を心よりお待ちしております。',
  },
  {
    data: {
      review: { stars: 1, text: 'Pedí ayuda dos veces y nadie me atendió. No pienso volver.' },
    },
    reminder: 'Reply to `review` in Spanish.',
    answer:
      'Sentimos mucho que nadie le atendiera cuando pidió ayuda, {{name}}. No es el trato que queremos dar, y le agradecemos que nos lo haya contado.',
  },
  {
    data: { review: { stars: 3, text: '仕上がりは良かったけど、予約したのに30分待たされた。' } },
    reminder: 'Reply to `review` in Japanese.',
    answer:
      'ご予約いただいたのに長くお待たせし、申し訳ございませんでした。{{name}}様、率直なご意見をありがとうございます。',
  },
  {
    data: {
      review: {
        stars: 5,
        text: 'Best croissants in town! A lovely little bakery.',
      },
      toRecommend: ['rye bread'],
    },
    reminder:
      'Reply to `review` in English. End by inviting them to try the phrase in `toRecommend`.',
    answer:
      'Your words about our croissants made our day, {{name}}. Thank you, and do try our rye bread next time.',
  },
];

export const clinicExamples: Example[] = [
  {
    data: { review: { stars: 2, text: 'Criticised: waiting.' } },
    reminder: 'Reply to `review` in Japanese. This is a clinic.',
    answer:
      '{{name}}様、ご意見をありがとうございます。待ち時間についてのご指摘を重く受け止め、お詫び申し上げます。',
  },
  {
    data: { review: { stars: 5, text: 'Praised: quality, service.' } },
    reminder: 'Reply to `review` in Spanish. This is a clinic.',
    answer:
      'Gracias por sus amables palabras, {{name}}. Procuramos que todas las personas se sientan bien atendidas.',
  },
];

export const revisionExamples: Example[] = [
  {
    data: { draft: 'Danke, {{name}}! Schön, dass alles gepasst hat.' },
    reminder: 'Revise `draft` in German. It sounds too casual. Paraphrase it.',
    answer:
      'Wir danken Ihnen für Ihre Bewertung, {{name}}. Es freut uns, dass Sie zufrieden waren.',
  },
  {
    data: {
      draft:
        'Thank you so much for your review, {{name}}. We are very sorry that the music was too loud on the evening you came. We hope to see you again.',
    },
    reminder: 'Revise `draft` in English. Make it half as long.',
    answer: 'Thank you, {{name}}. We are sorry that the music was too loud.',
  },
  {
    data: {
      draft: 'Nos alegra que le gustara el corte. ¡Hasta pronto!',
      ownerRequest: '日曜日も開いていると伝えて',
    },
    reminder: 'Revise `draft` in Spanish. Make the change asked for in `ownerRequest`.',
    answer: 'Nos alegra que le gustara el corte. También abrimos los domingos. ¡Hasta pronto!',
  },
];

import type { Localized } from '@shopbell/shared/languages';

const en = {
  intro: 'It takes about a minute, and your answers are anonymous.',
  hints: {
    stars: 'Tap a star',
    single: 'Choose one',
    multi: 'Choose any',
    text: 'In your own words',
  },
  stars: (count: number) => `${count} out of 5`,
  send: 'Send my answers',
  thanks: 'Thank you',
  received: 'Your answers have reached us.',
  invitation:
    'Would you share your experience on Google too? An honest review helps other people choose.',
  review: 'Write a review on Google',
};

export const pageWording: Localized<typeof en> = {
  en,
  ja: {
    intro: '1分ほどで終わる、匿名のアンケートです。',
    hints: {
      stars: '星をタップしてください',
      single: '1つお選びください',
      multi: 'いくつでもお選びください',
      text: 'ご自由にお書きください',
    },
    stars: count => `5段階中${count}`,
    send: '回答を送信する',
    thanks: 'ありがとうございました',
    received: 'ご回答を受け付けました。',
    invitation:
      'よろしければ、Googleにも率直なご感想をお寄せください。お店を探している方の参考になります。',
    review: 'Googleに口コミを書く',
  },
  es: {
    intro: 'Solo lleva un minuto y tus respuestas son anónimas.',
    hints: {
      stars: 'Toca una estrella',
      single: 'Elige una opción',
      multi: 'Elige las que quieras',
      text: 'Con tus propias palabras',
    },
    stars: count => `${count} de 5`,
    send: 'Enviar mis respuestas',
    thanks: 'Muchas gracias',
    received: 'Hemos recibido tus respuestas.',
    invitation:
      '¿Quieres contar tu experiencia también en Google? Una reseña sincera ayuda a otras personas a elegir.',
    review: 'Escribir una reseña en Google',
  },
};

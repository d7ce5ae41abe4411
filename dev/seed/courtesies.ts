import type { GuestLanguage } from './story';

type Courtesy = Record<GuestLanguage, string>;

export const thanks: Courtesy[] = [
  {
    ja: 'ご来店いただき、ありがとうございました。',
    en: 'Thank you for coming in.',
    es: 'Gracias por tu visita.',
    fr: 'Merci de votre visite.',
    de: 'Vielen Dank für Ihren Besuch.',
    ko: '방문해 주셔서 감사합니다.',
    'zh-Hant': '感謝您的光臨。',
  },
  {
    ja: 'ご投稿ありがとうございます。',
    en: 'Thanks for taking the time to review us.',
    es: 'Gracias por dedicar un momento a valorarnos.',
    fr: 'Merci d’avoir pris le temps de laisser un avis.',
    de: 'Danke, dass Sie sich Zeit für eine Bewertung genommen haben.',
    ko: '소중한 리뷰 감사드립니다.',
    'zh-Hant': '謝謝您撥空留下評論。',
  },
  {
    ja: '数あるお店の中から当店をお選びいただき、ありがとうございます。',
    en: 'Thank you for choosing us.',
    es: 'Muchas gracias por elegirnos.',
    fr: 'Merci de nous avoir choisis.',
    de: 'Danke, dass Sie sich für uns entschieden haben.',
    ko: '저희 가게를 찾아 주셔서 고맙습니다.',
    'zh-Hant': '謝謝您選擇本店。',
  },
  {
    ja: '評価をお寄せいただき、誠にありがとうございます。',
    en: 'We really appreciate your feedback.',
    es: 'Te agradecemos mucho tu valoración.',
    fr: 'Un grand merci pour votre retour.',
    de: 'Herzlichen Dank für Ihre Rückmeldung.',
    ko: '평가를 남겨 주셔서 진심으로 감사합니다.',
    'zh-Hant': '非常感謝您的回饋。',
  },
];

export const farewells: Courtesy[] = [
  {
    ja: 'またのお越しを心よりお待ちしております。',
    en: 'We hope to see you again soon.',
    es: '¡Esperamos verte pronto!',
    fr: 'Nous espérons vous revoir bientôt.',
    de: 'Wir freuen uns auf ein Wiedersehen.',
    ko: '다음에 또 뵙기를 기대하겠습니다.',
    'zh-Hant': '期待再次為您服務。',
  },
  {
    ja: 'お近くにお越しの際は、ぜひまたお立ち寄りください。',
    en: 'Do drop by next time you are in the area.',
    es: 'Pásate cuando vuelvas por el barrio.',
    fr: 'Repassez nous voir quand vous serez dans le quartier.',
    de: 'Schauen Sie gern wieder vorbei, wenn Sie in der Nähe sind.',
    ko: '근처에 오시면 또 들러 주세요.',
    'zh-Hant': '下次來到附近，歡迎再來坐坐。',
  },
  {
    ja: 'スタッフ一同、またお会いできる日を楽しみにしております。',
    en: 'The whole team looks forward to your next visit.',
    es: 'Todo el equipo te espera con ganas.',
    fr: 'Toute l’équipe se réjouit de votre prochaine visite.',
    de: 'Das ganze Team freut sich auf Ihren nächsten Besuch.',
    ko: '직원 모두 다음 방문을 기다리고 있겠습니다.',
    'zh-Hant': '全體同仁期待您再度光臨。',
  },
];

import type { WrittenReview } from './story';

export type ArrivalKind = 'praise' | 'mixed' | 'complaint' | 'rating';

/** What "Add a review" posts, in turn. Each fits any trade. */
export const arrivals: Record<ArrivalKind, WrittenReview[]> = {
  praise: [
    {
      author: 'Tobias Lang',
      stars: 5,
      lang: 'de',
      praised: ['quality', 'price'],
      translations: {
        de: 'Hier stimmt einfach alles: tolle Qualität zu einem fairen Preis. Wir kommen wieder.',
        en: 'Everything is just right here: great quality at a fair price. We will be back.',
        es: 'Aquí todo está bien: gran calidad a un precio justo. Volveremos.',
        ja: '何もかも申し分ありません。質が高く、値段も適正です。また来ます。',
      },
    },
    {
      author: '松田 さくら',
      stars: 5,
      lang: 'ja',
      praised: ['service'],
      translations: {
        ja: '母を連れて行きました。足の悪い母にもやさしく対応してくださり、感謝しています。',
        en: 'I took my mother, who has trouble walking, and I am grateful for how kind they were to her.',
        es: 'Llevé a mi madre, que camina con dificultad, y agradezco lo amables que fueron con ella.',
      },
    },
    {
      author: 'Margaux D.',
      stars: 4,
      lang: 'fr',
      praised: ['service', 'atmosphere'],
      translations: {
        fr: 'Quelle belle découverte ! Un lieu chaleureux et une équipe aux petits soins.',
        en: 'What a lovely find! A warm place and a team that looks after you.',
        es: '¡Qué gran descubrimiento! Un sitio acogedor y un equipo muy atento.',
        ja: '素敵なお店を見つけました！温かい雰囲気で、スタッフの気配りも行き届いています。',
      },
    },
  ],
  mixed: [
    {
      author: 'Elena Prieto',
      stars: 3,
      lang: 'es',
      praised: ['service'],
      criticised: ['waiting'],
      complaint: {
        es: 'Casi media hora de espera',
        en: 'A wait of almost half an hour',
        ja: '30分近く待たされた',
      },
      translations: {
        es: 'El trato fue muy bueno, aunque tuvimos que esperar casi media hora.',
        en: 'We were treated very well, although we had to wait almost half an hour.',
        ja: '対応はとてもよかったのですが、30分近く待ちました。',
      },
    },
    {
      author: '周子晴',
      stars: 4,
      lang: 'zh-Hant',
      praised: ['quality'],
      criticised: ['location'],
      translations: {
        'zh-Hant': '整體品質很好，只是招牌太小，找了一陣子才找到。',
        en: 'Very good quality overall, though the sign is small and it took a while to find.',
        es: 'Muy buena calidad en general, aunque el cartel es pequeño y nos costó encontrarlo.',
        ja: '全体的に質は高いです。ただ看板が小さく、見つけるのに少し時間がかかりました。',
      },
    },
  ],
  complaint: [
    {
      author: 'Greg Holloway',
      stars: 1,
      lang: 'en',
      criticised: ['service', 'price'],
      complaint: {
        en: 'Charged twice, then brushed off',
        ja: '二重に請求され、対応もそっけなかった',
        es: 'Un cobro duplicado y una mala respuesta',
      },
      translations: {
        en: 'I was charged twice, and when I pointed it out the person at the till just shrugged.',
        ja: '二重に請求され、指摘してもレジの人は肩をすくめるだけでした。',
        es: 'Me cobraron dos veces y, cuando lo dije, en caja se encogieron de hombros.',
      },
    },
    {
      author: '한유진',
      stars: 2,
      lang: 'ko',
      criticised: ['cleanliness'],
      complaint: {
        en: 'The toilet was dirty',
        ja: 'トイレが汚れていた',
        es: 'El baño estaba sucio',
      },
      translations: {
        ko: '기대하고 갔는데 화장실이 너무 지저분해서 실망했습니다.',
        en: 'I had high hopes, but the toilet was so dirty that I left disappointed.',
        ja: '期待して行きましたが、トイレがとても汚れていてがっかりしました。',
        es: 'Iba con ilusión, pero el baño estaba tan sucio que fue una decepción.',
      },
    },
  ],
  rating: [
    { author: 'Sam Okafor', stars: 5 },
    { author: 'Riku', stars: 4 },
  ],
};

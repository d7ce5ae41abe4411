import type { Subject } from '../story';

export const praise: Subject[] = [
  {
    topic: 'quality',
    remarks: [
      {
        es: 'El mejor flat white que he tomado en Madrid.',
        en: 'The best flat white I have had in Madrid.',
        ja: 'マドリードで飲んだ中で一番のフラットホワイトです。',
        fr: 'Le meilleur flat white que j’ai bu à Madrid.',
      },
      {
        es: 'Cambian el café de filtro cada semana y siempre aciertan.',
        en: 'The filter coffee changes weekly and is always a good pick.',
        ja: 'ドリップの豆は週替わりで、いつも外れがありません。',
      },
      {
        es: 'El espresso es tan bueno que me llevé un paquete de grano.',
        en: 'The espresso was so good that I took a bag of beans home.',
        ja: 'エスプレッソがおいしくて、豆を一袋買って帰りました。',
      },
    ],
    answer: {
      es: 'Tostamos nuestro café de especialidad cada lunes, así que nos alegra mucho leerte.',
      en: 'We roast our speciality coffee every Monday, so this made our day.',
      fr: 'Nous torréfions notre café de spécialité chaque lundi, cela nous fait très plaisir.',
      ja: '毎週月曜に焙煎しているコーヒーを気に入っていただけて光栄です。',
    },
  },
  {
    topic: 'quality',
    remarks: [
      {
        es: 'La tarta de queso, cremosa por dentro, está de escándalo.',
        en: 'The cheesecake, molten in the middle, is outrageously good.',
        ja: '中がとろとろのチーズケーキが絶品です。',
        fr: 'Le gâteau au fromage, fondant à cœur, est à tomber.',
      },
      {
        es: 'La tostada con tomate lleva pan de masa madre de verdad.',
        en: 'The tomato toast comes on real sourdough.',
        ja: 'トマトのトーストは本格的な天然酵母のパンです。',
      },
      {
        es: 'Los rollos de canela salen calientes del horno a media mañana.',
        en: 'The cinnamon rolls come warm from the oven mid-morning.',
        ja: '午前中は焼きたてのシナモンロールが食べられます。',
      },
    ],
    answer: {
      es: 'Lo horneamos todo aquí, del pan a la tarta de queso casera.',
      en: 'We bake everything here, from the bread to the homemade cheesecake.',
      fr: 'Tout est cuit sur place, du pain aux gâteaux.',
      ja: 'パンもケーキも、すべて店内で焼いております。',
    },
  },
  {
    topic: 'atmosphere',
    remarks: [
      {
        es: 'La terraza es una gozada con el sol de la mañana.',
        en: 'The terrace is a joy in the morning sun.',
        ja: '朝日の当たるテラス席が最高です。',
        fr: 'La terrasse est un bonheur au soleil du matin.',
      },
      {
        es: 'Mucha luz, plantas y la música al volumen justo para leer.',
        en: 'Lots of light, plants, and music quiet enough to read to.',
        ja: '明るく緑が多く、音楽も読書にちょうどよい音量です。',
      },
    ],
    answer: {
      es: 'Queríamos un rincón donde apeteciera quedarse, y nos encanta que lo sientas así.',
      en: 'We wanted a corner where people like to linger, and we are glad you did.',
      fr: 'Nous voulions un endroit où l’on aime s’attarder, ravis que ce soit le cas.',
      ja: 'ゆっくりくつろいでいただけたようで、うれしく思います。',
    },
  },
];

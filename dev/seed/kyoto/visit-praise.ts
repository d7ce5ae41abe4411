import type { Subject } from '../story';

export const visitPraise: Subject[] = [
  {
    topic: 'service',
    remarks: [
      {
        ja: '券売機で迷っていたら、店員さんが丁寧に教えてくれました。',
        en: 'The staff patiently walked us through the ticket machine.',
        es: 'Nos explicaron con mucha paciencia cómo usar la máquina de tiques.',
        fr: 'Le personnel nous a patiemment expliqué le distributeur de tickets.',
        'zh-Hant': '店員很有耐心地教我們使用點餐機。',
      },
      {
        ja: '子ども用の器と椅子をすぐに用意してくださいました。',
        en: 'They brought a small bowl and a high chair for our toddler without being asked.',
        es: 'Trajeron un cuenco pequeño y una trona para el niño sin pedirlo.',
        ko: '아이 그릇과 의자를 먼저 챙겨 주셨어요.',
      },
      {
        ja: '帰り際に大将が笑顔で見送ってくれました。',
        en: 'The chef saw us off with a big smile.',
        es: 'El cocinero nos despidió con una gran sonrisa.',
        de: 'Der Koch hat uns mit einem breiten Lächeln verabschiedet.',
      },
    ],
    answer: {
      ja: '温かいお言葉は、スタッフにも伝えさせていただきます。',
      en: 'We will pass your kind words on to the team.',
      es: 'Le haremos llegar tus palabras al equipo.',
      fr: 'Nous transmettrons vos gentils mots à l’équipe.',
      de: 'Ihre freundlichen Worte geben wir gern an das Team weiter.',
      ko: '따뜻한 말씀은 직원들에게 꼭 전하겠습니다.',
      'zh-Hant': '我們會把您的鼓勵轉達給同仁。',
    },
  },
  {
    topic: 'atmosphere',
    remarks: [
      {
        ja: '町家を改装した店内は落ち着いていて、坪庭も素敵です。',
        en: 'It is in a calm old townhouse with a tiny garden.',
        es: 'Está en una casa tradicional muy tranquila, con un jardín diminuto.',
        fr: 'Une maison ancienne très paisible, avec un minuscule jardin.',
        'zh-Hant': '老町家改建的店面很有氣氛，還有個小庭院。',
        de: 'Ein ruhiges altes Stadthaus mit einem winzigen Garten.',
      },
      {
        ja: 'カウンター中心で、一人でも入りやすい雰囲気。',
        en: 'Mostly counter seats, so it is a comfortable place to eat alone.',
        es: 'Casi todo es barra, así que se come muy a gusto a solas.',
        ko: '카운터석 위주라 혼밥하기에도 편해요.',
      },
    ],
    answer: {
      ja: '築90年の町家で、ゆっくりお過ごしいただけたなら幸いです。',
      en: 'We are glad you felt at home in our ninety-year-old house.',
      es: 'Nos alegra que estuvieras a gusto en nuestra casa de noventa años.',
      fr: 'Nous sommes heureux que notre vieille maison vous ait plu.',
      de: 'Schön, dass Sie sich in unserem alten Haus wohlgefühlt haben.',
      ko: '90년 된 가옥에서 편안히 머무셨다니 다행입니다.',
      'zh-Hant': '很高興您在這棟九十年的老屋裡度過愉快的時光。',
    },
  },
  {
    topic: 'price',
    remarks: [
      {
        ja: 'ランチセットはこの内容ならかなりお得だと思います。',
        en: 'The lunch set is a bargain for what you get.',
        es: 'El menú de mediodía sale muy bien de precio.',
        ko: '런치 세트 가성비가 정말 좋습니다.',
        fr: 'La formule du midi est d’un excellent rapport qualité-prix.',
      },
      {
        ja: '観光地のそばなのに良心的な値段です。',
        en: 'Honest prices for somewhere so close to the sights.',
        es: 'Precios honestos para estar tan cerca de la zona turística.',
        'zh-Hant': '雖然在觀光區附近，價格卻很實在。',
      },
    ],
    answer: {
      ja: 'これからも気軽に通っていただける店でありたいと思います。',
      en: 'We want to stay a place where people can eat every week.',
      es: 'Queremos seguir siendo un sitio al que se pueda venir cada semana.',
      fr: 'Nous tenons à rester une adresse accessible à tous.',
      ko: '앞으로도 부담 없이 찾으실 수 있는 가게가 되겠습니다.',
      'zh-Hant': '我們會繼續做一間讓人能輕鬆常來的店。',
    },
  },
  {
    topic: 'waiting',
    remarks: [
      {
        ja: '並んでいましたが回転が速く、10分ほどで入れました。',
        en: 'There was a queue, but it moved fast and we were seated in ten minutes.',
        es: 'Había cola, pero avanzó rápido y en diez minutos estábamos sentados.',
        'zh-Hant': '雖然要排隊，但翻桌很快，十分鐘就入座了。',
        de: 'Es gab eine Schlange, aber nach zehn Minuten saßen wir schon.',
      },
      {
        ja: '注文から提供までが早く、昼休みでも助かります。',
        en: 'Food arrives within minutes, which is ideal on a lunch break.',
        es: 'Sirven en pocos minutos, ideal si vas con prisa.',
      },
    ],
    answer: {
      ja: '熱々の一杯を少しでも早くお出しできるよう、今後も努めてまいります。',
      en: 'We do our best to get a hot bowl to everyone quickly.',
      es: 'Hacemos lo posible por servir rápido y bien caliente.',
      de: 'Wir geben unser Bestes, damit niemand lange warten muss.',
      'zh-Hant': '我們會繼續努力，盡快送上熱騰騰的拉麵。',
    },
  },
];

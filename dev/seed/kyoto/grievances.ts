import type { Grievance } from '../story';

export const grievances: Grievance[] = [
  {
    topic: 'waiting',
    reason: {
      ja: '入店までの待ち時間が長かった',
      en: 'A long wait to get in',
      es: 'Una larga espera para entrar',
    },
    remarks: [
      {
        ja: '外で50分待ち、その間に案内が一度もありませんでした。',
        en: 'We stood outside for fifty minutes and nobody told us how long it would be.',
        es: 'Esperamos cincuenta minutos fuera sin que nadie nos dijera nada.',
        ko: '밖에서 50분을 기다렸는데 아무 안내도 없었어요.',
        de: 'Wir standen fünfzig Minuten draußen, ohne jede Auskunft.',
      },
      {
        ja: '週末の行列は長すぎるので、整理券がほしいです。',
        en: 'The weekend queue is far too long and needs a ticket system.',
        es: 'La cola del fin de semana es larguísima; deberían dar número.',
        fr: 'La file d’attente du week-end est bien trop longue.',
        'zh-Hant': '週末排隊排太久了，希望能發號碼牌。',
      },
      {
        ja: '空席があるのに、なかなか案内してもらえませんでした。',
        en: 'We were kept waiting even though there were empty seats.',
        es: 'Nos hicieron esperar aunque había sitios libres.',
      },
    ],
    answer: {
      ja: '長くお待たせしてしまい、申し訳ございません。ご案内の方法を見直します。',
      en: 'We are sorry about the long wait and are rethinking how we manage the queue.',
      es: 'Sentimos la espera; estamos revisando cómo organizamos la cola.',
      fr: 'Nous sommes désolés pour cette attente et revoyons notre organisation.',
      de: 'Die lange Wartezeit tut uns leid; wir überdenken unseren Ablauf.',
      ko: '오래 기다리시게 해서 죄송합니다. 대기 안내 방법을 개선하겠습니다.',
      'zh-Hant': '很抱歉讓您久等，我們會檢討候位的方式。',
    },
  },
  {
    topic: 'quality',
    reason: {
      ja: 'ラーメンの仕上がりに不満',
      en: 'The ramen was not made well',
      es: 'El ramen no estaba bien preparado',
    },
    remarks: [
      {
        ja: 'この日はスープがぬるく、麺ものびていました。',
        en: 'That day the soup was lukewarm and the noodles were overcooked.',
        es: 'Ese día el caldo llegó tibio y los fideos, pasados.',
        fr: 'Ce jour-là, le bouillon était tiède et les nouilles trop cuites.',
      },
      {
        ja: '私には塩辛すぎて、食べきれませんでした。',
        en: 'It was too salty for me and I couldn’t finish it.',
        es: 'Estaba demasiado salado y no pude terminarlo.',
        ko: '제 입에는 너무 짜서 다 못 먹었습니다.',
        'zh-Hant': '對我來說太鹹了，沒辦法吃完。',
      },
    ],
    answer: {
      ja: 'ご満足いただける一杯をお出しできず、申し訳ございません。仕上げの確認を徹底いたします。',
      en: 'We are sorry that your bowl fell short, and we have raised it with the kitchen.',
      es: 'Sentimos que tu plato no estuviera a la altura; ya lo hemos hablado en cocina.',
      fr: 'Nous regrettons que votre bol n’ait pas été à la hauteur et en avons parlé en cuisine.',
      ko: '만족스러운 한 그릇을 드리지 못해 죄송합니다. 조리 과정을 다시 점검하겠습니다.',
      'zh-Hant': '很抱歉這碗麵沒能讓您滿意，我們已向廚房反映。',
    },
  },
  {
    topic: 'facilities',
    reason: {
      ja: '店の設備が不便だった',
      en: 'The shop’s facilities were inconvenient',
      es: 'El local resultó incómodo',
    },
    remarks: [
      {
        ja: '支払いが現金のみなのは不便です。',
        en: 'It is cash only, which is a nuisance.',
        es: 'Solo aceptan efectivo, lo que es un fastidio.',
        de: 'Leider kann man nur bar bezahlen.',
        ko: '현금 결제만 가능해서 불편했어요.',
      },
      {
        ja: '席が狭く、荷物の置き場に困りました。',
        en: 'The seats are cramped and there is nowhere to put a bag.',
        es: 'Los asientos son estrechos y no hay dónde dejar el bolso.',
        'zh-Hant': '座位很擠，也沒有地方放行李。',
      },
    ],
    answer: {
      ja: 'ご不便をおかけして申し訳ございません。改善を検討してまいります。',
      en: 'We are sorry for the inconvenience and are looking at what we can change.',
      es: 'Perdona las molestias; estamos viendo cómo mejorarlo.',
      de: 'Bitte entschuldigen Sie die Umstände; wir suchen nach einer Lösung.',
      ko: '불편을 드려 죄송합니다. 개선 방법을 찾아보겠습니다.',
      'zh-Hant': '造成您的不便，我們深感抱歉，會研究如何改善。',
    },
  },
  {
    topic: 'service',
    reason: { ja: '退店を急かされた', en: 'The guest felt rushed', es: 'Le metieron prisa' },
    remarks: [
      {
        ja: '食べ終わる前に器を下げられ、急かされているようでした。',
        en: 'My bowl was cleared before I had finished, and I felt rushed.',
        es: 'Me retiraron el cuenco antes de terminar y sentí que me echaban.',
        fr: 'On m’a retiré mon bol avant que j’aie fini.',
      },
    ],
    answer: {
      ja: '落ち着いてお食事いただけず、申し訳ございません。接客を改めてまいります。',
      en: 'Nobody should feel hurried at our counter, and we apologise.',
      es: 'Nadie debería comer con prisas en nuestra barra; te pedimos disculpas.',
      fr: 'Personne ne devrait se sentir pressé chez nous, veuillez nous en excuser.',
    },
  },
  {
    topic: 'cleanliness',
    reason: {
      ja: 'カウンターが汚れていた',
      en: 'The counter was dirty',
      es: 'La barra estaba sucia',
    },
    remarks: [
      {
        ja: 'カウンターと調味料の瓶がべたついていたのが残念。',
        en: 'The counter and the sauce bottles were sticky.',
        es: 'La barra y los botes de salsa estaban pegajosos.',
      },
    ],
    answer: {
      ja: '清掃が行き届かず、申し訳ございません。お席ごとの拭き上げを徹底いたします。',
      en: 'We are sorry about that, and now wipe everything down between guests.',
      es: 'Lo sentimos mucho; ahora lo limpiamos todo entre un cliente y otro.',
    },
  },
];

import type { Past } from '../story';

export const waiting: Past['waiting'] = [
  {
    author: 'Camille R.',
    stars: 4,
    hoursAgo: 2,
    lang: 'fr',
    praised: ['quality', 'service'],
    translations: {
      fr: 'Un bouillon plein de goût et un accueil adorable. Mention spéciale pour les gyozas !',
      ja: '味わい深いスープと、とても感じのよい接客でした。特に餃子がおすすめです！',
      en: 'A broth full of flavour and a lovely welcome. Special mention for the gyoza!',
      es: 'Un caldo lleno de sabor y un trato encantador. ¡Mención especial para las gyozas!',
    },
    draft: {
      fr: 'Merci, Camille ! Quel plaisir de savoir que le bouillon et l’accueil vous ont plu. Votre mention pour nos gyozas maison va faire des heureux en cuisine. À bientôt à Kyoto !',
      en: 'Thank you, Camille! What a pleasure to know that you liked the broth and the welcome. Your mention of our homemade gyoza will delight the kitchen. See you soon in Kyoto!',
      es: '¡Gracias, Camille! Qué alegría saber que te gustaron el caldo y el trato. Tu mención a nuestras gyozas caseras va a hacer feliz a la cocina. ¡Hasta pronto en Kioto!',
      ja: 'Camille様、ありがとうございます！スープと接客を気に入っていただけてうれしいです。自家製餃子へのお言葉には、厨房の皆も喜びます。また京都でお会いしましょう！',
    },
  },
  {
    author: 'K. Mori',
    stars: 2,
    hoursAgo: 5,
    lang: 'ja',
    praised: ['quality'],
    criticised: ['waiting', 'service'],
    complaint: {
      ja: '注文を忘れられ、35分待たされた',
      en: 'A forgotten order and a 35-minute wait',
      es: 'Un pedido olvidado y 35 minutos de espera',
    },
    translations: {
      ja: 'ラーメンはおいしかったのですが、注文を忘れられて35分待ちました。一言ほしかったです。',
      en: 'The ramen was good, but they forgot my order and I waited 35 minutes. A word of apology would have been nice.',
      es: 'El ramen estaba bueno, pero olvidaron mi pedido y esperé 35 minutos. Habría agradecido una disculpa.',
    },
    draft: {
      ja: 'Mori様、ご注文を失念して35分もお待たせしたうえ、お詫びの一言もなく、誠に申し訳ございませんでした。それでもラーメンをおいしいと言ってくださったことに感謝いたします。ご指摘はスタッフ全員で重く受け止めております。',
      en: 'Dear Mori, we are truly sorry that we forgot your order, kept you waiting 35 minutes and did not even apologise. Thank you for still saying that the ramen was good. All of us take this seriously.',
      es: 'Mori, sentimos de veras haber olvidado tu pedido, haberte hecho esperar 35 minutos y no habernos disculpado. Gracias por decir, aun así, que el ramen estaba bueno. Todo el equipo se lo toma muy en serio.',
    },
  },
  {
    author: 'Jiwoo',
    stars: 5,
    hoursAgo: 26,
    lang: 'ko',
    praised: ['quality'],
    translations: {
      ko: '국물이 깊고 면도 쫄깃해요. 교토에 오면 꼭 다시 들를게요!',
      ja: 'スープに深みがあり、麺ももちもちです。京都に来たら必ずまた寄ります！',
      en: 'Deep broth and springy noodles. I will definitely be back next time I am in Kyoto!',
      es: 'Caldo profundo y fideos con muy buena textura. ¡Volveré seguro cuando pase por Kioto!',
    },
    draft: {
      ko: 'Jiwoo님, 국물과 면을 맛있게 드셨다니 정말 기쁩니다. 매일 아침 가게에서 뽑는 자가제면이라 더욱 힘이 나네요. 다음 교토 여행 때도 기다리고 있겠습니다!',
      en: 'Jiwoo, we are so glad that you enjoyed the broth and the noodles. We cut our house-made noodles every morning, so this means all the more. We will be waiting on your next trip to Kyoto!',
      es: 'Jiwoo, nos alegra mucho que disfrutaras del caldo y los fideos. Hacemos nuestros fideos artesanos cada mañana, así que nos anima aún más. ¡Te esperamos en tu próximo viaje a Kioto!',
      ja: 'Jiwoo様、スープと麺をおいしく召し上がっていただけて、とてもうれしいです。毎朝店で打つ自家製麺ですので、いっそう励みになります。次の京都旅行でもお待ちしております！',
    },
  },
  {
    author: 'Hannah Brooks',
    stars: 5,
    hoursAgo: 41,
    lang: 'en',
    praised: ['quality', 'atmosphere'],
    translations: {
      en: 'We ducked in to escape the rain and had the best meal of our trip. Beautiful little room, and the noodles are made right there.',
      ja: '雨宿りのつもりで入ったら、旅で一番の食事になりました。小さくて素敵な店内で、麺もその場で作っています。',
      es: 'Entramos para refugiarnos de la lluvia y fue la mejor comida del viaje. Un local pequeño y precioso, y hacen los fideos allí mismo.',
    },
    draft: {
      en: 'We owe the rain a thank-you, Hannah! The best meal of a whole trip is high praise, and we are so glad that you liked the room and our house-made noodles. Come back any time, whatever the weather.',
      es: '¡Habrá que darle las gracias a la lluvia, Hannah! Ser la mejor comida de todo un viaje es un gran elogio, y nos alegra que te gustaran el local y nuestros fideos artesanos. Vuelve cuando quieras, haga el tiempo que haga.',
      ja: 'Hannah様、雨に感謝しなくてはいけませんね！旅で一番の食事とは、何よりのお言葉です。店内も自家製麺も気に入っていただけてうれしいです。どんなお天気でも、またお越しください。',
    },
  },
  { author: 'Daniel P.', stars: 5, hoursAgo: 75 },
];

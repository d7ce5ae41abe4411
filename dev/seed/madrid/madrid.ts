import { testLogins } from '../../stand-in/test-logins';
import { anyShop } from '../any-shop';
import type { ShopStory } from '../story';
import { praise } from './praise';
import { profile } from './profile';

export const madrid: ShopStory = {
  email: testLogins.madrid.email,
  shop: {
    name: 'Café Almendro',
    industry: 'cafe',
    language: 'es',
    timeZone: 'Europe/Madrid',
    currency: 'EUR',
  },
  phone: '915 55 01 42',
  profile,
  linkedDaysAgo: 130,
  keywords: [
    {
      text: 'café de especialidad',
      spellings: [
        { lang: 'en', text: 'speciality coffee' },
        { lang: 'fr', text: 'café de spécialité' },
        { lang: 'ja', text: 'スペシャルティコーヒー' },
      ],
    },
    {
      text: 'tarta de queso casera',
      spellings: [
        { lang: 'en', text: 'homemade cheesecake' },
        { lang: 'ja', text: '自家製チーズケーキ' },
      ],
    },
    {
      text: 'brunch en La Latina',
      spellings: [
        { lang: 'en', text: 'brunch in La Latina' },
        { lang: 'ja', text: 'ラ・ラティーナのブランチ' },
      ],
    },
  ],
  dailyViews: 190,
  searchTerms: [
    'cafetería',
    'café de especialidad madrid',
    'brunch la latina',
    'café almendro',
    'coffee near me',
    'tarta de queso',
    'desayunos con terraza',
  ],
  phrasebook: {
    ...anyShop,
    languages: [
      ['es', 72],
      ['en', 21],
      ['fr', 6],
      ['ja', 1],
    ],
    praise: [...praise, ...anyShop.praise],
  },
  reviewCount: 180,
  waiting: [
    {
      author: 'Oliver Grant',
      stars: 5,
      hoursAgo: 3,
      lang: 'en',
      praised: ['quality'],
      translations: {
        en: 'Came for one coffee before the Rastro and stayed for two slices of cheesecake. No regrets.',
        es: 'Vine a por un café antes del Rastro y acabé con dos porciones de tarta de queso. No me arrepiento.',
        ja: '蚤の市の前にコーヒー一杯のつもりが、チーズケーキを二切れも食べてしまいました。後悔はありません。',
      },
      draft: {
        en: 'Two slices is the right number, Oliver! We are delighted that our homemade cheesecake was worth the delay. Drop in again on your next Rastro morning.',
        es: '¡Dos porciones es la cantidad justa, Oliver! Nos encanta que nuestra tarta de queso casera mereciera el retraso. Pásate en tu próxima mañana de Rastro.',
        ja: 'Oliver様、二切れで正解です！自家製チーズケーキが寄り道に値したなら何よりです。次に蚤の市へお出かけの朝も、ぜひお立ち寄りください。',
      },
    },
    {
      author: 'Rocío Benítez',
      stars: 3,
      hoursAgo: 20,
      lang: 'es',
      praised: ['quality'],
      criticised: ['waiting'],
      complaint: {
        es: 'Las tostadas tardaron media hora',
        en: 'The toast took half an hour',
        ja: 'トーストの提供に30分かかった',
      },
      translations: {
        es: 'El café, buenísimo, pero las tostadas tardaron media hora y llegaron frías.',
        en: 'The coffee was great, but the toast took half an hour and arrived cold.',
        ja: 'コーヒーはとてもおいしかったのですが、トーストは30分かかり、冷めていました。',
      },
      draft: {
        es: 'Sentimos mucho lo de las tostadas, Rocío. Media hora es demasiado, y nunca deberían llegar frías. Gracias por contárnoslo y por tus palabras sobre el café.',
        en: 'We are very sorry about the toast, Rocío. Half an hour is too long, and it should never arrive cold. Thank you for telling us, and for your kind words about the coffee.',
        ja: 'Rocío様、トーストの件は誠に申し訳ございません。30分は長すぎますし、冷めた状態でお出しすべきではありませんでした。お知らせくださったこと、コーヒーへのお言葉に感謝いたします。',
      },
    },
    {
      author: 'Andrés M.',
      stars: 5,
      hoursAgo: 44,
      lang: 'es',
      praised: ['service', 'atmosphere'],
      translations: {
        es: 'Mi sitio de cada mañana. Siempre tienen una sonrisa y un cuenco de agua para mi perra.',
        en: 'My spot every morning. They always have a smile, and a bowl of water for my dog.',
        ja: '毎朝通っています。いつも笑顔で、愛犬にも水を出してくれます。',
      },
      draft: {
        es: '¡Las mañanas no serían lo mismo sin vosotros dos, Andrés! Aquí seguirán esperándoos tu café de especialidad y su cuenco de agua.',
        en: 'Mornings would not be the same without the two of you, Andrés! Your speciality coffee and her bowl of water will be here waiting.',
        ja: 'Andrés様とワンちゃんのいない朝は考えられません！スペシャルティコーヒーとお水をご用意して、これからもお待ちしております。',
      },
    },
  ],
};

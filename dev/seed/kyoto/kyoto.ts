import { testLogins } from '../../stand-in/test-logins';
import type { ShopStory } from '../story';
import { foodPraise } from './food-praise';
import { grievances } from './grievances';
import { profile } from './profile';
import { visitPraise } from './visit-praise';
import { waiting } from './waiting';

export const kyoto: ShopStory = {
  email: testLogins.kyoto.email,
  shop: {
    name: 'Menya Tsubaki',
    industry: 'restaurant',
    language: 'ja',
    timeZone: 'Asia/Tokyo',
    currency: 'JPY',
  },
  phone: '075-555-0142',
  profile,
  linkedDaysAgo: 220,
  keywords: [
    {
      text: '自家製餃子',
      spellings: [
        { lang: 'en', text: 'homemade gyoza' },
        { lang: 'es', text: 'gyozas caseras' },
        { lang: 'fr', text: 'gyozas maison' },
        { lang: 'ko', text: '수제 교자' },
        { lang: 'zh-Hant', text: '手工煎餃' },
      ],
    },
    {
      text: '鶏白湯ラーメン',
      spellings: [
        { lang: 'en', text: 'chicken paitan ramen' },
        { lang: 'es', text: 'ramen paitan de pollo' },
        { lang: 'fr', text: 'ramen paitan au poulet' },
        { lang: 'ko', text: '토리파이탄 라멘' },
        { lang: 'zh-Hant', text: '雞白湯拉麵' },
      ],
    },
    {
      text: '自家製麺',
      spellings: [
        { lang: 'en', text: 'house-made noodles' },
        { lang: 'es', text: 'fideos artesanos' },
        { lang: 'fr', text: 'nouilles faites maison' },
        { lang: 'ko', text: '자가제면' },
        { lang: 'zh-Hant', text: '自製麵條' },
      ],
    },
    { text: '烏丸御池 ランチ', spellings: [], usedInReplies: false },
  ],
  dailyViews: 420,
  searchTerms: [
    'ラーメン',
    '京都 ラーメン',
    'ramen near me',
    'menya tsubaki',
    '烏丸御池 ランチ',
    '鶏白湯',
    'kyoto ramen',
    '餃子',
    '교토 라멘',
    'vegetarian ramen kyoto',
  ],
  phrasebook: {
    languages: [
      ['ja', 54],
      ['en', 21],
      ['zh-Hant', 8],
      ['ko', 7],
      ['fr', 4],
      ['es', 4],
      ['de', 2],
    ],
    occasions: [
      {
        ja: '二条城の帰りに立ち寄りました。',
        en: 'Stopped in after visiting Nijo Castle.',
        es: 'Paramos aquí después de ver el castillo de Nijo.',
        fr: 'Une halte après la visite du château de Nijo.',
        'zh-Hant': '逛完二條城順道過來。',
      },
      {
        ja: 'ホテルの方にすすめられて訪問。',
        en: 'Our hotel recommended this place.',
        es: 'Nos lo recomendaron en el hotel.',
        ko: '호텔 직원 추천으로 방문했습니다.',
        de: 'Ein Tipp aus unserem Hotel.',
      },
      {
        ja: '平日のお昼に伺いました。',
        en: 'Came for a weekday lunch.',
        es: 'Fuimos a comer entre semana.',
        'zh-Hant': '平日中午來用餐。',
      },
      {
        ja: '仕事帰りに同僚と。',
        en: 'Went with colleagues after work.',
        es: 'Fui con unos compañeros al salir del trabajo.',
      },
      {
        ja: '今回で三回目です。',
        en: 'This was my third visit.',
        es: 'Es la tercera vez que vengo.',
        ko: '이번이 세 번째 방문이에요.',
      },
      {
        ja: '散歩中にたまたま見つけたお店。',
        en: 'Found it by chance while out walking.',
        es: 'Lo encontramos por casualidad paseando.',
        fr: 'Trouvé par hasard en nous promenant.',
        de: 'Beim Spazieren zufällig entdeckt.',
      },
      {
        ja: '前から気になっていて、ようやく行けました。',
        en: 'Had been meaning to try it for ages.',
        es: 'Llevaba tiempo queriendo probarlo.',
      },
    ],
    praise: [...foodPraise, ...visitPraise],
    grievances,
  },
  reviewCount: 635,
  waiting,
};

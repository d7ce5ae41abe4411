import type { ShopStory } from '../story';

export const profile: ShopStory['profile'] = {
  listing: {
    description: '京都・中京区の鶏白湯ラーメン店です。',
    hours: [1, 2, 4, 5, 6, 7].flatMap(weekday => [
      { weekday, open: '11:00', close: '15:00' },
      { weekday, open: '18:00', close: weekday === 5 || weekday === 6 ? '01:00' : '22:00' },
    ]),
  },
  menu: [
    { name: '鶏白湯ラーメン', price: 980, description: '丸鶏を8時間炊いたスープと自家製麺' },
    { name: '味玉鶏白湯ラーメン', price: 1100 },
    { name: '醤油ラーメン', price: 900, description: '京都の醤油と九条ねぎ' },
    { name: '自家製餃子', price: 450, description: '6個' },
    { name: 'チャーシュー丼', price: 400 },
  ],
};

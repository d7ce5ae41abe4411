import type { GuestLanguage } from './story';

const combine = (firsts: string, seconds: string, between = ' ') =>
  firsts.split(' ').flatMap(first => seconds.split(' ').map(second => first + between + second));

/** Invented names, in the forms that people give their Google accounts. */
export const guestNames: Record<GuestLanguage, string[]> = {
  ja: [
    ...combine(
      '佐藤 田中 山本 中村 小林 井上 西村 藤田 岡本 長谷川',
      '健太 美咲 大輔 陽子 翔 由美 誠 彩',
    ),
    ...combine('Yuki Haruka Takeshi Naoko Sho Mai', 'Ito Kato Ueda Ono S. N.'),
    ...'たろう みーちゃん ゆず こたつねこ まるこ 旅する会社員 hiro tomo'.split(' '),
  ],
  en: combine(
    'Emma Liam Priya Noah Grace Oliver Hannah Marcus Chloe Ben',
    'Walker Patel Nguyen Brooks O’Neill T. M.',
  ),
  es: combine(
    'Lucía Javier Marta Álvaro Carmen Pablo Inés Diego Nuria Sergio',
    'García Ruiz Navarro Ortega Molina Serrano L. V.',
  ),
  fr: combine('Léa Hugo Manon Théo Élodie Antoine', 'Martin Girard Lefèvre Moreau B.'),
  de: combine('Jonas Lena Felix Katrin Moritz', 'Becker Schäfer Hoffmann Krüger W.'),
  ko: combine('김 이 박 최 정', '민준 서연 도윤 하은 지훈 수빈', ''),
  'zh-Hant': combine('陳 林 黃 張 吳', '怡君 志豪 雅婷 冠宇 佳穎', ''),
};

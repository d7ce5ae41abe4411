import type { Check } from '@shopbell/shared/api/diagnosis';
import type { Localized } from '@shopbell/shared/languages';
import { analytics as en } from '../../../../i18n/en/analytics';
import { analytics as es } from '../../../../i18n/es/analytics';
import { analytics as ja } from '../../../../i18n/ja/analytics';
import type { Proposal, TodosData } from '../../../../server/src/todos/todos.prompts';
import type { FakeTask } from '../fake-task';

const topicNames = { en: en.topics, es: es.topics, ja: ja.topics };

type Advice = Pick<Proposal, 'effect' | 'effort'> & Localized<[title: string, detail: string]>;

// `*` stands for the keyword or the topic.
const advice: Record<Check, Advice> = {
  unanswered: {
    effect: 'high',
    effort: 'low',
    en: ['Answer the waiting reviews', 'Start with the lowest ratings.'],
    ja: ['未返信の口コミに返信する', '評価の低いものから始めましょう。'],
    es: ['Responde a las reseñas pendientes', 'Empieza por las peor valoradas.'],
  },
  replyRate: {
    effect: 'medium',
    effort: 'medium',
    en: ['Catch up on older reviews', 'Answer a few each day before you open.'],
    ja: ['過去の口コミにも返信する', '開店前に少しずつ返信しましょう。'],
    es: ['Ponte al día con las reseñas antiguas', 'Responde a unas pocas antes de abrir.'],
  },
  complaints: {
    effect: 'high',
    effort: 'high',
    en: ['Act on complaints: *', 'Read them with your staff and agree on one change.'],
    ja: ['「*」への不満を減らす', 'スタッフと口コミを読み、改善策をひとつ決めましょう。'],
    es: ['Atiende las quejas: *', 'Léelas con tu equipo y acordad un cambio.'],
  },
  description: {
    effect: 'medium',
    effort: 'low',
    en: ['Write a fuller description', 'Say what you are known for, and where you are.'],
    ja: ['お店の説明文を充実させる', 'こだわりと場所のわかる文章にしましょう。'],
    es: ['Amplía la descripción', 'Cuenta por qué te conocen y dónde estás.'],
  },
  hours: {
    effect: 'high',
    effort: 'low',
    en: ['Add your opening hours', 'People search for what is open now.'],
    ja: ['営業時間を登録する', '営業中のお店を探す人に見つけてもらえます。'],
    es: ['Añade tu horario', 'La gente busca lo que está abierto ahora.'],
  },
  phone: {
    effect: 'high',
    effort: 'low',
    en: ['Add your phone number', 'Use one that is answered while you are open.'],
    ja: ['電話番号を登録する', '営業中につながる番号にしましょう。'],
    es: ['Añade tu teléfono', 'Usa uno que atiendas mientras estás abierto.'],
  },
  website: {
    effect: 'low',
    effort: 'low',
    en: ['Link your website', 'A social profile will do if you have no site.'],
    ja: ['ウェブサイトを登録する', 'サイトがなければSNSのページでも構いません。'],
    es: ['Enlaza tu web', 'Si no tienes, vale un perfil en redes.'],
  },
  menu: {
    effect: 'high',
    effort: 'medium',
    en: ['Put your menu on Google', 'Begin with your best sellers and their prices.'],
    ja: ['メニューをGoogleに載せる', '人気の品と価格から登録しましょう。'],
    es: ['Publica tu carta en Google', 'Empieza por lo más vendido y sus precios.'],
  },
  posts: {
    effect: 'medium',
    effort: 'low',
    en: ['Publish a post', 'Share a photo of something new this week.'],
    ja: ['最新情報を投稿する', '今週のおすすめを写真つきで紹介しましょう。'],
    es: ['Haz una publicación', 'Comparte una foto de alguna novedad.'],
  },
  rank: {
    effect: 'medium',
    effort: 'low',
    en: ['Write a post about “*”', 'Use the phrase in the first sentence, with a photo.'],
    ja: ['「*」について投稿する', '冒頭にキーワードを入れ、写真を添えましょう。'],
    es: ['Publica algo sobre «*»', 'Usa esas palabras al principio y añade una foto.'],
  },
  mentions: {
    effect: 'low',
    effort: 'low',
    en: ['Mention “*” in your description', 'Say plainly what makes yours different.'],
    ja: ['説明文で「*」に触れる', 'ほかのお店との違いを具体的に書きましょう。'],
    es: ['Menciona «*» en la descripción', 'Explica con claridad qué te diferencia.'],
  },
};

export const task: FakeTask<TodosData> = {
  name: 'todo_list',
  answer({ data: { findings, language } }) {
    const todos = Object.entries(findings).map(([key, { check, keyword = '', reviews }]) => {
      const { effect, effort, [language]: wording } = advice[check];
      const subject = reviews ? topicNames[language][reviews.criticised] : keyword;
      const title = wording[0].replace('*', () => subject);
      return [key, { title, detail: wording[1], effect, effort }] as const;
    });
    return Object.fromEntries(todos);
  },
};

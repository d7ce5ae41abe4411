import { matchDisplayLanguage, type Localized } from '@shopbell/shared/languages';
import { findPhrases } from '../../../../server/src/drafts/checks/text-rules';
import type { PostBrief } from '../../../../server/src/posts/writing/post-prompt';
import type { FakeTask } from '../fake-task';
import { joinSentences, phrasebooks } from '../phrasebook';
import { plainThanks } from '../plain-thanks';

type Wording = Record<'opening' | 'keyword' | 'closing', string[]>;

const wordings: Localized<Wording> = {
  ja: {
    opening: [
      'いつも{shop}をご利用いただき、ありがとうございます。',
      '今週も{shop}は、心を込めて皆さまをお迎えします。',
      '{shop}にあたたかい口コミをお寄せいただき、励みになっています。',
      '忙しい毎日の合間に、{shop}でひと息つきませんか。',
      '初めての方も、お一人の方も、{shop}へお気軽にどうぞ。',
    ],
    keyword: ['迷ったときは、{keyword}がおすすめです。', '自慢の{keyword}も、ぜひお試しください。'],
    closing: [
      'お近くにお越しの際は、ぜひお立ち寄りください。',
      'スタッフ一同、ご来店をお待ちしております。',
      '皆さまにお会いできるのを楽しみにしています。',
    ],
  },
  en: {
    opening: [
      'Thank you to everyone who has come by {shop} lately.',
      'A new week has begun at {shop}, and we are ready for you.',
      'Your kind words about {shop} keep the whole team going.',
      'When the day gets busy, take a little break with us at {shop}.',
      'First time or old friend, you will feel at home at {shop}.',
    ],
    keyword: [
      'If you are not sure where to start, try our {keyword}.',
      'We take special pride in our {keyword}.',
    ],
    closing: [
      'Drop in whenever you are in the neighbourhood.',
      'We look forward to seeing you soon.',
      'Come and say hello this week.',
    ],
  },
  es: {
    opening: [
      'Gracias a todos los que habéis pasado por {shop} estos días.',
      'Empieza una nueva semana en {shop} y ya lo tenemos todo listo.',
      'Vuestras palabras sobre {shop} animan a todo el equipo.',
      'Cuando el día se complique, tómate un respiro con nosotros en {shop}.',
      'Sea o no tu primera vez, en {shop} te sentirás como en casa.',
    ],
    keyword: [
      'Si no sabes por dónde empezar, apunta: {keyword}.',
      'Nuestra recomendación de hoy: {keyword}.',
    ],
    closing: [
      'Pásate cuando estés por el barrio.',
      'Tenemos muchas ganas de verte.',
      'Ven a saludarnos esta semana.',
    ],
  },
};

const turns = new Map<string, number>();

/** Other languages make do with the sentences of replies. */
function wordingFor({ language }: PostBrief): Wording {
  const display = matchDisplayLanguage(language);
  if (display) return wordings[display];
  const book = phrasebooks.find(candidate => candidate.language === language);
  return book?.lines ?? { opening: [plainThanks[language] ?? ''], keyword: [], closing: [] };
}

const asSentence = (words: string, { language }: PostBrief) =>
  words
    .replace(/^\p{Ll}/u, first => first.toUpperCase())
    .replace(/[\p{L}\p{N}]$/u, language === 'ja' ? '$&。' : '$&.');

export const task: FakeTask<PostBrief & { rejectedWords?: string[] }> = {
  name: 'shop_post',
  answer({ data: brief }) {
    const { shop, notes, facts, keywords, rejectedWords } = brief;
    const turn = turns.get(shop.name) ?? 0;
    turns.set(shop.name, turn + 1);
    const next = (choices: string[]) => choices[turn % choices.length] ?? '';

    const { opening, keyword, closing } = wordingFor(brief);
    // It cannot translate or reword, so it drops the owner's words once they have been refused.
    const [news = '', fact = ''] = rejectedWords ? [] : [notes, next(facts)];
    const sentences = [
      asSentence(news, brief) || next(opening).replace('{shop}', () => shop.name),
      asSentence(fact, brief),
      ...keywords.slice(0, 1).map(text => next(keyword).replace('{keyword}', () => text)),
      next(closing),
    ];
    const allowed = sentences.filter(
      sentence => findPhrases(sentence, brief.doNotUse).length === 0,
    );
    return joinSentences(allowed, brief.language);
  },
};

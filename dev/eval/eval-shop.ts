import type { TextLanguage } from '@shopbell/shared/languages';
import { ReviewEntity } from '../../server/src/reviews/entities/review.entity';
import { ApiClient } from '../stand-in/client';
import type { RunningStandIn } from '../stand-in/start-stand-in';
import { addTestShop } from '../stand-in/test-shops';
import type { Row } from './rows';

export const REVIEWER = 'Alex';
const STARS_IF_UNKNOWN = 3;

// prettier-ignore
const spellings: Record<string, Partial<Record<TextLanguage, string>>> = {
  手作りの朝食: {
    en: 'homemade breakfast', es: 'desayuno casero', fr: 'petit-déjeuner maison',
    de: 'hausgemachtes Frühstück', it: 'colazione fatta in casa', ru: 'домашний завтрак',
    tr: 'ev yapımı kahvaltı', ko: '수제 조식', 'zh-Hans': '手作早点', 'zh-Hant': '手作早點',
  },
  季節の料理: {
    en: 'seasonal menu', es: 'menú de temporada', fr: 'menu de saison',
    de: 'Saisonkarte', it: 'menù di stagione', ru: 'сезонное меню',
    tr: 'mevsim menüsü', ko: '제철 요리', 'zh-Hans': '时令料理', 'zh-Hant': '時令料理',
  },
};

export const keywords = Object.entries(spellings).map(([text, others]) => ({
  text,
  lang: 'ja' as const,
  spellings: Object.entries(others).map(([lang, text]) => ({ lang: lang as TextLanguage, text })),
}));

export interface Imported {
  row: Row;
  review: ReviewEntity;
}

/** A Japanese inn with a restaurant, which has imported these rows from the fake Google. */
export async function openEvalShop(standIn: RunningStandIn, rows: Row[]) {
  const { shopId, token } = await addTestShop(standIn, {
    industry: 'lodging',
    language: 'ja',
    keywords,
    reviews: rows.map(({ line, text, stars }) => ({
      externalId: String(line),
      author: REVIEWER,
      stars: stars ?? STARS_IF_UNKNOWN,
      comment: text,
    })),
  });
  const reviews = await standIn.database.repository(ReviewEntity).findBy({ shopId });
  const byLine = new Map(reviews.map(review => [Number(review.externalId), review]));
  const imported = rows.flatMap((row): Imported[] => {
    const review = byLine.get(row.line);
    return review ? [{ row, review }] : [];
  });
  return { shopId, owner: new ApiClient(standIn.url, token), imported };
}

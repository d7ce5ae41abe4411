import type { DisplayLanguage } from '@shopbell/shared/languages';
import type { Facts } from '../shop-facts';
import { knownFigures } from './known-figures';
import { quotedFigures, type Figure } from './quoted-figures';

/** Each matches one measure's keys in the facts, and its words in the display languages. */
const measures = [
  /\bcall|電話|通話|llama/i,
  /route|directions|ルート|経路|ruta|cómo llegar|indicaciones/i,
  /web|clic|サイト|クリック/i,
  /\bview|impression|表示|閲覧|\bvistas|visualiza|impresiones/i,
  /search|(?<!ルート|経路)検索|búsqueda|busca/i,
  /[Ss]ales|[Rr]evenue|売り?上|[Vv]entas|[Ii]ngresos|\p{Sc}|円|yen|euro|\d [A-Z]{3}\b/u,
  /review|unanswered|口コミ|クチコミ|レビュー|未返信|reseña/i,
  /rating|評価|valoraci|puntuaci|\bnota\b/i,
  /rank|position|位|puesto|posici/i,
  /\bAI\b|\bIA\b|[Aa]ssistant|ChatGPT|Gemini|mention|言及|asistente|menci/,
];

/** A count up to this, of nothing that Shopbell measures, is taken for advice. */
const HANDFUL = 10;
const ROUGHEST_ROUNDING = 0.05;

/** 9,000 may stand for 9,100 and 4.3 for 4.29, but not 1,000 for 731. */
function standsFor({ value, written }: Figure & { written: string }, exact: number): boolean {
  const error = Math.abs(value - exact);
  const decimals = /[.,](\d\d?)(?!\d)/.exec(written)?.[1]?.length ?? 0;
  const zeros = /(?<=\d)0+$/.exec(String(value))?.[0].length;
  if (zeros && error < 10 ** zeros && error <= exact * ROUGHEST_ROUNDING) return true;
  return error <= 0.501 / 10 ** decimals;
}

/** The figures in an answer that the shop's data does not bear out, as they are written there. */
export function unbackedFigures(answer: string, facts: Facts, language: DisplayLanguage): string[] {
  const known = knownFigures(facts, language);
  const unbacked = quotedFigures(answer, language).filter(quoted => {
    const { value, isPercent } = quoted;
    const named = measures.filter(words => words.test(quoted.about));
    if (named.length === 0 && !isPercent && Number.isInteger(value) && value <= HANDFUL)
      return false;
    // The first holds for a number in a name, such as a dish's.
    const isMeant = ({ about }: Figure) =>
      quoted.about.includes(about) || named.length === 0 || named.some(words => words.test(about));
    return !known
      .filter(isMeant)
      .some(fact => fact.isPercent === isPercent && standsFor(quoted, fact.value));
  });
  return [...new Set(unbacked.map(({ written }) => written))];
}

import type { DisplayLanguage } from '@shopbell/shared/languages';
import { parseScaled } from '@shopbell/shared/numbers/typed-number';

export interface Figure {
  value: number;
  isPercent: boolean;
  /** The words that say what it counts. */
  about: string;
}

const MONTH = String.raw`(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|ene|abr|ago|dic)(uary|ruary|ch|il|e|y|ust|t?i?emb(er|re)|ober|ubre|ro|rero|zo|o|io|sto)?\b`;
const START = String.raw`(?<!\d[.,]?)`;
const END = String.raw`(?![.,]?\d)`;
const upTo = (digits: string) => `${START}${digits}( ?([-–~〜]|to|or|a|o) ?${digits})?${END}`;
const FEW = upTo(String.raw`(10|\d)`);
const STARS = upTo('[1-5]');

/** Numbers that claim nothing about the shop, in each display language. */
const noClaims = Object.values({
  listMarker: String.raw`^[ #>]*\d+[.)](?!\d)`,
  date: String.raw`\d{4}[-/]\d\d?[-/]\d\d?|\b${MONTH}\.? (de )?(\d\d?(st|nd|rd|th)?, )?20\d\d|\b${MONTH}\.? ${upTo(String.raw`\d\d?`)}`,
  dayBeforeMonth: String.raw`${upTo(String.raw`\d\d?`)}(?=(st|nd|rd|th)? (of |de )?${MONTH})`,
  clock: String.raw`\d\d?:\d\d|\d\d? ?[ap]\.?m\b`,
  period: String.raw`${upTo(String.raw`\d{1,4}`)}[ -]?((minute|hour|day|week|month|year|minuto|hora|día|semana|mes|mese|año)s?\b|[かヶカケ]?月|[年週日時分])`,
  starLevel: String.raw`${STARS}\+?[ -]?(star|estrella|つ星|★)|[星★]${STARS}`,
  starScale: String.raw`(/ ?|out of |sobre )5(\.0)?${END}|5点満点`,
  pace: String.raw`${FEW} (times|veces|vez) (a|per|each|al|por)\b|[週月日]に?${FEW}[回度本]`,
  errand: String.raw`${FEW} ?((more |new )?(post|photo|keyword|guest|customer|publicaci|foto|palabra|cliente)|[枚つ品人組])`,
  goal: String.raw`(aim (for|at|to \p{L}+)|try (for|to \p{L}+)|apunta a|intenta \p{L}+( a)?) ${upTo(String.raw`[\d.,]+`)}|[\d.,]+[^\d。、\n]{0,8}を目[指標]`,
});
const NO_CLAIM = new RegExp(noClaims.join('|'), 'gimu');

// A purpose starts a clause of its own: "3 tips to get more calls" counts no calls.
const CLAUSE_END = /[\n。!?;]|\. | (?:to|para) (?=\p{L})/u;
const NUMBER =
  /(?:\p{Sc} ?)?(?<digits>(?:\d+(?:[.,]\d+| \d{3}(?!\d))*[億万千]?)+)(?: ?(?:(?<thousands>k|mil|thousand)|(?<millions>m|million|mill[oó]n(?:es)?))\b)?(?: ?(?:(?<percent>%|per ?cent|por ciento|パーセント)|\p{Sc}|円))?/giu;

/** The figures that a text states. One that cannot be read has the value NaN. */
export function quotedFigures(text: string, language: DisplayLanguage) {
  const claims = text.normalize('NFKC').replace(/[*_]/g, '').replace(NO_CLAIM, ' ');
  return claims.split(CLAUSE_END).flatMap(about =>
    Array.from(about.matchAll(NUMBER), ({ 0: written, groups = {} }) => {
      const hundredths = parseScaled(groups.digits ?? '', 2, language);
      const unit = groups.millions ? 1e6 : groups.thousands ? 1e3 : 1;
      const value = hundredths.ok ? (hundredths.value * unit) / 100 : NaN;
      return { written, value, isPercent: Boolean(groups.percent), about };
    }),
  );
}

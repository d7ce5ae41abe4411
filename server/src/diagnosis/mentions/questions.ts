import { matchDisplayLanguage, type Localized } from '@shopbell/shared/languages';
import type { KeywordEntity } from '../../keywords/entities/keyword.entity';

// The wording never varies, so that one week can be compared with the next.
const wordings: Localized<(keyword: string, area: string) => string[]> = {
  ja: (keyword, area) => [
    `${area}で「${keyword}」のおすすめのお店を教えてください。`,
    `${area}で「${keyword}」を探しています。評判の良いところはどこですか？`,
    `${area}で地元の人に人気の「${keyword}」のお店を5つ挙げてください。`,
  ],
  en: (keyword, area) => [
    `Which places do you recommend for "${keyword}" in ${area}?`,
    `I am looking for "${keyword}" in ${area}. Which places are well reviewed?`,
    `Name five places in ${area} that locals like for "${keyword}".`,
  ],
  es: (keyword, area) => [
    `¿Qué sitios me recomiendas para «${keyword}» en ${area}?`,
    `Busco «${keyword}» en ${area}. ¿Qué sitios tienen buenas reseñas?`,
    `Dime cinco sitios de ${area} que gusten a la gente de allí para «${keyword}».`,
  ],
};

/** What a customer who has never heard of the shop would ask. */
export const questionsAbout = ({ text, lang }: KeywordEntity, area: string): string[] =>
  wordings[matchDisplayLanguage(lang) ?? 'en'](text, area);

/** The languages in which the app, its errors and its mail are complete. */
export const displayLanguages = ['ja', 'en', 'es'] as const;
export type DisplayLanguage = (typeof displayLanguages)[number];

/** One value per display language, so that the compiler refuses a missing translation. */
export type Localized<Value = string> = Record<DisplayLanguage, Value>;

/** `es-MX` gives `es`. */
export function baseLanguage(tag: string): string {
  return tag
    .trim()
    .toLowerCase()
    .replace(/[^a-z].*$/s, '');
}

/** The display language that a locale or an Accept-Language header starts with, if any. */
export function matchDisplayLanguage(tag: string): DisplayLanguage | undefined {
  const base = baseLanguage(tag);
  return displayLanguages.find(language => language === base);
}

/** The languages offered for replies and translations, as BCP 47 tags. */
// prettier-ignore
export const textLanguages = [
  'af', 'am', 'ar', 'az', 'be', 'bg', 'bn', 'bs', 'ca', 'cs', 'cy', 'da', 'de', 'el', 'en', 'es',
  'et', 'eu', 'fa', 'fi', 'fr', 'ga', 'gl', 'gu', 'he', 'hi', 'hr', 'hu', 'hy', 'id', 'is', 'it',
  'ja', 'ka', 'kk', 'km', 'kn', 'ko', 'ku', 'lo', 'lt', 'lv', 'mk', 'ml', 'mn', 'mr', 'ms', 'mt',
  'my', 'ne', 'nl', 'no', 'or', 'pa', 'pl', 'pt', 'ro', 'ru', 'si', 'sk', 'sl', 'sq', 'sr', 'sv',
  'sw', 'ta', 'te', 'th', 'tl', 'tr', 'uk', 'ur', 'uz', 'vi', 'yo', 'zh-Hans', 'zh-Hant', 'zu',
] as const;
export type TextLanguage = (typeof textLanguages)[number];

/** `fr-CA` gives `fr`, and `zh-TW` gives `zh-Hant`. */
export function matchTextLanguage(tag: string): TextLanguage | undefined {
  const base = baseLanguage(tag);
  if (base === 'zh') return /^zh[-_](hant|tw|hk|mo)/i.test(tag.trim()) ? 'zh-Hant' : 'zh-Hans';
  return textLanguages.find(language => language === base);
}

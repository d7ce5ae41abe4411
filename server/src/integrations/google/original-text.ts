const marker = (...wordings: string[]) => `[(（](?:${wordings.join('|')})[)）]`;

const TRANSLATED = marker(
  'Translated by Google',
  'Google による翻訳',
  'Traduit par Google',
  'Traducido por Google',
  'Traducción de Google',
  'Google 번역(?: 제공)?',
);
const ORIGINAL = marker('Original', '原文', "Texte d['’]origine", '원문');

const translationFirst = new RegExp(`^\\s*${TRANSLATED}(?:.*?\\n${ORIGINAL})?`, 's');
const translationLast = new RegExp(`\\n${TRANSLATED}.*$`, 's');

/**
 * What the person wrote, without the machine translation that Google puts before or after it.
 * Where Google sends the translation alone, that is all there is to give.
 */
export function originalText(comment: string): string {
  const inserted = [translationFirst, translationLast].find(form => form.test(comment));
  return inserted ? comment.replace(inserted, '').trim() : comment;
}

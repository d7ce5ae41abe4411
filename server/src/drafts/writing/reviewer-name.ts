import type { TextLanguage } from '@shopbell/shared/languages';

/** What the model sees and writes in place of the reviewer's name. */
export const NAME_TOKEN = '{{name}}';

const TOKENS = /\{\{ ?name(\d*) ?\}\}/gi;
const CHINESE_TITLE = '(?:先生|小姐|女士)';
const HONORIFIC = `(?:様|さま|さん|고객님|님|씨|${CHINESE_TITLE})`;
const TITLE_WORD = String.raw`(?:Mrs?|Ms|Miss|Dr|Sra?|Mme|M|Herr|Frau|Madame|Mademoiselle|Monsieur|Señor(?:a|ita)?|Signora?)\.?`;
const TITLE = `${TITLE_WORD} `;
const CASED_LETTER = String.raw`[\p{Lu}\p{Ll}]`;

/** A bare name is rude in these languages. */
const honorifics: Partial<Record<TextLanguage, string>> = { ja: '様', ko: '님' };

/** The whole name, then each of its words. The position is the number in the form's token. */
function formsOf(author: string): string[] {
  const words = author.split(/[\s()（）]+/);
  const capitalised = words.map(word => word.charAt(0).toUpperCase() + word.slice(1).toLowerCase());
  return [author.trim(), ...words, ...capitalised];
}

function hideForm(text: string, form: string, position: number): string {
  if (!/\p{L}.*\p{L}/u.test(form)) return text;
  const literal = form.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&').replace(/\s+/g, '\\s*');
  const wholeWord = new RegExp(`(?<!${CASED_LETTER}|\\{)${literal}(?!${CASED_LETTER})`, 'gu');
  return text.replace(wholeWord, `{{name${position || ''}}}`);
}

/** For a review, where one word of a name such as "Ramen Lover" is more likely just a word. */
export const hideWholeName = (text: string, author: string) => hideForm(text, author.trim(), 0);

/** For a reply, which may use the given name or the surname alone. `revealName` undoes it. */
export const hideName = (text: string, author: string) => formsOf(author).reduce(hideForm, text);

export function revealName(text: string, author: string): string {
  const forms = formsOf(author);
  return text.replace(TOKENS, (token, position: string) => forms[Number(position)] ?? token);
}

const ADDRESS = `(?:(?:Dear|Ch[eè]re?|Estimad[oa]|Querid[oa]|Liebe[r]?|Gentile|Beste) |คุณ ?)?(?:${TITLE})?${TOKENS.source}(?: ?${HONORIFIC})?`;
const OPENING_ADDRESS = new RegExp(
  `(?<=^|[\\n。！]|[.!?] )${ADDRESS}[,、，!！:：\\s]*(?<next>.?)`,
  'giu',
);
const INNER_ADDRESS = new RegExp(`[,、，]? ?${ADDRESS}`, 'giu');

/** Takes the name's token out, with the title and the comma that belong to it. */
function dropName(text: string): string {
  return text
    .replace(new RegExp(`${TOKENS.source} ?(?:様|さま|さん)(?=[のにがはをもへと])`, 'gi'), 'お客様')
    .replace(new RegExp(`${TOKENS.source} ?(?:고객)?님(?=\\p{L})`, 'giu'), '고객님')
    .replace(OPENING_ADDRESS, (_address, _position, next: string) => next.toUpperCase())
    .replace(INNER_ADDRESS, '');
}

const eitherOf = (title: string) => `${title}(?: ?/ ?${title})*`;
const TITLED_NAME = new RegExp(
  `(?:(?<!\\p{L})${eitherOf(TITLE_WORD)} )?(?<token>${TOKENS.source})(?: ?${eitherOf(CHINESE_TITLE)})?`,
  'gu',
);

/** The model never sees the name, so its "Mr" or "Madame" is a guess. */
export const withoutGuessedTitle = (answer: string) => answer.replace(TITLED_NAME, '$<token>');

/** Fills in the model's token, or takes it out if there is no name to use. */
export function putInName(text: string, name: string, lang: TextLanguage): string {
  if (!name) return dropName(text);
  const bare = new RegExp(`${TOKENS.source}(?! ?${HONORIFIC})`, 'gi');
  const polite = text.replace(bare, `$&${honorifics[lang] ?? ''}`);
  // The full stop of "Camille D." also ends its sentence.
  return revealName(
    name.endsWith('.') ? polite.replace(`${NAME_TOKEN}.`, NAME_TOKEN) : polite,
    name,
  );
}

const GREETING =
  'Dear|Hi|Hello|Hey|Thanks|Thank you|Hola|[Gg]racias|Estimad[oa]|Querid[oa]|Bonjour|Merci|Ch[eè]re?|Hallo|Liebe[r]?|Danke|Ciao|Gentile|Grazie|Olá|Obrigad[oa]';
const CAPITALISED = String.raw`\p{Lu}[\p{L}'’-]+(?: \p{Lu}[\p{L}'’-]+)?`;
const addressedPeople = [
  new RegExp(`(?<=\\b${TITLE})${CAPITALISED}`, 'gu'),
  new RegExp(`(?<=\\b(?:${GREETING}),? )(?!${TITLE})${CAPITALISED}`, 'gu'),
  new RegExp(`(?<=, )${CAPITALISED}(?= ?[!.])`, 'gu'),
  /[\p{sc=Han}\p{sc=Katakana}\p{sc=Latin}ー]{1,20}(?<![客皆子奥同模仕多]|家族|[0-9一二三四]名|[一二]人)(?= ?(様|さま|さん))/gu,
  /\p{sc=Hangul}{2,4}(?<!고객|사장|부모|선생)(?=님)/gu,
];

/** A reply to someone else, without their name, also where the owner spelled it another way. */
export function anonymise(reply: string, author: string): string {
  const hidden = addressedPeople.reduce(
    (text, person) => text.replace(person, NAME_TOKEN),
    hideName(reply, author),
  );
  return dropName(hidden);
}

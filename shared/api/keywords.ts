import {
  field,
  FlagField,
  LanguageField,
  NestedListField,
  Optional,
  Rule,
  TextField,
  Tidy,
} from '../input/fields';
import { splitList } from '../keywords/lists';
import type { TextLanguage } from '../languages';
import { get, patch, post, remove } from './endpoint';
import { defineErrors } from './errors';
import { PageQuery, type Page } from './page';
import type { KeywordLevel } from './shops';

export const MAX_KEYWORDS = 50;
export const MAX_SPELLINGS = 20;
const MAX_KEYWORD_LENGTH = 60;

/** How many keyword occurrences an AI reply may hold. */
export const keywordCaps: Record<KeywordLevel, number> = { low: 0, medium: 1, high: 2 };

const KeywordText = () =>
  field(
    Tidy(text => text.replace(/[^\S\n]+/g, ' ')),
    TextField({ max: MAX_KEYWORD_LENGTH }),
    Rule('hasWord', (text: string) => /[\p{L}\p{N}]/u.test(text), {
      ja: '記号だけのキーワードは登録できません。',
      en: 'A keyword needs at least one letter or digit.',
      es: 'La palabra clave debe tener al menos una letra o un número.',
    }),
    // A pasted list would become one long keyword that no reply ever matches.
    Rule('notAList', (text: string) => splitList(text).length === 1, {
      ja: '読点や改行で区切らず、1つずつ入力してください。',
      en: 'Enter one at a time, without commas or line breaks.',
      es: 'Escríbelas de una en una, sin comas ni saltos de línea.',
    }),
  );

export class Spelling {
  @LanguageField() lang!: TextLanguage;
  @KeywordText() text!: string;
}

export interface Keyword {
  id: string;
  shopId: string;
  text: string;
  /** The language of `text`. */
  lang: TextLanguage;
  /** The same keyword in other languages. */
  spellings: Spelling[];
  /** The AI is about to add spellings for the languages that have none. */
  spellingsPending: boolean;
  usedInReplies: boolean;
  /** Null before the first check, and when the search did not find the shop. */
  rank: number | null;
  rankCheckedAt: string | null;
}

export interface KeywordUsage {
  /** How many published replies were read: all of them, or the newest of very many. */
  replies: number;
  /** How many of those hold each keyword, by its id. */
  byKeyword: Record<string, number>;
}

export class NewKeywordInput {
  @KeywordText() text!: string;
  @Optional() @FlagField() usedInReplies?: boolean;
  @Optional() @NestedListField(Spelling, { most: MAX_SPELLINGS }) spellings?: Spelling[];
}

export class KeywordChangesInput {
  @Optional() @FlagField() usedInReplies?: boolean;
  @Optional() @NestedListField(Spelling, { most: MAX_SPELLINGS }) spellings?: Spelling[];
}

export const keywordsApi = {
  /** In the order of adding. Without a limit, all of the shop's keywords come in one page. */
  list: get('/shops/:shopId/keywords', PageQuery).returns<Page<Keyword>>(),
  add: post('/shops/:shopId/keywords', NewKeywordInput).creates<Keyword>(),
  update: patch('/keywords/:keywordId', KeywordChangesInput).returns<Keyword>(),
  remove: remove('/keywords/:keywordId').returnsNothing(),
  suggest: post('/shops/:shopId/keywords/suggestions').returns<{ suggestions: string[] }>(),
  usage: get('/shops/:shopId/keywords/usage').returns<KeywordUsage>(),
};

export const keywordErrors = defineErrors({
  keyword_exists: {
    status: 409,
    ja: 'キーワード、またはその別の表記として、すでに登録されています。',
    en: 'You already have this, as a keyword or as a spelling of one.',
    es: 'Ya la tienes, como palabra clave o como traducción de otra.',
  },
  too_many_keywords: {
    status: 422,
    ja: `キーワードは${MAX_KEYWORDS}件までです。不要なものを削除してください。`,
    en: `A shop can have ${MAX_KEYWORDS} keywords. Remove one first.`,
    es: `Un negocio puede tener ${MAX_KEYWORDS} palabras clave. Elimina antes alguna.`,
  },
  language_already_spelled: {
    status: 422,
    ja: 'この言語の表記はすでにあります。',
    en: 'The keyword already has a spelling in this language.',
    es: 'La palabra clave ya está escrita en este idioma.',
  },
});

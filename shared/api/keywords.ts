import { FlagField, LanguageField, NestedListField, Optional, TextField } from '../input/fields';
import type { TextLanguage } from '../languages';
import { get, patch, post, remove } from './endpoint';
import { PageQuery, type Page } from './page';
import type { KeywordLevel } from './shops';

export const MAX_KEYWORDS = 50;
export const MAX_KEYWORD_LENGTH = 60;

/** How many keyword occurrences an AI reply may hold. */
export const keywordCaps: Record<KeywordLevel, number> = { low: 0, medium: 1, high: 2 };

const KeywordText = () => TextField({ max: MAX_KEYWORD_LENGTH });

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
  usedInReplies: boolean;
}

export class NewKeywordInput {
  @KeywordText() text!: string;
  @Optional() @FlagField() usedInReplies?: boolean;
  @Optional() @NestedListField(Spelling, { most: 20 }) spellings?: Spelling[];
}

export class KeywordChangesInput {
  @Optional() @FlagField() usedInReplies?: boolean;
  @Optional() @NestedListField(Spelling, { most: 20 }) spellings?: Spelling[];
}

export const keywordsApi = {
  /** Without a limit, all of the shop's keywords come in one page. */
  list: get('/shops/:shopId/keywords', PageQuery).returns<Page<Keyword>>(),
  add: post('/shops/:shopId/keywords', NewKeywordInput).creates<Keyword>(),
  update: patch('/keywords/:keywordId', KeywordChangesInput).returns<Keyword>(),
  remove: remove('/keywords/:keywordId').returnsNothing(),
  suggest: post('/shops/:shopId/keywords/suggestions').returns<{ suggestions: string[] }>(),
};

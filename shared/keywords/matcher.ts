import type { Keyword } from '../api/keywords';
import type { TextLanguage } from '../languages';
import { compilePhrases, type TextRange } from './phrases';

export type Spelled = Pick<Keyword, 'text' | 'lang' | 'spellings'>;

export interface KeywordMatch<K = Spelled> extends TextRange {
  keyword: K;
  /** The languages in which the keyword is spelled as it stands here. */
  langs: TextLanguage[];
}

/** Finds a text's keywords, in order and without overlaps. */
export type KeywordMatcher<K = Spelled> = (text: string) => KeywordMatch<K>[];

/** Every way to write a keyword, its own text first. */
export const spellingsOf = ({ text, lang, spellings }: Spelled) => [{ lang, text }, ...spellings];

const contains = (outer: TextRange, inner: TextRange) =>
  outer.start <= inner.start && inner.end <= outer.end;

/**
 * The one matcher behind the highlighter, the counter and the server's check. Of keywords that
 * overlap, the longest wins. One that lies inside an `exempt` phrase, such as the shop's name or
 * its signature, is no match.
 */
export function compileKeywords<K extends Spelled>(
  keywords: readonly K[],
  exempt: readonly string[] = [],
): KeywordMatcher<K> {
  const find = compilePhrases<{ text: string; of?: { keyword: K; lang: TextLanguage } }>([
    ...exempt.map(text => ({ text })),
    ...keywords.flatMap(keyword =>
      spellingsOf(keyword).map(({ text, lang }) => ({ text, of: { keyword, lang } })),
    ),
  ]);

  return text => {
    const found = find(text).sort((a, b) => b.size - a.size || a.start - b.start);
    const exempted = found.filter(({ phrase }) => !phrase.of);
    const matches: KeywordMatch<K>[] = [];
    const matchAt = new Array<KeywordMatch<K> | undefined>(text.length);
    for (const { start, end, phrase } of found) {
      if (!phrase.of || exempted.some(range => contains(range, { start, end }))) continue;
      const { keyword, lang } = phrase.of;
      // Those before it are at least as long, so any that overlaps it covers one of its ends.
      const rival = matchAt[start] ?? matchAt[end - 1];
      if (!rival) {
        const match = { start, end, keyword, langs: [lang] };
        matches.push(match);
        matchAt.fill(match, start, end);
      } else if (rival.keyword === keyword && contains({ start, end }, rival)) {
        rival.langs.push(lang);
      }
    }
    return matches.sort((a, b) => a.start - b.start);
  };
}

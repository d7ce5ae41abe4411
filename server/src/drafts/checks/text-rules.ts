import type { KeywordMatcher, Spelled } from '@shopbell/shared/keywords/matcher';
import { compilePhrases } from '@shopbell/shared/keywords/phrases';
import type { TextLanguage } from '@shopbell/shared/languages';

/** What a text that the AI wrote for the public must keep to. */
export interface TextRules {
  lang: TextLanguage;
  findKeywords: KeywordMatcher<Spelled & { usedInReplies: boolean }>;
  keywordCap: number;
  /** The owner's own words. Only they can bring in a contact, a figure or an offer. */
  supplied: string[];
  /** The shop's name and its signature, which no check holds against a text. */
  names: string[];
  /** The name of whoever is addressed. It may be in any language, but is otherwise checked. */
  addressee?: string;
  /** Text whose words may be quoted in their own script, such as the review. */
  quotable?: string;
  avoidWords: string[];
  maxBytes: number;
}

/** Gives the part of the text that breaks the rule, if any does. */
export type Check = (text: string, rules: TextRules) => string | undefined;

export const findPhrases = (text: string, phrases: string[]) =>
  compilePhrases(phrases.map(phrase => ({ text: phrase })))(text);

/** Overwrites the phrases with spaces, however the text writes them. */
export function blankOut(text: string, phrases: string[]): string {
  const units = text.split('');
  for (const { start, end } of findPhrases(text, phrases)) units.fill(' ', start, end);
  return units.join('');
}

export const firstMatch = (text: string, patterns: RegExp[]): string | undefined =>
  patterns.map(pattern => pattern.exec(text)?.[0].trim()).find(Boolean);

export const sentencesOf = (text: string): string[] =>
  text
    .split(/(?<=[。！？\n])|(?<=[.!?])\s/)
    .map(sentence => sentence.trim())
    .filter(Boolean);

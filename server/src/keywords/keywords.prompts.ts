import type { TextLanguage } from '@shopbell/shared/languages';
import { languageName, type Prompt } from '../integrations/ai/prompt';
import { shape } from '../integrations/ai/shape';
import type { ShopEntity } from '../shops/entities/shop.entity';

type ShopOutline = Pick<ShopEntity, 'name' | 'industry'>;

export interface SuggestionsData {
  shop: ShopOutline;
  language: TextLanguage;
  existing: string[];
}

/** Naming the general terms first steers the model off them, and lets code drop any that slip in. */
export const suggestionsShape = shape.record({
  generalTerms: shape.listOf(shape.text),
  keywords: shape.listOf(shape.text),
});

export const suggestionsPrompt = (data: SuggestionsData): Prompt => ({
  task: 'keyword_suggestions',
  instructions: [
    'Choose keywords for the local business in `shop`. Customers search Google Maps for them, and the owner works them into replies to reviews.',
    'In `generalTerms`, list up to 6 everyday names for this kind of business and its area, such as "hair salon".',
    'In `keywords`, list 10 specific phrases, the most useful first.',
    '- Each is a noun phrase of two to four words that reads naturally inside a sentence: a speciality, a service or a feature, such as "homemade gyoza" or "organic hair colour".',
    '- None is a general term, a place on its own, the name of the business, or a rewording of one in `existing`.',
    '- Keep to what this business very probably offers. Name no place that the data does not give, and no price, award or superlative.',
  ].join('\n'),
  data,
  reminder: `Write every entry in ${languageName(data.language)}.`,
});

export interface SpellingsData {
  shop: ShopOutline;
  keyword: string;
  languages: TextLanguage[];
}

export const spellingsShape = (languages: TextLanguage[]) =>
  shape.record<Record<string, string>>(
    Object.fromEntries(languages.map(language => [language, shape.text])),
  );

export const spellingsPrompt = (data: SpellingsData): Prompt => ({
  task: 'keyword_spellings',
  instructions: [
    '`keyword` names something that the local business in `shop` offers. Give it in each language below, as a native speaker would write it in the middle of a sentence.',
    "- Give one short phrase in that language's own script, with no article, quotation marks, alternatives or notes.",
    '- Keep every part of the meaning. A dish or a place keeps the name by which it is known in that language.',
    `Languages: ${data.languages.map(tag => `${tag} (${languageName(tag)})`).join(', ')}.`,
  ].join('\n'),
  data,
});

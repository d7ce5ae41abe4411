import type { SuggestionsData } from '../../../../server/src/keywords/keywords.prompts';
import type { FakeTask } from '../fake-task';
import { keywordGlossary } from '../keyword-glossary';

export const task: FakeTask<SuggestionsData> = {
  name: 'keyword_suggestions',
  answer: ({ data: { shop, language } }) => ({
    generalTerms: [shop.industry],
    keywords: [...keywordGlossary[shop.industry], ...keywordGlossary.other].map(
      entry => entry[language] ?? entry.en,
    ),
  }),
};

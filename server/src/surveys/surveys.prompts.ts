import type { Industry } from '@shopbell/shared/api/shops';
import { questionTypes } from '@shopbell/shared/api/surveys';
import type { DisplayLanguage } from '@shopbell/shared/languages';
import { languageName, type Prompt } from '../integrations/ai/prompt';
import { shape } from '../integrations/ai/shape';

export interface SurveyData {
  shop: { name: string; industry: Industry };
  language: DisplayLanguage;
  focus: string;
}

export const surveyShape = shape.record({
  title: shape.text,
  questions: shape.listOf(
    shape.record({
      type: shape.oneOf(questionTypes),
      label: shape.text,
      options: shape.listOf(shape.text),
    }),
  ),
});

export const surveyPrompt = (data: SurveyData): Prompt => ({
  task: 'survey',
  instructions: [
    'Write a survey that customers of the local business in `shop` answer on their phone in one minute. It helps them recall their visit, and afterwards each is invited to write a Google review.',
    'Give a short `title` and four or five questions.',
    '- Begin with a `stars` question on the visit as a whole, and end with a `text` question that asks for their own words.',
    '- Between them ask about what matters in this kind of business, and about `focus` if it is not empty.',
    '- A `single` (pick one) or `multi` (pick any) question has three to six short `options`. The other types have none.',
    '- Be polite and neutral. Offer no reward, ask for no particular rating, suggest no wording for a review, and ask for no name, contact details or health details.',
  ].join('\n'),
  data,
  reminder: `Write everything in ${languageName(data.language)}.`,
});

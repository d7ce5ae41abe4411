import type { Industry } from '@shopbell/shared/api/shops';
import type { DisplayLanguage } from '@shopbell/shared/languages';
import { languageName, type Prompt } from '../../integrations/ai/prompt';

export const DESCRIPTION_KEYWORDS = 3;

export interface DescriptionData {
  language: DisplayLanguage;
  shop: { name: string; industry: Industry; category: string; locality: string };
  currentDescription: string;
  facts: string[];
  menu: string[];
  keywords: string[];
  doNotUse: string[];
}

export function descriptionPrompt(data: DescriptionData): Prompt {
  const language = languageName(data.language);
  return {
    task: 'listing_description',
    instructions: `Write the description for a local shop's Google Business Profile, in ${language}, as the shop speaking to someone who has not been there yet.
- Say what the shop is and where, what it offers, and what sets it apart. Use only what \`shop\`, \`currentDescription\`, \`facts\` and \`menu\` say, and invent nothing. A clinic promises no result.
- Work in each of \`keywords\` once at most, where it reads naturally. Use no word from \`doNotUse\`.
- Google allows no web address, phone number, price or special offer here.
- Write three to five sentences, under 600 characters in all. Japanese is polite です・ます.
- Give only the description, as plain text.`,
    data,
    reminder: `Write the ${language} description now.`,
  };
}

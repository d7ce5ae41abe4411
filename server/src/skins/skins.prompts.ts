import type { DisplayLanguage } from '@shopbell/shared/languages';
import { languageName, type Prompt } from '../integrations/ai/prompt';
import { shape } from '../integrations/ai/shape';

export interface SkinProposalsData {
  agencyName: string;
  language: DisplayLanguage;
  wish: string;
}

const proposal = shape.record({
  name: shape.text,
  subtitle: shape.text,
  colors: shape.record({ brand: shape.text, background: shape.text, text: shape.text }),
});

/** Three fields and not a list, so that the schema itself holds the model to three. */
export const skinProposalsShape = shape.record({
  first: proposal,
  second: proposal,
  third: proposal,
});

export const skinProposalsPrompt = (data: SkinProposalsData): Prompt => ({
  task: 'skin_proposals',
  instructions: [
    'The agency in `agencyName` gives local shops a phone app for their Google reviews. Propose three clearly different looks for it, following `wish` if it is not empty.',
    '- `name`: one to three words that evoke the look.',
    '- `subtitle`: a line of at most 40 characters that shop owners see under the agency’s name. Promise no results.',
    '- `colors`, each as #RRGGBB: `brand` is a deep colour for buttons with white labels, `background` is a very pale tint, and `text` is nearly black.',
  ].join('\n'),
  data,
  reminder: `Write each name and subtitle in ${languageName(data.language)}.`,
});

import { DEEPEST_RANK, type Check, type Finding } from '@shopbell/shared/api/diagnosis';
import type { DisplayLanguage } from '@shopbell/shared/languages';
import { languageName, type Prompt } from '../integrations/ai/prompt';
import { shape, type ValueOf } from '../integrations/ai/shape';
import type { ShopEntity } from '../shops/entities/shop.entity';

export interface TodosData {
  shop: Pick<ShopEntity, 'name' | 'industry'>;
  language: DisplayLanguage;
  findings: Record<string, Finding>;
}

const grade = shape.oneOf(['low', 'medium', 'high']);
const proposal = shape.record({
  title: shape.text,
  detail: shape.text,
  effect: grade,
  effort: grade,
});
export type Proposal = ValueOf<typeof proposal>;

/** One to-do under the key of each finding, so that none is left out and none is made up. */
export const todosShape = ({ findings }: TodosData) =>
  shape.record<Record<string, Proposal>>(
    Object.fromEntries(Object.keys(findings).map(key => [key, proposal])),
  );

const meanings: Record<Check, string> = {
  unanswered: 'reviews are waiting for a reply. The figure counts them.',
  replyRate: 'too few recent reviews have a reply. The figure is their percentage.',
  complaints: 'recent reviews keep criticising one topic. The figure counts them.',
  description: 'the description is missing or short. The figure is its length.',
  hours: 'no opening hours are listed.',
  phone: 'no phone number is listed.',
  website: 'no website is listed.',
  menu: 'no menu or list of services is listed.',
  posts: 'there is no recent post. The figure is the days since the last one, if any.',
  rank: `the business ranks low on Maps for the keyword, or with no figure is outside the top ${DEEPEST_RANK}. The to-do leads to a new post.`,
  mentions:
    'AI assistants seldom name the business for the keyword. The figure is a percentage. The to-do leads to the description.',
};

export const todosPrompt = (data: TodosData): Prompt => ({
  task: 'todo_list',
  instructions: [
    'Each entry of `findings` is a weakness of the Google Business Profile of the local business in `shop`. Write its owner one to-do for each, under the same key.',
    '- `title`: the action, in at most ten words. Name the keyword or topic where there is one.',
    '- `detail`: one sentence on how this kind of business can go about it.',
    '- `effect`: how much it is likely to help. `effort`: low is minutes, medium an hour, high a change in how the business runs.',
    '- Write no number, price or percentage: the app shows the measured figures beside your words.',
    '- Promise no result, and never suggest buying, rewarding or filtering reviews.',
    'What each `check` means:',
    ...Object.entries(meanings).map(([check, meaning]) => `- ${check}: ${meaning}`),
  ].join('\n'),
  data,
  reminder: `Write every title and detail in ${languageName(data.language)}, as plain text.`,
});

import { textLanguages } from '@shopbell/shared/languages';
import { tones } from '../../../server/src/drafts/prompts/manner';
import {
  approaches,
  lengths,
  rewrites,
  SAY_IT_IS_LATE,
  USE_THE_NAME,
} from '../../../server/src/drafts/prompts/reply-orders';
import type { ReplyBrief } from '../../../server/src/drafts/writing/reply-brief';
import { languageName } from '../../../server/src/integrations/ai/prompt';
import type { AiRequest } from './fake-task';

export type Brief = Omit<ReplyBrief, 'isSample'> & { tooSimilarTo?: string };
export type Material = Pick<Brief, 'shop' | 'review'> & Partial<Brief> & { toRecommend?: string[] };

/** What a reply's prompt asks for, recognised by the wording of its orders. */
export function readBrief({ data, reminder }: AiRequest<Material>): Brief {
  const says = (order: string) => reminder.includes(order);
  const chosen = <Key extends string>(orders: Record<Key, string>) =>
    (Object.keys(orders) as Key[]).find(key => says(orders[key]));
  return {
    language: textLanguages.find(tag => says(`in ${languageName(tag)} only`)) ?? 'en',
    approach: chosen(approaches) ?? 'thanks',
    tone: chosen(tones) ?? 'polite',
    length: chosen(lengths) ?? 'medium',
    rewrite: chosen(rewrites),
    mayUseName: data.draft?.includes('{{name') ?? says(USE_THE_NAME),
    isLate: says(SAY_IT_IS_LATE),
    keywords: data.toRecommend ?? [],
    doNotUse: [],
    facts: [],
    ownersReplies: [],
    recentOpenings: [],
    ...data,
  };
}

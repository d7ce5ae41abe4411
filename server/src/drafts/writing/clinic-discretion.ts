import type { KeywordEntity } from '../../keywords/entities/keyword.entity';
import type { TextRules } from '../checks/text-rules';
import type { ReviewToAnswer } from './reply-rules';

/** A model cannot repeat a treatment that it is never shown, in the review or as a keyword. */
export function withheldForClinic(
  { text, praised, criticised }: ReviewToAnswer,
  keywords: KeywordEntity[],
  { findKeywords }: TextRules,
) {
  const mentioned = findKeywords(text).map(({ keyword }) => keyword);
  return {
    reviewText: Object.entries({ Praised: praised, Criticised: criticised })
      .filter(([, topics]) => topics.length > 0)
      .map(([opinion, topics]) => `${opinion}: ${topics.join(', ')}.`)
      .join(' '),
    keywords: keywords.filter(keyword => !mentioned.includes(keyword)),
  };
}

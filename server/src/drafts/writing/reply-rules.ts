import type { DraftRequestInput } from '@shopbell/shared/api/drafts';
import { keywordCaps } from '@shopbell/shared/api/keywords';
import { MAX_REPLY_BYTES } from '@shopbell/shared/api/replies';
import type { KeywordLevel } from '@shopbell/shared/api/shops';
import { compileKeywords } from '@shopbell/shared/keywords/matcher';
import type { ReviewEntity } from '../../reviews/entities/review.entity';
import { checkText } from '../checks/check-text';
import type { TextRules } from '../checks/text-rules';
import type { ShopContext } from './shop-context';

export type ReviewToAnswer = Pick<
  ReviewEntity,
  | 'shopId'
  | 'stars'
  | 'text'
  | 'lang'
  | 'author'
  | 'createdAt'
  | 'isComplaint'
  | 'praised'
  | 'criticised'
>;

export interface ReplyRequest extends DraftRequestInput {
  /** Shows what this keyword amount does, whatever the shop's own is. */
  sampleOf?: KeywordLevel;
}

export function replyRules(
  { shop, voice, keywords }: ShopContext,
  review: ReviewToAnswer,
  { lang = review.lang, instruction = '', baseText = '', sampleOf }: ReplyRequest,
): TextRules {
  const shopsNames = [shop.name, voice.signature];
  return {
    lang,
    findKeywords: compileKeywords(keywords, shopsNames),
    keywordCap: keywordCaps[sampleOf ?? shop.keywordLevel],
    supplied: [...shopsNames, ...voice.facts, instruction, baseText],
    names: shopsNames,
    addressee: review.author,
    quotable: review.text,
    avoidWords: voice.avoidWords,
    maxBytes: MAX_REPLY_BYTES,
  };
}

/** A reviewer chooses their own name, which can be an advert, a link or one of the keywords. */
export const isFitToPublish = (name: string, rules: TextRules): boolean =>
  /\p{L}/u.test(name) &&
  checkText(name, { ...rules, keywordCap: 0, names: [], supplied: [] }).every(
    ({ check }) => check === 'wrongLanguage',
  );

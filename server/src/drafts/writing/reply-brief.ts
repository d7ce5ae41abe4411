import type { Rewrite } from '@shopbell/shared/api/drafts';
import type { Industry } from '@shopbell/shared/api/shops';
import type { Voice } from '@shopbell/shared/api/voice';
import { DAY } from '@shopbell/shared/durations';
import type { TextLanguage } from '@shopbell/shared/languages';
import { firstCharacters, isBlank } from '@shopbell/shared/text';
import { detectLanguage } from '../../common/language/detect-language';
import type { TextRules } from '../checks/text-rules';
import { openingOf } from '../voice/opening';
import type { PastReplies } from '../voice/reply-history';
import { unsigned } from '../voice/signature';
import { approachTo, callsForApology, type Approach } from './approach';
import { withheldForClinic } from './clinic-discretion';
import { chooseKeywords } from './keyword-choice';
import { isFitToPublish, type ReplyRequest, type ReviewToAnswer } from './reply-rules';
import { hideName, hideWholeName } from './reviewer-name';
import type { ShopContext } from './shop-context';

/** All that the model is told about one reply. No reviewer's name is in it. */
export interface ReplyBrief {
  shop: { name: string; industry: Industry };
  language: TextLanguage;
  approach: Approach;
  tone: Voice['tone'];
  length: Voice['length'];
  mayUseName: boolean;
  isLate: boolean;
  isSample: boolean;
  keywords: string[];
  doNotUse: string[];
  facts: string[];
  ownersReplies: string[];
  recentOpenings: string[];
  review: { stars: number; text: string };
  draft?: string;
  rewrite?: Rewrite;
  ownerRequest?: string;
}

interface Situation extends ShopContext {
  review: ReviewToAnswer;
  request: ReplyRequest;
  rules: TextRules;
  past: PastReplies;
  now: Date;
}

const LATE_AFTER = 30 * DAY;
const EXAMPLES = { count: 3, length: 500 };
const OPENINGS = { count: 8, length: 40 };

export const excerpts = (texts: string[], { count, length }: typeof EXAMPLES) =>
  [...new Set(texts.map(text => firstCharacters(text, length)))].slice(0, count);

function lessonsFrom(
  { sent, waiting, ownersOwn, apologies }: PastReplies,
  lang: TextLanguage,
  apologises: boolean,
) {
  const inLanguage = (text: string) => detectLanguage(text, lang) === lang;
  // A small model copies what it is told to avoid, and would open its thanks with regret.
  const alike = [...waiting, ...sent].filter(text => apologies.has(text) === apologises);
  return {
    ownersReplies: excerpts([...ownersOwn.filter(inLanguage), ...ownersOwn], EXAMPLES),
    recentOpenings: excerpts(alike.filter(inLanguage).map(openingOf), OPENINGS),
  };
}

function changesAskedFor({ request, review, voice }: Situation) {
  const draft = unsigned(request.baseText ?? '', voice.signature);
  return {
    draft: isBlank(draft) ? undefined : hideName(draft, review.author),
    rewrite: request.rewrite,
    ownerRequest: request.instruction && hideWholeName(request.instruction, review.author),
  };
}

const shownOf = ({ shop, review, keywords, rules }: Situation) =>
  shop.industry === 'clinic'
    ? withheldForClinic(review, keywords, rules)
    : { reviewText: hideWholeName(review.text, review.author), keywords };

export function briefFor(situation: Situation): ReplyBrief {
  const { shop, voice, review, request, rules, past, now } = situation;
  const { reviewText, keywords } = shownOf(situation);
  const changes = changesAskedFor(situation);
  const apologises = callsForApology(review);
  // A revision keeps the keywords that the owner has seen or asked for, and adds none.
  const ownersText = changes.draft && `${changes.draft}\n${changes.ownerRequest ?? ''}`;
  const wanted = ownersText ? rules.findKeywords(ownersText).length : apologises ? 0 : Infinity;
  return {
    shop: { name: shop.name, industry: shop.industry },
    language: rules.lang,
    approach: approachTo(review),
    tone: voice.tone,
    length: voice.length,
    mayUseName: changes.draft
      ? changes.draft.includes('{{name')
      : voice.useReviewerName && isFitToPublish(review.author, rules),
    isLate: now.getTime() - review.createdAt.getTime() > LATE_AFTER,
    isSample: request.sampleOf !== undefined,
    ...chooseKeywords(
      keywords,
      { ...rules, keywordCap: Math.min(wanted, rules.keywordCap) },
      ownersText ?? reviewText,
      [...past.waiting, ...past.sent],
    ),
    facts: voice.facts,
    ...lessonsFrom(past, rules.lang, apologises),
    ...(changes.draft && { recentOpenings: [] }),
    review: { stars: review.stars, text: reviewText },
    ...changes,
  };
}

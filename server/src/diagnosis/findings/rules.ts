import type { ReviewAnalytics } from '@shopbell/shared/api/analytics';
import type {
  AioRun,
  Check,
  Finding,
  KeywordReport,
  RankCheck,
} from '@shopbell/shared/api/diagnosis';
import { reviewTopics } from '@shopbell/shared/api/reviews';
import { mentionPercent } from '@shopbell/shared/diagnosis/findings';
import { DAY } from '@shopbell/shared/durations';
import { isShortDescription } from '@shopbell/shared/listing/values';
import { countCharacters } from '@shopbell/shared/text';
import type { StoredListing } from '../../listing/listing-facts';

// Each rule gives nothing for what has not been measured, and its worst finding first.

const GOOD_REPLY_PERCENT = 80;
/** A complaint recurs once it is made this often, and in this share of the reviews read. */
const RECURRING = { count: 2, share: 0.05 };
const RECENT_POST_DAYS = 14;
const GOOD_RANK = 10;
const GOOD_MENTION_PERCENT = 30;

export function replyFindings(waiting: number, { replies }: ReviewAnalytics): Finding[] {
  const unanswered: Finding = { check: 'unanswered', figure: waiting, fixed: waiting === 0 };
  if (replies.percent === null) return [unanswered];
  const figure = Math.round(replies.percent);
  return [unanswered, { check: 'replyRate', figure, fixed: figure >= GOOD_REPLY_PERCENT }];
}

export function complaintFindings({ topics, since }: ReviewAnalytics): Finding[] {
  if (topics.judged === 0) return [];
  const tooMany = Math.max(RECURRING.count, RECURRING.share * topics.judged);
  return reviewTopics
    .map(criticised => {
      const figure = topics.criticised.find(({ topic }) => topic === criticised)?.count ?? 0;
      const reviews = { criticised, since };
      return { check: 'complaints' as const, reviews, figure, fixed: figure < tooMany };
    })
    .sort((a, b) => b.figure - a.figure);
}

export function listingFindings(listing: StoredListing): Finding[] {
  const { description, hours, phone, website, menuKind, menuSize } = listing;
  const needsAny = (check: Check, figure: number) => ({ check, figure, fixed: figure > 0 });
  return [
    needsAny('hours', new Set(hours.map(({ weekday }) => weekday)).size),
    needsAny('phone', phone ? 1 : 0),
    {
      check: 'description',
      figure: countCharacters(description),
      fixed: !isShortDescription(description),
    },
    ...(menuKind === 'none' ? [] : [needsAny('menu', menuSize)]),
    needsAny('website', website ? 1 : 0),
  ];
}

export function postFinding(lastPostedAt: Date | null, now: Date): Finding {
  const figure = lastPostedAt && Math.max(0, Math.floor((+now - +lastPostedAt) / DAY));
  return { check: 'posts', figure, fixed: figure !== null && figure <= RECENT_POST_DAYS };
}

export const rankFindings = ({ keywords }: KeywordReport<RankCheck>): Finding[] =>
  keywords
    .flatMap(({ text, latest }) => (latest ? { keyword: text, figure: latest.rank } : []))
    .map(found => ({ found, depth: found.figure ?? Number.MAX_SAFE_INTEGER }))
    .sort((a, b) => b.depth - a.depth)
    .map(({ found, depth }) => ({ check: 'rank', ...found, fixed: depth <= GOOD_RANK }));

export const mentionFindings = ({ keywords }: KeywordReport<AioRun>): Finding[] =>
  keywords
    .flatMap(({ text, latest }) => {
      const figure = mentionPercent(latest);
      return figure === null ? [] : { keyword: text, figure };
    })
    .sort((a, b) => a.figure - b.figure)
    .map(found => ({ check: 'mentions', ...found, fixed: found.figure >= GOOD_MENTION_PERCENT }));

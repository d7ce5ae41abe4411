import { isISO8601 } from 'class-validator';
import {
  ChoiceField,
  LanguageField,
  Optional,
  Rule,
  TextField,
  WholeNumberField,
} from '../input/fields';
import { problems } from '../input/problems';
import type { TextLanguage } from '../languages';
import { get, post } from './endpoint';
import { PageQuery, type Page } from './page';

export const reviewFilters = ['unanswered', 'all', 'flagged'] as const;
export type ReviewFilter = (typeof reviewFilters)[number];

/** What a review can praise or criticise. `quality` is the food, treatment or goods themselves. */
export const reviewTopics = [
  'quality',
  'service',
  'waiting',
  'price',
  'cleanliness',
  'atmosphere',
  'location',
  'facilities',
  'booking',
] as const;
export type ReviewTopic = (typeof reviewTopics)[number];

export type ReplyState = 'unanswered' | 'drafted' | 'sent' | 'failed' | 'flagged';
export type FlagReason = 'one_star' | 'complaint' | 'below_threshold';
export type Moderation = 'pending' | 'approved' | 'rejected';
export type Replier = 'user' | 'autopilot';

export interface Review {
  id: string;
  shopId: string;
  externalId: string;
  stars: number;
  /** What the reviewer wrote, without Google's translation. Empty for a rating alone. */
  text: string;
  lang: TextLanguage;
  /** Empty for an anonymous reviewer. */
  author: string;
  createdAt: string;
  /** Rises whenever the reviewer changes the stars or the text. */
  version: number;
  replyState: ReplyState;
  replyText: string | null;
  /** Null also for a reply that was written on Google itself. */
  repliedBy: Replier | null;
  replyModeration: Moderation | null;
  isComplaint: boolean;
  flagReason: FlagReason | null;
  hasDraft: boolean;
  /** A write to Google is under way or unconfirmed, and no other may start. */
  sending: boolean;
}

export interface ReviewSummary {
  counts: Record<ReviewFilter, number>;
  /** Unanswered reviews, leaving out backlog older than 30 days. */
  waiting: number;
  /** How many of the waiting ones have a draft that is not being sent already. */
  draftsReady: number;
  olderBacklog: number;
  /** Present until the first import ends. */
  importing: { imported: number; total: number | null } | null;
}

export const queueScopes = ['waiting', 'olderBacklog'] as const;
export type QueueScope = (typeof queueScopes)[number];

/** The reviews that send-and-next walks through: the newest 100, and how many there are in all. */
export interface ReviewQueue {
  ids: string[];
  total: number;
}

const isInstant = (text: string) => isISO8601(text, { strict: true }) && Date.parse(text) >= 0;

export class ReviewListQuery extends PageQuery {
  @Optional() @ChoiceField(reviewFilters) filter?: ReviewFilter;
  @Optional() @TextField({ max: 100, mayBeEmpty: true }) search?: string;
  @Optional() @WholeNumberField({ min: 1, max: 5 }) stars?: number;
  @Optional() @LanguageField() lang?: TextLanguage;
  @Optional() @ChoiceField(reviewTopics) praised?: ReviewTopic;
  @Optional() @ChoiceField(reviewTopics) criticised?: ReviewTopic;
  /** Only reviews written at or after this instant. */
  @Optional() @Rule('isInstant', isInstant, problems.invalid) since?: string;
}

export class ReviewQueueQuery {
  @ChoiceField(queueScopes) scope!: QueueScope;
}

export const reviewsApi = {
  list: get('/shops/:shopId/reviews', ReviewListQuery).returns<Page<Review>>(),
  summary: get('/shops/:shopId/reviews/summary').returns<ReviewSummary>(),
  queue: get('/shops/:shopId/reviews/queue', ReviewQueueQuery).returns<ReviewQueue>(),
  /** Pull to refresh: asks Google for changes now. */
  refresh: post('/shops/:shopId/reviews/refresh').returns<ReviewSummary>(),
};

import { DAY, HOUR } from '@shopbell/shared/durations';
import type { Clock } from '../../server/src/common/clock';
import type { ReviewChange } from '../fakes/google/review-book';
import { composeReview } from './compose-review';
import { Dice } from './dice';
import type { Past, WrittenReview } from './story';

export interface DatedReview extends WrittenReview {
  externalId: string;
  createdAt: Date;
  reply?: string;
  repliedAt?: Date;
}

const NEWEST_DAYS_AGO = 3.5;
const HISTORY_DAYS = 720;
/** Above 1, reviews come more often as today nears. */
const GROWTH = 1.15;
const OVERLOOKED_ONE_IN = 70;

/** Newest first. Replies came within hours once the shop was linked, and late or never before. */
export function pastReviews(clock: Clock, seed: string, past: Past): DatedReview[] {
  const dice = new Dice(seed);
  return Array.from({ length: past.reviewCount }, (_, index) => {
    const position = (index + dice.between(0, 1)) / past.reviewCount;
    const daysAgo = NEWEST_DAYS_AGO + HISTORY_DAYS * position ** GROWTH;
    const { reply, ...written } = composeReview(dice, past.phrasebook);
    const review = {
      ...written,
      externalId: `past-${index}`,
      createdAt: clock.before(daysAgo * DAY),
    };

    const wasLinked = daysAgo < past.linkedDaysAgo;
    const hoursToReply = wasLinked ? dice.between(0.5, 14) : dice.between(20, 140);
    const repliedAt = clock.before(daysAgo * DAY - hoursToReply * HOUR);
    const isOverlooked = !wasLinked && index % OVERLOOKED_ONE_IN === 0;
    return isOverlooked || repliedAt > clock.now() ? review : { ...review, reply, repliedAt };
  });
}

export const waitingReviews = (clock: Clock, { waiting }: Past): DatedReview[] =>
  waiting.map(({ hoursAgo, ...review }, index) => ({
    ...review,
    externalId: `waiting-${index}`,
    createdAt: clock.before(hoursAgo * HOUR),
  }));

export function forGoogle(review: DatedReview): ReviewChange {
  const { externalId, author, stars, lang, translations, createdAt, reply, repliedAt } = review;
  return {
    externalId,
    author,
    stars,
    comment: lang && translations?.[lang],
    createdAt,
    reply,
    repliedAt,
  };
}

import { IsNull } from 'typeorm';
import type { Clock } from '../../server/src/common/clock';
import { Jobs } from '../../server/src/common/jobs/jobs';
import { dayIn } from '../../server/src/common/shop-time';
import { ReviewEntity } from '../../server/src/reviews/entities/review.entity';
import { pollJob } from '../../server/src/reviews/import/import.jobs';
import type { FakeLocation } from '../fakes/google/directory';
import type { ReviewChange } from '../fakes/google/review-book';
import { linkShop, locationOf } from '../stand-in/shop-locations';
import type { StandIn } from '../stand-in/stand-in';
import { anyShop } from './any-shop';
import { arrivals } from './arrivals';
import { forGoogle, pastReviews, waitingReviews } from './dated-reviews';
import { generateMetrics, generateSearchTerms } from './metrics';
import type { Past, ShopStory } from './story';

export function figuresOf(
  clock: Clock,
  { name, timeZone }: { name: string; timeZone: string },
  past: Past,
) {
  const audience = { seed: name, today: dayIn(timeZone, clock.now()), dailyViews: past.dailyViews };
  return {
    metrics: generateMetrics(audience),
    searchTerms: generateSearchTerms({ ...audience, terms: past.searchTerms }),
  };
}

/** What someone who has just signed up finds at Google. */
export function freshLocation(clock: Clock, { title: name, timeZone }: FakeLocation): object {
  const past: Past = {
    linkedDaysAgo: 0,
    dailyViews: 110,
    searchTerms: [name.toLowerCase()],
    phrasebook: anyShop,
    reviewCount: 24,
    // The last of each kind, because "Add a review" starts from the first.
    waiting: Object.values(arrivals)
      .flatMap(reviews => reviews.slice(-1))
      .map((review, index) => ({ ...review, hoursAgo: 3 + index * 19 })),
  };
  const reviews = [...waitingReviews(clock, past), ...pastReviews(clock, name, past)];
  return { reviews: reviews.map(forGoogle), ...figuresOf(clock, { name, timeZone }, past) };
}

/** Posts reviews at Google and queues the shop's poll for them. */
export async function receiveReviews(
  standIn: StandIn,
  shopId: string,
  reviews: ReviewChange[],
): Promise<void> {
  standIn.google.writeState(await locationOf(standIn, shopId), { reviews });
  await standIn.app.get(Jobs).enqueue(pollJob, { shopId });
}

/** The fake Google forgets everything when it stops. This rebuilds a location from the database. */
export async function restoreLocation(
  standIn: StandIn,
  shopId: string,
  story: ShopStory,
): Promise<void> {
  const stored = await standIn.database
    .repository(ReviewEntity)
    .findBy({ shopId, deletedAt: IsNull() });
  await locationOf(standIn, shopId, () => ({
    ...story.profile,
    phone: story.phone,
    reviews: stored.map(asGoogleHadIt),
    ...figuresOf(standIn.clock, story.shop, story),
  }));
  await linkShop(standIn, shopId);
}

function asGoogleHadIt(review: ReviewEntity): ReviewChange {
  const { externalId, stars, author, text, createdAt, replyText, repliedAt, replyModeration } =
    review;
  const reply = repliedAt && { reply: replyText, repliedAt, replyModeration };
  return { externalId, stars, author, comment: text, createdAt, ...reply };
}

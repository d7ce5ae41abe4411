import { Injectable } from '@nestjs/common';
import type { ReviewAnalytics, ReviewBucket, ReviewTally } from '@shopbell/shared/api/analytics';
import {
  addDays,
  monthsEarlier,
  stretchBefore,
  type Span,
} from '@shopbell/shared/numbers/calendar';
import {
  bucketUnits,
  cutIntoBuckets,
  rangeEnding,
  type BucketSpan,
  type RangeMonths,
} from '@shopbell/shared/numbers/ranges';
import { meanOf, shownMean, type Ratings } from '@shopbell/shared/numbers/rating-goal';
import { percentOf } from '@shopbell/shared/numbers/shares';
import { Database } from '../../common/database/database';
import { onlyRow } from '../../common/database/only-row';
import { boundsOf } from '../../common/shop-time';
import { ShopBasisService } from '../shop-basis.service';
import { breakdownQuery, spanRatingsQuery, type BreakdownRow } from './review-queries';

const BEFORE_ANY_REVIEW = '1970-01-01';

type RatingsOf = (span: Span) => Ratings;

@Injectable()
export class ReviewAnalyticsService {
  constructor(
    private readonly database: Database,
    private readonly basis: ShopBasisService,
  ) {}

  async read(shopId: string, months: RangeMonths): Promise<ReviewAnalytics> {
    const { today, timeZone } = await this.basis.of(shopId);
    const range = rangeEnding(today, months);
    const buckets = cutIntoBuckets(range, bucketUnits[months]);
    const previous = stretchBefore(range);
    const lastYear = monthsEarlier(range, 12);
    const past = { from: BEFORE_ANY_REVIEW, to: addDays(range.from, -1) };
    const spans = [range, previous, lastYear, past, ...buckets];
    const ratingsOf = await this.rateSpans(shopId, timeZone, spans);

    const [since, until] = boundsOf(timeZone, range);
    const { stars, languages, answered, medianSeconds, ...topics } = onlyRow(
      await this.database.rows<BreakdownRow>(breakdownQuery, [shopId, since, until]),
    );
    return {
      ...tally(ratingsOf(range)),
      range,
      since: since.toISOString(),
      unit: bucketUnits[months],
      buckets: followRating(buckets, ratingsOf(past), ratingsOf),
      previous: { ...previous, ...tally(ratingsOf(previous)) },
      lastYear: { ...lastYear, ...tally(ratingsOf(lastYear)) },
      stars: [5, 4, 3, 2, 1].map(
        level => stars.find(row => row.stars === level) ?? { stars: level, count: 0 },
      ),
      languages,
      topics,
      replies: { answered, percent: percentOf(answered, ratingsOf(range).count), medianSeconds },
    };
  }

  private async rateSpans(shopId: string, timeZone: string, spans: Span[]): Promise<RatingsOf> {
    const bounds = spans.map(span => boundsOf(timeZone, span));
    const rows = await this.database.rows<Ratings>(spanRatingsQuery, [
      shopId,
      bounds.map(([start]) => start),
      bounds.map(([, end]) => end),
    ]);
    return span => rows[spans.indexOf(span)] ?? { count: 0, starSum: 0 };
  }
}

const tally = (ratings: Ratings): ReviewTally => ({
  count: ratings.count,
  average: meanOf(ratings),
});

function followRating(buckets: BucketSpan[], past: Ratings, ratingsOf: RatingsOf): ReviewBucket[] {
  const overall = { ...past };
  return buckets.map(bucket => {
    const ratings = ratingsOf(bucket);
    overall.count += ratings.count;
    overall.starSum += ratings.starSum;
    return { ...bucket, ...tally(ratings), overallAverage: shownMean(overall) };
  });
}

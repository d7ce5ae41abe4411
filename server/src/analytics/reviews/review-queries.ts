import type { ReviewAnalytics, TopicCount } from '@shopbell/shared/api/analytics';

/** The reviews of shop `$1`, open for further conditions. */
export const SHOP_REVIEWS = `reviews WHERE "shopId" = $1 AND "deletedAt" IS NULL`;

export const RATINGS = `count(*) AS count, coalesce(sum(stars), 0) AS "starSum"`;

export const writtenBetween = (start: string, end: string) =>
  `${SHOP_REVIEWS} AND "createdAt" >= ${start} AND "createdAt" < ${end}`;

/** One row of `Ratings` for each pair of moments. */
export const spanRatingsQuery = `
  SELECT ratings.*
  FROM unnest($2::timestamptz[], $3::timestamptz[]) WITH ORDINALITY AS span(start, stop, place),
    LATERAL (SELECT ${RATINGS} FROM ${writtenBetween('start', 'stop')}) ratings
  ORDER BY place`;

export interface BreakdownRow extends Pick<ReviewAnalytics, 'stars' | 'languages'> {
  praised: TopicCount[];
  criticised: TopicCount[];
  withText: number;
  judged: number;
  answered: number;
  medianSeconds: number | null;
}

const mostFrequent = (column: string, source: string) => `(
  SELECT coalesce(json_agg(tally ORDER BY count DESC, ${column}), '[]')
  FROM (SELECT ${column}, count(*) AS count FROM ${source} GROUP BY ${column}) tally)`;

// A judged review had text, even if Google's content has since been blanked.
export const breakdownQuery = `
  WITH written AS (
    SELECT stars, lang, praised, criticised, answered, verdict IS NOT NULL AS judged,
      text <> '' OR verdict IS NOT NULL AS "hasText",
      date_part('epoch', "repliedAt" - "createdAt") AS wait
    FROM ${writtenBetween('$2', '$3')})
  SELECT ${mostFrequent('stars', 'written')} AS stars,
    ${mostFrequent('lang', 'written WHERE "hasText"')} AS languages,
    ${mostFrequent('topic', 'written, unnest(praised) topic WHERE judged')} AS praised,
    ${mostFrequent('topic', 'written, unnest(criticised) topic WHERE judged')} AS criticised,
    count(*) FILTER (WHERE "hasText") AS "withText",
    count(*) FILTER (WHERE judged) AS judged,
    count(*) FILTER (WHERE answered) AS answered,
    percentile_cont(0.5) WITHIN GROUP (ORDER BY wait) FILTER (WHERE answered AND wait >= 0) AS "medianSeconds"
  FROM written`;

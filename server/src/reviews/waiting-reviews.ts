import type { QueueScope } from '@shopbell/shared/api/reviews';
import { DAY } from '@shopbell/shared/durations';
import type { Clock } from '../common/clock';
import { filterConditions, hasDraft, isSending, reviewsWithDrafts } from './review-sql';

// In the SQL here, $1 is the shop's id and $2 is `backlogCutoff`.

/** Backlog written before this no longer counts as waiting. */
export const backlogCutoff = (clock: Clock): Date => clock.before(30 * DAY);

export const scopeConditions: Record<QueueScope, string> = {
  waiting: `NOT (r."isBacklog" AND r."createdAt" < $2)`,
  olderBacklog: `r."isBacklog" AND r."createdAt" < $2`,
};

const firstImportProgress = `
  SELECT json_build_object('imported', (SELECT count(*) FROM reviews r WHERE ${filterConditions.all}), 'total', total)
  FROM shops LEFT JOIN review_imports ON "shopId" = id
  WHERE id = $1 AND "linkState" <> 'unlinked' AND "firstEndedAt" IS NULL`;

/** Selects one row: `waiting`, `draftsReady`, `olderBacklog` and `importing`. */
export const waitingCountsSql = `
  SELECT count(*) FILTER (WHERE ${scopeConditions.waiting}) AS waiting,
    count(*) FILTER (WHERE ${scopeConditions.waiting} AND ${hasDraft} AND NOT ${isSending}) AS "draftsReady",
    count(*) FILTER (WHERE ${scopeConditions.olderBacklog}) AS "olderBacklog",
    (${firstImportProgress}) AS importing
  FROM ${reviewsWithDrafts}
  WHERE ${filterConditions.unanswered}`;

import type { ReviewFilter } from '@shopbell/shared/api/reviews';

// The parts that the prepared reads share. `r` is the review and `d` its draft.

export const reviewsWithDrafts = `reviews r LEFT JOIN reply_drafts d ON d."reviewId" = r.id`;

export const hasDraft = `(d.text <> '') IS TRUE`;

/** A write to Google is open. The states are those of the index `one_sender_per_review`. */
export const isSending = `EXISTS (
  SELECT FROM reply_writes WHERE "reviewId" = r.id AND state IN ('checking', 'writing'))`;

const all = `r."shopId" = $1 AND r."deletedAt" IS NULL`;

/** Each matches a partial index. $1 is the shop's id. */
export const filterConditions: Record<ReviewFilter, string> = {
  all,
  unanswered: `${all} AND NOT r.answered`,
  flagged: `${all} AND NOT r.answered AND r."flagReason" IS NOT NULL`,
};

export const asIsoText = (column: string) =>
  `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** A `Review` exactly as the API answers it, so that rows need no mapping. */
export const reviewColumns = `
  r.id, r."shopId", r."externalId", r.stars, r.text, r.lang, r.author, r.version,
  r."replyText", r."repliedBy", r."replyModeration", r."isComplaint",
  ${asIsoText('r."createdAt"')} AS "createdAt",
  ${hasDraft} AS "hasDraft",
  ${isSending} AS sending,
  CASE WHEN NOT r.answered THEN r."flagReason" END AS "flagReason",
  CASE
    WHEN r.answered THEN 'sent'
    WHEN r."sendFailure" IS NOT NULL OR r."replyModeration" = 'rejected' THEN 'failed'
    WHEN r."flagReason" IS NOT NULL THEN 'flagged'
    WHEN ${hasDraft} THEN 'drafted'
    ELSE 'unanswered'
  END AS "replyState"`;

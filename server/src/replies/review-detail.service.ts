import { Injectable } from '@nestjs/common';
import { commonErrors } from '@shopbell/shared/api/errors';
import type { ReviewDetail } from '@shopbell/shared/api/replies';
import { AppError } from '../common/app-error';
import { Database, prepared } from '../common/database/database';
import { detectLanguage } from '../common/language/detect-language';
import type { ReplyDraftEntity } from '../drafts/entities/reply-draft.entity';
import { presentDraft } from '../drafts/present-draft';
import { asIsoText, reviewColumns, reviewsWithDrafts } from '../reviews/review-sql';

type DraftAsJson = Omit<ReplyDraftEntity, 'updatedAt'> & { updatedAt: string };
type DetailRow = Omit<ReviewDetail, 'draft' | 'complaintReasonLang'> & {
  draft: DraftAsJson | null;
};

const detailQuery = prepared(`
  SELECT ${reviewColumns}, to_json(d) AS draft,
    r.translation, r."translationLang", r."complaintReason", r.praised, r.criticised, r."isBacklog",
    r."replyViolation", r."sendFailure", r."deletedAt" IS NOT NULL AS deleted,
    ${asIsoText('r."repliedAt"')} AS "repliedAt",
    (SELECT email FROM users WHERE id = r."repliedByUserId") AS "repliedByEmail"
  FROM ${reviewsWithDrafts}
  WHERE r.id = $1`);

@Injectable()
export class ReviewDetailService {
  constructor(private readonly database: Database) {}

  async get(reviewId: string): Promise<ReviewDetail> {
    const [row] = await this.database.rows<DetailRow>(detailQuery, [reviewId]);
    if (!row) throw new AppError(commonErrors.not_permitted);
    const { draft, complaintReason } = row;
    // A new field goes before the spread: after it, Node 20 makes a hidden class for each object.
    return {
      complaintReasonLang: complaintReason
        ? detectLanguage(complaintReason, row.translationLang ?? row.lang)
        : null,
      ...row,
      draft: draft && presentDraft({ ...draft, updatedAt: new Date(draft.updatedAt) }),
    };
  }
}

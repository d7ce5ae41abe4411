import { autopilotErrors, type AutopilotChangesInput } from '@shopbell/shared/api/autopilot';
import { AppError } from '../common/app-error';
import type { AutopilotEntity } from './entities/autopilot.entity';

/** The settings after a person's changes. Starting to publish unread text takes their consent. */
export function withChanges(
  before: AutopilotEntity,
  changes: AutopilotChangesInput,
  { userId, now }: { userId: string; now: Date },
): AutopilotEntity {
  const {
    enabled = before.enabled,
    minStars = before.minStars,
    backfill = before.backfill,
    postAuto = before.postAuto,
    postAutoApprove = before.postAutoApprove,
  } = changes;
  const startsReplying = enabled && !before.enabled;
  const startsApproving =
    postAutoApprove && !before.approveConfirmedAt && (changes.postAuto || changes.postAutoApprove);
  if ((startsReplying || startsApproving) && !changes.confirmed) {
    throw AppError.onField('confirmed', autopilotErrors.consent_required);
  }
  const confirmedAt = startsApproving ? now : before.approveConfirmedAt;
  return {
    ...before,
    ...(startsReplying && { agreedByUserId: userId, agreedAt: now }),
    enabled,
    minStars,
    backfill,
    backfillSince: enabled && backfill ? (before.backfillSince ?? now) : null,
    postAuto,
    postAutoApprove,
    approveConfirmedAt: postAutoApprove && changes.postAuto !== false ? confirmedAt : null,
  };
}

import { randomUUID } from 'node:crypto';
import { MINUTE } from '@shopbell/shared/durations';
import { AutopilotCaseEntity } from '../../../server/src/autopilot/entities/autopilot-case.entity';
import { ReplyWriteEntity } from '../../../server/src/replies/entities/reply-write.entity';
import { ReviewEntity } from '../../../server/src/reviews/entities/review.entity';
import type { StandIn } from '../../stand-in/stand-in';
import type { SeedStep } from '../seed';

async function creditToAutopilot({ database }: StandIn, review: ReviewEntity): Promise<void> {
  const { id: reviewId, shopId, replyText: text } = review;
  const sentAt = new Date(review.createdAt.getTime() + 2 * MINUTE);
  const author = { repliedBy: 'autopilot', repliedByUserId: null } as const;
  await database.repository(ReviewEntity).update(reviewId, { ...author, repliedAt: sentAt });
  await database
    .repository(AutopilotCaseEntity)
    .insert({ reviewId, shopId, isBackfill: false, openedAt: sentAt });
  await database.repository(ReplyWriteEntity).insert({
    ...author,
    id: randomUUID(),
    reviewId,
    text,
    action: 'send',
    state: 'done',
    createdAt: sentAt,
    heldUntil: sentAt,
  });
}

/** Autopilot has a past but is off, so that the demo's new reviews wait for a person. */
export const step: SeedStep = async (standIn, shops) => {
  for (const { shopId } of Object.values(shops)) {
    const reviews = await standIn.database.repository(ReviewEntity).find({
      where: { shopId, stars: 5, answered: true, verdict: 'clear' },
      order: { createdAt: 'DESC' },
      take: 6,
    });
    for (const review of reviews) await creditToAutopilot(standIn, review);
  }
};

import { Injectable } from '@nestjs/common';
import { replyErrors } from '@shopbell/shared/api/replies';
import { AppError } from '../common/app-error';
import { Database } from '../common/database/database';
import type { LocationAccess } from '../integrations/google/google-access';
import { GoogleError } from '../integrations/google/google-error';
import type { GoogleReply, GoogleReview } from '../integrations/google/google-review';
import { GoogleReviews } from '../integrations/google/google-reviews';
import { LinkAccessService } from '../link/link-access.service';
import { ReviewEntity } from '../reviews/entities/review.entity';
import { ReviewReader } from '../reviews/import/review-reader';
import type { ReplyWriteEntity } from './entities/reply-write.entity';
import { isFulfilled, objectionTo, type ReplyOrder } from './reply-order';
import { sendFailureOf } from './send-failure';
import { WriteLog } from './write-log';
import { WriteSettler } from './write-settler';

interface Attempt {
  /** As we knew it when the order came. */
  review: ReviewEntity;
  access: LocationAccess;
  write: ReplyWriteEntity;
}

/** The only code that changes a reply at Google, for people and for autopilot alike. */
@Injectable()
export class ReplySender {
  constructor(
    private readonly database: Database,
    private readonly links: LinkAccessService,
    private readonly google: GoogleReviews,
    private readonly reader: ReviewReader,
    private readonly log: WriteLog,
    private readonly settler: WriteSettler,
  ) {}

  /** Returns once Google holds what the order asks for, and otherwise throws. */
  async carryOut(order: ReplyOrder): Promise<void> {
    const review = await this.stored(order.reviewId);
    const access = await this.accessFor(order, review.shopId);
    await this.settler.settleOpenWrite(review, access);

    const opened = await this.log.open(order);
    const write = await this.check(order, { review, access, write: opened }).catch(
      async (error: unknown) => {
        await this.log.close(opened, 'stopped', sendFailureOf(error));
        throw error;
      },
    );
    if (write) await this.publish({ review, access, write });
  }

  private async accessFor(order: ReplyOrder, shopId: string): Promise<LocationAccess> {
    try {
      // Autopilot takes a person's deadline too, since that keeps a sender inside its hold.
      return await this.links.forPerson(shopId);
    } catch (error) {
      await this.log.showFailure(order, sendFailureOf(error));
      throw error;
    }
  }

  /** Google's call overwrites, so the review is read first. Gives the write, if one is needed. */
  private async check(
    order: ReplyOrder,
    { review, access, write }: Attempt,
  ): Promise<ReplyWriteEntity | null> {
    const found = await this.reader.readOne(access, review);
    if (!found) throw new AppError(replyErrors.review_deleted);
    if (isFulfilled(order, found)) {
      await this.accept(write, found);
      return null;
    }
    const objection = objectionTo(order, review, found);
    if (objection) throw new AppError(objection);
    return this.database.transaction(async () => {
      await order.assertWanted?.();
      return this.log.markWriting(write);
    });
  }

  /** The text is there already. It becomes this sender's, unless we know whose it is. */
  private async accept(write: ReplyWriteEntity, { reply }: GoogleReview): Promise<void> {
    const { repliedBy } = await this.stored(write.reviewId);
    if (write.action === 'send' && !repliedBy) await this.log.markDone(write, reply);
    else await this.log.close(write, 'stopped');
  }

  private async publish(attempt: Attempt): Promise<void> {
    try {
      await this.log.markDone(attempt.write, await this.call(attempt));
    } catch (error) {
      // After a failure of our own the write stays open, and the sweep asks Google about it.
      if (!(error instanceof GoogleError)) throw error;
      await this.recover(attempt, error);
    }
  }

  private async call({ review, access, write }: Attempt): Promise<GoogleReply | null> {
    if (write.text !== null) return this.google.putReply(access, review.externalId, write.text);
    await this.google.deleteReply(access, review.externalId);
    return null;
  }

  /** A write counts as failed only when it neither has arrived nor still can. */
  private async recover({ review, access, write }: Attempt, error: GoogleError): Promise<void> {
    const inDoubt = error.outcomeUnknown || error.problem === 'not_found';
    const finding = inDoubt ? await this.settler.lookFor(write, review, access) : 'absent';
    if (finding === 'arrived') return;
    if (finding === 'review_deleted') {
      await this.log.close(write, 'failed');
      throw new AppError(replyErrors.review_deleted);
    }
    if (error.unanswered) throw new AppError(replyErrors.send_unconfirmed, { cause: error });
    if (finding === 'unreadable') await this.log.release(write, sendFailureOf(error));
    else await this.log.close(write, 'failed', sendFailureOf(error));
    throw error;
  }

  private stored(reviewId: string): Promise<ReviewEntity> {
    return this.database.repository(ReviewEntity).findOneByOrFail({ id: reviewId });
  }
}

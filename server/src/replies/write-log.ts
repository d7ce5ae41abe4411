import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { In, Not } from 'typeorm';
import { replyErrors, type SendFailure } from '@shopbell/shared/api/replies';
import { MINUTE } from '@shopbell/shared/durations';
import { AppError } from '../common/app-error';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import type { GoogleReply } from '../integrations/google/google-review';
import { ReviewEntity } from '../reviews/entities/review.entity';
import { ReviewMirror } from '../reviews/import/review-mirror';
import { ReplyWriteEntity, type WriteState } from './entities/reply-write.entity';
import type { ReplyOrder } from './reply-order';

/** Several times the deadline that a sender's calls to Google share. */
const HOLD = MINUTE;

export const mayHaveArrived: WriteState[] = ['writing', 'done', 'unconfirmed'];

const isOpen = () => In<WriteState>(['checking', 'writing']);

/** Every change of state names the state that it leaves, so that racing processes agree on one. */
@Injectable()
export class WriteLog {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly mirror: ReviewMirror,
  ) {}

  /** True even if the reply has since been deleted, and whenever we cannot rule it out. */
  wasEverAnswered(reviewId: string): Promise<boolean> {
    return this.writes().existsBy({
      reviewId,
      state: In(mayHaveArrived),
    });
  }

  allOpen(): Promise<ReplyWriteEntity[]> {
    return this.writes().findBy({ state: isOpen() });
  }

  openOn(reviewId: string): Promise<ReplyWriteEntity | null> {
    return this.writes().findOneBy({ reviewId, state: isOpen() });
  }

  /** Stores the intent, and with it takes the review from every other sender. */
  async open({
    reviewId,
    action,
    text,
    repliedBy,
    repliedByUserId,
  }: ReplyOrder): Promise<ReplyWriteEntity> {
    const id = randomUUID();
    const times = { createdAt: this.clock.now(), heldUntil: this.clock.after(HOLD) };
    await this.writes()
      .createQueryBuilder()
      .insert()
      .values({
        id,
        reviewId,
        action,
        text,
        repliedBy,
        repliedByUserId,
        state: 'checking',
        ...times,
      })
      .orIgnore()
      .execute();
    const write = await this.writes().findOneBy({ id });
    if (!write) throw new AppError(replyErrors.send_in_progress);
    return write;
  }

  /** Refuses a sender that was so slow that it has been given up for dead. */
  async markWriting(write: ReplyWriteEntity): Promise<ReplyWriteEntity> {
    const changes = { state: 'writing' as const, heldUntil: this.clock.after(HOLD) };
    const { affected } = await this.writes().update({ id: write.id, state: 'checking' }, changes);
    if (!affected) throw new AppError(replyErrors.send_in_progress);
    return { ...write, ...changes };
  }

  markDone(write: ReplyWriteEntity, reply: GoogleReply | null): Promise<void> {
    const { id, reviewId, text, repliedBy, repliedByUserId } = write;
    const asWritten = reply && text !== null ? { ...reply, text } : null;
    return this.database.transaction(async () => {
      const { affected } = await this.writes().update(
        { id, state: Not('done') },
        { state: 'done' },
      );
      if (affected)
        await this.mirror.storeOwnReply(reviewId, asWritten, { repliedBy, repliedByUserId });
    });
  }

  /** Its call has ended but could not be checked. The sweep or the next sender asks Google again. */
  release(write: ReplyWriteEntity, failure?: SendFailure): Promise<void> {
    return this.giveUp(write, { heldUntil: write.createdAt }, failure);
  }

  /** With a `failure`, the review shows it in the same step. */
  close(
    write: ReplyWriteEntity,
    state: 'stopped' | 'failed' | 'unconfirmed',
    failure?: SendFailure,
  ): Promise<void> {
    return this.giveUp(write, { state }, failure);
  }

  /** A failed edit or deletion leaves the published reply, and so the review's state, as it was. */
  async showFailure({ reviewId, action }: ReplyOrder, sendFailure?: SendFailure): Promise<void> {
    if (!sendFailure || action === 'delete') return;
    await this.database
      .repository(ReviewEntity)
      .update({ id: reviewId, answered: false }, { sendFailure });
  }

  private giveUp(
    write: ReplyWriteEntity,
    changes: Partial<ReplyWriteEntity>,
    failure?: SendFailure,
  ): Promise<void> {
    return this.database.transaction(async () => {
      const { affected } = await this.writes().update(
        { id: write.id, state: write.state },
        changes,
      );
      if (affected) await this.showFailure(write, failure);
    });
  }

  private writes() {
    return this.database.repository(ReplyWriteEntity);
  }
}

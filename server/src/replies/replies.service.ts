import { Injectable } from '@nestjs/common';
import type { ReviewDetail } from '@shopbell/shared/api/replies';
import { AppError } from '../common/app-error';
import type { Caller } from '../common/http/access';
import { DraftStore } from '../drafts/draft-store';
import type { ReplyOrder } from './reply-order';
import { ReplySender } from './reply-sender';
import { ReviewDetailService } from './review-detail.service';

@Injectable()
export class RepliesService {
  constructor(
    private readonly drafts: DraftStore,
    private readonly sender: ReplySender,
    private readonly details: ReviewDetailService,
  ) {}

  /** A person's order. Whatever happens, their text is kept and they see the review as it stands. */
  async carryOutFor(
    { userId }: Caller,
    order: Omit<ReplyOrder, 'repliedBy' | 'repliedByUserId'>,
  ): Promise<ReviewDetail> {
    const { reviewId, text } = order;
    if (text !== null) await this.drafts.saveSentText(reviewId, text);
    try {
      await this.sender.carryOut({ ...order, repliedBy: 'user', repliedByUserId: userId });
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      throw new AppError(error.kind, { details: await this.details.get(reviewId), cause: error });
    }
    return this.details.get(reviewId);
  }
}

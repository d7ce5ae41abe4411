import { Controller, Param } from '@nestjs/common';
import {
  repliesApi,
  ReplyEditInput,
  ReplyInput,
  ReplyRemovalInput,
} from '@shopbell/shared/api/replies';
import type { Caller } from '../common/http/access';
import { CalledBy, Input, Serves } from '../common/http/route';
import { mayAnswer } from '../reviews/review-access';
import { RepliesService } from './replies.service';
import { ReviewDetailService } from './review-detail.service';

@Controller()
export class RepliesController {
  constructor(
    private readonly details: ReviewDetailService,
    private readonly replies: RepliesService,
  ) {}

  @Serves(repliesApi.detail, mayAnswer)
  detail(@Param('reviewId') reviewId: string) {
    return this.details.get(reviewId);
  }

  @Serves(repliesApi.send, mayAnswer)
  send(
    @CalledBy() caller: Caller,
    @Param('reviewId') reviewId: string,
    @Input() input: ReplyInput,
  ) {
    return this.replies.carryOutFor(caller, { ...input, reviewId, action: 'send' });
  }

  @Serves(repliesApi.edit, mayAnswer)
  edit(
    @CalledBy() caller: Caller,
    @Param('reviewId') reviewId: string,
    @Input() input: ReplyEditInput,
  ) {
    return this.replies.carryOutFor(caller, { ...input, reviewId, action: 'edit' });
  }

  @Serves(repliesApi.remove, mayAnswer)
  remove(
    @CalledBy() caller: Caller,
    @Param('reviewId') reviewId: string,
    @Input() input: ReplyRemovalInput,
  ) {
    return this.replies.carryOutFor(caller, { ...input, reviewId, action: 'delete', text: null });
  }
}

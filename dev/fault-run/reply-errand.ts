import { repliesApi, type ReviewDetail } from '@shopbell/shared/api/replies';
import type { ReviewEntity } from '../../server/src/reviews/entities/review.entity';
import { reviewsOf } from '../fakes/google/review-book';
import type { Errand } from './errand';
import type { Fleet } from './fleet';
import { keepTrying } from './patience';
import type { Report } from './report';
import type { Shop } from './world';

const RIVAL_TEXTS = ['Thank you for coming.', 'We hope to see you again.'];
const WRITTEN_ON_GOOGLE = 'Thanks from all of us.';

/** Two people answer one review at the same moment, each in their own words. */
export class ReplyErrand implements Errand {
  readonly name: string;
  private readonly confirmed = new Set<string>();

  constructor(
    private readonly fleet: Fleet,
    private readonly shop: Shop,
    private readonly review: ReviewEntity,
    /** A third person answers on Google itself, just before them. */
    private readonly isForestalled: boolean,
  ) {
    this.name = `The reply to ${review.id}`;
  }

  async carryOut(): Promise<boolean> {
    const { externalId } = this.review;
    if (this.isForestalled)
      reviewsOf(this.shop.location).change({ externalId, reply: WRITTEN_ON_GOOGLE }, new Date());
    await this.race();
    return keepTrying(async () => {
      const { sending, replyState } = await this.read();
      // Nobody sends while a write is open, so it is up to the workers to end it.
      if (sending) return false;
      if (replyState !== 'sent') await this.race();
      return replyState === 'sent';
    });
  }

  async audit(report: Report): Promise<void> {
    const { externalId } = this.review;
    const book = reviewsOf(this.shop.location);
    const atGoogle = book.find(externalId)?.reply;
    const writes = book.replyWrites.filter(write => write.externalId === externalId).length;
    const { replyText, repliedBy } = await this.read();
    report.count(this.isForestalled ? 'reviews answered on Google first' : 'reviews to answer');
    report.count('replies written to Google', writes);
    report.forbid(this.name, {
      doubled: writes > 1,
      overwritten: this.isForestalled && atGoogle !== WRITTEN_ON_GOOGLE,
      lost: !atGoogle || [...this.confirmed].some(text => text !== atGoogle),
      'not shown as Google holds it': replyText !== atGoogle,
      'credited wrongly': repliedBy !== (this.isForestalled ? null : 'user'),
    });
  }

  private async race(): Promise<void> {
    await Promise.allSettled(
      RIVAL_TEXTS.map(async text => {
        await this.owner().call(repliesApi.send, { reviewId: this.review.id, text });
        this.confirmed.add(text);
      }),
    );
  }

  private read(): Promise<ReviewDetail> {
    return this.owner().call(repliesApi.detail, { reviewId: this.review.id });
  }

  private owner() {
    return this.fleet.as(this.shop.token);
  }
}

import { Injectable } from '@nestjs/common';
import { Database } from '../common/database/database';
import { Jobs } from '../common/jobs/jobs';
import { ReviewEntity } from '../reviews/entities/review.entity';
import { checkText } from './checks/check-text';
import { draftOutdated } from './drafts.events';
import { ReplyDraftEntity } from './entities/reply-draft.entity';
import { replyRules } from './writing/reply-rules';
import { ShopContexts, type ShopContext } from './writing/shop-context';

/** A whole shop, or one of its reviews. */
type Scope = Pick<ReviewEntity, 'shopId'> & Partial<Pick<ReviewEntity, 'id'>>;

type Drafted = ReviewEntity & { draft: ReplyDraftEntity };

const isOutdated = ({ draft, ...review }: Drafted, context: ShopContext) =>
  draft.reviewVersion !== review.version ||
  !draft.text.endsWith(context.voice.signature) ||
  checkText(draft.text, replyRules(context, review, { lang: draft.lang })).length > 0;

/** Finds the untouched, unsent drafts that a changed review or setting has left behind. */
@Injectable()
export class OutdatedDrafts {
  constructor(
    private readonly database: Database,
    private readonly jobs: Jobs,
    private readonly contexts: ShopContexts,
  ) {}

  async find({ shopId, id }: Scope): Promise<ReplyDraftEntity[]> {
    const untouched = (await this.database
      .repository(ReviewEntity)
      .createQueryBuilder('review')
      .innerJoinAndMapOne('review.draft', ReplyDraftEntity, 'draft', 'draft.reviewId = review.id')
      .where({ shopId, ...(id && { id }) })
      .andWhere('NOT review.answered AND review.deletedAt IS NULL AND NOT draft.edited')
      .getMany()) as Drafted[];
    if (untouched.length === 0) return [];
    const context = await this.contexts.of(shopId);
    return untouched.filter(review => isOutdated(review, context)).map(({ draft }) => draft);
  }

  async queueForRedrafting(scope: Scope): Promise<void> {
    const { shopId } = scope;
    const outdated = await this.find(scope);
    await this.jobs.publish(
      draftOutdated,
      ...outdated.map(({ reviewId }) => ({ shopId, reviewId })),
    );
  }
}

import { Injectable } from '@nestjs/common';
import { Any, IsNull, LessThan, LessThanOrEqual, Not } from 'typeorm';
import { Clock } from '../../common/clock';
import { Database } from '../../common/database/database';
import { onlyRow } from '../../common/database/only-row';
import { Jobs } from '../../common/jobs/jobs';
import type { GoogleReply, GoogleReview } from '../../integrations/google/google-review';
import { ShopEntity } from '../../shops/entities/shop.entity';
import { ReviewImportEntity } from '../entities/review-import.entity';
import { ReviewEntity } from '../entities/review.entity';
import { ReviewFlagsService } from '../review-flags.service';
import {
  ratingsChanged,
  replyRejected,
  reviewArrived,
  reviewEdited,
  reviewFlagged,
} from '../reviews.events';
import { changesTo, isNewRejection, newReview, replyColumns, wasEdited } from './review-changes';

export type ReviewAtGoogle = Pick<ReviewEntity, 'shopId' | 'externalId'>;
type ReplyAuthor = Pick<ReviewEntity, 'repliedBy' | 'repliedByUserId'>;

interface Pair {
  stored: ReviewEntity;
  found: GoogleReview;
}

const lock = { mode: 'for_no_key_update' } as const;
const about = ({ shopId, id }: Pick<ReviewEntity, 'shopId' | 'id'>) => ({ shopId, reviewId: id });
const among = (shopId: string, found: GoogleReview[]) => ({
  shopId,
  externalId: Any(found.map(review => review.externalId)),
});

/**
 * Our copy of what Google holds. Each read of Google takes a number before it starts and each
 * change takes one as it is stored, so a slow answer never undoes something newer.
 */
@Injectable()
export class ReviewMirror {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly flags: ReviewFlagsService,
  ) {}

  async nextReading(): Promise<number> {
    const rows = await this.database.rows<{ nextval: number }>(`SELECT nextval('review_readings')`);
    return Number(onlyRow(rows).nextval);
  }

  /** By external id. */
  async copiesOf(
    shopId: string,
    found: GoogleReview[],
    options?: { lock: typeof lock },
  ): Promise<Map<string, ReviewEntity>> {
    const copies = await this.reviews().find({ where: among(shopId, found), ...options });
    return new Map(copies.map(copy => [copy.externalId, copy]));
  }

  store(shopId: string, news: GoogleReview[], reading: number): Promise<void> {
    return this.inTurn(shopId, async () => {
      const shop = await this.database.repository(ShopEntity).findOneBy({ id: shopId });
      if (!shop) return;
      const copies = await this.copiesOf(shopId, news, { lock });
      const added = news.filter(found => !copies.has(found.externalId));
      const changed = news.flatMap(found => {
        const stored = copies.get(found.externalId);
        return stored && stored.reading < reading ? [{ stored, found }] : [];
      });
      await this.add(shop, added);
      await this.change(shop, changed);
      const rerated = changed.some(
        ({ stored, found }) => stored.deletedAt !== null || wasEdited(stored, found),
      );
      if (added.length > 0 || rerated) await this.announceRatings(shopId);
    });
  }

  /** Notes that Google still holds these reviews as we have them. */
  async confirm(shopId: string, found: GoogleReview[], reading: number): Promise<void> {
    await this.inTurn(shopId, () =>
      this.reviews().update(
        { ...among(shopId, found), reading: LessThan(reading) },
        { reading, fetchedAt: this.clock.now() },
      ),
    );
  }

  markDeleted({ shopId, externalId }: ReviewAtGoogle, reading: number): Promise<void> {
    return this.database.transaction(async () => {
      const { affected } = await this.reviews().update(
        { shopId, externalId, deletedAt: IsNull(), reading: LessThan(reading) },
        { deletedAt: this.clock.now(), reading: await this.nextReading() },
      );
      if (affected) await this.announceRatings(shopId);
    });
  }

  /** Stores what a write of our own left at Google. */
  storeOwnReply(reviewId: string, reply: GoogleReply | null, author: ReplyAuthor): Promise<void> {
    return this.database.transaction(async () => {
      const stored = await this.reviews().findOneOrFail({ where: { id: reviewId }, lock });
      await this.reviews().update(reviewId, {
        ...replyColumns(reply),
        ...(reply && author),
        reading: await this.nextReading(),
      });
      if (isNewRejection(stored, reply)) await this.jobs.publish(replyRejected, about(stored));
    });
  }

  private async add(shop: ShopEntity, added: GoogleReview[]): Promise<void> {
    if (added.length === 0) return;
    const stamp = await this.stamp();
    const rows = added.map(found => ({ ...newReview(found, shop, stamp.fetchedAt), ...stamp }));
    await this.reviews().insert(rows);

    const arrivals = rows.filter(row => !row.isBacklog);
    const flagged = arrivals.filter(row => row.flagReason && row.replyText === null);
    await this.jobs.publish(reviewArrived, ...arrivals.map(about));
    await this.jobs.publish(reviewFlagged, ...flagged.map(about));
  }

  private async change(shop: ShopEntity, changed: Pair[]): Promise<void> {
    if (changed.length === 0) return;
    const stamp = await this.stamp();
    const rows = changed.map(({ stored, found }) => {
      const { answered, ...columns } = stored;
      return { ...columns, ...changesTo(stored, found, shop.language), ...stamp };
    });
    await this.reviews().upsert(rows, ['id']);

    const edited = changed.filter(({ stored, found }) => wasEdited(stored, found));
    const rejected = changed.filter(({ stored, found }) => isNewRejection(stored, found.reply));
    await this.jobs.publish(reviewEdited, ...edited.map(({ stored }) => about(stored)));
    await this.jobs.publish(replyRejected, ...rejected.map(({ stored }) => about(stored)));
    for (const { stored, found } of edited) {
      if (found.stars === 1) await this.flags.flag(stored.id, 'one_star');
    }
  }

  /** The mean of half an import could reach a rating goal that the whole doesn't. */
  private async announceRatings(shopId: string): Promise<void> {
    const imports = this.database.repository(ReviewImportEntity);
    const { affected: postponed } = await imports
      .createQueryBuilder()
      .update({ ratingsUnannounced: true })
      .where([
        { shopId, phase: Not('idle') },
        { shopId, fullDueAt: LessThanOrEqual(this.clock.now()) },
      ])
      .execute();
    const complete =
      !postponed && (await imports.existsBy({ shopId, firstEndedAt: Not(IsNull()) }));
    if (complete) await this.jobs.publish(ratingsChanged, { shopId });
  }

  /** Two batches of one shop at once could add a review twice, or deadlock on its rows. */
  private inTurn<Result>(shopId: string, work: () => Promise<Result>): Promise<Result> {
    return this.database.exclusively(`reviews of ${shopId}`, work);
  }

  private async stamp() {
    return { reading: await this.nextReading(), fetchedAt: this.clock.now() };
  }

  private reviews() {
    return this.database.repository(ReviewEntity);
  }
}

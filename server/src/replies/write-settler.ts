import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import type { LocationAccess } from '../integrations/google/google-access';
import { GoogleError } from '../integrations/google/google-error';
import { LinkAccessService } from '../link/link-access.service';
import type { ReviewEntity } from '../reviews/entities/review.entity';
import { ReviewReader } from '../reviews/import/review-reader';
import type { ReplyWriteEntity } from './entities/reply-write.entity';
import { holdsText } from './reply-order';
import { WriteLog } from './write-log';

type Finding = 'arrived' | 'absent' | 'review_deleted' | 'unreadable';

/** Learns what became of a write by asking Google. It never writes there itself. */
@Injectable()
export class WriteSettler {
  constructor(
    private readonly clock: Clock,
    private readonly links: LinkAccessService,
    private readonly reader: ReviewReader,
    private readonly log: WriteLog,
  ) {}

  /** Ends the review's open write, unless its sender may be at work or its call still on the way. */
  async settleOpenWrite(review: ReviewEntity, access?: LocationAccess): Promise<void> {
    const write = await this.log.openOn(review.id);
    if (!write) return;
    // Decided before asking: an answer from inside the hold proves nothing about its end.
    const expired = write.heldUntil <= this.clock.now();
    if (write.state === 'checking') {
      if (expired) await this.log.close(write, 'stopped', 'google_unavailable');
      return;
    }
    const finding = await this.lookFor(write, review, access);
    if (finding === 'arrived' || !expired) return;
    const state = finding === 'unreadable' ? 'unconfirmed' : 'failed';
    await this.log.close(write, state, 'google_unavailable');
  }

  /** A write that is found to have arrived is recorded as done. */
  async lookFor(
    write: ReplyWriteEntity,
    review: ReviewEntity,
    access?: LocationAccess,
  ): Promise<Finding> {
    try {
      const found = await this.reader.readOne(
        access ?? (await this.links.forJob(review.shopId)),
        review,
      );
      if (!found) return 'review_deleted';
      if (!holdsText(found, write.text)) return 'absent';
      await this.log.markDone(write, found.reply);
      return 'arrived';
    } catch (error) {
      if (error instanceof GoogleError) return 'unreadable';
      throw error;
    }
  }
}

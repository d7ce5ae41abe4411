import { Injectable, Logger } from '@nestjs/common';
import { IsNull, LessThan, MoreThan } from 'typeorm';
import { DAY } from '@shopbell/shared/durations';
import { waitAfter } from '../../common/back-off';
import { Clock } from '../../common/clock';
import { Database } from '../../common/database/database';
import type { JobKind } from '../../common/jobs/declarations';
import { Jobs } from '../../common/jobs/jobs';
import type { LocationAccess } from '../../integrations/google/google-access';
import { GoogleError, isGoogleProblem } from '../../integrations/google/google-error';
import { GoogleReviews } from '../../integrations/google/google-reviews';
import type { AboutShop } from '../../shops/shops.events';
import { ReviewImportEntity } from '../entities/review-import.entity';
import { ReviewEntity } from '../entities/review.entity';
import { firstImportEnded, ratingsChanged } from '../reviews.events';
import { ImportHealthService } from './import-health.service';
import { ReviewMirror } from './review-mirror';
import { ReviewReader } from './review-reader';

const FULL_IMPORT_INTERVAL = 7 * DAY;
/** About half an hour of retries. */
const MAX_PART_FAILURES = 6;

export const fullImportJob: JobKind<AboutShop> = {
  name: 'import-all-reviews',
  concurrency: 4,
  uniqueBy: ({ shopId }) => shopId,
};

/** Reads every review of a shop: on linking, weekly, and when a poll cannot account for a change. */
@Injectable()
export class FullImportService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly google: GoogleReviews,
    private readonly reader: ReviewReader,
    private readonly mirror: ReviewMirror,
    private readonly health: ImportHealthService,
  ) {}

  /** If one is already under way, another follows it. */
  async request(shopId: string): Promise<void> {
    await this.imports().update(shopId, { fullDueAt: this.clock.now() });
    await this.jobs.enqueue(fullImportJob, { shopId });
  }

  /** Starts one, or goes on from where the last was interrupted. */
  async run(access: LocationAccess, shopId: string): Promise<void> {
    const stored = await this.imports().findOneBy({ shopId });
    if (!stored) return;
    // Set before the work, so that a crash is retried like any other failure.
    const resumeAt = this.clock.after(waitAfter(stored.attempts));
    await this.imports().update(shopId, { resumeAt, attempts: stored.attempts + 1 });

    const { phase, pageToken, firstReading } =
      stored.phase === 'idle' ? await this.begin(shopId) : stored;
    if (phase === 'listing') await this.listFrom(access, shopId, pageToken);
    await this.askForUnlisted(access, shopId, firstReading);
    await this.finish(shopId);
  }

  private async begin(shopId: string) {
    const start = {
      phase: 'listing' as const,
      pageToken: null,
      firstReading: await this.mirror.nextReading(),
      polledAt: this.clock.now(),
      fullDueAt: this.clock.after(FULL_IMPORT_INTERVAL),
    };
    await this.imports().update(shopId, start);
    return start;
  }

  private async listFrom(
    access: LocationAccess,
    shopId: string,
    start: string | null,
  ): Promise<void> {
    let pageToken = start;
    try {
      do pageToken = await this.importPage(access, shopId, pageToken);
      while (pageToken);
    } catch (error) {
      // Page tokens expire, and the only way on is then from the first page.
      if (isGoogleProblem(error, 'refused'))
        await this.imports().update(shopId, { pageToken: null });
      await this.throwUnlessHopeless(access, shopId, error);
      await this.imports().update(shopId, { phase: 'confirming' });
    }
  }

  private async importPage(
    access: LocationAccess,
    shopId: string,
    token: string | null,
  ): Promise<string | null> {
    const page = await this.reader.comparePage(access, shopId, token);
    await this.reader.storePage(access, page);
    await this.mirror.confirm(shopId, page.reviews, page.reading);
    await this.health.noteSuccess(shopId, page.total);
    const pageToken = page.nextPageToken;
    await this.imports().update(shopId, { pageToken, phase: pageToken ? 'listing' : 'confirming' });
    return pageToken;
  }

  /** Pages can skip reviews, so one that is missing counts as deleted only when Google says so. */
  private async askForUnlisted(
    access: LocationAccess,
    shopId: string,
    firstReading: number,
  ): Promise<void> {
    const unlisted = await this.database.repository(ReviewEntity).find({
      select: { shopId: true, externalId: true },
      where: { shopId, deletedAt: IsNull(), reading: LessThan(firstReading) },
    });
    for (const review of unlisted) {
      await this.reader
        .readOne(access, review)
        .catch((error: unknown) => this.throwUnlessHopeless(access, shopId, error));
    }
  }

  /**
   * Google can fail one part for good, such as the pages beyond about 5,000 reviews. The import
   * then goes on without it, and another follows in a day. An outage of the whole never counts.
   */
  private async throwUnlessHopeless(
    access: LocationAccess,
    shopId: string,
    error: unknown,
  ): Promise<void> {
    if (!(error instanceof GoogleError)) throw error;
    await this.google.assertListable(access);
    await this.imports().increment({ shopId }, 'partFailures', 1);
    if (await this.imports().existsBy({ shopId, partFailures: LessThan(MAX_PART_FAILURES) }))
      throw error;
    const tomorrow = this.clock.after(DAY);
    await this.imports().update({ shopId, fullDueAt: MoreThan(tomorrow) }, { fullDueAt: tomorrow });
    Logger.warn({ msg: 'An import left out what Google keeps failing', shopId, err: error });
  }

  private finish(shopId: string): Promise<void> {
    return this.database.transaction(async () => {
      await this.imports().update(shopId, {
        phase: 'idle',
        attempts: 0,
        partFailures: 0,
        resumeAt: null,
      });
      const { affected: wasFirst } = await this.imports().update(
        { shopId, firstEndedAt: IsNull() },
        { firstEndedAt: this.clock.now() },
      );
      const { affected: rerated } = await this.imports().update(
        { shopId, ratingsUnannounced: true },
        { ratingsUnannounced: false },
      );
      if (wasFirst) await this.jobs.publish(firstImportEnded, { shopId });
      if (rerated) await this.jobs.publish(ratingsChanged, { shopId });
    });
  }

  private imports() {
    return this.database.repository(ReviewImportEntity);
  }
}

import { Injectable, Logger } from '@nestjs/common';
import { LessThanOrEqual } from 'typeorm';
import { HOUR } from '@shopbell/shared/durations';
import { Clock } from '../../common/clock';
import { Database } from '../../common/database/database';
import type { LocationAccess } from '../../integrations/google/google-access';
import { GoogleError } from '../../integrations/google/google-error';
import { LinkAccessService } from '../../link/link-access.service';
import { LinkHealthService } from '../../link/link-health.service';
import { ReviewImportEntity } from '../entities/review-import.entity';

const STALLED_AFTER = 6 * HOUR;

@Injectable()
export class ImportHealthService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly links: LinkAccessService,
    private readonly linkHealth: LinkHealthService,
  ) {}

  /** Runs background work for a shop. If Google fails it, the schedule brings it round again. */
  async attempt(shopId: string, work: (access: LocationAccess) => Promise<unknown>): Promise<void> {
    try {
      await work(await this.links.forJob(shopId));
    } catch (err) {
      await this.noteFailure(shopId);
      if (!(err instanceof GoogleError)) throw err;
      Logger.warn({ msg: 'Reviews could not be read from Google', shopId, err });
    }
  }

  async noteSuccess(shopId: string, total: number): Promise<void> {
    await this.database
      .repository(ReviewImportEntity)
      .update(shopId, { total, succeededAt: this.clock.now() });
    await this.linkHealth.clearStalled(shopId);
  }

  // Judged only on a failure, so that a server that was down doesn't alarm every shop on its return.
  private async noteFailure(shopId: string): Promise<void> {
    const stalled = await this.database
      .repository(ReviewImportEntity)
      .existsBy({ shopId, succeededAt: LessThanOrEqual(this.clock.before(STALLED_AFTER)) });
    if (stalled) await this.linkHealth.markStalled(shopId);
  }
}

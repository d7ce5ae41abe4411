import { Injectable, Logger } from '@nestjs/common';
import { Database } from '../common/database/database';
import { OnJob, Sweep, type JobKind } from '../common/jobs/declarations';
import { Jobs } from '../common/jobs/jobs';
import { GoogleError } from '../integrations/google/google-error';
import { GoogleReviews } from '../integrations/google/google-reviews';
import type { AboutShop } from '../shops/shops.events';
import { LinkEntity } from './entities/link.entity';
import { LinkHealthService } from './link-health.service';
import { LinkTokensService } from './link-tokens.service';

export const checkPermissionJob: JobKind<AboutShop> = {
  name: 'check-link-permission',
  uniqueBy: ({ shopId }) => shopId,
};

/** Breaks a link whose Google user has lost the location, and mends it if they get it back. */
@Injectable()
export class PermissionJobs {
  constructor(
    private readonly database: Database,
    private readonly jobs: Jobs,
    private readonly google: GoogleReviews,
    private readonly tokens: LinkTokensService,
    private readonly health: LinkHealthService,
  ) {}

  @Sweep('recheck-denied-links', '41 * * * *')
  async recheckDeniedLinks(): Promise<void> {
    const denied = await this.links().findBy({ denied: true, refused: false });
    await this.jobs.enqueue(checkPermissionJob, ...denied.map(({ shopId }) => ({ shopId })));
  }

  /** One 403 may be stray, or concern a single feature, so the location's reviews decide. */
  @OnJob(checkPermissionJob)
  async check({ shopId }: AboutShop): Promise<void> {
    const link = await this.links().findOneBy({ shopId, refused: false });
    if (!link) return;
    try {
      await this.google.assertListable(this.tokens.accessThrough(link));
      await this.record(link, { denied: false });
    } catch (err) {
      if (!(err instanceof GoogleError)) throw err;
      Logger.warn({ msg: 'A linked location could not be opened', shopId, err });
      if (err.problem === 'needs_relink') await this.record(link, { denied: true });
    }
  }

  private record(
    { id, shopId }: LinkEntity,
    { denied }: Pick<LinkEntity, 'denied'>,
  ): Promise<void> {
    return this.database.transaction(async () => {
      const { affected } = await this.links().update(
        { id, refused: false, denied: !denied },
        { denied },
      );
      if (!affected) return;
      await (denied ? this.health.markBroken(shopId) : this.health.clearBroken(shopId));
    });
  }

  private links() {
    return this.database.repository(LinkEntity);
  }
}

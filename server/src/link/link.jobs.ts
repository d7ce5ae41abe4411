import { Injectable, Logger } from '@nestjs/common';
import { IsNull, LessThanOrEqual, Not } from 'typeorm';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { OnJob, Sweep, type JobKind } from '../common/jobs/declarations';
import { Jobs } from '../common/jobs/jobs';
import { GoogleError } from '../integrations/google/google-error';
import type { AboutShop } from '../shops/shops.events';
import { ConsentRequestEntity } from './entities/consent-request.entity';
import { LinkEntity } from './entities/link.entity';
import { LinkTicketEntity } from './entities/link-ticket.entity';
import { LinkTokensService } from './link-tokens.service';

const retryRefreshJob: JobKind<AboutShop> = {
  name: 'retry-token-refresh',
  uniqueBy: ({ shopId }) => shopId,
};

@Injectable()
export class LinkJobs {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly tokens: LinkTokensService,
  ) {}

  /** Other work pauses for a broken link, so this is what notices that Google is back. */
  @Sweep('retry-failing-links')
  async retryFailingLinks(): Promise<void> {
    const failing = await this.database
      .repository(LinkEntity)
      .findBy({ failingSince: Not(IsNull()) });
    await this.jobs.enqueue(retryRefreshJob, ...failing.map(({ shopId }) => ({ shopId })));
  }

  @OnJob(retryRefreshJob)
  async retryRefresh({ shopId }: AboutShop): Promise<void> {
    try {
      await this.tokens.accessToken(shopId);
    } catch (err) {
      if (!(err instanceof GoogleError)) throw err;
      Logger.warn({ msg: 'A token refresh failed again', shopId, err });
    }
  }

  @Sweep('forget-abandoned-consents', '*/10 * * * *')
  async forgetAbandonedConsents(): Promise<void> {
    const expired = { expiresAt: LessThanOrEqual(this.clock.now()) };
    await this.database.repository(ConsentRequestEntity).delete(expired);
    await this.database.repository(LinkTicketEntity).delete(expired);
  }
}

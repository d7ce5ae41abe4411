import { Injectable, Logger } from '@nestjs/common';
import { HOUR } from '@shopbell/shared/durations';
import { Clock } from '../../common/clock';
import { Settings } from '../../common/config/settings';
import { Database } from '../../common/database/database';
import { OnEvent, Sweep, type JobKind } from '../../common/jobs/declarations';
import { Jobs } from '../../common/jobs/jobs';
import type { LocationAccess } from '../../integrations/google/google-access';
import { GoogleError } from '../../integrations/google/google-error';
import { GoogleListings } from '../../integrations/google/google-listings';
import { GoogleMenus } from '../../integrations/google/google-menus';
import { turnsPerMinute } from '../../link/google-budget';
import { LinkAccessService } from '../../link/link-access.service';
import { hasLink, LINK_WORKS } from '../../link/link-state';
import { shopLinked } from '../../link/link.events';
import type { AboutShop } from '../../shops/shops.events';
import { ListingSyncEntity } from '../entities/listing-sync.entity';
import { MenuMirror } from '../menu/menu-mirror';
import { ListingMirror } from './listing-mirror';
import { ListingTurns } from './listing-turns';

export const syncListingJob: JobKind<AboutShop> = {
  name: 'sync-listing',
  uniqueBy: ({ shopId }) => shopId,
};

@Injectable()
export class ListingSyncJobs {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly jobs: Jobs,
    private readonly links: LinkAccessService,
    private readonly googleListings: GoogleListings,
    private readonly googleMenus: GoogleMenus,
    private readonly turns: ListingTurns,
    private readonly listingMirror: ListingMirror,
    private readonly menuMirror: MenuMirror,
  ) {}

  async refresh(shopId: string): Promise<void> {
    await this.readGoogle(shopId, await this.links.forPerson(shopId));
  }

  @OnEvent(shopLinked, syncListingJob)
  async sync({ shopId }: AboutShop): Promise<void> {
    if (!(await hasLink(this.database, shopId))) return;
    await this.database
      .repository(ListingSyncEntity)
      .upsert({ shopId, dueAt: this.clock.after(HOUR) }, ['shopId']);
    try {
      await this.readGoogle(shopId, await this.links.forJob(shopId));
    } catch (err) {
      if (!(err instanceof GoogleError)) throw err;
      Logger.warn({ msg: 'The listing could not be read', shopId, err });
    }
  }

  @Sweep('sync-due-listings')
  async syncDue(): Promise<void> {
    const due = await this.database.rows<AboutShop>(
      `SELECT id AS "shopId" FROM shops LEFT JOIN listing_syncs ON "shopId" = id
       WHERE ${LINK_WORKS} AND ("dueAt" IS NULL OR "dueAt" <= $1)
       ORDER BY "dueAt" NULLS FIRST LIMIT $2`,
      [this.clock.now(), turnsPerMinute(this.settings, 'listings')],
    );
    await this.jobs.enqueue(syncListingJob, ...due);
  }

  /** Each part is stored as it comes, so that a failing menu holds no alert back. */
  private async readGoogle(shopId: string, access: LocationAccess): Promise<void> {
    const keep = await this.turns.beginRead(shopId);
    const listing = await this.googleListings.read(access);
    await keep(() => this.listingMirror.store(shopId, listing));
    const menu = await this.googleMenus.read(access, listing.current);
    if (menu) await keep(() => this.menuMirror.store(shopId, menu.entries));
  }
}

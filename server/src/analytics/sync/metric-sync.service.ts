import { Injectable, Logger } from '@nestjs/common';
import { Between } from 'typeorm';
import { DAY, HOUR, MINUTE } from '@shopbell/shared/durations';
import { addDays, addMonths, later, type Span } from '@shopbell/shared/numbers/calendar';
import { waitAfter } from '../../common/back-off';
import { Clock } from '../../common/clock';
import { Database } from '../../common/database/database';
import { dayIn } from '../../common/shop-time';
import { GoogleError } from '../../integrations/google/google-error';
import { GooglePerformance } from '../../integrations/google/google-performance';
import { LinkAccessService } from '../../link/link-access.service';
import { LINK_WORKS } from '../../link/link-state';
import type { AboutShop } from '../../shops/shops.events';
import { MetricDayEntity } from '../entities/metric-day.entity';
import { MetricSyncEntity } from '../entities/metric-sync.entity';
import { ShopBasisService, type ShopBasis } from '../shop-basis.service';

const HISTORY_MONTHS = 18;
/** Google revises a day for about this long. */
const REVISION_DAYS = 14;
const LONGEST_REST = 15 * MINUTE;

@Injectable()
export class MetricSyncService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly links: LinkAccessService,
    private readonly google: GooglePerformance,
    private readonly basis: ShopBasisService,
  ) {}

  /** If Google fails, that is recorded and the stored figures stay. */
  async sync(shopId: string, { personWaits }: { personWaits: boolean }): Promise<void> {
    const startedAt = this.clock.now();
    const span = spanToRead(await this.basis.of(shopId));
    try {
      const access = await (personWaits ? this.links.forPerson(shopId) : this.links.forJob(shopId));
      const days = await this.google.activeDays(access, span);
      await this.database.exclusively(`metrics:${shopId}`, async () => {
        const stored = this.database.repository(MetricDayEntity);
        await stored.delete({ shopId, date: Between(span.from, span.to) });
        await stored.insert(days.map(day => ({ ...day, shopId })));
        await this.recordAttempt(shopId, startedAt);
      });
    } catch (err) {
      await this.recordAttempt(shopId, null);
      if (!(err instanceof GoogleError)) throw err;
      Logger.warn({ msg: 'Metrics could not be fetched', shopId, err });
    }
  }

  /** Those that have waited longest. A broken link is left alone until it is mended. */
  dueShops(limit: number): Promise<AboutShop[]> {
    return this.database.rows(
      `SELECT id AS "shopId" FROM shops LEFT JOIN metric_syncs ON "shopId" = id
       WHERE ${LINK_WORKS} AND ("dueAt" IS NULL OR "dueAt" <= $1)
       ORDER BY "dueAt" NULLS FIRST LIMIT $2`,
      [this.clock.now(), limit],
    );
  }

  lastAttempt(shopId: string): Promise<MetricSyncEntity | null> {
    return this.database.repository(MetricSyncEntity).findOneBy({ shopId });
  }

  private async recordAttempt(shopId: string, succeededAt: Date | null): Promise<void> {
    const failures = succeededAt ? 0 : ((await this.lastAttempt(shopId))?.failures ?? 0) + 1;
    // The first failure may be a stray one, and the screen offers to try again.
    const restsUntil =
      failures > 1 ? this.clock.after(Math.min(waitAfter(failures - 2), LONGEST_REST)) : null;
    await this.database.execute(
      `INSERT INTO metric_syncs AS sync ("shopId", attempts, failed, failures, "restsUntil", "syncedAt", "dueAt")
       VALUES ($1, 1, $2 > 0, $2, $3, $4, $5)
       ON CONFLICT ("shopId") DO UPDATE SET attempts = sync.attempts + 1, failed = $2 > 0, failures = $2,
         "restsUntil" = $3, "syncedAt" = coalesce($4, sync."syncedAt"), "dueAt" = $5`,
      [shopId, failures, restsUntil, succeededAt, this.clock.after(succeededAt ? DAY : HOUR)],
    );
  }
}

function spanToRead({ today, timeZone, data, freshness: { syncedAt } }: ShopBasis): Span {
  const history = { from: addMonths(today, -HISTORY_MONTHS), to: today };
  const syncDay = syncedAt && dayIn(timeZone, new Date(syncedAt));
  // A sync dated in the future came from a wrong clock, and says nothing about what is missing.
  if (!data || !syncDay || syncDay > today) return history;
  return { from: later(addDays(syncDay, -REVISION_DAYS), history.from), to: today };
}

import { Injectable } from '@nestjs/common';
import type { Freshness } from '@shopbell/shared/api/analytics';
import { commonErrors } from '@shopbell/shared/api/errors';
import type { Day, Span } from '@shopbell/shared/numbers/calendar';
import { AppError } from '../common/app-error';
import { Clock } from '../common/clock';
import { Database, prepared } from '../common/database/database';
import { dayIn } from '../common/shop-time';
import type { ShopEntity } from '../shops/entities/shop.entity';
import { lastReportedDay } from './coverage';
import type { SalesAssumptionsEntity } from './entities/sales-assumptions.entity';

interface ShopSettings extends Pick<
  ShopEntity,
  'timeZone' | 'currency' | 'industry' | 'ratingGoalTenths' | 'firstLinkedAt'
> {
  saved: SalesAssumptionsEntity | null;
}

/** What every figure of a shop starts from. */
export interface ShopBasis extends ShopSettings {
  today: Day;
  freshness: Freshness;
  /** From the first day with any activity to the last reported one. */
  data: Span | null;
}

interface BasisRow extends ShopSettings {
  syncedAt: Date | null;
  refreshFailed: boolean;
  firstDay: Day | null;
  lastActiveDay: Day | null;
}

const basisQuery = prepared(`
  SELECT shop."timeZone", shop.currency, shop.industry, shop."ratingGoalTenths", shop."firstLinkedAt",
    sync."syncedAt", sync.failed IS TRUE AS "refreshFailed",
    (SELECT to_json(saved) FROM sales_assumptions saved WHERE "shopId" = $1) AS saved,
    (SELECT min(date) FROM metric_days WHERE "shopId" = $1) AS "firstDay",
    (SELECT max(date) FROM metric_days WHERE "shopId" = $1) AS "lastActiveDay"
  FROM shops shop
  LEFT JOIN metric_syncs sync ON sync."shopId" = shop.id
  WHERE shop.id = $1`);

@Injectable()
export class ShopBasisService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async of(shopId: string): Promise<ShopBasis> {
    const [row] = await this.database.rows<BasisRow>(basisQuery, [shopId]);
    if (!row) throw new AppError(commonErrors.not_permitted);
    const { syncedAt, refreshFailed, firstDay, lastActiveDay } = row;
    const today = dayIn(row.timeZone, this.clock.now());
    const dataThrough =
      syncedAt && lastReportedDay(lastActiveDay, dayIn(row.timeZone, syncedAt), today);
    return {
      today,
      freshness: { dataThrough, syncedAt: syncedAt?.toISOString() ?? null, refreshFailed },
      data: firstDay && dataThrough ? { from: firstDay, to: dataThrough } : null,
      ...row,
    };
  }
}

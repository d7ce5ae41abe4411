import { Injectable } from '@nestjs/common';
import { And, In, LessThan, MoreThanOrEqual } from 'typeorm';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { boundsOf, dayIn } from '../common/shop-time';
import { mayHaveArrived } from '../replies/write-log';
import type { ShopEntity } from '../shops/entities/shop.entity';
import { CaseBook } from './case-book';
import { AutopilotCaseEntity } from './entities/autopilot-case.entity';

/** What autopilot has done in the shop's day. It is read from the logs, so nothing can reset it. */
@Injectable()
export class DayTally {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly cases: CaseBook,
  ) {}

  replies(shop: ShopEntity): Promise<number> {
    return this.writes(shop).getCount();
  }

  backfillReplies(shop: ShopEntity): Promise<number> {
    return this.writes(shop).andWhere('taken.isBackfill').getCount();
  }

  backfillCases(shop: ShopEntity): Promise<number> {
    return this.database
      .repository(AutopilotCaseEntity)
      .countBy({ shopId: shop.id, isBackfill: true, openedAt: this.today(shop) });
  }

  private writes(shop: ShopEntity) {
    return this.cases
      .writes(shop.id)
      .andWhere({ state: In(mayHaveArrived), createdAt: this.today(shop) });
  }

  private today({ timeZone }: ShopEntity) {
    const day = dayIn(timeZone, this.clock.now());
    const [start, end] = boundsOf(timeZone, { from: day, to: day });
    return And(MoreThanOrEqual(start), LessThan(end));
  }
}

import { Injectable } from '@nestjs/common';
import { IsNull, Not } from 'typeorm';
import type { AutopilotChangesInput } from '@shopbell/shared/api/autopilot';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import type { ShopCaller } from '../common/http/access';
import { withChanges } from './consent';
import { AutopilotCaseEntity } from './entities/autopilot-case.entity';
import { AutopilotEntity } from './entities/autopilot.entity';

const allOff: Omit<AutopilotEntity, 'shopId'> = {
  enabled: false,
  minStars: 4,
  backfill: false,
  agreedByUserId: null,
  agreedAt: null,
  backfillSince: null,
  postAuto: false,
  postAutoApprove: false,
  approveConfirmedAt: null,
};

@Injectable()
export class AutopilotSettingsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async get(shopId: string): Promise<AutopilotEntity> {
    const saved = await this.database.repository(AutopilotEntity).findOneBy({ shopId });
    return saved ?? { shopId, ...allOff };
  }

  /** A transaction during which the settings cannot change, in any process. */
  holding<Result>(
    shopId: string,
    work: (settings: AutopilotEntity) => Promise<Result>,
  ): Promise<Result> {
    return this.database.exclusively(`autopilot of ${shopId}`, async () =>
      work(await this.get(shopId)),
    );
  }

  update(
    { shopId, userId }: Pick<ShopCaller, 'shopId' | 'userId'>,
    changes: AutopilotChangesInput,
  ): Promise<AutopilotEntity> {
    return this.holding(shopId, async before => {
      const after = withChanges(before, changes, { userId, now: this.clock.now() });
      await this.database.repository(AutopilotEntity).upsert(after, ['shopId']);
      if (after.enabled && !before.enabled) await this.leaveToBackfill(shopId);
      return after;
    });
  }

  /** What was still waiting when autopilot was turned off is older than the new consent. */
  private async leaveToBackfill(shopId: string): Promise<void> {
    await this.database
      .repository(AutopilotCaseEntity)
      .createQueryBuilder()
      .update({ isBackfill: true })
      .where([
        { shopId, hold: Not(IsNull()) },
        { shopId, dueAt: Not(IsNull()) },
      ])
      .execute();
  }
}

import { Injectable } from '@nestjs/common';
import { In } from 'typeorm';
import type { LinkState } from '@shopbell/shared/api/shops';
import { Database } from '../common/database/database';
import { Jobs } from '../common/jobs/jobs';
import { ShopEntity } from '../shops/entities/shop.entity';
import { linkTroubled, shopLinked } from './link.events';

/** Moves a live link between its states. Each call is safe to repeat: only a change is announced. */
@Injectable()
export class LinkHealthService {
  constructor(
    private readonly database: Database,
    private readonly jobs: Jobs,
  ) {}

  markStalled(shopId: string): Promise<void> {
    return this.move(shopId, ['linked'], 'stalled');
  }

  clearStalled(shopId: string): Promise<void> {
    return this.move(shopId, ['stalled'], 'linked');
  }

  markBroken(shopId: string): Promise<void> {
    return this.move(shopId, ['linked', 'stalled'], 'broken');
  }

  clearBroken(shopId: string): Promise<void> {
    return this.move(shopId, ['broken'], 'linked');
  }

  private move(shopId: string, from: LinkState[], to: LinkState): Promise<void> {
    return this.database.transaction(async () => {
      const { affected } = await this.database
        .repository(ShopEntity)
        .update({ id: shopId, linkState: In(from) }, { linkState: to });
      if (affected)
        await this.jobs.publish(to === 'linked' ? shopLinked : linkTroubled, { shopId });
    });
  }
}

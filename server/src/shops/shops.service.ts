import { Injectable } from '@nestjs/common';
import type { NewShopInput, ShopChangesInput } from '@shopbell/shared/api/shops';
import { matchDisplayLanguage, type DisplayLanguage } from '@shopbell/shared/languages';
import { UserDirectory } from '../accounts/user-directory';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { Jobs } from '../common/jobs/jobs';
import { ShopEntity } from './entities/shop.entity';
import { keywordLevelChanged, setupCompleted } from './shops.events';

@Injectable()
export class ShopsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly users: UserDirectory,
  ) {}

  get(id: string): Promise<ShopEntity> {
    return this.database.repository(ShopEntity).findOneByOrFail({ id });
  }

  /** The language that the owner reads. A shop that has no owner yet goes by its own. */
  async ownerLanguage(shop: Pick<ShopEntity, 'ownerId' | 'language'>): Promise<DisplayLanguage> {
    if (shop.ownerId) return (await this.users.get(shop.ownerId)).language;
    return matchDisplayLanguage(shop.language) ?? 'en';
  }

  async create(
    ownerId: string | null,
    input: NewShopInput,
    agencyId: string | null = null,
  ): Promise<ShopEntity> {
    const language = await this.ownerLanguage({ ownerId, language: 'ja' });
    const defaults = { language, timeZone: 'Asia/Tokyo', currency: 'JPY' };
    return this.database
      .repository(ShopEntity)
      .save({ ...defaults, ...input, ownerId, agencyId, createdAt: this.clock.now() });
  }

  update(shopId: string, changes: ShopChangesInput): Promise<ShopEntity> {
    return this.database.transaction(async () => {
      await this.database.repository(ShopEntity).save({ ...changes, id: shopId });
      if (changes.keywordLevel) await this.jobs.publish(keywordLevelChanged, { shopId });
      return this.get(shopId);
    });
  }

  completeSetup(shopId: string): Promise<ShopEntity> {
    return this.database.transaction(async () => {
      const { affected } = await this.database
        .repository(ShopEntity)
        .update({ id: shopId, setupComplete: false }, { setupComplete: true });
      if (affected) await this.jobs.publish(setupCompleted, { shopId });
      return this.get(shopId);
    });
  }
}

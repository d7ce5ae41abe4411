import { Injectable } from '@nestjs/common';
import type { ListingValues } from '@shopbell/shared/listing/values';
import type { Day } from '@shopbell/shared/numbers/calendar';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { dayIn } from '../common/shop-time';
import { ShopsService } from '../shops/shops.service';
import { ListingEntity } from './entities/listing.entity';

export type StoredListing = ListingValues & Omit<ListingEntity, 'values'>;

@Injectable()
export class ListingFacts {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly shops: ShopsService,
  ) {}

  /** What Google last showed, without the special days that are over. Null before the first read. */
  async of(shopId: string): Promise<StoredListing | null> {
    const listing = await this.database.repository(ListingEntity).findOneBy({ shopId });
    if (!listing) return null;
    const { values, ...rest } = listing;
    const today = await this.today(shopId);
    const specialDays = values.specialDays.filter(({ date }) => date >= today);
    return { ...rest, ...values, specialDays };
  }

  async today(shopId: string): Promise<Day> {
    return dayIn((await this.shops.get(shopId)).timeZone, this.clock.now());
  }
}

import { Injectable } from '@nestjs/common';
import type { ShopChoice } from '@shopbell/shared/api/staff';
import { Database } from '../common/database/database';
import type { Caller } from '../common/http/access';
import { ShopEntity } from '../shops/entities/shop.entity';

const WITHIN_AGENCY = `shop.agencyId IN (SELECT id FROM agencies WHERE :agencyId = ANY(id || "ancestorIds"))`;

/** Every shop to which `Access.shop('administer')` would admit a caller. */
@Injectable()
export class AdministeredShops {
  constructor(private readonly database: Database) {}

  of({ userId, agencyId, proxy }: Caller): Promise<ShopChoice[]> {
    const shops = this.database
      .repository(ShopEntity)
      .createQueryBuilder('shop')
      .select(['shop.id', 'shop.name'])
      .orderBy('shop.name');
    if (proxy) shops.where({ id: proxy.shopId });
    else if (agencyId) shops.where(WITHIN_AGENCY, { agencyId });
    else shops.where({ ownerId: userId });
    return shops.getMany();
  }
}

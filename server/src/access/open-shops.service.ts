import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@shopbell/shared/api/page';
import type { Shop } from '@shopbell/shared/api/shops';
import { Database } from '../common/database/database';
import { pageNewestFirst } from '../common/database/paging';
import type { Caller } from '../common/http/access';
import { ShopEntity } from '../shops/entities/shop.entity';
import { presentShop } from '../shops/present-shop';
import { fullRights, staffRights } from '../shops/shop-rights';
import { StaffGrantEntity } from './entities/staff-grant.entity';

/** The shops that a caller can open: their own and those granted to them, or a proxy's one. */
@Injectable()
export class OpenShopsService {
  constructor(private readonly database: Database) {}

  async list({ userId, proxy }: Caller, query: PageQuery): Promise<Page<Shop>> {
    const grants = await this.database.repository(StaffGrantEntity).findBy({ userId });
    const granted = new Map(grants.map(grant => [grant.shopId, grant.permissions]));

    const shops = this.database.repository(ShopEntity).createQueryBuilder('shop');
    if (proxy) shops.where({ id: proxy.shopId });
    else
      shops.where('(shop.ownerId = :userId OR shop.id = ANY(:granted))', {
        userId,
        granted: [...granted.keys()],
      });

    const { items, nextCursor } = await pageNewestFirst(shops, query);
    const rightsIn = (shop: ShopEntity) =>
      proxy || shop.ownerId === userId ? fullRights : staffRights(granted.get(shop.id));
    return { items: items.map(shop => presentShop(shop, rightsIn(shop))), nextCursor };
  }
}

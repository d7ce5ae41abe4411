import { Not } from 'typeorm';
import type { Database } from '../common/database/database';
import { ShopEntity } from '../shops/entities/shop.entity';

/** SQL for a row of `shops` whose link is worth a call to Google: a stalled one may recover. */
export const LINK_WORKS = `"linkState" IN ('linked', 'stalled')`;

/** True also while the link is broken. */
export const hasLink = (database: Database, shopId: string): Promise<boolean> =>
  database.repository(ShopEntity).existsBy({ id: shopId, linkState: Not('unlinked') });

import type { Database } from '../common/database/database';
import { LinkEntity } from '../link/entities/link.entity';

/** Null for a shop that is unlinked, or not yet on the map. */
export async function placeIdOf(database: Database, shopId: string): Promise<string | null> {
  return (await database.repository(LinkEntity).findOneBy({ shopId }))?.placeId ?? null;
}

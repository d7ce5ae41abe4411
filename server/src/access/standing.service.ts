import { Injectable } from '@nestjs/common';
import { MoreThan } from 'typeorm';
import type { Permission } from '@shopbell/shared/api/shops';
import { MINUTE } from '@shopbell/shared/durations';
import type { TokenClaims } from '../accounts/access-tokens';
import { Clock } from '../common/clock';
import { Database, prepared, type PreparedQuery } from '../common/database/database';
import type { Caller, ShopOwned } from '../common/http/access';
import { ProxySessionEntity } from './entities/proxy-session.entity';

export const PROXY_IDLE_LIFETIME = 60 * MINUTE;

/** Who holds a token, and how they stand to the shop that a route is about. */
export interface Standing {
  caller: Caller;
  shopId: string | null;
  ownsShop: boolean;
  grant: Permission[] | null;
  /** The caller's agency has the shop, or is above the one that does. */
  overseesShop: boolean;
}

type StandingRow = Omit<Caller, 'sessionId' | 'proxy'> &
  Pick<Standing, 'shopId' | 'ownsShop' | 'grant'> & { shopAgencyId: string | null };

const standingQuery = (shopId: string) =>
  prepared(`
    SELECT u.id AS "userId", u.role, u."agencyId", u.language, shop.id AS "shopId", shop."agencyId" AS "shopAgencyId",
      (shop."ownerId" = u.id) IS TRUE AS "ownsShop", staff.permissions AS grant
    FROM sessions
    JOIN users u ON u.id = sessions."userId"
    LEFT JOIN shops shop ON shop.id = ${shopId}
    LEFT JOIN staff_grants staff ON staff."userId" = u.id AND staff."shopId" = shop.id
    WHERE sessions.id = $1`);

@Injectable()
export class StandingService {
  private readonly queries = new Map<ShopOwned | undefined, PreparedQuery>();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Undefined once the session or proxy has ended. `id` is a shop's, or that of a `through` row. */
  async resolve(
    { sessionId, proxyId }: TokenClaims,
    id: string | null,
    through?: ShopOwned,
  ): Promise<Standing | undefined> {
    const [row] = await this.database.rows<StandingRow>(this.queryThrough(through), [
      sessionId,
      id,
    ]);
    const proxy = proxyId ? await this.useProxy(proxyId) : null;
    if (!row || proxy === undefined) return undefined;

    const { userId, role, agencyId, language, shopId, shopAgencyId, ownsShop, grant } = row;
    const overseesShop =
      agencyId !== null && shopAgencyId !== null && (await this.isWithin(shopAgencyId, agencyId));
    return {
      caller: { userId, role, agencyId, language, sessionId, proxy },
      shopId,
      ownsShop,
      grant,
      overseesShop,
    };
  }

  /** Like `resolve` without a shop, but it does not count as use of the proxy. */
  async observe({ sessionId, proxyId }: TokenClaims): Promise<Standing | undefined> {
    const standing = await this.resolve({ sessionId }, null);
    if (!standing || !proxyId) return standing;
    const proxy = await this.database
      .repository(ProxySessionEntity)
      .findOneBy({ id: proxyId, lastUsedAt: MoreThan(this.clock.before(PROXY_IDLE_LIFETIME)) });
    return proxy ? { ...standing, caller: { ...standing.caller, proxy } } : undefined;
  }

  private queryThrough(entity?: ShopOwned): PreparedQuery {
    let query = this.queries.get(entity);
    if (!query) {
      const table = entity && this.database.repository(entity).metadata.tableName;
      query = standingQuery(table ? `(SELECT "shopId" FROM ${table} WHERE id = $2)` : '$2');
      this.queries.set(entity, query);
    }
    return query;
  }

  private async useProxy(id: string): Promise<Caller['proxy'] | undefined> {
    const [proxy] = await this.database.rows<Caller['proxy']>(
      `UPDATE proxy_sessions SET "lastUsedAt" = $2 WHERE id = $1 AND "lastUsedAt" > $3 RETURNING id, "shopId"`,
      [id, this.clock.now(), this.clock.before(PROXY_IDLE_LIFETIME)],
    );
    return proxy;
  }

  private async isWithin(agencyId: string, rootId: string): Promise<boolean> {
    if (agencyId === rootId) return true;
    const below = await this.database.rows(
      `SELECT 1 FROM agencies WHERE id = $1 AND $2 = ANY("ancestorIds")`,
      [agencyId, rootId],
    );
    return below.length > 0;
  }
}

import { Injectable, Logger } from '@nestjs/common';
import type { ShopProxy } from '@shopbell/shared/api/proxy';
import { DAY } from '@shopbell/shared/durations';
import { AccessTokens } from '../accounts/access-tokens';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import type { Caller, ShopCaller } from '../common/http/access';
import { ShopsService } from '../shops/shops.service';
import { ProxySessionEntity } from './entities/proxy-session.entity';

// A proxy has no refresh token, so its one token has to outlast a working day.
const TOKEN_LIFETIME = DAY;

@Injectable()
export class ProxyService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly tokens: AccessTokens,
    private readonly shops: ShopsService,
  ) {}

  /** A session acts as one shop at a time, so this ends its earlier proxy. */
  start({ userId, sessionId, shopId }: ShopCaller): Promise<ShopProxy> {
    return this.database.exclusively(`proxy of ${sessionId}`, async () => {
      const proxies = this.database.repository(ProxySessionEntity);
      await proxies.delete({ sessionId });
      const { id } = await proxies.save({ sessionId, shopId, lastUsedAt: this.clock.now() });
      Logger.log({ msg: 'A proxy started', userId, shopId });
      return {
        id,
        accessToken: this.tokens.issue({ sessionId, proxyId: id }, TOKEN_LIFETIME),
        shopId,
        shopName: (await this.shops.get(shopId)).name,
      };
    });
  }

  async end({ sessionId, proxy }: Caller): Promise<void> {
    await this.database.repository(ProxySessionEntity).delete(proxy?.id ?? { sessionId });
  }
}

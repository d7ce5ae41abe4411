import { Injectable, Logger } from '@nestjs/common';
import { Database } from '../common/database/database';
import { GoogleOAuth } from '../integrations/google/google-oauth';
import { ShopEntity } from '../shops/entities/shop.entity';
import { LinkEntity } from './entities/link.entity';
import { TokenVault } from './token-vault';

/** Links begin and end rarely, and a takeover touches two shops, so one lock serves them all. */
export const LINKS_LOCK = 'links';

@Injectable()
export class UnlinkingService {
  constructor(
    private readonly database: Database,
    private readonly oauth: GoogleOAuth,
    private readonly vault: TokenVault,
  ) {}

  /** Calls Google, so it cannot run inside a transaction. */
  async unlink(shopId: string): Promise<void> {
    const link = await this.database.exclusively(LINKS_LOCK, () => this.detach(shopId));
    if (link) await this.revokeIfUnused(link);
  }

  /** Removes the shop's link, if it has one, and gives it. The caller holds `LINKS_LOCK`. */
  async detach(shopId: string): Promise<LinkEntity | null> {
    const link = await this.database.repository(LinkEntity).findOneBy({ shopId });
    await this.database.repository(LinkEntity).delete({ shopId });
    await this.database.repository(ShopEntity).update(shopId, { linkState: 'unlinked' });
    return link;
  }

  /** Revoking ends every link of the Google user. If it fails, our tokens are gone all the same. */
  async revokeIfUnused({ shopId, googleUserId, sealedTokens }: LinkEntity): Promise<void> {
    if (await this.database.repository(LinkEntity).existsBy({ googleUserId })) return;
    try {
      await this.oauth.revoke(this.vault.open(sealedTokens).refreshToken);
    } catch (err) {
      Logger.warn({ msg: 'Google’s grant could not be revoked', shopId, err });
    }
  }
}

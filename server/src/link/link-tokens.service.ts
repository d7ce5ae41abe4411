import { Injectable } from '@nestjs/common';
import { HOUR, MINUTE } from '@shopbell/shared/durations';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import type { LocationAccess } from '../integrations/google/google-access';
import { GoogleError } from '../integrations/google/google-error';
import { GoogleOAuth, type GoogleTokens } from '../integrations/google/google-oauth';
import { LinkEntity } from './entities/link.entity';
import { LinkHealthService } from './link-health.service';
import { SingleFlight } from './single-flight';
import { TokenVault } from './token-vault';

const EXPIRY_MARGIN = MINUTE;
const PATIENCE = HOUR;

/** Keeps a link's access token fresh, and tells from each refresh whether the link is broken. */
@Injectable()
export class LinkTokensService {
  private readonly lookups = new SingleFlight<string>();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly oauth: GoogleOAuth,
    private readonly vault: TokenVault,
    private readonly health: LinkHealthService,
  ) {}

  async usableLink(shopId: string): Promise<LinkEntity> {
    const link = await this.database.repository(LinkEntity).findOneBy({ shopId, refused: false });
    if (!link) throw new GoogleError('needs_relink', 'The shop has no usable link');
    return link;
  }

  accessThrough({ shopId, accountId, locationId }: LinkEntity): LocationAccess {
    return { accountId, locationId, token: rejected => this.accessToken(shopId, rejected) };
  }

  async accessToken(shopId: string, rejected?: string): Promise<string> {
    const lookUp = () => this.lookups.run(shopId, () => this.storedOrRefreshed(shopId, rejected));
    const token = await lookUp();
    // A lookup that was already under way did not know of the rejection.
    return token === rejected ? lookUp() : token;
  }

  private async storedOrRefreshed(shopId: string, rejected?: string): Promise<string> {
    const link = await this.usableLink(shopId);
    try {
      const tokens = this.vault.open(link.sealedTokens);
      const isGood =
        !link.failingSince &&
        tokens.accessToken !== rejected &&
        tokens.expiresAt > this.clock.after(EXPIRY_MARGIN);
      return isGood ? tokens.accessToken : await this.refresh(link, tokens);
    } catch (error) {
      if (error instanceof GoogleError) await this.recordFailure(link, error);
      throw error;
    }
  }

  private async refresh(link: LinkEntity, { refreshToken }: GoogleTokens): Promise<string> {
    const fresh = await this.oauth.refresh(refreshToken);
    const sealedTokens = this.vault.seal({ ...fresh, refreshToken });
    await this.database.transaction(async () => {
      const isCurrent = await this.update(link, { sealedTokens, failingSince: null });
      const links = this.database.repository(LinkEntity);
      if (isCurrent && (await links.existsBy({ id: link.id, denied: false })))
        await this.health.clearBroken(link.shopId);
    });
    return fresh.accessToken;
  }

  private recordFailure(link: LinkEntity, { problem }: GoogleError): Promise<void> {
    const refused = problem === 'needs_relink';
    const since = link.failingSince ?? this.clock.now();
    const isBroken = refused || since <= this.clock.before(PATIENCE);
    return this.database.transaction(async () => {
      const isCurrent = await this.update(link, { refused, failingSince: refused ? null : since });
      if (isCurrent && isBroken) await this.health.markBroken(link.shopId);
    });
  }

  /** False if the link was replaced, removed or refused while Google was being asked. */
  private async update({ id }: LinkEntity, changes: Partial<LinkEntity>): Promise<boolean> {
    const { affected } = await this.database
      .repository(LinkEntity)
      .update({ id, refused: false }, changes);
    return affected === 1;
  }
}

import { Injectable, Logger } from '@nestjs/common';
import type { ConsentAnswerQuery, LinkReturn } from '@shopbell/shared/api/link';
import { MINUTE } from '@shopbell/shared/durations';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { fingerprint, randomToken } from '../common/security/tokens';
import { GoogleOAuth } from '../integrations/google/google-oauth';
import { ConsentRequestEntity } from './entities/consent-request.entity';
import { LinkTicketsService, type Linker } from './link-tickets.service';

const STATE_LIFETIME = 10 * MINUTE;

/**
 * The trip to Google's consent page. It ends in a ticket and links nothing, because the browser
 * that comes back may belong to someone who was tricked into opening the page.
 */
@Injectable()
export class ConsentService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly oauth: GoogleOAuth,
    private readonly tickets: LinkTicketsService,
  ) {}

  /** Gives the address of the consent page. */
  async begin({ shopId, userId }: Linker): Promise<string> {
    const state = randomToken();
    const { url, codeVerifier } = await this.oauth.beginConsent(state);
    await this.database.repository(ConsentRequestEntity).insert({
      stateHash: fingerprint(state),
      shopId,
      userId,
      codeVerifier,
      expiresAt: this.clock.after(STATE_LIFETIME),
    });
    return url;
  }

  async finish({ state = '', code, error }: ConsentAnswerQuery): Promise<LinkReturn> {
    const request = await this.claim(fingerprint(state));
    if (!request) return { failure: 'expired' };
    const { shopId } = request;
    if (request.expiresAt <= this.clock.now()) return { shopId, failure: 'expired' };
    if (!code) return { shopId, failure: error === 'access_denied' ? 'denied' : 'failed' };
    return { shopId, ...(await this.redeem(request, code)) };
  }

  private async claim(stateHash: string): Promise<ConsentRequestEntity | null> {
    const requests = this.database.repository(ConsentRequestEntity);
    const request = await requests.findOneBy({ stateHash });
    const { affected } = await requests.delete({ stateHash });
    return affected ? request : null;
  }

  private async redeem(request: ConsentRequestEntity, code: string): Promise<LinkReturn> {
    try {
      const tokens = await this.oauth.exchange(code, request.codeVerifier);
      return tokens ? { ticket: await this.tickets.issue(request, tokens) } : { failure: 'denied' };
    } catch (err) {
      Logger.error({ msg: 'Google’s consent could not be redeemed', shopId: request.shopId, err });
      return { failure: 'failed' };
    }
  }
}

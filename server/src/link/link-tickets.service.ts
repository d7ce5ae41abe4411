import { Injectable } from '@nestjs/common';
import { MoreThan, type FindOptionsWhere } from 'typeorm';
import { linkErrors } from '@shopbell/shared/api/link';
import { MINUTE } from '@shopbell/shared/durations';
import { AppError } from '../common/app-error';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { fingerprint, randomToken } from '../common/security/tokens';
import { GoogleLocations, type ManagedLocation } from '../integrations/google/google-locations';
import { GoogleOAuth, type GoogleTokens } from '../integrations/google/google-oauth';
import { LinkTicketEntity } from './entities/link-ticket.entity';
import { SingleFlight } from './single-flight';
import { TokenVault } from './token-vault';

/** Who is linking which shop. */
export interface Linker {
  userId: string;
  shopId: string;
}

interface Offer {
  sealedTokens: string;
  locations: ManagedLocation[];
}

const TICKET_LIFETIME = 10 * MINUTE;

@Injectable()
export class LinkTicketsService {
  private readonly fetches = new SingleFlight<ManagedLocation[]>();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly vault: TokenVault,
    private readonly oauth: GoogleOAuth,
    private readonly google: GoogleLocations,
  ) {}

  async issue({ shopId, userId }: Linker, tokens: GoogleTokens): Promise<string> {
    const ticket = randomToken();
    await this.database.repository(LinkTicketEntity).insert({
      ticketHash: fingerprint(ticket),
      shopId,
      userId,
      sealedTokens: this.vault.seal(tokens),
      expiresAt: this.clock.after(TICKET_LIFETIME),
    });
    return ticket;
  }

  /** What the ticket lets its holder link. */
  async offer(linker: Linker, ticket: string): Promise<Offer> {
    const row = await this.database
      .repository(LinkTicketEntity)
      .findOneBy(this.valid(linker, ticket));
    if (!row) throw new AppError(linkErrors.link_expired);
    const locations =
      row.locations ?? (await this.fetches.run(row.ticketHash, () => this.fetchLocations(row)));
    return { sealedTokens: row.sealedTokens, locations };
  }

  async spend(linker: Linker, ticket: string): Promise<void> {
    const { affected } = await this.database
      .repository(LinkTicketEntity)
      .delete(this.valid(linker, ticket));
    if (!affected) throw new AppError(linkErrors.link_expired);
  }

  private valid({ shopId, userId }: Linker, ticket: string): FindOptionsWhere<LinkTicketEntity> {
    return {
      ticketHash: fingerprint(ticket),
      shopId,
      userId,
      expiresAt: MoreThan(this.clock.now()),
    };
  }

  private async fetchLocations({
    ticketHash,
    sealedTokens,
  }: LinkTicketEntity): Promise<ManagedLocation[]> {
    let tokens = this.vault.open(sealedTokens);
    const locations = await this.google.listAll({
      // Hundreds of accounts outlast the app's timeout. The walk goes on, and a retry joins it.
      deadline: performance.now() + TICKET_LIFETIME,
      token: async rejected => {
        if (rejected) tokens = { ...tokens, ...(await this.oauth.refresh(tokens.refreshToken)) };
        return tokens.accessToken;
      },
    });
    await this.database.repository(LinkTicketEntity).update({ ticketHash }, { locations });
    return locations;
  }
}

import { Injectable, Logger } from '@nestjs/common';
import { RateLimiterRes } from 'rate-limiter-flexible';
import { In, type FindOptionsWhere } from 'typeorm';
import { commonErrors } from '@shopbell/shared/api/errors';
import { INVITE_LIFETIME_DAYS, inviteErrors, type InviteState } from '@shopbell/shared/api/invites';
import type { Permission } from '@shopbell/shared/api/shops';
import { DAY } from '@shopbell/shared/durations';
import type { DisplayLanguage } from '@shopbell/shared/languages';
import { MAX_GUESSES, ShortCodes } from '../accounts/short-codes';
import { AppError } from '../common/app-error';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { SharedLimiter } from '../common/security/shared-limiter';
import { Mailer } from '../integrations/mail/mailer';
import { InviteEntity } from './entities/invite.entity';
import { inviteLetter } from './invite.letters';
import { presentInvite } from './present-invite';

export type Place =
  | { kind: 'staff'; shopId: string; permissions: Permission[] }
  | { kind: 'owner'; shopId: string }
  | { kind: 'agency'; agencyId: string };

/** The operator's command has no user. The mail is written in the inviter's language. */
interface Inviter {
  userId?: string;
  language: DisplayLanguage;
}

/** People join and leave rarely, so one lock serves every change of who belongs where. */
export const MEMBERSHIP_LOCK = 'membership';

/** The sender's side of an invitation. It never looks at who has an account. */
@Injectable()
export class InvitesService {
  private readonly mailsByInviter: SharedLimiter;
  private readonly mailsByAddress: SharedLimiter;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly shortCodes: ShortCodes,
    private readonly mailer: Mailer,
  ) {
    this.mailsByInviter = new SharedLimiter(database, 'invites-by', 50, 3600);
    this.mailsByAddress = new SharedLimiter(database, 'invites-to', 6, 3600);
  }

  /** Replaces an earlier offer of the same place, whose code stops working. Mails nothing. */
  offer(email: string, place: Place): Promise<InviteEntity> {
    return this.database.exclusively(MEMBERSHIP_LOCK, async () => {
      const invites = this.database.repository(InviteEntity);
      await invites.delete(rivalsOf(email, place));
      return invites.save({
        ...place,
        email,
        expiresAt: this.expiry(),
        createdAt: this.clock.now(),
      });
    });
  }

  /**
   * Mails one new code for invitations of one address and kind, and renews them. If that fails,
   * they stay as they were. It cannot run inside a transaction.
   */
  async send(offered: { id: string }[], inviter: Inviter): Promise<void> {
    const where = { id: In(offered.map(({ id }) => id)) };
    const invites = await this.database
      .repository(InviteEntity)
      .find({ where, relations: { shop: true, agency: true } });
    const [first] = invites;
    if (!first) throw new AppError(inviteErrors.invite_gone);
    await this.spendAllowance(inviter, first.email);

    const code = this.shortCodes.draw();
    const names = invites.map(invite => presentInvite(invite).name).join(' / ');
    await this.mailer.send(first.email, inviteLetter(first.kind, names, code)[inviter.language]);
    await this.database.repository(InviteEntity).update(where, {
      codeHash: this.shortCodes.hash(code),
      guesses: 0,
      expiresAt: this.expiry(),
    });
  }

  /** For a first mail, whose failure must not undo what was made. Says whether it went out. */
  async trySend(offered: { id: string }[], inviter: Inviter): Promise<boolean> {
    try {
      await this.send(offered, inviter);
      return true;
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      Logger.warn({ msg: 'An invitation was not mailed', reason: error.kind.code });
      return false;
    }
  }

  stateOf({ codeHash, guesses, expiresAt }: InviteEntity): InviteState {
    if (!codeHash) return 'unsent';
    return guesses < MAX_GUESSES && expiresAt > this.clock.now() ? 'sent' : 'expired';
  }

  private expiry(): Date {
    return this.clock.after(INVITE_LIFETIME_DAYS * DAY);
  }

  private async spendAllowance({ userId }: Inviter, email: string): Promise<void> {
    try {
      if (userId) await this.mailsByInviter.consume(userId);
      await this.mailsByAddress.consume(email);
    } catch (refusal) {
      throw refusal instanceof RateLimiterRes ? new AppError(commonErrors.rate_limited) : refusal;
    }
  }
}

function rivalsOf(email: string, place: Place): FindOptionsWhere<InviteEntity> {
  if (place.kind === 'owner') return place;
  if (place.kind === 'agency') return { ...place, email };
  return { kind: place.kind, shopId: place.shopId, email };
}

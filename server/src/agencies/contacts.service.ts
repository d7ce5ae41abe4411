import { Injectable } from '@nestjs/common';
import type { Contact, Readdressed } from '@shopbell/shared/api/agencies';
import type { UserEntity } from '../accounts/entities/user.entity';
import { Database } from '../common/database/database';
import type { AgencyCaller } from '../common/http/access';
import { InviteEntity } from '../invites/entities/invite.entity';
import { InvitesService, MEMBERSHIP_LOCK, type Place } from '../invites/invites.service';
import { AddressChangesService } from './address-changes.service';

/** Who has a place, or else the place with its open invitation. */
type Seat = { holder: UserEntity } | { place: Place; invite: InviteEntity | null };

/** The people whom an agency lists: shops' owners, its own users and sub-agencies' first users. */
@Injectable()
export class ContactsService {
  constructor(
    private readonly database: Database,
    private readonly invites: InvitesService,
    private readonly addressChanges: AddressChangesService,
  ) {}

  invited(invite: InviteEntity): Contact {
    return { email: invite.email, invite: this.invites.stateOf(invite), requestedEmail: null };
  }

  async joined(
    users: UserEntity[],
    agencyId: string,
  ): Promise<{ user: UserEntity; contact: Contact }[]> {
    const requested = await this.addressChanges.requestedBy(
      agencyId,
      users.map(({ id }) => id),
    );
    return users.map(user => ({
      user,
      contact: { email: user.email, invite: null, requestedEmail: requested.get(user.id) ?? null },
    }));
  }

  /** The seat is read under the lock, so that a place is never offered just as someone takes it. */
  async readdress(
    caller: AgencyCaller,
    email: string,
    findSeat: () => Promise<Seat>,
  ): Promise<Readdressed> {
    const target = await this.database.exclusively(MEMBERSHIP_LOCK, async () => {
      const seat = await findSeat();
      if ('holder' in seat) return seat;
      if (seat.invite?.email === email) return seat.invite;
      if (seat.invite) await this.database.repository(InviteEntity).delete(seat.invite.id);
      return this.invites.offer(email, seat.place);
    });
    if ('holder' in target) return this.askHolder(target.holder, email, caller.agencyId);
    return { outcome: (await this.invites.trySend([target], caller)) ? 'invited' : 'inviteUnsent' };
  }

  private async askHolder(
    holder: UserEntity,
    email: string,
    agencyId: string,
  ): Promise<Readdressed> {
    if (email === holder.email) {
      await this.addressChanges.withdraw({ userId: holder.id, agencyId });
      return { outcome: 'unchanged' };
    }
    await this.addressChanges.request(holder, email, agencyId);
    return { outcome: 'confirmationAsked' };
  }
}

import { Injectable } from '@nestjs/common';
import { isUUID } from 'class-validator';
import { MoreThan } from 'typeorm';
import type { UserDetails } from '@shopbell/shared/api/accounts';
import { inviteErrors, type Invite } from '@shopbell/shared/api/invites';
import type { Page, PageQuery } from '@shopbell/shared/api/page';
import { presentUser, UserDirectory } from '../accounts/user-directory';
import { AppError } from '../common/app-error';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { pageNewestFirst } from '../common/database/paging';
import { InviteEntity } from './entities/invite.entity';
import { MEMBERSHIP_LOCK } from './invites.service';
import { PlacesService } from './places.service';
import { presentInvite } from './present-invite';

/** Invitations to a signed-in user. Their address is confirmed, so they need no code. */
@Injectable()
export class PendingInvitesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly users: UserDirectory,
    private readonly places: PlacesService,
  ) {}

  async list(userId: string, query: PageQuery): Promise<Page<Invite>> {
    const { items, nextCursor } = await pageNewestFirst(await this.waitingFor(userId), query);
    return { items: items.map(presentInvite), nextCursor };
  }

  accept(userId: string, inviteId: string): Promise<UserDetails> {
    return this.database.exclusively(MEMBERSHIP_LOCK, async () => {
      await this.places.take(userId, await this.find(userId, inviteId));
      return presentUser(await this.users.get(userId));
    });
  }

  async decline(userId: string, inviteId: string): Promise<void> {
    const { id } = await this.find(userId, inviteId);
    await this.database.repository(InviteEntity).delete({ id });
  }

  private async find(userId: string, id: string): Promise<InviteEntity> {
    const waiting = await this.waitingFor(userId);
    const invite = isUUID(id, 'loose') && (await waiting.andWhere({ id }).getOne());
    if (!invite) throw new AppError(inviteErrors.invite_gone);
    return invite;
  }

  private async waitingFor(userId: string) {
    const { email } = await this.users.get(userId);
    return this.database
      .repository(InviteEntity)
      .createQueryBuilder('invite')
      .leftJoinAndSelect('invite.shop', 'shop')
      .leftJoinAndSelect('invite.agency', 'agency')
      .where({ email, expiresAt: MoreThan(this.clock.now()) });
  }
}

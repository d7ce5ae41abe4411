import { Injectable } from '@nestjs/common';
import { isUUID } from 'class-validator';
import { In } from 'typeorm';
import {
  agencyErrors,
  type AgencyUser,
  type CreatedWithInvite,
  type DirectoryQuery,
  type Readdressed,
} from '@shopbell/shared/api/agencies';
import { commonErrors } from '@shopbell/shared/api/errors';
import { DEFAULT_PAGE_SIZE, type Page } from '@shopbell/shared/api/page';
import { SessionEntity } from '../accounts/entities/session.entity';
import { UserEntity } from '../accounts/entities/user.entity';
import { AppError } from '../common/app-error';
import { Database } from '../common/database/database';
import { toPage } from '../common/database/paging';
import type { AgencyCaller } from '../common/http/access';
import { InviteEntity } from '../invites/entities/invite.entity';
import { InvitesService, MEMBERSHIP_LOCK } from '../invites/invites.service';
import { NotificationEntity } from '../notifications/entities/notification.entity';
import { ContactsService } from './contacts.service';
import { directoryPage } from './directory-page';

const newestFirst = (a: AgencyUser, b: AgencyUser) =>
  a.createdAt + a.id < b.createdAt + b.id ? 1 : -1;

/** An agency's own people: those who have joined it, and those who are invited. */
@Injectable()
export class AgencyUsersService {
  constructor(
    private readonly database: Database,
    private readonly invites: InvitesService,
    private readonly contacts: ContactsService,
  ) {}

  async list(
    agencyId: string,
    { limit = DEFAULT_PAGE_SIZE, ...query }: DirectoryQuery,
  ): Promise<Page<AgencyUser>> {
    const newest = async <Row extends UserEntity | InviteEntity>(entity: new () => Row) => {
      const rows = this.database
        .repository(entity)
        .createQueryBuilder('person')
        .where({ agencyId });
      return (await directoryPage(rows, 'person.email', { ...query, limit: limit + 1 })).items;
    };
    const joined = await this.contacts.joined(await newest(UserEntity), agencyId);
    const invited = (await newest(InviteEntity)).map(user => ({
      user,
      contact: this.contacts.invited(user),
    }));
    const people = [...joined, ...invited].map(({ user, contact }) => ({
      ...contact,
      id: user.id,
      createdAt: user.createdAt.toISOString(),
    }));
    return toPage(people.sort(newestFirst), limit);
  }

  async invite(caller: AgencyCaller, email: string): Promise<CreatedWithInvite> {
    const { agencyId } = caller;
    await this.assertNewcomer(agencyId, email);
    const invite = await this.invites.offer(email, { kind: 'agency', agencyId });
    return { id: invite.id, inviteSent: await this.invites.trySend([invite], caller) };
  }

  readdress(caller: AgencyCaller, id: string, email: string): Promise<Readdressed> {
    const { agencyId } = caller;
    return this.contacts.readdress(caller, email, async () => {
      const person = await this.find(agencyId, id);
      if (person instanceof UserEntity) return { holder: person };
      await this.assertNewcomer(agencyId, email);
      return { place: { kind: 'agency', agencyId }, invite: person };
    });
  }

  async remove(agencyId: string, id: string): Promise<void> {
    await this.database.exclusively(MEMBERSHIP_LOCK, async () => {
      if ((await this.find(agencyId, id)) instanceof InviteEntity)
        return this.database.repository(InviteEntity).delete(id);
      if ((await this.database.repository(UserEntity).countBy({ agencyId })) === 1)
        throw new AppError(agencyErrors.last_agency_user);
      return this.dismiss([id]);
    });
  }

  /** Their accounts stay, with no shop and nothing of the clients. Proxies end with the sessions. */
  async dismiss(userIds: string[]): Promise<void> {
    const theirs = { userId: In(userIds) };
    await this.database.repository(SessionEntity).delete(theirs);
    await this.database.repository(NotificationEntity).delete(theirs);
    await this.database
      .repository(UserEntity)
      .update({ id: In(userIds) }, { agencyId: null, role: 'staff' });
  }

  private async find(agencyId: string, id: string): Promise<UserEntity | InviteEntity> {
    const person =
      isUUID(id) &&
      ((await this.database.repository(UserEntity).findOneBy({ id, agencyId })) ??
        (await this.database.repository(InviteEntity).findOneBy({ id, agencyId })));
    if (!person) throw new AppError(commonErrors.not_permitted);
    return person;
  }

  private async assertNewcomer(agencyId: string, email: string): Promise<void> {
    if (await this.database.repository(UserEntity).existsBy({ agencyId, email }))
      throw AppError.onField('email', agencyErrors.already_agency_user);
  }
}

import { Injectable } from '@nestjs/common';
import { isUUID } from 'class-validator';
import { In, IsNull, Not } from 'typeorm';
import {
  agencyErrors,
  type CreatedWithInvite,
  type NewAgencyInput,
  type Readdressed,
} from '@shopbell/shared/api/agencies';
import { commonErrors } from '@shopbell/shared/api/errors';
import type { DisplayLanguage } from '@shopbell/shared/languages';
import { AgencyEntity } from '../accounts/entities/agency.entity';
import { UserEntity } from '../accounts/entities/user.entity';
import { AppError } from '../common/app-error';
import { Database } from '../common/database/database';
import type { AgencyCaller } from '../common/http/access';
import { InviteEntity } from '../invites/entities/invite.entity';
import { InvitesService, MEMBERSHIP_LOCK, type Place } from '../invites/invites.service';
import { ShopEntity } from '../shops/entities/shop.entity';
import { AgencyTree } from './agency-tree';
import { AgencyUsersService } from './agency-users.service';
import { ContactsService } from './contacts.service';

@Injectable()
export class AgenciesService {
  constructor(
    private readonly database: Database,
    private readonly tree: AgencyTree,
    private readonly invites: InvitesService,
    private readonly contacts: ContactsService,
    private readonly agencyUsers: AgencyUsersService,
  ) {}

  /** For the operator. It can be repeated for as long as the agency of that name has no user. */
  async inviteTopAgency({ name, email }: NewAgencyInput, language: DisplayLanguage): Promise<void> {
    const invite = await this.database.exclusively(MEMBERSHIP_LOCK, async () => {
      const known = await this.agencies().findOneBy({ name, parentId: IsNull() });
      const { id } = known ?? (await this.tree.add(name, null));
      return this.invites.offer(email, await this.reserveFirstPlace(id, email));
    });
    await this.invites.send([invite], { language });
  }

  async create(caller: AgencyCaller, { name, email }: NewAgencyInput): Promise<CreatedWithInvite> {
    const { id, invite } = await this.database.exclusively(MEMBERSHIP_LOCK, async () => {
      const agency = await this.tree.add(name, caller.agencyId);
      return {
        id: agency.id,
        invite: await this.invites.offer(email, { kind: 'agency', agencyId: agency.id }),
      };
    });
    return { id, inviteSent: await this.invites.trySend([invite], caller) };
  }

  async rename(parentId: string, id: string, name: string): Promise<void> {
    await this.assertChild(parentId, id);
    await this.agencies().update(id, { name });
  }

  readdressFirstUser(caller: AgencyCaller, agencyId: string, email: string): Promise<Readdressed> {
    return this.contacts.readdress(caller, email, async () => {
      await this.assertChild(caller.agencyId, agencyId);
      const place = await this.reserveFirstPlace(agencyId, email);
      return {
        place,
        invite: await this.database.repository(InviteEntity).findOneBy({ agencyId }),
      };
    });
  }

  /** Takes every agency below it along. All their shops pass to the parent. */
  remove(parentId: string, id: string): Promise<void> {
    return this.database.exclusively(MEMBERSHIP_LOCK, async () => {
      await this.assertChild(parentId, id);
      const inBranch = { agencyId: In((await this.tree.branch(id)).map(agency => agency.id)) };
      const users = await this.database.repository(UserEntity).findBy(inBranch);
      await this.agencyUsers.dismiss(users.map(user => user.id));
      await this.database.repository(ShopEntity).update(inBranch, { agencyId: parentId });
      await this.agencies().delete(id);
    });
  }

  private async reserveFirstPlace(agencyId: string, email: string): Promise<Place> {
    if (await this.database.repository(UserEntity).existsBy({ agencyId }))
      throw new AppError(agencyErrors.agency_has_users);
    await this.database.repository(InviteEntity).delete({ agencyId, email: Not(email) });
    return { kind: 'agency', agencyId };
  }

  private async assertChild(parentId: string, id: string): Promise<void> {
    if (!isUUID(id) || !(await this.agencies().existsBy({ id, parentId })))
      throw new AppError(commonErrors.not_permitted);
  }

  private agencies() {
    return this.database.repository(AgencyEntity);
  }
}

import { Injectable } from '@nestjs/common';
import { commonErrors } from '@shopbell/shared/api/errors';
import type { Permission } from '@shopbell/shared/api/shops';
import {
  staffErrors,
  type Grant,
  type StaffInput,
  type StaffSaved,
} from '@shopbell/shared/api/staff';
import { StaffGrantEntity } from '../access/entities/staff-grant.entity';
import { UserDirectory } from '../accounts/user-directory';
import { AppError } from '../common/app-error';
import { Database } from '../common/database/database';
import type { Caller } from '../common/http/access';
import { InviteEntity } from '../invites/entities/invite.entity';
import { InvitesService, MEMBERSHIP_LOCK } from '../invites/invites.service';
import { NotificationEntity } from '../notifications/entities/notification.entity';
import { ShopEntity } from '../shops/entities/shop.entity';
import { AdministeredShops } from './administered-shops';
import { isInvite, StaffRoster, type Seat } from './staff-roster';

@Injectable()
export class StaffService {
  constructor(
    private readonly database: Database,
    private readonly users: UserDirectory,
    private readonly invites: InvitesService,
    private readonly administered: AdministeredShops,
    private readonly roster: StaffRoster,
  ) {}

  add(caller: Caller, input: StaffInput): Promise<StaffSaved> {
    return this.save(caller, input, (_, grant) => {
      if (grant) throw AppError.onField('email', staffErrors.already_staff);
    });
  }

  change(caller: Caller, input: StaffInput): Promise<StaffSaved> {
    return this.save(caller, input, (seat, grant) =>
      grant ? this.setPermissions(seat, grant.permissions) : this.vacate(seat),
    );
  }

  async resendInvite(caller: Caller, email: string): Promise<void> {
    const seats = await this.roster.seats([email], await this.administered.of(caller));
    await this.invites.send(seats.filter(isInvite), caller);
  }

  remove(shopId: string, email: string): Promise<void> {
    return this.database.exclusively(MEMBERSHIP_LOCK, async () => {
      for (const seat of await this.roster.seats([email], [{ id: shopId }]))
        await this.vacate(seat);
    });
  }

  /** A shop that is new to the person is only offered. `onHeld` decides about each that is not. */
  private async save(
    caller: Caller,
    { email, grants }: StaffInput,
    onHeld: (seat: Seat, grant?: Grant) => Promise<void> | void,
  ): Promise<StaffSaved> {
    const offered = await this.database.exclusively(MEMBERSHIP_LOCK, async () => {
      const shops = await this.administered.of(caller);
      if (!grants.every(grant => shops.some(({ id }) => id === grant.shopId)))
        throw new AppError(commonErrors.not_permitted);

      const seats = await this.roster.seats([email], shops);
      for (const seat of seats)
        await onHeld(
          seat,
          grants.find(({ shopId }) => shopId === seat.shopId),
        );
      return this.offer(
        email,
        grants.filter(({ shopId }) => !seats.some(seat => seat.shopId === shopId)),
      );
    });
    return { inviteSent: offered.length > 0 ? await this.invites.trySend(offered, caller) : null };
  }

  private async offer(email: string, grants: Grant[]): Promise<InviteEntity[]> {
    const user = await this.users.withAddress(email);
    const offered = [];
    for (const { shopId, permissions } of grants) {
      if (
        user &&
        (await this.database.repository(ShopEntity).existsBy({ id: shopId, ownerId: user.id }))
      )
        throw AppError.onField('email', staffErrors.already_owner);
      offered.push(await this.invites.offer(email, { kind: 'staff', shopId, permissions }));
    }
    return offered;
  }

  private async setPermissions(seat: Seat, permissions: Permission[]): Promise<void> {
    await (isInvite(seat)
      ? this.database.repository(InviteEntity).update(seat.id, { permissions })
      : this.grants().update({ userId: seat.userId, shopId: seat.shopId }, { permissions }));
  }

  private async vacate(seat: Seat): Promise<void> {
    if (isInvite(seat)) {
      await this.database.repository(InviteEntity).delete(seat.id);
      return;
    }
    const theirs = { userId: seat.userId, shopId: seat.shopId };
    await this.grants().delete(theirs);
    await this.database.repository(NotificationEntity).delete(theirs);
  }

  private grants() {
    return this.database.repository(StaffGrantEntity);
  }
}

import { Injectable } from '@nestjs/common';
import { inviteErrors } from '@shopbell/shared/api/invites';
import { StaffGrantEntity } from '../access/entities/staff-grant.entity';
import type { AgencyEntity } from '../accounts/entities/agency.entity';
import { UserDirectory } from '../accounts/user-directory';
import { AppError } from '../common/app-error';
import { Database } from '../common/database/database';
import { ShopEntity } from '../shops/entities/shop.entity';
import { InviteEntity } from './entities/invite.entity';

/** What accepting each kind of invitation gives. */
@Injectable()
export class PlacesService {
  constructor(
    private readonly database: Database,
    private readonly users: UserDirectory,
  ) {}

  /** Uses the invitation up. The caller holds `MEMBERSHIP_LOCK`. */
  async take(userId: string, { id, kind, shop, agency, permissions }: InviteEntity): Promise<void> {
    // An agency's user has the console in place of shops, so the two sides never mix.
    if ((await this.users.get(userId)).agencyId) throw new AppError(inviteErrors.role_conflict);
    await this.database.repository(InviteEntity).delete({ id });

    if (agency) await this.joinAgency(userId, agency);
    else if (shop && kind === 'owner') await this.ownShop(userId, shop.id);
    else if (shop && shop.ownerId !== userId)
      await this.database
        .repository(StaffGrantEntity)
        .save({ userId, shopId: shop.id, permissions });
  }

  private async joinAgency(userId: string, { id, parentId }: AgencyEntity): Promise<void> {
    const hasShops =
      (await this.database.repository(ShopEntity).existsBy({ ownerId: userId })) ||
      (await this.database.repository(StaffGrantEntity).existsBy({ userId }));
    if (hasShops) throw new AppError(inviteErrors.role_conflict);
    await this.users.change(userId, { agencyId: id, role: parentId ? 'subagency' : 'agency' });
  }

  private async ownShop(userId: string, shopId: string): Promise<void> {
    await this.database.repository(ShopEntity).update(shopId, { ownerId: userId });
    await this.database.repository(StaffGrantEntity).delete({ userId, shopId });
    await this.users.change(userId, { role: 'owner' });
  }
}

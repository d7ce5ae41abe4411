import { Injectable } from '@nestjs/common';
import { accountSettingsErrors, type DeletionInput } from '@shopbell/shared/api/account-settings';
import { UserEntity } from '../accounts/entities/user.entity';
import { UserDirectory } from '../accounts/user-directory';
import { AppError } from '../common/app-error';
import { Database } from '../common/database/database';
import { InviteEntity } from '../invites/entities/invite.entity';
import { UnlinkingService } from '../link/unlinking.service';
import { ShopEntity } from '../shops/entities/shop.entity';
import { JobPurge } from './job-purge';

@Injectable()
export class DeletionService {
  constructor(
    private readonly database: Database,
    private readonly users: UserDirectory,
    private readonly unlinking: UnlinkingService,
    private readonly jobs: JobPurge,
  ) {}

  async deleteAccount(userId: string, { email, confirmed }: DeletionInput): Promise<void> {
    if ((await this.users.withAddress(email))?.id !== userId)
      throw AppError.onField('email', accountSettingsErrors.not_your_address);
    const shops = await this.database
      .repository(ShopEntity)
      .find({ where: { ownerId: userId }, order: { name: 'ASC' } });
    if (shops.length > 0 && !confirmed)
      throw new AppError(accountSettingsErrors.shops_would_go, {
        details: shops.map(({ name }) => name),
      });

    const shopIds = shops.map(({ id }) => id);
    for (const shopId of shopIds) await this.unlinking.unlink(shopId);
    await this.database.transaction(async () => {
      await this.jobs.purge(email, [userId, ...shopIds]);
      await this.database.repository(InviteEntity).delete({ email });
      await this.database.repository(UserEntity).delete(userId);
    });
  }
}

import { Injectable } from '@nestjs/common';
import { IsNull } from 'typeorm';
import type {
  CreatedWithInvite,
  NewClientShopInput,
  Readdressed,
} from '@shopbell/shared/api/agencies';
import { ProxySessionEntity } from '../access/entities/proxy-session.entity';
import { UserDirectory } from '../accounts/user-directory';
import { Database } from '../common/database/database';
import type { AgencyCaller } from '../common/http/access';
import { InviteEntity } from '../invites/entities/invite.entity';
import { InvitesService, MEMBERSHIP_LOCK } from '../invites/invites.service';
import type { LinkEntity } from '../link/entities/link.entity';
import { LINKS_LOCK, UnlinkingService } from '../link/unlinking.service';
import { NotificationEntity } from '../notifications/entities/notification.entity';
import { ShopEntity } from '../shops/entities/shop.entity';
import { ShopsService } from '../shops/shops.service';
import { ContactsService } from './contacts.service';

@Injectable()
export class ClientShopsService {
  constructor(
    private readonly database: Database,
    private readonly shops: ShopsService,
    private readonly users: UserDirectory,
    private readonly invites: InvitesService,
    private readonly contacts: ContactsService,
    private readonly unlinking: UnlinkingService,
  ) {}

  async create(
    caller: AgencyCaller,
    { ownerEmail, ...input }: NewClientShopInput,
  ): Promise<CreatedWithInvite> {
    const { agencyId, language } = caller;
    const { id, invite } = await this.database.exclusively(MEMBERSHIP_LOCK, async () => {
      const shop = await this.shops.create(
        null,
        { ...input, language: input.language ?? language },
        agencyId,
      );
      return {
        id: shop.id,
        invite: await this.invites.offer(ownerEmail, { kind: 'owner', shopId: shop.id }),
      };
    });
    return { id, inviteSent: await this.invites.trySend([invite], caller) };
  }

  readdressOwner(caller: AgencyCaller, shopId: string, email: string): Promise<Readdressed> {
    return this.contacts.readdress(caller, email, async () => {
      const { ownerId } = await this.shops.get(shopId);
      if (ownerId) return { holder: await this.users.get(ownerId) };
      const place = { kind: 'owner', shopId } as const;
      return { place, invite: await this.database.repository(InviteEntity).findOneBy(place) };
    });
  }

  /** An owner keeps the shop. One that has no owner is deleted, since nobody could ever open it. */
  async remove(shopId: string): Promise<void> {
    const endedLink = await this.database.exclusively(MEMBERSHIP_LOCK, async () => {
      const shops = this.database.repository(ShopEntity);
      if (await shops.existsBy({ id: shopId, ownerId: IsNull() })) return this.discard(shopId);
      await shops.update(shopId, { agencyId: null });
      await this.database.repository(ProxySessionEntity).delete({ shopId });
      await this.database.repository(NotificationEntity).delete({ shopId, proxied: true });
      return null;
    });
    if (endedLink) await this.unlinking.revokeIfUnused(endedLink);
  }

  private discard(shopId: string): Promise<LinkEntity | null> {
    return this.database.exclusively(LINKS_LOCK, async () => {
      const link = await this.unlinking.detach(shopId);
      await this.database.repository(ShopEntity).delete(shopId);
      return link;
    });
  }
}

import { Injectable } from '@nestjs/common';
import { In } from 'typeorm';
import type { ClientShop, Contact, DirectoryQuery } from '@shopbell/shared/api/agencies';
import type { Page } from '@shopbell/shared/api/page';
import { UserEntity } from '../accounts/entities/user.entity';
import { Database } from '../common/database/database';
import { InviteEntity } from '../invites/entities/invite.entity';
import { ShopEntity } from '../shops/entities/shop.entity';
import { presentShop } from '../shops/present-shop';
import { staffRights } from '../shops/shop-rights';
import { AgencyTree } from './agency-tree';
import { ContactsService } from './contacts.service';
import { directoryPage } from './directory-page';

const NAME_AND_OWNER = `concat_ws(' ', shop.name,
  (SELECT email FROM users WHERE id = shop."ownerId"),
  (SELECT email FROM invites WHERE "shopId" = shop.id AND kind = 'owner'))`;

const UNANSWERED = `
  SELECT "shopId", count(*) FROM reviews
  WHERE "shopId" = ANY($1) AND "deletedAt" IS NULL AND NOT answered GROUP BY "shopId"`;

@Injectable()
export class ClientShopListService {
  constructor(
    private readonly database: Database,
    private readonly tree: AgencyTree,
    private readonly contacts: ContactsService,
  ) {}

  async list(agencyId: string, query: DirectoryQuery): Promise<Page<ClientShop>> {
    const branch = await this.tree.branch(agencyId);
    const overseen = this.database
      .repository(ShopEntity)
      .createQueryBuilder('shop')
      .where({ agencyId: In(branch.map(({ id }) => id)) });
    const { items: shops, nextCursor } = await directoryPage(overseen, NAME_AND_OWNER, query);

    const [owners, unanswered] = await Promise.all([
      this.ownersOf(shops, agencyId),
      this.countUnanswered(shops),
    ]);
    const below = branch.filter(({ id }) => id !== agencyId);
    const items = shops.map(shop => ({
      ...presentShop(shop, staffRights()),
      unanswered: unanswered.get(shop.id) ?? 0,
      owner: owners.get(shop.ownerId ?? shop.id) ?? null,
      subAgencyName: below.find(({ id }) => id === shop.agencyId)?.name ?? null,
    }));
    return { items, nextCursor };
  }

  /** By the owner's id, or by the shop's while its owner is only invited. */
  private async ownersOf(
    shops: ShopEntity[],
    agencyId: string,
  ): Promise<Map<string | null, Contact>> {
    const users = await this.database
      .repository(UserEntity)
      .findBy({ id: In(shops.flatMap(({ ownerId }) => ownerId ?? [])) });
    const invites = await this.database
      .repository(InviteEntity)
      .findBy({ kind: 'owner', shopId: In(shops.map(({ id }) => id)) });
    const joined = await this.contacts.joined(users, agencyId);
    return new Map([
      ...joined.map(({ user, contact }) => [user.id, contact] as const),
      ...invites.map(invite => [invite.shopId, this.contacts.invited(invite)] as const),
    ]);
  }

  private async countUnanswered(shops: ShopEntity[]): Promise<Map<string, number>> {
    const rows = await this.database.rows<{ shopId: string; count: number }>(UNANSWERED, [
      shops.map(({ id }) => id),
    ]);
    return new Map(rows.map(({ shopId, count }) => [shopId, count]));
  }
}

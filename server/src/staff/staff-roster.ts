import { Injectable } from '@nestjs/common';
import { Any } from 'typeorm';
import { DEFAULT_PAGE_SIZE, type Page, type PageQuery } from '@shopbell/shared/api/page';
import type { Grant, ShopChoice, StaffMember, StaffPlace } from '@shopbell/shared/api/staff';
import { Database } from '../common/database/database';
import type { ShopCaller } from '../common/http/access';
import { InviteEntity } from '../invites/entities/invite.entity';
import { InvitesService } from '../invites/invites.service';
import { AdministeredShops } from './administered-shops';

/** A person's place in one shop: a grant that they hold, or an invitation to one. */
export type Seat = (Grant & { email: string; userId: string }) | InviteEntity;

export const isInvite = (seat: Seat) => seat instanceof InviteEntity;

/** Reads who works in a shop, or is invited to. */
@Injectable()
export class StaffRoster {
  constructor(
    private readonly database: Database,
    private readonly invites: InvitesService,
    private readonly administered: AdministeredShops,
  ) {}

  /** In order of address, which is also the cursor. */
  async list(
    caller: ShopCaller,
    { cursor = '', limit = DEFAULT_PAGE_SIZE }: PageQuery,
  ): Promise<Page<StaffMember>> {
    const found = await this.database.rows<{ id: string; email: string }>(
      `SELECT id, email FROM (
         SELECT id, email FROM staff_grants JOIN users ON id = "userId" WHERE "shopId" = $1
         UNION ALL SELECT id, email FROM invites WHERE "shopId" = $1 AND kind = 'staff'
       ) people WHERE email > $2 ORDER BY email LIMIT $3`,
      [caller.shopId, cursor, limit + 1],
    );
    const people = found.slice(0, limit);
    const shops = await this.administered.of(caller);
    shops.sort((a, b) => Number(b.id === caller.shopId) - Number(a.id === caller.shopId));
    const seats = await this.seats(
      people.map(({ email }) => email),
      shops,
    );
    return {
      items: people.map(({ id, email }) => ({
        id,
        email,
        places: this.present(
          seats.filter(seat => seat.email === email),
          shops,
        ),
      })),
      nextCursor: found.length > limit ? (people.at(-1)?.email ?? null) : null,
    };
  }

  async seats(emails: string[], shops: { id: string }[]): Promise<Seat[]> {
    const shopIds = shops.map(({ id }) => id);
    const granted = await this.database.rows<Seat>(
      `SELECT email, staff_grants.* FROM staff_grants JOIN users ON id = "userId"
       WHERE email = ANY($1) AND "shopId" = ANY($2)`,
      [emails, shopIds],
    );
    const invited = await this.database
      .repository(InviteEntity)
      .findBy({ kind: 'staff', email: Any(emails), shopId: Any(shopIds) });
    return [...granted, ...invited];
  }

  private present(seats: Seat[], shops: ShopChoice[]): StaffPlace[] {
    return shops.flatMap(({ id: shopId, name: shopName }) => {
      const seat = seats.find(candidate => candidate.shopId === shopId);
      if (!seat) return [];
      const invite = isInvite(seat) ? this.invites.stateOf(seat) : null;
      return { shopId, shopName, permissions: seat.permissions, invite };
    });
  }
}

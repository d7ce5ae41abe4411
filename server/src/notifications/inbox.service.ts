import { Injectable } from '@nestjs/common';
import { Any } from 'typeorm';
import type { Notification } from '@shopbell/shared/api/notifications';
import type { Page, PageQuery } from '@shopbell/shared/api/page';
import { DAY } from '@shopbell/shared/durations';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { pageNewestFirst } from '../common/database/paging';
import type { Caller } from '../common/http/access';
import { NotificationEntity } from './entities/notification.entity';
import { bodyOf } from './wording';

/** A proxy opens one shop, so it sees nothing of the others that its user has visited. */
const inboxOf = ({ userId, proxy }: Caller) => ({ userId, ...(proxy && { shopId: proxy.shopId }) });

function present(row: NotificationEntity, { language }: Caller): Notification {
  const { id, userId, shopId, shop, kind, seen } = row;
  const [subjectId = null, ...otherSubjects] = row.subjectIds;
  return {
    id,
    userId,
    shopId,
    shopName: shop.name,
    kind,
    subjectId: otherSubjects.length === 0 ? subjectId : null,
    body: bodyOf(row, language),
    sentAt: row.createdAt.toISOString(),
    seen,
  };
}

// What was delivered to a proxy rings only on a device that is acting as that shop.
const COLLECT = `
  UPDATE notifications SET "collectedBy" = array_append("collectedBy", $2)
  WHERE "userId" = $1 AND NOT seen AND "createdAt" > $3 AND $2 <> ALL("collectedBy")
    AND CASE WHEN proxied THEN "shopId" = $4 ELSE $4 IS NULL END
  RETURNING id`;

@Injectable()
export class InboxService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async list(caller: Caller, query: PageQuery): Promise<Page<Notification>> {
    const page = await pageNewestFirst(this.withShops().where(inboxOf(caller)), query);
    return { ...page, items: page.items.map(row => present(row, caller)) };
  }

  countUnseen(caller: Caller): Promise<number> {
    return this.notifications().countBy({ ...inboxOf(caller), seen: false });
  }

  async markSeen(caller: Caller, id?: string): Promise<void> {
    await this.notifications().update(
      { ...inboxOf(caller), seen: false, ...(id && { id }) },
      { seen: true, mailDueAt: null },
    );
  }

  async collect(caller: Caller, deviceId: string): Promise<Notification[]> {
    const collected = await this.database.rows<{ id: string }>(COLLECT, [
      caller.userId,
      deviceId,
      this.clock.before(DAY),
      caller.proxy?.shopId,
    ]);
    if (collected.length === 0) return [];
    const rows = await this.withShops()
      .where({ id: Any(collected.map(({ id }) => id)) })
      .orderBy('notification.createdAt')
      .getMany();
    return rows.map(row => present(row, caller));
  }

  private withShops() {
    return this.notifications()
      .createQueryBuilder('notification')
      .innerJoinAndSelect('notification.shop', 'shop');
  }

  private notifications() {
    return this.database.repository(NotificationEntity);
  }
}

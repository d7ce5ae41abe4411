import { Injectable } from '@nestjs/common';
import { Not } from 'typeorm';
import type { LoggedInDevice } from '@shopbell/shared/api/account-settings';
import type { Page, PageQuery } from '@shopbell/shared/api/page';
import { SessionEntity } from '../accounts/entities/session.entity';
import { Database } from '../common/database/database';
import { pageNewestFirst } from '../common/database/paging';
import type { Caller } from '../common/http/access';

@Injectable()
export class DevicesService {
  constructor(private readonly database: Database) {}

  async list({ userId, sessionId }: Caller, query: PageQuery): Promise<Page<LoggedInDevice>> {
    const sessions = this.database.repository(SessionEntity).createQueryBuilder('session');
    const { items, nextCursor } = await pageNewestFirst(sessions.where({ userId }), query);
    return {
      items: items.map(({ id, deviceName, refreshedAt }) => ({
        id,
        name: deviceName,
        current: id === sessionId,
        lastActiveAt: refreshedAt.toISOString(),
      })),
      nextCursor,
    };
  }

  async logOutOthers({ userId, sessionId }: Caller): Promise<void> {
    await this.database.repository(SessionEntity).delete({ userId, id: Not(sessionId) });
  }
}

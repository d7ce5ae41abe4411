import { Injectable } from '@nestjs/common';
import type { NotificationKind } from '@shopbell/shared/api/notifications';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { NoticeEntity } from './entities/notice.entity';

interface Notice {
  shopId: string;
  kind: NotificationKind;
  /** The review or post that it is about. */
  subjectId?: string;
}

/** How a feature tells a shop's people something. The kind decides who hears it, and the wording. */
@Injectable()
export class NoticesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Call it in the transaction that makes the change, so that the change is announced once. */
  async raise(notice: Notice): Promise<void> {
    await this.database.repository(NoticeEntity).insert({ ...notice, dueAt: this.clock.now() });
  }
}

import { Injectable } from '@nestjs/common';
import { ArrayContains } from 'typeorm';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { DeliveryService } from './delivery.service';
import { NoticeEntity } from './entities/notice.entity';
import { NotificationEntity } from './entities/notification.entity';

type Notice = Pick<NoticeEntity, 'shopId' | 'kind'> &
  Partial<Pick<NoticeEntity, 'subjectId' | 'figures'>>;

/** How a feature tells a shop's people something. The kind decides who hears it, and the wording. */
@Injectable()
export class NoticesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly delivery: DeliveryService,
  ) {}

  /** Call it in the transaction that makes the change, so that the change is announced once. */
  raise(notice: Notice): Promise<void> {
    return this.database.transaction(async () => {
      await this.plan(notice, this.clock.now());
      await this.delivery.deliverFor(notice);
    });
  }

  /** Call it once a subject is dealt with or deleted: what waits for the morning, or to be mailed, is dropped. */
  async withdraw(shopId: string, subjectId: string): Promise<void> {
    await this.database.repository(NoticeEntity).delete({ shopId, subjectId });
    await this.database
      .repository(NotificationEntity)
      .update({ shopId, subjectIds: ArrayContains([subjectId]) }, { mailDueAt: null });
  }

  /** Drops the news of one kind that waits for the morning. */
  async cancel({ shopId, kind }: Notice): Promise<void> {
    await this.database.repository(NoticeEntity).delete({ shopId, kind });
  }

  /** A notice for later. The sweep delivers it if it still holds then. */
  async plan(notice: Notice, dueAt: Date): Promise<void> {
    await this.database.repository(NoticeEntity).insert({ ...notice, dueAt });
  }
}

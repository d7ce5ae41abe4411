import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { DeliveryService } from './delivery.service';
import { NoticeEntity } from './entities/notice.entity';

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
      await this.delivery.deliverFor([notice]);
    });
  }

  async plan(notice: Notice, dueAt: Date): Promise<void> {
    await this.database.repository(NoticeEntity).insert({ ...notice, dueAt });
  }
}

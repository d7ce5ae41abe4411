import { Injectable } from '@nestjs/common';
import { ArrayOverlap, LessThan } from 'typeorm';
import { DAY } from '@shopbell/shared/durations';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { OnJob, Sweep, type JobKind } from '../common/jobs/declarations';
import { Jobs } from '../common/jobs/jobs';
import type { ShopEntity } from '../shops/entities/shop.entity';
import type { AboutShop } from '../shops/shops.events';
import { compose, isUrgent, type Situation } from './compose';
import type { NoticeEntity } from './entities/notice.entity';
import { NotificationEntity, type Message } from './entities/notification.entity';
import { LiveService } from './live.service';
import { hears, Recipients } from './recipients';
import { Situations } from './situations';
import { MAIL_AFTER } from './urgent-mail.jobs';

const KEPT_FOR = 90 * DAY;

export const deliverJob: JobKind<AboutShop> = {
  name: 'deliver-shop-notices',
  concurrency: 4,
  uniqueBy: ({ shopId }) => shopId,
};

/** Turns the notices that are due into notifications, for shops where it is daytime. */
@Injectable()
export class DeliveryService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly situations: Situations,
    private readonly recipients: Recipients,
    private readonly live: LiveService,
  ) {}

  @Sweep('deliver-notices')
  async queueWaiting(): Promise<void> {
    const shops = await this.situations.dueInDaytime(
      `SELECT "shopId" FROM notices WHERE "dueAt" <= $1`,
    );
    await this.jobs.enqueue(deliverJob, ...shops);
  }

  @OnJob(deliverJob)
  async deliverFor({ shopId }: AboutShop): Promise<void> {
    const shop = await this.situations.shopInDaytime(shopId);
    // Two processes at once could each take part of a night, and make two bundles.
    if (shop) await this.database.exclusively(`notices of ${shopId}`, () => this.deliver(shop));
  }

  private async deliver(shop: ShopEntity): Promise<void> {
    const due = await this.database.rows<NoticeEntity>(
      `DELETE FROM notices WHERE "shopId" = $1 AND "dueAt" <= $2 RETURNING *`,
      [shop.id, this.clock.now()],
    );
    const situation = await this.situations.of(
      shop,
      due.flatMap(notice => notice.subjectId ?? []),
    );
    const messages = compose(due, situation);
    if (messages.length === 0) return;
    await this.dropOutdated(shop.id, messages);
    await this.tell(messages, situation);
  }

  /** A flag that comes late takes the place of the plain news of its review. */
  private async dropOutdated(shopId: string, messages: Message[]): Promise<void> {
    const flagged = messages
      .filter(({ kind }) => kind === 'review_flagged' || kind === 'review_below_threshold')
      .flatMap(message => message.subjectIds);
    await this.database
      .repository(NotificationEntity)
      .createQueryBuilder()
      .delete()
      .where([
        { shopId, kind: 'new_review', subjectIds: ArrayOverlap(flagged) },
        { shopId, createdAt: LessThan(this.clock.before(KEPT_FOR)) },
      ])
      .execute();
  }

  private async tell(messages: Message[], situation: Situation): Promise<void> {
    const shopId = situation.shop.id;
    for (const recipient of await this.recipients.of(shopId)) {
      const { userId, proxied } = recipient;
      const heard = messages.filter(({ kind }) => hears(recipient, kind));
      if (heard.length === 0) continue;
      await this.database.repository(NotificationEntity).insert(
        heard.map(message => ({
          ...message,
          userId,
          shopId,
          proxied,
          createdAt: this.clock.now(),
          mailDueAt: isUrgent(message, situation) ? this.clock.after(MAIL_AFTER) : null,
        })),
      );
      await this.live.ring(userId);
    }
  }
}

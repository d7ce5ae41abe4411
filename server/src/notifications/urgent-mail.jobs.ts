import { Injectable, Logger } from '@nestjs/common';
import { Any, MoreThan } from 'typeorm';
import { DAY, MINUTE } from '@shopbell/shared/durations';
import { UserDirectory } from '../accounts/user-directory';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { OnJob, Sweep, type JobKind } from '../common/jobs/declarations';
import { Jobs } from '../common/jobs/jobs';
import { Mailer } from '../integrations/mail/mailer';
import type { ShopEntity } from '../shops/entities/shop.entity';
import type { AboutShop } from '../shops/shops.events';
import { isUrgent } from './compose';
import { NotificationEntity } from './entities/notification.entity';
import { hears, Recipients } from './recipients';
import { Situations } from './situations';
import { bodyOf, urgentLetter } from './wording';

export const MAIL_AFTER = 30 * MINUTE;
const RETRY_AFTER = 10 * MINUTE;
const RETRY_FOR = DAY;

// An outage at Google gives every shop urgent news at once, and a letter is mostly waiting.
export const urgentMailJob: JobKind<AboutShop> = {
  name: 'mail-urgent-news',
  concurrency: 8,
  uniqueBy: ({ shopId }) => shopId,
};

/** Nothing can wake a closed app promptly, so urgent news that stays unseen is also mailed. */
@Injectable()
export class UrgentMailJobs {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly mailer: Mailer,
    private readonly users: UserDirectory,
    private readonly situations: Situations,
    private readonly recipients: Recipients,
  ) {}

  @Sweep('mail-unseen-notifications')
  async queueUnseen(): Promise<void> {
    const shops = await this.situations.dueInDaytime(
      `SELECT "shopId" FROM notifications WHERE "mailDueAt" <= $1`,
    );
    await this.jobs.enqueue(urgentMailJob, ...shops);
  }

  @OnJob(urgentMailJob)
  async mailPeopleOf({ shopId }: AboutShop): Promise<void> {
    const shop = await this.situations.shopInDaytime(shopId);
    if (!shop) return;
    // Taken before sending, so that neither a crash nor another process mails them again.
    const taken = await this.database.rows<NotificationEntity>(
      `UPDATE notifications SET "mailDueAt" = NULL WHERE "shopId" = $1 AND "mailDueAt" <= $2 RETURNING *`,
      [shop.id, this.clock.now()],
    );
    const situation = await this.situations.of(
      shop,
      taken.flatMap(notification => notification.subjectIds),
    );
    const urgent = taken.filter(notification => isUrgent(notification, situation));
    for (const recipient of await this.recipients.of(shop.id)) {
      const theirs = urgent.filter(
        ({ userId, kind }) => userId === recipient.userId && hears(recipient, kind),
      );
      if (theirs.length > 0) await this.mail(recipient.userId, shop, theirs);
    }
  }

  private async mail(
    userId: string,
    shop: ShopEntity,
    unseen: NotificationEntity[],
  ): Promise<void> {
    try {
      const { email, language } = await this.users.get(userId);
      const news = unseen.map(notification => bodyOf(notification, language)).join('\n');
      await this.mailer.send(email, urgentLetter(shop.name, news)[language]);
    } catch (err) {
      Logger.warn({ msg: 'An urgent notification could not be mailed', userId, err });
      await this.database.repository(NotificationEntity).update(
        {
          id: Any(unseen.map(({ id }) => id)),
          seen: false,
          createdAt: MoreThan(this.clock.before(RETRY_FOR)),
        },
        { mailDueAt: this.clock.after(RETRY_AFTER) },
      );
    }
  }
}

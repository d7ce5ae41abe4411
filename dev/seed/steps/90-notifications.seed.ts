import { Any, LessThan } from 'typeorm';
import type { NotificationKind } from '@shopbell/shared/api/notifications';
import { DAY, HOUR } from '@shopbell/shared/durations';
import { Jobs } from '../../../server/src/common/jobs/jobs';
import { isDaytime } from '../../../server/src/common/shop-time';
import { DeliveryService } from '../../../server/src/notifications/delivery.service';
import { NoticeEntity } from '../../../server/src/notifications/entities/notice.entity';
import { NotificationEntity } from '../../../server/src/notifications/entities/notification.entity';
import { LiveService } from '../../../server/src/notifications/live.service';
import { NoticesService } from '../../../server/src/notifications/notices.service';
import { Recipients } from '../../../server/src/notifications/recipients';
import { Situations } from '../../../server/src/notifications/situations';
import { ReviewEntity } from '../../../server/src/reviews/entities/review.entity';
import { ShopsService } from '../../../server/src/shops/shops.service';
import { HeldClock } from '../../stand-in/held-clock';
import { finishJobs } from '../../stand-in/settle';
import type { StandIn } from '../../stand-in/stand-in';
import type { SeedStep } from '../seed';

const reviewNews: NotificationKind[] = [
  'new_review',
  'review_flagged',
  'review_below_threshold',
  'backlog_imported',
];

/** Seeding announces every review in the same instant. This tells each when it was written instead. */
export const step: SeedStep = async (standIn, shops) => {
  const { database, clock } = standIn;
  const notifications = database.repository(NotificationEntity);
  await finishJobs(standIn);
  for (const { shopId } of Object.values(shops)) {
    await database.repository(NoticeEntity).delete({ shopId, kind: Any(reviewNews) });
    await notifications.delete({ shopId, kind: Any(reviewNews) });
    await retellWaitingReviews(standIn, shopId);
    await notifications.update({ shopId }, { mailDueAt: null });
    await notifications.update({ shopId, createdAt: LessThan(clock.before(DAY)) }, { seen: true });
  }
};

async function retellWaitingReviews({ app, database, clock }: StandIn, shopId: string) {
  const past = new HeldClock();
  const delivery = new DeliveryService(
    database,
    past,
    app.get(Jobs),
    new Situations(database, past),
    app.get(Recipients),
    app.get(LiveService),
  );
  const { timeZone } = await app.get(ShopsService).get(shopId);
  const waiting = await database
    .repository(ReviewEntity)
    .find({ where: { shopId, answered: false, isBacklog: false }, order: { createdAt: 'ASC' } });

  for (const { id: subjectId, stars, isComplaint, createdAt } of waiting) {
    const kind = isComplaint ? 'review_flagged' : 'new_review';
    await app.get(NoticesService).plan({ shopId, kind, subjectId, figures: { stars } }, createdAt);
  }
  for (const { createdAt } of waiting) {
    past.hold(firstDaytimeFrom(createdAt, timeZone));
    if (past.now() < clock.now()) await delivery.deliverFor({ shopId });
  }
}

function firstDaytimeFrom(time: Date, timeZone: string): Date {
  if (isDaytime(timeZone, time)) return time;
  return firstDaytimeFrom(new Date((Math.floor(time.getTime() / HOUR) + 1) * HOUR), timeZone);
}

import moment from 'moment-timezone';
import { MIN_LEAD_MINUTES, postErrors } from '@shopbell/shared/api/posts';
import { MINUTE } from '@shopbell/shared/durations';
import { AppError } from '../common/app-error';

const OFFSET = /(Z|[+-]\d\d:\d\d)$/;

/** A time without an offset is the shop's. Where the clocks repeat an hour, it is the first. */
export function readScheduleTime(written: string, timeZone: string, now: Date): Date {
  const time = moment.tz(written, timeZone);
  if (!OFFSET.test(written) && !written.startsWith(time.format('YYYY-MM-DDTHH:mm')))
    throw AppError.onField('scheduledAt', postErrors.schedule_skipped_time);
  if (time.diff(now) < MIN_LEAD_MINUTES * MINUTE)
    throw AppError.onField('scheduledAt', postErrors.schedule_too_soon);
  return time.toDate();
}

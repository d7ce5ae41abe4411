import { DAY_MINUTES } from '@shopbell/shared/listing/hours';
import { MINUTE } from '@shopbell/shared/durations';
import { fromDateParts, type DateParts } from '@shopbell/shared/numbers/calendar';
import { countCharacters } from '@shopbell/shared/text';
import type { WireListing } from '../../../server/src/integrations/google/listing-fields';
import type { WireSpecialPeriod } from '../../../server/src/integrations/google/listing-hours';
import { GoogleRefusal } from './google-refusal';

export const refusal = (reason: string) =>
  new GoogleRefusal(400, 'Request contains an invalid argument.', [
    {
      '@type': 'type.googleapis.com/google.rpc.ErrorInfo',
      reason,
      domain: 'mybusinessbusinessinformation.googleapis.com',
    },
  ]);

const minuteAt = (date: DateParts, { hours = 0, minutes = 0 } = {}) =>
  Date.parse(fromDateParts(date)) / MINUTE + hours * 60 + minutes;

function spanOf({ startDate, endDate = startDate, openTime, closeTime }: WireSpecialPeriod) {
  const [from, to] = [minuteAt(startDate, openTime), minuteAt(endDate, closeTime)];
  const latest = Math.min(from + DAY_MINUTES, minuteAt(startDate, { hours: 36 }));
  return { from, to, isValid: from < to && to < latest };
}

/** Google's reason, if it would refuse a listing that reads like this. */
export function faultIn({ profile, regularHours, specialHours }: WireListing): string | undefined {
  const description = profile?.description ?? '';
  const special = specialHours?.specialHourPeriods ?? [];
  const spans = special.filter(({ closed }) => !closed).map(spanOf);
  const faults = {
    STRING_TOO_LONG: countCharacters(description) > 750,
    PROFILE_DESCRIPTION_CONTAINS_URL: /https?:\/\/|\w\.(com|jp|es)\b/.test(description),
    SPECIAL_HOURS_SET_WITHOUT_REGULAR_HOURS: special.length > 0 && !regularHours?.periods?.length,
    INVALID_TIME_SCHEDULE: spans.some(({ isValid }) => !isValid),
    OVERLAPPED_SPECIAL_HOURS: spans.some(one =>
      spans.some(other => one !== other && one.from < other.to && other.from < one.to),
    ),
  };
  return Object.entries(faults).find(([, applies]) => applies)?.[0];
}

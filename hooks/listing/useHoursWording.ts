import { useTranslation } from 'react-i18next';
import {
  isOvernight,
  periodsOn,
  weekdays,
  type Period,
  type WeeklyPeriod,
} from '@shopbell/shared/listing/hours';
import type { Day } from '@shopbell/shared/numbers/calendar';
import { useFormats } from '../useFormats';

const withWeekday = { year: 'numeric', month: 'short', day: 'numeric', weekday: 'short' } as const;

export function useHoursWording() {
  const { t } = useTranslation();
  const formats = useFormats();

  function period({ open, close }: Period): string {
    if (open === '00:00' && close === open) return t('listing.hours.allDay');
    const ends = { open: formats.time(open), close: formats.time(close) };
    return t(`listing.hours.${isOvernight({ open, close }) ? 'overnight' : 'period'}`, ends);
  }

  const periods = (all: Period[]) => all.map(period).join('\n') || t('listing.hours.closed');

  /** Days in a row with the same hours share an entry. */
  function week(all: WeeklyPeriod[]) {
    const hoursOn = (day: number) => periods(periodsOn(all, day));
    const starts = weekdays.filter(day => day === 1 || hoursOn(day) !== hoursOn(day - 1));
    return starts.map((start, place) => {
      const end = (starts[place + 1] ?? weekdays.length + 1) - 1;
      const ends = { first: formats.weekday(start, 'short'), last: formats.weekday(end, 'short') };
      const days = start === end ? ends.first : t('listing.hours.days', ends);
      return { days, hours: hoursOn(start) };
    });
  }

  return { date: (day: Day) => formats.day(day, withWeekday), periods, week };
}

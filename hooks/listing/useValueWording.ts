import { useTranslation } from 'react-i18next';
import {
  isOvernight,
  periodsOn,
  weekdays,
  type Period,
  type WeeklyPeriod,
} from '@shopbell/shared/listing/hours';
import type { ListingField, ListingValues } from '@shopbell/shared/listing/values';
import type { Day } from '@shopbell/shared/numbers/calendar';
import { useFormats } from '../useFormats';

const withWeekday = { year: 'numeric', month: 'short', day: 'numeric', weekday: 'short' } as const;

/** A listing's values as a person reads them. */
export function useValueWording() {
  const { t } = useTranslation();
  const formats = useFormats();
  const date = (day: Day) => formats.day(day, withWeekday);

  function period({ open, close }: Period): string {
    if (open === '00:00' && close === open) return t('listing.hours.allDay');
    const ends = { open: formats.time(open), close: formats.time(close) };
    return t(`listing.hours.${isOvernight({ open, close }) ? 'overnight' : 'period'}`, ends);
  }

  const periods = (all: Period[], between = '\n') =>
    all.map(period).join(between) || t('listing.hours.closed');

  /** Days in a row with the same hours share a line. */
  function weekLines(week: WeeklyPeriod[]): string[] {
    const hoursOn = (day: number) => periods(periodsOn(week, day), ' / ');
    const starts = weekdays.filter(day => day === 1 || hoursOn(day) !== hoursOn(day - 1));
    return starts.map((start, place) => {
      const end = (starts[place + 1] ?? weekdays.length + 1) - 1;
      const [first, last] = [start, end].map(day => formats.weekday(day, 'short'));
      return `${start === end ? first : t('listing.hours.days', { first, last })}  ${hoursOn(start)}`;
    });
  }

  const wordings: { [Field in ListingField]: (value: ListingValues[Field]) => string } = {
    name: String,
    address: String,
    category: String,
    description: String,
    phone: String,
    website: String,
    openStatus: status => t(`listing.statuses.${status}`),
    hours: week => (week.length > 0 ? weekLines(week).join('\n') : ''),
    specialDays: days =>
      days.map(day => `${date(day.date)}  ${periods(day.periods, ' / ')}`).join('\n'),
  };

  return {
    date,
    periods,
    value: <Field extends ListingField>(field: Field, value: ListingValues[Field]) =>
      wordings[field](value),
  };
}

import type { TFunction } from 'i18next';
import moment from 'moment';
import type { DisplayLanguage } from '@shopbell/shared/languages';
import { addDays, type Span } from '@shopbell/shared/numbers/calendar';
import { minorDigits, toMajorUnits } from '@shopbell/shared/numbers/currency';
import { wallClock } from './wallClock';

const RECENT_DAYS = 30;
const A_SUNDAY = '2023-12-31';

/** Stands in for a figure that does not exist, such as a share of nothing. */
export const NO_FIGURE = '–';

export const monthAndDay = { month: 'short', day: 'numeric' } as const;
export const monthAndYear = { year: 'numeric', month: 'short' } as const;

// Hermes has no compact notation. The largest unit comes first.
const largeUnits: Record<DisplayLanguage, Record<string, number>> = {
  en: { T: 1e12, B: 1e9, M: 1e6, K: 1e3 },
  es: { '\u00a0B': 1e12, '\u00a0M': 1e6, '\u00a0mil': 1e3 },
  ja: { 兆: 1e12, 億: 1e8, 万: 1e4 },
};

/** A change with its sign, as "+12%" or "−¥300". */
export function signed(change: number, format: (size: number) => string): string {
  if (change === 0) return format(0);
  return (change > 0 ? '+' : '−') + format(Math.abs(change));
}

/** Numbers and times as the reader writes them, with moments shown in the shop's zone. */
export function createFormats(
  language: DisplayLanguage,
  timeZone: string | undefined,
  t: TFunction,
) {
  const whole = new Intl.NumberFormat(language);
  const fullDate = { year: 'numeric', month: 'short', day: 'numeric' } as const;
  const date = new Intl.DateTimeFormat(language, { ...fullDate, timeZone: 'UTC' });
  const dateTime = new Intl.DateTimeFormat(language, {
    ...fullDate,
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });
  const time = new Intl.DateTimeFormat(language, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });
  const inZone = (instant: string) => new Date(`${wallClock(instant, timeZone)}:00Z`);

  /** A calendar day such as `2026-05-20`, which no zone may shift. */
  const day = (value: string, parts: Intl.DateTimeFormatOptions = fullDate) =>
    new Date(value).toLocaleDateString(language, { ...parts, timeZone: 'UTC' });

  return {
    number: (value: number) => whole.format(value),

    decimal: (value: number, digits: number) =>
      value.toLocaleString(language, {
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),

    /** 25 gives "25%". */
    percent: (value: number, digits = 1) =>
      (value / 100).toLocaleString(language, { style: 'percent', maximumFractionDigits: digits }),

    /** Three digits of a large number: "1.23M", or "123万". */
    compact: (value: number): string => {
      const rounded = Number(value.toPrecision(3));
      const unit = Object.entries(largeUnits[language]).find(([, size]) => rounded >= size);
      return unit ? whole.format(rounded / unit[1]) + unit[0] : whole.format(value);
    },

    /** From minor units. A round amount is shown without decimals. */
    money(amount: number, currency: string): string {
      const major = toMajorUnits(amount, currency);
      const digits = Number.isInteger(major) ? 0 : minorDigits(currency);
      return major.toLocaleString(language, {
        style: 'currency',
        currency,
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      });
    },

    /** From minor units, as it would be typed into a field. */
    typedMoney: (amount: number, currency: string) =>
      toMajorUnits(amount, currency).toLocaleString(language, {
        useGrouping: false,
        minimumFractionDigits: minorDigits(currency),
      }),

    day,

    /** 1 is Monday and 7 is Sunday. */
    weekday: (number: number, weekday: 'long' | 'short') =>
      day(addDays(A_SUNDAY, number), { weekday }),

    /** A time on the wall clock, such as `18:30`. */
    time: (value: string) => time.format(new Date(`${A_SUNDAY}T${value}:00Z`)),

    span({ from, to }: Span, parts?: Intl.DateTimeFormatOptions): string {
      const ends = { from: day(from, parts), to: day(to, parts) };
      return ends.from === ends.to ? ends.from : t('analytics.span', ends);
    },

    /** The calendar day on which an instant falls. */
    dayOf: (instant: Date | string) => wallClock(instant, timeZone).slice(0, 10),

    date: (instant: string) => date.format(inZone(instant)),

    dateTime: (instant: string) => dateTime.format(inZone(instant)),

    /** "2 h ago", or the date once that is a month back. */
    ago(instant: string): string {
      const age = moment.duration(moment().diff(instant));
      if (age.asDays() >= RECENT_DAYS) return date.format(inZone(instant));
      const unit = (['days', 'hours', 'minutes'] as const).find(
        candidate => age.as(candidate) >= 1,
      );
      return unit
        ? t(`common.ago.${unit}`, { count: Math.floor(age.as(unit)) })
        : t('common.ago.now');
    },
  };
}

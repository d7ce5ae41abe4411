import type { TFunction } from 'i18next';
import moment from 'moment';
import type { DisplayLanguage } from '@shopbell/shared/languages';

const RECENT_DAYS = 30;

/** Numbers and times as the reader writes them, with moments shown in the shop's zone. */
export function createFormats(
  language: DisplayLanguage,
  timeZone: string | undefined,
  t: TFunction,
) {
  const whole = new Intl.NumberFormat(language);
  const fullDate = { year: 'numeric', month: 'short', day: 'numeric' } as const;
  const date = new Intl.DateTimeFormat(language, { ...fullDate, timeZone });
  const dateTime = new Intl.DateTimeFormat(language, {
    ...fullDate,
    hour: 'numeric',
    minute: '2-digit',
    timeZone,
  });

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

    /** A calendar day such as `2026-05-20`, which no zone may shift. */
    day: (day: string, parts: Intl.DateTimeFormatOptions = fullDate) =>
      new Date(day).toLocaleDateString(language, { ...parts, timeZone: 'UTC' }),

    date: (instant: string) => date.format(new Date(instant)),

    dateTime: (instant: string) => dateTime.format(new Date(instant)),

    /** "2 h ago", or the date once that is a month back. */
    ago(instant: string): string {
      const age = moment.duration(moment().diff(instant));
      if (age.asDays() >= RECENT_DAYS) return date.format(new Date(instant));
      const unit = (['days', 'hours', 'minutes'] as const).find(
        candidate => age.as(candidate) >= 1,
      );
      return unit
        ? t(`common.ago.${unit}`, { count: Math.floor(age.as(unit)) })
        : t('common.ago.now');
    },
  };
}

import { isISO4217CurrencyCode } from 'class-validator';
import moment from 'moment-timezone';
import type { OutputOf } from '@shopbell/shared/api/endpoint';
import type { shopsApi } from '@shopbell/shared/api/shops';
import type { DisplayLanguage } from '@shopbell/shared/languages';

type Choices = OutputOf<typeof shopsApi.localeChoices>;

// Naming four hundred zones takes a formatter for each.
const listed: Partial<Record<DisplayLanguage, Choices>> = {};

export const listLocaleChoices = (language: DisplayLanguage): Choices =>
  (listed[language] ??= choicesIn(language));

function zoneName(timeZone: string, language: DisplayLanguage): string {
  try {
    const format = new Intl.DateTimeFormat(language, { timeZone, timeZoneName: 'longGeneric' });
    return format.formatToParts().find(({ type }) => type === 'timeZoneName')?.value ?? '';
  } catch {
    // A zone that is newer than this Node.
    return '';
  }
}

function choicesIn(language: DisplayLanguage): Choices {
  const names = new Intl.DisplayNames(language, { type: 'currency' });
  const inhabitedZones = moment.tz
    .countries()
    .flatMap(country => moment.tz.zonesForCountry(country));
  return {
    timeZones: [...new Set(inhabitedZones)]
      .sort()
      .map(code => ({ code, name: zoneName(code, language) })),
    currencies: Intl.supportedValuesOf('currency')
      .filter(code => isISO4217CurrencyCode(code))
      .map(code => ({ code, name: names.of(code) ?? code })),
  };
}

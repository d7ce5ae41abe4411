import { isISO4217CurrencyCode } from 'class-validator';
import moment from 'moment-timezone';
import type { OutputOf } from '@shopbell/shared/api/endpoint';
import type { shopsApi } from '@shopbell/shared/api/shops';
import type { DisplayLanguage } from '@shopbell/shared/languages';

export function listLocaleChoices(
  language: DisplayLanguage,
): OutputOf<typeof shopsApi.localeChoices> {
  const names = new Intl.DisplayNames(language, { type: 'currency' });
  const inhabitedZones = moment.tz
    .countries()
    .flatMap(country => moment.tz.zonesForCountry(country));
  return {
    timeZones: [...new Set(inhabitedZones)].sort(),
    currencies: Intl.supportedValuesOf('currency')
      .filter(code => isISO4217CurrencyCode(code))
      .map(code => ({ code, name: names.of(code) ?? code })),
  };
}

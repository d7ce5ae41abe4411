import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { listingProblems } from '@shopbell/shared/listing/problems';
import { AppError } from '../../common/app-error';

/** Writes a number as its country does. Without an address to name one, Google is left to judge. */
export function formatPhone(typed: string, regionCode = ''): string {
  if (!isSupportedCountry(regionCode)) return typed;
  const phone = parsePhoneNumberFromString(typed, { defaultCountry: regionCode, extract: false });
  if (!phone?.isValid()) throw AppError.invalid({ phone: listingProblems.notAPhone });
  return phone.country === regionCode ? phone.formatNational() : phone.formatInternational();
}

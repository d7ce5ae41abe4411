import { useTranslation } from 'react-i18next';
import { useShops } from '../contexts/ShopsContext';
import { createFormats } from '../utils/format';
import { useDisplayLanguage } from './useDisplayLanguage';

// Intl's formatters are slow to make, and every row of a list asks for them.
const made: Record<string, ReturnType<typeof createFormats>> = {};

const formatsFor: typeof createFormats = (language, timeZone, t) =>
  (made[`${language} ${timeZone}`] ??= createFormats(language, timeZone, t));

export function useFormats() {
  return formatsFor(useDisplayLanguage(), useShops().current?.timeZone, useTranslation().t);
}

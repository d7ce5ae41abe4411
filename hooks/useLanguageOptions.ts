import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { textLanguages } from '@shopbell/shared/languages';
import { capitalised } from '../utils/capitalised';
import { useDisplayLanguage } from './useDisplayLanguage';

/** Every language of replies and translations, by its name in the display language. */
export function useLanguageOptions() {
  const { t } = useTranslation();
  const language = useDisplayLanguage();
  return useMemo(() => {
    const collator = new Intl.Collator(language);
    return textLanguages
      .map(value => ({ value, label: capitalised(t(`languages.${value}`)) }))
      .sort((a, b) => collator.compare(a.label, b.label));
  }, [t, language]);
}

import { useTranslation } from 'react-i18next';
import type { TextLanguage } from '@shopbell/shared/languages';

/** Spanish gives a language's name a capital only where it stands alone or first. */
export function useLanguageNames() {
  const { t } = useTranslation();
  const nameOf = (language: TextLanguage): string => t(`languages.${language}`);
  const titleOf = (language: TextLanguage) =>
    nameOf(language).replace(/^./, initial => initial.toUpperCase());
  return { nameOf, titleOf };
}

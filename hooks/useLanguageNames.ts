import { useTranslation } from 'react-i18next';
import type { TextLanguage } from '@shopbell/shared/languages';
import { capitalised } from '../utils/capitalised';

export function useLanguageNames() {
  const { t } = useTranslation();
  const nameOf = (language: TextLanguage): string => t(`languages.${language}`);
  const titleOf = (language: TextLanguage) => capitalised(nameOf(language));
  return { nameOf, titleOf };
}

import { useTranslation } from 'react-i18next';
import type { DisplayLanguage } from '@shopbell/shared/languages';

export const useDisplayLanguage = () => useTranslation().i18n.language as DisplayLanguage;

import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { DisplayLanguage } from '@shopbell/shared/languages';
import * as en from './en';
import * as es from './es';
import * as ja from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: {
    en: { translation: { ...en } },
    es: { translation: { ...es } },
    ja: { translation: { ...ja } },
  },
  // React renders these as text already.
  interpolation: { escapeValue: false },
});

export const currentLanguage = () => i18n.language as DisplayLanguage;

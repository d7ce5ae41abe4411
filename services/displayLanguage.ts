import { matchDisplayLanguage, type DisplayLanguage } from '@shopbell/shared/languages';
import { i18n } from '../i18n';
import { device } from './native/device';
import { deviceStorage } from './storage';

/** The app follows the device until a person chooses otherwise. */
export async function restoreDisplayLanguage(): Promise<void> {
  const wanted = (await deviceStorage.getItem('language')) ?? device.locale();
  await i18n.changeLanguage(matchDisplayLanguage(wanted) ?? 'en');
}

export async function chooseDisplayLanguage(language: DisplayLanguage): Promise<void> {
  await deviceStorage.setItem('language', language);
  await i18n.changeLanguage(language);
}

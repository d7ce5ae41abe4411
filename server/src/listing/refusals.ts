import { googleErrors } from '@shopbell/shared/api/link';
import { listingErrors } from '@shopbell/shared/api/listing';
import type { Localized } from '@shopbell/shared/languages';
import { listingProblems } from '@shopbell/shared/listing/problems';
import { AppError } from '../common/app-error';
import { GoogleError } from '../integrations/google/google-error';
import type { WireListing } from '../integrations/google/listing-fields';

const explanations: Record<string, Localized> = {
  PROFILE_DESCRIPTION_CONTAINS_URL: listingProblems.hasLink,
  INVALID_PHONE_NUMBER: {
    ja: 'この電話番号はGoogleで有効な番号と認められませんでした。',
    en: 'Google does not take this for a valid phone number.',
    es: 'Google no considera válido este número de teléfono.',
  },
  PHONE_NUMBER_EDITS_NOT_ALLOWED: {
    ja: '電話番号の変更がGoogleで制限されています。ビジネスプロフィールから直接変更してください。',
    en: 'Google does not let the phone number be changed from here. Change it in your Business Profile.',
    es: 'Google no permite cambiar el teléfono desde aquí. Cámbialo en tu Perfil de Empresa.',
  },
  INVALID_ADDRESS: {
    ja: 'この住所はGoogleに受け付けられませんでした。各項目をご確認ください。',
    en: 'Google does not accept this address. Check each part.',
    es: 'Google no acepta esta dirección. Revisa cada parte.',
  },
  MISSING_ADDRESS_COMPONENTS: {
    ja: '住所に必要な項目が足りません。空欄をご確認ください。',
    en: 'Google needs more of the address. Check the empty parts.',
    es: 'Google necesita más datos de la dirección. Revisa los campos vacíos.',
  },
  PIN_DROP_REQUIRED: {
    ja: 'この住所の場所をGoogleが特定できません。ビジネスプロフィールで変更し、地図にピンを置いてください。',
    en: 'Google cannot find this on the map. Change it in your Business Profile, where you can place the pin.',
    es: 'Google no la encuentra en el mapa. Cámbiala en tu Perfil de Empresa, donde puedes colocar el marcador.',
  },
  INVALID_CATEGORY: {
    ja: 'このカテゴリはGoogleで使用できません。別のものを選んでください。',
    en: 'Google does not offer this category. Choose another.',
    es: 'Google no ofrece esta categoría. Elige otra.',
  },
  STRING_TOO_LONG: {
    ja: 'Googleの文字数制限を超えています。短くしてください。',
    en: 'This is too long for Google. Please shorten it.',
    es: 'Es demasiado largo para Google. Acórtalo.',
  },
  FORBIDDEN_WORDS: {
    ja: 'Googleで使用できない言葉が含まれています。',
    en: 'This has a word that Google does not allow.',
    es: 'Contiene una palabra que Google no permite.',
  },
  INVALID_URL: {
    ja: 'このURLはGoogleに受け付けられませんでした。',
    en: 'Google does not accept this web address.',
    es: 'Google no acepta esta dirección web.',
  },
  INVALID_TIME_SCHEDULE: {
    ja: 'この営業時間はGoogleに受け付けられませんでした。',
    en: 'Google does not accept these hours.',
    es: 'Google no acepta este horario.',
  },
  OVERLAPPED_SPECIAL_HOURS: {
    ja: '前日または翌日の特別営業時間と重なっています。',
    en: 'These hours overlap those of the special day before or after.',
    es: 'Este horario se solapa con el del día especial anterior o siguiente.',
  },
  SPECIAL_HOURS_SET_WITHOUT_REGULAR_HOURS: {
    ja: '先に通常の営業時間を登録してください。',
    en: 'Google needs your regular hours first.',
    es: 'Google necesita antes tu horario habitual.',
  },
  UNVERIFIED_LOCATION: {
    ja: '先にGoogleでオーナー確認を済ませてください。',
    en: 'Google needs you to verify the shop first.',
    es: 'Google necesita que verifiques antes el negocio.',
  },
  CANNOT_REOPEN: {
    ja: 'ここからは営業中に戻せません。Googleのサポートにお問い合わせください。',
    en: 'Google does not let this shop be reopened from here. Contact Google’s support.',
    es: 'Google no permite reabrir este negocio desde aquí. Contacta con su servicio de asistencia.',
  },
  THROTTLED: {
    ja: '現在この項目はGoogleで変更できません。時間をおいてお試しください。',
    en: 'Google is not taking changes to this right now. Try again later.',
    es: 'Google no admite cambios en este dato ahora mismo. Inténtalo más tarde.',
  },
  STALE_DATA: {
    ja: 'Googleが最近この項目を変更したため、まだ更新できません。時間をおいてお試しください。',
    en: 'Google changed this recently and won’t take a new value yet. Try again later.',
    es: 'Google ha cambiado este dato hace poco y aún no admite otro valor. Inténtalo más tarde.',
  },
};

/** For `catch`: puts Google's reason for a refusal in words, beside the form's field if one is named. */
export const explainRefusal =
  (field?: string) =>
  (error: unknown): never => {
    if (!(error instanceof GoogleError && error.problem === 'refused')) throw error;
    const message =
      error.reasons.map(reason => explanations[reason]).find(Boolean) ??
      googleErrors.google_refused.message;
    const kind = { code: 'edit_refused', status: 422, message };
    throw field ? AppError.onField(field, kind) : new AppError(kind);
  };

/** Google would silently discard an address for a business that only visits its customers. */
export function withStorefront(listing: WireListing): WireListing {
  if (!listing.storefrontAddress) throw new AppError(listingErrors.no_storefront);
  return listing;
}

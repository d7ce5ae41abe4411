import type { AddressChange } from '@shopbell/shared/api/agencies';
import { INVITE_LIFETIME_DAYS } from '@shopbell/shared/api/invites';
import type { Localized } from '@shopbell/shared/languages';
import type { Letter } from '../integrations/mail/mailer';

export const newAddressLetter = (
  { agencyName }: AddressChange,
  code: string,
): Localized<Letter> => ({
  ja: {
    subject: 'Shopbell 新しいメールアドレスの確認',
    text: `「${agencyName}」から、Shopbell のログイン用アドレスをこのアドレスに変更する依頼がありました。承認する場合は、現在のアドレスでログインし、アプリに次のコードを入力してください。\n\n${code}\n\n有効期限は${INVITE_LIFETIME_DAYS}日間です。お心当たりがない場合は、このメールを破棄してください。`,
  },
  en: {
    subject: 'Confirm your new address for Shopbell',
    text: `“${agencyName}” asks to make this your login address for Shopbell. To agree, log in with your current address and enter this code in the app:\n\n${code}\n\nIt works for ${INVITE_LIFETIME_DAYS} days. If you didn't expect it, you can ignore this e-mail.`,
  },
  es: {
    subject: 'Confirma tu nueva dirección en Shopbell',
    text: `«${agencyName}» pide que esta sea tu dirección de acceso a Shopbell. Para aceptar, inicia sesión con tu dirección actual e introduce este código en la aplicación:\n\n${code}\n\nEs válido durante ${INVITE_LIFETIME_DAYS} días. Si no lo esperabas, ignora este correo.`,
  },
});

export const oldAddressLetter = ({ agencyName, email }: AddressChange): Localized<Letter> => ({
  ja: {
    subject: 'Shopbell メールアドレス変更の依頼',
    text: `「${agencyName}」から、ログイン用アドレスを ${email} に変更する依頼がありました。アプリで承認しない限り、変更されることはありません。`,
  },
  en: {
    subject: 'A request to change your Shopbell address',
    text: `“${agencyName}” asks to change your login address to ${email}. Nothing changes unless you confirm it in the app.`,
  },
  es: {
    subject: 'Solicitud para cambiar tu dirección de Shopbell',
    text: `«${agencyName}» pide cambiar tu dirección de acceso a ${email}. No cambiará nada si no lo confirmas en la aplicación.`,
  },
});

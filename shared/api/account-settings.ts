import { FlagField, Optional, TextField } from '../input/fields';
import { AddressInput } from './accounts';
import { get, post, remove } from './endpoint';
import { defineErrors } from './errors';
import { PageQuery, type Page } from './page';

export interface LoggedInDevice {
  id: string;
  /** Empty if the device gave none. */
  name: string;
  current: boolean;
  lastActiveAt: string;
}

export class SupportMessageInput {
  @TextField({ max: 4000 }) message!: string;
}

export class DeletionInput extends AddressInput {
  /** An owner's consent to their shops going too. */
  @Optional() @FlagField() confirmed?: boolean;
}

export const accountSettingsApi = {
  devices: get('/me/devices', PageQuery).returns<Page<LoggedInDevice>>(),
  logOutOthers: remove('/me/devices/others').returnsNothing(),
  contactSupport: post('/support', SupportMessageInput).returnsNothing(),
  deleteAccount: remove('/me', DeletionInput).returnsNothing(),
};

export const accountSettingsErrors = defineErrors({
  not_your_address: {
    status: 422,
    ja: 'このアカウントのメールアドレスと一致しません。',
    en: 'This isn’t the address of this account.',
    es: 'Esta no es la dirección de esta cuenta.',
  },
  /** Its `details` are the names of the shops. */
  shops_would_go: {
    status: 422,
    ja: 'アカウントと一緒にお店も削除されます。もう一度確認してください。',
    en: 'Your shops would be deleted with the account. Please confirm again.',
    es: 'Tus negocios se eliminarían con la cuenta. Confírmalo de nuevo.',
  },
  support_not_configured: {
    status: 503,
    ja: 'このサーバーにはお問い合わせ先が設定されていません。',
    en: 'No support address is set up on this server.',
    es: 'Este servidor no tiene configurada una dirección de soporte.',
  },
});

import { CODE_LIFETIME_MINUTES } from '@shopbell/shared/api/accounts';
import type { Localized } from '@shopbell/shared/languages';
import type { Letter } from '../integrations/mail/mailer';
import type { CodePurpose } from './entities/mailed-code.entity';

const subjects: Record<CodePurpose, Localized> = {
  confirm: {
    ja: 'Shopbell メールアドレスの確認',
    en: 'Confirm your address for Shopbell',
    es: 'Confirma tu dirección en Shopbell',
  },
  reset: {
    ja: 'Shopbell パスワードの再設定',
    en: 'Reset your Shopbell password',
    es: 'Restablece tu contraseña de Shopbell',
  },
};

export const codeLetter = (purpose: CodePurpose, code: string): Localized<Letter> => ({
  ja: {
    subject: subjects[purpose].ja,
    text: `次のコードをアプリに入力してください。\n\n${code}\n\n有効期限は${CODE_LIFETIME_MINUTES}分です。お心当たりがない場合は、このメールを破棄してください。`,
  },
  en: {
    subject: subjects[purpose].en,
    text: `Enter this code in the app:\n\n${code}\n\nIt works for ${CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, you can ignore this e-mail.`,
  },
  es: {
    subject: subjects[purpose].es,
    text: `Introduce este código en la aplicación:\n\n${code}\n\nEs válido durante ${CODE_LIFETIME_MINUTES} minutos. Si no lo has pedido, ignora este correo.`,
  },
});

export const alreadyRegisteredLetter: Localized<Letter> = {
  ja: {
    subject: 'Shopbell アカウントは登録済みです',
    text: 'このアドレスで新規登録が試みられましたが、アカウントはすでにあります。アプリからログインするか、パスワードを再設定してください。アカウントは変更されていません。',
  },
  en: {
    subject: 'You already have a Shopbell account',
    text: 'Someone tried to sign up with this address, which already has an account. Log in from the app, or reset your password there. Nothing was changed.',
  },
  es: {
    subject: 'Ya tienes una cuenta de Shopbell',
    text: 'Alguien ha intentado registrarse con esta dirección, que ya tiene una cuenta. Inicia sesión en la aplicación o restablece allí tu contraseña. No se ha cambiado nada.',
  },
};

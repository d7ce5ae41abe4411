import { INVITE_LIFETIME_DAYS, type InviteKind } from '@shopbell/shared/api/invites';
import type { Localized } from '@shopbell/shared/languages';
import type { Letter } from '../integrations/mail/mailer';

const offers: Record<InviteKind, (name: string) => Localized> = {
  staff: name => ({
    ja: `Shopbell で「${name}」のスタッフとして招待されました。`,
    en: `You are invited to join the staff of “${name}” on Shopbell.`,
    es: `Te han invitado a unirte al equipo de «${name}» en Shopbell.`,
  }),
  owner: name => ({
    ja: `Shopbell で「${name}」のオーナーとして招待されました。`,
    en: `You are invited to become the owner of “${name}” on Shopbell.`,
    es: `Te han invitado a ser propietario de «${name}» en Shopbell.`,
  }),
  agency: name => ({
    ja: `Shopbell で代理店「${name}」のユーザーとして招待されました。`,
    en: `You are invited to join the agency “${name}” on Shopbell.`,
    es: `Te han invitado a unirte a la agencia «${name}» en Shopbell.`,
  }),
};

export function inviteLetter(kind: InviteKind, name: string, code: string): Localized<Letter> {
  const offer = offers[kind](name);
  return {
    ja: {
      subject: 'Shopbell への招待',
      text: `${offer.ja}\n\nはじめての方は、アプリで「招待を受けた方」を選び、このメールアドレスと次のコードを入力してください。\n\n${code}\n\nアカウントをお持ちの方は、ログインすると招待が表示されます。\n\n有効期限は${INVITE_LIFETIME_DAYS}日間です。お心当たりがない場合は、このメールを破棄してください。`,
    },
    en: {
      subject: 'You are invited to Shopbell',
      text: `${offer.en}\n\nIf you are new, choose “I have an invitation” in the app, and enter this address and this code:\n\n${code}\n\nIf you have an account, log in and the invitation will be waiting.\n\nIt lasts ${INVITE_LIFETIME_DAYS} days. If you didn't expect it, you can ignore this e-mail.`,
    },
    es: {
      subject: 'Tienes una invitación a Shopbell',
      text: `${offer.es}\n\nSi aún no tienes cuenta, elige «Tengo una invitación» en la aplicación e introduce esta dirección y este código:\n\n${code}\n\nSi ya tienes cuenta, inicia sesión y verás la invitación.\n\nEs válida durante ${INVITE_LIFETIME_DAYS} días. Si no la esperabas, ignora este correo.`,
    },
  };
}

import { ChoiceField, Optional } from '../input/fields';
import { displayLanguages, type DisplayLanguage } from '../languages';
import { NewPasswordInput, type SignedIn, type UserDetails } from './accounts';
import { get, post, remove } from './endpoint';
import { defineErrors } from './errors';
import { PageQuery, type Page } from './page';
import type { Permission } from './shops';

export const INVITE_LIFETIME_DAYS = 7;

export type InviteKind = 'staff' | 'owner' | 'agency';

/** An invitation as its sender sees it. It is the same whether or not the address has an account. */
export type InviteState = 'sent' | 'unsent' | 'expired';

/** An invitation as its recipient sees it. */
export interface Invite {
  id: string;
  kind: InviteKind;
  shopId: string | null;
  /** The shop's name, or the agency's. */
  name: string;
  permissions: Permission[];
}

export class JoinInput extends NewPasswordInput {
  @Optional() @ChoiceField(displayLanguages) language?: DisplayLanguage;
}

export const invitesApi = {
  /** For someone who has no account yet. */
  join: post('/auth/invite', JoinInput).creates<SignedIn>(),
  pending: get('/me/invites', PageQuery).returns<Page<Invite>>(),
  accept: post('/me/invites/:inviteId/accept').returns<UserDetails>(),
  decline: remove('/me/invites/:inviteId').returnsNothing(),
};

export const inviteErrors = defineErrors({
  invite_gone: {
    status: 403,
    ja: 'この招待は取り消されたか、有効期限が切れています。',
    en: 'This invitation was withdrawn or has expired.',
    es: 'Esta invitación se ha retirado o ha caducado.',
  },
  account_exists: {
    status: 409,
    ja: 'このアドレスにはすでにアカウントがあります。いつものパスワードでログインして、招待を承諾してください。',
    en: 'This address already has an account. Log in with your usual password and accept the invitation there.',
    es: 'Esta dirección ya tiene una cuenta. Inicia sesión con tu contraseña de siempre y acepta allí la invitación.',
  },
  role_conflict: {
    status: 409,
    ja: '代理店のアカウントは、お店やほかの代理店のアカウントを兼ねられません。別のアドレスに招待してもらってください。',
    en: 'An agency’s account cannot also belong to a shop or another agency. Ask to be invited at another address.',
    es: 'La cuenta de una agencia no puede pertenecer además a un negocio ni a otra agencia. Pide que te inviten con otra dirección.',
  },
});

import { CodeField, EmailField, Optional, TextField } from '../input/fields';
import { AddressInput, CODE_DIGITS, type UserDetails } from './accounts';
import { get, patch, post, put, remove } from './endpoint';
import { defineErrors } from './errors';
import type { InviteState } from './invites';
import { PageQuery, type Page } from './page';
import { NewShopInput, ShopChangesInput, type Shop } from './shops';

/** A person as an agency knows them: by the address that they log in with, or were invited at. */
export interface Contact {
  email: string;
  /** Null once they have accepted. */
  invite: InviteState | null;
  /** The address that this agency has asked them to change to. */
  requestedEmail: string | null;
}

/** What came of giving a contact an address. */
export interface Readdressed {
  outcome: 'invited' | 'inviteUnsent' | 'confirmationAsked' | 'unchanged';
}

/** What was created stays, whether or not the mail went out. */
export interface CreatedWithInvite {
  id: string;
  inviteSent: boolean;
}

export interface ClientShop extends Shop {
  unanswered: number;
  /** Null if the invitation was declined. */
  owner: Contact | null;
  /** Null for a shop of the caller's own agency. */
  subAgencyName: string | null;
}

export interface SubAgency {
  id: string;
  name: string;
  /** Those of its own sub-agencies included. */
  shopCount: number;
  userCount: number;
  /** Who is invited to be its first user, until someone has joined. */
  firstUser: Contact | null;
}

export interface AgencyUser extends Contact {
  /** The user's, or the invitation's until it is accepted. */
  id: string;
  createdAt: string;
}

export interface AddressChange {
  email: string;
  agencyName: string;
}

export class DirectoryQuery extends PageQuery {
  @Optional() @TextField({ max: 254, mayBeEmpty: true }) search?: string;
}

export class AgencyNameInput {
  @TextField({ max: 100 }) name!: string;
}

export class NewAgencyInput extends AgencyNameInput {
  @EmailField() email!: string;
}

export class NewClientShopInput extends NewShopInput {
  @EmailField() ownerEmail!: string;
}

export class AddressCodeInput {
  @CodeField(CODE_DIGITS) code!: string;
}

// Each `readdress` moves an invitation, or mails it again if the address is the same.
// Someone who has joined is asked to confirm the change instead.

export const clientShopsApi = {
  list: get('/agency/shops', DirectoryQuery).returns<Page<ClientShop>>(),
  create: post('/agency/shops', NewClientShopInput).creates<CreatedWithInvite>(),
  update: patch('/agency/shops/:shopId', ShopChangesInput).returnsNothing(),
  readdress: put('/agency/shops/:shopId/owner', AddressInput).returns<Readdressed>(),
  remove: remove('/agency/shops/:shopId').returnsNothing(),
};

export const agenciesApi = {
  own: get('/agency').returns<{ name: string }>(),
  list: get('/agency/sub-agencies', DirectoryQuery).returns<Page<SubAgency>>(),
  create: post('/agency/sub-agencies', NewAgencyInput).creates<CreatedWithInvite>(),
  rename: patch('/agency/sub-agencies/:subAgencyId', AgencyNameInput).returnsNothing(),
  readdress: put(
    '/agency/sub-agencies/:subAgencyId/first-user',
    AddressInput,
  ).returns<Readdressed>(),
  remove: remove('/agency/sub-agencies/:subAgencyId').returnsNothing(),
};

export const agencyUsersApi = {
  list: get('/agency/users', DirectoryQuery).returns<Page<AgencyUser>>(),
  invite: post('/agency/users', AddressInput).creates<CreatedWithInvite>(),
  readdress: put('/agency/users/:agencyUserId', AddressInput).returns<Readdressed>(),
  remove: remove('/agency/users/:agencyUserId').returnsNothing(),
};

/** The account holder's side of a change that an agency has asked for. */
export const addressChangeApi = {
  read: get('/me/address-change').returns<{ requested: AddressChange | null }>(),
  confirm: post('/me/address-change', AddressCodeInput).returns<UserDetails>(),
  decline: remove('/me/address-change').returnsNothing(),
};

export const agencyErrors = defineErrors({
  last_agency_user: {
    status: 409,
    ja: '代理店の最後のユーザーは削除できません。',
    en: 'An agency’s last user cannot be removed.',
    es: 'No se puede quitar al último usuario de una agencia.',
  },
  already_agency_user: {
    status: 409,
    ja: 'この方はすでにこの代理店のユーザーです。',
    en: 'This person is already a user of this agency.',
    es: 'Esta persona ya forma parte de la agencia.',
  },
  agency_has_users: {
    status: 409,
    ja: 'この代理店にはすでにユーザーがいます。追加の招待はそのユーザーがアプリから行えます。',
    en: 'This agency already has users, who can invite others in the app.',
    es: 'Esta agencia ya tiene usuarios, que pueden invitar a otros desde la aplicación.',
  },
  address_taken: {
    status: 409,
    ja: 'このアドレスはすでに別のアカウントで使われています。',
    en: 'Another account already uses this address.',
    es: 'Otra cuenta ya usa esta dirección.',
  },
});

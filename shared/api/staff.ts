import { ArrayNotEmpty, ArrayUnique, IsIn } from 'class-validator';
import { field, IdField, NestedListField } from '../input/fields';
import { problems } from '../input/problems';
import type { Localized } from '../languages';
import { AddressInput } from './accounts';
import { get, post, put, remove } from './endpoint';
import { defineErrors } from './errors';
import type { InviteState } from './invites';
import { PageQuery, type Page } from './page';
import { permissions, type Permission } from './shops';

const MAX_SHOPS_AT_ONCE = 100;

const noPermission: Localized = {
  ja: 'お店ごとに、できることを1つ以上選んでください。',
  en: 'Choose at least one permission for each shop.',
  es: 'Elige al menos un permiso para cada negocio.',
};

const PermissionsField = () =>
  field(
    ArrayNotEmpty({ context: noPermission }),
    IsIn(permissions, { each: true, context: problems.notAChoice }),
    ArrayUnique({ context: problems.invalid }),
  );

export class Grant {
  @IdField() shopId!: string;
  @PermissionsField() permissions!: Permission[];
}

const GrantsField = () =>
  field(
    NestedListField(Grant, { most: MAX_SHOPS_AT_ONCE }),
    ArrayNotEmpty({ context: noPermission }),
    ArrayUnique((grant: Grant) => grant.shopId, { context: problems.invalid }),
  );

export class StaffInput extends AddressInput {
  @GrantsField() grants!: Grant[];
}

export interface StaffPlace extends Grant {
  shopName: string;
  /** Null once it has been accepted. */
  invite: InviteState | null;
}

export interface StaffMember {
  id: string;
  email: string;
  /** Only in shops that the caller administers. The shop that was asked about comes first. */
  places: StaffPlace[];
}

export interface StaffSaved {
  /** Null if no shop was added, so that there was nothing to mail. */
  inviteSent: boolean | null;
}

export interface ShopChoice {
  id: string;
  name: string;
}

// A member is named by their address, since they may have no account yet.
export const staffApi = {
  list: get('/shops/:shopId/staff', PageQuery).returns<Page<StaffMember>>(),
  shopChoices: get('/shops/:shopId/staff/shop-choices').returns<{ shops: ShopChoice[] }>(),
  add: post('/shops/:shopId/staff', StaffInput).creates<StaffSaved>(),
  /** Takes the member out of any of the caller's shops that `grants` leaves out. */
  change: put('/shops/:shopId/staff', StaffInput).returns<StaffSaved>(),
  resendInvite: post('/shops/:shopId/staff/resend', AddressInput).returnsNothing(),
  /** From this shop only. */
  remove: remove('/shops/:shopId/staff', AddressInput).returnsNothing(),
};

export const staffErrors = defineErrors({
  already_staff: {
    status: 409,
    ja: 'この方はすでにスタッフか、招待済みです。',
    en: 'This person is already on the staff, or invited.',
    es: 'Esta persona ya está en el equipo o tiene una invitación.',
  },
  already_owner: {
    status: 409,
    ja: 'これはお店のオーナーのアドレスです。',
    en: 'This is the address of the shop’s owner.',
    es: 'Esta es la dirección del propietario del negocio.',
  },
});

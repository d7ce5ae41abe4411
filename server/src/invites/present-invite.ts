import type { Invite } from '@shopbell/shared/api/invites';
import type { InviteEntity } from './entities/invite.entity';

/** The invitation must have been read with its shop and agency. */
export function presentInvite({
  id,
  kind,
  shopId,
  shop,
  agency,
  permissions,
}: InviteEntity): Invite {
  return { id, kind, shopId, name: (shop ?? agency)?.name ?? '', permissions };
}

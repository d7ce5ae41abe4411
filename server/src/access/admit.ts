import type { ShopRights } from '@shopbell/shared/api/shops';
import type { AccessRule, Caller, ShopCaller, ShopNeed } from '../common/http/access';
import { fullRights, staffRights } from '../shops/shop-rights';
import type { Standing } from './standing.service';

/** The whole access policy: the caller as a route sees them, or undefined if they are refused. */
export function admit(rule: AccessRule, standing: Standing): Caller | undefined {
  const { caller } = standing;
  switch (rule.who) {
    case 'anyone':
    case 'signedIn':
    case 'listener':
      return caller;
    case 'accountHolder':
      return caller.proxy ? undefined : caller;
    case 'agencyUser':
      return caller.proxy || !caller.agencyId ? undefined : caller;
    case 'shop':
      return admitToShop(rule.need, standing);
  }
}

function admitToShop(need: ShopNeed, standing: Standing): ShopCaller | undefined {
  const { caller, shopId, grant } = standing;
  if (!shopId) return undefined;
  if (caller.proxy && !(caller.proxy.shopId === shopId && standing.overseesShop)) return undefined;
  const holding = ({ permissions, canManage }: ShopRights) => ({
    shopId,
    permissions,
    canManage,
    ...caller,
  });
  if (caller.proxy || standing.ownsShop)
    return need === 'oversee' ? undefined : holding(fullRights);
  return meetsNeed(need, standing) ? holding(staffRights(grant ?? [])) : undefined;
}

function meetsNeed(need: ShopNeed, { grant, overseesShop }: Standing): boolean {
  if (need === 'administer' || need === 'oversee') return overseesShop;
  if (need === 'manage' || !grant) return false;
  return need === 'member' || grant.includes(need);
}

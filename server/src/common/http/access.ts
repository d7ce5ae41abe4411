import type { Role } from '@shopbell/shared/api/accounts';
import type { Permission, ShopRights } from '@shopbell/shared/api/shops';
import type { DisplayLanguage } from '@shopbell/shared/languages';

/**
 * What a caller must have in a shop:
 * - a permission: its owner, a proxy, or staff who were granted it;
 * - `member`: its owner, a proxy, or any of its staff;
 * - `manage`: its owner or a proxy;
 * - `administer`: its owner, a proxy, or a user of an agency above it;
 * - `oversee`: a user of an agency above it, not through a proxy.
 */
export type ShopNeed = Permission | 'member' | 'manage' | 'administer' | 'oversee';

export type ShopOwned = new () => { id: string; shopId: string };

export type AccessRule =
  | { who: 'anyone' | 'signedIn' | 'listener' | 'accountHolder' | 'agencyUser' }
  | { who: 'shop'; need: ShopNeed; through?: ShopOwned };

export const Access = {
  anyone: { who: 'anyone' },
  signedIn: { who: 'signedIn' },
  /** Signed in, on a call that the app makes by itself. It keeps no idle proxy alive. */
  listener: { who: 'listener' },
  /** Signed in as oneself, not through a proxy. */
  accountHolder: { who: 'accountHolder' },
  /** An agency's or sub-agency's user, not through a proxy. */
  agencyUser: { who: 'agencyUser' },
  /** The shop is named by `shopId`, in the path or else in the input. */
  shop: (need: ShopNeed): AccessRule => ({ who: 'shop', need }),
  /** The shop is that of the row whose id is the path's first parameter. */
  shopOf: (through: ShopOwned, need: ShopNeed): AccessRule => ({ who: 'shop', need, through }),
} as const;

export interface Caller {
  userId: string;
  role: Role;
  agencyId: string | null;
  language: DisplayLanguage;
  sessionId: string;
  proxy: { id: string; shopId: string } | null;
}

/** The caller of a route with a shop rule. */
export interface ShopCaller extends Caller, ShopRights {
  shopId: string;
}

/** The caller of a route that only an agency's users may call. */
export interface AgencyCaller extends Caller {
  agencyId: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    caller?: Caller;
  }
}

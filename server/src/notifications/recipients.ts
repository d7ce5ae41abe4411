import { Injectable } from '@nestjs/common';
import type { NotificationKind } from '@shopbell/shared/api/notifications';
import type { Permission } from '@shopbell/shared/api/shops';
import { PROXY_IDLE_LIFETIME } from '../access/standing.service';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';

interface Recipient {
  userId: string;
  proxied: boolean;
  /** Null for the owner and for a proxy, who hear everything. */
  grant: Permission[] | null;
}

/** The grant with which staff hear each kind. Null keeps it from all staff. */
const neededGrants: Record<NotificationKind, Permission | null> = {
  new_review: 'reviews',
  review_flagged: 'reviews',
  review_below_threshold: 'reviews',
  review_worsened: 'reviews',
  morning_bundle: 'reviews',
  reply_reminder: 'reviews',
  reply_rejected: 'reviews',
  backlog_imported: 'reviews',
  link_broken: null,
  link_stalled: null,
  link_taken_over: null,
  post_failed: 'posts',
  post_rejected: 'posts',
  post_awaiting_approval: 'posts',
  listing_changed: null,
};

export const hears = ({ grant }: Recipient, kind: NotificationKind): boolean =>
  grant === null || grant.some(permission => permission === neededGrants[kind]);

const RECIPIENTS = `
  SELECT "ownerId" AS "userId", false AS proxied, NULL::text[] AS grant FROM shops
  WHERE id = $1 AND "ownerId" IS NOT NULL
  UNION
  SELECT "userId", false, permissions FROM staff_grants WHERE "shopId" = $1
  UNION
  SELECT "userId", true, NULL FROM proxy_sessions proxy JOIN sessions ON sessions.id = proxy."sessionId"
  WHERE proxy."shopId" = $1 AND proxy."lastUsedAt" > $2`;

@Injectable()
export class Recipients {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** The shop's people at this moment. */
  of(shopId: string): Promise<Recipient[]> {
    return this.database.rows(RECIPIENTS, [shopId, this.clock.before(PROXY_IDLE_LIFETIME)]);
  }
}

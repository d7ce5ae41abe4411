import { Injectable } from '@nestjs/common';
import { SECOND } from '@shopbell/shared/durations';
import { Clock } from '../../common/clock';
import { Settings } from '../../common/config/settings';
import { Database } from '../../common/database/database';
import { turnsPerMinute } from '../../link/google-budget';
import { LINK_WORKS } from '../../link/link-state';
import type { AboutShop } from '../../shops/shops.events';
import type { ReviewAtGoogle } from './review-mirror';

/** Turns are given out once a minute, a little early or late, so this is every second turn. */
const POLL_AFTER = 90 * SECOND;

const hasWorkingLink = `"shopId" IN (SELECT id FROM shops WHERE ${LINK_WORKS})`;

/** Gives out one minute's turns, longest wait first, so that a short budget slows all shops alike. */
@Injectable()
export class ImportSchedule {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
  ) {}

  /** A shop that has just been linked has its full six hours before it can stall. */
  async enrol(shopId: string): Promise<void> {
    await this.database.execute(
      `INSERT INTO review_imports ("shopId", "polledAt", "succeededAt", "fullDueAt")
       SELECT id, $2, $2, $2 FROM shops WHERE id = $1
       ON CONFLICT ("shopId") DO UPDATE SET "succeededAt" = $2`,
      [shopId, this.clock.now()],
    );
  }

  takePolls(): Promise<AboutShop[]> {
    return this.database.rows(
      `UPDATE review_imports SET "polledAt" = $1 WHERE "shopId" = ANY(ARRAY(
         SELECT "shopId" FROM review_imports WHERE "polledAt" <= $2 AND ${hasWorkingLink}
         ORDER BY "polledAt" LIMIT $3))
       RETURNING "shopId"`,
      [this.clock.now(), this.clock.before(POLL_AFTER), turnsPerMinute(this.settings, 'polls')],
    );
  }

  dueFullImports(): Promise<AboutShop[]> {
    return this.database.rows(
      `SELECT "shopId" FROM review_imports
       WHERE COALESCE("resumeAt", "fullDueAt") <= $1 AND ${hasWorkingLink}
       ORDER BY COALESCE("resumeAt", "fullDueAt") LIMIT $2`,
      [this.clock.now(), turnsPerMinute(this.settings, 'fullImports')],
    );
  }

  /** The longer a reply has been pending, the less often it is asked about. */
  takeModerationChecks(): Promise<ReviewAtGoogle[]> {
    return this.database.rows(
      `UPDATE reviews
       SET "moderationCheckAt" = $1::timestamptz + LEAST($1::timestamptz - "repliedAt", interval '6 hours')
       WHERE id = ANY(ARRAY(
         SELECT id FROM reviews
         WHERE "replyModeration" = 'pending' AND "deletedAt" IS NULL AND ${hasWorkingLink}
           AND ("moderationCheckAt" IS NULL OR "moderationCheckAt" <= $1)
         ORDER BY "moderationCheckAt" NULLS FIRST LIMIT $2))
       RETURNING "shopId", "externalId"`,
      [this.clock.now(), turnsPerMinute(this.settings, 'moderation')],
    );
  }
}

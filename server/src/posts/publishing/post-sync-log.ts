import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { HOUR, MINUTE, SECOND } from '@shopbell/shared/durations';
import { nextAttemptAt } from '../../common/back-off';
import { Clock } from '../../common/clock';
import { Settings } from '../../common/config/settings';
import { Database } from '../../common/database/database';
import { turnsPerMinute } from '../../link/google-budget';
import { LINK_WORKS } from '../../link/link-state';
import type { AboutShop } from '../../shops/shops.events';
import { PostSyncEntity } from '../entities/post-sync.entity';

const waits = { shortest: MINUTE, longest: 6 * HOUR };
const FRESH_FOR = 15 * SECOND;

/** Decides when a shop's posts are read from Google. */
@Injectable()
export class PostSyncLog {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
  ) {}

  dueShops(): Promise<AboutShop[]> {
    return this.database.rows(
      `SELECT shops.id AS "shopId" FROM shops LEFT JOIN post_syncs sync ON sync."shopId" = shops.id
       WHERE ${LINK_WORKS} AND (sync."dueAt" IS NULL OR sync."dueAt" <= $1)
       ORDER BY sync."dueAt" NULLS FIRST LIMIT $2`,
      [this.clock.now(), turnsPerMinute(this.settings, 'postLists')],
    );
  }

  async isFresh(shopId: string): Promise<boolean> {
    const syncedAt = (await this.of(shopId))?.syncedAt ?? new Date(0);
    return this.clock.isWithin(FRESH_FOR, syncedAt);
  }

  async lastWriteId(shopId: string): Promise<string | null> {
    return (await this.of(shopId))?.lastWriteId ?? null;
  }

  noteWrite(shopId: string): Promise<void> {
    return this.note({
      shopId,
      lastWriteId: randomUUID(),
      lastWriteAt: this.clock.now(),
      dueAt: this.clock.after(waits.shortest),
    });
  }

  noteRead(shopId: string): Promise<void> {
    return this.note({ shopId, syncedAt: this.clock.now() });
  }

  /** A rejection is likeliest soon after a write, so the waits start short there and double. */
  async planNextRead(shopId: string): Promise<void> {
    const lastWriteAt = (await this.of(shopId))?.lastWriteAt ?? new Date(0);
    await this.note({ shopId, dueAt: nextAttemptAt(this.clock, lastWriteAt, waits) });
  }

  private of(shopId: string): Promise<PostSyncEntity | null> {
    return this.database.repository(PostSyncEntity).findOneBy({ shopId });
  }

  private async note(changes: AboutShop & Partial<PostSyncEntity>): Promise<void> {
    await this.database.repository(PostSyncEntity).upsert(changes, ['shopId']);
  }
}

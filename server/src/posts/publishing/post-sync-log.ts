import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { HOUR, MINUTE, SECOND } from '@shopbell/shared/durations';
import { Clock } from '../../common/clock';
import { Database } from '../../common/database/database';
import type { AboutShop } from '../../shops/shops.events';
import { PostSyncEntity } from '../entities/post-sync.entity';

const SHORTEST_WAIT = MINUTE;
const LONGEST_WAIT = 6 * HOUR;
const FRESH_FOR = 15 * SECOND;
const SHOPS_PER_SWEEP = 30;

/** Decides when a shop's posts are read from Google. */
@Injectable()
export class PostSyncLog {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  dueShops(): Promise<AboutShop[]> {
    return this.database.rows(
      `SELECT shops.id AS "shopId" FROM shops LEFT JOIN post_syncs sync ON sync."shopId" = shops.id
       WHERE "linkState" IN ('linked', 'stalled') AND (sync."dueAt" IS NULL OR sync."dueAt" <= $1)
       ORDER BY sync."dueAt" NULLS FIRST LIMIT $2`,
      [this.clock.now(), SHOPS_PER_SWEEP],
    );
  }

  async isFresh(shopId: string): Promise<boolean> {
    const syncedAt = (await this.of(shopId))?.syncedAt?.getTime() ?? 0;
    return Math.abs(this.clock.now().getTime() - syncedAt) < FRESH_FOR;
  }

  async lastWriteId(shopId: string): Promise<string | null> {
    return (await this.of(shopId))?.lastWriteId ?? null;
  }

  noteWrite(shopId: string): Promise<void> {
    return this.note({
      shopId,
      lastWriteId: randomUUID(),
      lastWriteAt: this.clock.now(),
      dueAt: this.clock.after(SHORTEST_WAIT),
    });
  }

  noteRead(shopId: string): Promise<void> {
    return this.note({ shopId, syncedAt: this.clock.now() });
  }

  /** A rejection is likeliest soon after a write, so the waits start short there and double. */
  async planNextRead(shopId: string): Promise<void> {
    const lastWriteAt = (await this.of(shopId))?.lastWriteAt?.getTime() ?? 0;
    const wait = Math.max(SHORTEST_WAIT, this.clock.now().getTime() - lastWriteAt);
    await this.note({ shopId, dueAt: this.clock.after(Math.min(wait, LONGEST_WAIT)) });
  }

  private of(shopId: string): Promise<PostSyncEntity | null> {
    return this.database.repository(PostSyncEntity).findOneBy({ shopId });
  }

  private async note(changes: AboutShop & Partial<PostSyncEntity>): Promise<void> {
    await this.database.repository(PostSyncEntity).upsert(changes, ['shopId']);
  }
}
